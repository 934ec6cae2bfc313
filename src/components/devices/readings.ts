import type { Controllable, DeviceValues, Reading } from '@/domain/devices/capabilities';
import { rankedReadings } from '@/domain/devices/condition';
import { i18n } from '@/lib/i18n';

import { controlName, describeValue } from '../controls/words';

const LOW_BATTERY = 15;

/** The readings that have a value, in words. */
export function knownReadings(
  device: Controllable,
  values: DeviceValues,
): { name: Reading; caption: string; figure: string }[] {
  return rankedReadings(device).flatMap((name) => {
    const value = values[name];
    if (value === undefined) return [];
    const isLow = name === 'battery' && Number(value) <= LOW_BATTERY;
    const caption = isLow ? i18n.t('devices.status.lowBattery') : controlName(name, device);
    return { name, caption, figure: describeValue(device, name, value) };
  });
}
