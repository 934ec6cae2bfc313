import type { QueryClient } from '@tanstack/react-query';
import { z } from 'zod';

import { RefusedEdit } from '@/domain/records/change';
import type { SyncApi } from '@/lib/api/sync-api';
import { SyncFailure, type SyncFailureCode } from '@/lib/api/sync-failure';
import { readJson, writeCache } from '@/lib/storage';
import type { AppActivity } from '@/services/app-activity';
import type { Connectivity } from '@/services/connectivity';

import type { Wakefulness } from '../devices/wakefulness';
import type { Home } from '../home';
import { createExchange, type Exchange } from './exchange';
import { startSchedule } from './schedule';
import type { Progress } from './status';

export const SYNCED_AT_KEY = 'sync/synced-at';

/** Keeps one home in step with one account, until it is stopped. After that it reports and changes nothing. */
export type Engine = { exchange: Exchange; syncNow(): Promise<void>; stop(): void };

type EngineOptions = {
  home: Home;
  api: SyncApi;
  queryClient: QueryClient;
  wakefulness: Wakefulness;
  activity: AppActivity;
  connectivity: Connectivity;
  onProgress(progress: Partial<Progress>): void;
};

function codeOf(error: unknown): SyncFailureCode {
  if (error instanceof RefusedEdit) return 'storageFull';
  return error instanceof SyncFailure ? error.code : 'server';
}

export function startEngine({ home, api, onProgress, ...options }: EngineOptions): Engine {
  const { records, storage, newId } = home;
  const { replica } = records;
  const exchange = createExchange({ api, replica, storage, now: () => Date.now(), onProgress: report });
  let isStopped = false;

  function report(progress?: Partial<Progress>): void {
    const parked = exchange.parked();
    if (!isStopped) onProgress({ ...progress, parked, waiting: replica.queue.size - parked.length });
  }

  async function round(): Promise<void> {
    report({ isBusy: true });
    try {
      await exchange.round();
    } catch (error) {
      report({ isBusy: false, failure: codeOf(error) });
      throw error;
    }
    const syncedAt = Date.now();
    writeCache(storage, SYNCED_AT_KEY, syncedAt);
    report({ isBusy: false, failure: null, syncedAt });
  }

  report({ syncedAt: readJson(storage, SYNCED_AT_KEY, z.number()) ?? null });
  const schedule = startSchedule({ ...options, key: newId(), round });
  const stopFollowing = records.view.subscribe(() => {
    report();
    if (replica.queue.size > 0) schedule.soon();
  });

  return {
    exchange,
    syncNow: () => {
      exchange.unpark();
      return schedule.now();
    },
    stop: () => {
      isStopped = true;
      stopFollowing();
      schedule.stop();
      api.close();
    },
  };
}
