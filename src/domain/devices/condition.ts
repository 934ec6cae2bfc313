import { type Controllable, type DeviceValues, type Reading, READINGS } from './capabilities';
import type { LiveDevice } from './live-device';
import type { Wish } from './wish';

/** How a marker, card or favorite is drawn. */
export type DeviceLook = 'active' | 'idle' | 'pending' | 'alarm' | 'offline' | 'unlinked';

/** What calls for the owner at once. */
export function alarmOf({ traits }: Controllable, { smoke, leak, reading, activity }: DeviceValues): Reading | null {
  if (smoke) return 'smoke';
  if (leak) return 'leak';
  if (reading === true && (traits.deviceClass === 'co' || traits.deviceClass === 'gas')) return 'reading';
  return activity === 'error' ? 'activity' : null;
}

/** A door contact that also measures its temperature is still a door contact. */
const DEFINING: readonly Reading[] = ['leak', 'smoke', 'open', 'motion', 'reading'];
const RANKED = [...new Set([...DEFINING, ...READINGS])].filter((name) => name !== 'activity');

/** What a device measures, the thing that it is there for first. Its activity is a status, and left out. */
export function rankedReadings({ capabilities = [] }: Partial<Controllable>): Reading[] {
  return RANKED.filter((name) => capabilities.includes(name));
}

export function isTravelling({ activity }: DeviceValues): boolean {
  return activity === 'opening' || activity === 'closing';
}

export function isSwitchedOff({ on, heat, mode }: DeviceValues): boolean {
  return on === false || heat === false || mode === 'off';
}

/** Whether the device is doing something. Values decide, so that it holds whatever kind the owner chose. */
export function isActive(values: DeviceValues): boolean {
  const { on, heat, mode, position, activity, open, motion, reading, powerW, targetTemperature } = values;
  if (values.smoke || values.leak || activity === 'error') return true;
  if (isSwitchedOff(values)) return false;
  if (on || heat || mode !== undefined || targetTemperature !== undefined) return true;
  if (isTravelling(values) || activity === 'mowing' || activity === 'returning') return true;
  if (position !== undefined) return position > 0;
  return Boolean(open || motion || reading === true || powerW);
}

export function lookOf(device: Controllable, { status, values, pending }: LiveDevice): DeviceLook {
  if (status !== 'online') return status;
  if (pending.length > 0) return 'pending';
  if (alarmOf(device, values)) return 'alarm';
  return isActive(values) ? 'active' : 'idle';
}

/** Opening one of these lets people in, so the app asks first. */
export function isEntrance({ traits }: Controllable): boolean {
  return traits.deviceClass === 'garage' || traits.deviceClass === 'gate' || traits.deviceClass === 'door';
}

export function opensEntrance(device: Controllable, { control, value }: Wish, { position = 0 }: DeviceValues): boolean {
  if (!isEntrance(device)) return false;
  return control === 'position' ? Number(value) > position : control === 'move' && value === 'open';
}
