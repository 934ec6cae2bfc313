import type { Device } from '@domaplan/records';
import { useEffect } from 'react';
import {
  cancelAnimation,
  type DerivedValue,
  Easing,
  type SharedValue,
  useDerivedValue,
  useSharedValue,
  withRepeat,
  withTiming,
  type WithTimingConfig,
} from 'react-native-reanimated';

import type { DeviceDescription } from '@/components/devices/kinds';
import type { LiveDevice } from '@/domain/devices/live-device';
import type { SceneColors } from '@/lib/theme/devices-colors';
import { MOTION } from '@/lib/theme/motion';
import type { Palette } from '@/lib/theme/palette';

/** Every scene is drawn at this size, and scaled to its frame. */
export const STAGE = { width: 360, height: 230 };

/** No React context reaches into a Skia canvas, so a scene is handed all that it needs. */
export type SceneProps = DeviceDescription & {
  device: Device;
  live: LiveDevice;
  paint: SceneColors;
  colors: Palette;
  /** False while the screen is out of sight, and under reduced motion. */
  mayMove: boolean;
};

/** Runs from 0 to 1 over and over, and stands still when not `running`. */
export function useLoop(running: boolean, duration: number): SharedValue<number> {
  const phase = useSharedValue(0);
  useEffect(() => {
    if (!running) return;
    phase.set(0);
    phase.set(withRepeat(withTiming(1, { duration, easing: Easing.linear }), -1));
    return () => cancelAnimation(phase);
  }, [phase, running, duration]);
  return phase;
}

export function useEased(target: number, config: WithTimingConfig = MOTION): DerivedValue<number> {
  return useDerivedValue(() => withTiming(target, config));
}

export function times<T>(count: number, make: (at: number) => T): T[] {
  return Array.from({ length: count }, (_, at) => make(at));
}
