import type { Point } from '@domaplan/records';

import { boundsOf, centreOf, edgesOf } from '@/domain/geometry';

import { rounded } from './shapes';
import { GRID, toStep } from './snap';
import { rectangleBetween } from './tools/drawing-tool';

export type Form = 'rectangle' | 'ell';
export type Extent = { width: number; depth: number };

/** Each form within a square whose side is 1. */
const FORMS: Record<Form, readonly Point[]> = {
  rectangle: rectangleBetween({ x: 0, y: 0 }, { x: 1, y: 1 }),
  ell: [
    { x: 0, y: 0 },
    { x: 1, y: 0 },
    { x: 1, y: 0.6 },
    { x: 0.6, y: 0.6 },
    { x: 0.6, y: 1 },
    { x: 0, y: 1 },
  ],
};

/** Null for any other outline. */
export function formOf(outline: readonly Point[]): Form | null {
  const isLevel = edgesOf(outline).map(({ from, to }) => (from.y === to.y ? 1 : from.x === to.x ? -1 : 0));
  if (!isLevel.every((level, at) => level !== 0 && level === -(isLevel.at(at - 1) ?? 0))) return null;
  return outline.length === 4 ? 'rectangle' : outline.length === 6 ? 'ell' : null;
}

export function extentOf(outline: readonly Point[]): Extent {
  const { minX, minY, maxX, maxY } = boundsOf(outline);
  return { width: maxX - minX, depth: maxY - minY };
}

/** The upper left and the inner corners land on the grid, and the size is exact. */
function stretched(unit: readonly Point[], { width, depth }: Extent, centre: Point): Point[] {
  const along = (share: number, side: number, middle: number): number => {
    const inner = Math.min(side - GRID, Math.max(GRID, toStep(share * side)));
    return toStep(middle - side / 2) + (share === 0 || share === 1 ? share * side : inner);
  };
  return unit.map(({ x, y }) => rounded({ x: along(x, width, centre.x), y: along(y, depth, centre.y) }));
}

function inUnitSquare(outline: readonly Point[]): Point[] {
  const { minX, minY } = boundsOf(outline);
  const { width, depth } = extentOf(outline);
  return outline.map(({ x, y }) => ({ x: (x - minX) / width, y: (y - minY) / depth }));
}

export function startingOutline(form: Form, extent: Extent, centredOn: readonly Point[]): Point[] {
  return stretched(FORMS[form], extent, centreOf(boundsOf(centredOn)));
}

export function resized(outline: readonly Point[], extent: Extent): Point[] {
  return stretched(inUnitSquare(outline), extent, centreOf(boundsOf(outline)));
}

/** Moves the notch of an L on to the next corner, clockwise. */
export function turned(outline: readonly Point[]): Point[] {
  const unit = inUnitSquare(outline).map(({ x, y }) => ({ x: 1 - y, y: x }));
  return stretched(unit, extentOf(outline), centreOf(boundsOf(outline)));
}
