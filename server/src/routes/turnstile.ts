import { finished } from 'node:stream';

import type { FastifyReply } from 'fastify';

/** Lets a few requests through at once. Each keeps its place until its reply has ended, and the rest wait in order. */
export function createTurnstile(places: number): (reply: FastifyReply) => Promise<void> {
  const inside = new Set<FastifyReply>();
  const waiting = new Map<FastifyReply, () => void>();

  function admit(): void {
    for (const [reply, enter] of waiting) {
      if (inside.size >= places) return;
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
