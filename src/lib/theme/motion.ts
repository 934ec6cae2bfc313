import { Easing, type WithTimingConfig } from 'react-native-reanimated';

const easeOutCubic = Easing.out(Easing.cubic);

/**
 * A delayed frame's timestamp can precede the animation's start time, which makes `progress` negative. Unclamped, the
 * animated value would leave its range: a camera scale could become negative.
 */
function easeOutClamped(progress: number): number {
  'worklet';
  return easeOutCubic(Math.max(0, progress));
}

/** Reanimated skips it where the system asks for reduced motion. */
export const MOTION: WithTimingConfig = { duration: 280, easing: easeOutClamped };
