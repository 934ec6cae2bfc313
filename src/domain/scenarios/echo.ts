import type { Control, DeviceValues } from '../devices/capabilities';
import { isFulfilled, type Wish } from '../devices/wish';
import { MINUTE_MS } from '../energy/calendar';
import type { Subject } from './trigger';

/** What else changes when a control is set. */
const SIDE_EFFECTS: Record<Control, readonly Subject[]> = {
  on: ['brightness', 'powerW', 'activity', 'mode'],
  heat: ['powerW', 'activity', 'mode'],
  brightness: ['on', 'powerW'],
  warmth: ['on', 'brightness', 'powerW'],
  color: ['on', 'brightness', 'powerW'],
  targetTemperature: ['activity'],
  mode: ['on', 'heat', 'activity', 'targetTemperature'],
  position: ['open', 'activity', 'powerW'],
  move: ['position', 'open', 'activity', 'powerW'],
  runMinutes: ['on', 'powerW'],
  mow: ['activity'],
};

const SLOW_CONTROLS: readonly Control[] = ['position', 'move', 'mow'];

/** How long after a command its effects may still come in. */
export function echoTime({ control }: Wish): number {
  return SLOW_CONTROLS.includes(control) ? 3 * MINUTE_MS : MINUTE_MS / 2;
}

/** Whether a device is at the wish or on its way there. Some shutters show that only by their position. */
export function isObeying(wish: Wish, before: DeviceValues, after: DeviceValues): boolean {
  if (isFulfilled(wish, after)) return true;
  if (before.position === undefined || after.position === undefined || before.position === after.position) return false;
  return isFulfilled(wish, { ...after, activity: after.position > before.position ? 'opening' : 'closing' });
}

export function affects({ control }: Wish, subject: Subject): boolean {
  return control === subject || SIDE_EFFECTS[control].includes(subject);
}
