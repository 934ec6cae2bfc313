import { dequal } from 'dequal';

import type { LiveDevice } from '@/domain/devices/live-device';
import type { Occupancy } from '@/domain/plan/markers';
import type { PlacedDevice, PlanScene } from '@/domain/plan/scene';

export type PlanSource = {
  scene: PlanScene;
  occupancies: readonly Occupancy[];
  liveOf: (deviceId: string) => LiveDevice;
  drafting: boolean;
  onlyKind: string | undefined;
};

/** Takes the devices that changed since its last call, and returns the same object unless that shows. */
export type Reader<T> = (changedIds: Iterable<string>) => T;

/** Reads something of each group of devices, and reads again only the groups in which one has changed. */
export function readerByGroup<Group, T>(
  groups: readonly Group[],
  devicesOf: (group: Group) => readonly PlacedDevice[],
  read: (group: Group) => T,
): Reader<readonly T[]> {
  let readings = groups.map(read);
  // Made at the first change, which most steps of a pinch never see.
  let placeOf: Map<string, number> | undefined;
  return (changedIds) => {
    const stale = [...changedIds].map((deviceId) => {
      placeOf ??= new Map(groups.flatMap((group, at) => devicesOf(group).map(({ id }) => [id, at] as const)));
      return placeOf.get(deviceId) ?? -1;
    });
    const before = readings;
    for (const at of new Set(stale)) {
      const group = groups[at];
      if (!group) continue;
      const fresh = read(group);
      if (dequal(fresh, readings[at])) continue;
      if (readings === before) readings = [...before];
      readings[at] = fresh;
    }
    return readings;
  };
}
