import type { Point } from '@domaplan/records';

import { add, type Bounds } from '@/domain/geometry';
import { frameAround, type PlanScene, propertyBounds } from '@/domain/plan/scene';

import type { Effects } from '../read-effects';
import type { Marks } from '../read-marks';
import { sprayRadius } from './effects';
import { DISC_REACH, shadowAt } from './grounds';
import { SPRITE_SIZE } from './stamps';

/** No zone's rim is wider than this outside it. */
const RIM_METRES = 0.5;

/** The part of the plan, in metres, outside which a drawing leaves every pixel clear. */
export function reachFinder(scene: PlanScene): (scale: number, effects: readonly Effects[], marks: Marks) => Bounds {
  const { minX, minY, maxX, maxY } = propertyBounds(scene);
  const ground = frameAround([{ x: minX, y: minY }, { x: maxX, y: maxY }, ...scene.roofs.flat()]);

  return (scale, effects, { markers, tags, labels }) => {
    const reach = { ...ground };
    function include({ x, y }: Point, across: number, down = across): void {
      reach.minX = Math.min(reach.minX, x - across);
      reach.maxX = Math.max(reach.maxX, x + across);
      reach.minY = Math.min(reach.minY, y - down);
      reach.maxY = Math.max(reach.maxY, y + down);
    }
    const half = (points: number): number => points / 2 / scale;

    const { spread, drift } = shadowAt(scale);
    include(add({ x: ground.minX, y: ground.minY }, drift), spread);
    include(add({ x: ground.maxX, y: ground.maxY }, drift), spread);
    for (const { polygon } of scene.zones) polygon.forEach((corner) => include(corner, RIM_METRES));
    for (const { points, radius } of scene.features) points.forEach((at) => include(at, (radius ?? 0) * DISC_REACH));
    for (const { lightings, sprays } of effects) {
      for (const { walls, glows } of lightings) if (!walls) glows.forEach((glow) => include(glow, glow.radius));
      for (const spray of sprays) include(spray, sprayRadius(scale) * DISC_REACH);
    }
    for (const marker of markers) include(marker, half(SPRITE_SIZE));
    for (const label of labels) include(label, half(label.width), half(label.height));
    for (const { marker, offset, width, height } of tags) {
      include(add(marker, { x: offset.x / scale, y: offset.y / scale }), half(width), half(height));
    }
    return reach;
  };
}
