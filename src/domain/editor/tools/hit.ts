import type { Point } from '@domaplan/records';

import { containsPoint, distance, distanceToEdges, distanceToSegment } from '@/domain/geometry';
import { MARKER_RADIUS } from '@/domain/plan/markers';

import { isClosed, isOuterWall, type Shape, wallsOf } from '../shapes';
import { nearest } from '../snap';
import { numberedWalls, type Wall } from '../walls';
import { REACH, type Touch } from './tool';

export function cornerAt(points: readonly Point[], { point, scale }: Touch, reach = REACH.handle): Point | undefined {
  return nearest(points, (corner) => distance(corner, point), reach / scale);
}

export function wallAt(shape: Shape, { point, scale }: Touch, reach: number): Wall | undefined {
  return nearest(numberedWalls(shape), (wall) => distanceToSegment(wall, point), reach / scale);
}

export function distanceFromCentre({ points: [centre] }: Shape, point: Point): number {
  return centre ? distance(centre, point) : Infinity;
}

function isOnLine(shape: Shape, { point, scale }: Touch): boolean {
  return distanceToEdges(wallsOf(shape), point) < REACH.line / scale;
}

export function covers(shape: Shape, touch: Touch): boolean {
  if (isClosed(shape.kind)) return containsPoint(shape.points, touch.point);
  if (shape.kind === 'fence') return isOnLine(shape, touch);
  return distanceFromCentre(shape, touch.point) < Math.max(shape.radius ?? 0, REACH.handle / touch.scale);
}

export function deviceAt(shapes: readonly Shape[], { point, scale }: Touch, reach = REACH.handle): Shape | undefined {
  const devices = shapes.filter(({ kind }) => kind === 'device');
  return nearest(devices, (device) => distanceFromCentre(device, point), reach / scale);
}

/** Rooms cover the house, so its outline is taken by the outer wall itself. */
export function shapeAt(shapes: readonly Shape[], touch: Touch): Shape | undefined {
  return (
    deviceAt(shapes, touch, MARKER_RADIUS) ??
    shapes.find((shape) => isOuterWall(shape) && isOnLine(shape, touch)) ??
    shapes.find((shape) => covers(shape, touch)) ??
    shapes.find((shape) => isOnLine(shape, touch))
  );
}
