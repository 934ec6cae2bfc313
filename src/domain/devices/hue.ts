import { WHITES } from '@/lib/theme/devices-colors';

import type { DeviceValues } from './capabilities';

const channelsOf = (color: string): number[] => [1, 3, 5].map((at) => parseInt(color.slice(at, at + 2), 16) / 255);

const colorOf = (channels: number[]): string =>
  `#${channels
    .map((level) =>
      Math.round(level * 255)
        .toString(16)
        .padStart(2, '0'),
    )
    .join('')}`;

/** The `#rrggbb` of a hue in degrees, at full strength. */
export function colorOfHue(hue: number): string {
  const sectors = [5, 3, 1].map((offset) => (offset + hue / 60) % 6);
  return colorOf(sectors.map((sector) => 1 - Math.max(0, Math.min(sector, 4 - sector, 1))));
}

/** The `#rrggbb` that a lamp's light is drawn in. */
export function lampColor({ color, warmth = 2700 }: DeviceValues): string {
  if (color !== undefined) return color;
  const [warm, neutral, cool] = WHITES;
  const [from, to] = warmth < neutral.kelvin ? [warm, neutral] : [neutral, cool];
  const share = Math.min(1, Math.max(0, (warmth - from.kelvin) / (to.kelvin - from.kelvin)));
  const ends = channelsOf(to.color);
  return colorOf(channelsOf(from.color).map((start, at) => start + share * ((ends[at] ?? start) - start)));
}

/** In degrees, from 0 up to 360. Undefined for white and greys. */
export function hueOf(color: string): number | undefined {
  const [red = 0, green = 0, blue = 0] = channelsOf(color);
  const top = Math.max(red, green, blue);
  const spread = top - Math.min(red, green, blue);
  if (!(spread > 0.1 * top)) return undefined;
  const sector =
    top === red ? (green - blue) / spread : top === green ? 2 + (blue - red) / spread : 4 + (red - green) / spread;
  return Math.round(sector * 60 + 360) % 360;
}

const NAMES_UP_TO = [
  [15, 'red'],
  [42, 'orange'],
  [70, 'yellow'],
  [160, 'green'],
  [195, 'turquoise'],
  [255, 'blue'],
  [295, 'violet'],
  [345, 'pink'],
] as const;

export function hueName(color: string): (typeof NAMES_UP_TO)[number][1] | 'white' {
  const hue = hueOf(color);
  return hue === undefined ? 'white' : (NAMES_UP_TO.find(([limit]) => hue < limit)?.[1] ?? 'red');
}
