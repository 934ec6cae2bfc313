import { finished } from 'node:stream';

import type { FastifyReply } from 'fastify';

/** Lets a few requests through at once, and only one of each account. Each keeps its place until its reply has ended. */
export function createTurnstile(places: number): (reply: FastifyReply) => Promise<void> {
  const inside = new Set<FastifyReply>();
  const waiting = new Map<FastifyReply, () => void>();

  function admit(): void {
    for (const [reply, enter] of waiting) {
      if (inside.size >= places) return;
      if ([...inside].some(({ request }) => request.account.id === reply.request.account.id)) continue;
      waiting.delete(reply);
      inside.add(reply);
      enter();
    }
  }

  return (reply) =>
    new Promise((enter) => {
      waiting.set(reply, enter);
      finished(reply.raw, () => {
        waiting.delete(reply);
        inside.delete(reply);
        admit();
      });
      admit();
    });
}
