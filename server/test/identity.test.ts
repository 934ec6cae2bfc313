import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { it } from 'node:test';

import { createLocalIssuer } from '../../dev/stand-ins/cloud/issuer.ts';
import { trustProvider, verifyIdentity } from '../src/identity.ts';

it('answers 503 while a provider’s keys cannot be fetched, and 401 when they do not hold the token’s key', async (t) => {
  const issuer = await createLocalIssuer();
  const token = await issuer.sign({ sub: 'owner' });
  let answer;
  const keyServer = createServer((_, response) => answer(response)).listen(0, '127.0.0.1');
  t.after(() => keyServer.close().closeAllConnections());
  await once(keyServer, 'listening');
  const jwksUrl = `http://127.0.0.1:${keyServer.address().port}`;
  const trusted = [trustProvider({ ...issuer, jwksUrl })];

  for (answer of [(reply) => reply.destroy(), (reply) => reply.writeHead(500).end(), (reply) => reply.end('<html>')]) {
    await assert.rejects(verifyIdentity(trusted, token), { statusCode: 503 });
  }
  answer = (reply) => reply.end(JSON.stringify(issuer.publicKeys));
  assert.deepEqual(await verifyIdentity(trusted, token), { provider: issuer.issuer, subject: 'owner' });
  answer = (reply) => reply.end('{"keys":[]}');
  await assert.rejects(verifyIdentity([trustProvider({ ...issuer, jwksUrl })], token), { statusCode: 401 });
});
