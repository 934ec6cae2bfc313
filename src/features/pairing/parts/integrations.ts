import type { Integration } from '@domaplan/records';
import { mdiBluetooth, mdiCloudKeyOutline, mdiHomeVariant, mdiWifi } from '@mdi/js';

import type { Emblem } from '@/components/ui/disc';

export const INTEGRATION_EMBLEMS: Record<Integration, Emblem> = {
  lan: { icon: mdiWifi, tint: 'accent' },
  bluetooth: { icon: mdiBluetooth, tint: 'tintIrrigation' },
  homeFramework: { icon: mdiHomeVariant, tint: 'tintLight' },
  vendorCloud: { icon: mdiCloudKeyOutline, tint: 'tintShutter' },
};

export function driverEmblem({ icon, integration }: { icon: string; integration: Integration }): Emblem {
  return { icon, tint: INTEGRATION_EMBLEMS[integration].tint };
}
