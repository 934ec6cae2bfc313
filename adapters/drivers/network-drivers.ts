import type { DriverDefinition } from '@/services/device-driver';

import type { Network } from '../network/network';
import { automowerDriver } from './automower';
import { cameraDriver } from './camera';
import { homeAssistantDriver } from './home-assistant';
import { shellyDriver } from './shelly';

/** The drivers that need only a network, and so run on a phone, in a browser and in Node. */
export function networkDrivers(network: Network): DriverDefinition[] {
  return [homeAssistantDriver(network), shellyDriver(network), cameraDriver(network), automowerDriver(network)];
}
