import fc from 'fast-check';

import { containsPoint } from '@/domain/geometry';

import { faultsAt, laidOut } from '../../../test/plan/collisions';
import { box, homeView, ring } from '../../../test/plan/homes';
import { markerAt } from './hit';
import { sceneOf } from './scene';

const sceneWith = (home) => sceneOf(homeView(home), 'Ground');
const lamps = (...places) => places.map(([x, y, roomId = 'Hall']) => ({ position: { x, y }, roomId, name: `${x}` }));
const namesIn = ({ markers }) => markers.map(({ members }) => members.map(({ name }) => name).sort()).sort();
const HALL = { id: 'Hall', polygon: box(0, 0, 20, 20) };

test.each([
  [100, 136],
  [136, 100],
])('case C1: of markers at %d and %d, the nearest takes the tap', (first, second) => {
  // Just under a zoom step, where the layout is for the smallest scale.
  const scale = 31.99;
  const marks = laidOut(sceneWith({ rooms: [HALL], devices: lamps([first / scale, 1], [second / scale, 1]) }), scale);
  const tapped = (x) => markerAt({ x, y: scale }, marks, { x: 0, y: 0, scale });
  expect(tapped(116).x * scale).toBeCloseTo(100);
  expect(tapped(120).x * scale).toBeCloseTo(136);
  expect(tapped(160)).toBeUndefined();
});

test('a tap on a value belongs to its marker', () => {
  const marks = laidOut(sceneWith({ rooms: [HALL], devices: [{ model: 'meter', position: { x: 2, y: 2 } }] }), 50);
  expect(markerAt({ x: 125, y: 125 }, marks, { x: 0, y: 0, scale: 50 })).toBe(marks.markers[0]);
});

test('case C2: lights 1 m apart are one marker at 10 pt a metre, and two at 80', () => {
  const scene = sceneWith({ rooms: [HALL], devices: lamps([5, 5], [6, 5]) });
  expect(namesIn(laidOut(scene, 10))).toEqual([['5', '6']]);
  expect(namesIn(laidOut(scene, 80))).toEqual([['5'], ['6']]);
});

test('a marker merges with one in its own room before a nearer one across the wall', () => {
  const rooms = [HALL, { id: 'Den', polygon: box(20, 0, 40, 20) }];
  const scene = sceneWith({ rooms, devices: lamps([22, 5, 'Den'], [19.5, 5], [16.5, 5]) });
  expect(namesIn(laidOut(scene, 10))).toEqual([['16.5', '19.5'], ['22']]);
});

test('a crowded room shows one count and its name', () => {
  const places = Array.from({ length: 16 }, (_, at) => [0.5 + (at % 4), 0.5 + Math.floor(at / 4)]);
  const { markers, labels } = laidOut(
    sceneWith({ rooms: [{ id: 'Hall', polygon: box(0, 0, 4, 4) }], devices: lamps(...places) }),
    25,
  );
  expect(markers).toHaveLength(1);
  expect(labels[0].lines[0].text).toBe('Hall');
});

test('a count marker moves up in a room 44 pt high, so that the name fits below it', () => {
  const scene = sceneWith({
    rooms: [{ id: 'Hall', polygon: box(0, 0, 8, 5.5) }],
    devices: lamps([3, 3], [4, 3], [5, 3]),
  });
  expect(laidOut(scene, 8).labels).toMatchObject([{ lines: [{ text: 'Hall' }] }]);
});

test('case C5: the name of a thin L-shaped room is inside it', () => {
  const polygon = ring([0, 0], [8, 0], [8, 1], [1, 1], [1, 8], [0, 8]);
  const scene = sceneWith({ rooms: [{ id: 'Corridor', polygon }] });
  for (const scale of [25, 40, 120]) {
    expect(containsPoint(polygon, laidOut(scene, scale).labels[0])).toBe(true);
    expect(faultsAt(scene, scale)).toEqual([]);
  }
});

test('case C6: a name moves clear of the lamp in the middle of its room', () => {
  const scene = sceneWith({ rooms: [{ id: 'Hall', polygon: box(0, 0, 4, 4) }], devices: lamps([2, 2]) });
  const [label] = laidOut(scene, 40).labels;
  expect(Math.abs(label.y - 2) * 40).toBeGreaterThan(16 + label.height / 2);
  expect(faultsAt(scene, 40)).toEqual([]);
});

test('a long name wraps, is cut short and at last hides as its room shrinks', () => {
  const scene = sceneWith({ rooms: [{ id: 'Hauswirtschaftsraum Nord', polygon: box(0, 0, 4, 4) }] });
  const linesAt = (scale) => laidOut(scene, scale).labels[0]?.lines.map(({ text }) => text);
  expect(linesAt(64)).toEqual(['Hauswirtschaftsraum Nord', '21.5° · 46%']);
  expect(linesAt(35)).toEqual(['Hauswirtschaftsraum', 'Nord']);
  expect(linesAt(20)).toEqual([expect.stringMatching(/^Hauswirt\w*…$/)]);
  expect(linesAt(8)).toBeUndefined();
});

test('nothing overlaps and no device is lost, in any home at any zoom', () => {
  const metres = (most) => fc.integer({ min: 0, max: most * 10 }).map((tenths) => tenths / 10);
  const position = fc.record({ x: metres(20), y: metres(20) });
  const starShaped = fc.tuple(position, fc.array(metres(6), { minLength: 3, maxLength: 9 })).map(([{ x, y }, radii]) =>
    radii.map((radius, at) => ({
      x: x + (1 + radius) * Math.cos((2 * Math.PI * at) / radii.length),
      y: y + (1 + radius) * Math.sin((2 * Math.PI * at) / radii.length),
    })),
  );
  const areas = fc.array(fc.record({ polygon: starShaped, name: fc.lorem({ maxCount: 3 }) }), { maxLength: 6 });
  const device = fc.record({ position, model: fc.constantFrom('desk-lamp', 'meter', 'thermostat', 'printer') });
  const devices = fc.array(device, { maxLength: 80, size: 'max' });
  const scale = fc.integer({ min: 0, max: 800 }).map((step) => 2 ** (step / 100));
  const property = fc.property(areas, areas, devices, scale, (someRooms, someZones, someDevices, pointsPerMetre) => {
    const rooms = someRooms.map((room, at) => ({ ...room, id: `room-${at}` }));
    const roomIdAt = (point) => rooms.find(({ polygon }) => containsPoint(polygon, point))?.id ?? null;
    const scene = sceneWith({
      rooms,
      zones: someZones.map((zone, at) => ({ ...zone, id: `zone-${at}` })),
      devices: someDevices.map((each) => ({ ...each, roomId: roomIdAt(each.position) })),
    });
    expect(faultsAt(scene, pointsPerMetre)).toEqual([]);
  });
  fc.assert(property, { seed: 3, numRuns: 150 });
});
