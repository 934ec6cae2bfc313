import type { Device, Floor, Room, Zone } from '@domaplan/records';

import { spreadInside } from '../geometry';
import { groupBy } from '../group-by';
import type { Change } from '../records/change';
import { groundFloor, type HomeView } from '../records/home-view';

export type Area = Room | Zone;

/** A room or zone with what is in it. A zone has no floor. */
export type FurnishedArea = { area: Area; floor: Floor | null; devices: readonly Device[] };

type Layout = Pick<HomeView, 'floors' | 'rooms' | 'zones' | 'devices'>;

const byName = new Intl.Collator(undefined, { numeric: true }).compare;

export function areaIdOf({ roomId, zoneId }: Device): string | null {
  return roomId ?? zoneId;
}

/** From the ground floor up, then the basements, then outdoors. */
function storey(floor: Floor | null): number {
  if (!floor) return 1000;
  return floor.level >= 0 ? floor.level : 100 - floor.level;
}

/** Every room and zone, floor by floor, those with the most devices first. */
export function furnishedAreas({ floors, rooms, zones, devices }: Layout): FurnishedArea[] {
  const floorById = new Map(floors.map((floor) => [floor.id, floor]));
  const devicesByArea = groupBy(devices, areaIdOf);
  const furnished = [...rooms, ...zones].map((area) => ({
    area,
    floor: ('floorId' in area && floorById.get(area.floorId)) || null,
    devices: devicesByArea.get(area.id) ?? [],
  }));
  return furnished.sort(
    (a, b) =>
      storey(a.floor) - storey(b.floor) || b.devices.length - a.devices.length || byName(a.area.name, b.area.name),
  );
}

/** The marker goes along, to a free spot. Without an area it stays where it is. */
export function moveToArea(view: HomeView, { id }: Device, area: Area | undefined): Change[] {
  if (!area) return [{ type: 'device', id, fields: { roomId: null, zoneId: null } }];
  const place =
    'floorId' in area
      ? { floorId: area.floorId, roomId: area.id, zoneId: null }
      : { floorId: groundFloor(view.floors)?.id ?? null, roomId: null, zoneId: area.id };
  const taken = view.devices.flatMap(
    (other) => (other.id !== id && areaIdOf(other) === area.id && other.position) || [],
  );
  const [position = null] = spreadInside(area.polygon, 1, taken);
  return [{ type: 'device', id, fields: { ...place, position } }];
}
