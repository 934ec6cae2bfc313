import type { Bounds } from '@/domain/geometry';

import { boxHolds, type Size } from './boxes';
import { type Camera, layoutScale, toWorld } from './camera';

/** What is laid out at once: a zoom step, and a part of the plan that is well larger than the screen. */
export type Frame = { scale: number; window: Bounds };

/** As far as a label reaches from its centre, in screen points. */
const OVERHANG = 100;
const RESERVE = 500;

/** The frame for a camera. It is the current one for as long as that serves, so most moves lay nothing out. */
export function frameFor(camera: Camera, { width, height }: Size, fitScale: number, current: Frame | null): Frame {
  'worklet';
  const scale = layoutScale(camera.scale, fitScale);
  const stillServes =
    current?.scale === scale &&
    boxHolds(current.window, toWorld(camera, { x: -OVERHANG, y: -OVERHANG })) &&
    boxHolds(current.window, toWorld(camera, { x: width + OVERHANG, y: height + OVERHANG }));
  if (stillServes) return current;
  const from = toWorld(camera, { x: -RESERVE, y: -RESERVE });
  const to = toWorld(camera, { x: width + RESERVE, y: height + RESERVE });
  return { scale, window: { minX: from.x, minY: from.y, maxX: to.x, maxY: to.y } };
}
