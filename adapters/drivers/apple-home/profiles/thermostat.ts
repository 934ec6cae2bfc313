import { offered } from '../../description';
import type { Characteristic } from '../home-kit';
import { entryOf, type Profile } from './profile';

const MODES = ['off', 'heat', 'cool', 'auto'];
const ACTIVITIES = ['idle', 'heating', 'cooling'] as const;

function modesOf({ validValues, min = 0, max = MODES.length }: Partial<Characteristic> = {}): string[] {
  return MODES.filter((_, code) => validValues?.includes(code) ?? (code >= min && code <= max));
}

export const thermostat: Profile = {
  describe: ({ targetTemperature, targetMode, currentMode, temperature, humidity, heatingThreshold }) => {
    const { min = 10, max = 38, step } = targetTemperature ?? {};
    const mode = entryOf(MODES, targetMode);
    const keepsToRange = mode === 'auto' && heatingThreshold !== undefined;
    return {
      kind: 'thermostat',
      capabilities: offered({
        targetTemperature: targetTemperature?.writable,
        mode: targetMode?.writable && modesOf(targetMode).length > 1,
        temperature: temperature?.readable,
        humidity: humidity?.readable,
        activity: currentMode?.readable,
      }),
      traits: {
        ranges: { targetTemperature: { min, max, ...(step && { step }) } },
        options: { mode: modesOf(targetMode) },
      },
      values: {
        mode,
        targetTemperature: keepsToRange ? undefined : targetTemperature?.value,
        temperature: temperature?.value,
        humidity: humidity?.value,
        activity: entryOf(ACTIVITIES, currentMode),
      },
    };
  },
  writes: (_, { control, value }) => [
    control === 'mode' ? ['targetMode', MODES.indexOf(String(value))] : ['targetTemperature', Number(value)],
  ],
};
