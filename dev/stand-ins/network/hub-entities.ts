import type { Fields } from '../../../adapters/network/loose';

export type HubEntity = {
  entity_id: string;
  state: string;
  attributes: Fields;
  /** Names, from which the hub's device and area registries are made. */
  device?: string;
  area?: string;
  /** More fields of its registry entry; null for an entity that has none. */
  registry?: Fields | null;
};

const sensor = (deviceClass: string, unit: string, stateClass = 'measurement'): Fields => ({
  device_class: deviceClass,
  unit_of_measurement: unit,
  state_class: stateClass,
});

const DIAGNOSTIC = { entity_category: 'diagnostic' };
const POWER = sensor('power', 'W');
const ENERGY = sensor('energy', 'kWh', 'total_increasing');
const BATTERY = sensor('battery', '%');
const COLOR_LAMP = {
  supported_color_modes: ['color_temp', 'xy'],
  min_color_temp_kelvin: 2202,
  max_color_temp_kelvin: 6500,
  color_mode: 'color_temp',
  color_temp_kelvin: 2700,
  brightness: 204,
};
const heater = (current: number, target: number, min: number, max: number): Fields => ({
  hvac_modes: ['off', 'heat'],
  hvac_action: 'heating',
  current_temperature: current,
  temperature: target,
  min_temp: min,
  max_temp: max,
  supported_features: 385,
});

type Row = [id: string, state: string, attributes?: Fields, registry?: Fields];

/** The entities of one device. The hub names each after the device, as Home Assistant does. */
export function hubDevice(device: string, area: string | undefined, ...rows: Row[]): HubEntity[] {
  return rows.map(([id, state, attributes, registry], at) => {
    const name = at === 0 ? device : `${device} ${id.split('_').at(-1)}`;
    return { entity_id: id, state, attributes: { friendly_name: name, ...attributes }, device, area, registry };
  });
}

/** A small home with a device of every kind. */
export function sampleEntities(): HubEntity[] {
  return [
    hubDevice('Reading lamp', 'Living room', ['light.reading_lamp', 'on', COLOR_LAMP]),
    hubDevice('Kitchen spots', 'Kitchen', ['light.kitchen_spots', 'off', { supported_color_modes: ['brightness'] }]),
    hubDevice('Radiator', 'Living room', ['climate.radiator', 'heat', heater(19.5, 21, 7, 28)]),
    hubDevice('Bedroom blind', 'Bedroom', [
      'cover.bedroom_blind',
      'open',
      { device_class: 'shutter', current_position: 60, supported_features: 15 },
    ]),
    hubDevice('Garage door', 'Garage', [
      'cover.garage_door',
      'closed',
      { device_class: 'garage', supported_features: 3 },
    ]),
    hubDevice(
      'Kettle',
      'Kitchen',
      ['switch.kettle', 'off', { device_class: 'outlet' }],
      ['sensor.kettle_power', '0', POWER],
      ['sensor.kettle_energy', '41.2', ENERGY],
      ['switch.kettle_led', 'on', {}, { entity_category: 'config' }],
    ),
    hubDevice(
      'Back door',
      'Kitchen',
      ['binary_sensor.back_door', 'off', { device_class: 'door' }],
      ['sensor.back_door_battery', '87', BATTERY, DIAGNOSTIC],
      ['sensor.back_door_signal', '-61', sensor('signal_strength', 'dBm'), DIAGNOSTIC],
    ),
    hubDevice('Porch camera', 'Garden', ['camera.porch', 'idle']),
    hubDevice('Vegetable patch', 'Garden', ['switch.vegetable_patch', 'off', { zone: 1 }, { platform: 'rainbird' }]),
    hubDevice(
      'Lawn robot',
      'Garden',
      ['lawn_mower.lawn_robot', 'docked', { supported_features: 7 }],
      ['sensor.lawn_robot_battery', '96', BATTERY],
    ),
    hubDevice('Hot tub', 'Terrace', ['climate.hot_tub', 'heat', heater(36, 38, 26, 40), { platform: 'balboa' }]),
    hubDevice(
      'House meter',
      'Garage',
      ['sensor.house_meter_power', '640', POWER],
      ['sensor.house_meter_energy', '8214.6', ENERGY],
    ),
    [{ entity_id: 'sun.sun', state: 'above_horizon', attributes: {}, registry: null }],
  ].flat();
}
