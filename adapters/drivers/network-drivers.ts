import type { DriverDefinition } from '@/services/device-driver';

import type { Network } from '../network/network';

/** The drivers that need only a network, and so run on a phone, in a browser and in Node. */
export function networkDrivers(_network: Network): DriverDefinition[] {
  return [];
}
