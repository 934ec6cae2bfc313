import { type BackupEntry, backupEntrySchema, type BackupSummary, jsonBytes, LIMITS } from '@domaplan/records';
import { z } from 'zod';

import { type BackupPayload, readBackup, recordsOfProperties, summarize, writeBackup } from '@/domain/records/backup';
import { type Change, RefusedEdit } from '@/domain/records/change';
import { SyncFailure } from '@/lib/api/sync-failure';
import { keysUnder, readJson } from '@/lib/storage';

import type { Home } from '../home';
import { saveJson } from '../records/save-json';
import type { Exchange } from './exchange';

const SAFETY_PREFIX = 'safety-copy/';

const safetyCopySchema = backupEntrySchema.extend({ payload: z.unknown() });

/** Calls reject with a `SyncFailure` or a `RefusedEdit`, and then the home is as it was. */
export type Backups = {
  list(): Promise<BackupEntry[]>;
  create(): Promise<BackupEntry>;
  remove(id: string): Promise<unknown>;
  restore(id: string): Promise<void>;
  /** The home as it was before the last restore, kept on this phone. */
  safetyCopies(): BackupEntry[];
  /** Needs no server. */
  restoreSafetyCopy(id: string): Promise<void>;
  /** Of several properties, backs up each of the others, and then deletes them. */
  keepOnly(propertyId: string): Promise<void>;
};

type Snapshot = { summary: BackupSummary; payload: BackupPayload };

export function createBackups(
  { records, storage, newId }: Pick<Home, 'records' | 'storage' | 'newId'>,
  exchange: () => Exchange,
): Backups {
  /** By checksum. A retry after a lost reply reuses its id, so that it cannot push an older backup out. */
  const unconfirmedIds = new Map<string, string>();
  const propertyIds = (): string[] => records.view.getState().properties.map(({ id }) => id);

  function snapshot(propertyId: string, included = propertyIds()): Snapshot {
    const payload = writeBackup({ propertyId, records: recordsOfProperties(records.live(), included) });
    return { payload, summary: summarize(records.viewOf(propertyId)) };
  }

  async function upload({ payload, summary }: Snapshot): Promise<BackupEntry> {
    if (jsonBytes(payload) > LIMITS.backupBytes) throw new SyncFailure('backupTooLarge');
    const id = unconfirmedIds.get(payload.checksum) ?? newId();
    unconfirmedIds.set(payload.checksum, id);
    const entry = await exchange().api.saveBackup({ id, summary, payload });
    unconfirmedIds.delete(payload.checksum);
    return entry;
  }

  function saveSafetyCopy(id: string, copy: Snapshot): void {
    const createdAt = new Date(records.replica.serverNow()).toISOString();
    saveJson(storage, SAFETY_PREFIX + id, { id, createdAt, sizeBytes: jsonBytes(copy.payload), ...copy });
  }

  /** Older safety copies go only once the restore is saved, since one of them may be what is being restored. */
  function replaceHome(payload: unknown): void {
    const backup = readBackup(payload);
    if (typeof backup === 'string') throw new SyncFailure(backup);
    const { property } = records.view.getState();
    if (!property) return records.replaceAll(backup);

    const olderCopies = keysUnder(storage, SAFETY_PREFIX);
    const id = newId();
    saveSafetyCopy(id, snapshot(property.id));
    try {
      records.replaceAll(backup);
    } catch (error) {
      storage.remove(SAFETY_PREFIX + id);
      throw error;
    }
    for (const key of olderCopies) storage.remove(key);
  }

  return {
    list: async () => exchange().api.listBackups(),
    remove: async (id) => exchange().api.deleteBackup(id),
    create: async () => {
      await exchange().pull();
      const { property } = records.view.getState();
      if (!property) throw new RefusedEdit('gone');
      return upload(snapshot(property.id));
    },
    restore: async (id) => {
      const payload = await exchange().api.readBackup(id);
      await exchange().pull();
      replaceHome(payload);
    },
    safetyCopies: () =>
      keysUnder(storage, SAFETY_PREFIX).flatMap((key) => readJson(storage, key, backupEntrySchema) ?? []),
    restoreSafetyCopy: async (id) => replaceHome(readJson(storage, SAFETY_PREFIX + id, safetyCopySchema)?.payload),
    keepOnly: async (propertyId) => {
      await exchange().pull();
      const others = propertyIds().filter((id) => id !== propertyId);
      for (const id of others) await upload(snapshot(id, [id]));
      // Another phone may have made the opposite choice meanwhile.
      await exchange().pull();
      if (!propertyIds().includes(propertyId)) throw new RefusedEdit('gone');
      records.apply(others.map((id): Change => ({ type: 'property', id, fields: null })));
    },
  };
}
