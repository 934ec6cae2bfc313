import { setImmediate as settle } from 'node:timers/promises';

/** Holds every request and reply until `step` moves one of them, chosen at random. */
export function createNetwork(routes, dice) {
  const inFlight = [];

  function travel(url, request, resolve, reject) {
    const lose = () => reject(new TypeError('Network request failed'));
    inFlight.push(async (isLossy) => {
      const fate = isLossy && dice.chance(0.15) ? dice.pick(['lost', 'late', 'replyLost', 'portal', 'error']) : 'fine';
      if (fate === 'portal') return resolve(new Response('<html>Hotel Wi-Fi</html>'));
      if (fate === 'error') return resolve(new Response('Bad gateway', { status: 502 }));
      // The phone gives up on it, and it still arrives, perhaps after later requests.
      if (fate === 'late') inFlight.push(() => routes.fetch(url, request));
      if (fate === 'lost' || fate === 'late') return lose();
      const response = await routes.fetch(url, request);
      inFlight.push(() => (fate === 'replyLost' ? lose() : resolve(response)));
    });
  }

  async function step(isLossy) {
    await settle();
    const [move] = inFlight.splice(dice.below(inFlight.length), 1);
    await move?.(isLossy);
    await settle();
  }

  return {
    fetch: (url, request) => new Promise((resolve, reject) => travel(url, request, resolve, reject)),
    step: () => step(true),
    /** Delivers all that is on its way, and all that follows from it, without loss. */
    drain: async () => {
      do await step(false);
      while (inFlight.length > 0);
    },
  };
}
