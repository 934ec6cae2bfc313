import type { Fields } from '../../../adapters/network/loose';
import type { HubEntity } from './hub-entities';

/** The states that follow a call, a second apart. */
type Steps = { state?: string; attributes?: Fields }[];
type Service = (entity: HubEntity, data: Fields) => Steps;

const becomes =
  (...states: string[]): Service =>
  () =>
    states.map((state) => ({ state }));

const lightOff: Service = () => [
  { state: 'off', attributes: { brightness: null, color_mode: null, color_temp_kelvin: null, rgb_color: null } },
];

const lightOn: Service = (entity, data) => {
  const { brightness_pct: percent, color_temp_kelvin: kelvin, rgb_color: rgb } = data;
  if (percent === 0) return lightOff(entity, data);
  const brightness = percent ? Math.round(Number(percent) * 2.55) : (entity.attributes.brightness ?? 255);
  const white = kelvin ? { color_mode: 'color_temp', color_temp_kelvin: kelvin } : {};
  const color = rgb ? { color_mode: 'xy', rgb_color: rgb, color_temp_kelvin: null } : {};
  return [{ state: 'on', attributes: { brightness, ...white, ...color } }];
};

function travel({ attributes, state }: HubEntity, to: number): Steps {
  const from = Number(attributes.current_position ?? (state === 'closed' ? 0 : 100));
  const position = 'current_position' in attributes ? { current_position: to } : {};
  if (to === from) return [];
  return [{ state: to > from ? 'opening' : 'closing' }, { state: to > 0 ? 'open' : 'closed', attributes: position }];
}

const setTemperature: Service = ({ attributes: { min_temp: min, max_temp: max } }, { temperature }) => {
  if (Number(temperature) >= Number(min) && Number(temperature) <= Number(max))
    return [{ attributes: { temperature } }];
  throw new Error(`Validation error: ${temperature} is outside ${min} to ${max}`);
};

export const HUB_SERVICES: Record<string, Service> = {
  'light.turn_on': lightOn,
  'light.turn_off': lightOff,
  'switch.turn_on': becomes('on'),
  'switch.turn_off': becomes('off'),
  'cover.open_cover': (entity) => travel(entity, 100),
  'cover.close_cover': (entity) => travel(entity, 0),
  'cover.set_cover_position': (entity, { position }) => travel(entity, Number(position)),
  'cover.stop_cover': becomes('open'),
  'climate.set_temperature': setTemperature,
  'climate.set_hvac_mode': (_, { hvac_mode: mode }) => [
    { state: String(mode), attributes: { hvac_action: mode === 'heat' ? 'heating' : 'off' } },
  ],
  'valve.open_valve': becomes('opening', 'open'),
  'valve.close_valve': becomes('closing', 'closed'),
  'lawn_mower.start_mowing': becomes('mowing'),
  'lawn_mower.pause': becomes('paused'),
  'lawn_mower.dock': becomes('returning', 'docked'),
  'rainbird.start_irrigation': (_, { duration }) => [
    ...Array(Number(duration) * 60).fill({ state: 'on' }),
    { state: 'off' },
  ],
};
