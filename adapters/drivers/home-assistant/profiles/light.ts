import { asList, asNumber, type Fields } from '../../../network/loose';
import { hexColor, offered, rgbColor } from '../../description';
import { isOn, type Profile } from '../entity';

const COLOR_MODES: unknown[] = ['hs', 'xy', 'rgb', 'rgbw', 'rgbww'];

export const plug: Profile = {
  describe: (entity) => ({ kind: 'plug', capabilities: ['on'], traits: {}, values: { on: isOn(entity) } }),
  call: (_, { value }) => ({ service: value ? 'turn_on' : 'turn_off' }),
};

export const light: Profile = {
  describe: (entity) => {
    const { attributes } = entity;
    const modes = asList(attributes.supported_color_modes);
    const warmth = { min: asNumber(attributes.min_color_temp_kelvin), max: asNumber(attributes.max_color_temp_kelvin) };
    const lit: Fields = isOn(entity) ? attributes : {};
    const level = asNumber(lit.brightness);
    return {
      kind: 'light',
      capabilities: offered({
        on: true,
        brightness: modes.some((mode) => mode !== 'onoff' && mode !== 'unknown'),
        warmth: modes.includes('color_temp'),
        color: modes.some((mode) => COLOR_MODES.includes(mode)),
      }),
      traits: warmth.min < warmth.max ? { ranges: { warmth } } : {},
      values: {
        on: isOn(entity),
        // A lamp at 1 of 255 is lit, so it does not read 0%.
        brightness: level > 0 ? Math.max(1, Math.round(level / 2.55)) : level,
        // The hub works out a colour for white light too, so the mode decides which of the two is real.
        warmth: lit.color_mode === 'color_temp' ? asNumber(lit.color_temp_kelvin) : undefined,
        color: COLOR_MODES.includes(lit.color_mode) ? hexColor(lit.rgb_color) : undefined,
      },
    };
  },
  call: (entity, wish, unit) => {
    const { control, value } = wish;
    if (control === 'brightness') return { service: 'turn_on', data: { brightness_pct: value } };
    if (control === 'warmth') return { service: 'turn_on', data: { color_temp_kelvin: value } };
    if (control === 'color') return { service: 'turn_on', data: { rgb_color: rgbColor(String(value)) } };
    return plug.call(entity, wish, unit);
  },
};
