import { createMemoryStore } from '../../../dev/stand-ins/cloud/memory-store';
import { createApp } from '../../../server/src/app';

/** The real routes over the in-memory store, reached through a `fetch` that opens no socket. */
export function createRoutes({ issuers = [], now = () => new Date() } = {}) {
  const logins = new Map();
  const store = createMemoryStore(logins);
  const app = createApp({ store, issuers, now }, 'silent');
  return {
    store,
    logins,
    payloadOf: (accountId, id) => store.readPayload(accountId, id, { start: 0, length: Infinity }),
    loseAllData: () => Object.assign(store, createMemoryStore(logins)),
    fetch: async (url, { method, headers, body }) => {
      const reply = await app.inject({ url, method, headers, payload: body });
      return new Response(reply.body || null, { status: reply.statusCode, headers: reply.headers });
    },
  };
}
