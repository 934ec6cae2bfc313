import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { after, before, describe, it } from 'node:test';

import { openDatabase } from '../src/postgres/database.ts';
import { createPostgresStore } from '../src/postgres/store.ts';
import { RATE_LIMIT } from '../src/store.ts';
import { describeContract } from './contract/index.ts';
import { deploy } from './deployment.ts';
import { sampleRecord } from './sample-record.ts';

const DATABASE_URL = process.env.DATABASE_URL;
const skip = !DATABASE_URL && 'PostgreSQL was left out: set DATABASE_URL to test on it';

function client(token) {
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
  const seen = new Map();
  let since = new Date(0).toISOString();
  return {
    seen,
    put: async ({ url }, record) => {
      const options = { method: 'PUT', headers, body: JSON.stringify(record) };
      const response = await fetch(`${url}/records/${record.type}/${record.id}`, options);
      await response.text();
      return response.status;
    },
    catchUp: async ({ url }) => {
      for (let more = true; more;) {
        const page = await (await fetch(`${url}/sync?since=${since}`, { headers })).json();
        for (const { id, writeId } of page.records) seen.set(id, writeId);
        ({ more, next: since } = page);
      }
    },
  };
}

const inParallel = (count, work) => Promise.all(Array.from({ length: count }, (_, at) => work(at)));

describe('PostgreSQL', { skip }, () => {
  let deployment, database, servers;
  const signIn = async (subject) => client(await deployment.renewalToken(servers[0], subject));

  before(async () => {
    deployment = await deploy(DATABASE_URL);
    servers = await inParallel(2, () => deployment.startServer());
    database = await openDatabase(deployment.databaseUrl);
  });
  after(async () => {
    await database?.destroy();
    await deployment.close();
  });

  const addRequests = (accountId, count) =>
    deployment.pool.query('update request_window set request_count = request_count + $2 where account_id = $1', [
      accountId,
      count,
    ]);
  const getAccountId = async (subject) =>
    (await deployment.pool.query('select id from account where subject = $1', [subject])).rows[0].id;

  async function waitUntilBlockedBy({ processID }) {
    const blockedSessions = 'select from pg_stat_activity where $1 = any(pg_blocking_pids(pid))';
    while ((await deployment.pool.query(blockedSessions, [processID])).rowCount === 0);
  }

  describeContract('on PostgreSQL', {
    openStore: () => createPostgresStore(database),
    addRecords: (_, id, count) =>
      deployment.pool.query('update account set live_records = $2 where id = $1', [id, count]),
    addRequests: (_, id, count) => addRequests(id, count),
  });

  it('shares one rate limit between concurrent requests to two servers', async () => {
    const owner = await signIn('limited');
    const allowedCount = 15;
    const signInRequestCount = 1;
    await addRequests(await getAccountId('limited'), RATE_LIMIT.maxRequests - signInRequestCount - allowedCount);
    const statuses = await inParallel(2 * allowedCount, (index) => owner.put(servers[index % 2], sampleRecord()));
    assert.deepEqual(statuses.sort(), [...Array(allowedCount).fill(200), ...Array(allowedCount).fill(429)]);
  });

  it('answers 401 when the account is deleted while its request is being counted', async () => {
    const owner = await signIn('deleted');
    const deleter = await deployment.pool.connect();
    await deleter.query("begin; delete from account where subject = 'deleted'");
    const status = owner.put(servers[0], sampleRecord());
    await waitUntilBlockedBy(deleter);
    await deleter.query('commit');
    deleter.release();
    assert.equal(await status, 401);
  });

  it('migrates once when several start at the same moment', async (t) => {
    const fresh = await deploy(DATABASE_URL);
    t.after(fresh.close);
    for (const each of await inParallel(4, () => openDatabase(fresh.databaseUrl))) await each.destroy();
    const migrationsOf = async ({ pool }) => (await pool.query('select name from kysely_migration order by 1')).rows;
    assert.deepEqual(await migrationsOf(fresh), await migrationsOf(deployment));
  });

  it('lets a paging reader miss no record of writers on two servers', async () => {
    const owner = await signIn('busy');
    const written = new Map();
    let isWriting = true;
    const writing = inParallel(6, async (writer) => {
      for (let at = 0; at < 200; at++) {
        const record = sampleRecord({ id: `${writer}-${at % 150}` });
        assert.equal(await owner.put(servers[writer % 2], record), 200);
        written.set(record.id, record.writeId);
      }
    }).finally(() => (isWriting = false));
    const reading = (async () => {
      for (let turn = 0; isWriting; turn++) await owner.catchUp(servers[turn % 2]);
      await owner.catchUp(servers[0]);
    })();
    await Promise.all([writing, reading]);
    assert.deepEqual(owner.seen, written);
  });

  it('loses no acknowledged write when a server is killed', async () => {
    const owner = await signIn('unlucky');
    const doomed = await deployment.startServer();
    const acknowledged = new Map();
    let failedOver = 0;
    await inParallel(6, async () => {
      for (let at = 0; at < 40; at++) {
        const record = sampleRecord();
        const status = await owner.put(doomed, record).catch(() => ++failedOver && owner.put(servers[0], record));
        assert.equal(status, 200);
        if (acknowledged.set(record.id, record.writeId).size === 100) doomed.child.kill('SIGKILL');
      }
    });
    await owner.catchUp(servers[1]);
    assert.ok(failedOver > 0);
    assert.deepEqual(owner.seen, acknowledged);
  });

  it('finishes a write in progress before it shuts down', async () => {
    const owner = await signIn('last');
    const leaving = await deployment.startServer();
    const blocker = await deployment.pool.connect();
    await blocker.query("begin; select from account where subject = 'last' for update");
    const writing = owner.put(leaving, sampleRecord());
    await waitUntilBlockedBy(blocker);
    const exit = once(leaving.child, 'exit');
    leaving.child.kill('SIGTERM');
    while (!leaving.output().includes('stopping')) await once(leaving.child.stdout, 'data');
    await blocker.query('commit');
    blocker.release();
    assert.deepEqual([await writing, await exit], [200, [0, null]]);
  });

  it('goes on taking large backups after uploads were abandoned halfway', async () => {
    const url = `${servers[0].url}/backups`;
    const token = await deployment.renewalToken(servers[0], 'patchy');
    const body = JSON.stringify({ id: 'large', payload: { text: 'x'.repeat(500_000) } });
    const upload = {
      method: 'POST',
      headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
    };
    await inParallel(6, async (at) => {
      const abandoned = request(url, upload).on('error', () => undefined);
      await new Promise((sent) => abandoned.write(body.slice(0, 200_000), sent));
      if (at % 2) await fetch(url, { headers: upload.headers });
      abandoned.destroy();
    });
    assert.equal((await fetch(url, { ...upload, body, signal: AbortSignal.timeout(60_000) })).status, 201);
  });

  it('outlives the loss of its database connections', async (t) => {
    const own = await deploy(DATABASE_URL);
    t.after(own.close);
    const server = await own.startServer();
    const owner = client(await own.renewalToken(server, 'steady'));
    const { rowCount } = await own.pool.query(`
      select pg_terminate_backend(pid, 10000) from pg_stat_activity
      where application_name = current_setting('application_name') and pid <> pg_backend_pid()`);
    assert.ok(rowCount > 0);
    await fetch(`${server.url}/health`);
    assert.equal(await owner.put(server, sampleRecord()), 200);
  });

  it('logs refusals without tokens, accounts or content', async () => {
    const server = await deployment.startServer();
    const tokens = [await deployment.identityToken('private-id'), await deployment.renewalToken(server, 'private-id')];
    const record = sampleRecord({ id: 'private-record', data: { name: 'private-name' } });
    for (const token of tokens) {
      await client(token).put(server, record);
      await client(token).put(server, { ...record, schema: 0 });
      await client(`${token}x`).put(server, record);
    }
    server.child.kill('SIGTERM');
    await once(server.child, 'close');
    assert.equal(server.output().match(/"msg":"(invalid|unauthorized)"/g).length, 4);
    for (const secret of [...tokens, 'private-', deployment.databaseUrl]) assert.ok(!server.output().includes(secret));
  });
});
