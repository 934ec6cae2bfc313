import type { Point } from '@domaplan/records';

import { add } from '@/domain/geometry';

import { rounded } from './shapes';
import { toStep } from './snap';
import { rectangleBetween } from './tools/drawing-tool';

/** `turns` says which corner an L lacks: 0 is the lower right, and each turn goes clockwise. */
export type StartingShape = { form: 'rectangle' | 'ell'; width: number; depth: number; turns: number };

/** The share of each side that the wings of an L take. */
const WING = 0.6;

function ell({ width, depth, turns }: StartingShape): Point[] {
  const [wingX, wingY] = [toStep(width * WING), toStep(depth * WING)];
  const corners = [
    { x: 0, y: 0 },
    { x: width, y: 0 },
    { x: width, y: wingY },
    { x: wingX, y: wingY },
    { x: wingX, y: depth },
    { x: 0, y: depth },
  ];
  const quarter = turns % 4;
  return corners.map(({ x, y }) => ({
    x: quarter === 1 || quarter === 2 ? width - x : x,
    y: quarter >= 2 ? depth - y : y,
  }));
}

/** The outline around a centre, with its upper left on the grid. */
export function startingOutline(shape: StartingShape, centre: Point): Point[] {
  const { form, width, depth } = shape;
  const origin = { x: toStep(centre.x - width / 2), y: toStep(centre.y - depth / 2) };
  const corners = form === 'ell' ? ell(shape) : rectangleBetween({ x: 0, y: 0 }, { x: width, y: depth });
  return corners.map((corner) => rounded(add(origin, corner)));
}
