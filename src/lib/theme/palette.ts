const constant = {
  accent: '#A3E635',
  /** Glyphs and text on lime and on a kind's tint. */
  onAccent: '#1B1B1B',
  white: '#FFFFFF',
  black: '#000000',
  /** Under white text on a picture. */
  scrim: '#000000B3',
  alarm: '#DC2626',
  star: '#F59E0B',
  tintLight: '#FBBF24',
  tintThermostat: '#FB923C',
  tintShutter: '#A5B4FC',
  tintPlug: '#A3E635',
  tintSensor: '#5EEAD4',
  tintCamera: '#FDA4AF',
  tintIrrigation: '#38BDF8',
  tintMower: '#4ADE80',
  tintSpa: '#22D3EE',
  tintEnergy: '#FDE047',
};

const light = {
  ...constant,
  page: '#F9FAFB',
  card: '#FFFFFF',
  /** Opaque, for what floats above content: sheets, bars and round buttons. */
  raised: '#FFFFFF',
  sunken: '#EEF0F2',
  hairline: '#E8EAED',
  /** The dashed edge of what is offline. */
  dashed: '#8A9099',
  ink: '#1B1B1B',
  onInk: '#FFFFFF',
  quiet: '#565D69',
  /** Quiet text that sits on the sky. */
  quietOnSky: '#4B525D',
  green: '#3F6212',
  danger: '#B91C1C',
  dangerFill: '#FEE2E2',
  warning: '#92400E',
  warningFill: '#FEF3C7',
  skyGlow: '#B1EF86',
  skyHaze: '#69DCFE',
  demoBar: '#CFF2B5',
  land: '#E4EFD2',
  lawn: '#D3E8B4',
  tree: '#9CCB74',
  terrace: '#EADFCB',
  pool: '#9ADAF5',
  bed: '#D6C1A3',
  drive: '#DEE0E3',
  room: '#FFFFFF',
  outerWall: '#2B2F36',
  innerWall: '#8A9099',
};

export type Palette = typeof light;
export type ColorRole = keyof Palette;
export type Scheme = 'light' | 'dark';

const dark: Palette = {
  ...constant,
  page: '#09090B',
  card: '#FFFFFF0F',
  raised: '#1C1C1F',
  sunken: '#FFFFFF14',
  hairline: '#292929',
  dashed: '#6B707A',
  ink: '#FAFAFA',
  onInk: '#1B1B1B',
  quiet: '#B0B0B0',
  quietOnSky: '#C9C9C9',
  green: '#A3E635',
  danger: '#FCA5A5',
  dangerFill: '#451A1A',
  warning: '#FCD34D',
  warningFill: '#3B2A0B',
  skyGlow: '#B0FE42',
  skyHaze: '#09090B',
  demoBar: '#2A3A15',
  land: '#121A10',
  lawn: '#172512',
  tree: '#23401C',
  terrace: '#27221A',
  pool: '#0F4660',
  bed: '#2B2117',
  drive: '#1E2024',
  room: '#1B1C20',
  outerWall: '#D9DCE1',
  innerWall: '#5C616B',
};

export const PALETTES: Record<Scheme, Palette> = { light, dark };

/** A `#rrggbb` colour at an opacity from 0 to 1. */
export function withAlpha(color: string, opacity: number): string {
  'worklet';
  const alpha = Math.round(Math.min(1, Math.max(0, opacity)) * 255);
  return `${color.slice(0, 7)}${alpha.toString(16).padStart(2, '0')}`;
}
