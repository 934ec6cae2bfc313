import { HOUR_MS, MINUTE_MS } from '../energy/calendar';

/** Ends a slow loop between two phones, which neither can see whole. */
export const HOURLY_CAP = 20;

/** By distance, so that a clock set far back does not hold a trigger up until it has caught up. */
const isWithin = (span: number, then: number, now: number): boolean => Math.abs(now - then) < span;

export function isCapped(triggeredAt: readonly number[], now: number): boolean {
  return triggeredAt.filter((then) => isWithin(HOUR_MS, then, now)).length >= HOURLY_CAP;
}

export function isTooSoon(lastRunAt: number, now: number): boolean {
  return isWithin(MINUTE_MS, lastRunAt, now);
}
