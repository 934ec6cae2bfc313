import type { Bounds } from '@/domain/geometry';

import { boxHolds, type Size } from './boxes';
import { type Camera, layoutScale, toWorld } from './camera';

/** What is laid out at once: a zoom step, and a part of the plan that is well larger than the screen. */
export type Frame = { scale: number; window: Bounds };

/** As far as a label reaches from its centre, in screen points. */
const OVERHANG = 100;
/** `reserve` is laid out beyond the screen, in points, and a layout serves up to `growth` times its own zoom step. */
const AT_REST = { reserve: 500, growth: 1 };
/** A layout that a pinch will soon replace is smaller, and serves the next step in as well. */
const IN_A_PINCH = { reserve: 200, growth: 1.1 };

/** The frame for a camera. It is the current one for as long as that serves, so most moves lay nothing out. */
export function frameFor(
  camera: Camera,
  { width, height }: Size,
  fitScale: number,
  current: Frame | null,
  isPinching: boolean,
): Frame {
  'worklet';
  const { reserve, growth } = isPinching ? IN_A_PINCH : AT_REST;
  const scale = layoutScale(camera.scale, fitScale);
  const stillServes =
    current !== null &&
    scale >= current.scale &&
    scale <= current.scale * growth &&
    boxHolds(current.window, toWorld(camera, { x: -OVERHANG, y: -OVERHANG })) &&
    boxHolds(current.window, toWorld(camera, { x: width + OVERHANG, y: height + OVERHANG }));
  if (stillServes) return current;
  const from = toWorld(camera, { x: -reserve, y: -reserve });
  const to = toWorld(camera, { x: width + reserve, y: height + reserve });
  return { scale, window: { minX: from.x, minY: from.y, maxX: to.x, maxY: to.y } };
}
