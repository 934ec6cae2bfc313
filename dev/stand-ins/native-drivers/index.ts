import type { DriverDefinition } from '@/services/device-driver';

export function standInNativeDrivers(): DriverDefinition[] {
  return [];
}
