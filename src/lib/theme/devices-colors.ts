import { PALETTES } from './palette';

export type Gradient = readonly [string, string, ...string[]];

const { tintLight, tintShutter, tintThermostat, tintIrrigation } = PALETTES.light;

export const SLIDER_GRADIENTS = {
  brightness: ['#FDE68A', tintLight],
  position: ['#DDE3FE', tintShutter],
  warmth: ['#FFA53D', '#FFE3B3', '#FFFFFF', '#C4E2FF'],
  targetTemperature: ['#7DD3FC', '#FDE68A', tintThermostat],
  runMinutes: ['#CDEFFE', tintIrrigation],
  color: ['#FF4D4D', '#FFE94D', '#4DE860', '#4DE6F0', '#4D62FF', '#F04DF0', '#FF4D4D'],
} as const satisfies Record<string, Gradient>;

/** Sent to lamps as they are, so each is at full strength. */
export const LAMP_SWATCHES = ['#ff6b6b', '#ffab5c', '#7dff8f', '#66b3ff', '#c286ff', '#ff8ad1'] as const;

/** White light as it is drawn: stronger than life, so that it shows on a white room. */
export const WHITES = [
  { kelvin: 2700, color: tintLight },
  { kelvin: 4500, color: '#FDE68A' },
  { kelvin: 6500, color: '#9BD3FB' },
] as const;
