import { randomBytes } from 'node:crypto';

import { HEADERS } from '@domaplan/records';
import type { FastifyReply, FastifyRequest } from 'fastify';

import type { ServerContext } from './context.ts';
import { sha256, verifyIdentity } from './identity.ts';
import { Refusal } from './refusal.ts';
import { type Account, RATE_LIMIT, type RequestWindow } from './store.ts';

const RENEWAL_PREFIX = 'dpr_';
const DAY_MS = 86_400_000;
const LAPSES_AFTER_MS = 365 * DAY_MS;

function enforceRateLimit({ requestCount, resetsAt }: RequestWindow, now: Date, reply: FastifyReply): void {
  if (requestCount <= RATE_LIMIT.maxRequests) return;
  const retryAfterSeconds = Math.ceil((resetsAt.getTime() - now.getTime()) / 1000);
  void reply.header('retry-after', retryAfterSeconds);
  throw new Refusal('tooManyRequests');
}

async function authenticateRenewalToken(context: ServerContext, token: string, reply: FastifyReply): Promise<Account> {
  const now = context.now();
  const hash = sha256(token);
  const usedSince = new Date(now.getTime() - LAPSES_AFTER_MS);
  const found = await context.store.countTokenRequest({ hash, usedSince }, now);
  if (!found) throw new Refusal('unauthorized');
  enforceRateLimit(found, now, reply);
  // `usedAt` is updated once a day, so that a read needs no durable write.
  if (now.getTime() - found.usedAt.getTime() > DAY_MS) await context.store.saveToken(found.id, hash, now);
  return found;
}

/**
 * Returns the account of the request's bearer token, and counts the request against that account's rate limit.
 * An identity token can be exchanged for a renewal token in the same request.
 */
export async function authenticate(
  context: ServerContext,
  { headers }: FastifyRequest,
  reply: FastifyReply,
): Promise<Account> {
  const token = /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1];
  if (!token) throw new Refusal('unauthorized');
  if (token.startsWith(RENEWAL_PREFIX)) return authenticateRenewalToken(context, token, reply);

  const { store, issuers } = context;
  const account = await store.openAccount(await verifyIdentity(issuers, token, headers[HEADERS.nonce]?.toString()));
  const now = context.now();
  enforceRateLimit(await store.countRequest(account.id, now), now, reply);
  if (headers[HEADERS.renewal] === 'request') {
    const renewal = RENEWAL_PREFIX + randomBytes(32).toString('base64url');
    await store.saveToken(account.id, sha256(renewal), now);
    void reply.header(HEADERS.renewal, renewal);
  }
  return account;
}
