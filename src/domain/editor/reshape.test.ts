import { openDesk } from '../../../test/editor/desk';
import { box, ring } from '../../../test/plan/homes';
import { roomShape } from './shapes';
import { numberedWalls } from './walls';

const a = { id: 'a', polygon: box(0, 0, 4, 3) };
const b = { id: 'b', polygon: box(4, 0, 8, 3) };

function withFirstSelected(home = {}, options = {}) {
  const desk = openDesk({ house: box(0, 0, 8, 6), rooms: [a, b], ...home }, options);
  desk.tap([1, 2]);
  return desk;
}

const wallOf = (desk, id, index) => numberedWalls(roomShape(desk.view().areaById.get(id)))[index];

test('a shared wall moves for both rooms as one step, and a device follows into its new room', () => {
  const desk = withFirstSelected({ devices: [{ roomId: 'b', position: { x: 4.5, y: 2.7 } }] });
  const now = () => [desk.area('a'), desk.area('b'), desk.view().devices[0].roomId];
  desk.drag([4, 1.5], [5.1, 1.7]);
  expect(now()).toEqual([15, 9, 'a']);
  desk.undo();
  expect(now()).toEqual([12, 12, 'b']);
});

test('a wall that one room shares with two moves for all three', () => {
  const desk = withFirstSelected({
    rooms: [a, { id: 'b', polygon: box(4, 0, 8, 6) }, { id: 'c', polygon: box(0, 3, 4, 6) }],
  });
  desk.drag([4, 1.5], [5, 1.5]);
  expect(['a', 'b', 'c'].map(desk.area)).toEqual([15, 18, 15]);
});

test('a room pushes the outer wall out on every floor, and leaves it when it draws back', () => {
  const above = { id: 'above', floorId: 'Up', polygon: box(0, 0, 8, 6) };
  const desk = withFirstSelected({ floors: [{ id: 'Ground' }, { id: 'Up' }], rooms: [a, above] });
  desk.drag([0, 1.5], [-1, 1.5]);
  desk.drag([-1, 1.5], [1, 1.5]);
  expect(desk.view().property.houseOutline).toEqual(box(-1, 0, 8, 6));
  expect(desk.polygon('above')).toEqual(box(-1, 0, 8, 6));
  expect(desk.polygon('a')).toEqual(box(1, 0, 4, 3));
});

test.each([8, 9, -1])('a wall dragged to x = %d, onto or through another, is refused', (x) => {
  const desk = withFirstSelected();
  desk.drag([4, 1.5], [x, 1.5]);
  expect([desk.area('a'), desk.area('b')]).toEqual([12, 12]);
  expect(desk.now().fault).toMatchObject({ kind: 'crossesItself', at: { x } });
});

test('a corner is added by a tap, dragged, and removed', () => {
  const desk = withFirstSelected();
  desk.tap([2.1, 0.1]);
  desk.drag([2, 0], [2, -1]);
  expect(desk.polygon('a')).toEqual(ring([0, 0], [2, -1], [4, 0], [4, 3], [0, 3]));
  desk.tap([2, -1]);
  desk.removeCorner();
  expect(desk.polygon('a')).toEqual(a.polygon);
});

test('half of a shared wall moves out as a step in both rooms', () => {
  const desk = withFirstSelected();
  desk.tap([4, 1.5]);
  desk.drag([4, 2.25], [6, 2.25]);
  expect(desk.polygon('a')).toEqual(ring([0, 0], [4, 0], [4, 1.5], [6, 1.5], [6, 3], [0, 3]));
  expect(desk.area('b')).toBe(9);
});

test('a typed length moves the inner wall, and keeps the rooms square', () => {
  const desk = withFirstSelected();
  desk.setLength(wallOf(desk, 'b', 0), 5.1);
  expect([desk.polygon('a'), desk.polygon('b')]).toEqual([box(0, 0, 2.9, 3), box(2.9, 0, 8, 3)]);
});

test('a typed length is exact beside a slanting wall', () => {
  const desk = withFirstSelected({ rooms: [{ id: 'a', polygon: ring([0, 0], [4, 0], [3, 3], [0, 3]) }] });
  desk.setLength(wallOf(desk, 'a', 0), 5.1);
  expect(desk.polygon('a')).toEqual(ring([0, 0], [5.1, 0], [4.1, 3], [0, 3]));
});

test('the house moves with its rooms and devices, and without the shed', () => {
  const shed = { id: 'shed', polygon: box(20, 20, 22, 22) };
  const desk = openDesk({ house: box(0, 0, 8, 6), rooms: [a, shed], devices: [{ position: { x: 1, y: 1 } }] });
  desk.tap([6, 4.5]);
  desk.drag([6, 4.5], [8, 5.5]);
  expect([desk.polygon('a'), desk.polygon('shed')]).toEqual([box(2, 1, 6, 4), shed.polygon]);
  expect(desk.view().devices[0]).toMatchObject({ roomId: 'a', position: { x: 3, y: 2 } });
});

test('a long press deletes a room, keeps its device, and can be taken back after later edits', () => {
  let restore;
  const onRemove = () => (offered) => (restore = offered);
  const desk = withFirstSelected({ devices: [{ position: { x: 3, y: 1 } }] }, { onRemove });
  desk.longPress([1, 2]);
  expect(desk.view().devices[0]).toMatchObject({ roomId: null, position: { x: 3, y: 1 } });
  desk.floors.add(1, 'Up');
  restore();
  expect(desk.view().devices[0].roomId).toBe('a');
  expect(desk.view().floors).toHaveLength(2);
});

test('a device is dragged into another room, but never in place of the wall that it sits on', () => {
  const desk = withFirstSelected({ devices: [{ position: { x: 3.9, y: 1.5 } }] });
  desk.drag([4, 1.5], [5, 1.5]);
  expect(desk.area('a')).toBe(15);
  desk.tap([20, 20]);
  desk.drag([3.9, 1.5], [7, 1]);
  expect(desk.view().devices[0]).toMatchObject({ roomId: 'b', position: { x: 7, y: 1 } });
});

test('the history holds 50 steps', () => {
  const desk = withFirstSelected();
  for (let step = 1; step <= 55; step++) desk.commit([{ type: 'room', id: 'a', fields: { name: `Name ${step}` } }]);
  for (let step = 0; step < 55; step++) desk.undo();
  expect(desk.view().rooms[0].name).toBe('Name 5');
});

test('undo passes over a step whose room was deleted on another phone', () => {
  const desk = withFirstSelected();
  desk.commit([{ type: 'room', id: 'a', fields: { name: 'First' } }]);
  desk.commit([{ type: 'room', id: 'b', fields: { name: 'Second' } }]);
  desk.records.apply([{ type: 'room', id: 'b', fields: null }]);
  desk.undo();
  desk.undo();
  expect(desk.view().rooms.map(({ name }) => name)).toEqual(['a']);
});
