import type { DeviceValues } from '@/domain/devices/capabilities';

import type { Entity } from './entity';

/** When the waterings that this phone started will end. The controller times them, but the hub does not pass that on. */
export type TimedRuns = {
  start(zone: Entity, minutes: number): void;
  forget(zone: Entity): void;
  withEnd(zone: Entity, values: DeviceValues): DeviceValues;
};

export function createTimedRuns(): TimedRuns {
  const runs = new Map<string | undefined, { endsAt: number; hasBegun: boolean }>();
  return {
    start: (zone, minutes) =>
      void runs.set(zone.registryId, { endsAt: Date.now() + minutes * 60_000, hasBegun: false }),
    forget: (zone) => void runs.delete(zone.registryId),
    withEnd: (zone, values) => {
      const run = runs.get(zone.registryId);
      if (!run) return values;
      if (values.on && run.endsAt > Date.now()) {
        run.hasBegun = true;
        return { ...values, runEndsAt: run.endsAt };
      }
      if (run.hasBegun && values.on === false) runs.delete(zone.registryId);
      return values;
    },
  };
}
