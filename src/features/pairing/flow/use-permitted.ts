import type { Integration } from '@domaplan/records';

import { useHome, useSession } from '@/stores/hooks';

import { driversOf, type Step } from './steps';

/** Asks for an integration's permission, and gives the step to show: the wanted one, or the explanation. */
export function usePermitted(): (integration: Integration, next: Step) => Promise<Step> {
  const { permissions } = useSession().services;
  const { drivers } = useHome();
  return async (integration, next) => {
    if (integration === 'vendorCloud' || driversOf(drivers, integration).every(({ simulated }) => simulated))
      return next;
    return (await permissions.request(integration)) ? next : { name: 'refused', permission: integration, next };
  };
}
