import assert from 'node:assert/strict';
import { it } from 'node:test';

import { LIMITS } from '@domaplan/records';

import { sampleRecord } from '../../server/test/sample-record';
import { create, many, remove, rename, smallHome } from '../records/changes';
import { household, namesOf, refusal, syncedHousehold, syncInTurn, unreachable } from './support/household';

const soon = () => new Date(Date.now() + 1000).toISOString();

it('makes no request until sync is turned on, nor when the sheet is closed', async (t) => {
  const { a } = await household(t);
  a.apply(smallHome());
  a.setActive(true);
  await a.join(null);
  assert.deepEqual([a.requests, a.status()], [[], 'off']);
});

it('brings a first upload of 2,000 devices whole to a second phone', async (t) => {
  const { a, b } = await household(t);
  a.apply([...smallHome(), ...many(LIMITS.devices - 1, create.device)]);
  await a.join();
  await b.join();
  assert.deepEqual([a.status(), b.status(), b.view().devices.length], ['upToDate', 'upToDate', LIMITS.devices]);
  assert.deepEqual(b.view(), a.view());
});

it('sends an edit soon, unasked', { timeout: 60_000 }, async (t) => {
  const { a, b } = await syncedHousehold(t);
  const statuses = new Set();
  await new Promise((resolve) => {
    a.sync.state.subscribe(() => statuses.add(a.status()).has('upToDate') && resolve());
    a.apply([rename('device', 'Edited')]);
  });
  await b.syncNow();
  assert.deepEqual([[...statuses], namesOf(b.view().devices)], [['waiting', 'syncing', 'upToDate'], ['Edited']]);
});

it('keeps links and secrets on the phone', async (t) => {
  const { a, b } = await household(t);
  a.apply(smallHome());
  const pairing = { key: 'hub', name: 'Hub', settings: { address: 'private-address' }, secret: 'private-secret' };
  const { id: connectionId } = await a.home().connections.add('driver', pairing);
  a.home().connections.link([{ deviceId: 'device', connectionId, handle: 'private-handle' }]);
  await a.join();
  await a.backups().create();
  await b.join();
  assert.doesNotMatch(JSON.stringify(a.requests), /private-/);
  assert.deepEqual([b.view().devices.length, b.home().connections.state.getState().links.size], [1, 0]);
});

for (const [trouble, intercept] of Object.entries({
  'no network': unreachable,
  'a captive portal': () => new Response('<html>Sign in to the Wi-Fi</html>'),
  'a portal’s own 401': () => new Response('<html>Who are you?</html>', { status: 401 }),
  'a portal’s own 400': () => new Response('<html>What?</html>', { status: 400 }),
  'a server error': () => refusal(500),
  'a rate limit': () => refusal(429),
})) {
  it(`waits through ${trouble} and a restart, and then delivers`, async (t) => {
    const { a, b } = await syncedHousehold(t);
    a.intercept = (request, pass) => (request.method === 'PUT' ? intercept() : pass());
    a.apply([rename('device', 'Reading lamp'), remove('room')]);
    await a.syncNow();
    assert.deepEqual([a.status(), a.state().waiting], ['waiting', 2]);
    a.launch();
    await a.reconnect();
    await b.syncNow();
    assert.deepEqual([a.status(), namesOf(b.view().devices), b.view().rooms], ['upToDate', ['Reading lamp'], []]);
  });
}

it('sends an edit that was made while the same record was on its way', async (t) => {
  const { a, b } = await syncedHousehold(t);
  a.apply([rename('device', 'First')]);
  a.intercept = ({ body }, pass) => {
    if (body?.includes('First')) a.apply([rename('device', 'Second')]);
    return pass();
  };
  await syncInTurn(a, b);
  assert.deepEqual(namesOf(b.view().devices), ['Second']);
});

it('parks a refused record, goes on with the rest, and sends it once it is edited', async (t) => {
  const { a, b } = await syncedHousehold(t);
  a.intercept = ({ body }, pass) => (body?.includes('Refused') ? refusal(413) : pass());
  a.apply([rename('property', 'Refused'), ...many(9, create.device)]);
  await syncInTurn(a, b);
  const [{ record, reason }] = a.state().parked;
  assert.deepEqual([a.status(), record.id, reason, a.state().waiting], ['attention', 'property', 'tooLarge', 0]);
  assert.deepEqual([a.view().property.name, b.view().devices.length], ['Refused', 10]);
  a.apply([rename('property', 'Taken')]);
  await syncInTurn(a, b);
  assert.deepEqual([a.status(), b.view().property.name], ['upToDate', 'Taken']);
});

it('moves records that keep failing to the back', async (t) => {
  const { a, b } = await syncedHousehold(t);
  a.intercept = ({ url }, pass) => (url.startsWith('/records/room') ? refusal(500) : pass());
  a.apply([...many(4, create.room), rename('device', 'Behind them')]);
  await syncInTurn(a, a, b);
  assert.deepEqual([namesOf(b.view().devices), a.state().waiting], [['Behind them'], 4]);
});

it('restamps and resends when the clock jumps ahead between the pull and the push', async (t) => {
  const { a, b } = await syncedHousehold(t);
  const statuses = [];
  a.apply([rename('room', 'Pantry')]);
  a.intercept = async ({ body }, pass) => {
    if (body?.includes('Pantry')) {
      const jump = t.mock.method(Date, 'now', () => new Date().getTime() + 86_400_000);
      a.apply([rename('device', 'From tomorrow')]);
      jump.mock.restore();
    }
    const response = await pass();
    statuses.push(response.status);
    return response;
  };
  await syncInTurn(a, b);
  assert.deepEqual([statuses, namesOf(b.view().devices)], [[200, 200, 409, 200, 200], ['From tomorrow']]);
});

it('fills a server again that has lost its data', async (t) => {
  const { a, b, routes } = await syncedHousehold(t);
  a.apply([rename('device', 'Only on the first phone')]);
  await a.syncNow();
  routes.loseAllData();
  await syncInTurn(b, a, b);
  assert.deepEqual(namesOf(b.view().devices), ['Only on the first phone']);
  assert.deepEqual(b.view(), a.view());
});

it('keeps a later release’s fields, and leaves its format read-only', async (t) => {
  const { a, b, routes, accountId } = await syncedHousehold(t);
  const data = { ...create.device().fields, kind: 'drone', altitude: 12 };
  await routes.store.putRecord(accountId, sampleRecord({ id: 'device', updatedAt: soon(), data }), new Date());
  await routes.store.putRecord(accountId, sampleRecord({ id: 'newer', schema: 2, data }), new Date());
  await a.syncNow();
  a.apply([rename('device', 'Renamed')]);
  assert.throws(() => a.apply([rename('device', 'Renamed', 'newer')]), { reason: 'newerFormat' });
  await syncInTurn(a, b);
  const arrived = b.home().records.live();
  assert.deepEqual(arrived.find(({ id }) => id === 'device').data, { ...data, name: 'Renamed' });
});

it('sets bad incoming records aside, goes on showing the good version, and moves on', async (t) => {
  const { a, b, routes, accountId } = await syncedHousehold(t);
  const put = (fields) => routes.store.putRecord(accountId, sampleRecord(fields), new Date());
  await put({ updatedAt: 'never' });
  await put({ type: 'property', id: 'property', updatedAt: soon(), data: { landOutline: 'square' } });
  await put({ data: create.device('other', { name: 'After them' }).fields });
  await a.syncNow();
  a.launch();
  assert.deepEqual([a.view().property.name, a.view().devices.length], ['Le Mas', 2]);
  a.apply([rename('property', 'Mended')]);
  await syncInTurn(a, b);
  assert.deepEqual([a.status(), b.view().property.name], ['upToDate', 'Mended']);
});

it('gets a record that was damaged on the phone back from the server', async (t) => {
  const { a, b } = await syncedHousehold(t);
  b.storages.home.set('record/device/device', '{"type":"dev');
  b.launch();
  assert.deepEqual([b.home().records.damagedCount, b.view().devices], [1, []]);
  await b.syncNow();
  assert.deepEqual(b.view(), a.view());
});

it('needs attention while the storage is full, and then catches up', async (t) => {
  const { a, b } = await syncedHousehold(t);
  b.storages.home.capacity = b.storages.home.size() + 100;
  a.apply(many(3, create.device));
  await syncInTurn(a, b);
  assert.deepEqual([b.status(), b.state().failure, b.view().devices.length], ['attention', 'storageFull', 1]);
  b.storages.home.capacity = Infinity;
  await b.syncNow();
  assert.deepEqual([b.status(), b.view()], ['upToDate', a.view()]);
});
