import type {
  Device,
  Entity,
  Feature,
  Floor,
  Property,
  RecordType,
  Room,
  Scenario,
  Shortcut,
  Zone,
} from '@domaplan/records';
import { dequal } from 'dequal';

/** Every readable, undeleted record, by type and id. */
export type Tables = { [T in RecordType]: ReadonlyMap<string, Entity<T>> };

/** One property as screens see it. Lists and entities keep their identity until they change. */
export type HomeView = {
  property: Property | null;
  /** More than one only when two phones each made a property before they synced. */
  properties: readonly Property[];
  /** From the lowest level up. */
  floors: readonly Floor[];
  rooms: readonly Room[];
  zones: readonly Zone[];
  features: readonly Feature[];
  /** From the oldest. */
  devices: readonly Device[];
  deviceById: ReadonlyMap<string, Device>;
  areaById: ReadonlyMap<string, Room | Zone>;
  favorites: readonly Shortcut[];
  widgetItems: readonly Shortcut[];
  scenarios: readonly Scenario[];
  settings: Tables['setting'];
  recordCount: number;
};

type Identified = { id: string };

function compare(a: string | number, b: string | number): number {
  return a === b ? 0 : a < b ? -1 : 1;
}

/** The id breaks ties, so that every phone shows the same order. */
function sortBy<T extends Identified>(items: T[], key: (item: T) => string | number = () => 0): T[] {
  return items.sort((a, b) => compare(key(a), key(b)) || compare(a.id, b.id));
}

function indexById<T extends Identified>(items: readonly T[]): Map<string, T> {
  return new Map(items.map((item) => [item.id, item]));
}

function reuse<T extends Identified>(previous: readonly T[] = [], next: readonly T[]): readonly T[] {
  const known = indexById(previous);
  const merged = next.map((item) => {
    const before = known.get(item.id);
    return before && dequal(before, item) ? before : item;
  });
  return merged.length === previous.length && merged.every((item, at) => item === previous[at]) ? previous : merged;
}

function withLivingPlace(device: Device, floors: ReadonlySet<string>, areas: HomeView['areaById']): Device {
  const hasFloor = device.floorId !== null && floors.has(device.floorId);
  const living = (id: string | null): string | null => (id !== null && areas.has(id) ? id : null);
  const roomId = living(device.roomId);
  const zoneId = living(device.zoneId);
  if (hasFloor && roomId === device.roomId && zoneId === device.zoneId) return device;
  return { ...device, roomId, zoneId, ...(hasFloor ? {} : { floorId: null, position: null }) };
}

/** A delete writes one tombstone; all that follows from it is worked out here, on reading. */
export function readHome(tables: Tables, preferredPropertyId: string | undefined, previous?: HomeView): HomeView {
  const properties = sortBy([...tables.property.values()], (each) => each.createdAt);
  const property = properties.find((each) => each.id === preferredPropertyId) ?? properties[0] ?? null;
  const owned = <T extends { propertyId: string }>(table: ReadonlyMap<string, T>): T[] =>
    [...table.values()].filter((item) => item.propertyId === property?.id);

  const floors = reuse(
    previous?.floors,
    sortBy(owned(tables.floor), (floor) => floor.level),
  );
  const floorIds = new Set(floors.map((floor) => floor.id));
  const rooms = reuse(previous?.rooms, sortBy([...tables.room.values()].filter((room) => floorIds.has(room.floorId))));
  const zones = reuse(previous?.zones, sortBy(owned(tables.zone)));
  const areaById =
    rooms === previous?.rooms && zones === previous.zones ? previous.areaById : indexById([...rooms, ...zones]);

  const placed = owned(tables.device).map((device) => withLivingPlace(device, floorIds, areaById));
  const devices = reuse(
    previous?.devices,
    sortBy(placed, (device) => device.createdAt),
  );
  const deviceById = devices === previous?.devices ? previous.deviceById : indexById(devices);
  const hasDevice = (item: { deviceId: string }): boolean => deviceById.has(item.deviceId);
  const shortcuts = (table: Tables['favorite']): Shortcut[] =>
    sortBy(owned(table).filter(hasDevice), (each) => each.order);
  const scenarios = owned(tables.scenario).map((each) => ({ ...each, actions: each.actions.filter(hasDevice) }));

  return {
    property,
    properties: reuse(previous?.properties, properties),
    floors,
    rooms,
    zones,
    features: reuse(previous?.features, sortBy(owned(tables.feature))),
    devices,
    deviceById,
    areaById,
    favorites: reuse(previous?.favorites, shortcuts(tables.favorite)),
    widgetItems: reuse(previous?.widgetItems, shortcuts(tables.widgetItem)),
    scenarios: reuse(
      previous?.scenarios,
      sortBy(scenarios, (each) => each.name),
    ),
    settings: tables.setting,
    recordCount: Object.values(tables).reduce((sum, table) => sum + table.size, 0),
  };
}

/** The room or outdoor zone that a device belongs to. */
export function areaOf(view: HomeView, device: Device): Room | Zone | null {
  return view.areaById.get(device.roomId ?? device.zoneId ?? '') ?? null;
}

/** The floor that is level with the garden: the lowest above ground, else the highest basement. */
export function groundFloor(floors: readonly Floor[]): Floor | null {
  return floors.find((floor) => floor.level >= 0) ?? floors.at(-1) ?? null;
}
