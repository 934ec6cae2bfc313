import { envelopeSchema } from '@domaplan/records';
import { z } from 'zod';

import type { SyncApi } from '@/lib/api/sync-api';
import { type KeyValueStorage, readJson, writeCache } from '@/lib/storage';

import { CURSOR_KEY } from '../records/record-log';
import type { Replica } from '../records/replica';

const EPOCH_KEY = 'sync/epoch';
const SET_ASIDE_KEY = 'sync/set-aside';
const SET_ASIDE_KEPT = 20;

export type PullOptions = { api: SyncApi; replica: Replica; storage: KeyValueStorage; now: () => number };

function setAside(storage: KeyValueStorage, unreadable: unknown): void {
  const earlier = readJson(storage, SET_ASIDE_KEY, z.array(z.unknown())) ?? [];
  writeCache(storage, SET_ASIDE_KEY, [...earlier, unreadable].slice(-SET_ASIDE_KEPT));
}

/** Takes all that changed on the server. Each page is saved before the cursor passes it. */
export async function pull({ api, replica, storage, now }: PullOptions): Promise<void> {
  let epoch = readJson(storage, EPOCH_KEY, z.string());
  let since = readJson(storage, CURSOR_KEY, z.string());
  for (let more = true; more;) {
    const askedAt = now();
    const page = await api.readChanges(since);
    // The reply only bounds the server's time now. The phone's idea of it moves no further than into those bounds,
    // so a slow reply never spoils a good clock.
    const earliest = Date.parse(page.serverTime);
    const latest = earliest + now() - askedAt;
    replica.setServerTime(Math.max(earliest, Math.min(replica.serverNow(), latest)));

    if (page.epoch !== epoch) {
      // The epoch is saved last, so that a crash in between leads here again.
      storage.remove(CURSOR_KEY);
      replica.requeueAll();
      epoch = page.epoch;
      writeCache(storage, EPOCH_KEY, epoch);
      if (since !== undefined) {
        since = undefined;
        continue;
      }
    }

    replica.merge(
      page.records.flatMap((record) => {
        const { data } = envelopeSchema.safeParse(record);
        if (!data) setAside(storage, record);
        return data ?? [];
      }),
    );
    const hasMoved = page.next !== since;
    if (hasMoved) writeCache(storage, CURSOR_KEY, page.next);
    since = page.next;
    more = page.more && hasMoved;
  }
}
