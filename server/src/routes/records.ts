import { envelopeSchema, FUTURE_TOLERANCE_MS, jsonBytes, LIMITS, RECORD_TYPES } from '@domaplan/records';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import type { ServerContext } from '../context.ts';
import { Refusal } from '../refusal.ts';

const ENVELOPE_BYTES = 4096;

const sinceSchema = z.object({ since: z.iso.datetime({ offset: true }).default(new Date(0).toISOString()) });
const nameSchema = envelopeSchema.pick({ type: true, id: true });
const recordSchema = envelopeSchema
  .extend({ type: z.enum(RECORD_TYPES) })
  .refine(({ deleted, data }) => deleted === !data, { path: ['data'], error: 'must be there unless deleted is true' });

function sizeOf(data: unknown): number {
  try {
    return jsonBytes(data ?? null);
  } catch (cause) {
    throw new Refusal('invalid', { message: 'data is nested too deeply.', cause });
  }
}

export const recordRoutes: FastifyPluginAsyncZod<ServerContext> = async (app, { store, now }) => {
  app.get('/sync', { schema: { querystring: sinceSchema } }, async ({ account, query }, reply) => {
    const { changes, more } = await store.readChanges(account.id, new Date(query.since));
    const next = changes.at(-1)?.changedAt ?? query.since;
    const records = changes.map(({ envelope }) => envelope).join();
    const rest = JSON.stringify({ next, more, serverTime: now(), epoch: account.epoch }).slice(1);
    return reply.type('application/json').send(`{"records":[${records}],${rest}`);
  });

  app.put(
    '/records/:type/:id',
    { schema: { params: nameSchema, body: recordSchema }, bodyLimit: LIMITS.recordBytes + ENVELOPE_BYTES },
    async ({ account, params, body: record }, reply) => {
      if (params.type !== record.type || params.id !== record.id) {
        throw new Refusal('invalid', { message: 'The address and the body name different records.' });
      }
      if (sizeOf(record.data) > LIMITS.recordBytes) throw new Refusal('tooLarge');
      if (Date.parse(record.updatedAt) - now().getTime() > FUTURE_TOLERANCE_MS) throw new Refusal('fromTheFuture');
      const winner = await store.putRecord(account.id, record, now());
      return reply.type('application/json').send(winner);
    },
  );
};
