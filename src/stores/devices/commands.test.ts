import { createMemoryStorage } from '@/lib/storage';
import { DriverFailure } from '@/services/driver-failure';

import { scriptedHome } from '../../../test/support/scripted-home';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const after = (ms) => jest.advanceTimersByTimeAsync(ms);
const LAMP = { kind: 'light', capabilities: ['on', 'brightness', 'warmth', 'color'] };
const SHUTTER = { kind: 'shutter', capabilities: ['position', 'move'] };

describe('a command', () => {
  test('stays pending through a stale report, and is never shown as off between', async () => {
    const { home, far, live } = await scriptedHome(LAMP, { on: false });
    const seen = [];
    home.states.subscribe('device', () => seen.push(live().values.on));
    const result = home.commands.send('device', 'on', true);
    await after(300);
    far.report({ on: false });
    expect(live()).toMatchObject({ pending: ['on'], values: { on: true } });
    await after(2_700);
    far.report({ on: true });
    expect(await result).toEqual({ outcome: 'confirmed' });
    expect(live().pending).toEqual([]);
    expect(seen).not.toContain(false);
    expect(far.sent).toEqual([['on', true]]);
  });

  test('falls back to the last report after 10 s without confirmation, and stays online', async () => {
    const { home, far, live } = await scriptedHome(LAMP, { on: true, brightness: 20 });
    const result = home.commands.send('device', 'brightness', 80);
    await after(500);
    far.report({ on: true, brightness: 60 });
    await after(9_400);
    expect(live().values.brightness).toBe(80);
    await after(100);
    expect(live()).toMatchObject({ status: 'online', pending: [], values: { brightness: 60 } });
    expect((await result).failure.code).toBe('timeout');
  });

  test('for a value that is already set is confirmed without a report', async () => {
    const { home } = await scriptedHome(LAMP, { on: true });
    expect(await home.commands.send('device', 'on', true)).toEqual({ outcome: 'confirmed' });
  });

  test.each([
    ['says that it is moving', { position: 0, activity: 'opening' }],
    ['only creeps', { position: 4 }],
  ])('is confirmed by a shutter that %s', async (_how, report) => {
    const { home, far } = await scriptedHome(SHUTTER, { position: 0 });
    const result = home.commands.send('device', 'position', 30);
    await after(1_000);
    far.report(report);
    expect(await result).toEqual({ outcome: 'confirmed' });
  });

  test('to an inverted shutter is turned round, as its reports are', async () => {
    const { home, far, live } = await scriptedHome({ ...SHUTTER, inverted: true }, { position: 100 });
    expect(live().values.position).toBe(0);
    void home.commands.send('device', 'position', 30);
    await after(300);
    void home.commands.send('device', 'move', 'open');
    await after(300);
    expect(far.sent).toEqual([
      ['position', 70],
      ['move', 'close'],
    ]);
  });

  test('from a slider reaches the device a few times, ending with the latest wish', async () => {
    const { home, far } = await scriptedHome(LAMP, { on: true, brightness: 0 });
    for (let value = 1; value <= 100; value++) {
      void home.commands.send('device', 'brightness', value);
      await after(10);
    }
    await after(300);
    expect(far.sent.length).toBeLessThanOrEqual(6);
    expect(far.sent.at(-1)).toEqual(['brightness', 100]);
  });

  test('that takes back the one before waits for its own confirmation', async () => {
    const { home, far, live } = await scriptedHome(LAMP, { on: true });
    void home.commands.send('device', 'on', false);
    await after(50);
    void home.commands.send('device', 'on', true);
    await after(500);
    far.report({ on: false });
    expect(live()).toMatchObject({ values: { on: true }, pending: ['on'] });
  });

  test('to switch off drops a pending brightness without an error', async () => {
    const { home } = await scriptedHome(LAMP, { on: true, brightness: 20 });
    const dimming = home.commands.send('device', 'brightness', 80);
    void home.commands.send('device', 'on', false);
    expect(await dimming).toEqual({ outcome: 'superseded' });
  });

  test('is held to the overlap of the ranges, and one that is not offered is not sent', async () => {
    const thermostat = {
      kind: 'thermostat',
      capabilities: ['targetTemperature'],
      traits: { ranges: { targetTemperature: { min: 7.2, max: 35 } } },
    };
    const { home, far } = await scriptedHome(thermostat, { targetTemperature: 20 });
    void home.commands.send('device', 'targetTemperature', 5);
    await after(300);
    void home.commands.send('device', 'targetTemperature', 35);
    await after(300);
    expect((await home.commands.send('device', 'on', true)).outcome).toBe('failed');
    expect(far.sent).toEqual([
      ['targetTemperature', 7.5],
      ['targetTemperature', 30],
    ]);
  });
});

describe('a device', () => {
  test('goes Offline on a failed command, and recovers by itself', async () => {
    const { home, far, live } = await scriptedHome(LAMP, { on: false });
    far.failure = new DriverFailure('unreachable');
    await home.commands.send('device', 'on', true);
    expect(live()).toMatchObject({ status: 'offline', values: { on: false } });
    far.failure = null;
    await after(15_000);
    expect(live().status).toBe('online');
    expect(far.sent).toHaveLength(1);
  });

  test('that refuses a command stays online', async () => {
    const { home, far, live } = await scriptedHome(LAMP, { on: false });
    far.failure = new DriverFailure('refused');
    expect((await home.commands.send('device', 'on', true)).failure.code).toBe('refused');
    expect(live().status).toBe('online');
  });

  test('stays online for hours while its hub vouches for it, and for 5 minutes after', async () => {
    const { far, live } = await scriptedHome({ kind: 'sensor', capabilities: ['open'] }, { open: false });
    for (let minute = 0; minute < 360; minute++) {
      await after(60_000);
      far.listener.onAlive();
    }
    await after(295_000);
    expect(live()).toMatchObject({ status: 'online', values: { open: false } });
    await after(5_000);
    expect(live()).toMatchObject({ status: 'offline', updatedAt: Date.now() - 300_000 });
  });

  test('does not turn grey while its hub flaps, but does once the hub stays away', async () => {
    const { home, far, live } = await scriptedHome(LAMP, { on: true });
    const seen = new Set();
    home.states.subscribe('device', () => seen.add(live().status));
    for (let flap = 0; flap < 20; flap++) {
      far.listener.onLost(new DriverFailure('unreachable'));
      await after(3_000);
      far.report({ on: true });
    }
    expect([...seen]).toEqual(['online']);
    far.listener.onLost(new DriverFailure('unreachable'));
    await after(15_000);
    expect(live().status).toBe('offline');
  });

  test('catches up after the app slept, on a new connection, with no flash of Offline', async () => {
    const { home, far, live, setActive } = await scriptedHome(LAMP, { on: true });
    const seen = new Set();
    home.states.subscribe('device', () => seen.add(live().status));
    setActive(false);
    jest.setSystemTime(Date.now() + 600_000);
    Object.assign(far, { values: { on: false }, connectMs: 3_000 });
    // Overdue timers can fire before the app hears that it is back.
    await after(5_000);
    setActive(true);
    await after(20_000);
    expect(live().values.on).toBe(false);
    expect([...seen]).toEqual(['online']);
    expect(far.opened).toBe(2);
  });

  test('shows its cached state at once on the next launch', async () => {
    const storage = createMemoryStorage();
    const first = await scriptedHome(LAMP, { on: true, brightness: 40 }, storage);
    await after(2_000);
    expect(first.reopen().states.get('device')).toMatchObject({
      status: 'online',
      fresh: false,
      values: { brightness: 40 },
    });
  });

  test('that another phone has replaced is no longer linked to the old hardware', async () => {
    const { home, live } = await scriptedHome({ ...LAMP, fingerprint: 'old' }, { on: true });
    home.records.apply([{ type: 'device', id: 'device', fields: { fingerprint: 'new' } }]);
    expect(live().status).toBe('unlinked');
  });

  test('stays on the plan when its hub is disconnected, while the secret is erased', async () => {
    const storage = createMemoryStorage();
    const { home, live, secretStorage } = await scriptedHome(LAMP, { on: true }, storage);
    expect(secretStorage.getAllKeys()).toHaveLength(1);
    expect(storage.getAllKeys().map(storage.getString).join()).not.toContain('hub-token');
    await home.connections.remove(home.connections.state.getState().connections[0].id);
    expect(secretStorage.getAllKeys()).toEqual([]);
    expect(live().status).toBe('unlinked');
    expect(home.records.view.getState().devices).toHaveLength(1);
  });
});
