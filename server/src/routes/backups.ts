import { backupSummarySchema, LIMITS } from '@domaplan/records';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import type { ServerContext } from '../context.ts';
import { boundedJson, withJsonMember } from '../json-text.ts';
import { Refusal } from '../refusal.ts';
import { createTurnstile } from './turnstile.ts';

const WRAPPER_BYTES = 4096;
const SMALL_UPLOAD_BYTES = 256 * 1024;

/** A large backup takes several times its size in memory while it passes through. */
const LARGE_TRANSFERS_AT_ONCE = 3;

const idSchema = z.object({ id: z.string().regex(/^[\w-]{1,64}$/) });
const uploadSchema = idSchema.extend({
  payload: z.record(z.string(), z.unknown()),
  summary: backupSummarySchema.nullable().default(null),
});

export const backupRoutes: FastifyPluginAsyncZod<ServerContext> = async (app, { store, now }) => {
  const takeTurn = createTurnstile(LARGE_TRANSFERS_AT_ONCE);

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
      const payload = boundedJson(body.payload, LIMITS.backupBytes);
      const backup = { ...body, payload, sizeBytes: Buffer.byteLength(payload) };
      const entry = await store.saveBackup(account.id, backup, now());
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
