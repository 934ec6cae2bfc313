import type { Unsubscribe } from '@/lib/emitter';
import type { DeviceDriver, DriverListener } from '@/services/device-driver';
import { DriverFailure, toDriverFailure } from '@/services/driver-failure';

import type { Channel } from './channel';
import type { Network } from './network';
import { bounded } from './waiting';

/** One connection, from its sign-in until its channel closes. */
export type Session = {
  channel: Channel;
  ping(): Promise<unknown>;
  /** Reports these devices as soon as it can, and on every change. */
  watch(handles: readonly string[], onReport: DriverListener['onReport']): Unsubscribe;
};

export type Supervisor<S> = Pick<DeviceDriver, 'subscribe' | 'close'> & {
  /** Works on the session, connecting first if need be. Work whose time ran out while connecting never starts. */
  run<T>(work: (session: S, deadline: AbortSignal) => Promise<T>): Promise<T>;
};

type Subscriber = { handles: readonly string[]; listener: DriverListener; stop?: Unsubscribe };

const HOME_PACE = { pingEveryMs: 30_000, firstRetryMs: 500, slowestRetryMs: 5_000 };

/** Keeps a session up while anyone subscribes, and notices one that has died without a word. */
export function supervise<S extends Session>(
  { connectivity }: Pick<Network, 'connectivity'>,
  connect: (signal: AbortSignal) => Promise<S>,
  { pingEveryMs, firstRetryMs, slowestRetryMs } = HOME_PACE,
): Supervisor<S> {
  const subscribers = new Set<Subscriber>();
  let attempt: { controller: AbortController; ready: Promise<S>; session?: S } | undefined;
  let givenUp: DriverFailure | undefined;
  let retryMs = firstRetryMs;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function attach(subscriber: Subscriber, session: S): void {
    subscriber.stop ??= session.watch(subscriber.handles, subscriber.listener.onReport);
  }

  function detach(subscriber: Subscriber): void {
    subscriber.stop?.();
    subscriber.stop = undefined;
  }

  async function checkAlive(session: S): Promise<void> {
    try {
      await bounded(() => session.ping());
      retryMs = firstRetryMs;
      subscribers.forEach(({ listener }) => listener.onAlive());
    } catch (error) {
      session.channel.close(toDriverFailure(error));
    }
  }

  function serve(session: S): Promise<DriverFailure> {
    if (attempt) attempt.session = session;
    subscribers.forEach((subscriber) => attach(subscriber, session));
    const pings = setInterval(() => void checkAlive(session), pingEveryMs);
    return session.channel.closed.finally(() => clearInterval(pings));
  }

  function lose(failure: DriverFailure): void {
    attempt?.controller.abort();
    attempt = undefined;
    // Hubs ban an address that keeps offering a wrong login.
    if (failure.code === 'unauthorized') givenUp = failure;
    if (!givenUp && subscribers.size > 0) {
      retryTimer = setTimeout(connected, retryMs);
      retryMs = Math.min(retryMs * 2, slowestRetryMs);
    }
    subscribers.forEach(detach);
    [...subscribers].forEach(({ listener }) => listener.onLost(failure));
  }

  function connected(): Promise<S> {
    if (attempt) return attempt.ready;
    clearTimeout(retryTimer);
    const controller = new AbortController();
    attempt = { controller, ready: bounded(() => connect(controller.signal)) };
    void attempt.ready.then(serve).catch(toDriverFailure).then(lose);
    return attempt.ready;
  }

  function retryAfterNetworkChange(): void {
    if (givenUp || subscribers.size === 0) return;
    retryMs = firstRetryMs;
    // A socket that was opened on the previous network can be dead without a close event.
    if (attempt?.session) void checkAlive(attempt.session);
    else void connected();
  }

  const unsubscribeFromNetwork = connectivity?.onReconnect(retryAfterNetworkChange);

  return {
    run: (work) =>
      bounded(async (deadline) => {
        if (givenUp) throw givenUp;
        const session = await connected();
        if (deadline.aborted) throw new DriverFailure('timeout');
        deadline.addEventListener('abort', () => void checkAlive(session));
        return work(session, deadline);
      }),
    subscribe: (links, listener) => {
      const subscriber = { handles: links.map(({ handle }) => handle), listener };
      subscribers.add(subscriber);
      if (givenUp) listener.onLost(givenUp);
      else if (attempt?.session) attach(subscriber, attempt.session);
      else void connected();
      return () => {
        detach(subscriber);
        subscribers.delete(subscriber);
        if (subscribers.size === 0) clearTimeout(retryTimer);
      };
    },
    close: () => {
      unsubscribeFromNetwork?.();
      givenUp = new DriverFailure('unreachable');
      subscribers.forEach(detach);
      subscribers.clear();
      clearTimeout(retryTimer);
      attempt?.controller.abort();
    },
  };
}
