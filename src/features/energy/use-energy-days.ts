import { useIsFocused } from '@react-navigation/native';
import { type DefinedUseQueryResult, useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { MINUTE_MS } from '@/domain/energy/calendar';
import type { EnergyDay } from '@/domain/energy/days';
import { type EnergyQuestion, fetchDays, savedDays } from '@/stores/energy/history';
import { useHome, useSession } from '@/stores/hooks';

import { useMonitorStatus } from './use-monitor-status';

const CURRENT_FOR_MS = 2 * MINUTE_MS;
const PAST_FOR_MS = 30 * MINUTE_MS;

/** A period's days: at once as they were saved, and then as the monitor has them. */
export function useEnergyDays(question: EnergyQuestion, isCurrent: boolean): DefinedUseQueryResult<EnergyDay[]> {
  const home = useHome();
  const { wakefulness } = useSession();
  const isAwake = useSyncExternalStore(wakefulness.subscribe, wakefulness.isAwake);
  const isFocused = useIsFocused();
  const status = useMonitorStatus(question.deviceId);
  return useQuery({
    // With the status in the key, a monitor that comes back is asked again.
    queryKey: ['energy', home.instanceId, question, status],
    queryFn: () => fetchDays(home, question),
    initialData: () => savedDays(home, question),
    initialDataUpdatedAt: 0,
    enabled: isFocused && isAwake && status !== 'unlinked',
    staleTime: isCurrent ? 0 : PAST_FOR_MS,
    refetchInterval: isCurrent && CURRENT_FOR_MS,
    // The monitor is on the home network, which needs no internet.
    networkMode: 'always',
    retry: false,
  });
}
