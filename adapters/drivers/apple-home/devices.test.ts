import { accessory, sampleAccessories } from '../../../dev/stand-ins/native-drivers/accessories';
import { foundDevicesOf } from './devices';
import { characteristicName, serviceName } from './types';

const devicesWith = (...services) => foundDevicesOf(accessory('Thing', 'Hall', ...services));

test('types are read as HomeKit writes them, and a maker’s own are not mistaken for them', () => {
  expect(serviceName({ type: '00000043-0000-1000-8000-0026BB765291' })).toBe('lightbulb');
  expect(characteristicName({ type: '000000ce-0000-1000-8000-0026bb765291' })).toBe('mireds');
  expect(serviceName({ type: '00000043-0000-1000-8000-656261617577' })).toBeUndefined();
});

test.each([
  ['lightbulb', { on: 0 }, 'light', ['on'], { on: false }, {}],
  [
    'lightbulb',
    { on: 1, brightness: 40, mireds: { value: 400, min: 200, max: 500 } },
    'light',
    ['on', 'brightness', 'warmth'],
    { on: true, brightness: 40, warmth: 2500 },
    { ranges: { warmth: { min: 2000, max: 5000 } } },
  ],
  [
    'lightbulb',
    { on: 1, hue: 240, saturation: 100, mireds: 140 },
    'light',
    ['on', 'warmth', 'color'],
    { on: true, color: '#0000ff' },
    {},
  ],
  ['lightbulb', { on: {}, brightness: 250, mireds: 0 }, 'light', ['on', 'brightness', 'warmth'], {}, {}],
  ['switch', { on: 1 }, 'plug', ['on'], { on: true }, {}],
  [
    'thermostat',
    {
      temperature: 26,
      targetTemperature: { value: 22, min: 16, max: 30, step: 1 },
      targetMode: { value: 2, validValues: [0, 2] },
      currentMode: 2,
    },
    'thermostat',
    ['targetTemperature', 'mode', 'temperature', 'activity'],
    { temperature: 26, targetTemperature: 22, mode: 'cool', activity: 'cooling' },
    { ranges: { targetTemperature: { min: 16, max: 30, step: 1 } }, options: { mode: ['off', 'cool'] } },
  ],
  [
    'windowCovering',
    { currentPosition: 30, targetPosition: 100, positionState: 1 },
    'shutter',
    ['position', 'move', 'activity'],
    { position: 30, activity: 'opening' },
    { options: { move: ['open', 'close'] } },
  ],
  [
    'garageDoor',
    { currentDoorState: 3, targetDoorState: 1 },
    'shutter',
    ['move', 'open', 'activity'],
    { open: true, activity: 'closing' },
    { options: { move: ['open', 'close'] }, deviceClass: 'garage' },
  ],
  ['valve', { active: 1 }, 'irrigation', ['on'], { on: true }, {}],
  [
    'valve',
    { active: 1, setDuration: { min: 30, max: 1_800 }, remainingDuration: 90 },
    'irrigation',
    ['on', 'runMinutes'],
    { on: true },
    { ranges: { runMinutes: { min: 1, max: 30, step: 1 } } },
  ],
  ['contactSensor', { contact: 0 }, 'sensor', ['open'], { open: false }, {}],
  ['leakSensor', { leak: 1 }, 'sensor', ['leak'], { leak: true }, {}],
  ['smokeSensor', { smoke: 0 }, 'sensor', ['smoke'], { smoke: false }, {}],
  ['occupancySensor', { occupancy: 1 }, 'sensor', ['motion'], { motion: true }, {}],
  ['lightSensor', { lightLevel: 120 }, 'sensor', ['illuminance'], { illuminance: 120 }, {}],
  ['carbonMonoxideSensor', { carbonMonoxide: 1 }, 'sensor', ['reading'], { reading: true }, { deviceClass: 'co' }],
  [
    'carbonDioxideSensor',
    { carbonDioxideLevel: 640 },
    'sensor',
    ['reading'],
    { reading: 640 },
    { deviceClass: 'co2', unit: 'ppm' },
  ],
])('a %s with %j', (type, parts, ...expected) => {
  const described = devicesWith([type, parts]).map(({ kind, capabilities, values, traits }) => [
    kind,
    capabilities,
    values,
    traits,
  ]);
  expect(described).toEqual([expected]);
});

test('an accessory’s sensors are one device, and its sockets and second probes are their own', () => {
  const devices = devicesWith(
    ['temperatureSensor', { temperature: 21 }, 'Inside'],
    ['temperatureSensor', { temperature: 4 }, 'Outside'],
    ['humiditySensor', { humidity: 50 }, 'Climate'],
    ['outlet', { on: 1 }, 'Left'],
    ['outlet', { on: 0 }, 'Right'],
    ['battery', { battery: 9 }, 'Battery'],
  );
  expect(Object.fromEntries(devices.map(({ name, values }) => [name, values]))).toEqual({
    Climate: { temperature: 21, humidity: 50, battery: 9 },
    Outside: { temperature: 4, battery: 9 },
    Left: { on: true, battery: 9 },
    Right: { on: false, battery: 9 },
  });
});

test('an accessory of another kind is not compatible, and a bridge is not listed', () => {
  expect(devicesWith()).toMatchObject([{ name: 'Thing', incompatible: { en: expect.stringContaining('Home app') } }]);
  expect(foundDevicesOf({ ...accessory('Bridge', 'Hall'), isBridge: true })).toEqual([]);
});

test('fingerprints are distinct, and the same on a phone with other ids and another order', () => {
  const fingerprints = (accessories) => accessories.flatMap(foundDevicesOf).map(({ fingerprint }) => fingerprint);
  const elsewhere = sampleAccessories().map((each) => ({
    ...each,
    id: `other/${each.id}`,
    services: each.services.map((service) => ({ ...service, id: `other/${service.id}` })).reverse(),
  }));
  expect(fingerprints(elsewhere)).toEqual([...new Set(fingerprints(sampleAccessories()))]);
});
