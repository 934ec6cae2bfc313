import { backupSummarySchema, LIMITS } from '@domaplan/records';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import type { ServerContext } from '../context.ts';
import { jsonMembers } from '../json-members.ts';
import { withJsonMember } from '../json-text.ts';
import { Refusal } from '../refusal.ts';
import { createTurnstile } from './turnstile.ts';

const WRAPPER_BYTES = 4096;
const SMALL_UPLOAD_BYTES = 256 * 1024;

/** A large backup takes several times its size in memory while it passes through. */
const LARGE_TRANSFERS_AT_ONCE = 3;

const idSchema = z.object({ id: z.string().regex(/^[\w-]{1,64}$/) });
const uploadSchema = idSchema.extend({
  payload: z.string('must be an object').startsWith('{', 'must be an object'),
  summary: backupSummarySchema.nullable().default(null),
});

/** Leaves the payload as the JSON text that it came in. */
async function readUpload(_request: unknown, body: string): Promise<object> {
  const { id = 'null', summary = 'null', payload } = jsonMembers(body || '{}', ['id', 'summary', 'payload']);
  if (id.length + summary.length > WRAPPER_BYTES) throw new Refusal('tooLarge');
  return { id: JSON.parse(id), summary: JSON.parse(summary), payload };
}

export const backupRoutes: FastifyPluginAsyncZod<ServerContext> = async (app, { store, now }) => {
  const takeTurn = createTurnstile(LARGE_TRANSFERS_AT_ONCE);

  app.addContentTypeParser('application/json', { parseAs: 'string' }, readUpload);

  app.get('/backups', ({ account }) => store.listBackups(account.id));

  app.post(
    '/backups',
    {
      schema: { body: uploadSchema },
      bodyLimit: LIMITS.backupBytes + WRAPPER_BYTES,
      onRequest: async ({ headers }, reply) => {
        if (Number(headers['content-length'] ?? Infinity) > SMALL_UPLOAD_BYTES) await takeTurn(reply);
      },
    },
    async ({ account, body }, reply) => {
      const sizeBytes = Buffer.byteLength(body.payload);
      if (sizeBytes > LIMITS.backupBytes) throw new Refusal('tooLarge');
      const entry = await store.saveBackup(account.id, { ...body, sizeBytes }, now());
      return reply.code(201).send(entry);
    },
  );

  app.get('/backups/:id', { schema: { params: idSchema } }, async ({ account, params }, reply) => {
    await takeTurn(reply);
    const backup = await store.readBackup(account.id, params.id);
    if (!backup) throw new Refusal('notFound');
    const { payload, ...entry } = backup;
    void reply.type('application/json');
    return withJsonMember(entry, 'payload', payload);
  });

  app.delete('/backups/:id', { schema: { params: idSchema } }, async ({ account, params }, reply) => {
    await store.deleteBackup(account.id, params.id);
    return reply.code(204).send();
  });
};
