import { showToast } from '@/components/ui/toast';
import type { Permission, Permissions } from '@/services/permissions';

import { createSwitches, expose } from '../../switches';

/** What the owner answers to each prompt. */
export const permissionSwitches = createSwitches<Record<Permission, boolean>>('permissions', {
  lan: true,
  bluetooth: true,
  homeFramework: true,
});

export function standInPermissions(): Permissions {
  const seen = expose('permissions', {
    switches: permissionSwitches,
    requested: [] as Permission[],
    settingsOpened: 0,
  });
  return {
    request: async (permission) => {
      seen.requested.push(permission);
      return permissionSwitches.getState()[permission];
    },
    openSettings: () => {
      seen.settingsOpened += 1;
      showToast({ message: 'A browser has no such settings. The switch is on /dev.' });
    },
  };
}
