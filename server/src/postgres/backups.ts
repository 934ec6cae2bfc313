import { type BackupEntry, LIMITS } from '@domaplan/records';
import { sql } from 'kysely';

import type { Store } from '../store.ts';
import { type Database, withAccountLock } from './database.ts';

type BackupQueries = Pick<Store, 'listBackups' | 'readPayload' | 'saveBackup' | 'deleteBackup'>;

const ENTRY_COLUMNS = ['id', 'created_at', 'size_bytes', 'summary'] as const;

function toEntry(row: { id: string; created_at: Date; size_bytes: number; summary: string }): BackupEntry {
  return {
    id: row.id,
    createdAt: row.created_at.toISOString(),
    sizeBytes: row.size_bytes,
    summary: JSON.parse(row.summary) as BackupEntry['summary'],
  };
}

async function listBackups(database: Database, accountId: string): Promise<BackupEntry[]> {
  const rows = await database
    .selectFrom('backup')
    .select(ENTRY_COLUMNS)
    .where('account_id', '=', accountId)
    .orderBy('created_at', 'desc')
    .execute();
  return rows.map(toEntry);
}

async function deleteBackup(database: Database, accountId: string, id: string): Promise<void> {
  await database.deleteFrom('backup').where('account_id', '=', accountId).where('id', '=', id).execute();
}

export function backupQueries(database: Database): BackupQueries {
  return {
    listBackups: (accountId) => listBackups(database, accountId),
    deleteBackup: (accountId, id) => deleteBackup(database, accountId, id),

    readPayload: async (accountId, id, { start, length }) => {
      const row = await database
        .selectFrom('backup')
        .select(sql<Buffer>`substr(payload, ${start + 1}, ${length})`.as('part'))
        .where('account_id', '=', accountId)
        .where('id', '=', id)
        .executeTakeFirst();
      return row?.part;
    },

    saveBackup: (accountId, { id, summary, payload }, now) =>
      withAccountLock(database, { accountId, now }, async (transaction, { head }) => {
        const kept = await listBackups(transaction, accountId);
        const known = kept.find((entry) => entry.id === id);
        if (known) return known;
        for (const oldest of kept.slice(LIMITS.backups - 1)) await deleteBackup(transaction, accountId, oldest.id);
        const row = { id, created_at: head, size_bytes: payload.length, summary: JSON.stringify(summary) };
        await transaction
          .insertInto('backup')
          .values({ ...row, account_id: accountId, payload })
          .execute();
        return toEntry(row);
      }),
  };
}
