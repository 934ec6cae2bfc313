import type { Device } from '@domaplan/records';
import { useCallback, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { climateOf, measuresRoom } from '@/components/devices/climate';
import { useHome } from '@/stores/hooks';

/** "21.5° · 46%", for an area with a device that measures it. */
export function useClimate(devices: readonly Device[]): string | null {
  useTranslation();
  const { states } = useHome();
  const subscribe = useCallback(
    (listener: () => void) => {
      const stops = devices.filter(measuresRoom).map(({ id }) => states.subscribe(id, listener));
      return () => stops.forEach((stop) => stop());
    },
    [states, devices],
  );
  return useSyncExternalStore(subscribe, () => climateOf(devices, states.get));
}
