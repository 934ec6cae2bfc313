import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { LIMITS } from '@domaplan/records';

import { createMemoryStore } from '../../dev/stand-ins/cloud/memory-store.ts';
import { describeContract } from './contract/index.ts';
import { harness } from './harness.ts';
import { sampleRecord } from './sample-record.ts';

describeContract('in memory', createMemoryStore, async (store, accountId, count) => {
  for (let at = 0; at < count; at++) await store.putRecord(accountId, sampleRecord(), new Date());
});

describe('the rate limit', () => {
  const server = harness(createMemoryStore);

  it('lets a full account through, then holds back that account alone', async () => {
    const identity = server.as(await server.apple.sign({ sub: 'eager' }), { 'renewal-token': 'request' });
    const eager = server.as((await identity.call('GET', '/backups')).headers['renewal-token']);
    let [reply, answered] = [undefined, 0];
    do reply = await eager.call('GET', '/backups');
    while (reply.statusCode === 200 && ++answered < 2 * LIMITS.liveRecords);

    assert.ok(answered > LIMITS.liveRecords);
    assert.deepEqual([reply.statusCode, reply.json().code], [429, 'tooManyRequests']);
    assert.ok(Number(reply.headers['retry-after']) > 0);
    assert.deepEqual(await (await server.owner()).backups(), []);
  });
});
