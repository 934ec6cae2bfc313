import { RECORD_TYPES } from '@domaplan/records';

import type { SyncApi } from '@/lib/api/sync-api';
import { SyncFailure } from '@/lib/api/sync-failure';

import { recordKey, type StoredRecord } from '../records/record-log';
import type { Replica } from '../records/replica';

const LANES = 4;
const PARKING_REASONS = ['invalid', 'tooLarge', 'accountFull'] as const;

/** A version that the server will not take. It stays queued, and is tried again once it is edited or on request. */
export type Parked = { record: StoredRecord; reason: (typeof PARKING_REASONS)[number] };

export type Outbox = {
  /** Sends until only parked records are queued, edits made meanwhile included. */
  push(): Promise<void>;
  parked(): Parked[];
  unpark(): void;
};

type OutboxOptions = { api: SyncApi; replica: Replica; onProgress: () => void };

export function createOutbox({ api, replica, onProgress }: OutboxOptions): Outbox {
  const parked = new Map<string, Parked>();
  const strikes = new Map<string, number>();
  const isParked = (key: string): boolean => parked.get(key)?.record.writeId === replica.queue.get(key)?.writeId;

  /** Parents go first, and a new property before an old one's tombstone, so that other phones always have a home. */
  function sendingOrder(): string[] {
    const rank = ({ type }: StoredRecord): number => (RECORD_TYPES as string[]).indexOf(type);
    return [...replica.queue]
      .filter(([key]) => !isParked(key))
      .sort(
        ([aKey, a], [bKey, b]) =>
          (strikes.get(aKey) ?? 0) - (strikes.get(bKey) ?? 0) ||
          rank(a) - rank(b) ||
          Number(a.deleted) - Number(b.deleted),
      )
      .map(([key]) => key);
  }

  async function send(record: StoredRecord): Promise<void> {
    const key = recordKey(record);
    try {
      replica.noteSending(record);
      replica.merge([await api.putRecord(record)]);
      strikes.delete(key);
      parked.delete(key);
    } catch (error) {
      const code = error instanceof SyncFailure ? error.code : null;
      const reason = PARKING_REASONS.find((each) => each === code);
      if (code !== 'offline') strikes.set(key, (strikes.get(key) ?? 0) + 1);
      if (!reason) throw error;
      parked.set(key, { record, reason });
    }
    onProgress();
  }

  /** The first failure stops every lane, and is thrown once none has a request open. */
  async function sendAll(keys: string[]): Promise<void> {
    const waiting = keys.reverse();
    const failures: unknown[] = [];
    const lane = async (): Promise<void> => {
      while (failures.length === 0 && waiting.length > 0) {
        const record = replica.queue.get(waiting.pop() ?? '');
        if (record) await send(record).catch((error: unknown) => failures.push(error));
      }
    };
    await Promise.all(Array.from({ length: LANES }, lane));
    if (failures.length > 0) throw failures[0];
  }

  return {
    push: async () => {
      for (let keys = sendingOrder(); keys.length > 0; keys = sendingOrder()) await sendAll(keys);
    },
    parked: () => [...parked].flatMap(([key, entry]) => (isParked(key) ? [entry] : [])),
    unpark: () => parked.clear(),
  };
}
