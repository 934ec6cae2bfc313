import type { Device } from '@domaplan/records';

import type { LiveDevice } from '@/domain/devices/live-device';
import { useLanguage } from '@/lib/i18n';
import { useDevice, useLiveDevice } from '@/stores/hooks';

import { describeDevice, type DeviceDescription } from './kinds';

export type Described = DeviceDescription & { device: Device; live: LiveDevice };

/** A device with its state and words. Null once it has been deleted. */
export function useDescribed(deviceId: string): Described | null {
  useLanguage();
  const device = useDevice(deviceId);
  const live = useLiveDevice(deviceId);
  return device ? { ...describeDevice(device, live), device, live } : null;
}
