import type { Point } from '@domaplan/records';

import type { DeviceValues } from '@/domain/devices/capabilities';
import { lampColor } from '@/domain/devices/hue';

import { clamp } from './camera';
import { gather } from './gather';

export type Lamp = Point & { values: DeviceValues };

/** A pool of light: `radius` in metres, and `strength` from 0 to 1. */
export type Glow = Point & { color: string; radius: number; strength: number };

/** More pools than this add nothing to see, and each costs the GPU most of the room. */
const MOST_POOLS = 3;

const levelOf = ({ values }: Lamp): number => (values.brightness ?? 100) / 100;

/** The light that the lit lamps of one room, of this many square metres, throw on its floor. */
export function glowsOf(lamps: readonly Lamp[], squareMetres: number): Glow[] {
  const reach = clamp(Math.sqrt(squareMetres) * 0.9, 2.2, 6);
  let pools = lamps.map((lamp) => ({ x: lamp.x, y: lamp.y, members: [lamp] }));
  // Lamps that are farther apart than their light reaches keep their own pools, however many they are.
  for (const nearness of [0.25, 0.5, 0.75]) if (pools.length > MOST_POOLS) pools = gather(pools, reach * nearness);
  const share = Math.min(pools.length, MOST_POOLS) ** -0.35;
  return pools.map(({ x, y, members }) => {
    const brightest = members.reduce((best, lamp) => (levelOf(lamp) > levelOf(best) ? lamp : best));
    const level = levelOf(brightest);
    const color = lampColor(brightest.values);
    return { x, y, color, radius: reach * (0.65 + 0.35 * level), strength: (0.3 + 0.7 * level) * share };
  });
}
