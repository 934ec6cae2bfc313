import { RECORD_TYPES } from '@domaplan/records';

import { boundsOf, containsPoint } from '@/domain/geometry';
import { readHome } from '@/domain/records/home-view';

import { VILLA_DEVICES } from '../../demo/villa-devices';

export const ring = (...corners) => corners.map(([x, y]) => ({ x, y }));
export const box = (left, top, right, bottom) => ring([left, top], [right, top], [right, bottom], [left, bottom]);

/** The records of a small home. Each device is one more of a `model` of the villa, so that the stand-in network runs it. */
export function homeRecords({
  land = [],
  house = [],
  floors = [{ id: 'Ground' }],
  rooms = [],
  zones = [],
  devices = [],
}) {
  const propertyId = 'home';
  const createdAt = (at) => new Date(at * 1000).toISOString();
  const property = { name: 'Home', landOutline: land, houseOutline: house, timeZone: 'UTC', createdAt: createdAt(0) };
  const floorId = floors[0].id;
  return [
    { type: 'property', id: propertyId, fields: property },
    ...floors.map(({ id, ...own }, level) => ({
      type: 'floor',
      id,
      fields: { propertyId, name: id, level, outline: null, ...own },
    })),
    ...rooms.map(({ id, ...own }) => ({ type: 'room', id, fields: { floorId, name: id, ...own } })),
    ...zones.map(({ id, ...own }) => ({ type: 'zone', id, fields: { propertyId, name: id, type: 'lawn', ...own } })),
    ...devices.map(({ model = 'desk-lamp', ...own }, at) => {
      const { kind, capabilities, traits = {}, name } = VILLA_DEVICES.find(({ id }) => id === model);
      const place = { floorId, roomId: rooms[0]?.id ?? null, zoneId: null };
      const fields = { propertyId, name: `${name.en} ${at + 1}`, kind, capabilities, traits, integration: 'lan' };
      return {
        type: 'device',
        id: `${model}~${at}`,
        fields: { ...fields, ...place, createdAt: createdAt(at), ...own },
      };
    }),
  ];
}

export function homeView(home) {
  const tables = Object.fromEntries(RECORD_TYPES.map((type) => [type, new Map()]));
  for (const { type, id, fields } of homeRecords(home)) tables[type].set(id, { id, ...fields });
  return readHome(tables, undefined);
}

/** A surveyed plan, whose y runs upwards, with devices of all kinds spread over its rooms or else its land. */
export function surveyedHome(plan, deviceCount) {
  const flip = (points = []) => points.map(([x, y]) => ({ x, y: -y }));
  const floors = plan.floors.map(({ name, level, outline }, at) => ({
    id: `floor-${at}`,
    name,
    level,
    outline: outline ? flip(outline) : null,
  }));
  const sheds = (plan.outbuildings ?? []).map((polygon) => ({ name: 'Annexe', polygon }));
  const rooms = plan.floors
    .flatMap((floor, at) =>
      [...floor.rooms, ...(at === 0 ? sheds : [])].map((room) => ({ ...room, floorId: floors[at].id })),
    )
    .map((room, at) => ({ ...room, id: `room-${at}`, polygon: flip(room.polygon) }));
  const zones = (plan.zones ?? []).map((zone, at) => ({ ...zone, id: `zone-${at}`, polygon: flip(zone.polygon) }));
  const land = flip(plan.land);
  const around = ({ minX, minY, maxX, maxY }) => box(minX - 0.15, minY - 0.15, maxX + 0.15, maxY + 0.15);
  const house = floors[0].outline ?? around(boundsOf(rooms.flatMap(({ polygon }) => polygon)));

  const open = [house, house, house, house, land, land].map((polygon) => ({ polygon }));
  const places = [...rooms, ...zones, ...(plan.land ? open : [])];
  let tries = 0;
  const devices = Array.from({ length: deviceCount }, (_, at) => {
    const { id = null, type, floorId = floors[0].id, polygon } = places[at % places.length];
    const { minX, minY, maxX, maxY } = boundsOf(polygon);
    let position;
    // Two irrational strides spread the points evenly, and the same way each time.
    do
      position = {
        x: minX + (maxX - minX) * ((++tries * 0.75488) % 1),
        y: minY + (maxY - minY) * ((tries * 0.56984) % 1),
      };
    while (!containsPoint(polygon, position));
    const model = VILLA_DEVICES[(at * 5) % VILLA_DEVICES.length].id;
    return { model, floorId, position, roomId: type ? null : id, zoneId: type ? id : null };
  });
  return { land, house, floors, rooms, zones, devices };
}
