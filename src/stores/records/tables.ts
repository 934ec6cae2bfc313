import { dataSchemas, type Envelope, RECORD_TYPES, type RecordType } from '@domaplan/records';

import type { Tables } from '@/domain/records/home-view';

export const EMPTY_TABLES = Object.fromEntries(RECORD_TYPES.map((type) => [type, new Map()])) as unknown as Tables;

/** The tables with these records merged in. One that this release cannot read is left out, and stays stored. */
export function withRecords(tables: Tables, records: readonly Envelope[]): Tables {
  const changed: Partial<Record<RecordType, Map<string, unknown>>> = {};
  for (const { type: typeName, id, deleted, data } of records) {
    const type = RECORD_TYPES.find((known) => known === typeName);
    if (!type) continue;
    const table = (changed[type] ??= new Map<string, unknown>(tables[type]));
    const fields = deleted ? undefined : dataSchemas[type].safeParse(data).data;
    if (fields) table.set(id, { ...fields, id });
    else table.delete(id);
  }
  return { ...tables, ...changed } as Tables;
}
