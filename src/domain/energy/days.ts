import Big from 'big.js';
import { z } from 'zod';

import { addDays, type Day, daysBetween, HOUR_MS, instantOf } from './calendar';

const intervalSchema = z.object({ start: z.number(), end: z.number(), kWh: z.string().regex(/^-?\d+(\.\d+)?$/) });

export const energyDaySchema = z.object({
  day: z.string(),
  start: z.number(),
  end: z.number(),
  /** An exact decimal. Null is a gap, which is not zero. */
  kWh: intervalSchema.shape.kWh.nullable(),
  /** How much of the day its readings cover. */
  measuredMs: z.number(),
  /** Intervals that reach into this day but belong to no single one. */
  holes: z.array(intervalSchema),
});

export type Interval = z.infer<typeof intervalSchema>;
export type EnergyDay = z.infer<typeof energyDaySchema>;

export function blankDays(first: Day, last: Day, timeZone: string): EnergyDay[] {
  let end = instantOf(first, '00:00', timeZone);
  return daysBetween(first, last).map((day) => {
    const start = end;
    end = instantOf(addDays(day, 1), '00:00', timeZone);
    return { day, start, end, kWh: null, measuredMs: 0, holes: [] };
  });
}

export function isBlank({ kWh, holes }: EnergyDay): boolean {
  return kWh === null && holes.length === 0;
}

/**
 * An interval counts for the day on which it starts, if it ends on that day or lasts an hour at most: where midnight
 * falls on a half hour of UTC, one hourly record straddles it every night. A longer one is never shared out by guess.
 */
export function withInterval(day: EnergyDay, { start, end, kWh }: Interval): EnergyDay {
  if (start >= day.end || (start < day.start && end <= day.start)) return day;
  const startsHere = start >= day.start;
  if (end - start > HOUR_MS && !(startsHere && end <= day.end)) {
    return Big(kWh).eq(0) ? day : { ...day, holes: [...day.holes, { start, end, kWh: Big(kWh).toFixed() }] };
  }
  if (!startsHere) return day;
  return { ...day, kWh: sumOf([day.kWh ?? '0', kWh]), measuredMs: day.measuredMs + end - start };
}

/** A reading is known by its start, so one that is delivered twice counts once. */
export function splitIntoDays(intervals: readonly Interval[], blanks: readonly EnergyDay[]): EnergyDay[] {
  const distinct = [...new Map(intervals.map((each) => [each.start, each])).values()];
  return blanks.map((day) => distinct.reduce(withInterval, day));
}

export function sumOf(decimals: readonly string[]): string {
  return decimals.reduce((sum, each) => sum.plus(each), Big(0)).toFixed();
}

/** Rounded as a decimal: 1.005 gives 1.01, where a float gives 1.00. */
export function toHundredths(kWh: string): number {
  return Big(kWh).round(2).toNumber();
}
