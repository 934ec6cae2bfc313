import type { Device } from '@domaplan/records';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { groupBy } from '@/domain/group-by';
import type { DriverDefinition } from '@/services/device-driver';
import type { Connection } from '@/stores/devices/connections';
import { useHome, useHomeView } from '@/stores/hooks';

export type Hub = { connection: Connection; definition: DriverDefinition; devices: readonly Device[] };

/** This phone's hubs and accounts, from the one that serves the most devices. */
export function useHubs(): Hub[] {
  const home = useHome();
  const devices = useHomeView((view) => view.devices);
  const connections = useStore(home.connections.state, (state) => state.connections);
  const links = useStore(home.connections.state, (state) => state.links);
  return useMemo(() => {
    const devicesByConnection = groupBy(devices, ({ id }) => links.get(id)?.connectionId);
    const hubs = connections.flatMap((connection) => {
      const definition = home.drivers.find(({ id }) => id === connection.driverId);
      return definition ? [{ connection, definition, devices: devicesByConnection.get(connection.id) ?? [] }] : [];
    });
    return hubs.sort((a, b) => b.devices.length - a.devices.length);
  }, [home, devices, connections, links]);
}
