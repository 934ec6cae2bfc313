import { mdiDevices, mdiGarage, mdiGarageOpen } from '@mdi/js';

import { UNLINKED_DEVICE } from '@/domain/devices/live-device';
import { i18n } from '@/lib/i18n';

import { describeValue } from '../../controls/words';
import { describeDevice, typeName } from '.';

const deviceOf = (kind, capabilities = [], traits = {}) => ({ kind, capabilities, traits });
const online = (values, more = {}) => ({
  status: 'online',
  values,
  reported: values,
  pending: [],
  updatedAt: 1,
  fresh: true,
  ...more,
});
const plain = (words) => words?.replace(/\s/g, ' ') ?? null;

function tell(kind, values, traits = {}) {
  const capabilities = [...Object.keys(values), ...(kind === 'mower' ? ['mow'] : [])];
  const { look, summary, badge } = describeDevice(deviceOf(kind, capabilities, traits), online(values));
  return [look, plain(summary), plain(badge)];
}

afterEach(() => i18n.changeLanguage('en'));

test.each([
  ['light', { on: true, brightness: 70 }, ['active', 'On · 70%', null]],
  ['light', { on: false, brightness: 70 }, ['idle', 'Off', null]],
  ['plug', { on: true, powerW: 420 }, ['active', 'On · 420 W', '420 W']],
  ['plug', { on: false, powerW: 0.4 }, ['idle', 'Off', null]],
  [
    'thermostat',
    { mode: 'heat', targetTemperature: 22, temperature: 21.5, activity: 'heating' },
    ['active', 'Heating to 22.0°', '21.5°'],
  ],
  ['thermostat', { mode: 'auto', targetTemperature: 19.5, temperature: 21 }, ['active', 'Set to 19.5°', '21°']],
  ['thermostat', { mode: 'off', targetTemperature: 22, temperature: 18 }, ['idle', 'Off · 18.0°', '18°']],
  ['thermostat', { mode: 'heat_cool', temperature: 20 }, ['active', 'Heat/cool · 20.0°', '20°']],
  ['shutter', { position: 0 }, ['idle', 'Closed', null]],
  ['shutter', { position: 60 }, ['active', '60% open', '60%']],
  ['shutter', { position: 100 }, ['active', 'Open', null]],
  ['shutter', { position: 0, activity: 'opening' }, ['active', 'Opening', null]],
  ['shutter', { open: false, activity: 'idle' }, ['idle', 'Closed', null]],
  ['irrigation', { on: true, runMinutes: 8 }, ['active', 'Watering · 8 min', '8 min']],
  ['mower', { activity: 'mowing', battery: 74 }, ['active', 'Mowing · 74%', null]],
  ['mower', { activity: 'error' }, ['alarm', 'Needs attention', 'Fault']],
  ['spa', { heat: false, targetTemperature: 38, temperature: 30 }, ['idle', 'Off · 30.0°', '30°']],
  ['sensor', { temperature: 19.5, humidity: 51, battery: 77 }, ['idle', '19.5 °C · 51%', '19.5°']],
  ['sensor', { open: false, temperature: 20, battery: 91 }, ['idle', 'Closed · 20.0 °C', null]],
  ['sensor', { open: true, battery: 91 }, ['active', 'Open', 'Open']],
  ['sensor', { motion: true, illuminance: 12 }, ['active', 'Motion · 12 lx', null]],
  ['sensor', { leak: true, battery: 100 }, ['alarm', 'Leak detected', 'Leak']],
  ['sensor', { smoke: false }, ['idle', 'No smoke', null]],
  ['energyMonitor', { powerW: 842, energyKwh: 9 }, ['active', '842 W', '842 W']],
  ['energyMonitor', { powerW: -1200 }, ['active', 'Exporting 1,200 W', '-1,200 W']],
  ['camera', {}, ['idle', 'Online', null]],
])('a %s that reports %j', (kind, values, expected) => {
  expect(tell(kind, values)).toEqual(expected);
});

test('a device that the owner calls by another kind reads from what it reports', () => {
  expect(tell('spa', { mode: 'heat', targetTemperature: 36, activity: 'heating' })[1]).toBe('Heating to 36.0°');
  expect(tell('light', { on: true, powerW: 9 })[1]).toBe('On · 9 W');
  expect(tell('irrigation', { on: true, powerW: 600 })[1]).toBe('Watering');
  expect(tell('mower', { on: false })[1]).toBe('Off');
  expect(tell('plug', { position: 40 })[1]).toBe('40% open');
});

test('a sensor shows its class and unit, and carbon monoxide is an alarm', () => {
  expect(tell('sensor', { reading: 612 }, { deviceClass: 'co2', unit: 'ppm' })).toEqual([
    'idle',
    'CO₂ · 612 ppm',
    '612 ppm',
  ]);
  expect(tell('sensor', { reading: true }, { deviceClass: 'co' }).slice(0, 2)).toEqual([
    'alarm',
    'Carbon monoxide · Detected',
  ]);
  expect(tell('sensor', { reading: true }, { deviceClass: 'rain' })[0]).toBe('active');
});

test('a garage door is named and drawn as one', () => {
  const garage = deviceOf('shutter', ['position'], { deviceClass: 'garage' });
  expect(typeName(garage)).toBe('Garage door');
  expect([0, 100].map((position) => describeDevice(garage, online({ position })).icon)).toEqual([
    mdiGarage,
    mdiGarageOpen,
  ]);
});

test.each(['doorbell', 'constructor', ''])('the unknown kind, class or mode %j shows as a generic device', (name) => {
  const device = deviceOf(name, ['on'], { deviceClass: name });
  expect(describeDevice(device, online({ on: true }))).toMatchObject({ icon: mdiDevices, summary: 'On' });
  expect(typeName(device)).toBe('Device');
  expect(describeValue(device, 'mode', name).toLowerCase()).toBe(name);
});

test('out of reach, the last values do not pass for present ones', () => {
  const lamp = deviceOf('light', ['on']);
  expect(describeDevice(lamp, online({ on: true }, { status: 'offline' }))).toMatchObject({
    look: 'offline',
    active: false,
    summary: 'Offline',
  });
  expect(describeDevice(lamp, UNLINKED_DEVICE)).toMatchObject({ look: 'unlinked', summary: 'Set up on this device' });
  expect(describeDevice(lamp, online({ on: true }, { pending: ['on'] }))).toMatchObject({
    look: 'pending',
    active: true,
  });
});

test('a shutter is not called open before it has moved', () => {
  const live = online({ position: 30 }, { reported: { position: 0 }, pending: ['position'] });
  expect(describeDevice(deviceOf('shutter', ['position']), live)).toMatchObject({ look: 'pending', summary: 'Closed' });
});

test('a description is reused until the state or the language changes', async () => {
  const [lamp, live] = [deviceOf('light', ['on']), online({ on: true, brightness: 70 })];
  expect(describeDevice(lamp, live)).toBe(describeDevice(lamp, live));
  await i18n.changeLanguage('de');
  expect(plain(describeDevice(lamp, live).summary)).toBe('An · 70 %');
});
