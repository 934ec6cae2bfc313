import { randomUUID } from 'node:crypto';
import { after, before, beforeEach } from 'node:test';

import { createLocalIssuer } from '../../dev/stand-ins/cloud/issuer.ts';
import { createApp } from '../src/app.ts';

export const MINUTE = 60_000;
export const DAY = 1440 * MINUTE;

/** The routes over a store, inside the current `describe`, with a clock that a test can move on. */
export function harness(openStore) {
  const server = {
    clockAhead: 0,
    as: (token, headers = {}) => {
      const call = (method, url, payload) =>
        server.app.inject({ method, url, payload, headers: { authorization: `Bearer ${token}`, ...headers } });
      const page = async (since) => (await call('GET', since ? `/sync?since=${since}` : '/sync')).json();
      return {
        call,
        page,
        put: (record) => call('PUT', `/records/${record.type}/${encodeURIComponent(record.id)}`, record),
        backups: async () => (await call('GET', '/backups')).json(),
        pages: async () => {
          const pages = [await page()];
          while (pages.at(-1).more) pages.push(await page(pages.at(-1).next));
          return pages;
        },
      };
    },
    owner: async (sub = randomUUID()) => server.as(await server.apple.sign({ sub })),
  };
  before(async () => {
    server.apple = await createLocalIssuer('https://appleid.apple.com');
    server.google = await createLocalIssuer('https://accounts.google.com');
    server.store = await openStore();
    const now = () => new Date(Date.now() + server.clockAhead);
    server.app = createApp({ store: server.store, issuers: [server.apple, server.google], now }, 'silent');
  });
  beforeEach(() => {
    server.clockAhead = 0;
  });
  after(() => server.app.close());
  return server;
}
