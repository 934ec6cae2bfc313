import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { RefusedEdit } from '@/domain/records/change';

import { create, remove, rename, smallHome } from '../../../test/records/changes';
import { contentsOf, fragileStorage } from '../../../test/records/fragile-storage';
import { createRecords } from './records';

const open = (storage, now) => createRecords({ storage, newId: randomUUID, now });
const reopened = (storage) => open(storage.disk).view.getState();
const refusedAs = (reason) => expect.objectContaining({ reason });

function savedHome() {
  const storage = fragileStorage();
  const records = open(storage);
  records.apply(smallHome());
  return { storage, records, view: records.view.getState };
}

const SEVERAL_CHANGES = [rename('room', 'A much longer name'), remove('favorite'), create.device('added')];

describe('editing', () => {
  it('keeps names with emoji, quotes and markup across a restart', () => {
    const { storage, records } = savedHome();
    const name = `👨‍👩‍👧 "Léa's" <b>{{room}}</b> \\`;
    records.apply([rename('room', name)]);
    expect(reopened(storage).rooms[0].name).toBe(name);
  });

  it('undoes any run of edits, and reopens to what it showed', () => {
    const id = fc.constantFrom('device', 'a', 'b');
    const name = fc.constantFrom('One', 'Two', '');
    const change = fc.oneof(
      id.map((each) => create.device(each)),
      id.map((each) => remove('device', each)),
      id.map((each) => ({ type: 'device', id: each, fields: { inverted: true } })),
      fc.tuple(name, id).map((pair) => rename('device', ...pair)),
      fc.constantFrom(remove('room'), remove('floor'), remove('property')),
    );
    const property = fc.property(fc.array(fc.array(change, { maxLength: 4 })), (edits) => {
      const { storage, records, view } = savedHome();
      const before = view();
      const undos = [];
      for (const edit of edits) {
        try {
          undos.unshift(records.apply(edit));
        } catch (error) {
          expect(error).toBeInstanceOf(RefusedEdit);
        }
      }
      expect(reopened(storage)).toEqual(view());
      undos.forEach(records.apply);
      expect(view()).toEqual(before);
    });
    fc.assert(property, { seed: 6, numRuns: 100 });
  });

  it('undoes only the fields that the edit set', () => {
    const { records, view } = savedHome();
    const undo = records.apply([{ type: 'device', id: 'device', fields: { position: { x: 3, y: 3 } } }]);
    records.apply([rename('device', 'Renamed since')]);
    records.apply(undo);
    expect(view().devices).toMatchObject([{ name: 'Renamed since', position: { x: 1, y: 1 } }]);
  });

  it('writes nothing on opening, or for an edit that changes nothing', () => {
    const { storage } = savedHome();
    const before = contentsOf(storage);
    expect(open(storage).apply([rename('room', 'Kitchen'), remove('device', 'unknown')])).toEqual([]);
    expect(contentsOf(storage)).toEqual(before);
  });

  it('stamps an edit after the one before, also when the clock went back', () => {
    const storage = fragileStorage();
    open(storage, () => 5_000).apply([create.setting()]);
    const records = open(storage, () => 1_000);
    records.apply([remove('setting')]);
    expect([...records.replica.queue.values()]).toMatchObject([{ updatedAt: '1970-01-01T00:00:05.001Z' }]);
  });

  it('keeps the identity of all that an edit did not touch', () => {
    const { records, view } = savedHome();
    const before = view();
    records.apply([create.device('other')]);
    for (const part of ['property', 'floors', 'rooms', 'favorites', 'scenarios'])
      expect(view()[part]).toBe(before[part]);
    expect(view().deviceById.get('device')).toBe(before.devices[0]);
  });

  it.each([
    ['room', { rooms: [], devices: [{ roomId: null, position: { x: 1, y: 1 } }] }],
    ['floor', { rooms: [], devices: [{ floorId: null, roomId: null, position: null }] }],
    ['device', { favorites: [], scenarios: [{ actions: [] }] }],
  ])('deletes a %s with one tombstone, and the rest follows on reading', (type, expected) => {
    const { storage, records, view } = savedHome();
    const [before, stored] = [view(), contentsOf(storage)];
    const undo = records.apply([remove(type)]);
    expect(view()).toMatchObject(expected);
    expect(contentsOf(storage)).toEqual({
      ...stored,
      [`record/${type}/${type}`]: expect.stringContaining('"deleted":true'),
    });
    records.apply(undo);
    expect(view()).toEqual(before);
  });
});

describe('on a bad day', () => {
  it('saves all of an edit or none, wherever the app is killed', () => {
    for (let writes = 0, wasKilled = true; wasKilled; writes++) {
      const { storage, records, view } = savedHome();
      const before = view();
      storage.writesLeft = writes;
      records.apply(SEVERAL_CHANGES);
      wasKilled = storage.isKilled();
      expect(reopened(storage)).toEqual(writes === 0 ? before : view());
    }
  });

  it('refuses an edit whole, wherever the storage fills up', () => {
    const { storage, records, view } = savedHome();
    const [before, stored] = [view(), contentsOf(storage)];
    let refusals = 0;
    for (storage.capacity = storage.size(); view() === before; storage.capacity += 5) {
      try {
        records.apply(SEVERAL_CHANGES);
      } catch (error) {
        refusals++;
        expect([error, contentsOf(storage)]).toEqual([refusedAs('storageFull'), stored]);
      }
    }
    expect(refusals).toBeGreaterThan(100);
    expect(reopened(storage)).toEqual(view());
  });

  it('opens after a kill with the storage full, and can still delete when it is', () => {
    const { storage, records, view } = savedHome();
    storage.writesLeft = 1;
    records.apply(SEVERAL_CHANGES);
    Object.assign(storage, { writesLeft: Infinity, capacity: storage.size() });
    expect(open(storage).view.getState()).toEqual(view());

    const full = savedHome();
    full.storage.capacity = full.storage.size();
    full.records.apply([remove('device')]);
    expect(reopened(full.storage).devices).toEqual([]);
  });

  it.each(['{"type":"ro', '', 'null', '{"type":"room","id":"room"}'])(
    'sets the damaged value %j aside, once',
    (text) => {
      const { storage } = savedHome();
      storage.set('record/room/room', text);
      const records = open(storage);
      expect([records.damagedCount, open(storage).damagedCount]).toEqual([1, 0]);
      expect(records.view.getState()).toMatchObject({ rooms: [], devices: [{ name: 'Lamp' }] });
      expect(JSON.parse(storage.getString('damaged/record/room/room'))).toBe(text);
    },
  );
});
