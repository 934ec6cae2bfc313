import Big from 'big.js';

import { HOUR_MS } from './calendar';
import { type EnergyDay, type Interval, sumOf } from './days';

type MeasuredDay = EnergyDay & { kWh: string };

export type EnergySummary = {
  /** Null when no day has a reading. */
  total: string | null;
  /** Of whole days only, so that neither today nor a gap drags it down. */
  average: string | null;
  highest: MeasuredDay | null;
  /** Past days without a reading. */
  gaps: EnergyDay[];
  /** Past days that were measured for only some of their hours. */
  partial: EnergyDay[];
  /** The energy that belongs to no day, from the first hole's start to the last one's end. */
  unassigned: Interval | null;
};

const isWhole = ({ start, end, measuredMs }: EnergyDay): boolean => measuredMs > end - start - HOUR_MS;

export function isPartial(day: EnergyDay, now: number): boolean {
  return day.kWh !== null && day.end <= now && !isWhole(day);
}

/** A hub's record of an hour comes only after the hour, so today may lag by that much and more. */
export function isPartialSoFar({ kWh, start, measuredMs }: EnergyDay, now: number): boolean {
  return kWh !== null && measuredMs < now - start - 2 * HOUR_MS;
}

function unassignedOf(days: readonly EnergyDay[]): Interval | null {
  const holes = [...new Map(days.flatMap((day) => day.holes).map((hole) => [hole.start, hole])).values()];
  const [first, last] = [holes[0], holes.at(-1)];
  return first && last ? { start: first.start, end: last.end, kWh: sumOf(holes.map(({ kWh }) => kWh)) } : null;
}

export function summarize(days: readonly EnergyDay[], now: number): EnergySummary {
  const measured = days.filter((day): day is MeasuredDay => day.kWh !== null);
  const whole = measured.filter((day) => day.end <= now && isWhole(day));
  const totalOf = (some: MeasuredDay[]): string => sumOf(some.map(({ kWh }) => kWh));
  return {
    total: measured.length > 0 ? totalOf(measured) : null,
    average: whole.length > 0 ? Big(totalOf(whole)).div(whole.length).toFixed() : null,
    highest: [...measured].sort((a, b) => Big(b.kWh).cmp(a.kWh))[0] ?? null,
    gaps: days.filter(({ kWh, end }) => kWh === null && end <= now),
    partial: days.filter((day) => isPartial(day, now)),
    unassigned: unassignedOf(days),
  };
}

/** The change of the daily average in percent. Null where that means nothing, as when a period is a net export. */
export function trendOf({ average }: EnergySummary, { average: before }: EnergySummary): number | null {
  if (average === null || before === null || Number(before) <= 0 || Number(average) < 0) return null;
  return Math.round((Number(average) / Number(before) - 1) * 100);
}
