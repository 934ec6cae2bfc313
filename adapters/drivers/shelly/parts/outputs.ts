import type { Wish } from '@/domain/devices/wish';

import { asBoolean, asFields, asList, asNumber, type Fields } from '../../../network/loose';
import { hexColor, offered, rgbColor } from '../../description';
import { metered, type Part, type ReadPart, withRole } from './part';

const USUAL_WARMTH = [2700, 6500];
const COVER_METHODS: Record<string, string> = { open: 'Open', stop: 'Stop', close: 'Close' };

/** Every relay has a timer, so any of them can be added as a watering zone. */
export const relay: ReadPart = (component, unit) => {
  const { id, status } = component;
  const system = unit.get('sys');
  if (system?.status.relay_in_thermostat) return undefined;
  const use = asList(asFields(system?.config.ui_data).consumption_types)[id];
  const timerEnd = (asNumber(status.timer_started_at) + asNumber(status.timer_duration)) * 1000;
  const part: Part = {
    kind: /^light/i.test(String(use)) ? 'light' : 'plug',
    capabilities: ['on', 'runMinutes'],
    traits: {},
    values: { on: asBoolean(status.output), runEndsAt: status.output ? Math.round(timerEnd) : undefined },
    command: ({ control, value }) => ({
      method: 'Switch.Set',
      params: control === 'on' ? { id, on: value } : { id, on: true, toggle_after: Number(value) * 60 },
    }),
  };
  return metered(part, component);
};

function lightParams({ control, value }: Wish, hasModes: boolean): Fields {
  if (control === 'warmth') return { on: true, ct: value, ...(hasModes && { mode: 'cct' }) };
  if (control === 'color') return { on: true, rgb: rgbColor(String(value)), ...(hasModes && { mode: 'rgb' }) };
  return control === 'brightness' && value !== 0 ? { on: true, brightness: value } : { on: Boolean(value) };
}

export const light: ReadPart = (component) => {
  const { id, type, status, config } = component;
  const [hasWarmth, hasColor] = [type.endsWith('cct'), type.startsWith('rgb')];
  const [min = NaN, max = NaN] = asList(config.ct_range ?? USUAL_WARMTH).map(asNumber);
  const part: Part = {
    kind: 'light',
    capabilities: offered({ on: true, brightness: true, warmth: hasWarmth, color: hasColor }),
    traits: hasWarmth && min < max ? { ranges: { warmth: { min, max } } } : {},
    values: {
      on: asBoolean(status.output),
      brightness: asNumber(status.brightness),
      warmth: status.mode === 'rgb' ? undefined : asNumber(status.ct),
      color: status.mode === 'cct' ? undefined : hexColor(status.rgb),
    },
    command: (wish) => ({
      method: `${type === 'light' ? 'Light' : type.toUpperCase()}.Set`,
      params: { id, ...lightParams(wish, hasWarmth && hasColor) },
    }),
  };
  return metered(part, component);
};

export const cover: ReadPart = (component) => {
  const { id, status } = component;
  const { state } = status;
  const isCalibrated = status.pos_control === true;
  const part: Part = {
    kind: 'shutter',
    capabilities: offered({ position: isCalibrated, move: true, open: !isCalibrated, activity: true }),
    traits: {},
    values: {
      position: isCalibrated ? asNumber(status.current_pos) : undefined,
      // It also says "stopped" after a power cut, wherever it stands.
      open: isCalibrated || state === 'stopped' ? undefined : state !== 'closed',
      activity: state === 'opening' || state === 'closing' ? state : 'idle',
    },
    command: ({ control, value }) =>
      control === 'position'
        ? { method: 'Cover.GoToPosition', params: { id, pos: value }, isSlow: true }
        : { method: `Cover.${COVER_METHODS[String(value)]}`, params: { id }, isSlow: true },
  };
  return metered(part, component);
};

/** A zone of the FK-06X, which waters for the time that is set on the controller. */
export const wateringZone: ReadPart = ({ id, config, status }, unit) => {
  const role = String(config.role);
  if (!/^zone\d+$/.test(role)) return undefined;
  const run = asFields(asFields(withRole(unit, 'zones_status')?.status.value)[role]);
  const runEndsAt = Math.round(asNumber(run.started_at) + asNumber(run.duration) * 60_000);
  return {
    kind: 'irrigation',
    capabilities: ['on'],
    traits: {},
    values: { on: asBoolean(status.value), runEndsAt: status.value ? runEndsAt : undefined },
    command: ({ value }) => ({ method: 'Boolean.Set', params: { id, value } }),
  };
};
