import type { DriverDefinition } from '@/services/device-driver';

import type { Network } from '../network/network';
import { cameraDriver } from './camera';
import { homeAssistantDriver } from './home-assistant';

/** The drivers that need only a network, and so run on a phone, in a browser and in Node. */
export function networkDrivers(network: Network): DriverDefinition[] {
  return [homeAssistantDriver(network), cameraDriver(network)];
}
