import { dataSchemas, SCHEMA_VERSION } from '@domaplan/records';
import { dequal } from 'dequal';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { type Change, RefusedEdit } from '@/domain/records/change';
import { type HomeView, readHome } from '@/domain/records/home-view';
import { growthProblem, recordProblem } from '@/domain/records/limits';
import type { KeyValueStorage } from '@/lib/storage';

import { openRecordLog, recordKey, type StoredRecord } from './record-log';
import { EMPTY_TABLES, withRecords } from './tables';

export type Records = {
  view: StoreApi<HomeView>;
  /** Saves a person's edit and returns the edit that undoes it. Throws `RefusedEdit`, and then saves nothing. */
  apply(changes: readonly Change[]): Change[];
  damagedCount: number;
};

type RecordsOptions = { storage: KeyValueStorage; newId: () => string; now?: () => number };

type Fields = Record<string, unknown>;

/** Patches the stored JSON, so that fields of a later release survive. */
function dataAfter(change: Change, before: StoredRecord | undefined): Fields | null {
  if (before && before.schema > SCHEMA_VERSION) throw new RefusedEdit('newerFormat');
  if (change.fields === null) return null;
  const data = { ...before?.data, ...change.fields };
  const problem = recordProblem(change.fields, data);
  if (problem) throw new RefusedEdit(problem);
  const { error } = dataSchemas[change.type].safeParse(data);
  if (error) throw new RefusedEdit('gone', { cause: error });
  return data;
}

function inverseOf(change: Change, before: Fields | null): Change {
  if (!before || !change.fields) return { ...change, fields: before } as Change;
  const withDefaults: Fields = { ...dataSchemas[change.type].safeParse(before).data, ...before };
  const fields = Object.fromEntries(Object.keys(change.fields).map((name) => [name, withDefaults[name]]));
  return { ...change, fields };
}

export function createRecords({ storage, newId, now = Date.now }: RecordsOptions): Records {
  const log = openRecordLog(storage);
  let tables = withRecords(EMPTY_TABLES, log.all());
  const view = createStore<HomeView>(() => readHome(tables, undefined));

  function stamp({ type, id }: Change, data: Fields | null): StoredRecord {
    const before = log.get({ type, id });
    const time = Math.max(now(), before ? Date.parse(before.updatedAt) + 1 : 0);
    return {
      type,
      id,
      updatedAt: new Date(time).toISOString(),
      writeId: newId(),
      deleted: data === null,
      schema: SCHEMA_VERSION,
      data,
      dirty: true,
      base: before?.base ?? null,
    };
  }

  function apply(changes: readonly Change[]): Change[] {
    const batch = new Map<string, StoredRecord>();
    const undo: Change[] = [];
    for (const change of changes) {
      const before = batch.get(recordKey(change)) ?? log.get(change);
      const data = dataAfter(change, before);
      if (dequal(data, before?.data ?? null)) continue;
      undo.push(inverseOf(change, before?.data ?? null));
      batch.set(recordKey(change), stamp(change, data));
    }
    if (batch.size === 0) return [];

    const current = view.getState();
    const nextTables = withRecords(tables, [...batch.values()]);
    const next = readHome(nextTables, current.property?.id, current);
    const problem = growthProblem(current, next);
    if (problem) throw new RefusedEdit(problem);

    log.write([...batch.values()]);
    tables = nextTables;
    view.setState(next, true);
    return undo.reverse();
  }

  return { view, apply, damagedCount: log.damagedCount };
}
