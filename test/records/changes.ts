export const SQUARE = [
  { x: 0, y: 0 },
  { x: 4, y: 0 },
  { x: 4, y: 4 },
  { x: 0, y: 4 },
];

const createdAt = '2026-01-01T00:00:00.000Z';

const creator =
  (type, usual) =>
  (id = type, fields = {}) => ({ type, id, fields: { ...usual, ...fields } });

/** Changes that create a record. The usual id is the type's name, and that is also what the others point to. */
export const create = {
  property: creator('property', {
    name: 'Le Mas',
    landOutline: SQUARE,
    houseOutline: SQUARE,
    timeZone: 'UTC',
    createdAt,
  }),
  floor: creator('floor', { propertyId: 'property', name: 'Ground', level: 0, outline: null }),
  room: creator('room', { floorId: 'floor', name: 'Kitchen', polygon: SQUARE }),
  device: creator('device', {
    propertyId: 'property',
    name: 'Lamp',
    kind: 'light',
    integration: 'lan',
    floorId: 'floor',
    roomId: 'room',
    zoneId: null,
    position: { x: 1, y: 1 },
    capabilities: ['on'],
    createdAt,
  }),
  favorite: creator('favorite', { propertyId: 'property', deviceId: 'device', control: 'on', order: 0 }),
  scenario: creator('scenario', {
    propertyId: 'property',
    name: 'Evening',
    actions: [{ deviceId: 'device', control: 'on', value: true }],
    trigger: null,
    enabled: true,
  }),
  setting: creator('setting', { value: 'fr' }),
};

export const smallHome = () => Object.values(create).map((each) => each());
export const rename = (type, name, id = type) => ({ type, id, fields: { name } });
export const remove = (type, id = type) => ({ type, id, fields: null });
export const many = (count, make) => Array.from({ length: count }, (_, at) => make(`n${at}`));
