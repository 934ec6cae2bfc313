import assert from 'node:assert/strict';
import { it } from 'node:test';

import { LIMITS } from '@domaplan/records';

import { create, many, remove, rename, smallHome } from '../records/changes';
import { household, namesOf, syncedHousehold, syncInTurn, unreachable } from './support/household';

const recordsOf = (phone) => new Set(phone.home().records.live());

async function withTwoProperties(t) {
  const { a, b } = await household(t);
  a.apply(smallHome());
  b.apply([create.property('second', { name: 'Chalet' }), create.device('stove', { propertyId: 'second' })]);
  await a.join();
  await b.join();
  await a.syncNow();
  return { a, b };
}

it('restores on every phone, keeps the links, and can be undone offline', async (t) => {
  const { a, b } = await syncedHousehold(t);
  a.home().connections.link([{ deviceId: 'device', connectionId: 'hub', handle: 'lamp' }]);
  const { id, summary } = await a.backups().create();
  const backedUp = recordsOf(a);
  b.apply([remove('device'), create.device('added'), rename('room', 'Pantry')]);
  const edited = recordsOf(b);
  await syncInTurn(b, a);

  await a.backups().restore(id);
  await syncInTurn(a, b);
  assert.deepEqual(summary, { name: 'Le Mas', rooms: 1, devices: 1 });
  assert.deepEqual([recordsOf(a), recordsOf(b)], [backedUp, backedUp]);
  assert.equal(a.home().connections.state.getState().links.get('device').handle, 'lamp');

  await a.sync.turnOff();
  await a.backups().restoreSafetyCopy(a.backups().safetyCopies()[0].id);
  assert.deepEqual([recordsOf(a), a.backups().safetyCopies().length], [edited, 1]);
});

it('refuses a damaged backup, and changes nothing', async (t) => {
  const { a, routes, accountId } = await syncedHousehold(t);
  const { id } = await a.backups().create();
  const stored = await routes.payloadOf(accountId, id);
  const [before, place] = [a.view(), stored.indexOf('Kitchen')];
  for (const damage of ['Kitchem', 'Kit"hen']) {
    stored.write(damage, place);
    await assert.rejects(a.backups().restore(id), { code: 'damagedBackup' });
  }
  assert.equal(a.view(), before);
  assert.deepEqual(a.backups().safetyCopies(), []);
});

it('restores all or nothing, with a way back, wherever the app is killed', async (t) => {
  for (let writes = 0, wasKilled = true; wasKilled; writes++) {
    const { a } = await syncedHousehold(t);
    const { id } = await a.backups().create();
    const backedUp = recordsOf(a);
    a.apply([remove('device'), create.device('added'), rename('property', 'Edited')]);
    const edited = recordsOf(a);
    a.storages.home.writesLeft = writes;
    await a.backups().restore(id);
    wasKilled = a.storages.home.isKilled();
    a.storages.home.writesLeft = Infinity;
    a.launch();
    const isRestored = a.view().property.name === 'Le Mas';
    assert.deepEqual(recordsOf(a), isRestored ? backedUp : edited);
    assert.ok(isRestored ? a.backups().safetyCopies().length === 1 : wasKilled);
  }
});

it('leaves the home as it was when a restore does not fit', async (t) => {
  const { a } = await syncedHousehold(t);
  const { id, sizeBytes } = await a.backups().create();
  a.apply([rename('property', 'Edited')]);
  for (const room of [0, sizeBytes + 500]) {
    a.storages.home.capacity = a.storages.home.size() + room;
    await assert.rejects(a.backups().restore(id), { reason: 'storageFull' });
    a.launch();
    assert.deepEqual([a.view().property.name, a.backups().safetyCopies()], ['Edited', []]);
  }
});

it('makes one backup when its reply is lost and the owner tries again', async (t) => {
  const { a } = await syncedHousehold(t);
  a.intercept = ({ method }, pass) => (method === 'POST' ? pass().then(unreachable) : pass());
  await assert.rejects(a.backups().create(), { code: 'offline' });
  await a.reconnect();
  await a.backups().create();
  assert.equal((await a.backups().list()).length, 1);
});

it('backs up just under 8 MB, and refuses just over without sending it', async (t) => {
  const { a } = await syncedHousehold(t);
  const heavy = (id, length = 60_000) => create.device(id, { fingerprint: 'x'.repeat(length) });
  a.apply(many(139, heavy));
  const { sizeBytes } = await a.backups().create();
  a.apply([
    heavy('n0', 60_000 + LIMITS.backupBytes - sizeBytes - 15_000),
    ...['n1', 'n2', 'n3'].map((id) => heavy(id, 65_000)),
  ]);
  assert.equal((await a.backups().create()).sizeBytes, LIMITS.backupBytes);
  a.apply([rename('room', 'Kitchens')]);
  await assert.rejects(a.backups().create(), { code: 'backupTooLarge' });
  assert.equal(a.requests.filter(({ method }) => method === 'POST').length, 2);
});

it('keeps two properties apart, each phone showing its own, until the owner chooses', async (t) => {
  const { a, b } = await withTwoProperties(t);
  b.launch();
  assert.deepEqual([a.view().property.name, b.view().property.name], ['Le Mas', 'Chalet']);
  assert.deepEqual([a.view().properties.length, b.view().devices.length], [2, 1]);

  await b.backups().keepOnly('property');
  await syncInTurn(b, a);
  assert.deepEqual([namesOf(a.view().properties), b.view()], [['Le Mas'], a.view()]);

  const [{ id, summary }] = await a.backups().list();
  await a.backups().restore(id);
  assert.deepEqual(
    [summary.name, namesOf(a.view().properties), a.view().devices[0].id],
    ['Chalet', ['Chalet'], 'stove'],
  );
});

it('deletes no property that it could not back up, nor the last one', async (t) => {
  const { a, b } = await withTwoProperties(t);
  b.intercept = ({ method }, pass) => (method === 'POST' ? unreachable() : pass());
  await assert.rejects(b.backups().keepOnly('second'), { code: 'offline' });
  assert.equal(b.view().properties.length, 2);

  await b.reconnect();
  await a.backups().keepOnly('property');
  await a.syncNow();
  await assert.rejects(b.backups().keepOnly('second'), { reason: 'gone' });
  assert.deepEqual(namesOf(b.view().properties), ['Le Mas']);
});
