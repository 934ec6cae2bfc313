import type { Point, ZoneType } from '@domaplan/records';

import type { Change } from '@/domain/records/change';
import type { Language, Localized } from '@/lib/languages';

import { named } from './names';
import { fingerprintOf } from './network';
import { VILLA_DEVICES } from './villa-devices';

export const VILLA_ID = 'villa';

const ring = (...corners: [number, number][]): Point[] => corners.map(([x, y]) => ({ x, y }));

function box(left: number, top: number, right: number, bottom: number): Point[] {
  return ring([left, top], [right, top], [right, bottom], [left, bottom]);
}

const LAND = ring([26, 0], [29.5, 22.5], [27, 37.5], [2, 38.5], [0, 20.5], [0, 1]);
const HOUSE = ring([4.5, 7], [21.5, 7], [21.5, 15], [16, 15], [16, 19.5], [4.5, 19.5]);

const ROOMS: [id: string, floorId: string, polygon: Point[], name: Localized][] = [
  ['kitchen', 'ground', box(4.5, 7, 10, 12.5), named('Kitchen', 'Cuisine', 'Cocina', 'Küche', 'Cucina')],
  ['hall', 'ground', box(10, 7, 13, 12.5), named('Hall', 'Entrée', 'Entrada', 'Flur', 'Ingresso')],
  ['bath', 'ground', box(13, 7, 16, 12.5), named('Bath', 'SdB', 'Baño', 'Bad', 'Bagno')],
  ['garage', 'ground', box(16, 7, 21.5, 15), named('Garage', 'Garage', 'Garaje', 'Garage', 'Garage')],
  ['living', 'ground', box(4.5, 12.5, 12, 19.5), named('Living room', 'Séjour', 'Salón', 'Wohnzimmer', 'Soggiorno')],
  ['office', 'ground', box(12, 12.5, 16, 19.5), named('Office', 'Bureau', 'Despacho', 'Büro', 'Studio')],
  [
    'guest',
    'upstairs',
    box(4.5, 7, 9.5, 13.5),
    named('Guest room', 'Chambre d’amis', 'Invitados', 'Gästezimmer', 'Ospiti'),
  ],
  ['landing', 'upstairs', box(9.5, 7, 12.5, 13.5), named('Landing', 'Palier', 'Pasillo', 'Galerie', 'Corridoio')],
  ['shower', 'upstairs', box(12.5, 7, 16, 13.5), named('Shower', 'Douche', 'Ducha', 'Dusche', 'Doccia')],
  [
    'bedroom',
    'upstairs',
    box(4.5, 13.5, 11, 19.5),
    named('Bedroom', 'Chambre', 'Dormitorio', 'Schlafzimmer', 'Camera'),
  ],
  ['kids', 'upstairs', box(11, 13.5, 16, 19.5), named('Kids’ room', 'Enfants', 'Niños', 'Kinderzimmer', 'Cameretta')],
];

const ZONES: [id: string, type: ZoneType, polygon: Point[], name: Localized][] = [
  [
    'terrace',
    'terrace',
    ring([4.5, 19.5], [16, 19.5], [16, 15], [21.5, 15], [21.5, 24], [4.5, 24]),
    named('Terrace', 'Terrasse', 'Terraza', 'Terrasse', 'Terrazza'),
  ],
  [
    'lawn',
    'lawn',
    ring([2, 25], [27.5, 25], [26, 36.5], [3, 37.5]),
    named('Lawn', 'Pelouse', 'Césped', 'Rasen', 'Prato'),
  ],
  ['pool', 'pool', box(5.5, 27, 15.5, 32), named('Pool', 'Piscine', 'Piscina', 'Pool', 'Piscina')],
  [
    'bed',
    'bed',
    ring([23.5, 9], [25.5, 9], [27, 20.5], [23.5, 20.5]),
    named('Vegetables', 'Potager', 'Huerto', 'Beet', 'Orto'),
  ],
  [
    'drive',
    'drive',
    ring([16.5, 0.37], [21, 0.19], [21, 7], [16.5, 7]),
    named('Driveway', 'Allée', 'Acceso', 'Einfahrt', 'Viale'),
  ],
  [
    'path',
    'drive',
    ring([10.75, 0.59], [12.25, 0.53], [12.25, 7], [10.75, 7]),
    named('Path', 'Chemin', 'Sendero', 'Weg', 'Vialetto'),
  ],
];

const TREES: [x: number, y: number, radius: number][] = [
  [3, 4, 2],
  [7.5, 3.5, 1.5],
  [24, 3.5, 1.75],
  [2, 15, 1.25],
  [23, 33, 2.75],
  [5, 35, 1.75],
];

const FENCES = [[{ x: 21, y: 0.19 }, ...LAND, { x: 10.75, y: 0.59 }], ring([12.25, 0.53], [16.5, 0.37])];

/** The fictional property, as the edit that would create it. */
export function villaRecords(language: Language): Change[] {
  const propertyId = VILLA_ID;
  const createdAt = (order: number): string => new Date(Date.UTC(2026, 0, 1, 0, order)).toISOString();
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const ground = named('Ground', 'RDC', 'Planta baja', 'Erdgeschoss', 'Piano terra')[language];
  const upstairs = named('Upstairs', 'Étage', 'Arriba', 'Oben', '1° piano')[language];
  return [
    {
      type: 'property',
      id: propertyId,
      fields: { name: 'Villa Aurora', landOutline: LAND, houseOutline: HOUSE, timeZone, createdAt: createdAt(0) },
    },
    { type: 'floor', id: 'ground', fields: { propertyId, name: ground, level: 0, outline: null } },
    { type: 'floor', id: 'upstairs', fields: { propertyId, name: upstairs, level: 1, outline: box(4.5, 7, 16, 19.5) } },
    ...ROOMS.map(([id, floorId, polygon, name]): Change => ({
      type: 'room',
      id,
      fields: { floorId, polygon, name: name[language] },
    })),
    ...ZONES.map(([id, type, polygon, name]): Change => ({
      type: 'zone',
      id,
      fields: { propertyId, type, polygon, name: name[language] },
    })),
    ...TREES.map(([x, y, radius], at): Change => ({
      type: 'feature',
      id: `tree-${at}`,
      fields: { propertyId, kind: 'tree', points: [{ x, y }], radius },
    })),
    ...FENCES.map((points, at): Change => ({
      type: 'feature',
      id: `fence-${at}`,
      fields: { propertyId, kind: 'fence', points, radius: null },
    })),
    ...VILLA_DEVICES.map(({ id, name, kind, area, at: [x, y], capabilities, traits = {} }, order): Change => {
      const floorId = ROOMS.find(([roomId]) => roomId === area)?.[1];
      const place = {
        floorId: floorId ?? 'ground',
        roomId: floorId ? area : null,
        zoneId: floorId ? null : area,
        position: { x, y },
      };
      return {
        type: 'device',
        id,
        fields: {
          propertyId,
          name: name[language],
          kind,
          integration: 'lan',
          ...place,
          capabilities,
          traits,
          fingerprint: fingerprintOf(id),
          createdAt: createdAt(order),
        },
      };
    }),
  ];
}
