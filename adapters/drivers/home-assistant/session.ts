import { createEmitter } from '@/lib/emitter';
import type { DeviceReport } from '@/services/device-driver';
import { DriverFailure, toDriverFailure } from '@/services/driver-failure';

import type { Session } from '../../network/supervisor';
import type { Catalog } from './catalog';
import { describeGroup, findGroup } from './devices';
import type { HubUnit } from './entity';
import type { Group } from './grouping';
import type { HubSocket } from './hub-socket';
import { keepCatalog } from './kept-catalog';
import { createLiveStates } from './live-states';
import type { TimedRuns } from './timed-runs';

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
  const catalog = await keepCatalog(socket);
  const live = createLiveStates(socket, { onChange: changed.emit, onComeOrGone: catalog.doubt });

  const current = ({ lead, sensors }: Group): Group => ({
    lead: live.current(lead),
    sensors: sensors.map(live.current),
  });

  function reportOf(group: Group): DeviceReport {
    const { reachable, values } = describeGroup(current(group), catalog.get().unit);
    return { reachable, values: runs.withEnd(group.lead, values) };
  }

  async function group(handle: string): Promise<Group> {
    if (catalog.doubts(idsOf(findGroup(catalog.get(), handle)))) await catalog.reload();
    const found = findGroup(catalog.get(), handle);
    if (!found) throw new DriverFailure('missing');
    await live.follow(idsOf(found));
    return current(found);
  }

  const watch: Session['watch'] = (handles, onReport) => {
    const reportsByEntity = new Map<string, (() => void)[]>();
    let latestStart = 0;

    async function start(): Promise<void> {
      const thisStart = ++latestStart;
      reportsByEntity.clear();
      const groups = handles.map((handle) => ({ handle, found: findGroup(catalog.get(), handle) }));
      await live.follow(groups.flatMap(({ found }) => idsOf(found)));
      if (thisStart !== latestStart) return;
      for (const { handle, found } of groups) {
        const report = (): void => {
          if (!catalog.doubts(idsOf(found))) onReport(handle, found ? reportOf(found) : GONE);
        };
        for (const id of idsOf(found)) reportsByEntity.set(id, [...(reportsByEntity.get(id) ?? []), report]);
        report();
      }
    }

    const restart = (): void => void start().catch((error: unknown) => socket.channel.close(toDriverFailure(error)));
    const stops = [
      catalog.onReload(restart),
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
    unit: () => catalog.get().unit,
    freshCatalog: catalog.fresh,
    read: async (handle) => reportOf(await group(handle)),
    ping: () => (catalog.isBehind() ? catalog.reload() : socket.ask({ type: 'ping' })),
  };
}
