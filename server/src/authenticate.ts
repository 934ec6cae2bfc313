import { randomBytes } from 'node:crypto';

import { HEADERS } from '@domaplan/records';
import type { FastifyReply, FastifyRequest } from 'fastify';

import type { ServerContext } from './context.ts';
import { sha256, verifyIdentity } from './identity.ts';
import { Refusal } from './refusal.ts';
import type { Account } from './store.ts';

const RENEWAL_PREFIX = 'dpr_';
const DAY_MS = 86_400_000;
const LAPSES_AFTER_MS = 365 * DAY_MS;

async function renewedAccount({ store, now }: ServerContext, token: string): Promise<Account> {
  const hash = sha256(token);
  const found = await store.findToken(hash);
  if (!found) throw new Refusal('unauthorized');
  const unusedFor = now().getTime() - found.usedAt.getTime();
  if (unusedFor > LAPSES_AFTER_MS) throw new Refusal('unauthorized');
  // Noted once a day, so that reading costs no write.
  if (unusedFor > DAY_MS) await store.saveToken(found.id, hash, now());
  return found;
}

/** The account of a request's bearer token. An identity token can be traded for a renewal token on the way. */
export async function authenticate(
  context: ServerContext,
  { headers }: FastifyRequest,
  reply: FastifyReply,
): Promise<Account> {
  const token = /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1];
  if (!token) throw new Refusal('unauthorized');
  if (token.startsWith(RENEWAL_PREFIX)) return renewedAccount(context, token);

  const { store, issuers, now } = context;
  const account = await store.openAccount(await verifyIdentity(issuers, token, headers[HEADERS.nonce]?.toString()));
  if (headers[HEADERS.renewal] === 'request') {
    const renewal = RENEWAL_PREFIX + randomBytes(32).toString('base64url');
    await store.saveToken(account.id, sha256(renewal), now());
    void reply.header(HEADERS.renewal, renewal);
  }
  return account;
}
