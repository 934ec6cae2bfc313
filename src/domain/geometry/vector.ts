import type { Point } from '@domaplan/records';

export type Segment = { from: Point; to: Point };

export function add(a: Point, b: Point): Point {
  return { x: a.x + b.x, y: a.y + b.y };
}

export function subtract(a: Point, b: Point): Point {
  return { x: a.x - b.x, y: a.y - b.y };
}

export function scaled({ x, y }: Point, factor: number): Point {
  return { x: x * factor, y: y * factor };
}

export function dot(a: Point, b: Point): number {
  return a.x * b.x + a.y * b.y;
}

export function distance(a: Point, b: Point): number {
  return Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2);
}

export function isSamePoint(a: Point, b: Point): boolean {
  return a.x === b.x && a.y === b.y;
}

/** The point that lies this share of the way along the segment's line. */
export function pointAlong({ from, to }: Segment, share: number): Point {
  return { x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share };
}

/** Where the point falls on the segment's line: 0 at its start and 1 at its end. */
export function shareAlong({ from, to }: Segment, point: Point): number {
  const run = subtract(to, from);
  return dot(subtract(point, from), run) / (dot(run, run) || 1);
}

export function nearestOnSegment(segment: Segment, point: Point): Point {
  return pointAlong(segment, Math.min(1, Math.max(0, shareAlong(segment, point))));
}

export function distanceToSegment(segment: Segment, point: Point): number {
  return distance(nearestOnSegment(segment, point), point);
}

/** Where the two endless lines meet. Null when they are parallel. */
export function lineCrossing(a: Segment, b: Segment): Point | null {
  const runA = subtract(a.to, a.from);
  const runB = subtract(b.to, b.from);
  const turn = runA.x * runB.y - runA.y * runB.x;
  if (turn === 0) return null;
  const gap = subtract(b.from, a.from);
  return pointAlong(a, (gap.x * runB.y - gap.y * runB.x) / turn);
}
