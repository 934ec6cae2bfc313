import type { Point } from '@domaplan/records';

import { distanceToSegment, type Segment } from './vector';

/** Edge `n` runs from point `n` to the next. */
export function edgesOf(points: readonly Point[], closed = true): Segment[] {
  const edges = points.map((from, at) => ({ from, to: points[(at + 1) % points.length] ?? from }));
  return closed ? edges : edges.slice(0, -1);
}

/** Positive when the ring runs clockwise on screen. */
export function signedArea(polygon: readonly Point[]): number {
  return edgesOf(polygon).reduce((sum, { from, to }) => sum + (from.x - to.x) * (from.y + to.y), 0) / 2;
}

export function polygonArea(polygon: readonly Point[]): number {
  return Math.abs(signedArea(polygon));
}

/** A point on a wall between two rings lies in just one of them. */
export function containsPoint(polygon: readonly Point[], { x, y }: Point): boolean {
  let inside = false;
  let from = polygon.at(-1);
  for (const to of polygon) {
    if (from && from.y > y !== to.y > y && x < from.x + ((to.x - from.x) * (y - from.y)) / (to.y - from.y)) {
      inside = !inside;
    }
    from = to;
  }
  return inside;
}

export function distanceToEdges(edges: readonly Segment[], point: Point): number {
  return edges.reduce((least, edge) => Math.min(least, distanceToSegment(edge, point)), Infinity);
}
