import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { type Candidate, candidatesAmong } from '@/domain/pairing/candidates';
import type { FoundDevice } from '@/services/device-driver';
import { useHome, useHomeView, useSession } from '@/stores/hooks';

export type DeviceCandidate = Candidate<FoundDevice>;

export type Listing = {
  /** Undefined until the connection has answered. */
  candidates: DeviceCandidate[] | undefined;
  /** More may turn up, as on a radio. */
  isScanning: boolean;
  failure: Error | null;
  reload(): void;
};

/** What a connection offers, compared with what the plan has. */
export function useCandidates(connectionId: string): Listing {
  const { connections } = useHome();
  const { wakefulness } = useSession();
  const isAwake = useSyncExternalStore(wakefulness.subscribe, wakefulness.isAwake);
  const devices = useHomeView((view) => view.devices);
  const links = useStore(connections.state, (state) => state.links);
  const [heard, setHeard] = useState<FoundDevice[]>();

  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['found-devices', connectionId],
    queryFn: async () => {
      const driver = await connections.driver(connectionId);
      return { listed: await driver.listDevices(), isScanning: driver.watchDevices !== undefined };
    },
    networkMode: 'always',
    retry: false,
    gcTime: 0,
    refetchOnWindowFocus: false,
  });
  const isScanning = data?.isScanning ?? false;

  // Sleep closes every driver, so the scan starts anew on waking.
  useEffect(() => {
    if (!isScanning || !isAwake) return;
    const scan = connections.driver(connectionId).then((driver) => driver.watchDevices?.(setHeard));
    return () => void scan.then((stop) => stop?.());
  }, [connections, connectionId, isScanning, isAwake]);

  const listed = isFetching ? undefined : (heard ?? data?.listed);
  const candidates = useMemo(() => {
    const handleOf = (deviceId: string): string | undefined => {
      const link = links.get(deviceId);
      return link?.connectionId === connectionId ? link.handle : undefined;
    };
    return listed && candidatesAmong(listed, devices, handleOf);
  }, [listed, devices, links, connectionId]);

  return { candidates, isScanning, failure: isFetching ? null : error, reload: () => void refetch() };
}
