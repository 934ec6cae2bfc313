import { dequal } from 'dequal';

import { createEmitter } from '@/lib/emitter';
import type { DeviceReport } from '@/services/device-driver';

import { asFields, type Fields } from '../../network/loose';
import type { Session } from '../../network/supervisor';
import { type Components, loadComponents, loadStatus, mergeStatus } from './components';
import { partOf, reportOf } from './devices';
import type { Rpc } from './rpc';

export type ShellySession = Session &
  Rpc & {
    components(): Components;
    /** Reads names and settings again too. */
    reload(): Promise<Components>;
  };

export async function startSession(rpc: Rpc): Promise<ShellySession> {
  const changed = createEmitter();
  let components = await loadComponents(rpc.call);

  function merge(changes: Fields): void {
    mergeStatus(components, changes);
    changed.emit();
  }

  rpc.channel.onFrame(({ method, params }) => {
    if (method === 'NotifyStatus' || method === 'NotifyFullStatus') merge(asFields(params));
  });

  return {
    ...rpc,
    components: () => components,
    reload: async () => {
      components = await loadComponents(rpc.call);
      changed.emit();
      return components;
    },
    // It also brings the small changes of which a unit sends no notification.
    ping: async () => merge(await loadStatus(rpc.call)),
    watch: (handles, onReport) => {
      const told = new Map<string, DeviceReport>();
      function tellChanges(): void {
        for (const handle of handles) {
          const report = reportOf(partOf(components, handle));
          if (dequal(told.get(handle), report)) continue;
          told.set(handle, report);
          onReport(handle, report);
        }
      }
      tellChanges();
      return changed.subscribe(tellChanges);
    },
  };
}
