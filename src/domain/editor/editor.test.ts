import fc from 'fast-check';

import { polygonProblem } from '@/domain/geometry';

import { openDesk } from '../../../test/editor/desk';
import { box, ring } from '../../../test/plan/homes';
import { nextLevel } from './floors';
import { canUndo } from './history';
import { shapeProblem, shapesOn } from './shapes';
import { extentOf, formOf, resized, startingOutline, turned } from './starting-shapes';
import { numberedWalls } from './walls';

const HOME = {
  land: box(-4, -4, 14, 12),
  house: ring([0, 0], [8, 0], [8, 3], [5, 3], [5, 6], [0, 6]),
  floors: [{ id: 'Ground' }, { id: 'Up' }],
  rooms: [
    { id: 'a', polygon: ring([0, 0], [4, 0], [3, 3], [0, 3]) },
    { id: 'b', polygon: ring([4, 0], [8, 0], [8, 3], [3, 3]) },
    { id: 'c', polygon: box(0, 3, 5, 6) },
    { id: 'd', floorId: 'Up', polygon: box(0, 0, 5, 6) },
  ],
  zones: [{ id: 'lawn', polygon: box(5, 3, 12, 10) }],
  devices: [{ position: { x: 1, y: 1 } }],
};

const place = fc.integer({ min: -50, max: 140 }).map((tenths) => tenths / 10);
const point = fc.tuple(place, place);
const pick = (items, number) => items[number % items.length];

function selectWall(desk, number) {
  const wall = pick(shapesOn(desk.view(), desk.now().floorId).flatMap(numberedWalls), number);
  desk.pickTool('select', wall.shape);
  return {
    wall,
    start: [wall.from.x, wall.from.y],
    middle: [(wall.from.x + wall.to.x) / 2, (wall.from.y + wall.to.y) / 2],
  };
}

const EDITS = {
  draw: (desk, number, points) => {
    const tool = pick(['room', 'zone', 'fence', 'tree', 'house', 'land'], number);
    desk.pickTool(tool);
    desk.tap(...points);
    desk.finish();
    desk.name('New', tool === 'zone' ? 'bed' : undefined);
    desk.discardDrawing();
  },
  dragCorner: (desk, number, [to]) => desk.drag(selectWall(desk, number).start, to),
  dragWall: (desk, number, [to]) => desk.drag(selectWall(desk, number).middle, to),
  dragShape: (desk, _, [from, to]) => {
    desk.pickTool('select');
    desk.tap(from);
    desk.drag(from, to);
  },
  addCorner: (desk, number) => desk.tap(selectWall(desk, number).middle),
  removeCorner: (desk, number) => {
    desk.tap(selectWall(desk, number).start);
    desk.removeCorner();
  },
  setLength: (desk, number, [[length]]) => desk.setLength(selectWall(desk, number).wall, Math.abs(length) + 0.05),
  remove: (desk, _, [at]) => desk.longPress(at),
  addFloor: (desk) => desk.floors.add(nextLevel(desk.view().floors, 1), 'More'),
  toggleOutline: (desk, number) => {
    const floor = pick(desk.view().floors, number);
    desk.floors.change(floor, { ...floor, hasOutline: !floor.outline });
  },
  undo: (desk) => desk.undo(),
};

const edits = fc.array(
  fc.tuple(fc.constantFrom(...Object.keys(EDITS)), fc.nat(999), fc.array(point, { minLength: 3, maxLength: 4 })),
  { minLength: 4, maxLength: 12 },
);

function saved(desk) {
  const { property, floors, rooms, zones, features, devices } = desk.view();
  return { property, floors, rooms, zones, features, devices };
}

test('any run of edits leaves only valid shapes, undoes to the start and redoes to the end', () => {
  let steps = 0;
  fc.assert(
    fc.property(edits, (run) => {
      const desk = openDesk(HOME);
      const start = saved(desk);
      for (const [name, number, points] of run) {
        EDITS[name](desk, number, points);
        const shapes = desk.view().floors.flatMap(({ id }) => shapesOn(desk.view(), id));
        expect(shapes.filter(shapeProblem)).toEqual([]);
      }
      const end = saved(desk);
      const { length } = desk.now().past;
      steps += length;
      desk.pickTool('select');
      while (canUndo(desk.now())) desk.undo();
      expect(saved(desk)).toEqual(start);
      for (let step = 0; step < length; step++) desk.redo();
      expect(saved(desk)).toEqual(end);
    }),
    { seed: 3, numRuns: 150 },
  );
  expect(steps).toBeGreaterThan(400);
});

test('a starting shape keeps its form and exact size when it is resized and turned', () => {
  const side = fc.integer({ min: 200, max: 20_000 }).map((centimetres) => centimetres / 100);
  const extent = fc.record({ width: side, depth: side });
  fc.assert(
    fc.property(fc.constantFrom('rectangle', 'ell'), extent, extent, (form, first, second) => {
      const outline = turned(resized(startingOutline(form, first, []), second));
      expect([polygonProblem(outline), formOf(outline)]).toEqual([null, form]);
      expect(extentOf(outline)).toEqual({ width: expect.closeTo(second.width), depth: expect.closeTo(second.depth) });
    }),
    { seed: 3 },
  );
});

test('levels run out at -3', () => {
  const floors = [0, -1, -2].map((level) => ({ level }));
  expect([nextLevel(floors, -1), nextLevel([...floors, { level: -3 }], -1), nextLevel(floors, 1)]).toEqual([
    -3,
    null,
    1,
  ]);
});
