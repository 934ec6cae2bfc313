import { shallow } from 'zustand/vanilla/shallow';

import type { Unsubscribe } from '@/lib/emitter';
import { type DriverFailure, toDriverFailure } from '@/services/driver-failure';

import type { Records } from '../records/records';
import { watchConnection } from './connection-watch';
import type { Connections, DeviceLink } from './connections';
import type { WritableDeviceStates } from './device-states';
import type { Wakefulness } from './wakefulness';

/** Keeps one subscription on each connection that has devices on the plan, while the app is awake. */
export type Monitor = {
  /** Asks a device for its state now. Resolves with the failure, if there was one. */
  retry(deviceId: string): Promise<DriverFailure | null>;
  dispose(): void;
};

type MonitorOptions = {
  records: Records;
  connections: Connections;
  states: WritableDeviceStates;
  wakefulness: Wakefulness;
};

export function createMonitor({ records, connections, states, wakefulness }: MonitorOptions): Monitor {
  const watches = new Map<string, { links: DeviceLink[]; stop: Unsubscribe }>();

  async function retry(deviceId: string): Promise<DriverFailure | null> {
    try {
      const { driver, link } = await connections.reach(deviceId);
      const report = await driver.readState(link);
      if (connections.state.getState().links.get(deviceId) === link) states.report(deviceId, report);
      return report.reachable ? null : toDriverFailure(null);
    } catch (error) {
      return toDriverFailure(error);
    }
  }

  function wantedLinks(): Map<string, DeviceLink[]> {
    const byConnection = new Map<string, DeviceLink[]>();
    if (!wakefulness.isAwake()) return byConnection;
    const { deviceById } = records.view.getState();
    for (const link of connections.state.getState().links.values()) {
      if (!deviceById.has(link.deviceId)) continue;
      if (!byConnection.has(link.connectionId)) byConnection.set(link.connectionId, []);
      byConnection.get(link.connectionId)?.push(link);
    }
    return byConnection;
  }

  function stop(connectionId: string): void {
    watches.get(connectionId)?.stop();
    watches.delete(connectionId);
  }

  function reconcile(): void {
    const wanted = wantedLinks();
    for (const [connectionId, { links }] of watches) {
      if (!shallow(links, wanted.get(connectionId))) stop(connectionId);
    }
    for (const [connectionId, links] of wanted) {
      if (watches.has(connectionId)) continue;
      const recover = (deviceId: string): void => void retry(deviceId);
      watches.set(connectionId, {
        links,
        stop: watchConnection({ connectionId, links, connections, states, wakefulness, recover }),
      });
    }
  }

  const subscriptions = [
    records.view.subscribe((view, previous) => {
      if (view.devices === previous.devices) return;
      for (const { id } of previous.devices) if (!view.deviceById.has(id)) states.forget(id);
      for (const { id, inverted } of view.devices)
        if (previous.deviceById.get(id)?.inverted !== inverted) states.refresh(id);
      // Replaced on another phone, so the link here leads to the old hardware.
      const replaced = view.devices.filter(
        ({ id, fingerprint }) => (previous.deviceById.get(id)?.fingerprint ?? fingerprint) !== fingerprint,
      );
      connections.unlink(replaced.map(({ id }) => id));
      reconcile();
    }),
    connections.state.subscribe(({ links }, previous) => {
      if (links === previous.links) return;
      for (const deviceId of new Set([...links.keys(), ...previous.links.keys()])) {
        if (links.get(deviceId) !== previous.links.get(deviceId)) states.forget(deviceId);
      }
      reconcile();
    }),
    connections.onClosed((connectionId) => {
      stop(connectionId);
      reconcile();
    }),
    wakefulness.subscribe((awake) => {
      reconcile();
      if (awake) return;
      connections.closeAll();
      for (const deviceId of connections.state.getState().links.keys()) states.markStale(deviceId);
    }),
  ];
  reconcile();

  return {
    retry,
    dispose: () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      [...watches.keys()].forEach(stop);
      connections.closeAll();
    },
  };
}
