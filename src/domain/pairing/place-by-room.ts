import type { Device, Point, Room, Zone } from '@domaplan/records';

import { spreadInside } from '../geometry';
import { groupBy } from '../group-by';
import { areaOf, groundFloor, type HomeView } from '../records/home-view';
import { foldText } from '../text';

export type Place = Pick<Device, 'floorId' | 'roomId' | 'zoneId' | 'position'>;

const IN_TRAY: Place = { floorId: null, roomId: null, zoneId: null, position: null };

type Area = Room | Zone;

/** "Living room", "living_room" and "Livingroom" are one name. */
const nameKey = (name: string): string => foldText(name).replace(/[\s_'.-]+/g, '');

function placeIn(view: HomeView, area: Area, position: Point | undefined): Place {
  if (!position) return IN_TRAY;
  if ('floorId' in area) return { floorId: area.floorId, roomId: area.id, zoneId: null, position };
  return { floorId: groundFloor(view.floors)?.id ?? null, roomId: null, zoneId: area.id, position };
}

/**
 * A place for each of the hub's room names: a free spot in the room or zone of that name, or else the tray.
 * A name that two rooms share would be a guess, so it goes to the tray too.
 */
export function placeByRoom(view: HomeView, hubRooms: readonly (string | null)[]): Place[] {
  const areasByName = groupBy([...view.areaById.values()], ({ name }) => nameKey(name));
  const residents = groupBy(view.devices, (device) => areaOf(view, device));
  const arrivals = groupBy([...hubRooms.entries()], ([, name]) => {
    const [area, namesake] = (name && areasByName.get(nameKey(name))) || [];
    return namesake ? undefined : area;
  });

  const places = hubRooms.map(() => IN_TRAY);
  for (const [area, entries] of arrivals) {
    if (!area) continue;
    const taken = (residents.get(area) ?? []).flatMap(({ position }) => position ?? []);
    const spots = spreadInside(area.polygon, entries.length, taken);
    entries.forEach(([at], nth) => (places[at] = placeIn(view, area, spots[nth])));
  }
  return places;
}
