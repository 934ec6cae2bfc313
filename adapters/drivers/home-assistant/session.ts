import { createEmitter } from '@/lib/emitter';
import type { DeviceReport } from '@/services/device-driver';
import { DriverFailure, toDriverFailure } from '@/services/driver-failure';

import type { Session } from '../../network/supervisor';
import { type Catalog, loadCatalog } from './catalog';
import { describeGroup, findGroup } from './devices';
import type { HubUnit } from './entity';
import type { Group } from './grouping';
import type { HubSocket } from './hub-socket';
import { createLiveStates } from './live-states';
import type { TimedRuns } from './timed-runs';

/** A rename, or an integration that reloads, comes as a burst of events. */
const SETTLE_MS = 500;
const CATALOG_EVENTS = ['entity_registry_updated', 'core_config_updated'];
const GONE: DeviceReport = { reachable: false, values: {} };

export type HubSession = Session &
  HubSocket & {
    address: string;
    unit(): HubUnit;
    /** As the hub has it now. */
    freshCatalog(): Promise<Catalog>;
    /** A device's entities as they are now. Rejects with `missing` when the hub no longer has it. */
    group(handle: string): Promise<Group>;
    read(handle: string): Promise<DeviceReport>;
  };

const idsOf = (group?: Group): string[] => (group ? [group.lead, ...group.sensors].map(({ id }) => id) : []);

export async function startSession(socket: HubSocket, address: string, runs: TimedRuns): Promise<HubSession> {
  const changed = createEmitter<string>();
  const reloaded = createEmitter();
  const live = createLiveStates(socket, { onChange: changed.emit, onComeOrGone: reloadSoon });
  const giveUp = (error: unknown): void => socket.channel.close(toDriverFailure(error));
  let reloadTimer: ReturnType<typeof setTimeout> | undefined;
  void socket.channel.closed.then(() => clearTimeout(reloadTimer));

  let catalog = await loadCatalog(socket);
  let loadedAt = Date.now();
  for (const type of CATALOG_EVENTS) {
    // Where these are refused, a rename still shows as an entity that goes.
    socket.subscribe({ type: 'subscribe_events', event_type: type }, reloadSoon).catch(() => undefined);
  }

  async function reload(): Promise<Catalog> {
    catalog = await loadCatalog(socket);
    loadedAt = Date.now();
    reloaded.emit();
    return catalog;
  }

  function reloadSoon(): void {
    reloadTimer ??= setTimeout(() => {
      reloadTimer = undefined;
      reload().catch(giveUp);
    }, SETTLE_MS);
  }

  const current = ({ lead, sensors }: Group): Group => ({
    lead: live.current(lead),
    sensors: sensors.map(live.current),
  });

  function reportOf(group: Group): DeviceReport {
    const { reachable, values } = describeGroup(current(group), catalog.unit);
    return { reachable, values: runs.withEnd(group.lead, values) };
  }

  async function group(handle: string): Promise<Group> {
    const found = findGroup(catalog, handle);
    if (!found) throw new DriverFailure('missing');
    await live.follow(idsOf(found));
    return current(found);
  }

  const watch: Session['watch'] = (handles, onReport) => {
    let reportsByEntity = new Map<string, (() => void)[]>();
    let latestStart = 0;

    async function start(): Promise<void> {
      const thisStart = ++latestStart;
      const groups = handles.map((handle) => ({ handle, found: findGroup(catalog, handle) }));
      await live.follow(groups.flatMap(({ found }) => idsOf(found)));
      if (thisStart !== latestStart) return;
      reportsByEntity = new Map();
      for (const { handle, found } of groups) {
        const report = (): void => onReport(handle, found ? reportOf(found) : GONE);
        for (const id of idsOf(found)) reportsByEntity.set(id, [...(reportsByEntity.get(id) ?? []), report]);
        report();
      }
    }

    const restart = (): void => void start().catch(giveUp);
    const stops = [
      reloaded.subscribe(restart),
      changed.subscribe((id) => reportsByEntity.get(id)?.forEach((report) => report())),
    ];
    restart();
    return () => {
      latestStart++;
      stops.forEach((stop) => stop());
    };
  };

  return {
    ...socket,
    address,
    group,
    watch,
    unit: () => catalog.unit,
    freshCatalog: async () => (Math.abs(Date.now() - loadedAt) < SETTLE_MS ? catalog : reload()),
    read: async (handle) => reportOf(await group(handle)),
    // A hub that is still starting lacks some of its entities.
    ping: () => (catalog.isStarting ? reload() : socket.ask({ type: 'ping' })),
  };
}
