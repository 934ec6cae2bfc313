import { randomUUID } from 'node:crypto';

import { jsonBytes } from '@domaplan/records';

import { create, many, remove, rename, smallHome } from '../../../test/records/changes';
import { contentsOf, fragileStorage } from '../../../test/records/fragile-storage';
import { createRecords } from './records';

const points = (count) => Array.from({ length: count }, (_, at) => ({ x: at, y: at % 2 }));
const roomWith = (count, id) => create.room(id, { polygon: points(count) });
const deviceOfSize = (bytes) => {
  const empty = create.device('device', { fingerprint: '' });
  return create.device('device', { fingerprint: 'x'.repeat(bytes - jsonBytes(empty.fields)) });
};

/** Each takes the small home to a total of `n`. */
const LIMITS = [
  ['nameTooLong', 60, (n) => [rename('room', '🏡'.repeat(n))]],
  ['tooManyDevices', 2_000, (n) => many(n - 1, create.device)],
  ['tooManyShapes', 1_000, (n) => many(n - 1, create.room)],
  ['tooManyShapePoints', 500, (n) => [roomWith(n)]],
  ['tooManyPoints', 20_000, (n) => [...many(39, (id) => roomWith(500, id)), roomWith(n - 39 * 500 - 8)]],
  ['tooFar', 5_000, (n) => [create.device('device', { position: { x: 5_000, y: -n } })]],
  ['tooLarge', 65_536, (n) => [deviceOfSize(n)]],
  ['tooManyRecords', 20_000, (n) => many(n - smallHome().length, create.favorite)],
];

function savedHome(storage = fragileStorage()) {
  const records = createRecords({ storage, newId: randomUUID });
  records.apply(smallHome());
  return records;
}

it.each(LIMITS)('refuses with %s just over %d, loses nothing, and takes exactly that much', (reason, limit, grow) => {
  const storage = fragileStorage();
  const records = savedHome(storage);
  const [view, stored] = [records.view.getState(), contentsOf(storage)];
  expect(() => records.apply(grow(limit + 1))).toThrow(expect.objectContaining({ reason }));
  expect(records.view.getState()).toBe(view);
  expect(contentsOf(storage)).toEqual(stored);
  expect(records.apply(grow(limit))).toHaveLength(grow(limit).length);
});

it('lets a home that sync took past a limit be edited, but not grow', () => {
  const [records, otherPhone] = [savedHome(), savedHome()];
  records.apply(many(1_999, create.device));
  otherPhone.apply([create.device('x'), create.device('y')]);
  records.replica.merge([...otherPhone.replica.queue.values()]);
  records.apply([rename('device', 'Renamed'), remove('device', 'x')]);
  expect(records.view.getState().devices).toHaveLength(2_001);
  expect(() => records.apply([create.device('z')])).toThrow(expect.objectContaining({ reason: 'tooManyDevices' }));
});
