import assert from 'node:assert/strict';
import { it } from 'node:test';

import { jsonBytes, LIMITS } from '@domaplan/records';

const save = (owner, id, payload = { id }) => owner.call('POST', '/backups', { id, payload });
const idsOf = async (owner) => (await owner.backups()).map(({ id }) => id);

export function backupsContract(server) {
  it('stores, lists, returns and deletes a backup', async () => {
    const owner = await server.owner();
    const payload = { records: ['é\0\ud83d'] };
    const summary = { name: 'Le Mas\0', rooms: 3, devices: 5 };
    const entry = (await owner.call('POST', '/backups', { id: 'one', payload, summary })).json();
    assert.deepEqual(entry, { id: 'one', createdAt: entry.createdAt, sizeBytes: jsonBytes(payload), summary });
    assert.deepEqual(await owner.backups(), [entry]);
    assert.deepEqual((await owner.call('GET', '/backups/one')).json(), { ...entry, payload });
    assert.equal((await owner.call('DELETE', '/backups/one')).statusCode, 204);
    assert.equal((await owner.call('DELETE', '/backups/one')).statusCode, 204);
    assert.equal((await owner.call('GET', '/backups/one')).statusCode, 404);
  });

  it('removes the oldest backup beyond ten, but not for a retry', async () => {
    const owner = await server.owner();
    for (const id of 'abcdefghijk') await save(owner, id);
    assert.deepEqual(await idsOf(owner), [...'kjihgfedcb']);
    await save(owner, 'k', { changed: true });
    assert.deepEqual(await idsOf(owner), [...'kjihgfedcb']);
    assert.deepEqual((await owner.call('GET', '/backups/k')).json().payload, { id: 'k' });
  });

  it('keeps exactly ten of many backups that arrive together', async () => {
    const owner = await server.owner();
    await Promise.all([...'abcdefghijklmnop'].map((id) => save(owner, id)));
    assert.equal((await owner.backups()).length, 10);
  });

  it('takes a backup of 8 MB, and not a byte more', async () => {
    const owner = await server.owner();
    const text = 'x'.repeat(LIMITS.backupBytes - jsonBytes({ text: '' }));
    assert.equal((await save(owner, 'fits', { text })).statusCode, 201);
    assert.equal((await save(owner, 'over', { text: `${text}x` })).statusCode, 413);
    assert.deepEqual(await idsOf(owner), ['fits']);
  });

  it('returns large backups whole, also when they arrive together', async () => {
    const owner = await server.owner();
    const payload = { text: '🏡é'.repeat(100_000) };
    await Promise.all([...'abcd'].map((id) => save(owner, id, payload)));
    for (const id of 'abcd') assert.deepEqual((await owner.call('GET', `/backups/${id}`)).json().payload, payload);
  });

  it('refuses a backup with no id, or whose payload is not an object', async () => {
    const owner = await server.owner();
    for (const body of [{ payload: {} }, { id: 'a' }, { id: 'a', payload: [{}] }, { id: 'a', payload: '{}' }, []]) {
      assert.equal((await owner.call('POST', '/backups', body)).statusCode, 400, JSON.stringify(body));
    }
  });
}
