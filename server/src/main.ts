import closeWithGrace from 'close-with-grace';

import { createApp } from './app.ts';
import { trustProvider } from './identity.ts';
import { openDatabase } from './postgres/database.ts';
import { createPostgresStore } from './postgres/store.ts';
import { readSettings } from './settings.ts';

async function main(): Promise<void> {
  const { DATABASE_URL, HOST, PORT, IDENTITY_PROVIDERS } = readSettings(process.env);
  const database = await openDatabase(DATABASE_URL);
  const issuers = IDENTITY_PROVIDERS.map(trustProvider);
  const app = createApp({ store: createPostgresStore(database), issuers, now: () => new Date() }, 'info');
  closeWithGrace({ delay: 20_000, logger: app.log }, async ({ signal, err }) => {
    if (err) app.log.fatal({ stack: err.stack }, 'stopping');
    else app.log.info({ signal }, 'stopping');
    // A connection that was busy at the signal would otherwise be kept alive, and the server with it.
    setInterval(() => app.server.closeIdleConnections(), 100).unref();
    await app.close();
    await database.destroy();
  });
  await app.listen({ host: HOST, port: PORT });
}

main().catch((error: NodeJS.ErrnoException) => {
  console.error(`The server cannot start.\n${error.message || error.code}`);
  process.exit(1);
});
