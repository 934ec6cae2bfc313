import type { TrustedIssuer } from './identity.ts';
import type { Account, Store } from './store.ts';

/** The outside world, as an entry point hands it to the routes. */
export type ServerContext = { store: Store; issuers: readonly TrustedIssuer[]; now: () => Date };

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every route but the health check. */
    account: Account;
  }
}
