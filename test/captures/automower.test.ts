import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as settle } from 'node:timers/promises';

import { automowerDriver } from '../../adapters/drivers/automower';
import { jsonReply, memoryNetwork } from '../../dev/stand-ins/network/far-end';
import { HUSQVARNA_LOGIN, standInHusqvarna } from '../../dev/stand-ins/network/husqvarna';
import { capturesIn, openFor, summary } from './support/drivers';

const captures = capturesIn('automower');
const accounts = [...captures].filter(([, { data }]) => Array.isArray(data));
const [, account] = accounts.find(([name]) => name === 'high_feature_mower') ?? [];

const PARKED = 'Test Mower 1: mower mow battery=100 activity=docked';
const EXPECTED = { high_feature_mower: [PARKED], high_feature_mower_without_tasks: [PARKED], ha_empty: [] };
const CHANGES = { 'events/battery_event': { battery: 77 }, 'events/mower_event': { activity: 'mowing' } };

async function connect(context, { data }, actionReply) {
  const server = standInHusqvarna(structuredClone(data));
  const network = memoryNetwork(server.hosts);
  const answer = (request) => (request.method === 'POST' ? actionReply : server.answer(request));
  network.hosts.set('api.amc.husqvarna.dev', { ...server, answer });
  const definition = automowerDriver(network);
  const driver = openFor(context, definition, await definition.pair(HUSQVARNA_LOGIN));
  return { server, driver, mowers: await driver.listDevices() };
}

for (const [name, reply] of accounts) {
  test(`Automower: ${name}`, async (context) => {
    const { mowers } = await connect(context, reply);
    const real = reply.data.filter(({ id }) => id !== '0-0');
    assert.deepEqual(
      mowers.map((mower) => mower.name),
      real.map(({ attributes }) => attributes.system.name),
    );
    if (name in EXPECTED)
      assert.deepEqual(
        mowers.map((mower) => `${mower.name}: ${summary(mower)}`),
        EXPECTED[name],
      );
  });
}

for (const [name, event] of [...captures].filter(([each]) => each.startsWith('events/'))) {
  test(`Automower: ${name}`, { skip: !account }, async (context) => {
    const { server, driver, mowers } = await connect(context, account);
    const reports = [];
    driver.subscribe(mowers, { onReport: (_, report) => reports.push(report.values), onLost: assert.fail });
    await settle();
    server.push(event);
    await settle();
    assert.deepEqual(reports, [mowers[0].values, { activity: 'docked', battery: 100, ...CHANGES[name] }]);
  });
}

test(
  'Automower: an action that is queued',
  { skip: !account || !captures.has('control_response') },
  async (context) => {
    const { driver, mowers } = await connect(context, account, jsonReply(captures.get('control_response'), 202));
    assert.equal(await driver.send(mowers[0], 'mow', 'dock'), 'accepted');
  },
);

test('Automower: an action that is refused', { skip: !account || !captures.has('error') }, async (context) => {
  const { driver, mowers } = await connect(context, account, jsonReply(captures.get('error'), 400));
  await assert.rejects(driver.send(mowers[0], 'mow', 'dock'), {
    code: 'refused',
    message: /details about the specific problem/,
  });
});
