import type { DeviceTraits, Value } from '@domaplan/records';

import { type Activity, type DeviceValues, MODES } from '@/domain/devices/capabilities';

import { asList, asNumber, asText } from '../../../network/loose';
import { offered } from '../../description';
import { type Entity, type HubUnit, type Profile, type ServiceCall, supports, toCelsius } from '../entity';
import { plug } from './light';

const ONE_TARGET = 1;
const HEATER_MODES = 2;
const HEATER_ON_OFF = 8;

function targetRange({ attributes }: Entity, unit: HubUnit): DeviceTraits {
  const [min, max] = [toCelsius(attributes.min_temp, unit), toCelsius(attributes.max_temp, unit)];
  const step = asNumber(attributes.target_temp_step) / (unit === '°F' ? 1.8 : 1);
  return min <= max ? { ranges: { targetTemperature: { min, max, ...(step > 0 && { step }) } } } : {};
}

function temperatures(entity: Entity, unit: HubUnit): DeviceValues {
  const { temperature, current_temperature: current } = entity.attributes;
  return {
    targetTemperature: supports(entity, ONE_TARGET) ? toCelsius(temperature, unit) : undefined,
    temperature: toCelsius(current, unit),
  };
}

/** Thermostats on a °F hub hold whole degrees, and rounding must not leave their range. */
function setTarget({ attributes }: Entity, celsius: Value, unit: HubUnit): ServiceCall {
  const wished = unit === '°F' ? Math.round(Number(celsius) * 1.8 + 32) : Number(celsius);
  const [min, max] = [asNumber(attributes.min_temp), asNumber(attributes.max_temp)];
  const fitted = wished < min ? min : wished > max ? max : wished;
  return { service: 'set_temperature', data: { temperature: Math.abs(fitted - wished) < 1 ? fitted : wished } };
}

function activityOf({ attributes }: Entity): Activity | undefined {
  const action = asText(attributes.hvac_action);
  if (action === 'heating' || action === 'preheating') return 'heating';
  return action === 'cooling' || action === undefined ? action : 'idle';
}

const modesOf = ({ attributes }: Entity): string[] =>
  MODES.filter((mode) => asList(attributes.hvac_modes).includes(mode));

const isHeating = ({ state }: Entity): boolean | undefined => (state === 'unknown' ? undefined : state !== 'off');

export const thermostat: Profile = {
  describe: (entity, unit) => {
    const { state, attributes } = entity;
    const mode = modesOf(entity);
    return {
      kind: 'thermostat',
      capabilities: offered({
        targetTemperature: supports(entity, ONE_TARGET),
        mode: mode.length > 1,
        temperature: 'current_temperature' in attributes || state === 'unavailable',
        humidity: 'current_humidity' in attributes,
        activity: 'hvac_action' in attributes,
      }),
      traits: { ...targetRange(entity, unit), options: { mode } },
      values: {
        ...temperatures(entity, unit),
        mode: MODES.find((each) => each === state),
        humidity: asNumber(attributes.current_humidity),
        activity: activityOf(entity),
      },
    };
  },
  call: (entity, { control, value }, unit) => {
    if (control === 'targetTemperature') return setTarget(entity, value, unit);
    const heatMode = value ? modesOf(entity).find((mode) => mode !== 'off' && mode !== 'cool') : 'off';
    return { service: 'set_hvac_mode', data: { hvac_mode: control === 'heat' ? heatMode : value } };
  },
};

/** The hub has no word for a spa: it is a thermostat whose modes come down to heating or not. */
export const spa: Profile = {
  call: thermostat.call,
  describe: (entity, unit) => {
    const { capabilities, values } = thermostat.describe(entity, unit);
    const switches = capabilities.includes('mode') && modesOf(entity).includes('off');
    return {
      kind: 'spa',
      capabilities: [...offered({ heat: switches }), ...capabilities.filter((each) => each !== 'mode')],
      traits: targetRange(entity, unit),
      values: { ...values, mode: undefined, heat: isHeating(entity) },
    };
  },
};

export const waterHeater: Profile = {
  describe: (entity, unit) => {
    const hasOffMode = supports(entity, HEATER_MODES) && asList(entity.attributes.operation_list).includes('off');
    return {
      kind: 'spa',
      capabilities: offered({
        heat: supports(entity, HEATER_ON_OFF) || hasOffMode,
        targetTemperature: supports(entity, ONE_TARGET),
        temperature: true,
      }),
      traits: { ...targetRange(entity, unit), deviceClass: 'water_heater' },
      values: { heat: isHeating(entity), ...temperatures(entity, unit) },
    };
  },
  call: (entity, wish, unit) => {
    if (wish.control === 'targetTemperature') return setTarget(entity, wish.value, unit);
    if (supports(entity, HEATER_ON_OFF)) return plug.call(entity, wish, unit);
    const mode = wish.value ? asList(entity.attributes.operation_list).find((each) => each !== 'off') : 'off';
    return { service: 'set_operation_mode', data: { operation_mode: mode } };
  },
};
