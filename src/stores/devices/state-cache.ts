import { z } from 'zod';

import type { DeviceValues } from '@/domain/devices/capabilities';
import { type KeyValueStorage, readJson, writeCache } from '@/lib/storage';

/** A meter can report many times a second, and the storage need not hear of each. */
const WRITE_DELAY_MS = 2_000;

const cachedStateSchema = z.object({
  values: z.record(z.string(), z.union([z.number(), z.boolean(), z.string()])),
  reachable: z.boolean(),
  updatedAt: z.number().nullable(),
});

export type CachedState = { values: DeviceValues; reachable: boolean; updatedAt: number | null };

/** The last known state of each device, so that the plan is filled in at launch. */
export type StateCache = {
  read(deviceId: string): CachedState | undefined;
  write(deviceId: string, state: CachedState): void;
  remove(deviceId: string): void;
  flush(): void;
};

export function createStateCache(storage: KeyValueStorage): StateCache {
  const unsaved = new Map<string, CachedState>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function flush(): void {
    clearTimeout(timer);
    timer = undefined;
    for (const [deviceId, { values, reachable, updatedAt }] of unsaved) {
      writeCache(storage, `state/${deviceId}`, { values, reachable, updatedAt });
    }
    unsaved.clear();
  }

  return {
    flush,
    read: (deviceId) => readJson(storage, `state/${deviceId}`, cachedStateSchema),
    write: (deviceId, state) => {
      unsaved.set(deviceId, state);
      timer ??= setTimeout(flush, WRITE_DELAY_MS);
    },
    remove: (deviceId) => {
      unsaved.delete(deviceId);
      storage.remove(`state/${deviceId}`);
    },
  };
}
