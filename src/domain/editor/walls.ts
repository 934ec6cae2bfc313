import type { Point } from '@domaplan/records';

import {
  add,
  distance,
  dot,
  lineCrossing,
  pointAlong,
  scaled,
  type Segment,
  shareAlong,
  signedArea,
  subtract,
} from '@/domain/geometry';
import type { HomeView } from '@/domain/records/home-view';

import { isSameShape, outlineShape, roomShape, type Shape, wallsOf, withPoints } from './shapes';

/** Points this close, in metres, are in the same place. */
export const TOLERANCE = 0.005;

/** The sine of the angle under which a corner would slide too far along its other wall. */
export const SHALLOW = 0.3;

export type Wall = Segment & { shape: Shape; index: number };

export function numberedWalls(shape: Shape): Wall[] {
  return wallsOf(shape).map(({ from, to }, index) => ({ from, to, shape, index }));
}

export function directionOf({ from, to }: Segment): Point {
  return scaled(subtract(to, from), 1 / (distance(from, to) || 1));
}

export function outwardOf(wall: Wall): Point {
  const { x, y } = directionOf(wall);
  return signedArea(wall.shape.points) < 0 ? { x: -y, y: x } : { x: y, y: -x };
}

/** The other rooms that can share a wall with this shape. The house outline has those of every floor that uses it. */
export function neighboursOf(view: HomeView, shape: Shape): Shape[] {
  const roomFloorId = shape.kind === 'room' && view.rooms.find(({ id }) => id === shape.id)?.floorId;
  const floors = view.floors.filter((each) => each.id === roomFloorId || isSameShape(outlineShape(view, each), shape));
  return view.rooms
    .filter(({ id, floorId }) => id !== shape.id && floors.some((floor) => floor.id === floorId))
    .map(roomShape);
}

function isInLine(line: Segment, { from, to }: Segment): boolean {
  return [from, to].every((end) => distance(pointAlong(line, shareAlong(line, end)), end) < TOLERANCE);
}

function overlaps(a: Segment, b: Segment): boolean {
  const ends = [shareAlong(a, b.from), shareAlong(a, b.to)];
  return (Math.min(1, Math.max(...ends)) - Math.max(0, Math.min(...ends))) * distance(a.from, a.to) > TOLERANCE;
}

/** The walls, with every wall of these shapes that lies on one of them, and so on, so that no gap opens. */
function joined(walls: readonly Wall[], shapes: readonly Shape[], line: Segment): Wall[] {
  const found = [...walls];
  const isNew = (wall: Wall): boolean =>
    !walls.some(({ shape, index }) => index === wall.index && isSameShape(shape, wall.shape));
  const waiting = new Set(shapes.flatMap(numberedWalls).filter((wall) => isInLine(line, wall) && isNew(wall)));
  for (const wall of found) {
    for (const other of waiting) {
      if (overlaps(wall, other) && waiting.delete(other)) found.push(other);
    }
  }
  return found;
}

/** A room pushes the outer wall ahead of it, but leaves it standing when it draws back. */
function movingWith(view: HomeView, wall: Wall, offset: Point): Wall[] {
  const walls = joined([wall], neighboursOf(view, wall.shape).concat(wall.shape), wall);
  const room = wall.shape.kind === 'room' && view.rooms.find(({ id }) => id === wall.shape.id);
  if (!room) return walls;
  const floor = view.floors.find(({ id }) => id === room.floorId);
  const outline = outlineShape(view, floor);
  const pushed = numberedWalls(outline).filter(
    (outer) =>
      isInLine(wall, outer) && dot(outwardOf(outer), offset) > 0 && walls.some((each) => overlaps(each, outer)),
  );
  return pushed.length > 0 ? joined([...walls, ...pushed], neighboursOf(view, outline), wall) : walls;
}

function shifted(shape: Shape, moving: ReadonlySet<number>, line: Segment, offset: Point): Shape {
  const walls = wallsOf(shape);
  const target = { from: add(line.from, offset), to: add(line.to, offset) };
  const along = directionOf(line);
  const points = shape.points.flatMap((point, at) => {
    const before = (at || shape.points.length) - 1;
    if (!moving.has(before) && !moving.has(at)) return [point];
    const carried = add(point, offset);
    const standing = moving.has(before) && moving.has(at) ? undefined : walls[moving.has(at) ? before : at];
    if (!standing) return [carried];
    // Half of a straight wall moves out as a step.
    if (isInLine(line, standing)) return moving.has(at) ? [point, carried] : [carried, point];
    const isSteep = Math.abs(dot(directionOf(standing), { x: along.y, y: -along.x })) >= SHALLOW;
    return [(isSteep && lineCrossing(standing, target)) || carried];
  });
  return withPoints(shape, points);
}

/** Every shape that changes when the wall moves outwards by this many metres. */
export function moveWall(view: HomeView, wall: Wall, metres: number): Shape[] {
  const offset = scaled(outwardOf(wall), metres);
  const byShape = new Map<string, { shape: Shape; moving: Set<number> }>();
  for (const { shape, index } of movingWith(view, wall, offset)) {
    const key = `${shape.kind}/${shape.id}`;
    byShape.set(key, { shape, moving: (byShape.get(key)?.moving ?? new Set<number>()).add(index) });
  }
  return [...byShape.values()].map(({ shape, moving }) => shifted(shape, moving, wall, offset));
}
