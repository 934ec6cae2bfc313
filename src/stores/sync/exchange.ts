import type { SyncApi } from '@/lib/api/sync-api';
import { SyncFailure } from '@/lib/api/sync-failure';

import { createOutbox, type Outbox } from './outbox';
import { pull, type PullOptions } from './pull';

/** One home's conversation with the server. Pulls and rounds take turns. */
export type Exchange = Omit<Outbox, 'push'> & {
  api: SyncApi;
  pull(): Promise<void>;
  /** Pulls, then pushes. */
  round(): Promise<void>;
};

export function createExchange(options: PullOptions & { onProgress: () => void }): Exchange {
  const { push, ...outbox } = createOutbox(options);
  let lastTurn: Promise<unknown> = Promise.resolve();

  function inTurn(work: () => Promise<void>): Promise<void> {
    const turn = lastTurn.then(work, work);
    lastTurn = turn;
    return turn;
  }

  const pullThenPush = (): Promise<void> => pull(options).then(push);

  return {
    ...outbox,
    api: options.api,
    pull: () => inTurn(() => pull(options)),
    round: () =>
      inTurn(() =>
        pullThenPush().catch((error: unknown) => {
          // The clock jumped since the pull. Another one learns that, and restamps.
          if (error instanceof SyncFailure && error.code === 'fromTheFuture') return pullThenPush();
          throw error;
        }),
      ),
  };
}
