import { type Store, TOKENS_PER_ACCOUNT } from '../store.ts';
import { type Database, withAccountLock } from './database.ts';

type AccountQueries = Pick<Store, 'openAccount' | 'deleteAccount' | 'saveToken' | 'findToken'>;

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

    findToken: (hash) =>
      database
        .selectFrom('renewal_token')
        .innerJoin('account', 'account.id', 'account_id')
        .select(['id', 'epoch', 'used_at as usedAt'])
        .where('hash', '=', hash)
        .executeTakeFirst(),
  };
}
