import assert from 'node:assert/strict';
import { it } from 'node:test';

import { create, rename } from '../records/changes';
import { contentsOf } from '../records/fragile-storage';
import { namesOf, syncedHousehold, syncInTurn } from './support/household';

it('carries on after the platform’s token has expired, with its own token in the secure store alone', async (t) => {
  const { a, b, routes } = await syncedHousehold(t);
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() + 30 * 86_400_000 });
  const [signIn] = a.requests;
  assert.equal((await routes.fetch(signIn.url, signIn)).status, 401);
  a.launch();
  a.apply([rename('device', 'A month later')]);
  await syncInTurn(a, b);
  assert.deepEqual(namesOf(b.view().devices), ['A month later']);
  assert.doesNotMatch(JSON.stringify(Object.values(a.storages).map(contentsOf)), /dpr_/);
});

it('keeps each phone’s data when the cloud’s is deleted, and uploads it only after a new sign-in', async (t) => {
  const { a, b, routes } = await syncedHousehold(t);
  await a.backups().create();
  await a.sync.deleteCloudData();
  b.apply([rename('device', 'Edited meanwhile')]);
  await b.syncNow();
  assert.deepEqual([a.status(), b.status(), routes.logins.size, a.secrets.getAllKeys()], ['off', 'attention', 0, []]);
  assert.deepEqual([namesOf(a.view().devices), namesOf(b.view().devices)], [['Lamp'], ['Edited meanwhile']]);
  const { length } = b.requests;
  b.setActive(true);
  await b.syncNow();
  assert.equal(b.requests.length, length);

  await b.join();
  await a.join();
  assert.deepEqual([await b.backups().list(), a.view()], [[], b.view()]);
});

it('deletes cloud data with sync off, and lets that home join another account', async (t) => {
  const { a, b } = await syncedHousehold(t);
  await a.sync.turnOff();
  await a.sync.deleteCloudData();
  await a.join('another');
  await b.join('another');
  assert.deepEqual(namesOf(b.view().devices), ['Lamp']);
});

it('sends what was edited while sync was off', async (t) => {
  const { a, b } = await syncedHousehold(t);
  await a.sync.turnOff();
  a.launch();
  a.apply([rename('device', 'While off')]);
  await syncInTurn(a, b);
  assert.deepEqual([a.status(), namesOf(b.view().devices)], ['off', ['Lamp']]);
  await a.join();
  await b.syncNow();
  assert.deepEqual(namesOf(b.view().devices), ['While off']);
});

it('stops at once, and for good, when the platform withdraws access', async (t) => {
  const { a } = await syncedHousehold(t);
  const { length } = a.requests;
  a.revoke();
  await a.syncNow();
  a.launch();
  await a.syncNow();
  assert.deepEqual([a.status(), a.requests.length, a.view().devices.length], ['attention', length, 1]);
});

it('gives each account a store of its own, with its links and its unsent edits', async (t) => {
  const { a, b } = await syncedHousehold(t);
  a.home().connections.link([{ deviceId: 'device', connectionId: 'hub', handle: 'lamp' }]);
  a.apply([rename('device', 'Unsent')]);
  const links = () => a.home().connections.state.getState().links.size;

  await a.join('another');
  assert.deepEqual([a.view().property, links()], [null, 0]);
  a.apply([create.property('flat', { name: 'The flat' })]);
  a.launch();
  await syncInTurn(a, b);
  assert.deepEqual([namesOf(a.view().properties), namesOf(b.view().properties)], [['The flat'], ['Le Mas']]);

  await a.join('household');
  await b.syncNow();
  assert.deepEqual([namesOf(b.view().devices), links(), a.secrets.getAllKeys().length], [['Unsent'], 1, 1]);
});

it('discards a reply that was on its way for the account before', async (t) => {
  const { a, b } = await syncedHousehold(t);
  b.apply([rename('device', 'Late')]);
  await b.syncNow();
  a.intercept = async (_request, pass) => {
    a.intercept = (_next, passNext) => passNext();
    const response = await pass();
    await a.join('another');
    return response;
  };
  await a.syncNow();
  assert.doesNotMatch(JSON.stringify(Object.values(a.storages).map(contentsOf)), /Late/);
  assert.equal(a.status(), 'upToDate');
});
