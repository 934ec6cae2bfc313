import { z } from 'zod';

export const ZONE_TYPES = ['lawn', 'terrace', 'pool', 'bed', 'drive', 'other'] as const;
export const INTEGRATIONS = ['lan', 'bluetooth', 'homeFramework', 'vendorCloud'] as const;
export const DEVICE_KINDS = [
  'light',
  'thermostat',
  'shutter',
  'plug',
  'sensor',
  'camera',
  'irrigation',
  'mower',
  'spa',
  'energyMonitor',
] as const;

export type ZoneType = (typeof ZONE_TYPES)[number];
export type Integration = (typeof INTEGRATIONS)[number];
export type DeviceKind = (typeof DEVICE_KINDS)[number];

/** Metres; x grows to the right and y downwards. */
const point = z.object({ x: z.number(), y: z.number() });
const points = z.array(point);
const reference = z.string().nullable();
const value = z.union([z.number(), z.boolean(), z.string()]);
const range = z.object({ min: z.number(), max: z.number(), step: z.number().positive().optional() });

/** What a device says about itself beyond its capabilities. */
const traits = z.object({
  /** The device's own limits for a numeric control. */
  ranges: z.record(z.string(), range).optional(),
  /** The choices it takes for `mode`, `move` or `mow`. */
  options: z.record(z.string(), z.array(z.string())).optional(),
  /** What exactly it is, such as `garage`, `gate`, `door`, `window` or `co2`. */
  deviceClass: z.string().optional(),
  /** The unit of its `reading`. */
  unit: z.string().optional(),
});

const shortcut = z.object({ propertyId: z.string(), deviceId: z.string(), control: z.string(), order: z.number() });

/** The `data` of each record type. Reading strips unknown fields; the stored record keeps them. */
export const dataSchemas = {
  property: z.object({
    name: z.string(),
    landOutline: points,
    houseOutline: points,
    timeZone: z.string(),
    createdAt: z.string(),
  }),
  floor: z.object({ propertyId: z.string(), name: z.string(), level: z.int(), outline: points.nullable() }),
  room: z.object({ floorId: z.string(), name: z.string(), polygon: points }),
  zone: z.object({
    propertyId: z.string(),
    name: z.string(),
    type: z.enum(ZONE_TYPES).catch('other'),
    polygon: points,
  }),
  feature: z.object({ propertyId: z.string(), kind: z.enum(['tree', 'fence']), points, radius: z.number().nullable() }),
  device: z.object({
    propertyId: z.string(),
    name: z.string(),
    /** A `DeviceKind`, or a later release's kind, which shows as a generic device. */
    kind: z.string(),
    integration: z.enum(INTEGRATIONS).catch('lan'),
    floorId: reference,
    roomId: reference,
    zoneId: reference,
    position: point.nullable(),
    capabilities: z.array(z.string()),
    traits: traits.default({}),
    /** Names the physical device, with no secret, so that another phone can link it. */
    fingerprint: z.string().nullable().default(null),
    /** For a shutter that counts 100 as closed. */
    inverted: z.boolean().default(false),
    createdAt: z.string(),
  }),
  favorite: shortcut,
  widgetItem: shortcut,
  scenario: z.object({
    propertyId: z.string(),
    name: z.string(),
    actions: z.array(z.looseObject({ deviceId: z.string(), control: z.string(), value })),
    trigger: z
      .looseObject({
        /** `time` or `state`; any other never fires. */
        type: z.string(),
        time: z.string().optional(),
        /** 1 is Monday and 7 Sunday. */
        weekdays: z.array(z.int()).optional(),
        deviceId: z.string().optional(),
        control: z.string().optional(),
        operator: z.string().optional(),
        value: value.optional(),
      })
      .nullable(),
    enabled: z.boolean(),
    /** The one phone whose trigger may water or start a mower. */
    runsOn: z.string().nullable().default(null),
  }),
  setting: z.object({ value: z.string() }),
};

export type RecordType = keyof typeof dataSchemas;
export const RECORD_TYPES = Object.keys(dataSchemas) as RecordType[];

export type RecordData<T extends RecordType> = z.infer<(typeof dataSchemas)[T]>;
export type Entity<T extends RecordType> = RecordData<T> & { id: string };

export type Point = z.infer<typeof point>;
export type Value = z.infer<typeof value>;
export type DeviceTraits = z.infer<typeof traits>;
export type Property = Entity<'property'>;
export type Floor = Entity<'floor'>;
export type Room = Entity<'room'>;
export type Zone = Entity<'zone'>;
export type Feature = Entity<'feature'>;
export type Device = Entity<'device'>;
/** A favorite or a widget item: one control of one device. */
export type Shortcut = Entity<'favorite'>;
export type Scenario = Entity<'scenario'>;
