import { type Envelope, FUTURE_TOLERANCE_MS, supersedes } from '@domaplan/records';
import { z } from 'zod';

import { readData } from '@/domain/records/read-data';
import { type KeyValueStorage, readJson, writeCache } from '@/lib/storage';

import type { RecordLog, StoredRecord } from './record-log';
import { fieldsOf } from './tables';

const OFFSET_KEY = 'clock-offset';

/** A queued stamp further ahead of the server than this came from a wrong clock. */
const PLAUSIBLE_LEAD_MS = 60_000;

/** The records as sync sees them. Nothing here is an edit. Writes throw `RefusedEdit` when the storage is full. */
export type Replica = {
  /** The records that the server has not acknowledged. */
  queue: RecordLog['dirty'];
  /** The phone's clock, corrected by what the server last said. */
  serverNow(): number;
  /** Learns the server's time, and pulls back what a wrong clock stamped. */
  setServerTime(serverTime: number): void;
  /** Takes what the server holds, from a page or from its answer to a write. */
  merge(incoming: readonly Envelope[]): void;
  noteSending(record: StoredRecord): void;
  /** For a server that may have lost records. */
  requeueAll(): void;
};

type ReplicaOptions = {
  log: RecordLog;
  storage: KeyValueStorage;
  now: () => number;
  /** Saves records whose content changed, and shows them. */
  commit(batch: readonly StoredRecord[]): void;
};

/** A bad record must not take the good one that it replaces off the plan. */
function replace(local: StoredRecord | undefined, incoming: Envelope): StoredRecord {
  const shown = incoming.deleted ? null : fieldsOf(local);
  const keepsShown = shown && !readData(incoming.type, incoming.data) && readData(incoming.type, shown);
  return { ...incoming, dirty: false, base: incoming.updatedAt, lastReadable: keepsShown ? shown : undefined };
}

/** The earliest stamp that still beats every version of the record that this edit has followed to the server. */
function earliestStamp({ base, sent }: StoredRecord, serverTime: number): number {
  const after = (stamp: string | null | undefined): number => (stamp ? Date.parse(stamp) + 1 : 0);
  const mayBeHeld = after(sent) <= serverTime + FUTURE_TOLERANCE_MS + 1;
  return Math.max(serverTime, after(base), mayBeHeld ? after(sent) : 0);
}

export function createReplica({ log, storage, now, commit }: ReplicaOptions): Replica {
  let offset = readJson(storage, OFFSET_KEY, z.number()) ?? 0;

  function setServerTime(serverTime: number): void {
    offset = serverTime - now();
    writeCache(storage, OFFSET_KEY, offset);
    for (const record of [...log.dirty.values()]) {
      const earliest = earliestStamp(record, serverTime);
      if (Date.parse(record.updatedAt) > Math.max(earliest, serverTime + PLAUSIBLE_LEAD_MS)) {
        log.write([{ ...record, updatedAt: new Date(earliest).toISOString() }]);
      }
    }
  }

  function merge(incoming: readonly Envelope[]): void {
    const winners: StoredRecord[] = [];
    for (const theirs of incoming) {
      const ours = log.get(theirs);
      if (!ours || supersedes(theirs, ours)) {
        winners.push(replace(ours, theirs));
        continue;
      }
      // Ours stays queued exactly while the server is behind it, as after an edit made during its upload.
      const dirty = supersedes(ours, theirs);
      if (dirty !== ours.dirty || ours.base !== theirs.updatedAt)
        log.write([{ ...ours, dirty, base: theirs.updatedAt }]);
    }
    if (winners.length > 0) commit(winners);
  }

  return {
    queue: log.dirty,
    serverNow: () => now() + offset,
    setServerTime,
    merge,
    noteSending: (record) => {
      if (record.sent !== record.updatedAt) log.write([{ ...record, sent: record.updatedAt }]);
    },
    requeueAll: () => {
      for (const record of log.all()) if (!record.dirty) log.write([{ ...record, dirty: true }]);
    },
  };
}
