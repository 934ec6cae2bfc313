import { box, homeView } from '../../../test/plan/homes';
import { areaAt, buildingsOf, sceneOf } from './scene';
import { searchPlan } from './search';
import { usefulViewpoint } from './viewpoint';

const HOME = {
  land: box(0, 0, 40, 40),
  house: box(5, 5, 15, 15),
  floors: [{ id: 'Ground' }, { id: 'Loft' }, { id: 'Cellar', level: -1 }],
  rooms: [
    { id: 'Séjour', polygon: box(5, 5, 10, 15) },
    { id: 'Shed', polygon: box(30, 2, 34, 5) },
  ],
  zones: [
    { id: 'Pool', type: 'pool', polygon: box(10, 25, 20, 30) },
    { id: 'Turf', polygon: box(0, 20, 40, 40) },
  ],
  devices: [
    { name: 'Applique', position: { x: 6, y: 6 } },
    { name: 'Éclairage séjour', position: { x: 8, y: 8 } },
    { name: 'Volet', model: 'bay-window', position: null },
  ],
};
const view = homeView(HOME);

test('the garden recedes on an upper floor, and is hidden in a basement', () => {
  expect(sceneOf(view, 'Ground')).toMatchObject({ isAloft: false, land: HOME.land, roofs: [] });
  expect(sceneOf(view, 'Loft')).toMatchObject({ isAloft: true, land: HOME.land, devices: [] });
  expect(sceneOf(view, 'Cellar')).toMatchObject({ land: [], zones: [], outline: HOME.house });
});

test('a shed has outer walls of its own', () => {
  expect(buildingsOf(sceneOf(view, 'Ground'))).toEqual([HOME.house, HOME.rooms[1].polygon]);
});

test('a pool takes a tap before the lawn around it', () => {
  const nameAt = (x, y) => areaAt(sceneOf(view, 'Ground'), { x, y })?.name;
  expect([nameAt(15, 27), nameAt(30, 27), nameAt(30, 12)]).toEqual(['Pool', 'Turf', undefined]);
});

test('the plan opens on the house where the land dwarfs it', () => {
  expect(usefulViewpoint(sceneOf(view, 'Ground'))).toBe('house');
  const townHouse = homeView({ ...HOME, land: box(2, 2, 18, 20), zones: [], rooms: HOME.rooms.slice(0, 1) });
  expect(usefulViewpoint(sceneOf(townHouse, 'Ground'))).toBe('property');
});

test('case C19: a search ignores accents, and puts names before kinds and rooms', () => {
  const found = (query) =>
    searchPlan(view, query, (kind) => (kind === 'light' ? 'Éclairage' : '')).map(({ item }) => item.name);
  expect(found('eclairage sejour')).toEqual(['Éclairage séjour', 'Applique']);
  expect(found(' SEJOUR ')).toEqual(['Séjour', 'Éclairage séjour', 'Applique', 'Volet']);
  expect(found('garage')).toEqual([]);
});
