import { Readable } from 'node:stream';

import { type BackupEntry, backupSummarySchema, LIMITS } from '@domaplan/records';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import type { ServerContext } from '../context.ts';
import { jsonMembers } from '../json-members.ts';
import { Refusal } from '../refusal.ts';
import { createTurnstile } from './turnstile.ts';

const WRAPPER_BYTES = 4096;

/** An upload takes several times its size in memory, so those of more than one part take turns. */
const PART_BYTES = 256 * 1024;
const LARGE_UPLOADS_AT_ONCE = 2;

const idSchema = z.object({ id: z.string().regex(/^[\w-]{1,64}$/) });
const uploadSchema = idSchema.extend({
  payload: z.custom<Buffer>((json) => json instanceof Buffer && json.indexOf('{') === 0, 'must be an object'),
  summary: backupSummarySchema.nullable().default(null),
});

/** Leaves the payload as the bytes that it came in. */
async function readUpload(_request: unknown, body: Buffer): Promise<object | undefined> {
  if (body.length === 0) return undefined;
  const { id = 'null', summary = 'null', payload } = jsonMembers(body, ['id', 'summary', 'payload']);
  if (id.length + summary.length > WRAPPER_BYTES) throw new Refusal('tooLarge');
  return { id: JSON.parse(id.toString()), summary: JSON.parse(summary.toString()), payload };
}

export const backupRoutes: FastifyPluginAsyncZod<ServerContext> = async (app, { store, now }) => {
  const takeTurn = createTurnstile(LARGE_UPLOADS_AT_ONCE);

  async function* download(accountId: string, entry: BackupEntry): AsyncGenerator<string | Buffer> {
    yield `${JSON.stringify(entry).slice(0, -1)},"payload":`;
    for (let start = 0; start < entry.sizeBytes; start += PART_BYTES) {
      const part = await store.readPayload(accountId, entry.id, { start, length: PART_BYTES });
      if (!part) throw new Refusal('notFound');
      yield part;
    }
    yield '}';
  }

  app.addContentTypeParser('application/json', { parseAs: 'buffer' }, readUpload);

  app.get('/backups', ({ account }) => store.listBackups(account.id));

  app.post(
    '/backups',
    {
      schema: { body: uploadSchema },
      bodyLimit: LIMITS.backupBytes + WRAPPER_BYTES,
      onRequest: async ({ headers }, reply) => {
        if (Number(headers['content-length'] ?? Infinity) > PART_BYTES) await takeTurn(reply);
      },
    },
    async ({ account, body }, reply) => {
      if (body.payload.length > LIMITS.backupBytes) throw new Refusal('tooLarge');
      const entry = await store.saveBackup(account.id, body, now());
      return reply.code(201).send(entry);
    },
  );

  app.get('/backups/:id', { schema: { params: idSchema } }, async ({ account, params }, reply) => {
    const entry = (await store.listBackups(account.id)).find(({ id }) => id === params.id);
    if (!entry) throw new Refusal('notFound');
    return reply.type('application/json').send(Readable.from(download(account.id, entry), { objectMode: false }));
  });

  app.delete('/backups/:id', { schema: { params: idSchema } }, async ({ account, params }, reply) => {
    await store.deleteBackup(account.id, params.id);
    return reply.code(204).send();
  });
};
