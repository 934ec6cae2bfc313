import fastify, { type FastifyError, type FastifyInstance, type FastifyPluginAsync, LogController } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';

import { authenticate } from './authenticate.ts';
import type { ServerContext } from './context.ts';
import { Refusal } from './refusal.ts';
import { backupRoutes } from './routes/backups.ts';
import { recordRoutes } from './routes/records.ts';

/** The largest backup needs this long on a slow line. */
const REQUEST_TIMEOUT_MS = 120_000;

function toRefusal(cause: FastifyError): Refusal {
  if (cause instanceof Refusal) return cause;
  const { statusCode = 500, message } = cause;
  if (statusCode === 413) return new Refusal('tooLarge');
  return statusCode < 500 ? new Refusal('invalid', { message }) : new Refusal('internal', { cause });
}

const accountRoutes: FastifyPluginAsync<ServerContext> = async (app, context) => {
  app.decorateRequest('account');
  // Before the body is read, so that a stranger cannot make the server hold one.
  app.addHook('onRequest', async (request, reply) => {
    void reply.header('cache-control', 'no-store');
    request.account = await authenticate(context, request, reply);
  });

  await app.register(recordRoutes, context);
  await app.register(backupRoutes, context);
  app.delete('/account', async ({ account }, reply) => {
    await context.store.deleteAccount(account.id);
    return reply.code(204).send();
  });
};

export function createApp(context: ServerContext, logLevel: 'info' | 'error' | 'silent'): FastifyInstance {
  const app = fastify({
    logger: { level: logLevel },
    logController: new LogController({ disableRequestLogging: true }),
    requestTimeout: REQUEST_TIMEOUT_MS,
    connectionTimeout: REQUEST_TIMEOUT_MS,
    routerOptions: { maxParamLength: 2_000 },
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setNotFoundHandler(async () => {
    throw new Refusal('notFound');
  });
  app.setErrorHandler((error: FastifyError, request, reply) => {
    const { statusCode, code, message, cause } = toRefusal(error);
    // The route's pattern and a stack only: addresses, headers and a driver's error details can hold private data.
    const event = { method: request.method, route: request.routeOptions.url, statusCode };
    if (statusCode < 500) request.log.info(event, code);
    else request.log.error({ ...event, stack: cause instanceof Error ? cause.stack : undefined }, code);
    // A 401 has no WWW-Authenticate: iOS takes that for a challenge of its own, and repeats or holds the request.
    return reply.code(statusCode).send({ code, message });
  });

  app.get('/health', async () => {
    await context.store.ping().catch((cause: unknown) => {
      throw new Refusal('unavailable', { cause });
    });
    return { status: 'ok' };
  });
  void app.register(accountRoutes, context);
  return app;
}
