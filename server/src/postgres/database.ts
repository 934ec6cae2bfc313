import { type Generated, Kysely, PostgresDialect, sql, type Transaction } from 'kysely';
import { Pool } from 'pg';

import { Refusal } from '../refusal.ts';
import { migrate } from './migrations.ts';

type Tables = {
  account: {
    id: Generated<string>;
    provider: string;
    subject: string;
    epoch: Generated<string>;
    head: Generated<Date>;
    live_records: Generated<number>;
  };
  renewal_token: { hash: string; account_id: string; used_at: Date };
  /** The columns that are read; `put_record` does the writing. */
  record: { account_id: string; changed_at: Date; envelope: string };
  backup: { account_id: string; id: string; created_at: Date; size_bytes: number; summary: string; payload: Buffer };
};

export type Database = Kysely<Tables>;

export async function openDatabase(connectionString: string): Promise<Database> {
  const pool = new Pool({
    connectionString,
    connectionTimeoutMillis: 10_000,
    // A server that hangs must not keep an account locked.
    idle_in_transaction_session_timeout: 30_000,
  });
  // A lost connection fails the query that meets it. Unheard, these events would end the process too.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));
  const database = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
  await migrate(database);
  return database;
}

/**
 * A transaction that holds the account's row until it commits, and gets a time later than any before it.
 * So writes become visible in the order of their times, and a reader's cursor never passes one still to commit.
 */
export function withAccountLock<T>(
  database: Database,
  { accountId, now }: { accountId: string; now: Date },
  work: (transaction: Transaction<Tables>, account: { head: Date; liveRecords: number }) => Promise<T>,
): Promise<T> {
  return database.transaction().execute(async (transaction) => {
    const account = await transaction
      .updateTable('account')
      .set({ head: sql`greatest(head + interval '1 millisecond', ${now})` })
      .where('id', '=', accountId)
      .returning(['head', 'live_records as liveRecords'])
      .executeTakeFirstOrThrow(() => new Refusal('unauthorized'));
    return work(transaction, account);
  });
}
