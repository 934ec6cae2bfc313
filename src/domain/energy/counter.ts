import Big from 'big.js';
import { z } from 'zod';

import { HOUR_MS } from './calendar';
import type { Interval } from './days';

/** A smaller fall is a net meter running backwards, or jitter that the next reading cancels. */
const RESET_BELOW = 0.9;
/** More than any home draws. An hour's worth is always believed, since some meters move their counter once a day. */
const MOST_KW = 200;

const sampleSchema = z.object({ at: z.number(), kWh: z.number() });

export const counterSchema = z.object({
  trusted: sampleSchema,
  /** A leap, which only the next reading can show to be a reset or a glitch. */
  suspect: sampleSchema.nullable(),
});

type Sample = z.infer<typeof sampleSchema>;
type Counter = z.infer<typeof counterSchema>;

function follows(earlier: Sample, later: Sample): boolean {
  const hasFallen = earlier.kWh > 0 && later.kWh < earlier.kWh * RESET_BELOW;
  const hours = 1 + Math.abs(later.at - earlier.at) / HOUR_MS;
  return !hasFallen && Math.abs(later.kWh - earlier.kWh) <= MOST_KW * hours;
}

function between(earlier: Sample, later: Sample): Interval {
  return { start: Math.min(earlier.at, later.at), end: later.at, kWh: Big(later.kWh).minus(earlier.kWh).toFixed() };
}

/** Takes one reading of a running total, and gives the energy that it proves, if any. */
export function advanceCounter(counter: Counter | undefined, sample: Sample): { counter: Counter; used?: Interval } {
  const settled = { trusted: sample, suspect: null };
  if (!counter) return { counter: settled };
  const { trusted, suspect } = counter;
  if (follows(trusted, sample)) return { counter: settled, used: between(trusted, sample) };
  if (!suspect || suspect.kWh === sample.kWh || !follows(suspect, sample))
    return { counter: { trusted, suspect: sample } };

  // It counts on from the leap. Only one that fell to nearly nothing is taken to have started again from zero.
  const restart = { at: trusted.at, kWh: 0 };
  const hasRestarted = suspect.kWh < trusted.kWh * (1 - RESET_BELOW) && follows(restart, suspect);
  return { counter: settled, used: between(hasRestarted ? restart : suspect, sample) };
}
