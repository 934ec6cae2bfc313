import { dequal } from 'dequal';

import type { DeviceValues } from '@/domain/devices/capabilities';
import { invertValues } from '@/domain/devices/inversion';
import { type LiveDevice, UNLINKED_DEVICE } from '@/domain/devices/live-device';
import { type Wish, wishedValues } from '@/domain/devices/wish';
import { createEmitter, type Emitter, type Unsubscribe } from '@/lib/emitter';
import type { DeviceReport } from '@/services/device-driver';

import type { Records } from '../records/records';
import type { Connections } from './connections';
import type { CachedState, StateCache } from './state-cache';

/** The one state map. It is keyed, so that a change costs the same in a home of any size. */
export type DeviceStates = {
  /** The same object until something about the device changes. */
  get(deviceId: string): LiveDevice;
  subscribe(deviceId: string, listener: () => void): Unsubscribe;
  subscribeAll(listener: (deviceId: string) => void): Unsubscribe;
};

/** For the monitor and the command path alone. */
export type WritableDeviceStates = DeviceStates & {
  report(deviceId: string, report: DeviceReport): void;
  /** Fires for every report, also one that changes nothing. */
  onReport(listener: (deviceId: string) => void): Unsubscribe;
  /** `heardAt` is when its connection last vouched for it, which counts as its last state. */
  markOffline(deviceId: string, heardAt?: number): void;
  markStale(deviceId: string): void;
  setWishes(deviceId: string, wishes: readonly Wish[]): void;
  /** Works the device out again, after its record, its link or the time changed. */
  refresh(deviceId: string): void;
  forget(deviceId: string): void;
};

type Known = CachedState & { fresh: boolean; wishes: readonly Wish[] };

const NOTHING_KNOWN: Known = { values: {}, reachable: true, updatedAt: null, fresh: false, wishes: [] };

function withCountdown(values: DeviceValues): DeviceValues {
  if (!values.on || values.runEndsAt === undefined || values.runEndsAt <= Date.now()) return values;
  return { ...values, runMinutes: Math.ceil((values.runEndsAt - Date.now()) / 60_000) };
}

export function createDeviceStates(
  records: Records,
  connections: Connections,
  cache: StateCache,
): WritableDeviceStates {
  const known = new Map<string, Known>();
  const shown = new Map<string, LiveDevice>();
  const watchers = new Map<string, Emitter<void>>();
  const changed = createEmitter<string>();
  const reported = createEmitter<string>();

  function knownOf(deviceId: string): Known {
    const state = known.get(deviceId) ?? { ...NOTHING_KNOWN, ...cache.read(deviceId) };
    known.set(deviceId, state);
    return state;
  }

  function derive(deviceId: string): LiveDevice {
    const device = records.view.getState().deviceById.get(deviceId);
    if (!device || !connections.state.getState().links.has(deviceId)) return UNLINKED_DEVICE;
    const { values, reachable, updatedAt, fresh, wishes } = knownOf(deviceId);
    const own = withCountdown(device.inverted ? invertValues(values) : values);
    return {
      status: reachable ? 'online' : 'offline',
      values: wishes.reduce((merged, wish) => ({ ...merged, ...wishedValues(wish) }), own),
      reported: own,
      pending: wishes.map((wish) => wish.control),
      updatedAt,
      fresh,
    };
  }

  function refresh(deviceId: string): void {
    const next = derive(deviceId);
    if (dequal(shown.get(deviceId), next)) return;
    shown.set(deviceId, next);
    watchers.get(deviceId)?.emit();
    changed.emit(deviceId);
  }

  function update(deviceId: string, patch: Partial<Known>): void {
    const state = { ...knownOf(deviceId), ...patch };
    known.set(deviceId, state);
    if ('reachable' in patch) cache.write(deviceId, state);
    refresh(deviceId);
  }

  function markOffline(deviceId: string, heardAt = 0): void {
    const { reachable, updatedAt } = knownOf(deviceId);
    if (reachable)
      update(deviceId, { reachable: false, fresh: false, updatedAt: updatedAt && Math.max(updatedAt, heardAt) });
  }

  return {
    refresh,
    markOffline,
    subscribeAll: changed.subscribe,
    onReport: reported.subscribe,
    markStale: (deviceId) => update(deviceId, { fresh: false }),
    setWishes: (deviceId, wishes) => update(deviceId, { wishes }),
    get: (deviceId) => {
      const cached = shown.get(deviceId);
      if (cached) return cached;
      const derived = derive(deviceId);
      shown.set(deviceId, derived);
      return derived;
    },
    subscribe: (deviceId, listener) => {
      const emitter = watchers.get(deviceId) ?? createEmitter();
      watchers.set(deviceId, emitter);
      return emitter.subscribe(listener);
    },
    report: (deviceId, { reachable, values }) => {
      if (reachable) update(deviceId, { reachable, values, fresh: true, updatedAt: Date.now() });
      else markOffline(deviceId);
      reported.emit(deviceId);
    },
    forget: (deviceId) => {
      known.set(deviceId, NOTHING_KNOWN);
      cache.remove(deviceId);
      refresh(deviceId);
    },
  };
}
