import type { Device, Shortcut } from '@domaplan/records';

import type { Change } from '../records/change';
import { toggleShortcut } from '../records/shortcuts';
import { type Capability, type Controllable, offeredControls } from './capabilities';
import { rankedReadings } from './condition';

/** What can be starred, the main one first. A device with no control is starred for what it shows. */
export function starrable(device: Controllable): Capability[] {
  const controls = offeredControls(device);
  if (device.capabilities.includes('liveView')) return ['liveView', ...controls];
  return controls.length > 0 ? controls : rankedReadings(device).slice(0, 1);
}

/** The device's own star: it adds the main control, or takes out every favorite of the device. */
export function toggleStar(favorites: readonly Shortcut[], device: Device): Change[] {
  const own = favorites.filter((favorite) => favorite.deviceId === device.id);
  if (own.length > 0) return own.map(({ id }) => ({ type: 'favorite', id, fields: null }));
  const [main] = starrable(device);
  return main ? toggleShortcut('favorite', favorites, device, main) : [];
}
