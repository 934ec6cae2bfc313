import { start } from '@/app/start';
import { secretsIn } from '@/services/secret-store';
import type { Services } from '@/services/services';

import { networkDrivers } from '../adapters/drivers/network-drivers';
import { platform } from '../adapters/platform';
import { demo } from '../demo';
import type * as Page from './page/dev-page';
import { loadSample, type Sample } from './samples';
import { standInBilling } from './stand-ins/billing';
import { standInCarScreen } from './stand-ins/car';
import { standInCloud } from './stand-ins/cloud';
import { localDriver } from './stand-ins/local-driver';
import { standInNativeDrivers } from './stand-ins/native-drivers';
import { standInNetwork } from './stand-ins/network';
import { standInNotifier } from './stand-ins/notifier';
import { standInPermissions } from './stand-ins/permissions';
import { standInHomeWidgets } from './stand-ins/widgets';
import { expose } from './switches';

const services: Services = {
  ...platform,
  secrets: secretsIn(platform.openStorage('stand-in-secrets')),
  drivers: [...networkDrivers(standInNetwork(platform.connectivity)), ...standInNativeDrivers(), localDriver],
  permissions: standInPermissions(),
  billing: standInBilling(),
  notifier: standInNotifier(),
  widgets: standInHomeWidgets(),
  car: standInCarScreen(),
  cloud: standInCloud(),
  demo,
};

start(services, (session) => {
  expose('session', session);
  expose('loadSample', (sample: Sample = {}) => loadSample(session.homes.state.getState().owner, sample));
  // The page reaches Skia, which must not be imported before the app has loaded it.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return { dev: (require('./page/dev-page') as typeof Page).DevPage };
});
