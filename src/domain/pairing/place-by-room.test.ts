import fc from 'fast-check';

import { containsPoint } from '../geometry';
import { placeByRoom } from './place-by-room';

const TRAY = { floorId: null, roomId: null, zoneId: null, position: null };
const square = (x) => [
  { x, y: 0 },
  { x: x + 4, y: 0 },
  { x: x + 4, y: 4 },
  { x, y: 4 },
];
const AREAS = [
  { id: 'living', name: 'Salle à manger', floorId: 'ground' },
  { id: 'bedroom', name: 'Bedroom', floorId: 'upper' },
  { id: 'bath-1', name: 'Bath', floorId: 'ground' },
  { id: 'bath-2', name: 'Bath', floorId: 'upper' },
  { id: 'terrace', name: 'Terrace', type: 'terrace' },
].map((area, at) => ({ ...area, polygon: square(at * 4) }));
const viewWith = (devices = []) => ({
  devices,
  floors: ['basement', 'ground', 'upper'].map((id, at) => ({ id, level: at - 1 })),
  areaById: new Map(AREAS.map((area) => [area.id, area])),
});

test('a room is matched whatever the case, accents and separators, and a zone is on the ground floor', () => {
  expect(placeByRoom(viewWith(), ['SALLE_A_MANGER', ' bed room ', 'terrace'])).toMatchObject([
    { floorId: 'ground', roomId: 'living', zoneId: null },
    { floorId: 'upper', roomId: 'bedroom', zoneId: null },
    { floorId: 'ground', roomId: null, zoneId: 'terrace' },
  ]);
});

test('no room, an unknown room and a name that two rooms share go to the tray', () => {
  expect(placeByRoom(viewWith(), [null, '', 'Attic', 'Bath'])).toEqual([TRAY, TRAY, TRAY, TRAY]);
});

test('every device lands inside its room, and on no other, also of an earlier batch', () => {
  const batch = fc.array(fc.constantFrom('Bedroom', 'Terrace'), { maxLength: 12 });
  fc.assert(
    fc.property(batch, batch, (first, second) => {
      const earlier = placeByRoom(viewWith(), first);
      const places = [...earlier, ...placeByRoom(viewWith(earlier), second)];
      [...first, ...second].forEach((name, at) => {
        const { position } = places[at];
        const gaps = places
          .slice(0, at)
          .map((other) => Math.hypot(other.position.x - position.x, other.position.y - position.y));
        expect(containsPoint(AREAS.find((area) => area.name === name).polygon, position)).toBe(true);
        expect(Math.min(...gaps)).toBeGreaterThan(0.2);
      });
    }),
    { seed: 70, numRuns: 50 },
  );
});
