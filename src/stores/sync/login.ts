import { z } from 'zod';

import type { Bearer } from '@/lib/api/sync-api';
import { SyncFailure } from '@/lib/api/sync-failure';
import { type KeyValueStorage, readJson } from '@/lib/storage';
import type { SecretStore } from '@/services/secret-store';

import { saveJson } from '../records/save-json';

const LOGIN_KEY = 'sync/login';

const loginSchema = z.object({ id: z.string(), label: z.string().nullable(), secretKey: z.string() });

/** The account that this phone syncs with. Each login has a secret of its own, so no token serves another account. */
export type Login = z.infer<typeof loginSchema>;

type Logins = {
  saved(): Login | undefined;
  save(account: Omit<Login, 'secretKey'>, renewalToken: string): Promise<Login>;
  /** Reads the secure store once. A phone restored from another's backup has the login but not its secret. */
  bearerOf(login: Login): () => Promise<Bearer>;
  dropToken(): Promise<void>;
  clear(): Promise<void>;
};

export function createLogins(storage: KeyValueStorage, secrets: SecretStore, newId: () => string): Logins {
  const saved = (): Login | undefined => readJson(storage, LOGIN_KEY, loginSchema);

  async function dropToken(login = saved()): Promise<void> {
    if (login) await secrets.remove(login.secretKey);
  }

  return {
    saved,
    dropToken,
    save: async (account, renewalToken) => {
      const previous = saved();
      const login = { ...account, secretKey: `sync.${newId()}` };
      await secrets.set(login.secretKey, renewalToken);
      saveJson(storage, LOGIN_KEY, login);
      if (previous) await dropToken(previous);
      return login;
    },
    bearerOf: ({ secretKey }) => {
      let token: string | null = null;
      return async () => {
        token ??= await secrets.get(secretKey);
        if (token === null) throw new SyncFailure('unauthorized');
        return { token };
      };
    },
    clear: async () => {
      const login = saved();
      storage.remove(LOGIN_KEY);
      await dropToken(login);
    },
  };
}
