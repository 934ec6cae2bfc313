import type { Services } from '@/services/services';

import { demo } from '../demo';
import { createBilling } from './billing';
import { createCarScreen } from './car';
import { createCloud } from './cloud';
import { nativeDrivers } from './drivers/native-drivers';
import { networkDrivers } from './drivers/network-drivers';
import { createNetwork } from './network';
import { createNotifier } from './notifier';
import { createPermissions } from './permissions';
import { platform } from './platform';
import { secretStore } from './secret-store';
import { createHomeWidgets } from './widgets';

export function realServices(): Services {
  return {
    ...platform,
    secrets: secretStore,
    drivers: [...networkDrivers(createNetwork(platform.connectivity)), ...nativeDrivers()],
    permissions: createPermissions(),
    billing: createBilling(),
    notifier: createNotifier(),
    widgets: createHomeWidgets(),
    car: createCarScreen(),
    cloud: createCloud(),
    demo,
  };
}
