import { colorOfHue, hueOf } from '@/domain/devices/hue';

import { hexColor, offered, rgbColor } from '../../description';
import { flagOf, type Profile, type Write } from './profile';

/** Kelvin from mireds, and mireds from kelvin. */
const reciprocal = (value = NaN): number => Math.round(1_000_000 / value);

function colorOf(hue: number | undefined, saturation = NaN): string | undefined {
  if (hue === undefined) return undefined;
  return hexColor(rgbColor(colorOfHue(hue)).map((pure) => 255 - ((255 - pure) * saturation) / 100));
}

function colorWrites(color: string): Write[] {
  const hue = hueOf(color);
  if (hue === undefined) return [['saturation', 0]];
  const channels = rgbColor(color);
  return [
    ['hue', hue],
    ['saturation', 100 * (1 - Math.min(...channels) / Math.max(...channels))],
  ];
}

export const outlet: Profile = {
  describe: ({ on }) => ({
    kind: 'plug',
    capabilities: offered({ on: on?.writable }),
    traits: {},
    values: { on: flagOf(on) },
  }),
  writes: (_, { value }) => [['on', Number(value)]],
};

export const light: Profile = {
  describe: ({ on, brightness, mireds, hue, saturation }) => {
    // HomeKit has no colour mode, so a lamp that can do both shows white when it has no saturation.
    const isWhite = mireds !== undefined && !saturation?.value;
    return {
      kind: 'light',
      capabilities: offered({
        on: on?.writable,
        brightness: brightness?.writable,
        warmth: mireds?.writable,
        color: hue?.writable && saturation?.writable,
      }),
      traits:
        mireds?.min && mireds.max
          ? { ranges: { warmth: { min: reciprocal(mireds.max), max: reciprocal(mireds.min) } } }
          : {},
      values: {
        on: flagOf(on),
        brightness: brightness?.value,
        ...(isWhite ? { warmth: reciprocal(mireds.value) } : { color: colorOf(hue?.value, saturation?.value) }),
      },
    };
  },
  writes: ({ on, saturation }, { control, value }) => {
    if (control === 'on' || value === 0) return [['on', Number(value)]];
    const switchOn: Write[] = flagOf(on) ? [] : [['on', 1]];
    if (control === 'brightness') return [...switchOn, ['brightness', Number(value)]];
    if (control === 'color') return [...switchOn, ...colorWrites(String(value))];
    const toWhite: Write[] = saturation?.value ? [['saturation', 0]] : [];
    return [...switchOn, ...toWhite, ['mireds', reciprocal(Number(value))]];
  },
};
