import { DriverFailure } from '@/services/driver-failure';

import { aborted, atMost } from '../../network/waiting';

// Husqvarna allows a key one request a second, and 10,000 a month.
const REQUEST_GAP_MS = 1_100;
const LONGEST_QUEUE_MS = 5_000;
/** At most 4,464 reads in a month, which leaves room for commands and for a second screen that is always on. */
export const READ_EVERY_MS = 10 * 60_000;
const READS_IN_A_BURST = 12;

/** Resolves when the next request may go. */
export type Pace = (signal: AbortSignal) => Promise<void>;

export function createPace(): Pace {
  let freeAt = 0;
  return async (signal) => {
    const now = performance.now();
    const wait = Math.max(0, freeAt - now);
    if (wait > LONGEST_QUEUE_MS) throw new DriverFailure('quota');
    freeAt = now + wait + REQUEST_GAP_MS;
    if (wait > 0) await atMost(wait, aborted(signal));
  };
}

/** Returns whether a read may be made now, and counts it. Reads that were not needed are saved up for a burst. */
export function createReadAllowance(): () => boolean {
  let saved = READS_IN_A_BURST;
  let countedAt = Date.now();
  return () => {
    saved = Math.min(READS_IN_A_BURST, saved + Math.max(0, Date.now() - countedAt) / READ_EVERY_MS);
    countedAt = Date.now();
    if (saved < 1) return false;
    saved--;
    return true;
  };
}
