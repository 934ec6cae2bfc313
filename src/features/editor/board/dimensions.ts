import type { Point } from '@domaplan/records';

import { isClosed, isDrawnKind } from '@/domain/editor/shapes';
import { nearest } from '@/domain/editor/snap';
import { formOf } from '@/domain/editor/starting-shapes';
import { wallAt } from '@/domain/editor/tools/hit';
import { REACH } from '@/domain/editor/tools/tool';
import { directionOf, numberedWalls, outwardOf, TOLERANCE, type Wall } from '@/domain/editor/walls';
import { boundsOf, centreOf, distance, dot, pointAlong, scaled, subtract } from '@/domain/geometry';
import { type Camera, toScreen, toWorld } from '@/domain/plan/camera';
import { houseBounds } from '@/domain/plan/scene';

import type { Board } from './use-board';

/** In screen points: what takes a tap, how far its centre is from the wall and from the screen's edge. */
export const PILL = { width: 72, height: 44, besideWall: 38, aboveWall: 28, fromEdge: 22 };

const SHORTEST_WALL = 44;
const MOST_PILLS = 24;

/** A wall's length, and where on the plan it is written. */
export type Dimension = { wall: Wall; length: number; anchor: Point; outward: Point };

function measuredWalls({ subject, isDrawing, state: { cursor, doomed }, scene }: Board): Wall[] {
  if (!subject || !isDrawnKind(subject.kind) || doomed) return [];
  const walls = numberedWalls(subject);
  if (isClosed(subject.kind) && formOf(subject.points) === 'rectangle' && (!isDrawing || cursor)) {
    // Opposite sides say the same. Those that show are clear of the drawing finger, or of the screen's edge.
    if (isDrawing) return walls.filter(({ index }) => index % 3 === 0);
    const inwards = Math.sign(centreOf(houseBounds(scene)).x - centreOf(boundsOf(subject.points)).x) || -1;
    return walls.filter((wall) => dot(outwardOf(wall), { x: inwards, y: 1 }) > 0);
  }
  return (isDrawing && isClosed(subject.kind) ? walls.slice(0, -1) : walls)
    .sort((a, b) => distance(b.from, b.to) - distance(a.from, a.to))
    .slice(0, MOST_PILLS);
}

/** The two lengths at an inward corner would meet, so the second goes on the other side of its wall. */
function startsInNotch(wall: Wall): boolean {
  const before = isClosed(wall.shape.kind) ? wall.shape.points.at(wall.index - 1) : wall.shape.points[wall.index - 1];
  return before !== undefined && dot(subtract(before, wall.from), outwardOf(wall)) > TOLERANCE;
}

export function dimensionsOf(board: Board): Dimension[] {
  return measuredWalls(board).map((wall) => ({
    wall,
    length: distance(wall.from, wall.to),
    // Beside the middle of a room's upright wall there is a name.
    anchor: pointAlong(wall, 0.5 - (wall.shape.kind === 'room' ? directionOf(wall).y * 0.3 : 0)),
    outward: scaled(outwardOf(wall), startsInNotch(wall) ? -1 : 1),
  }));
}

/** Null while the wall is too short on the screen to carry its length. */
export function pillCentre(
  { length, anchor, outward }: Omit<Dimension, 'wall'>,
  camera: Camera,
  width: number,
): Point | null {
  'worklet';
  if (length * camera.scale < SHORTEST_WALL) return null;
  const { x, y } = toScreen(camera, anchor);
  const away = { x: outward.x * PILL.besideWall, y: outward.y * PILL.aboveWall };
  const side = Math.abs(x + away.x - width / 2) < width / 2 - PILL.fromEdge ? 1 : -1;
  return { x: x + side * away.x, y: y + side * away.y };
}

/** The wall whose length was tapped. A tap on the shape's own line is left to the tool. */
export function wallOfPillAt(board: Board, point: Point, camera: Camera, width: number): Wall | undefined {
  const touch = { point: toWorld(camera, point), scale: camera.scale };
  if (!board.subject || board.isDrawing || wallAt(board.subject, touch, REACH.line)) return undefined;
  const offCentre = (dimension: Dimension): number => {
    const centre = pillCentre(dimension, camera, width);
    if (!centre) return Infinity;
    return Math.max(Math.abs(centre.x - point.x) / PILL.width, Math.abs(centre.y - point.y) / PILL.height);
  };
  return nearest(dimensionsOf(board), offCentre, 0.5)?.wall;
}
