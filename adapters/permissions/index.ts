import { Linking } from 'react-native';
import Zeroconf from 'react-native-zeroconf';

import type { Permission, Permissions } from '@/services/permissions';

import { phoneHomeKit } from '../drivers/apple-home/phone-home-kit';
import { requestBluetooth } from '../drivers/bthome/phone-radio';

let zeroconf: Zeroconf | undefined;

const REQUESTS: Record<Permission, () => Promise<boolean>> = {
  lan: async () => (await (zeroconf ??= new Zeroconf()).checkLocalNetworkAccess()) !== 'denied',
  bluetooth: requestBluetooth,
  homeFramework: async () => (await phoneHomeKit()?.requestAccess()) ?? false,
};

export function createPermissions(): Permissions {
  return {
    // A check that fails is no refusal: the driver then says what is wrong.
    request: (permission) => REQUESTS[permission]().catch(() => true),
    openSettings: () => void Linking.openSettings(),
  };
}
