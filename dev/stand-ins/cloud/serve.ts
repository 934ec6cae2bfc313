import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { HEADERS } from '@domaplan/records';
import cors from '@fastify/cors';
import { z } from 'zod';

import { createApp } from '../../../server/src/app';
import { sha256 } from '../../../server/src/identity';
import { openDatabase } from '../../../server/src/postgres/database';
import { createPostgresStore } from '../../../server/src/postgres/store';
import type { Store } from '../../../server/src/store';
import { createLocalIssuer } from './issuer';
import { createMemoryStore, type Logins } from './memory-store';

const signInSchema = z.object({ account: z.string().min(1), nonce: z.string() });

/** Only the logins outlive a restart, so that browsers carry on and fill the empty store again by themselves. */
function storeThatKeepsLogins(file: string): Store {
  const logins: Logins = new Map(existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')) : []);
  const store = createMemoryStore(logins);
  const save = (): void => {
    mkdirSync(path.dirname(file), { recursive: true });
    writeFileSync(file, JSON.stringify([...logins]));
  };
  return {
    ...store,
    saveToken: (...token) => store.saveToken(...token).then(save),
    deleteAccount: (accountId) => store.deleteAccount(accountId).then(save),
  };
}

/** Starts the sync server that the browser's app talks to, one port above it, and returns how to stop it. */
export async function serveCloud(appPort: number): Promise<() => Promise<void>> {
  const database = process.env.DATABASE_URL ? await openDatabase(process.env.DATABASE_URL) : null;
  const store = database
    ? createPostgresStore(database)
    : storeThatKeepsLogins(path.join(__dirname, `../../.expo/cloud-logins-${appPort}.json`));
  const issuer = await createLocalIssuer();
  const app = createApp({ store, issuers: [issuer], now: () => new Date() }, 'error');
  await app.register(cors, {
    origin: [`http://localhost:${appPort}`, `http://127.0.0.1:${appPort}`],
    methods: ['GET', 'PUT', 'POST', 'DELETE'],
    exposedHeaders: [HEADERS.renewal, 'retry-after'],
    maxAge: 3_600,
  });
  app.post<{ Body: z.infer<typeof signInSchema> }>('/stand-in/token', { schema: { body: signInSchema } }, ({ body }) =>
    issuer.sign({ sub: body.account, nonce: sha256(body.nonce) }),
  );
  await app.listen({ host: '127.0.0.1', port: appPort + 1 });
  return async () => {
    await app.close();
    await database?.destroy();
  };
}
