import { envelopeSchema } from '@domaplan/records';
import { z } from 'zod';

import { RefusedEdit } from '@/domain/records/change';
import { keysUnder, type KeyValueStorage, readJson } from '@/lib/storage';

const RECORD_PREFIX = 'record/';
const JOURNAL_KEY = 'journal';

const storedRecordSchema = envelopeSchema.extend({
  /** Not yet acknowledged by the server. The flag is the sync queue. */
  dirty: z.boolean(),
  /** The last stamp received from or sent to the server. */
  base: z.string().nullable(),
});

export type StoredRecord = z.infer<typeof storedRecordSchema>;

type RecordName = Pick<StoredRecord, 'type' | 'id'>;

/** Records at rest, one value each, tombstones included. */
export type RecordLog = {
  get(name: RecordName): StoredRecord | undefined;
  all(): StoredRecord[];
  /** Saves all of the records or none, also when the app is killed midway. */
  write(records: readonly StoredRecord[]): void;
  /** How many values could not be read at opening. They stay in the storage untouched. */
  damagedCount: number;
};

export function recordKey({ type, id }: RecordName): string {
  return `${RECORD_PREFIX}${type}/${id}`;
}

export function openRecordLog(storage: KeyValueStorage): RecordLog {
  const records = new Map<string, StoredRecord>();
  const keys = keysUnder(storage, RECORD_PREFIX);
  for (const key of keys) {
    const record = readJson(storage, key, storedRecordSchema);
    if (record) records.set(key, record);
  }
  const damagedCount = keys.length - records.size;

  let unfinished = readJson(storage, JOURNAL_KEY, z.array(storedRecordSchema)) ?? [];
  for (const record of unfinished) records.set(recordKey(record), record);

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

  return {
    get: (name) => records.get(recordKey(name)),
    all: () => [...records.values()],
    write: (batch) => {
      try {
        finishInterruptedWrite();
        if (batch.length > 1) saveTogether(batch);
        else batch.forEach(save);
      } catch (cause) {
        throw new RefusedEdit('storageFull', { cause });
      }
      for (const record of batch) records.set(recordKey(record), record);
    },
    damagedCount,
  };
}
