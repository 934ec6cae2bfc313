import { Easing, type WithTimingConfig } from 'react-native-reanimated';

/** Reanimated skips it where the system asks for reduced motion. */
export const MOTION: WithTimingConfig = { duration: 280, easing: Easing.out(Easing.cubic) };
