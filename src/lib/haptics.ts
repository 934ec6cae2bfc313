import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

/** On Android the general calls run the vibrator, also where the owner has turned touch feedback off. */
function touchFeedback(android: Haptics.AndroidHaptics, elsewhere: () => Promise<void>): () => void {
  return () => void (Platform.OS === 'android' ? Haptics.performAndroidHapticsAsync(android) : elsewhere());
}

export const haptics = {
  press: touchFeedback(Haptics.AndroidHaptics.Virtual_Key, () =>
    Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  ),
  /** A snap or a step. */
  tick: touchFeedback(Haptics.AndroidHaptics.Clock_Tick, Haptics.selectionAsync),
  success: (): void => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: (): void => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};
