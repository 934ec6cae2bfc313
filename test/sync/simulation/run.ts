import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { setImmediate as settle } from 'node:timers/promises';

import { sha256 } from '../../../server/src/identity';
import { create, remove, rename, smallHome } from '../../records/changes';
import { createRoutes } from '../support/routes';
import { createHistory } from './history';
import { createNetwork } from './network';
import { createPhone } from './phone';

const STEPS = 50;
const SKEWS = [0, 700, 45_000, 240_000, 3_600_000, 400 * 86_400_000];

const clock = { now: 0 };
const routes = createRoutes({ now: () => new Date(clock.now) });

function createDice(seed) {
  let rolls = 0;
  const roll = () => createHash('md5').update(`${seed}/${rolls++}`).digest().readUInt32BE() / 2 ** 32;
  const below = (count) => Math.floor(roll() * count);
  return { below, chance: (share) => roll() < share, pick: (choices) => choices[below(choices.length)] };
}

function edit({ records }, { dice, newId }) {
  const { devices, property } = records.view.getState();
  const device = dice.pick(devices);
  const name = newId();
  const edits = [
    [create.device(`d${dice.below(3)}`, { name })],
    [create.setting('setting', { value: name })],
    [create.room('room', { name }), create.floor('floor', { name }), create.device('device', { name })],
    device && [rename('device', name, device.id)],
    device && [remove('device', device.id)],
    property && [rename('property', name)],
  ];
  records.apply(dice.pick(edits.filter(Boolean)));
}

async function restore({ backups, records, storage }, { dice, counts, account }) {
  const entry = dice.pick(await routes.store.listBackups(account.id));
  if (!entry) return;
  const payload = await routes.payloadOf(account.id, entry.id);
  await backups.restore(entry.id);
  assert.deepEqual(new Set(records.live()), new Set(JSON.parse(payload).records));
  if (!storage.isKilled()) counts.restores++;
}

const EVENTS = [
  [34, edit],
  [40, (phone) => phone.begin(phone.exchange.round())],
  [8, (phone) => phone.begin(phone.backups.create())],
  [9, (phone, world) => phone.begin(restore(phone, world))],
  [8, (phone, { dice }) => (phone.storage.writesLeft = dice.below(10) - 1)],
  [1, (_, { identity }) => routes.loseAllData().openAccount(identity)],
].flatMap(([weight, event]) => Array(weight).fill(event));

const versionsOn = (disk) =>
  disk
    .getAllKeys()
    .filter((key) => key.startsWith('record/'))
    .sort()
    .map((key) => JSON.parse(disk.getString(key)))
    .map(({ type, id, updatedAt, writeId, data, dirty }) => ({ type, id, updatedAt, writeId, data, dirty }));

async function simulate(seed) {
  clock.now = Date.UTC(2027, 0, 1);
  routes.logins.clear();
  const identity = { provider: 'simulation', subject: String(seed) };
  const account = await routes.loseAllData().openAccount(identity);
  const token = `dpr_${seed}`;
  await routes.store.saveToken(account.id, sha256(token), new Date(clock.now));

  const dice = createDice(seed);
  const [history, network] = [createHistory(clock), createNetwork(routes, dice)];
  let made = 0;
  const newId = () => `${dice.below(1e6).toString(36)}-${made++}`;
  const counts = { restores: 0, crashes: 0 };
  const world = { clock, history, network, newId, token, dice, counts, identity, account };
  const phones = [0, 1, 2].map(() => createPhone(world, dice.pick(SKEWS) * dice.pick([1, -1])));
  // From all edits within a few milliseconds, where ties are common, to minutes apart.
  const pace = dice.pick([2, 300, 5_000, 40_000]);

  phones[0].records.apply(smallHome());
  for (let step = 0; step < STEPS; step++) {
    clock.now += dice.chance(0.5) ? dice.below(pace) : 0;
    dice.pick(EVENTS)(dice.pick(phones), world);
    await settle();
    for (let moves = dice.below(7); moves > 0; moves--) await network.step();
    for (const phone of phones.filter(({ storage }) => storage.isKilled())) {
      counts.crashes++;
      phone.launch();
    }
  }

  // At last the network is good. A new phone shows what the server holds.
  for (const { storage } of phones) storage.writesLeft = Infinity;
  await network.drain();
  const newPhone = createPhone(world, 0);
  for (const phone of [...phones, ...phones, newPhone]) await Promise.all([phone.exchange.round(), network.drain()]);

  for (const phone of phones) {
    assert.ifError(phone.surprises[0]);
    assert.deepEqual(versionsOn(phone.disk), versionsOn(newPhone.disk));
    assert.deepEqual(phone.records.view.getState(), newPhone.records.view.getState());
  }
  history.assertNothingUndone(versionsOn(newPhone.disk));
  return { ...counts, writes: history.writes.size };
}

/** Three phones edit, crash and restore over a bad network, once for each seed. Returns how much happened. */
export async function simulateRuns(firstSeed, runs) {
  const totals = { runs, writes: 0, crashes: 0, restores: 0 };
  for (let seed = firstSeed; seed < firstSeed + runs; seed++) {
    const counts = await simulate(seed).catch((cause) => {
      throw new Error(`Seed ${seed} failed: npm run test:soak -- --seed ${seed} --runs 1`, { cause });
    });
    for (const [name, count] of Object.entries(counts)) totals[name] += count;
  }
  return totals;
}
