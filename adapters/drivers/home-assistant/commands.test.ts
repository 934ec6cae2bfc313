import { controlRange } from '@/domain/devices/capabilities';
import { isFulfilled } from '@/domain/devices/wish';

import { hubDevice } from '../../../dev/stand-ins/network/hub-entities';
import { pass, settled, watch, withFakeTime } from '../../../test/drivers/harness';
import { connectHub } from '../../../test/drivers/memory-hub';

withFakeTime();

test.each(
  [
    ['Reading lamp', 'on', false, 'light.turn_off'],
    ['Reading lamp', 'brightness', 1, 'light.turn_on', { brightness_pct: 1 }],
    ['Reading lamp', 'warmth', 4000, 'light.turn_on', { color_temp_kelvin: 4000 }],
    ['Reading lamp', 'color', '#ff8000', 'light.turn_on', { rgb_color: [255, 128, 0] }],
    ['Radiator', 'targetTemperature', 18.5, 'climate.set_temperature', { temperature: 18.5 }],
    ['Radiator', 'mode', 'off', 'climate.set_hvac_mode', { hvac_mode: 'off' }],
    ['Hot tub', 'heat', true, 'climate.set_hvac_mode', { hvac_mode: 'heat' }],
    ['Bedroom blind', 'position', 30, 'cover.set_cover_position', { position: 30 }],
    ['Garage door', 'move', 'open', 'cover.open_cover'],
    ['Kettle', 'on', true, 'switch.turn_on'],
    ['Lawn robot', 'mow', 'start', 'lawn_mower.start_mowing'],
  ].map(([name, control, value, service, data]) => ({ name, control, value, service, data })),
)('$name: $control $value is sent once, and confirmed', async ({ name, control, value, service, data }) => {
  const { hub, driver, devices } = await connectHub();
  const heard = watch(driver, [devices[name]]);
  await settled(driver.send(devices[name], control, value));
  expect(hub.calls.map(([called, , sent]) => [called, sent])).toEqual([[service, data]]);
  expect(isFulfilled({ control, value }, heard.last().values)).toBe(true);
});

async function callsFor(control, value, ...rows) {
  const { hub, driver, list } = await connectHub({ entities: hubDevice('Zone', 'Garden', ...rows) });
  expect(list).toHaveLength(1);
  await settled(driver.send(list[0], control, value));
  return hub.calls;
}

test('a louvred roof is tilted', async () => {
  const roof = ['cover.roof', 'open', { supported_features: 240 }];
  expect(await callsFor('position', 25, roof)).toEqual([
    ['cover.set_cover_tilt_position', 'cover.roof', { tilt_position: 25 }],
  ]);
  expect(await callsFor('move', 'stop', roof)).toEqual([['cover.stop_cover_tilt', 'cover.roof']]);
});

test('a water heater with no on and off is switched by its mode', async () => {
  const heater = ['water_heater.tub', 'off', { supported_features: 3, operation_list: ['off', 'eco'] }];
  expect(await callsFor('heat', true, heater)).toEqual([
    ['water_heater.set_operation_mode', 'water_heater.tub', { operation_mode: 'eco' }],
  ]);
});

describe('ten minutes of watering', () => {
  test.each([
    ['rainbird', { zone: 2 }, 'rainbird.start_irrigation', { duration: 10 }],
    ['rachio', { 'Zone number': 2 }, 'rachio.start_watering', { duration: 10 }],
    ['rainmachine', { activity_type: 'zone' }, 'rainmachine.start_zone', { zone_run_time: 600 }],
  ])('%s is asked in its own unit', async (platform, attributes, service, data) => {
    expect(await callsFor('runMinutes', 10, ['switch.zone', 'off', attributes, { platform }])).toEqual([
      [service, 'switch.zone', data],
    ]);
  });

  test('Hydrawise is asked through the zone’s sensor, and then for news', async () => {
    const platform = 'hydrawise';
    const zone = [
      ['valve.zone', 'closed', { device_class: 'water' }, { platform }],
      ['binary_sensor.zone_watering', 'off', { device_class: 'running' }, { platform }],
      ['switch.zone_manual_watering', 'off', {}, { platform, translation_key: 'manual_watering' }],
    ];
    expect(await callsFor('runMinutes', 10, ...zone)).toEqual([
      ['hydrawise.start_watering', 'binary_sensor.zone_watering', { duration: 10 }],
      ['homeassistant.update_entity', 'valve.zone'],
    ]);
  });

  test('case C17: a plain valve only opens and closes', async () => {
    await expect(callsFor('runMinutes', 10, ['valve.zone', 'closed'])).rejects.toMatchObject({ code: 'refused' });
    expect(await callsFor('on', true, ['valve.zone', 'closed'])).toEqual([['valve.open_valve', 'valve.zone']]);
  });

  test('case C17: the countdown outlives a sleep, and the water stops with the app gone', async () => {
    const { hub, driver, reopen, devices } = await connectHub();
    const zone = devices['Vegetable patch'];
    const runEndsAt = Date.now() + 600_000;
    await settled(driver.send(zone, 'runMinutes', 10));
    driver.close();
    await pass(120_000);
    const woken = reopen();
    expect((await settled(woken.readState(zone))).values).toEqual({ on: true, runEndsAt });
    woken.close();
    await pass(480_000);
    expect([hub.get('switch.vegetable_patch').state, hub.calls.length]).toEqual(['off', 1]);
  });
});

test('on a °F hub, every target that the app offers is taken and confirmed', async () => {
  const attributes = {
    supported_features: 1,
    min_temp: 45,
    max_temp: 82,
    target_temp_step: 1,
    temperature: 68,
    current_temperature: 77,
  };
  const { hub, driver, list } = await connectHub({
    unit: '°F',
    entities: hubDevice('Hall', 'Hall', ['climate.hall', 'heat', attributes]),
  });
  const heard = watch(driver, list);
  expect(list[0].values).toMatchObject({ targetTemperature: 20, temperature: 25 });
  expect(controlRange(list[0], 'targetTemperature')).toEqual({ min: 7.5, max: 27.5, step: 0.5 });
  for (let value = 7.5; value <= 27.5; value += 0.5) {
    await settled(driver.send(list[0], 'targetTemperature', value));
    expect(isFulfilled({ control: 'targetTemperature', value }, heard.last().values)).toBe(true);
  }
  expect([hub.calls[0][2], hub.calls.at(-1)[2]]).toEqual([{ temperature: 46 }, { temperature: 82 }]);
});

test('a refusal gives the hub’s reason', async () => {
  const { driver, devices } = await connectHub();
  const failure = await settled(driver.send(devices.Radiator, 'targetTemperature', 5)).catch((error) => error);
  expect(failure.advice.en).toBe('Home Assistant refused: “5 is outside 7 to 28”. Check the device in its app.');
});

test('an unavailable shutter does not pass for one that has accepted', async () => {
  const { hub, driver, devices } = await connectHub();
  hub.set('cover.bedroom_blind', 'unavailable');
  await expect(settled(driver.send(devices['Bedroom blind'], 'move', 'open'))).rejects.toMatchObject({
    code: 'unreachable',
  });
  expect(hub.calls).toEqual([]);
});

test('a camera’s stills come from addresses that the hub signs', async () => {
  const { driver, devices } = await connectHub();
  const frames = [];
  const source = await settled(driver.cameraSource(devices['Porch camera']));
  const stop = source.watch({ onFrame: (uri) => frames.push(uri), onFailure: (failure) => frames.push(failure) });
  await pass(1_000);
  stop();
  expect(frames).toEqual(Array(2).fill(expect.stringMatching(/^data:image\/png/)));
});
