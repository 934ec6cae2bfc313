import { dataSchemas, SCHEMA_VERSION } from '@domaplan/records';
import { dequal } from 'dequal';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { BackupContent, BackupRecord } from '@/domain/records/backup';
import { type Change, RefusedEdit } from '@/domain/records/change';
import { type HomeView, readHome } from '@/domain/records/home-view';
import { growthProblem, recordProblem } from '@/domain/records/limits';
import { isKnownType, readData } from '@/domain/records/read-data';
import { type KeyValueStorage, readJson, writeCache } from '@/lib/storage';

import { openRecordLog, recordKey, type RecordName, type StoredRecord } from './record-log';
import { createReplica, type Replica } from './replica';
import { EMPTY_TABLES, type Fields, fieldsOf, withRecords } from './tables';

/** Of two properties, a phone goes on showing the one that it had. */
const SHOWN_PROPERTY_KEY = 'shown-property';

export type Records = {
  view: StoreApi<HomeView>;
  /** Saves a person's edit and returns the edit that undoes it. Throws `RefusedEdit`, and then saves nothing. */
  apply(changes: readonly Change[]): Change[];
  damagedCount: number;
  /** Any of `view.properties`, as it would show. */
  viewOf(propertyId: string): HomeView;
  /** Every record that is not deleted, with the fields that this release does not know. */
  live(): BackupRecord[];
  /** Makes the home equal to a backup, as one batch of new edits under the old ids. Throws like `apply`. */
  replaceAll(backup: BackupContent): void;
  replica: Replica;
};

type RecordsOptions = { storage: KeyValueStorage; newId: () => string; now?: () => number };

function refuseNewerFormat(record: StoredRecord | undefined): void {
  if (record && !record.deleted && record.schema > SCHEMA_VERSION) throw new RefusedEdit('newerFormat');
}

/** Patches the stored JSON, so that fields of a later release survive. */
function dataAfter(change: Change, before: Fields | null): Fields | null {
  if (change.fields === null) return null;
  const data = { ...before, ...change.fields };
  const problem = recordProblem(change.fields, data);
  if (problem) throw new RefusedEdit(problem);
  const { error } = dataSchemas[change.type].safeParse(data);
  if (error) throw new RefusedEdit('gone', { cause: error });
  return data;
}

function inverseOf(change: Change, before: Fields | null): Change {
  if (!before || !change.fields) return { ...change, fields: before } as Change;
  const withDefaults: Fields = { ...readData(change.type, before), ...before };
  const fields = Object.fromEntries(Object.keys(change.fields).map((name) => [name, withDefaults[name]]));
  return { ...change, fields };
}

export function createRecords({ storage, newId, now = () => Date.now() }: RecordsOptions): Records {
  const log = openRecordLog(storage);
  let tables = withRecords(EMPTY_TABLES, log.all());
  let shownId = readJson(storage, SHOWN_PROPERTY_KEY, z.string());
  const view = createStore<HomeView>(() => readHome(tables, shownId));
  const replica = createReplica({ log, storage, now, commit });

  function commit(
    batch: readonly StoredRecord[],
    { withinLimits = false, propertyId = view.getState().property?.id } = {},
  ): void {
    const current = view.getState();
    const nextTables = withRecords(tables, batch);
    const next = readHome(nextTables, propertyId, current);
    const problem = withinLimits && growthProblem(current, next);
    if (problem) throw new RefusedEdit(problem);

    log.write(batch);
    tables = nextTables;
    if (next.property && next.property.id !== shownId) {
      shownId = next.property.id;
      writeCache(storage, SHOWN_PROPERTY_KEY, shownId);
    }
    view.setState(next, true);
  }

  function stamp({ type, id }: RecordName, data: Fields | null, schema = SCHEMA_VERSION): StoredRecord {
    const before = log.get({ type, id });
    const time = Math.max(replica.serverNow(), before ? Date.parse(before.updatedAt) + 1 : 0);
    return {
      type,
      id,
      updatedAt: new Date(time).toISOString(),
      writeId: newId(),
      deleted: data === null,
      schema,
      data,
      dirty: true,
      base: before?.base ?? null,
      sent: before?.sent,
    };
  }

  function apply(changes: readonly Change[]): Change[] {
    const batch = new Map<string, StoredRecord>();
    const undo: Change[] = [];
    for (const change of changes) {
      const record = batch.get(recordKey(change)) ?? log.get(change);
      refuseNewerFormat(record);
      const before = fieldsOf(record);
      const data = dataAfter(change, before);
      if (dequal(data, before)) continue;
      undo.push(inverseOf(change, before));
      batch.set(recordKey(change), stamp(change, data));
    }
    if (batch.size > 0) commit([...batch.values()], { withinLimits: true });
    return undo.reverse();
  }

  function live(): BackupRecord[] {
    return log.all().flatMap((record) => {
      const { type, id, schema, deleted } = record;
      const data = schema > SCHEMA_VERSION ? record.data : fieldsOf(record);
      return data && !deleted ? [{ type, id, schema, data }] : [];
    });
  }

  function replaceAll({ records, propertyId }: BackupContent): void {
    const tombstones = live()
      .filter(({ type }) => isKnownType(type))
      .map((record) => stamp(record, null));
    const restored = records.map((record) => stamp(record, record.data, record.schema));
    const batch = new Map([...tombstones, ...restored].map((record) => [recordKey(record), record]));
    batch.forEach((record) => refuseNewerFormat(log.get(record)));
    commit([...batch.values()], { propertyId });
  }

  return {
    view,
    apply,
    damagedCount: log.damagedCount,
    viewOf: (propertyId) => readHome(tables, propertyId),
    live,
    replaceAll,
    replica,
  };
}
