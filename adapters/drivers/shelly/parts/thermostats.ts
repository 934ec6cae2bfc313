import { asFields, asNumber } from '../../../network/loose';
import { offered } from '../../description';
import { type ReadPart, withRole } from './part';

export const wallThermostat: ReadPart = ({ id, config, status }) => {
  const [mode, working] = config.type === 'cooling' ? (['cool', 'cooling'] as const) : (['heat', 'heating'] as const);
  return {
    kind: 'thermostat',
    capabilities: ['targetTemperature', 'mode', 'temperature', 'activity'],
    traits: { ranges: { targetTemperature: { min: 5, max: 35 } }, options: { mode: ['off', mode] } },
    values: {
      targetTemperature: asNumber(status.target_C),
      temperature: asNumber(status.current_C),
      mode: status.enable ? mode : 'off',
      activity: status.enable && status.output !== Boolean(config.invert_output) ? working : 'idle',
    },
    command: ({ control, value }) => ({
      method: 'Thermostat.SetConfig',
      params: { config: control === 'mode' ? { id, enable: value !== 'off' } : { id, target_C: value } },
    }),
  };
};

/** A BLU TRV, which its gateway may take a minute to reach over Bluetooth. */
export const radiatorValve: ReadPart = ({ id, status }) => ({
  kind: 'thermostat',
  capabilities: ['targetTemperature', 'temperature', 'battery', 'activity'],
  traits: { ranges: { targetTemperature: { min: 4, max: 30 } } },
  values: {
    targetTemperature: asNumber(status.target_C),
    temperature: asNumber(status.current_C),
    battery: asNumber(status.battery),
    activity: asNumber(status.pos) > 0 ? 'heating' : 'idle',
  },
  command: ({ value }) => ({
    method: 'BluTRV.Call',
    params: { id, method: 'Trv.SetTarget', params: { id: 0, target_C: value } },
    isSlow: true,
  }),
});

/** A partner's thermostat is a set of virtual components, led by its target. */
export const partnerThermostat: ReadPart = ({ id, config, status }, unit) => {
  if (config.role !== 'target_temperature' || asFields(asFields(config.meta).ui).unit === '°F') return undefined;
  const [power, temperature, humidity, workingMode] = [
    'enable',
    'current_temperature',
    'current_humidity',
    'working_mode',
  ].map((role) => withRole(unit, role));
  const mode = workingMode?.status.value === 'cool' ? 'cool' : 'heat';
  const range = { min: asNumber(config.min), max: asNumber(config.max) };
  return {
    // The component's own name is "Target temperature".
    name: '',
    kind: 'thermostat',
    capabilities: offered({ targetTemperature: true, mode: !!power, temperature: !!temperature, humidity: !!humidity }),
    traits: {
      ranges: range.min < range.max ? { targetTemperature: range } : undefined,
      options: { mode: ['off', mode] },
    },
    values: {
      targetTemperature: asNumber(status.value),
      mode: power && (power.status.value ? mode : 'off'),
      temperature: asNumber(temperature?.status.value),
      humidity: asNumber(humidity?.status.value),
    },
    command: ({ control, value }) =>
      control === 'mode'
        ? { method: 'Boolean.Set', params: { id: power?.id, value: value !== 'off' } }
        : { method: 'Number.Set', params: { id, value } },
  };
};
