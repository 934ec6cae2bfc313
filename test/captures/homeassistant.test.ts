import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as settle } from 'node:timers/promises';

import Big from 'big.js';

import { homeAssistantDriver } from '../../adapters/drivers/home-assistant';
import { memoryNetwork } from '../../dev/stand-ins/network/far-end';
import { HUB_TOKEN, standInHub } from '../../dev/stand-ins/network/hub';
import { capturesIn, openFor, summary } from './support/drivers';
import { EXPECTED, plainReading } from './support/hub-expectations';

const recordings = capturesIn('homeassistant/recorded');
const needs = (...names) => ({ skip: !names.every((name) => recordings.has(name)) });
const received = (name) => recordings.get(name).flatMap(({ dir, frame }) => (dir === 'recv' ? frame : []));

/** The commands of a recording, each with the hub's answer. */
const exchanges = (name) =>
  recordings
    .get(name)
    .filter(({ dir, frame }) => dir === 'send' && frame.id)
    .map(({ frame }) => ({
      ...frame,
      answer: received(name).find(({ id, type }) => id === frame.id && type !== 'event'),
    }));

const resultsOf = (...names) =>
  Object.fromEntries(names.flatMap(exchanges).map(({ type, answer }) => [type, () => answer.result]));

async function connect(context, options) {
  const hub = standInHub(options);
  const peers = [];
  const tapped = { ...hub, accept: (peer, request) => peers.push(peer) && hub.accept(peer, request) };
  const definition = homeAssistantDriver(memoryNetwork({ hub: tapped }));
  const driver = openFor(context, definition, { settings: { address: 'http://hub' }, secret: HUB_TOKEN });
  const devices = new Map((await driver.listDevices()).map((device) => [device.handle.split('@')[0], device]));
  return { hub, driver, devices, push: (frame) => peers[0].send(JSON.stringify(frame)) };
}

function checkEntities(entities, devices, expected = {}) {
  for (const entity of entities) {
    const { entity_id: id, registry } = entity;
    const device = devices.get(id);
    if (id in expected) {
      assert.equal(device ? summary(device) : null, expected[id], id);
      continue;
    }
    const plain = registry?.entity_category ? undefined : plainReading(entity);
    assert.deepEqual([id, device?.kind, device?.reachable], [id, plain?.kind, plain?.reachable]);
    for (const [name, value] of Object.entries(plain?.values ?? {}))
      assert.equal(device.values[name], value ?? undefined, `${id} ${name}`);
  }
}

for (const [brand, entities] of capturesIn('homeassistant/brands')) {
  test(`Home Assistant: every entity of ${brand}`, async (context) => {
    checkEntities(entities, (await connect(context, { entities })).devices, EXPECTED[brand]);
  });
}

const WHOLE_HUB = ['ws_auth_ok_config', 'ws_get_states', 'ws_registries'];

test('Home Assistant: every entity of the recorded hub, in its room', needs(...WHOLE_HUB), async (context) => {
  const results = resultsOf(...WHOLE_HUB);
  const { devices } = await connect(context, { results });
  checkEntities(results.get_states(), devices, { ...EXPECTED.recorded, 'sensor.outlet_1_power': null });
  const placed = [...devices.values()].filter(({ room }) => room).map(({ name, room }) => `${name} in ${room}`);
  assert.deepEqual(placed, ['Kitchen Lights in Kitchen', 'Decorative Lights in Garden']);
});

/** Plays a recording's events to a subscribed driver, and returns what it reported of each entity, in order. */
async function replay(context, name) {
  const [first, ...changes] = received(name).filter(({ type }) => type === 'event');
  const entities = Object.entries(first.event.a).map(([id, { s, a }]) => ({
    entity_id: id,
    state: s,
    attributes: a,
    registry: null,
  }));
  const { hub, driver, devices, push } = await connect(context, { entities });
  const reports = Object.fromEntries([...devices.keys()].map((id) => [id, []]));
  driver.subscribe([...devices.values()], { onReport: (id, report) => reports[id].push(report), onLost: assert.fail });
  await settle();
  const { id } = hub.received.find(({ type }) => type === 'subscribe_entities');
  push(changes.map((change) => ({ ...change, id })));
  await settle();
  return { hub, driver, reports };
}

/** The wish behind a recorded service call. */
function wishOf({ domain, service, service_data: data = {} }) {
  const byField = {
    brightness_pct: 'brightness',
    position: 'position',
    temperature: 'targetTemperature',
    hvac_mode: 'mode',
  };
  const [field] = Object.keys(data);
  if (field) return [byField[field], data[field]];
  if (domain === 'cover' || domain === 'lawn_mower')
    return [domain === 'cover' ? 'move' : 'mow', service.split('_')[0]];
  return [domain === 'water_heater' ? 'heat' : 'on', ['turn_on', 'open_valve'].includes(service)];
}

for (const [name, finalStates] of [...recordings].filter(([each]) => each.endsWith('.final_states'))) {
  const session = name.replace('.final_states', '');

  test(`Home Assistant: the changes of ${session} end in the states that the hub gave`, async (context) => {
    const { reports } = await replay(context, session);
    const { devices } = await connect(context, { entities: Object.values(finalStates) });
    assert.deepEqual(Object.keys(reports), Object.keys(finalStates).sort());
    for (const [id, { reachable, values }] of devices) assert.deepEqual(reports[id].at(-1), { reachable, values }, id);
  });

  test(`Home Assistant: commands are those that the hub took in ${session}`, async (context) => {
    const { hub, driver, reports } = await replay(context, session);
    const taken = exchanges(session).filter(
      (call) => call.answer.success && reports[call.target?.entity_id] && wishOf(call)[0],
    );
    assert.ok(taken.length > 0);
    for (const { id, answer, ...call } of taken) {
      await driver.send({ handle: call.target.entity_id }, ...wishOf(call));
      assert.deepEqual({ ...hub.received.at(-1), id }, { ...call, id });
    }
  });
}

test('Home Assistant: a mower that is unavailable for a moment', needs('ws_unavailable'), async (context) => {
  const { reports } = await replay(context, 'ws_unavailable');
  const docked = { reachable: true, values: { activity: 'docked' } };
  assert.deepEqual(Object.values(reports), [[docked, { reachable: false, values: {} }, docked]]);
});

test('Home Assistant: changes that share a frame', needs('ws_coalesced'), async (context) => {
  const { reports } = await replay(context, 'ws_coalesced');
  assert.deepEqual(reports['light.bed_light'].at(-1).values, { on: true, brightness: 1, warmth: 4166 });
});

test('Home Assistant: a camera’s stream', needs(...WHOLE_HUB, 'ws_camera'), async (context) => {
  const { driver, devices } = await connect(context, { results: resultsOf(...WHOLE_HUB, 'ws_camera') });
  const { openStream } = await driver.cameraSource(devices.get('camera.garden_rtsp'));
  assert.match((await openStream()).uri, /^http:\/\/hub\/api\/hls\/\w+\/master_playlist\.m3u8$/);
  assert.equal((await driver.cameraSource(devices.get('camera.demo_camera_without_stream'))).openStream, undefined);
});

const METER = [...WHOLE_HUB, 'ws_energy_prefs'];

test(
  'Home Assistant: hourly history adds up to the hub’s own totals',
  needs(...METER, 'statistics_input_hourly_wh'),
  async (context) => {
    const sums = recordings
      .get('statistics_input_hourly_wh')
      .map(({ start, sum }) => ({ start: Date.parse(start), sum: sum / 1000 }));
    const { driver, devices } = await connect(context, {
      results: resultsOf(...METER),
      statistics: { 'test:house_meter': sums },
    });
    const history = (period) => driver.energyHistory(devices.get('sensor.power_consumption'), period);
    const total = (intervals) => intervals.reduce((sum, { kWh }) => sum.plus(kWh), new Big(0)).toNumber();

    for (const { units, answer } of [...recordings.keys()]
      .filter((name) => name.startsWith('ws_statistics'))
      .flatMap(exchanges)) {
      for (const row of answer.result['test:house_meter'] ?? []) {
        assert.equal(total(await history(row)), Number((units ? row.change : row.change / 1000).toFixed(3)));
      }
    }

    const day = (date) => ({
      start: Date.parse(`2026-10-${date}T00:00+02:00`),
      end: Date.parse(`2026-10-${date}T24:00+02:00`),
    });
    assert.deepEqual([await history(day(14)), await history(day(15))], [[], []]);
    const [hole, ...hours] = await history(day(16));
    assert.deepEqual(
      [hole.start, hole.end, hours.length],
      [Date.parse('2026-10-13T10:00Z'), day(16).start + 3_600_000, 23],
    );
    assert.equal(total(hours), 11.554);
  },
);
