import { openDesk } from '../../../test/editor/desk';
import { box, ring } from '../../../test/plan/homes';

function drawing(tool, home = {}) {
  const desk = openDesk({ land: box(-10, -10, 30, 30), house: box(0, 0, 12, 10), ...home });
  desk.pickTool(tool);
  return desk;
}

test('tapped corners land on the grid, and the first one closes the room', () => {
  const desk = drawing('room');
  desk.tap([1.1, 0.9], [4.4, 1.1], [4.6, 3.9], [1.2, 1.2]);
  desk.name('Nook');
  expect(desk.view().rooms).toMatchObject([
    { name: 'Nook', floorId: 'Ground', polygon: ring([1, 1], [4.5, 1], [4.5, 4]) },
  ]);
  expect(desk.draft()).toEqual([]);
});

test('a corner snaps to corners and walls that lie off the grid, also on the floor below', () => {
  const floors = [{ id: 'Ground' }, { id: 'Up' }];
  const desk = drawing('room', { floors, rooms: [{ id: 'a', polygon: box(1, 1, 4.3, 5.2) }] });
  desk.showFloor('Up');
  desk.tap([4.5, 5.1], [4.45, 2.9]);
  expect(desk.draft()).toEqual(ring([4.3, 5.2], [4.3, 3]));
});

test('a dragged rectangle may lie outside the house, and takes in the device that stands there', () => {
  const desk = drawing('room', { devices: [{ position: { x: 16, y: 16 } }] });
  desk.drag([15.1, 14.9], [18.1, 17.1]);
  desk.name('Shed');
  expect(desk.view().rooms[0].polygon).toEqual(box(15, 15, 18, 17));
  expect(desk.view().devices[0].roomId).toBe(desk.view().rooms[0].id);
});

test.each([
  ['tooFewPoints', null, ring([1, 1], [3, 1])],
  ['crossesItself', { x: 2, y: 2 }, ring([1, 1], [3, 3], [3, 1], [1, 3])],
  ['touchesItself', { x: 3, y: 1 }, ring([1, 1], [5, 1], [5, 4], [3, 1], [1, 4])],
  ['doublesBack', { x: 5, y: 1 }, ring([1, 1], [5, 1], [3, 1], [3, 4])],
  ['noArea', { x: 3, y: 1 }, ring([1, 1], [3, 1], [5, 1])],
])('a drawing with the fault %s is refused, marked and kept', (kind, at, points) => {
  const desk = drawing('room');
  desk.tap(...points.map(({ x, y }) => [x, y]));
  expect(desk.finish()).toBe(false);
  expect(desk.name('Room')).toBe(false);
  expect(desk.now().fault).toEqual({ kind, at, shape: 'room' });
  expect(desk.draft()).toEqual(points);
});

test('a refused drawing is mended by dragging a corner', () => {
  const desk = drawing('zone');
  desk.tap([15, 1], [17, 1], [19, 1]);
  desk.finish();
  desk.drag([17, 1], [17, 4]);
  desk.finish();
  desk.name('Pond', 'pool');
  expect(desk.view().zones).toMatchObject([{ type: 'pool', polygon: ring([15, 1], [17, 4], [19, 1]) }]);
});

test('neither a pan nor a second finger drops a point', () => {
  const { finger, at, ...desk } = drawing('room');
  finger.press(at([1, 1]));
  finger.move(at([3, 3]));
  finger.cancel();
  finger.release();
  expect(desk.draft()).toEqual([]);

  desk.tap([1, 1]);
  finger.press(at([5, 5]));
  expect(finger.move(at([7, 7]))).toBe(false);
  finger.release();
  expect(desk.draft()).toEqual(ring([1, 1]));
});

test('a thumb that rests before it drags deletes nothing', () => {
  const { finger, at, ...desk } = drawing('zone', { zones: [{ id: 'lawn', polygon: box(14, 0, 28, 20) }] });
  finger.press(at([16, 2]));
  finger.hold();
  finger.move(at([20, 6]));
  finger.release();
  expect(desk.view().zones).toHaveLength(1);
  expect(desk.draft()).toEqual(box(16, 2, 20, 6));
});

test('undo and redo go corner by corner, and bring back a discarded drawing', () => {
  const desk = drawing('room');
  desk.tap([1, 1], [3, 1], [3, 3]);
  desk.undo();
  desk.undo();
  desk.redo();
  desk.discardDrawing();
  expect(desk.draft()).toEqual([]);
  desk.redo();
  expect(desk.draft()).toEqual(ring([1, 1], [3, 1]));
});

test('a fence ends on its last point, or loops to its first', () => {
  const desk = drawing('fence');
  desk.tap([14, 1], [18, 1], [18, 1], [14, 5], [18, 5], [18, 9], [14, 5]);
  const fences = desk.view().features.map(({ points }) => points);
  expect(fences).toHaveLength(2);
  expect(fences).toContainEqual(ring([14, 1], [18, 1]));
  expect(fences).toContainEqual(ring([14, 5], [18, 5], [18, 9], [14, 5]));
});

test('a drag sizes a tree, and the next one is as large', () => {
  const desk = drawing('tree');
  desk.drag([20, 20], [22.4, 20]);
  desk.tap([15.1, 3]);
  expect(desk.view().features.map(({ radius }) => radius)).toEqual([2.5, 2.5]);
});

test('waiting devices are placed one tap each', () => {
  const waiting = { position: null, floorId: null, roomId: null };
  const desk = drawing('device', {
    rooms: [{ id: 'a', polygon: box(0, 0, 4, 3) }],
    zones: [{ id: 'lawn', polygon: box(14, 0, 28, 20) }],
    devices: [waiting, waiting],
  });
  desk.tap([2, 2], [20, 5]);
  expect(desk.view().devices).toMatchObject([
    { floorId: 'Ground', roomId: 'a', zoneId: null, position: { x: 2, y: 2 } },
    { floorId: 'Ground', roomId: null, zoneId: 'lawn', position: { x: 20, y: 5 } },
  ]);
});

test('a drawing past a limit is kept', () => {
  const desk = drawing('fence');
  desk.tap([14, 1], [5001, 1]);
  expect(desk.finish()).toBe(false);
  expect(desk.refusals).toEqual(['tooFar']);
  expect(desk.draft()).toHaveLength(2);
});
