import type { Unsubscribe } from '@/lib/emitter';
import type { DriverListener } from '@/services/device-driver';
import { DRIVER_TIMEOUT_MS, type DriverFailure, toDriverFailure } from '@/services/driver-failure';

import type { Connections, DeviceLink } from './connections';
import type { WritableDeviceStates } from './device-states';
import type { Wakefulness } from './wakefulness';

const OFFLINE_AFTER_MS = 5 * 60_000;
const CHECK_EVERY_MS = 5_000;
const SUSPENDED_AFTER_MS = 20_000;
const RECOVER_EVERY_MS = 15_000;
/** A connection gets this long to come up, or back, before its devices turn grey. */
const GRACE_MS = DRIVER_TIMEOUT_MS;

type WatchOptions = {
  connectionId: string;
  links: readonly DeviceLink[];
  connections: Connections;
  states: WritableDeviceStates;
  wakefulness: Wakefulness;
  recover(deviceId: string): void;
};

/** Feeds one connection's reports into the state map, and decides when its devices are Offline. */
export function watchConnection(options: WatchOptions): Unsubscribe {
  const { connectionId, links, connections, states, wakefulness, recover } = options;
  const devicesByHandle = new Map<string, string[]>();
  for (const { handle, deviceId } of links)
    devicesByHandle.set(handle, [...(devicesByHandle.get(handle) ?? []), deviceId]);

  let listeningSince = Date.now();
  let checkedAt = listeningSince;
  const vouchedAt = new Map<string, number>();
  /** The far end has said that these are gone, and will say when they are back. */
  const reportedGone = new Set<string>();
  let allVouchedAt = 0;
  let lostAt: number | null = null;
  let recoveredAt = listeningSince;
  let stopped = false;
  let unsubscribe: Unsubscribe | undefined;

  const health = (): 'connected' | DriverFailure | undefined => connections.state.getState().health[connectionId];

  function setHealth(next: 'connected' | DriverFailure): void {
    lostAt = next === 'connected' ? null : (lostAt ?? Date.now());
    if (health() !== next)
      connections.state.setState((state) => ({ health: { ...state.health, [connectionId]: next } }));
  }

  const heardAt = ({ deviceId, handle }: Pick<DeviceLink, 'deviceId' | 'handle'>): number =>
    Math.max(states.get(deviceId).updatedAt ?? 0, vouchedAt.get(handle) ?? 0, allVouchedAt);

  const listener: DriverListener = {
    onReport: (handle, report) => {
      // This stops the watch if the app has been in the background for too long.
      wakefulness.checkGracePeriod();
      if (stopped) return;
      setHealth('connected');
      if (report.reachable) reportedGone.delete(handle);
      else reportedGone.add(handle);
      for (const deviceId of devicesByHandle.get(handle) ?? []) {
        if (report.reachable) states.report(deviceId, report);
        else states.markOffline(deviceId, heardAt({ deviceId, handle }));
      }
    },
    onAlive: (handles) => {
      if (stopped) return;
      setHealth('connected');
      if (handles) handles.forEach((handle) => vouchedAt.set(handle, Date.now()));
      else allVouchedAt = Date.now();
    },
    onLost: (failure) => {
      if (stopped) return;
      setHealth(failure);
      const mark = failure.code === 'unauthorized' ? states.markOffline : states.markStale;
      links.forEach((link) => mark(link.deviceId, heardAt(link)));
    },
  };

  function isSilent(link: DeviceLink, now: number): boolean {
    if (now - listeningSince < GRACE_MS) return false;
    if (lostAt !== null) return now - lostAt >= GRACE_MS;
    return now - heardAt(link) >= OFFLINE_AFTER_MS;
  }

  async function subscribe(): Promise<void> {
    try {
      const driver = await connections.driver(connectionId);
      const handles = [...devicesByHandle.keys()].map((handle) => ({ handle }));
      if (!stopped) unsubscribe ??= driver.subscribe(handles, listener);
    } catch (error) {
      listener.onLost(toDriverFailure(error));
    }
  }

  function check(): void {
    const now = Date.now();
    // A late check means that the app was suspended, and could not have heard anything.
    if (now - checkedAt > SUSPENDED_AFTER_MS) listeningSince = now;
    checkedAt = now;
    const isRecoveryDue = now - recoveredAt >= RECOVER_EVERY_MS;
    if (isRecoveryDue) recoveredAt = now;
    if (isRecoveryDue && !unsubscribe) void subscribe();
    for (const link of links) {
      const { status, values } = states.get(link.deviceId);
      if (status === 'offline') {
        if (isRecoveryDue && lostAt === null && !reportedGone.has(link.handle)) recover(link.deviceId);
      } else if (isSilent(link, now)) states.markOffline(link.deviceId, heardAt(link));
      else if (values.runEndsAt !== undefined) states.refresh(link.deviceId);
    }
  }

  void subscribe();
  const timer = setInterval(check, CHECK_EVERY_MS);
  return () => {
    stopped = true;
    clearInterval(timer);
    unsubscribe?.();
  };
}
