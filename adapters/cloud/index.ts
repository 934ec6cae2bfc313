import type { Cloud } from '@/services/cloud';

import { releaseSettings } from '../release-settings';
import { platformAccount } from './account';

export function createCloud(): Cloud | null {
  const { syncUrl: url } = releaseSettings;
  const account = platformAccount();
  return url && account ? { account, server: { url, fetch: (...request) => fetch(...request) } } : null;
}
