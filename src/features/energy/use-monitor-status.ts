import { useCallback, useSyncExternalStore } from 'react';

import type { DeviceStatus } from '@/domain/devices/live-device';
import { useHome } from '@/stores/hooks';

/** Only the status, so that the chart is not drawn again for every change of power. */
export function useMonitorStatus(deviceId: string): DeviceStatus {
  const { states } = useHome();
  const subscribe = useCallback((listener: () => void) => states.subscribe(deviceId, listener), [states, deviceId]);
  return useSyncExternalStore(subscribe, () => states.get(deviceId).status);
}
