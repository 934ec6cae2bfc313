/** The build declares the widgets under these names, and the app finds them by the same. */
export const IOS_WIDGET = 'Controls';
export const ANDROID_WIDGETS = { medium: 'ControlsMedium', large: 'ControlsLarge' };
