import { dataSchemas } from '@domaplan/records';
import fc from 'fast-check';

import { hubDevice, sampleEntities } from '../../../dev/stand-ins/network/hub-entities';
import { pass, settled, watch, withFakeTime } from '../../../test/drivers/harness';
import { connectHub, measures } from '../../../test/drivers/memory-hub';

withFakeTime();

const [POWER, ENERGY] = [measures('power', 'W'), measures('energy', 'kWh')];

async function valuesByName(...rows) {
  const { list } = await connectHub({ entities: hubDevice('Box', 'Hall', ...rows) });
  return Object.fromEntries(list.map(({ name, values }) => [name, values]));
}

describe('what counts as one device', () => {
  test('a sensor’s readings, under the name of the whole', async () => {
    const rows = [
      ['sensor.box_temperature', '68', measures('temperature', '°F')],
      ['sensor.box_humidity', '41', measures('humidity', '%')],
      ['binary_sensor.box_motion', 'on', { device_class: 'occupancy' }],
      ['sensor.box_battery', '80', measures('battery', '%'), { entity_category: 'diagnostic' }],
    ];
    expect(await valuesByName(...rows)).toEqual({ Box: { motion: true, temperature: 20, humidity: 41, battery: 80 } });
  });

  test('each channel of a relay, with its own meter', async () => {
    const rows = [
      ['switch.box_1', 'on'],
      ['switch.box_2', 'off'],
      ['sensor.box_1_power', '0.06', measures('power', 'kW')],
      ['sensor.box_2_power', '0', POWER],
      ['sensor.box_energy_2', '1500', measures('energy', 'Wh')],
    ];
    expect(await valuesByName(...rows)).toEqual({
      Box: { on: true, powerW: 60 },
      'Box 2': { on: false, powerW: 0, energyKwh: 1.5 },
    });
  });

  test('a meter, without its phases, tariffs and export', async () => {
    const rows = [
      ['sensor.box_power', '-1200', POWER],
      ['sensor.box_power_phase_1', '-400', POWER],
      ['sensor.box_energy_export', '90', ENERGY],
      ['sensor.box_energy_import', '500', ENERGY],
      ['sensor.box_energy_import_tariff_1', '300', ENERGY],
    ];
    expect(await valuesByName(...rows)).toEqual({ Box: { powerW: -1200, energyKwh: 500 } });
  });

  test('the clamps of a meter that also has a relay', async () => {
    const rows = [
      ['switch.box', 'off'],
      ['sensor.box_power_house', '900', POWER],
      ['sensor.box_power_barn', '70', POWER],
    ];
    expect(await valuesByName(...rows)).toEqual({
      Box: { on: false },
      'Box house': { powerW: 900 },
      'Box barn': { powerW: 70 },
    });
  });

  test('each door of an alarm panel', async () => {
    const rows = ['front', 'back'].map((door) => [
      `binary_sensor.box_${door}`,
      door === 'back' ? 'on' : 'off',
      { device_class: 'door' },
    ]);
    expect(await valuesByName(...rows)).toEqual({ Box: { open: false }, 'Box back': { open: true } });
  });

  test('not a speaker’s settings, nor what the owner has hidden', async () => {
    const rows = [
      ['media_player.box', 'idle'],
      ['switch.box_loudness', 'on', {}, { translation_key: 'loudness' }],
      ['light.box_ring', 'on', {}, { hidden_by: 'user' }],
    ];
    expect(await valuesByName(...rows)).toEqual({});
  });

  test('rain is no leak', async () => {
    const row = ['binary_sensor.box_pluie', 'on', { device_class: 'moisture' }, { translation_key: 'rain_sensor' }];
    expect(await valuesByName(row)).toEqual({ Box: { reading: true } });
  });

  test('a hub with 1,500 entities lists its 75 devices, and pushes only those in use', async () => {
    const entities = Array.from({ length: 75 }, (_, at) =>
      hubDevice(
        `Plug ${at}`,
        'Hall',
        [`switch.plug_${at}`, 'on'],
        [`sensor.plug_${at}_power`, '5', POWER],
        ...['voltage', 'current', 'frequency'].map((name) => [
          `sensor.plug_${at}_${name}`,
          '1',
          { device_class: name },
        ]),
        ...['update', 'button', 'select', 'number', 'event'].map((domain) => [`${domain}.plug_${at}`, 'off']),
        ...Array.from({ length: 10 }, (__, n) => [
          `switch.plug_${at}_option_${n}`,
          'on',
          {},
          { entity_category: 'config' },
        ]),
      ),
    ).flat();
    const { hub, driver, list, devices } = await connectHub({ entities });
    expect([entities.length, list.length, new Set(list.map(({ fingerprint }) => fingerprint)).size]).toEqual([
      1500, 75, 75,
    ]);

    watch(driver, []);
    watch(driver, [devices['Plug 7']]);
    await pass(0);
    const subscriptions = hub.received.filter(({ type }) => type === 'subscribe_entities');
    expect(subscriptions.map((each) => each.entity_ids)).toEqual([['switch.plug_7', 'sensor.plug_7_power']]);
  });
});

describe('when the hub’s entities change', () => {
  test('a renamed light stays online, and its old name leads to no other', async () => {
    const { hub, driver, devices } = await connectHub();
    const lamp = devices['Reading lamp'];
    const heard = watch(driver, [lamp]);
    await pass(0);
    hub.rename('light.reading_lamp', 'light.sofa');
    hub.rename('light.kitchen_spots', 'light.reading_lamp');
    await pass(0);
    await settled(driver.send(lamp, 'brightness', 20));
    await pass(1_000);

    expect(hub.calls).toEqual([['light.turn_on', 'light.sofa', { brightness_pct: 20 }]]);
    expect(heard.reports.every(({ values }) => values.on)).toBe(true);
    expect(heard.last().values.brightness).toBe(20);
    expect(await settled(driver.listDevices())).toContainEqual(
      expect.objectContaining({ name: lamp.name, fingerprint: lamp.fingerprint }),
    );
  });

  test('a vanished one is offline and refuses commands until it is back, while the others go on', async () => {
    const { hub, driver, devices } = await connectHub();
    const { Kettle: kettle, Radiator: radiator } = devices;
    const heard = watch(driver, [kettle, radiator]);
    const entity = hub.get('switch.kettle');
    await pass(0);
    hub.remove('switch.kettle');
    hub.set('climate.radiator', 'off');
    await pass(1_000);
    expect([heard.last(kettle).reachable, heard.last(radiator).values.mode]).toEqual([false, 'off']);
    await expect(settled(driver.send(kettle, 'on', true))).rejects.toMatchObject({ code: 'missing' });

    hub.add(entity);
    await pass(1_000);
    expect(heard.last(kettle)).toMatchObject({ reachable: true, values: { on: false, energyKwh: 41.2 } });
  });

  test('a reading that turns unknown or impossible is left out, not zero', async () => {
    const { hub, driver, devices } = await connectHub();
    hub.set('sensor.kettle_power', 'unavailable');
    hub.set('sensor.kettle_energy', ' ');
    hub.set('sensor.back_door_battery', '255');
    expect((await settled(driver.readState(devices.Kettle))).values).toEqual({ on: false });
    expect((await settled(driver.readState(devices['Back door']))).values).toEqual({ open: false });
  });

  test('an odd entity never breaks the others, and what is listed can be stored', async () => {
    const samples = sampleEntities();
    const names = [
      ...new Set(samples.flatMap(({ attributes }) => Object.keys(attributes))),
      'rgb_color',
      'target_temp_step',
    ];
    const oddEntity = fc
      .tuple(
        fc.constantFrom(...samples),
        fc.option(fc.jsonValue()),
        fc.dictionary(fc.constantFrom(...names), fc.jsonValue()),
      )
      .map(([like, state, attributes]) => ({
        entity_id: `${like.entity_id}_odd`,
        state: state ?? like.state,
        attributes: { ...like.attributes, ...attributes },
      }));
    const check = async (odd) => {
      const { driver, list } = await connectHub({ entities: [...samples, ...odd] });
      driver.close();
      expect(list.filter(({ handle }) => !handle.includes('_odd'))).toHaveLength(12);
      for (const { traits, values } of list) {
        dataSchemas.device.shape.traits.parse(traits);
        expect(JSON.parse(JSON.stringify(values))).toEqual(values);
      }
    };
    await fc.assert(fc.asyncProperty(fc.array(oddEntity), check), { seed: 11, numRuns: 80 });
  });
});
