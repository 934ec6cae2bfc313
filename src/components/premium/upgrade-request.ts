import { createStore } from 'zustand/vanilla';

import type { PremiumFeature } from '@/domain/premium/gate';

/** Where the owner was stopped, if anywhere, and how to carry on from there. */
type UpgradeRequest = { feature?: PremiumFeature; proceed?: () => void };

/** The upgrade sheet shows while there is a request. */
export const upgradeRequest = createStore<UpgradeRequest | null>(() => null);
