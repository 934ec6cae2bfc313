import { memoryNetwork } from '../../../dev/stand-ins/network/far-end';
import { SHELLY_ID, standInShelly } from '../../../dev/stand-ins/network/shelly';
import { connect, pass, settled, watch, withFakeTime } from '../../../test/drivers/harness';
import { shellyDriver } from '.';

withFakeTime();

const ADDRESS = '192.168.1.40';
const service = (name, ip, more = {}) => ({ type: 'shelly', name, addresses: [ip], port: 80, txt: {}, ...more });

async function connectShelly(options = {}) {
  const shelly = standInShelly(options);
  const network = memoryNetwork({ [ADDRESS]: shelly });
  return {
    shelly,
    network,
    ...(await connect(shellyDriver(network), { address: ADDRESS, password: options.password })),
  };
}

const unitWith = (status, config = {}) =>
  connectShelly({ status: { sys: {}, ...status }, config: { sys: {}, ...config } });

test.each([
  ['switch:1', 'on', true, 'Switch.Set', { id: 1, on: true }],
  ['light:0', 'brightness', 40, 'Light.Set', { id: 0, on: true, brightness: 40 }],
  ['light:0', 'brightness', 0, 'Light.Set', { id: 0, on: false }],
  ['cct:0', 'warmth', 3000, 'CCT.Set', { id: 0, on: true, ct: 3000 }],
  ['rgbw:0', 'color', '#0080ff', 'RGBW.Set', { id: 0, on: true, rgb: [0, 128, 255] }],
  ['rgbcct:0', 'warmth', 3000, 'RGBCCT.Set', { id: 0, on: true, ct: 3000, mode: 'cct' }],
  ['cover:0', 'position', 30, 'Cover.GoToPosition', { id: 0, pos: 30 }],
  ['cover:0', 'move', 'stop', 'Cover.Stop', { id: 0 }],
  ['thermostat:0', 'mode', 'off', 'Thermostat.SetConfig', { config: { id: 0, enable: false } }],
  [
    'blutrv:200',
    'targetTemperature',
    19.5,
    'BluTRV.Call',
    { id: 200, method: 'Trv.SetTarget', params: { id: 0, target_C: 19.5 } },
  ],
])('%s: %s %s calls %s', async (key, control, value, method, params) => {
  const { shelly, driver, list } = await unitWith({ [key]: { pos_control: true } });
  await settled(driver.send(list[0], control, value));
  expect(shelly.calls).toEqual([[method, params]]);
});

test('a partner’s thermostat is set through the components that have the roles', async () => {
  const { shelly, driver, list } = await unitWith(
    { 'number:202': { value: 20 }, 'boolean:201': { value: true } },
    { 'number:202': { role: 'target_temperature' }, 'boolean:201': { role: 'enable' } },
  );
  await settled(driver.send(list[0], 'targetTemperature', 22));
  await settled(driver.send(list[0], 'mode', 'off'));
  expect(shelly.calls).toEqual([
    ['Number.Set', { id: 202, value: 22 }],
    ['Boolean.Set', { id: 201, value: false }],
  ]);
});

test('a notification changes only the fields and the device that it names', async () => {
  const { shelly, driver, list } = await unitWith({
    'switch:0': { output: true, apower: 5 },
    'switch:1': { output: false },
  });
  const heard = watch(driver, list);
  shelly.set('switch:0', { apower: 1800 });
  await pass(0);
  expect(heard.reports.slice(2)).toEqual([{ handle: 'switch:0', reachable: true, values: { on: true, powerW: 1800 } }]);
});

test('a missing probe has no value, and the unit’s own heat is no room’s', async () => {
  const { list } = await unitWith({
    'temperature:0': { tC: 46 },
    'temperature:100': { tC: -275, errors: ['read'] },
    'temperature:101': { tC: 12.5 },
  });
  expect(list.map(({ name, values }) => [name, values])).toEqual([
    ['Garden shed 1', {}],
    ['Garden shed 2', { temperature: 12.5 }],
  ]);
});

test('case C17: a relay waters by its own timer', async () => {
  const { shelly, driver, reopen, devices } = await connectShelly();
  const pump = devices['Garden pump'];
  await settled(driver.send(pump, 'runMinutes', 10));
  expect((await settled(driver.readState(pump))).values).toEqual({ on: true, runEndsAt: Date.now() + 600_000 });
  driver.close();
  await pass(600_000);
  expect((await settled(reopen().readState(pump))).values).toEqual({ on: false });
  expect(shelly.calls).toEqual([['Switch.Set', { id: 0, on: true, toggle_after: 600 }]]);
});

describe('energy history', () => {
  const start = Date.parse('2026-05-01T00:00Z');
  const HOUR = 3_600_000;

  test('a month is read page by page, and a relay has none', async () => {
    const { driver, devices } = await connectShelly();
    const month = { start, end: start + 744 * HOUR };
    const intervals = await settled(driver.energyHistory(devices['Workshop meter'], month));
    expect(intervals.map((each) => each.start)).toEqual(Array.from({ length: 744 }, (_, hour) => start + hour * HOUR));
    expect(await settled(driver.energyHistory(devices['Garden pump'], month))).toBeNull();
  });

  test('phases add up, export is negative, and a power cut stays a hole', async () => {
    const { shelly, driver, list } = await unitWith({ 'em:0': {} });
    const block = (hour, phases) => ({ ts: start / 1000 + hour * 3600, period: 3600, values: [phases] });
    shelly.results['EMData.GetNetEnergies'] = ({ ts }) => ({
      data: [block(0, [100.1, 200.2, 0]), block(5, [-900, 100, 50])],
      next_record_ts: ts,
    });
    expect(await settled(driver.energyHistory(list[0], { start, end: start + 24 * HOUR }))).toEqual([
      { start, end: start + HOUR, kWh: '0.3003' },
      { start: start + 5 * HOUR, end: start + 6 * HOUR, kWh: '-0.75' },
    ]);
  });
});

describe('its password', () => {
  const password = 'shed door';

  test('is never sent, and signs calls that are made at once', async () => {
    const { shelly, driver, list } = await connectShelly({ password });
    await settled(
      Promise.all([driver.send(list[0], 'on', true), driver.readState(list[1]), driver.send(list[0], 'on', false)]),
    );
    expect(shelly.calls.map(([, { on }]) => on)).toEqual([true, false]);
    expect(JSON.stringify(shelly.received)).not.toContain(password);
  });

  test.each([401, 429])('outlives a nonce that runs out with %d, and the command runs once', async (code) => {
    const { shelly, network, driver, reopen, list } = await connectShelly({ password });
    let hasRunOut = false;
    const accept = (peer, request) => {
      const far = shelly.accept(peer, request);
      const onText = (text) => {
        const frame = JSON.parse(text);
        if (frame.method !== 'Switch.Set' || hasRunOut) return far.onText(text);
        hasRunOut = true;
        if (code === 401) far.onText(JSON.stringify({ ...frame, auth: undefined }));
        else peer.send(JSON.stringify({ id: frame.id, error: { code } }));
      };
      return { ...far, onText };
    };
    network.hosts.set(ADDRESS, { accept });
    driver.close();
    await settled(reopen().send(list[0], 'on', true));
    expect([hasRunOut, shelly.calls.length]).toEqual([true, 1]);
  });

  test('signs nothing for another unit at its address, and the unit is found at its new one', async () => {
    const { shelly, network, driver, list, saved } = await connectShelly({ password });
    const other = standInShelly({ info: { id: 'shellyplus1-ffffffffffff', gen: 2 }, password: 'other' });
    const heard = watch(driver, list);
    network.hosts.set(ADDRESS, other).set('192.168.1.41', shelly);
    shelly.hangUp();
    await pass(5_000);
    expect(heard.failures.at(-1).code).toBe('missing');

    network.announce([service(SHELLY_ID.toUpperCase(), '192.168.1.41')]);
    await pass(5_000);
    await settled(driver.send(list[0], 'on', true));
    expect(saved.at(-1)).toEqual({ settings: { address: 'http://192.168.1.41', id: SHELLY_ID }, secret: password });
    expect([shelly.calls.length, other.calls, other.received.filter(({ auth }) => auth)]).toEqual([1, [], []]);
  });
});

test.each([
  ['is protected', () => standInShelly({ password: 'x' }), /Enter its password/],
  ['is of the first generation', () => standInShelly({ info: { type: 'SHSW-1', mac: '0A' } }), /first-generation/],
  ['redirects to HTTPS', () => ({ accept: () => undefined, answer: () => ({ status: 307, body: '' }) }), /only HTTPS/],
  ['sleeps', () => standInShelly({ status: { sys: { wakeup_period: 7200 }, 'humidity:0': { rh: 40 } } }), /sleeps/],
  ['is not there', () => undefined, /No Shelly answers/],
])('pairing says so when the unit %s', async (_, farEnd, message) => {
  const definition = shellyDriver(memoryNetwork({ [ADDRESS]: farEnd() }));
  await expect(settled(definition.pair({ address: `http://${ADDRESS}/#/settings` }))).rejects.toThrow(message);
});

test('discovery marks the units that need Home Assistant, and skips other web servers', async () => {
  const network = memoryNetwork();
  network.announce([
    service('ShellyPlus1-AA', '192.168.1.2'),
    service('ShellyPlus1-AA', '192.168.1.2', { type: 'http', txt: { gen: '2' } }),
    service('shelly1g4-bb', '192.168.1.3', { port: 443 }),
    service('shelly1-CC', '192.168.1.4', { type: 'http' }),
    service('Printer', '192.168.1.5', { type: 'http' }),
  ]);
  const found = [];
  const stop = shellyDriver(network).discover(({ key, incompatible }) => found.push([key, incompatible?.en]));
  await pass(0);
  stop();
  expect(found).toEqual([
    ['shellyplus1-aa', undefined],
    ['shelly1g4-bb', expect.stringContaining('HTTPS')],
    ['shelly1-cc', expect.stringContaining('first-generation')],
  ]);
  expect(network.openCount()).toBe(0);
});
