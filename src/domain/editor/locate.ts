import type { Device, Point, Room, Zone } from '@domaplan/records';

import { containsPoint, distanceToEdges, edgesOf, polygonArea, spreadInside } from '@/domain/geometry';
import { groundFloor, type HomeView } from '@/domain/records/home-view';

type Place = Pick<Device, 'roomId' | 'zoneId'> & { floorId: string; position: Point };

/** A shutter or a switch sits on its wall, and still belongs to the room. */
const WALL_REACH = 0.2;

/** The smallest wins, so that a pool is found within its lawn. */
function smallestAround<Area extends Room | Zone>(areas: readonly Area[], point: Point): Area | undefined {
  return areas
    .filter((area) => containsPoint(area.polygon, point))
    .sort((a, b) => polygonArea(a.polygon) - polygonArea(b.polygon))[0];
}

/** Where a device at this point is. Outdoor zones count on the ground floor, outside the house. */
export function locate(
  view: Pick<HomeView, 'floors' | 'rooms' | 'zones'> & { property: { houseOutline: Point[] } | null },
  floorId: string,
  position: Point,
): Place {
  const rooms = view.rooms.filter((each) => each.floorId === floorId);
  const room =
    smallestAround(rooms, position) ??
    rooms.find((each) => distanceToEdges(edgesOf(each.polygon), position) <= WALL_REACH);
  const ground = groundFloor(view.floors);
  const isOutdoors =
    !room && ground?.id === floorId && !containsPoint(ground.outline ?? view.property?.houseOutline ?? [], position);
  const zone = isOutdoors ? smallestAround(view.zones, position) : undefined;
  return { floorId, roomId: room?.id ?? null, zoneId: zone?.id ?? null, position };
}

/** A free spot in a room or zone, for an owner who picks it from a list. */
export function placeInArea(view: HomeView, area: Room | Zone): Place | null {
  const floorId = 'floorId' in area ? area.floorId : groundFloor(view.floors)?.id;
  const taken = view.devices.flatMap((device) => (device.floorId === floorId && device.position) || []);
  const [position] = spreadInside(area.polygon, 1, taken);
  if (!floorId || !position) return null;
  return { floorId, position, roomId: 'floorId' in area ? area.id : null, zoneId: 'floorId' in area ? null : area.id };
}
