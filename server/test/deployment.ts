import { type ChildProcess, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { HEADERS } from '@domaplan/records';
import { Pool } from 'pg';

import { createLocalIssuer } from '../../dev/stand-ins/cloud/issuer.ts';

export type ServerProcess = { url: string; child: ChildProcess; output(): string };

export type Deployment = {
  databaseUrl: string;
  pool: Pool;
  /** Rejects with the server's output when it exits without listening. */
  startServer(settings?: Record<string, string>): Promise<ServerProcess>;
  identityToken(subject: string): Promise<string>;
  renewalToken(server: ServerProcess, subject: string): Promise<string>;
  close(): Promise<void>;
};

function whenListening(child: ChildProcess): Promise<ServerProcess> {
  let output = '';
  return new Promise((resolve, reject) => {
    const collect = (chunk: Buffer): void => {
      output += chunk.toString();
      const url = /listening at (http:[\d./:]+)"/.exec(output)?.[1];
      if (url) resolve({ url, child, output: () => output });
    };
    child.stdout?.on('data', collect);
    child.stderr?.on('data', collect);
    child.once('close', (code) => reject(new Error(`The server exited with ${code}: ${output}`)));
  });
}

/** Real server processes on loopback, with a schema and an identity provider of their own. */
export async function deploy(postgresUrl: string): Promise<Deployment> {
  const schema = `domaplan_test_${randomBytes(6).toString('hex')}`;
  const address = new URL(postgresUrl);
  address.searchParams.set('options', `--search_path=${schema}`);
  address.searchParams.set('application_name', schema);
  const databaseUrl = address.href;
  const pool = new Pool({ connectionString: databaseUrl });
  await pool.query(`create schema ${schema}`);

  const { issuer, audience, publicKeys, sign } = await createLocalIssuer();
  const keyServer = createServer((_, response) => response.end(JSON.stringify(publicKeys))).listen(0, '127.0.0.1');
  await once(keyServer, 'listening');
  const jwksUrl = `http://127.0.0.1:${(keyServer.address() as AddressInfo).port}/keys`;
  const usualSettings = {
    DATABASE_URL: databaseUrl,
    HOST: '127.0.0.1',
    PORT: '0',
    IDENTITY_PROVIDERS: JSON.stringify([{ issuer, audience, jwksUrl }]),
  };
  const running = new Set<ChildProcess>();
  const identityToken = (sub: string): Promise<string> => sign({ sub });

  return {
    databaseUrl,
    pool,
    identityToken,
    startServer: (settings) => {
      const env = { ...process.env, ...usualSettings, ...settings };
      const child = spawn(process.execPath, ['--require', 'tsx/cjs', 'server/src/main.ts'], { env });
      running.add(child.once('exit', () => running.delete(child)));
      return whenListening(child);
    },
    renewalToken: async ({ url }, subject) => {
      const headers = { authorization: `Bearer ${await identityToken(subject)}`, [HEADERS.renewal]: 'request' };
      return (await fetch(`${url}/backups`, { headers })).headers.get(HEADERS.renewal) ?? '';
    },
    close: async () => {
      await Promise.all([...running].map((child) => child.kill('SIGKILL') && once(child, 'exit')));
      keyServer.close();
      await pool.query(`drop schema ${schema} cascade`);
      await pool.end();
    },
  };
}
