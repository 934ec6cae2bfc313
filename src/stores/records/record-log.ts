import { envelopeSchema, instantSchema } from '@domaplan/records';
import { z } from 'zod';

import { RefusedEdit } from '@/domain/records/change';
import { keysUnder, type KeyValueStorage, readJson, writeCache } from '@/lib/storage';

const RECORD_PREFIX = 'record/';
const JOURNAL_KEY = 'journal';

/** How far this store has read the server's changes. Without it, sync reads them all again. */
export const CURSOR_KEY = 'sync/cursor';

const storedRecordSchema = envelopeSchema.extend({
  /** Not yet acknowledged by the server. The flag is the sync queue. */
  dirty: z.boolean(),
  /** The last stamp received from the server. */
  base: instantSchema.nullable(),
  /** The last stamp sent to it, which it may hold although its answer was lost. */
  sent: instantSchema.optional(),
  /** What the record said before sync brought `data` that this release cannot read. */
  lastReadable: envelopeSchema.shape.data,
});

export type StoredRecord = z.infer<typeof storedRecordSchema>;

export type RecordName = Pick<StoredRecord, 'type' | 'id'>;

/** Records at rest, one value each, tombstones included. */
export type RecordLog = {
  get(name: RecordName): StoredRecord | undefined;
  all(): StoredRecord[];
  /** By `recordKey`. */
  dirty: ReadonlyMap<string, StoredRecord>;
  /** Saves all of the records or none, also when the app is killed midway. */
  write(records: readonly StoredRecord[]): void;
  /** How many values could not be read at opening. */
  damagedCount: number;
};

export function recordKey({ type, id }: RecordName): string {
  return `${RECORD_PREFIX}${type}/${id}`;
}

/** Keeps a damaged value out of the way, and has sync fetch the server's copy of it. */
function setAside(storage: KeyValueStorage, key: string): void {
  storage.remove(CURSOR_KEY);
  writeCache(storage, `damaged/${key}`, storage.getString(key));
  if (storage.getString(`damaged/${key}`) !== undefined) storage.remove(key);
}

export function openRecordLog(storage: KeyValueStorage): RecordLog {
  const records = new Map<string, StoredRecord>();
  const dirty = new Map<string, StoredRecord>();

  function remember(record: StoredRecord): void {
    const key = recordKey(record);
    records.set(key, record);
    if (record.dirty) dirty.set(key, record);
    else dirty.delete(key);
  }

  const keys = keysUnder(storage, RECORD_PREFIX);
  let unfinished = readJson(storage, JOURNAL_KEY, z.array(storedRecordSchema)) ?? [];
  keys.flatMap((key) => readJson(storage, key, storedRecordSchema) ?? []).forEach(remember);
  unfinished.forEach(remember);
  const damaged = keys.filter((key) => !records.has(key));
  for (const key of damaged) setAside(storage, key);

  function save(record: StoredRecord): void {
    storage.set(recordKey(record), JSON.stringify(record));
  }

  function finishInterruptedWrite(): void {
    if (unfinished.length === 0) return;
    unfinished.forEach(save);
    storage.remove(JOURNAL_KEY);
    unfinished = [];
  }

  function saveTogether(batch: readonly StoredRecord[]): void {
    storage.set(JOURNAL_KEY, JSON.stringify(batch));
    const saved: StoredRecord[] = [];
    try {
      for (const record of batch) {
        save(record);
        saved.push(record);
      }
    } catch (error) {
      // In reverse, each step returns to a state that is known to fit.
      for (const record of saved.reverse()) {
        const before = records.get(recordKey(record));
        if (before) save(before);
        else storage.remove(recordKey(record));
      }
      storage.remove(JOURNAL_KEY);
      throw error;
    }
    storage.remove(JOURNAL_KEY);
  }

  try {
    finishInterruptedWrite();
  } catch {
    // The storage is full. The journal still holds the batch, and the next write tries again.
  }

  return {
    get: (name) => records.get(recordKey(name)),
    all: () => [...records.values()],
    dirty,
    write: (batch) => {
      try {
        finishInterruptedWrite();
        if (batch.length > 1) saveTogether(batch);
        else batch.forEach(save);
      } catch (cause) {
        throw new RefusedEdit('storageFull', { cause });
      }
      batch.forEach(remember);
    },
    damagedCount: damaged.length,
  };
}
