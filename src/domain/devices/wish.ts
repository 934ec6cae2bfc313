import type { Value } from '@domaplan/records';

import {
  type Control,
  type Controllable,
  controlOptions,
  controlRange,
  type DeviceValues,
  fitToRange,
  isNumericControl,
  offeredControls,
} from './capabilities';

/** What the owner asked a device to do. */
export type Wish = { control: Control; value: Value };

/** Devices round: 1% comes back as 3/255, kelvin as mireds, and °C as whole °F. */
const TOLERANCE = { brightness: 1, warmth: 100, targetTemperature: 0.3, position: 2, colorChannel: 0.16 };

/** The wish as this device can take it, or null when it has no such control or choice. */
export function fitWish(device: Controllable, { control, value }: Wish): Wish | null {
  if (!offeredControls(device).includes(control)) return null;
  if (isNumericControl(control)) {
    return Number.isFinite(value) ? { control, value: fitToRange(Number(value), controlRange(device, control)) } : null;
  }
  if (control === 'on' || control === 'heat') return typeof value === 'boolean' ? { control, value } : null;
  const text = String(value);
  const isValid = control === 'color' ? /^#[\da-f]{6}$/i.test(text) : controlOptions(device, control).includes(text);
  return isValid ? { control, value } : null;
}

/** What to show while the wish is pending. */
export function wishedValues({ control, value }: Wish): DeviceValues {
  switch (control) {
    case 'move':
    case 'mow':
      return {};
    case 'brightness':
    case 'runMinutes':
      return { [control]: value, on: value !== 0 };
    case 'warmth':
      return { warmth: Number(value), color: undefined };
    default:
      return { [control]: value };
  }
}

function isNear(reported: number | undefined, wished: Value, tolerance: number): boolean {
  return reported !== undefined && Math.abs(reported - Number(wished)) <= tolerance;
}

/** Lamps report a colour at full strength, since brightness is a control of its own. */
function hueChannels(color: string): number[] {
  const channels = [1, 3, 5].map((at) => parseInt(color.slice(at, at + 2), 16));
  return channels.map((channel) => channel / Math.max(1, ...channels));
}

function isSameHue(reported: string | undefined, wished: string): boolean {
  if (reported === undefined) return false;
  const channels = hueChannels(reported);
  return hueChannels(wished).every((channel, at) => isNear(channels[at], channel, TOLERANCE.colorChannel));
}

function isAtOrHeadingFor(target: number, { position, activity, open }: DeviceValues): boolean {
  const at = position ?? (open === undefined ? undefined : Number(open) * 100);
  if (activity === 'opening') return target > 0 && target >= (position ?? 0);
  if (activity === 'closing') return target < 100 && target <= (position ?? 100);
  return isNear(at, target, TOLERANCE.position);
}

const MOWER_ANSWERS: Record<string, readonly (string | undefined)[]> = {
  start: ['mowing'],
  pause: ['paused'],
  dock: ['returning', 'docked', 'charging'],
};

/** Whether these values confirm the wish. A slow device confirms by setting off. */
export function isFulfilled({ control, value }: Wish, values: DeviceValues): boolean {
  switch (control) {
    case 'brightness':
      if (values.on === false) return value === 0;
      return isNear(values.brightness, value, TOLERANCE.brightness);
    case 'warmth':
    case 'targetTemperature':
      return isNear(values[control], value, TOLERANCE[control]);
    case 'color':
      return isSameHue(values.color, String(value));
    case 'position':
      return isAtOrHeadingFor(Number(value), values);
    case 'move':
      if (value === 'stop') return values.activity !== 'opening' && values.activity !== 'closing';
      return isAtOrHeadingFor(value === 'open' ? 100 : 0, values);
    case 'runMinutes':
      return values.on === true;
    case 'mow':
      return MOWER_ANSWERS[String(value)]?.includes(values.activity) ?? false;
    default:
      return values[control] === value;
  }
}

const RIVALS: Partial<Record<Control, Control>> = {
  position: 'move',
  move: 'position',
  warmth: 'color',
  color: 'warmth',
};
const NEED_POWER: readonly Control[] = ['on', 'brightness', 'warmth', 'color', 'runMinutes', 'mode'];

function switchesOff({ value }: Wish): boolean {
  return value === false || value === 0 || value === 'off';
}

/** Whether a later wish on another control leaves the earlier one with no way to come true. */
export function overrides(later: Wish, earlier: Wish): boolean {
  if (RIVALS[later.control] === earlier.control) return true;
  const sharePower = NEED_POWER.includes(later.control) && NEED_POWER.includes(earlier.control);
  return sharePower && switchesOff(later) !== switchesOff(earlier);
}
