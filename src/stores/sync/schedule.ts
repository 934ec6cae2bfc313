import { type QueryClient, QueryObserver, type QueryObserverOptions } from '@tanstack/react-query';

import { SyncFailure } from '@/lib/api/sync-failure';
import type { AppActivity } from '@/services/app-activity';
import type { Connectivity } from '@/services/connectivity';

import type { Wakefulness } from '../devices/wakefulness';

const AFTER_EDIT_MS = 800;
const POLL_MS = 10_000;
const FIRST_RETRY_MS = 2_000;
const LONGEST_RETRY_MS = 60_000;
const MAX_RETRY_AFTER_MS = 15 * 60_000;

type Schedule = {
  /** Resolves when the round has ended, however it went. */
  now(): Promise<void>;
  /** After an edit. A back-off is not cut short. */
  soon(): void;
  stop(): void;
};

type ScheduleOptions = {
  queryClient: QueryClient;
  wakefulness: Wakefulness;
  activity: AppActivity;
  connectivity: Connectivity;
  key: string;
  round(): Promise<void>;
};

function getRetryAfterMs(error: unknown): number {
  return error instanceof SyncFailure ? Math.min(error.retryAfterMs, MAX_RETRY_AFTER_MS) : 0;
}

/** Spread by a quarter, so that phones do not all return at once after an outage. */
function backOff(failures: number, error: unknown): number {
  const usual = Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS);
  return Math.max(getRetryAfterMs(error), usual * (1 - Math.random() / 4));
}

/** Runs rounds at once, on entering and leaving the foreground, when the network returns, and regularly while awake. */
export function startSchedule({
  queryClient,
  wakefulness,
  activity,
  connectivity,
  key,
  round,
}: ScheduleOptions): Schedule {
  let failures = 0;
  let wait = POLL_MS;
  let editTimer: ReturnType<typeof setTimeout> | undefined;

  async function queryFn(): Promise<null> {
    try {
      await round();
      failures = 0;
      wait = POLL_MS;
      return null;
    } catch (error) {
      failures += 1;
      wait = backOff(failures, error);
      throw error;
    }
  }

  const options = (enabled: boolean): QueryObserverOptions<null> => ({
    queryKey: ['sync', key],
    queryFn,
    enabled,
    gcTime: 0,
    retry: false,
    networkMode: 'always',
    refetchInterval: () => wait,
    refetchIntervalInBackground: true,
  });
  const observer = new QueryObserver(queryClient, options(wakefulness.isAwake()));

  async function now(): Promise<void> {
    await observer.refetch({ cancelRefetch: false });
  }

  /** Ends a back-off, unless the server set it with Retry-After. */
  function retryAfterNetworkChange(): void {
    const isThrottled = getRetryAfterMs(observer.getCurrentResult().error) > 0;
    if (failures === 0 || isThrottled) return;
    failures = 0;
    void now();
  }

  const subscriptions = [
    observer.subscribe(() => undefined),
    wakefulness.subscribe((awake) => observer.setOptions(options(awake))),
    activity.subscribe(() => void now()),
    connectivity.onReconnect(retryAfterNetworkChange),
  ];

  return {
    now,
    soon: () => {
      clearTimeout(editTimer);
      editTimer = setTimeout(() => failures === 0 && void now(), AFTER_EDIT_MS);
    },
    stop: () => {
      clearTimeout(editTimer);
      for (const unsubscribe of subscriptions) unsubscribe();
    },
  };
}
