import type { Point } from '@domaplan/records';
import polylabel from 'polylabel';

export type Bounds = { minX: number; minY: number; maxX: number; maxY: number };

const sides = (ring: readonly Point[]): [Point, Point][] =>
  ring.map((from, at) => [from, ring[(at + 1) % ring.length] ?? from]);

export function boundsOf(points: readonly Point[]): Bounds {
  const bounds = { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };
  for (const { x, y } of points) {
    bounds.minX = Math.min(bounds.minX, x);
    bounds.minY = Math.min(bounds.minY, y);
    bounds.maxX = Math.max(bounds.maxX, x);
    bounds.maxY = Math.max(bounds.maxY, y);
  }
  return bounds;
}

export function polygonArea(ring: readonly Point[]): number {
  return Math.abs(sides(ring).reduce((sum, [a, b]) => sum + a.x * b.y - a.y * b.x, 0)) / 2;
}

export function containsPoint(ring: readonly Point[], { x, y }: Point): boolean {
  const crossed = sides(ring).filter(
    ([a, b]) => a.y > y !== b.y > y && x < a.x + ((b.x - a.x) * (y - a.y)) / (b.y - a.y),
  );
  return crossed.length % 2 === 1;
}

/** The inside point farthest from any wall; a centroid can lie outside. */
export function labelPoint(ring: readonly Point[]): Point {
  const [x = 0, y = 0] = polylabel([ring.map((corner) => [corner.x, corner.y])], 0.05);
  return { x, y };
}
