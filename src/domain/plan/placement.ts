import type { Point } from '@domaplan/records';

import type { Bounds } from '@/domain/geometry';

import { boxHolds, type Size } from './boxes';
import { type Camera, clamp, toScreen } from './camera';

/** A canvas lies at `slide` in its frame, and was last drawn for `camera`, while it lay `at`. All in pixels. */
export type Placement = { slide: Point; drawn: { camera: Camera; at: Point } };

export const UNPLACED: Placement = {
  slide: { x: 0, y: 0 },
  drawn: { camera: { x: 0, y: 0, scale: 1 }, at: { x: 0, y: 0 } },
};

/**
 * Slides the canvas as it is where that shows the same as drawing it again would: where no more of the plan comes into
 * view, and the plan is clear of the `fade` at the frame's top. Otherwise the canvas moves no more than it must, so that
 * nothing jumps on a phone, which may show a move and a drawing a frame apart.
 */
export function placeCanvas(last: Placement, camera: Camera, reach: Bounds, frame: Size, fade: number): Placement {
  'worklet';
  const from = toScreen(camera, { x: reach.minX, y: reach.minY });
  const to = toScreen(camera, { x: reach.maxX, y: reach.maxY });
  const leeway = {
    minX: Math.min(0, to.x - frame.width),
    minY: Math.min(0, to.y - frame.height),
    maxX: Math.max(0, from.x),
    maxY: Math.max(0, from.y),
  };
  const { drawn } = last;
  const down = camera.y - drawn.camera.y;
  const slide = { x: drawn.at.x + (camera.x - drawn.camera.x), y: drawn.at.y + down };
  const fadesAlike = fade === 0 || down === 0 || Math.min(from.y, from.y - down) >= fade;
  if (camera.scale === drawn.camera.scale && fadesAlike && boxHolds(leeway, slide)) {
    return slide.x === last.slide.x && slide.y === last.slide.y ? last : { slide, drawn };
  }
  const at = {
    x: clamp(last.slide.x, Math.ceil(leeway.minX), Math.floor(leeway.maxX)),
    y: clamp(last.slide.y, Math.ceil(leeway.minY), Math.floor(leeway.maxY)),
  };
  return { slide: at, drawn: { camera, at } };
}
