import type { Floor, Point, Room } from '@domaplan/records';

import {
  edgesOf,
  isSamePoint,
  polygonArea,
  type PolygonProblem,
  polygonProblem,
  type Segment,
} from '@/domain/geometry';
import { sceneOf } from '@/domain/plan/scene';
import type { Change } from '@/domain/records/change';
import type { HomeView } from '@/domain/records/home-view';

/** `house` is the outline that floors share, and `outline` a floor's own. */
export const DRAWN_KINDS = ['land', 'house', 'outline', 'room', 'zone', 'fence'] as const;

export type DrawnKind = (typeof DRAWN_KINDS)[number];
export type ShapeKind = DrawnKind | 'tree' | 'device';
export type ShapeRef = { kind: ShapeKind; id: string };

/** Anything on the plan, as the tools see it. A tree and a device have one point. */
export type Shape = ShapeRef & { points: readonly Point[]; radius?: number };

export const TREE_RADIUS = { min: 0.25, max: 15, step: 0.25, usual: 1.5 };

const LEAST_AREA = 0.01;

export function isDrawnKind(name: string): name is DrawnKind {
  return (DRAWN_KINDS as readonly string[]).includes(name);
}

export function isClosed(kind: ShapeKind): boolean {
  return isDrawnKind(kind) && kind !== 'fence';
}

export function isOuterWall({ kind }: ShapeRef): boolean {
  return kind === 'house' || kind === 'outline';
}

export function isSameShape(a: ShapeRef, b: ShapeRef | null): boolean {
  return a.kind === b?.kind && a.id === b.id;
}

export function wallsOf({ kind, points }: Pick<Shape, 'kind' | 'points'>): Segment[] {
  return edgesOf(points, isClosed(kind));
}

export function roomShape({ id, polygon }: Room): Shape {
  return { kind: 'room', id, points: polygon };
}

export function outlineShape({ property }: HomeView, floor: Floor | undefined): Shape {
  if (floor?.outline) return { kind: 'outline', id: floor.id, points: floor.outline };
  return { kind: 'house', id: property?.id ?? '', points: property?.houseOutline ?? [] };
}

/** What can be edited on a floor, from the topmost down. The garden belongs to the ground floor. */
export function shapesOn(view: HomeView, floorId: string): Shape[] {
  const scene = sceneOf(view, floorId);
  const floor = view.floors.find(({ id }) => id === floorId);
  const garden = scene.isAloft ? { features: [], zones: [], land: [] } : scene;
  const shapes: Shape[] = [
    { kind: 'land', id: view.property?.id ?? '', points: garden.land },
    ...garden.zones.map(({ id, polygon }): Shape => ({ kind: 'zone', id, points: polygon })),
    outlineShape(view, floor),
    ...scene.rooms.map(roomShape),
    ...garden.features.map(({ kind, id, points, radius }) => ({ kind, id, points, radius: radius ?? undefined })),
    ...scene.devices.map(({ id, position }): Shape => ({ kind: 'device', id, points: [position] })),
  ];
  return shapes.filter(({ points }) => points.length > 0).reverse();
}

/** To the millimetre, and never a negative zero. */
export function rounded({ x, y }: Point): Point {
  return { x: Math.round(x * 1000) / 1000 + 0, y: Math.round(y * 1000) / 1000 + 0 };
}

/** The shape with these points, of which those that have met become one. */
export function withPoints(shape: Shape, points: readonly Point[]): Shape {
  const edges = edgesOf(points.map(rounded));
  const isLooseEnd = (at: number): boolean => !isClosed(shape.kind) && at === edges.length - 1;
  const kept = edges.filter(({ from, to }, at) => isLooseEnd(at) || !isSamePoint(from, to));
  return { ...shape, points: kept.map(({ from }) => from) };
}

export function shapeProblem({ kind, points }: Pick<Shape, 'kind' | 'points'>): PolygonProblem | null {
  if (kind === 'fence') return points.length < 2 ? { kind: 'tooFewPoints', at: null } : null;
  if (!isClosed(kind)) return null;
  const sliver: PolygonProblem = { kind: 'noArea', at: points[1] ?? null };
  return polygonProblem(points) ?? (polygonArea(points) < LEAST_AREA ? sliver : null);
}

export function reshaping({ kind, id, radius, ...shape }: Shape): Change {
  const points = [...shape.points];
  switch (kind) {
    case 'land':
      return { type: 'property', id, fields: { landOutline: points } };
    case 'house':
      return { type: 'property', id, fields: { houseOutline: points } };
    case 'outline':
      return { type: 'floor', id, fields: { outline: points } };
    case 'room':
    case 'zone':
      return { type: kind, id, fields: { polygon: points } };
    case 'fence':
    case 'tree':
      return { type: 'feature', id, fields: { points, radius: radius ?? null } };
    case 'device':
      return { type: 'device', id, fields: { position: points[0] ?? null } };
  }
}

/** Null for the land and the outlines, which a plan always has. A device only leaves the plan. */
export function removal({ kind, id }: ShapeRef): Change | null {
  if (kind === 'room' || kind === 'zone') return { type: kind, id, fields: null };
  if (kind === 'fence' || kind === 'tree') return { type: 'feature', id, fields: null };
  if (kind !== 'device') return null;
  return { type: 'device', id, fields: { floorId: null, roomId: null, zoneId: null, position: null } };
}
