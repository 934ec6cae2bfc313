import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { it } from 'node:test';

import { readSettings } from '../src/settings.ts';

const provider = { issuer: 'https://issuer.invalid', audience: 'app', jwksUrl: 'https://issuer.invalid/keys' };
const complete = {
  DATABASE_URL: 'postgres://owner:secret@database.invalid/sync',
  PORT: ' 8080 ',
  IDENTITY_PROVIDERS: JSON.stringify([provider]),
};

it('listens on loopback unless told otherwise', () => {
  assert.deepEqual(readSettings(complete), {
    ...complete,
    HOST: '127.0.0.1',
    PORT: 8080,
    IDENTITY_PROVIDERS: [provider],
  });
});

it('names a wrong setting without repeating its value', () => {
  const faults = [
    ['DATABASE_URL', 'mysql://owner:secret@database.invalid'],
    ['PORT', '70000'],
    ['IDENTITY_PROVIDERS', 'secret'],
    ['IDENTITY_PROVIDERS', '[]'],
    ['IDENTITY_PROVIDERS', JSON.stringify([{ ...provider, audience: undefined }])],
    ['IDENTITY_PROVIDERS', JSON.stringify([{ ...provider, jwksUrl: 'http://issuer.invalid/keys' }])],
  ];
  for (const [name, value] of faults) {
    assert.throws(
      () => readSettings({ ...complete, [name]: value }),
      ({ message }) => message.startsWith(name) && !message.includes('secret'),
    );
  }
});

it('refuses to start, and names each setting that is missing', () => {
  const { status, stderr } = spawnSync(process.execPath, ['--require', 'tsx/cjs', 'server/src/main.ts'], {
    env: { PORT: '' },
    encoding: 'utf8',
  });
  assert.equal(status, 1);
  for (const name of Object.keys(complete)) assert.match(stderr, new RegExp(`${name}: is missing`));
});
