import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { DriverDefinition } from '@/services/device-driver';
import type { Connection } from '@/stores/devices/connections';
import { useHome, useHomeView } from '@/stores/hooks';

export type Hub = { connection: Connection; definition: DriverDefinition; deviceCount: number };

/** This phone's hubs and accounts, from the one that serves the most devices. */
export function useHubs(): Hub[] {
  const home = useHome();
  const devices = useHomeView((view) => view.devices);
  const connections = useStore(home.connections.state, (state) => state.connections);
  const links = useStore(home.connections.state, (state) => state.links);
  return useMemo(() => {
    const counts = new Map<string | undefined, number>();
    for (const { id } of devices) {
      const connectionId = links.get(id)?.connectionId;
      counts.set(connectionId, (counts.get(connectionId) ?? 0) + 1);
    }
    const hubs = connections.flatMap((connection) => {
      const definition = home.drivers.find(({ id }) => id === connection.driverId);
      return definition ? [{ connection, definition, deviceCount: counts.get(connection.id) ?? 0 }] : [];
    });
    return hubs.sort((a, b) => b.deviceCount - a.deviceCount);
  }, [home, devices, connections, links]);
}
