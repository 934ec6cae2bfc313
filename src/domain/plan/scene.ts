import type { Device, Feature, Point, Property, Room, Zone } from '@domaplan/records';

import { type Bounds, boundsOf, containsPoint, polygonArea } from '@/domain/geometry';
import { groundFloor, type HomeView } from '@/domain/records/home-view';

import { surveyOf } from './survey';

export type Ring = readonly Point[];
export type Area = Room | Zone;

/** All that is drawn of one floor, as plain data, so that a draft can be drawn as well as a saved home. */
export type PlanScene = {
  land: Ring;
  outline: Ring;
  /** Seen from an upper floor, the garden recedes. */
  isAloft: boolean;
  /** What stands on the floors between this one and the ground. */
  roofs: readonly Ring[];
  /** The walls of the floor below. */
  ghost: readonly Ring[];
  rooms: readonly Room[];
  /** From the largest, so that a pool lies on top of its lawn. */
  zones: readonly Zone[];
  features: readonly Feature[];
  devices: readonly PlacedDevice[];
};

export type PlacedDevice = Device & { position: Point };

type SceneSource = Pick<HomeView, 'floors' | 'rooms' | 'zones' | 'features' | 'devices'> & {
  property: Pick<Property, 'landOutline' | 'houseOutline'> | null;
};

const EMPTY_PLOT: Bounds = { minX: 0, minY: 0, maxX: 20, maxY: 20 };
const SMALLEST_SIDE = 4;

export function sceneOf(source: SceneSource, floorId: string | null | undefined): PlanScene {
  const { property, floors } = source;
  const floor = floors.find(({ id }) => id === floorId);
  const level = floor?.level ?? 0;
  const groundLevel = groundFloor(floors)?.level ?? 0;
  const house = property?.houseOutline ?? [];
  const roomsOn = (id: typeof floorId): Room[] => source.rooms.filter((room) => room.floorId === id);
  const lower = floors
    .filter((each) => each.level < level)
    .map((each) => ({ level: each.level, outline: each.outline ?? house, rooms: roomsOn(each.id) }));
  const seesGarden = !floor || level >= groundLevel;
  return {
    land: seesGarden ? (property?.landOutline ?? []) : [],
    outline: floor?.outline ?? house,
    isAloft: level > groundLevel,
    roofs: lower.filter((each) => each.level >= groundLevel).flatMap(buildingsOf),
    ghost: lower.slice(-1).flatMap(({ outline, rooms }) => [outline, ...rooms.map((room) => room.polygon)]),
    rooms: largestFirst(roomsOn(floorId)),
    zones: seesGarden ? largestFirst(source.zones) : [],
    features: seesGarden ? source.features : [],
    devices: source.devices.filter(
      (device): device is PlacedDevice => device.floorId === floorId && device.position !== null,
    ),
  };
}

/** Leaves out what has too few corners to draw, as a damaged record may. */
function largestFirst<T extends Area>(areas: readonly T[]): T[] {
  return areas
    .filter(({ polygon }) => polygon.length > 2)
    .sort((a, b) => polygonArea(b.polygon) - polygonArea(a.polygon));
}

/** What has outer walls: the house, and each room that stands outside it. */
export function buildingsOf({ outline, rooms }: Pick<PlanScene, 'outline' | 'rooms'>): Ring[] {
  const polygons = rooms.map((room) => room.polygon);
  if (outline.length < 3) return polygons;
  return [outline, ...polygons.filter((polygon) => !containsPoint(outline, surveyOf(polygon).heart))];
}

/** The room or zone that shows at a point. */
export function areaAt(scene: PlanScene, point: Point): Area | undefined {
  const areas = scene.isAloft ? [...scene.rooms] : [...scene.zones, ...scene.rooms];
  return areas.reverse().find(({ polygon }) => containsPoint(polygon, point));
}

/** The bounds of the points, widened so that a single one does not fill the screen. */
export function frameAround(points: Ring, smallestSide = SMALLEST_SIDE): Bounds {
  if (points.length === 0) return EMPTY_PLOT;
  const { minX, minY, maxX, maxY } = boundsOf(points);
  const spareX = Math.max(0, smallestSide - (maxX - minX)) / 2;
  const spareY = Math.max(0, smallestSide - (maxY - minY)) / 2;
  return { minX: minX - spareX, minY: minY - spareY, maxX: maxX + spareX, maxY: maxY + spareY };
}

export function propertyBounds(scene: PlanScene): Bounds {
  return frameAround(
    [
      scene.land,
      scene.outline,
      ...[...scene.rooms, ...scene.zones].map((area) => area.polygon),
      ...scene.features.map((feature) => feature.points),
      scene.devices.map((device) => device.position),
    ].flat(),
  );
}

export function houseBounds(scene: PlanScene): Bounds {
  return scene.outline.length > 0 ? frameAround(scene.outline) : propertyBounds(scene);
}
