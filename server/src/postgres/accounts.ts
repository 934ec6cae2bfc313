import { sql } from 'kysely';
import { DatabaseError } from 'pg';

import { Refusal } from '../refusal.ts';
import { RATE_LIMIT, type RequestWindow, type Store, type TokenAccount, TOKENS_PER_ACCOUNT } from '../store.ts';
import { type Database, withAccountLock } from './database.ts';

type AccountQueries = Pick<Store, 'openAccount' | 'deleteAccount' | 'saveToken' | 'countRequest' | 'countTokenRequest'>;

const FOREIGN_KEY_VIOLATION = '23503';

/** The foreign key fails when the account's deletion commits between the lookup and the count. */
function rejectDeletedAccount(cause: unknown): never {
  const isDeleted = cause instanceof DatabaseError && cause.code === FOREIGN_KEY_VIOLATION;
  throw isDeleted ? new Refusal('unauthorized', { cause }) : cause;
}

export function accountQueries(database: Database): AccountQueries {
  return {
    openAccount: async ({ provider, subject }) => {
      const known = await database
        .selectFrom('account')
        .select(['id', 'epoch'])
        .where((row) => row.and({ provider, subject }))
        .executeTakeFirst();
      if (known) return known;
      // The idle update makes the loser of a race return the winner's row.
      return database
        .insertInto('account')
        .values({ provider, subject })
        .onConflict((conflict) => conflict.columns(['provider', 'subject']).doUpdateSet({ subject }))
        .returning(['id', 'epoch'])
        .executeTakeFirstOrThrow();
    },

    deleteAccount: async (accountId) => {
      await database.deleteFrom('account').where('id', '=', accountId).execute();
    },

    saveToken: (accountId, hash, usedAt) =>
      withAccountLock(database, { accountId, now: usedAt }, async (transaction, { head }) => {
        await transaction
          .insertInto('renewal_token')
          .values({ hash, account_id: accountId, used_at: head })
          .onConflict((conflict) => conflict.column('hash').doUpdateSet({ used_at: head }))
          .execute();
        const surplus = transaction
          .selectFrom('renewal_token')
          .select('hash')
          .where('account_id', '=', accountId)
          .orderBy('used_at', 'desc')
          .offset(TOKENS_PER_ACCOUNT);
        await transaction.deleteFrom('renewal_token').where('hash', 'in', surplus).execute();
      }),

    countRequest: async (accountId, now) => {
      const { rows } = await sql<RequestWindow>`
        select request_count as "requestCount", resets_at as "resetsAt"
        from count_request(${accountId}, ${now}, ${RATE_LIMIT.windowMs})`
        .execute(database)
        .catch(rejectDeletedAccount);
      const [requestWindow] = rows;
      if (!requestWindow) throw new Refusal('internal');
      return requestWindow;
    },

    countTokenRequest: async ({ hash, usedSince }, now) => {
      const { rows } = await sql<TokenAccount>`
        select id, epoch, used_at as "usedAt", request_count as "requestCount", resets_at as "resetsAt"
        from count_token_request(${hash}, ${usedSince}, ${now}, ${RATE_LIMIT.windowMs})`
        .execute(database)
        .catch(rejectDeletedAccount);
      return rows[0];
    },
  };
}
