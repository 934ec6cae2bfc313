import { useStore } from 'zustand';

import { allows, deviceAllowance, FREE_DEVICES, type PremiumFeature, type Standing } from '@/domain/premium/gate';
import { useHome, useHomeView, useSession } from '@/stores/hooks';

import { upgradeRequest } from './upgrade-request';

function useStanding(): Standing {
  const { entitlement, homes } = useSession();
  const home = useHome();
  return {
    premium: useStore(entitlement.state, (state) => state.premium),
    isDemo: useStore(homes.state, (state) => state.owner !== home),
    deviceCount: useHomeView((view) => Math.min(view.devices.length, FREE_DEVICES)),
  };
}

export function useAllows(feature: PremiumFeature): boolean {
  return allows(feature, useStanding());
}

/** How many more devices may be added to the home that is showing. */
export function useDeviceAllowance(): number {
  return deviceAllowance(useStanding());
}

/** Proceeds at once where the feature is allowed, and else after a purchase in the upgrade sheet. */
export function usePremiumGate(): (feature: PremiumFeature, proceed: () => void) => void {
  const standing = useStanding();
  return (feature, proceed) => {
    if (allows(feature, standing)) proceed();
    else openUpgrade(feature, proceed);
  };
}

function openUpgrade(feature?: PremiumFeature, proceed?: () => void): void {
  upgradeRequest.setState({ feature, proceed }, true);
}

/** With a feature, the sheet leads with it. `proceed` runs after a purchase. */
export function useOpenUpgrade(): typeof openUpgrade {
  return openUpgrade;
}
