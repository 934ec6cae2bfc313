import { mainAction, mustAsk, quickActions, widgetControls } from './quick-actions';

const device = (kind, capabilities, traits = {}) => ({ kind, capabilities, traits });
const lamp = device('light', ['on', 'brightness', 'color']);
const shutter = device('shutter', ['position', 'move']);
const mower = device('mower', ['mow']);
const sprinkler = device('irrigation', ['on', 'runMinutes'], { ranges: { runMinutes: { min: 1, max: 20 } } });
const spa = device('spa', ['heat', 'targetTemperature']);
const said = (action) => action && `${action.control}=${action.value}`;

test('only controls that buttons can work are offered', () => {
  expect(widgetControls(lamp)).toEqual(['on', 'brightness']);
  expect(widgetControls(shutter)).toEqual(['position']);
  expect(widgetControls(device('sensor', ['temperature']))).toEqual([]);
});

test.each([
  [lamp, 'brightness', { on: true, brightness: 90 }, ['brightness=70', 'brightness=100', 'on=false']],
  [lamp, 'brightness', { on: false, brightness: 90 }, ['brightness=0', 'brightness=20', 'on=true']],
  [spa, 'targetTemperature', { targetTemperature: 40 }, ['targetTemperature=39.5', 'targetTemperature=40']],
  [spa, 'targetTemperature', {}, []],
  [shutter, 'position', {}, ['move=open', 'move=stop', 'move=close']],
  [device('shutter', ['position']), 'position', {}, ['position=100', 'position=0']],
  [sprinkler, 'runMinutes', {}, ['runMinutes=10', 'runMinutes=20', 'on=false']],
  [lamp, 'position', {}, []],
  [lamp, 'fromALaterRelease', {}, []],
])('buttons send absolute values that the device takes (%#)', (of, control, values, expected) => {
  expect(quickActions(of, control, values).map(said)).toEqual(expected);
});

test.each([
  [lamp, 'brightness', { on: true, brightness: 50 }, 'on=false'],
  [shutter, 'position', { position: 0 }, 'move=open'],
  [shutter, 'position', { position: 60 }, 'move=close'],
  [shutter, 'position', { position: 60, activity: 'closing' }, 'move=stop'],
  [mower, 'mow', { activity: 'docked' }, 'mow=start'],
  [mower, 'mow', { activity: 'mowing' }, 'mow=dock'],
  [sprinkler, 'runMinutes', { on: false }, 'runMinutes=10'],
  [sprinkler, 'runMinutes', { on: true }, 'on=false'],
  [spa, 'targetTemperature', { targetTemperature: 38 }, undefined],
])('a single press does the opposite of what the device is doing (%#)', (of, control, values, expected) => {
  expect(said(mainAction(quickActions(of, control, values), values))).toBe(expected);
});

test('a gate asks before it opens, and not before it stops or closes', () => {
  const gate = { ...shutter, traits: { deviceClass: 'gate' } };
  expect(quickActions(gate, 'position', {}).map((action) => mustAsk(gate, action))).toEqual([true, false, false]);
  expect(mustAsk(gate, { control: 'position', value: 30 })).toBe(true);
  expect(mustAsk(shutter, { control: 'move', value: 'open' })).toBe(false);
});
