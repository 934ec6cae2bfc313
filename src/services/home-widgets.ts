export type HomeWidgets = object;
