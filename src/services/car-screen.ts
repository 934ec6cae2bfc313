export type CarScreen = object;
