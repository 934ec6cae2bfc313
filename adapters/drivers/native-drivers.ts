import type { DriverDefinition } from '@/services/device-driver';

/** The drivers that need a phone's radio or frameworks. */
export function nativeDrivers(): DriverDefinition[] {
  return [];
}
