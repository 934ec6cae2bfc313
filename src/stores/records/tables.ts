import { RECORD_TYPES, type RecordType } from '@domaplan/records';

import type { Tables } from '@/domain/records/home-view';
import { isKnownType, readData } from '@/domain/records/read-data';

import type { StoredRecord } from './record-log';

export type Fields = Record<string, unknown>;

export const EMPTY_TABLES = Object.fromEntries(RECORD_TYPES.map((type) => [type, new Map()])) as unknown as Tables;

/** What the owner sees and edits of a record; null when there is none. */
export function fieldsOf(record: StoredRecord | undefined): Fields | null {
  return record && !record.deleted ? (record.lastReadable ?? record.data ?? null) : null;
}

/** The tables with these records merged in. One that this release cannot read is left out, and stays stored. */
export function withRecords(tables: Tables, records: readonly StoredRecord[]): Tables {
  const changed: Partial<Record<RecordType, Map<string, unknown>>> = {};
  for (const record of records) {
    const { type, id } = record;
    if (!isKnownType(type)) continue;
    const table = (changed[type] ??= new Map<string, unknown>(tables[type]));
    const fields = readData(type, fieldsOf(record));
    if (fields) table.set(id, { ...fields, id });
    else table.delete(id);
  }
  return { ...tables, ...changed } as Tables;
}
