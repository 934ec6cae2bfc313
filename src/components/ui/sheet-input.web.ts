// The sheet's own input calls a method that react-native-web lacks, and a browser has no keyboard to avoid.
export { TextInput as SheetInput } from 'react-native';
