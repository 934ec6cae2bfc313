import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { it } from 'node:test';

import { LIMITS } from '@domaplan/records';

import { RATE_LIMIT } from '../../src/store.ts';
import { DAY } from '../harness.ts';

export function testRateLimit(server, addRequests) {
  const sendRequest = (client) => client.call('GET', '/backups');
  const getStatus = async (client) => (await sendRequest(client)).statusCode;

  /** A new account that has made `requestCount` requests, its sign-in included, and a client for each token type. */
  async function createAccount(requestCount) {
    const subject = randomUUID();
    const identityClient = server.as(await server.apple.sign({ sub: subject }), { 'renewal-token': 'request' });
    const renewalClient = server.as((await sendRequest(identityClient)).headers['renewal-token']);
    const { id } = await server.store.openAccount({ provider: server.apple.issuer, subject });
    await addRequests(server.store, id, requestCount - 1);
    return { id, identityClient, renewalClient };
  }

  it('accepts more requests in a window than a full account has records', async () => {
    const { renewalClient } = await createAccount(LIMITS.liveRecords);
    assert.equal(await getStatus(renewalClient), 200);
  });

  it('answers 429 from the first request over the rate limit', async () => {
    const { renewalClient } = await createAccount(RATE_LIMIT.maxRequests - 1);
    assert.equal(await getStatus(renewalClient), 200);
    const reply = await sendRequest(renewalClient);
    assert.deepEqual([reply.statusCode, reply.json().code], [429, 'tooManyRequests']);
  });

  it('issues no renewal token over the rate limit', async () => {
    const { identityClient } = await createAccount(RATE_LIMIT.maxRequests);
    const reply = await sendRequest(identityClient);
    assert.deepEqual([reply.statusCode, reply.headers['renewal-token']], [429, undefined]);
  });

  it('limits each account separately', async () => {
    await createAccount(RATE_LIMIT.maxRequests);
    assert.equal(await getStatus(await server.owner()), 200);
  });

  it('accepts requests again once Retry-After has elapsed', async () => {
    const { renewalClient } = await createAccount(RATE_LIMIT.maxRequests);
    server.clockAhead = RATE_LIMIT.windowMs / 2;
    const retryAfterMs = Number((await sendRequest(renewalClient)).headers['retry-after']) * 1000;
    assert.ok(retryAfterMs > 0 && retryAfterMs <= RATE_LIMIT.windowMs / 2);
    server.clockAhead += retryAfterMs;
    assert.equal(await getStatus(renewalClient), 200);
  });

  it('does not count a request with an expired renewal token', async () => {
    const { id, renewalClient } = await createAccount(1);
    server.clockAhead = 366 * DAY;
    await sendRequest(renewalClient);
    const { requestCount } = await server.store.countRequest(id, new Date(Date.now() + server.clockAhead));
    assert.equal(requestCount, 1);
  });
}
