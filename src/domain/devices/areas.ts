import type { Device, Floor, Room, Zone } from '@domaplan/records';

import { spreadInside } from '../geometry';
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
  const byId = new Map<string | null, FurnishedArea & { devices: Device[] }>();
  for (const area of rooms) byId.set(area.id, { area, floor: floorById.get(area.floorId) ?? null, devices: [] });
  for (const area of zones) byId.set(area.id, { area, floor: null, devices: [] });
  for (const device of devices) byId.get(areaIdOf(device))?.devices.push(device);
  return [...byId.values()].sort(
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
