import type { DriverDefinition } from '@/services/device-driver';

import { appleHomeDriver } from '../../../adapters/drivers/apple-home';
import { bthomeDriver } from '../../../adapters/drivers/bthome';
import { createSwitches, expose } from '../../switches';
import { permissionSwitches } from '../permissions';
import { sampleAccessories } from './accessories';
import { standInHomeKit } from './home-kit';
import { type Airwaves, SENDERS, standInRadio } from './radio';

export const nativeSwitches = createSwitches('native-drivers', {
  radioOn: true,
  sensorsNearby: true,
  homeSilent: false,
});

function airwaves(): Airwaves {
  const { radioOn, sensorsNearby } = nativeSwitches.getState();
  const state = !permissionSwitches.getState().bluetooth ? 'denied' : radioOn ? 'on' : 'off';
  return { state, senders: sensorsNearby ? SENDERS : [] };
}

/** The real Bluetooth and Apple Home drivers, over a radio and a HomeKit in memory. */
export function standInNativeDrivers(): DriverDefinition[] {
  const homeKit = standInHomeKit(sampleAccessories(), () => ({
    authorized: permissionSwitches.getState().homeFramework,
    silent: nativeSwitches.getState().homeSilent,
  }));
  expose('native', { switches: nativeSwitches, homeKit });
  return [bthomeDriver(standInRadio(airwaves)), appleHomeDriver(homeKit)];
}
