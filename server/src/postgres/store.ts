import { sql } from 'kysely';

import type { Store } from '../store.ts';
import { accountQueries } from './accounts.ts';
import { backupQueries } from './backups.ts';
import type { Database } from './database.ts';
import { recordQueries } from './records.ts';

export function createPostgresStore(database: Database): Store {
  return {
    ping: async () => void (await sql`select 1`.execute(database)),
    ...accountQueries(database),
    ...recordQueries(database),
    ...backupQueries(database),
  };
}
