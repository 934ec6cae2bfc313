import type { DriverDefinition } from '@/services/device-driver';

import { appleHomeDriver } from './apple-home';
import { phoneHomeKit } from './apple-home/phone-home-kit';
import { bthomeDriver } from './bthome';
import { phoneRadio } from './bthome/phone-radio';

/** The drivers that need a phone's radio or frameworks. */
export function nativeDrivers(): DriverDefinition[] {
  const homeKit = phoneHomeKit();
  return [bthomeDriver(phoneRadio), ...(homeKit ? [appleHomeDriver(homeKit)] : [])];
}
