import type { Device } from '@domaplan/records';
import { useMemo } from 'react';

import { useTally } from '@/components/devices/use-tally';
import { useHomeView } from '@/stores/hooks';

/** The devices, on any floor, whose alarm is sounding. */
export function useAlarmed(): Device[] {
  const devices = useHomeView((view) => view.devices);
  const deviceById = useHomeView((view) => view.deviceById);
  const ids = useTally(devices, ({ alarm }) => [...alarm].map(({ id }) => id).join('\n'));
  return useMemo(() => ids.split('\n').flatMap((id) => deviceById.get(id) ?? []), [ids, deviceById]);
}
