import { PALETTES, type Scheme } from './palette';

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

export const DIAL_GRADIENTS = {
  heat: ['#FCC14D', '#FB7C32'],
  cool: ['#7DE3FC', '#3B9BF6'],
} as const satisfies Record<string, Gradient>;

/** Sent to lamps as they are, so each is at full strength. */
export const LAMP_SWATCHES = ['#ff6b6b', '#ffab5c', '#7dff8f', '#66b3ff', '#c286ff', '#ff8ad1'] as const;

/** White light as it is drawn: stronger than life, so that it shows on a white room. */
export const WHITES = [
  { kelvin: 2700, color: tintLight },
  { kelvin: 4500, color: '#FDE68A' },
  { kelvin: 6500, color: '#9BD3FB' },
] as const;

const sceneByDay = {
  wall: '#E6EAF3',
  wallLow: '#D5DBEA',
  floor: '#DCC9AB',
  floorLow: '#CDB591',
  sky: '#A9DDFA',
  skyLow: '#EAF8FF',
  sun: '#FFE486',
  cloud: '#FFFFFFE0',
  star: '#FFFFFF00',
  hill: '#C3E3AB',
  grass: '#A3D67D',
  grassLow: '#7FC257',
  leaf: '#5DA848',
  leafLight: '#7CBF5E',
  soil: '#8F6B4A',
  wood: '#CE9F6C',
  woodDark: '#A57748',
  body: '#FFFFFF',
  bodyShade: '#D8DDE7',
  metal: '#2B2F36',
  metalLight: '#555C68',
  fabric: '#8F9BBE',
  fabricLight: '#AAB5D3',
  slat: '#C9D2FD',
  slatShade: '#9AA9F5',
  water: '#8BE3FA',
  waterDeep: '#22B3E0',
  spray: '#1FA5E8',
  shadow: '#1B1B1B24',
  /** Laid over a room whose lamp is off. */
  dusk: '#1B234026',
};

export type SceneColors = typeof sceneByDay;

/** For the pictures that lead a device's detail: a day scene in light, and a night scene in dark. */
export const SCENE_COLORS: Record<Scheme, SceneColors> = {
  light: sceneByDay,
  dark: {
    wall: '#23262F',
    wallLow: '#191B22',
    floor: '#2C261E',
    floorLow: '#1F1B16',
    sky: '#0B1530',
    skyLow: '#24385E',
    sun: '#E9EEF8',
    cloud: '#FFFFFF12',
    star: '#FFFFFFB0',
    hill: '#183324',
    grass: '#214A2A',
    grassLow: '#15331C',
    leaf: '#27603A',
    leafLight: '#357848',
    soil: '#33261A',
    wood: '#6B4D30',
    woodDark: '#48331F',
    body: '#565C69',
    bodyShade: '#3A3F4A',
    metal: '#0E0F13',
    metalLight: '#737B8A',
    fabric: '#343B52',
    fabricLight: '#444C68',
    slat: '#7C88CC',
    slatShade: '#535D9C',
    water: '#3FD2F2',
    waterDeep: '#0B7FB0',
    spray: '#7DD3FC',
    shadow: '#00000059',
    dusk: '#00000040',
  },
};
