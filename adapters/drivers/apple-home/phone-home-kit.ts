import { requireOptionalNativeModule } from 'expo';

import { releaseSettings } from '../../release-settings';
import type { HomeKit } from './home-kit';

/** Null on Android, and in a build that leaves Apple Home out. */
export function phoneHomeKit(): HomeKit | null {
  return releaseSettings.appleHome ? requireOptionalNativeModule<HomeKit>('DomaplanHomeKit') : null;
}
