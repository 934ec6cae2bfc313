import fc from 'fast-check';

import { colorOfHue } from '@/domain/devices/hue';
import { isFulfilled } from '@/domain/devices/wish';

import { accessory, sampleAccessories } from '../../../dev/stand-ins/native-drivers/accessories';
import { standInHomeKit } from '../../../dev/stand-ins/native-drivers/home-kit';
import { describeContract } from '../../../test/drivers/contract';
import { connect, pass, settled, watch, withFakeTime } from '../../../test/drivers/harness';
import { appleHomeDriver } from '.';

describeContract('Apple Home', {
  faults: ['silence', 'dropped'],
  command: ['targetTemperature', 23],
  start: () => {
    const accessories = sampleAccessories();
    let fault = null;
    const homeKit = standInHomeKit(accessories, () => ({
      authorized: true,
      silent: fault === 'silence',
      errorCode: fault === 'dropped' ? 'ERR_UNREACHABLE' : undefined,
    }));
    return {
      definition: appleHomeDriver(homeKit),
      input: {},
      inflict: (next) => void (fault = next),
      openCount: homeKit.openCount,
      refuse: () => accessories[1].services[0].characteristics.forEach((each) => (each.writable = false)),
    };
  },
});

/** What `listAccessories` and `read` return under each fault. A write has no reply to corrupt. */
const CORRUPT_REPLIES = {
  cut: { list: sampleAccessories().map(({ id, name }) => ({ id, name })), value: undefined },
  oversized: { list: Array(10_001).fill(sampleAccessories()[0]), value: '9'.repeat(1_000_000) },
  malformed: { list: '[{', value: { value: 1 } },
};

describeContract('Apple Home with corrupt replies', {
  faults: Object.keys(CORRUPT_REPLIES),
  start: () => {
    const homeKit = standInHomeKit(sampleAccessories(), () => ({ authorized: true }));
    let replies;
    return {
      definition: appleHomeDriver({
        ...homeKit,
        listAccessories: async () => (replies ? replies.list : homeKit.listAccessories()),
        read: async (id) => (replies ? replies.value : homeKit.read(id)),
      }),
      input: {},
      inflict: (fault) => void (replies = CORRUPT_REPLIES[fault]),
      openCount: homeKit.openCount,
    };
  },
});

describe('Apple Home', () => {
  withFakeTime();

  async function watching(name, accessories = sampleAccessories()) {
    const mood = { authorized: true };
    const homeKit = standInHomeKit(accessories, () => mood);
    const { driver, devices, list } = await connect(appleHomeDriver(homeKit), {});
    const heard = watch(driver, [devices[name]]);
    await pass(0);
    const send = (control, value) => settled(driver.send(devices[name], control, value));
    return { mood, homeKit, driver, list, heard, send };
  }

  test.each([
    ['Kettle', 'on', true, { on: 1 }, 'sent'],
    ['Floor lamp', 'brightness', 30, { brightness: 30 }, 'sent'],
    ['Floor lamp', 'brightness', 0, { on: 0 }, 'sent'],
    ['Floor lamp', 'warmth', 4000, { mireds: 250 }, 'sent'],
    ['Floor lamp', 'color', '#80ffff', { hue: 180, saturation: 50 }, 'sent'],
    ['Radiator', 'targetTemperature', 19.5, { targetTemperature: 19.5 }, 'sent'],
    ['Radiator', 'mode', 'off', { targetMode: 0 }, 'sent'],
    ['Office blind', 'position', 75, { targetPosition: 75 }, 'accepted'],
    ['Office blind', 'move', 'close', { targetPosition: 0 }, 'accepted'],
    ['Office blind', 'move', 'stop', { holdPosition: 1 }, 'accepted'],
    ['Garden tap', 'runMinutes', 10, { setDuration: 600, active: 1 }, 'sent'],
  ])('%s takes %s %s, and the report confirms it', async (name, control, value, writes, receipt) => {
    const { homeKit, heard, send } = await watching(name);
    expect(await send(control, value)).toBe(receipt);
    expect(homeKit.writes).toEqual(Object.entries(writes).map(([part, written]) => [`${name}.${part}`, written]));
    expect(isFulfilled({ control, value }, heard.last().values)).toBe(true);
  });

  test('a garage door opens on 0', async () => {
    const garage = accessory('Garage', undefined, ['garageDoor', { currentDoorState: 1, targetDoorState: 1 }]);
    const { homeKit, send } = await watching('Garage', [garage]);
    await send('move', 'open');
    expect(homeKit.writes).toEqual([['Garage.targetDoorState', 0]]);
  });

  test('any run of wishes for a lamp comes true, one after the other', async () => {
    const { heard, send } = await watching('Floor lamp');
    const aWish = fc.oneof(
      fc.tuple(fc.constant('on'), fc.boolean()),
      fc.tuple(fc.constant('brightness'), fc.nat(100)),
      fc.tuple(fc.constant('warmth'), fc.integer({ min: 2250, max: 6500 })),
      fc.tuple(fc.constant('color'), fc.nat(359).map(colorOfHue)),
    );
    await fc.assert(
      fc.asyncProperty(aWish, async ([control, value]) => {
        await send(control, value);
        return isFulfilled({ control, value }, heard.last().values) && heard.last().values.on === Boolean(value);
      }),
      { seed: 7, numRuns: 200 },
    );
  });

  test('a second run restarts the valve, whose own timer gives the end', async () => {
    const { heard, homeKit, send } = await watching('Garden tap');
    await send('runMinutes', 10);
    await pass(120_000);
    const startedAt = Date.now();
    await send('runMinutes', 3);
    await pass(60_000);
    expect(homeKit.writes.slice(2).map(([, value]) => value)).toEqual([0, 180, 1]);
    expect(heard.last().values).toEqual({ on: true, runEndsAt: startedAt + 180_000 });
  });

  test('a run that timed out does not open the valve later', async () => {
    const { homeKit, send } = await watching('Garden tap');
    const write = jest.spyOn(homeKit, 'write').mockReturnValue(new Promise((resolve) => setTimeout(resolve, 15_000)));
    await expect(send('runMinutes', 10)).rejects.toMatchObject({ code: 'timeout' });
    await pass(60_000);
    expect(write.mock.calls).toEqual([['Garden tap.setDuration', 600]]);
  });

  test('a change elsewhere arrives, and an accessory that was away is read again', async () => {
    const { homeKit, heard } = await watching('Kettle');
    homeKit.set('Kettle.on', 1);
    expect(heard.last().values).toEqual({ on: true });
    homeKit.setReachable('Kettle', false);
    await pass(1_000);
    expect(heard.last().reachable).toBe(false);
    jest.spyOn(homeKit, 'read').mockResolvedValue(0);
    homeKit.setReachable('Kettle', true);
    await pass(1_000);
    expect(heard.last()).toMatchObject({ reachable: true, values: { on: false } });
  });

  test('access that is taken back is named', async () => {
    const { mood, heard, send } = await watching('Kettle');
    mood.authorized = false;
    await expect(send('on', true)).rejects.toMatchObject({ code: 'permission' });
    await pass(60_000);
    expect(heard.failures.at(-1).code).toBe('permission');
  });

  test('an unreadable accessory spoils no other, and an unreadable list is a named failure', async () => {
    const { homeKit, driver } = await watching('Kettle');
    jest
      .spyOn(homeKit, 'listAccessories')
      .mockResolvedValueOnce([null, { id: 1 }, sampleAccessories()[0]])
      .mockResolvedValueOnce('[{');
    expect(await settled(driver.listDevices())).toMatchObject([{ name: 'Floor lamp' }]);
    await expect(settled(driver.listDevices())).rejects.toMatchObject({ code: 'badReply' });
  });
});
