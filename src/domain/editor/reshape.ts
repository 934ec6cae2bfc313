import type { Point } from '@domaplan/records';

import { add, containsPoint, distance, distanceToSegment, dot, scaled } from '@/domain/geometry';
import { surveyOf } from '@/domain/plan/survey';
import type { HomeView } from '@/domain/records/home-view';

import { isClosed, isOuterWall, outlineShape, roomShape, type Shape, withPoints } from './shapes';
import { directionOf, moveWall, neighboursOf, numberedWalls, outwardOf, SHALLOW, TOLERANCE, type Wall } from './walls';

// Each of these returns every shape that the edit changes.

function isAt(a: Point | undefined, b: Point): boolean {
  return a !== undefined && distance(a, b) < TOLERANCE;
}

function sharersOf(view: HomeView, shape: Shape, corner: Point | undefined): Shape[] {
  return [shape, ...neighboursOf(view, shape)].filter(({ points }) => points.some((point) => isAt(corner, point)));
}

export function moveCorner(view: HomeView, shape: Shape, corner: Point, to: Point): Shape[] {
  const move = (point: Point): Point => (isAt(corner, point) ? to : point);
  return sharersOf(view, shape, corner).map((each) => withPoints(each, each.points.map(move)));
}

export function addCorner(view: HomeView, shape: Shape, corner: Point): Shape[] {
  return [shape, ...neighboursOf(view, shape)].flatMap((each) => {
    const wall = numberedWalls(each).find((candidate) => distanceToSegment(candidate, corner) < TOLERANCE);
    if (!wall) return [];
    const after = wall.index + 1;
    return withPoints(each, [...each.points.slice(0, after), corner, ...each.points.slice(after)]);
  });
}

/** A neighbour loses the corner too when both of the walls that meet there are shared. */
export function removeCorner(view: HomeView, shape: Shape, corner: Point): Shape[] {
  const headings = (each: Shape): Point[] =>
    numberedWalls(each).flatMap(({ from, to }) => {
      if (isAt(corner, from)) return directionOf({ from, to });
      return isAt(corner, to) ? directionOf({ from: to, to: from }) : [];
    });
  const own = headings(shape);
  const isKept = (point: Point): boolean => !isAt(corner, point);
  return sharersOf(view, shape, corner)
    .filter((each) => headings(each).every((heading) => own.some((ours) => isAt(ours, heading))))
    .map((each) => withPoints(each, each.points.filter(isKept)));
}

/** What stands in a shape: an area's devices, or all that is within the outer walls. */
function cargoOf(view: HomeView, shape: Shape): Shape[] {
  const isHouse = shape.kind === 'house';
  const floors = view.floors.filter(({ id }) => isHouse || (shape.kind === 'outline' && id === shape.id));
  const isIndoors = (floorId: string | null, point: Point): boolean =>
    floors.some((floor) => floor.id === floorId && containsPoint(outlineShape(view, floor).points, point));
  const rooms = isOuterWall(shape)
    ? view.rooms.filter(({ floorId, polygon }) => isIndoors(floorId, surveyOf(polygon).heart)).map(roomShape)
    : [];
  const areaIds = new Set([shape, ...rooms].map(({ id }) => id));
  const devices = view.devices.flatMap(({ id, floorId, roomId, zoneId, position }): Shape[] =>
    position && (areaIds.has(roomId ?? zoneId ?? '') || isIndoors(floorId, position))
      ? [{ kind: 'device', id, points: [position] }]
      : [],
  );
  const outlines = floors.filter(({ outline }) => isHouse && outline).map((floor) => outlineShape(view, floor));
  return [...outlines, ...rooms, ...devices];
}

export function moveShape(view: HomeView, shape: Shape, by: Point): Shape[] {
  const move = (point: Point): Point => add(point, by);
  return [shape, ...cargoOf(view, shape)].map((each) => withPoints(each, each.points.map(move)));
}

/** Pushes the wall at one end, so that corners stay square: the right or lower one, unless the outer wall is there. */
export function setLength(view: HomeView, wall: Wall, metres: number): Shape[] {
  const { shape, index } = wall;
  const walls = numberedWalls(shape);
  const along = directionOf(wall);
  const stretched = (end: 1 | -1): Shape[] => {
    const growth = scaled(along, end * (metres - distance(wall.from, wall.to)));
    const across = isClosed(shape.kind) ? walls.at((index + end) % walls.length) : undefined;
    if (across && Math.abs(dot(outwardOf(across), along)) >= SHALLOW) {
      return moveWall(view, across, dot(outwardOf(across), growth));
    }
    const corner = end > 0 ? wall.to : wall.from;
    return moveCorner(view, shape, corner, add(corner, growth));
  };
  const usualEnd = along.x + along.y > 0 ? 1 : -1;
  const usual = stretched(usualEnd);
  if (!usual.some(isOuterWall)) return usual;
  const other = stretched(usualEnd > 0 ? -1 : 1);
  return other.some(isOuterWall) ? usual : other;
}
