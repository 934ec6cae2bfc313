import type { KeyValueStorage } from '@/lib/storage';
import type { DriverDefinition } from '@/services/device-driver';
import type { SecretStore } from '@/services/secret-store';

import { type Commands, createCommands } from './devices/commands';
import { type Connections, createConnections } from './devices/connections';
import { createDeviceStates, type DeviceStates } from './devices/device-states';
import { createMonitor, type Monitor } from './devices/monitor';
import { createStateCache } from './devices/state-cache';
import type { Wakefulness } from './devices/wakefulness';
import { createRecords, type Records } from './records/records';

export type HomeOptions = {
  storage: KeyValueStorage;
  secrets: SecretStore;
  drivers: readonly DriverDefinition[];
  wakefulness: Wakefulness;
  newId: () => string;
};

/** One property with its devices. The owner's is one instance, and the demo another, over memory. */
export type Home = Pick<HomeOptions, 'storage' | 'drivers' | 'newId'> & {
  /** Tells instances apart within one run of the app. */
  instanceId: string;
  records: Records;
  connections: Connections;
  states: DeviceStates;
  commands: Commands;
  retry: Monitor['retry'];
  dispose(): void;
};

export function createHome(options: HomeOptions): Home {
  const { storage, drivers, wakefulness, newId } = options;
  const records = createRecords(options);
  const connections = createConnections(options);
  const cache = createStateCache(storage);
  const states = createDeviceStates(records, connections, cache);
  const commands = createCommands(records, connections, states);
  const monitor = createMonitor({ records, connections, states, wakefulness });
  const unsubscribeFromSuspend = wakefulness.onSuspend(cache.flush);
  return {
    instanceId: newId(),
    storage,
    drivers,
    newId,
    records,
    connections,
    states,
    commands,
    retry: monitor.retry,
    dispose: () => {
      commands.dispose();
      monitor.dispose();
      unsubscribeFromSuspend();
      cache.flush();
    },
  };
}
