import { type Envelope, supersedes } from '@domaplan/records';
import { sql } from 'kysely';

import { liveRecordsAfter, PAGE, type Store } from '../store.ts';
import { type Database, withAccountLock } from './database.ts';

export function recordQueries(database: Database): Pick<Store, 'putRecord' | 'readChanges'> {
  return {
    putRecord: (accountId, record, now) =>
      withAccountLock(database, { accountId, now }, async (transaction, { head, liveRecords }) => {
        const key = { account_id: accountId, type: record.type, id: record.id };
        const row = await transaction
          .selectFrom('record')
          .select('envelope')
          .where((each) => each.and(key))
          .executeTakeFirst();
        const stored = row && (JSON.parse(row.envelope) as Envelope);
        if (stored && !supersedes(record, stored)) return row.envelope;

        const change = { changed_at: head, envelope: JSON.stringify(record) };
        const count = { live_records: liveRecordsAfter(liveRecords, record, stored) };
        await transaction
          .with('counted', (query) => query.updateTable('account').set(count).where('id', '=', accountId))
          .insertInto('record')
          .values({ ...key, ...change })
          .onConflict((conflict) => conflict.columns(['account_id', 'type', 'id']).doUpdateSet(change))
          .execute();
        return change.envelope;
      }),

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
