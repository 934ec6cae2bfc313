import type { Point } from '@domaplan/records';

import { distance, distanceToSegment, nearestOnSegment, type Segment } from '@/domain/geometry';

import { rounded } from './shapes';

export const GRID = 0.5;

/** In screen points. */
const PULL = { corner: 14, wall: 10, line: 6 };
/** In metres, so that from far away a corner does not swallow the grid around it. */
const FARTHEST_PULL = 1;

export type Magnets = { corners: readonly Point[]; walls: readonly Segment[] };

export function toStep(value: number, step = GRID): number {
  return Math.round(value / step) * step + 0;
}

export function nearest<T>(items: readonly T[], gapTo: (item: T) => number, reach: number): T | undefined {
  let best: T | undefined;
  let least = reach;
  for (const item of items) {
    const gap = gapTo(item);
    if (gap < least) [best, least] = [item, gap];
  }
  return best;
}

/** Lines up with one of the marks, which may lie off the grid, or else takes the grid. */
export function snapValue(value: number, marks: readonly number[], scale: number): number {
  return nearest(marks, (mark) => Math.abs(mark - value), Math.min(GRID / 2, PULL.line / scale)) ?? toStep(value);
}

/** A corner pulls hardest, then a wall, then the line through a corner, then the grid. */
export function snapPoint(point: Point, { corners, walls }: Magnets, scale: number): Point {
  const reach = (pull: number): number => Math.min(FARTHEST_PULL, pull / scale);
  const corner = nearest(corners, (each) => distance(each, point), reach(PULL.corner));
  if (corner) return corner;
  const along = (axis: 'x' | 'y'): number =>
    snapValue(
      point[axis],
      corners.map((each) => each[axis]),
      scale,
    );
  const aligned = { x: along('x'), y: along('y') };
  const wall = nearest(walls, (each) => distanceToSegment(each, point), reach(PULL.wall));
  return rounded(wall ? nearestOnSegment(wall, aligned) : aligned);
}
