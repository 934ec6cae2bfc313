jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));
jest.mock('@react-native-community/datetimepicker', () => ({ __esModule: true, default: 'DateTimePicker' }));
jest.mock('expo-video', () => ({ VideoView: 'VideoView', useVideoPlayer: () => ({ play() {} }) }));
// Without Nitro, MMKV uses its own in-memory test store.
jest.mock('react-native-nitro-modules', () => ({ NitroModules: {} }));
// jest-expo's stand-in for the native module lacks Android's touch feedback.
jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), performAndroidHapticsAsync: jest.fn() }));
