import * as Haptics from 'expo-haptics';

export const haptics = {
  press: (): void => void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  /** A snap or a step. */
  tick: (): void => void Haptics.selectionAsync(),
  success: (): void => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: (): void => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};
