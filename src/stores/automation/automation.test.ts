import { randomUUID } from 'node:crypto';

import { HOURLY_CAP } from '@/domain/scenarios/pace';

import { demo } from '../../../demo';
import { sharedHouse, startPhone } from '../../../test/support/automation';
import { createDemoHome } from '../demo-home';

const SECOND = 1_000;
const MINUTE = 60 * SECOND;
const COFFEE = ['coffee', 'on', true];
const WATER = ['sprinkler', 'runMinutes', 10];

const pass = (ms) => jest.advanceTimersByTimeAsync(ms);
const at = (time, weekdays) => ({ type: 'time', time, weekdays });
const when = (deviceId, control, value, operator = 'eq') => ({ type: 'state', deviceId, control, operator, value });
const DOOR_OPENS = when('front-door', 'open', true);

let house;
let phone;

async function begin(now = '2027-01-04T19:59:00+01:00') {
  jest.useFakeTimers({ now: new Date(now) });
  house = sharedHouse();
  phone = await startPhone(house);
}

async function change(...report) {
  house.change(...report);
  await pass(0);
}

async function walkIn() {
  await change('front-door', { open: true });
  await change('front-door', { open: false });
}

afterEach(() => jest.useRealTimers());

describe('a time trigger', () => {
  test('fires once on its weekday by the property’s clock, notes the run and notifies', async () => {
    await begin();
    phone.save('Evening', at('20:00', [1]), [COFFEE]);
    phone.save('Tuesday', at('20:00', [2]), [['hall-light', 'on', true]]);
    await pass(59 * SECOND);
    expect(house.sent).toEqual([]);
    await pass(10 * MINUTE);
    expect(house.sent).toEqual([COFFEE]);
    expect(new Date(phone.runs('Evening').lastRunAt)).toEqual(new Date('2027-01-04T20:00:00+01:00'));
    expect(phone.notifier.schedule.mock.calls).toEqual([
      ['Evening', 'The scenario ran automatically.', expect.any(Date)],
    ]);
  });

  test.each([
    ['2027-03-28T01:00:00+01:00', '2027-03-28T03:30:00+02:00'],
    ['2027-10-31T02:00:00+02:00', '2027-10-31T02:30:00+02:00'],
  ])('at 02:30 runs once in the night of %s', async (from, due) => {
    await begin(from);
    phone.save('Night', at('02:30'), [COFFEE]);
    await pass(180 * MINUTE);
    expect(house.sent).toEqual([COFFEE]);
    expect(new Date(phone.runs('Night').lastRunAt)).toEqual(new Date(due));
  });

  test.each([
    ['2027-01-04T20:01:50+01:00', '20:00', 1],
    ['2027-01-04T20:02:00+01:00', '20:00', 0],
    ['2027-01-05T00:00:30+01:00', '23:59', 1],
  ])('when the app opens at %s, Monday’s %s runs %i times', async (now, time, count) => {
    await begin(now);
    phone.save('Late', at(time, [1]), [COFFEE]);
    await pass(5 * MINUTE);
    expect(house.sent).toHaveLength(count);
  });

  test('does not fire again after a restart, or when the clock is set back', async () => {
    await begin();
    phone.save('Evening', at('20:00'), [COFFEE]);
    await pass(2 * MINUTE + 10 * SECOND);
    phone.quit();
    await startPhone(house, phone);
    await pass(MINUTE);
    jest.setSystemTime(new Date('2027-01-04T19:58:00+01:00'));
    await pass(10 * MINUTE);
    expect(house.sent).toEqual([COFFEE]);
  });

  test('fires briefly after the app is left, and makes up for nothing later', async () => {
    await begin('2027-01-04T19:59:45+01:00');
    phone.save('Soon', at('20:00'), [COFFEE]);
    phone.save('Later', at('20:05'), [['hall-light', 'on', true]]);
    phone.setActive(false);
    await pass(10 * MINUTE);
    phone.setActive(true);
    await pass(MINUTE);
    expect(house.sent).toEqual([COFFEE]);
  });

  test('waters from the named phone alone, also after that one restarts', async () => {
    await begin();
    const tablet = await startPhone(house);
    for (const each of [phone, tablet]) each.save('Water', at('20:00'), [WATER], { runsOn: phone.id });
    phone.quit();
    await startPhone(house, phone);
    await pass(5 * MINUTE);
    expect(house.sent).toEqual([WATER]);
    expect(tablet.runs('Water')).toBeUndefined();
  });

  test('does not water twice from a phone that was restored from this one’s system backup', async () => {
    await begin();
    const restored = await startPhone(house, { phoneStorage: phone.phoneStorage });
    for (const each of [phone, restored]) each.save('Water', at('20:00'), [WATER], { runsOn: phone.id });
    await pass(5 * MINUTE);
    expect(house.sent).toEqual([WATER]);
  });
});

describe('a state trigger', () => {
  beforeEach(() => begin());

  test('fires as its condition becomes true, and not while it stays so', async () => {
    phone.save('Warm', when('thermostat', 'temperature', 25, 'gt'), [COFFEE]);
    const counts = [];
    for (const temperature of [25, 25.5, 27, 24, 26]) {
      await change('thermostat', { temperature });
      counts.push(house.sent.length);
      await pass(2 * MINUTE);
    }
    expect(counts).toEqual([0, 1, 1, 1, 2]);
  });

  test('takes the first reading after a launch, an outage or a sleep as a baseline', async () => {
    phone.save('Door', DOOR_OPENS, [COFFEE]);
    phone.quit();
    house.change('front-door', { open: true });
    phone = await startPhone(house, phone);

    await change('front-door', { open: false });
    await change('front-door', {}, false);
    await change('front-door', { open: true });

    await change('front-door', { open: false });
    phone.setActive(false);
    await pass(MINUTE);
    house.change('front-door', { open: true });
    phone.setActive(true);
    await pass(MINUTE);
    expect(house.sent).toEqual([]);

    await change('front-door', { open: false });
    await walkIn();
    expect(house.sent).toEqual([COFFEE]);
  });

  test('fires once a minute at most, and only so often in an hour', async () => {
    phone.save('Door', DOOR_OPENS, [COFFEE]);
    const counts = [];
    for (let third = 0; third < 61 * 3; third++) {
      await walkIn();
      counts.push(house.sent.length);
      await pass(MINUTE / 3);
    }
    expect(counts.slice(0, 4)).toEqual([1, 1, 1, 2]);
    expect(counts.slice(179, 181)).toEqual([HOURLY_CAP, HOURLY_CAP + 1]);
  });

  test.each([1, 2])('two opposed scenarios settle on %i phones', async (count) => {
    for (const each of count === 1 ? [phone] : [phone, await startPhone(house)]) {
      each.save('Off', when('hall-light', 'on', true), [['hall-light', 'on', false]]);
      each.save('On', when('hall-light', 'on', false), [['hall-light', 'on', true]]);
    }
    await change('hall-light', { on: true });
    await pass(10 * SECOND);
    const settled = house.sent.length;
    await pass(10 * MINUTE);
    expect(house.sent).toHaveLength(settled);
    expect(house.sent[0]).toEqual(['hall-light', 'on', false]);
    expect(settled).toBeLessThanOrEqual(count === 1 ? 1 : 4);
  });

  test('ignores a shutter that a scenario moves, and notices one that a person moves', async () => {
    phone.save('Close', null, [['bay-window', 'position', 0]]);
    phone.save('Low', when('bay-window', 'position', 20, 'lt'), [['hall-light', 'on', true]]);
    phone.save('High', when('bay-window', 'position', 80, 'gt'), [COFFEE]);
    await phone.automation.run(phone.home, 'Close');
    await pass(20 * SECOND);
    await change('bay-window', { position: 100 });
    expect(house.sent).toEqual([['bay-window', 'position', 0], COFFEE]);
  });

  test.each([
    ['is disabled', () => phone.save('Door', DOOR_OPENS, [COFFEE], { enabled: false })],
    ['has an unknown operator', () => phone.save('Door', { ...DOOR_OPENS, operator: 'ne' }, [COFFEE])],
    ['is of an unknown type', () => phone.save('Door', { ...DOOR_OPENS, type: 'sunset' }, [COFFEE])],
    ['waters but names no phone', () => phone.save('Door', DOOR_OPENS, [WATER])],
  ])('does not fire when it %s', async (_reason, save) => {
    save();
    await walkIn();
    expect(house.sent).toEqual([]);
  });
});

describe('a run', () => {
  beforeEach(() => begin());

  test('goes on past a dead device, and names it', async () => {
    house.dead.add('sofa-lamp');
    phone.save('Door', DOOR_OPENS, [['sofa-lamp', 'brightness', 5], ['sofa-lamp', 'on', false], COFFEE]);
    await walkIn();
    expect(house.sent).toEqual([['sofa-lamp', 'brightness', 5], COFFEE]);
    await pass(10 * SECOND);
    expect(phone.notifier.schedule).toHaveBeenCalledWith('Door', 'Did not work for Sofa lamp.', expect.any(Date));
  });

  test('is joined by a second press', async () => {
    phone.save('Water', null, [WATER]);
    const presses = [1, 2].map(() => phone.automation.run(phone.home, 'Water'));
    await pass(10 * SECOND);
    expect(await Promise.all(presses)).toEqual(Array(2).fill({ ran: true, failed: [] }));
    expect(house.sent).toEqual([WATER]);
  });

  test('stops with a refund, which changes no record', async () => {
    phone.save('Door', DOOR_OPENS, [COFFEE]);
    const { scenarios } = phone.home.records.view.getState();
    phone.entitlement.state.setState({ premium: false });
    await walkIn();
    expect(await phone.automation.run(phone.home, 'Door')).toEqual({ ran: false, failed: [] });
    expect(house.sent).toEqual([]);

    phone.entitlement.state.setState({ premium: true });
    await walkIn();
    expect(house.sent).toEqual([COFFEE]);
    expect(phone.home.records.view.getState().scenarios).toBe(scenarios);
  });

  test('in the demo needs no premium, and leaves no trace outside it', async () => {
    phone.entitlement.state.setState({ premium: false });
    const phoneKeys = phone.phoneStorage.getAllKeys();
    const villa = await createDemoHome(demo, 'en', { wakefulness: phone.wakefulness, newId: randomUUID });
    villa.records.apply([{ type: 'scenario', id: 'welcome', fields: { trigger: when('coffee', 'on', true) } }]);
    phone.homes.state.setState({ demo: villa });
    await pass(0);
    phone.automation.offerNotifications(villa);
    await villa.commands.send(...COFFEE);
    await pass(SECOND);

    expect(villa.states.get('hall-light').reported.on).toBe(true);
    expect(phone.runs('welcome')).toBeUndefined();
    expect(phone.phoneStorage.getAllKeys()).toEqual(phoneKeys);
    expect(Object.values(phone.notifier).flatMap(({ mock }) => mock.calls)).toEqual([]);
  });

  test('no longer comes from a home that another account has replaced', async () => {
    phone.save('Door', DOOR_OPENS, [COFFEE]);
    phone.homes.state.setState({ owner: (await startPhone(sharedHouse())).home });
    await walkIn();
    expect(house.sent).toEqual([]);
  });
});
