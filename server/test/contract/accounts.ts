import assert from 'node:assert/strict';
import { it } from 'node:test';

import { SignJWT, UnsecuredJWT } from 'jose';

import { sha256 } from '../../src/identity.ts';
import { TOKENS_PER_ACCOUNT } from '../../src/store.ts';
import { DAY } from '../harness.ts';
import { sampleRecord } from '../sample-record.ts';

const ROUTES = [
  ['GET', '/sync'],
  ['PUT', '/records/device/a', sampleRecord({ id: 'a' })],
  ['GET', '/backups'],
  ['POST', '/backups', { id: 'a', payload: {} }],
  ['GET', '/backups/a'],
  ['DELETE', '/backups/a'],
  ['DELETE', '/account'],
];

export function accountsContract(server) {
  const statusOf = async (token, headers) => (await server.as(token, headers).call('GET', '/sync')).statusCode;
  const trade = async (token) =>
    (await server.as(token, { 'renewal-token': 'request' }).call('GET', '/backups')).headers['renewal-token'];
  const renewalFor = async (sub) => trade(await server.apple.sign({ sub }));

  it('answers 401 on every route to a token that proves nothing', async () => {
    const { apple, google } = server;
    const claims = { sub: 'someone', iss: apple.issuer, aud: apple.audience, exp: Date.now() / 1000 + 600 };
    const publicKey = new TextEncoder().encode(JSON.stringify(apple.publicKeys.keys[0]));
    const tokens = {
      missing: '',
      garbled: 'a.b.c',
      expired: await apple.sign({ ...claims, exp: Date.now() / 1000 - 2 }),
      endless: await apple.sign({ ...claims, exp: undefined }),
      nameless: await apple.sign({ ...claims, sub: undefined }),
      unsigned: new UnsecuredJWT(claims).encode(),
      'wrongly signed': await google.sign(claims),
      'signed with the public key': await new SignJWT(claims).setProtectedHeader({ alg: 'HS256' }).sign(publicKey),
      'wrong audience': await apple.sign({ ...claims, aud: 'another.app' }),
      'wrong issuer': await apple.sign({ ...claims, iss: 'https://issuer.invalid' }),
      'made-up renewal': 'dpr_nothing',
    };
    assert.equal(await statusOf(await apple.sign(claims)), 200);
    for (const [kind, token] of Object.entries(tokens)) {
      for (const route of ROUTES) {
        assert.equal((await server.as(token).call(...route)).statusCode, 401, `${kind}: ${route}`);
      }
    }
  });

  it('takes a token made with a nonce only together with that nonce', async () => {
    const token = await server.apple.sign({ sub: 'nonce', nonce: sha256('right') });
    assert.equal(await statusOf(token, { 'identity-nonce': 'right' }), 200);
    assert.equal(await statusOf(token, { 'identity-nonce': sha256('right') }), 401);
    assert.equal(await statusOf(token), 401);
  });

  it('never lets one account read, change or delete what another holds', async () => {
    const owner = await server.owner('shared-subject');
    const record = sampleRecord({ id: 'a', updatedAt: '2020-01-01T00:00:00.000Z' });
    await owner.put(record);
    await owner.call('POST', '/backups', { id: 'a', payload: { mine: true } });
    for (const stranger of [await server.owner(), server.as(await server.google.sign({ sub: 'shared-subject' }))]) {
      assert.deepEqual([(await stranger.page()).records, await stranger.backups()], [[], []]);
      assert.equal((await stranger.call('GET', '/backups/a')).statusCode, 404);
      for (const route of ROUTES) assert.ok((await stranger.call(...route)).statusCode < 300);
    }
    assert.deepEqual((await owner.page()).records, [record]);
    assert.deepEqual((await owner.call('GET', '/backups/a')).json().payload, { mine: true });
  });

  it('leads both spellings of Google’s issuer to one account', async () => {
    const record = sampleRecord();
    await server.as(await server.google.sign({ sub: 'g' })).put(record);
    const page = await server.as(await server.google.sign({ sub: 'g', iss: 'accounts.google.com' })).page();
    assert.deepEqual(page.records, [record]);
  });

  it('trades an identity token for a renewal token, which is stored as a hash and cannot breed', async () => {
    const record = sampleRecord();
    await (await server.owner('renews')).put(record);
    const renewal = await renewalFor('renews');
    assert.deepEqual((await server.as(renewal).page()).records, [record]);
    assert.equal(
      await server.store.countTokenRequest({ hash: renewal, usedSince: new Date(0) }, new Date()),
      undefined,
    );
    assert.equal(await trade(renewal), undefined);
  });

  it('lets a renewal token lapse after a year unused', async () => {
    const [used, forgotten] = [await renewalFor('lapses'), await renewalFor('lapses')];
    server.clockAhead = 300 * DAY;
    assert.equal(await statusOf(used), 200);
    server.clockAhead = 366 * DAY;
    assert.deepEqual([await statusOf(used), await statusOf(forgotten)], [200, 401]);
  });

  it('voids the oldest renewal token of an account that has too many', async () => {
    const tokens = [];
    while (tokens.length <= TOKENS_PER_ACCOUNT) tokens.push(await renewalFor('many'));
    assert.deepEqual([await statusOf(tokens[0]), await statusOf(tokens[1])], [401, 200]);
  });

  it('deletes the cloud data, voids the renewal tokens, and starts anew under another epoch', async () => {
    const tokens = [await renewalFor('leaves'), await renewalFor('leaves')];
    const phone = server.as(tokens[0]);
    await phone.put(sampleRecord());
    await phone.call('POST', '/backups', { id: 'a', payload: {} });
    const { epoch } = await phone.page();
    assert.equal((await phone.call('DELETE', '/account')).statusCode, 204);

    const returning = await server.owner('leaves');
    const page = await returning.page();
    assert.deepEqual([page.records, await returning.backups()], [[], []]);
    assert.notEqual(page.epoch, epoch);
    for (const token of tokens) assert.equal(await statusOf(token), 401);
  });
}
