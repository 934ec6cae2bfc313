import { LIMITS } from '@domaplan/records';
import { sql } from 'kysely';

import { Refusal } from '../refusal.ts';
import { PAGE, type Store } from '../store.ts';
import type { Database } from './database.ts';

type PutOutcome = { winner: string | null; refusal: 'unauthorized' | 'accountFull' | null };

export function recordQueries(database: Database): Pick<Store, 'putRecord' | 'readChanges'> {
  return {
    putRecord: async (accountId, record, now) => {
      const { type, id, updatedAt, writeId, deleted } = record;
      const { rows } = await sql<PutOutcome>`
        select * from put_record(
          ${accountId}, ${now}, ${LIMITS.liveRecords},
          ${type}, ${id}, ${updatedAt}, ${writeId}, ${deleted}, ${JSON.stringify(record)}
        )`.execute(database);
      const [outcome] = rows;
      if (!outcome?.winner) throw new Refusal(outcome?.refusal ?? 'internal');
      return outcome.winner;
    },

    readChanges: async (accountId, since) => {
      const candidates = database
        .selectFrom('record')
        .select([
          'envelope',
          'changed_at as changedAt',
          sql<number>`sum(octet_length(envelope)) over (order by changed_at)`.as('bytesSoFar'),
          sql<boolean>`lead(true, 1, false) over (order by changed_at)`.as('isFollowed'),
        ])
        .where('account_id', '=', accountId)
        .where('changed_at', '>', since)
        .orderBy('changed_at')
        .limit(PAGE.records);
      const changes = await database
        .selectFrom(candidates.as('candidate'))
        .select(['envelope', 'changedAt', 'isFollowed'])
        .where('bytesSoFar', '<=', PAGE.bytes)
        .orderBy('changedAt')
        .execute();
      return { changes, more: changes.at(-1)?.isFollowed ?? false };
    },
  };
}
