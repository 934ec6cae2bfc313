import type { Point } from '@domaplan/records';

import type { Bounds } from '@/domain/geometry';

export type Size = { width: number; height: number };

export function boxAround({ x, y }: Point, { width, height }: Size): Bounds {
  return { minX: x - width / 2, minY: y - height / 2, maxX: x + width / 2, maxY: y + height / 2 };
}

export function boxesMeet(a: Bounds, b: Bounds): boolean {
  return a.minX < b.maxX && b.minX < a.maxX && a.minY < b.maxY && b.minY < a.maxY;
}

export function boxHolds(box: Bounds, { x, y }: Point): boolean {
  'worklet';
  return x >= box.minX && x <= box.maxX && y >= box.minY && y <= box.maxY;
}

/** Whether any edge of the ring runs through the box. */
export function ringCrosses(ring: readonly Point[], box: Bounds): boolean {
  const { minX, minY, maxX, maxY } = box;
  return ring.some((a, at) => {
    const b = ring[at + 1] ?? ring[0] ?? a;
    if ((a.x < minX && b.x < minX) || (a.x > maxX && b.x > maxX)) return false;
    if ((a.y < minY && b.y < minY) || (a.y > maxY && b.y > maxY)) return false;
    const dx = b.x - a.x;
    const dy = b.y - a.y;
    const centreOffLine = Math.abs(dx * (minY + maxY - 2 * a.y) - dy * (minX + maxX - 2 * a.x));
    return centreOffLine <= Math.abs(dx) * (maxY - minY) + Math.abs(dy) * (maxX - minX);
  });
}
