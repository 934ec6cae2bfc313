import assert from 'node:assert/strict';
import { it } from 'node:test';

import { jsonBytes, LIMITS } from '@domaplan/records';
import fc from 'fast-check';

import { MINUTE } from '../harness.ts';
import { sampleRecord } from '../sample-record.ts';

const at = (milliseconds) => new Date(Date.UTC(2026, 0, 1) + milliseconds).toISOString();
const dataOfSize = (bytes) => ({ text: 'x'.repeat(bytes - jsonBytes({ text: '' })) });

export function recordsContract(server, fill) {
  it('answers the health check without a token', async () => {
    assert.deepEqual((await server.app.inject('/health')).json(), { status: 'ok' });
  });

  it('returns what changed since the cursor, however old its stamp', async () => {
    const owner = await server.owner();
    const [first, ancient] = [sampleRecord(), sampleRecord({ updatedAt: '1999-01-01T00:00:00.000Z' })];
    assert.deepEqual((await owner.put(first)).json(), first);
    const page = await owner.page();
    assert.deepEqual([page.records, page.more], [[first], false]);
    await owner.put(ancient);
    const next = await owner.page(page.next);
    assert.deepEqual(next.records, [ancient]);
    const quiet = await owner.page(next.next);
    assert.deepEqual([quiet.records, quiet.next, quiet.epoch], [[], next.next, page.epoch]);
  });

  it('answers an older or repeated write with the winner, and changes nothing', async () => {
    const owner = await server.owner();
    const winner = sampleRecord({ updatedAt: at(2) });
    await owner.put(winner);
    const { next } = await owner.page();
    for (const updatedAt of [at(1), at(2)]) {
      const reply = await owner.put({ ...winner, updatedAt, data: { name: 'Other' } });
      assert.deepEqual([reply.statusCode, reply.json()], [200, winner]);
    }
    assert.deepEqual((await owner.page(next)).records, []);
  });

  it('keeps the same winner in whatever order versions race, comparing ties bytewise', async () => {
    const ranked = [0, 1].flatMap((time) =>
      ['-', '9', 'Z', '_', 'a'].map((id) => ({ updatedAt: at(time), writeId: id })),
    );
    const property = fc.asyncProperty(fc.shuffledSubarray(ranked, { minLength: 2 }), async (versions) => {
      const owner = await server.owner();
      await Promise.all(versions.map((version) => owner.put(sampleRecord({ id: 'one', ...version }))));
      const best = ranked.findLast((version) => versions.includes(version));
      assert.deepEqual((await owner.page()).records, [sampleRecord({ id: 'one', ...best })]);
    });
    await fc.assert(property, { seed: 6, numRuns: 20 });
  });

  it('keeps a tombstone against an earlier edit, and lets a later one revive the record', async () => {
    const owner = await server.owner();
    const { data, ...record } = sampleRecord();
    await owner.put({ ...record, updatedAt: at(2), deleted: true });
    assert.equal((await owner.put({ ...record, data, updatedAt: at(1) })).json().deleted, true);
    assert.equal((await owner.put({ ...record, data, updatedAt: at(3) })).json().deleted, false);
  });

  it('misses nothing when its own clock steps back', async () => {
    const owner = await server.owner();
    server.clockAhead = 60 * MINUTE;
    await owner.put(sampleRecord());
    const { next } = await owner.page();
    server.clockAhead = 0;
    const later = sampleRecord();
    await owner.put(later);
    assert.deepEqual((await owner.page(next)).records, [later]);
  });

  it('refuses a stamp more than five minutes ahead', async () => {
    const owner = await server.owner();
    const ahead = (minutes) => sampleRecord({ updatedAt: new Date(Date.now() + minutes * MINUTE).toISOString() });
    assert.equal((await owner.put(ahead(5))).statusCode, 200);
    assert.equal((await owner.put(ahead(6))).statusCode, 409);
  });

  it('pages by count and by size', async () => {
    for (const [count, bytes, expected] of [
      [501, 20, [500, 1]],
      [20, LIMITS.recordBytes, [15, 5]],
    ]) {
      const owner = await server.owner();
      const records = Array.from({ length: count }, () => sampleRecord({ data: dataOfSize(bytes) }));
      for (const record of records) await owner.put(record);
      const pages = (await owner.pages()).map((page) => page.records);
      assert.deepEqual(pages.flat(), records);
      assert.deepEqual(
        pages.map(({ length }) => length),
        expected,
      );
    }
  });

  it('gives any text back as it came', async () => {
    const owner = await server.owner();
    const name = `NUL \0, half an emoji \ud83d, 🏡 <b>"'); drop table record; --`;
    const record = sampleRecord({ id: `a/b?c#d %'é🏡${'x'.repeat(180)}`, data: { name, unknown: [{ deep: null }] } });
    await owner.put(record);
    assert.deepEqual((await owner.page()).records, [record]);
  });

  it('refuses a bad envelope with 400, and names the field', async () => {
    const owner = await server.owner();
    const faults = {
      type: 'spaceship',
      id: 'a\0b',
      updatedAt: '2026-01-01T00:00:00Z',
      writeId: '',
      schema: 0,
      data: null,
      deleted: true,
    };
    for (const [field, value] of Object.entries(faults)) {
      const reply = await owner.put(sampleRecord({ [field]: value }));
      assert.equal(reply.statusCode, 400, field);
      assert.match(reply.json().message, new RegExp(field));
    }
    assert.equal((await owner.call('PUT', '/records/device/another', sampleRecord())).statusCode, 400);
    assert.equal((await owner.call('GET', '/sync?since=yesterday')).statusCode, 400);
    assert.deepEqual((await owner.page()).records, []);
  });

  it('refuses JSON that is cut short or nested without end', async () => {
    const owner = server.as(await server.apple.sign({ sub: 'raw' }), { 'content-type': 'application/json' });
    const text = JSON.stringify(sampleRecord({ id: 'a' }));
    for (const body of [text.slice(0, -5), text.replace('"Lamp"', '['.repeat(30_000) + ']'.repeat(30_000))]) {
      assert.equal((await owner.call('PUT', '/records/device/a', body)).statusCode, 400);
    }
  });

  it('takes a record of 64 KB, and not a byte more', async () => {
    const owner = await server.owner();
    const statusAt = async (bytes) => (await owner.put(sampleRecord({ data: dataOfSize(bytes) }))).statusCode;
    assert.equal(await statusAt(LIMITS.recordBytes), 200);
    assert.equal(await statusAt(LIMITS.recordBytes + 1), 413);
    assert.equal(await statusAt(LIMITS.recordBytes * 2), 413);
  });

  it('takes 20,000 live records, and then only edits and deletes', async () => {
    const { id } = await server.store.openAccount({ provider: server.apple.issuer, subject: 'full' });
    await fill(server.store, id, LIMITS.liveRecords - 1);
    const owner = await server.owner('full');
    const [last, surplus] = [sampleRecord({ updatedAt: at(0) }), sampleRecord()];
    const statuses = [];
    for (const record of [
      last,
      surplus,
      { ...last, updatedAt: at(1) },
      { ...last, updatedAt: at(2), deleted: true, data: null },
      surplus,
    ]) {
      statuses.push((await owner.put(record)).statusCode);
    }
    assert.deepEqual(statuses, [200, 422, 200, 200, 200]);
  });
}
