import type { SyncFailureCode } from '@/lib/api/sync-failure';

import type { Parked } from './outbox';

export type Progress = {
  isBusy: boolean;
  /** Why the last round failed. */
  failure: SyncFailureCode | null;
  /** Changes that the server does not have yet, parked ones aside. */
  waiting: number;
  parked: readonly Parked[];
  syncedAt: number | null;
};

export type SyncState = Progress & {
  /** Null while sync is off. */
  account: { id: string; label: string | null } | null;
};

export type SyncStatus = 'off' | 'syncing' | 'upToDate' | 'waiting' | 'attention';

export const SYNC_OFF: SyncState = {
  account: null,
  isBusy: false,
  failure: null,
  waiting: 0,
  parked: [],
  syncedAt: null,
};

export function isSignedIn({ account, failure }: SyncState): boolean {
  return account !== null && failure !== 'unauthorized';
}

/** A round that only looks for news, or retries, does not change the status. */
export function statusOf({ account, isBusy, failure, waiting, parked, syncedAt }: SyncState): SyncStatus {
  if (!account) return 'off';
  if (failure === 'unauthorized' || failure === 'storageFull' || parked.length > 0) return 'attention';
  if (failure) return 'waiting';
  if (waiting === 0 && syncedAt !== null) return 'upToDate';
  return isBusy ? 'syncing' : 'waiting';
}
