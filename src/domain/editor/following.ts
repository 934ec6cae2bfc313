import type { Point, RecordType } from '@domaplan/records';

import { boundsOf, grownBounds } from '@/domain/geometry';
import type { Change } from '@/domain/records/change';
import type { HomeView } from '@/domain/records/home-view';

import { locate } from './locate';

type Drawn = Pick<HomeView, 'property' | 'floors' | 'rooms' | 'zones' | 'features' | 'devices'>;

/** How the plan would look after changes that create or alter records. Nothing is saved. */
export function foresee(view: Drawn, changes: readonly Change[]): Drawn {
  function patched<T extends { id: string }>(type: RecordType, items: readonly T[]): readonly T[] {
    const own = changes.filter((change) => change.type === type);
    if (own.length === 0) return items;
    const byId = new Map(items.map((item) => [item.id, item]));
    for (const { id, fields } of own) byId.set(id, { ...byId.get(id), ...fields, id } as T);
    return [...byId.values()];
  }
  return {
    property: view.property && (patched('property', [view.property])[0] ?? null),
    floors: patched('floor', view.floors),
    rooms: patched('room', view.rooms),
    zones: patched('zone', view.zones),
    features: patched('feature', view.features),
    devices: patched('device', view.devices),
  };
}

/** The ground that a change covers, before and after. */
function groundOf(view: HomeView, { type, id, fields }: Change): readonly Point[] {
  if (!fields) return [];
  if (type === 'device') return fields.position ? [fields.position] : [];
  if (type === 'property') return fields.houseOutline?.concat(view.property?.houseOutline ?? []) ?? [];
  if (type === 'floor') return fields.outline?.concat(view.floors.flatMap(({ outline }) => outline ?? [])) ?? [];
  if (type === 'room' || type === 'zone') return fields.polygon?.concat(view.areaById.get(id)?.polygon ?? []) ?? [];
  return [];
}

/** The changes, and with them each device that they leave in another room or zone. */
export function withDevicesFollowing(view: HomeView, changes: readonly Change[]): Change[] {
  const ground = changes.flatMap((change) => groundOf(view, change));
  if (ground.length === 0) return [...changes];
  const { minX, minY, maxX, maxY } = grownBounds(boundsOf(ground), 1);
  const after = foresee(view, changes);
  const followers = after.devices.flatMap((device): Change[] => {
    const { id, floorId, position: at } = device;
    if (!floorId || !at || at.x < minX || at.x > maxX || at.y < minY || at.y > maxY) return [];
    const { roomId, zoneId } = locate(after, floorId, at);
    if (roomId === device.roomId && zoneId === device.zoneId) return [];
    // A room that the owner chose from a list holds for as long as nothing changes around the device.
    const before = device === view.deviceById.get(id) ? locate(view, floorId, at) : null;
    if (before?.roomId === roomId && before.zoneId === zoneId) return [];
    return [{ type: 'device', id, fields: { roomId, zoneId } }];
  });
  return [...changes, ...followers];
}
