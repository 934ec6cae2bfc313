import type { Value } from '@domaplan/records';
import { mdiLanConnect } from '@mdi/js';

import type { DriverDefinition, DriverListener } from '@/services/device-driver';
import { DriverFailure, withDeadline } from '@/services/driver-failure';

import { named } from '../../demo/names';
import { foundDevices, villaModelOf } from '../../demo/network';
import { createSimulation } from '../../demo/simulation';
import { createSwitches, expose } from '../switches';

export const localSwitches = createSwitches('local-driver', { silent: false, failing: false, delayMs: 0 });

const simulation = createSimulation(villaModelOf);
const commands: { handle: string; control: string; value: Value; at: number }[] = [];
const viewers = new Set<{ handle: string }>();
expose('local', { switches: localSwitches, commands, viewers, change: simulation.change, simulation });

/** Answers as the switches say: at once, late, with a failure, or never. */
function answer<T>(work: () => Promise<T>): Promise<T> {
  return withDeadline(async () => {
    const { silent, failing, delayMs } = localSwitches.getState();
    if (silent) await new Promise(() => undefined);
    if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
    if (failing) throw new DriverFailure('unreachable');
    return work();
  });
}

const speaks = (): boolean => !localSwitches.getState().silent;

function unlessSilent(listener: DriverListener): DriverListener {
  return {
    ...listener,
    onReport: (handle, report) => speaks() && listener.onReport(handle, report),
    onAlive: () => speaks() && listener.onAlive(),
  };
}

/** A network with devices of all ten kinds, which needs no hardware. */
export const localDriver: DriverDefinition = {
  id: 'stand-in',
  integration: 'lan',
  title: named('Stand-in network', 'Réseau simulé', 'Red simulada', 'Simuliertes Netzwerk', 'Rete simulata'),
  description: named(
    'All ten kinds of device',
    'Les dix types d’appareils',
    'Los diez tipos de dispositivo',
    'Alle zehn Gerätearten',
    'Tutti e dieci i tipi di dispositivo',
  ),
  icon: mdiLanConnect,
  fields: [],
  pair: () => answer(async () => ({ key: 'stand-in', name: 'Stand-in network', settings: {}, secret: null })),
  open: () => ({
    ...simulation,
    // The simulation outlives a connection, and stops by itself with its last listener.
    close: () => undefined,
    listDevices: () => answer(async () => foundDevices('en')),
    readState: (link) => answer(() => simulation.readState(link)),
    subscribe: (links, listener) => simulation.subscribe(links, unlessSilent(listener)),
    energyHistory: (link, period) => answer(async () => simulation.energyHistory?.(link, period) ?? null),
    cameraSource: async (link) => {
      const camera = await answer(async () => simulation.cameraSource?.(link));
      return {
        watch: (listener) => {
          const viewer = { handle: link.handle };
          viewers.add(viewer);
          const stop = camera?.watch?.({ ...listener, onFrame: (uri) => speaks() && listener.onFrame(uri) });
          return () => {
            viewers.delete(viewer);
            stop?.();
          };
        },
      };
    },
    send: (link, control, value) => {
      commands.push({ handle: link.handle, control, value, at: performance.now() });
      return answer(() => simulation.send(link, control, value));
    },
  }),
};
