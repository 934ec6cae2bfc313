import dayjs from 'dayjs';
import isoWeek from 'dayjs/plugin/isoWeek';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);
dayjs.extend(isoWeek);

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** A date on the property's calendar, as `YYYY-MM-DD`. Text order is time order. */
export type Day = string;

export type PeriodKind = 'week' | 'month';

/** Monday to Sunday, or a calendar month. */
export type Period = { kind: PeriodKind; first: Day; last: Day };

const CLOCK_FACE: Intl.DateTimeFormatOptions = {
  year: 'numeric',
  month: 'numeric',
  day: 'numeric',
  hour: 'numeric',
  minute: 'numeric',
  hourCycle: 'h23',
};

const clocks = new Map<string, Intl.DateTimeFormat>();

function createClock(timeZone: string): Intl.DateTimeFormat {
  try {
    return new Intl.DateTimeFormat('en-GB', { ...CLOCK_FACE, timeZone });
  } catch {
    // Another phone may have named a zone that this one's system does not know yet.
    return new Intl.DateTimeFormat('en-GB', CLOCK_FACE);
  }
}

/**
 * What a clock in that zone shows, to the minute, as the instant at which a UTC clock shows the same.
 * dayjs's own timezone plugin parses a localized date, which Hermes cannot.
 */
function wallClock(instant: number, timeZone: string): number {
  const clock = clocks.get(timeZone) ?? createClock(timeZone);
  clocks.set(timeZone, clock);
  const parts = clock.formatToParts(instant);
  const read = (type: Intl.DateTimeFormatPartTypes): number => Number(parts.find((part) => part.type === type)?.value);
  return Date.UTC(read('year'), read('month') - 1, read('day'), read('hour') % 24, read('minute'));
}

const toDay = (time: dayjs.ConfigType): Day => dayjs.utc(time).format('YYYY-MM-DD');

export function dayOf(instant: number, timeZone: string): Day {
  return toDay(wallClock(instant, timeZone));
}

/** As `HH:MM`. */
export function timeOf(instant: number, timeZone: string): string {
  return dayjs.utc(wallClock(instant, timeZone)).format('HH:mm');
}

/** When the clocks show this time. A time that they skip comes an hour later; one that they repeat, the first time. */
export function instantOf(day: Day, time: string, timeZone: string): number {
  const shown = Date.parse(`${day}T${time}:00Z`);
  const byOffsetAt = (instant: number): number => shown - (wallClock(instant, timeZone) - instant);
  const before = byOffsetAt(shown - DAY_MS);
  if (wallClock(before, timeZone) === shown) return before;
  const after = byOffsetAt(shown + DAY_MS);
  return wallClock(after, timeZone) === shown ? after : before;
}

export function addDays(day: Day, count: number): Day {
  return toDay(dayjs.utc(day).add(count, 'day'));
}

/** From the start of the first day up to the end of the last. */
export function spanOf(first: Day, last: Day, timeZone: string): { start: number; end: number } {
  return { start: instantOf(first, '00:00', timeZone), end: instantOf(addDays(last, 1), '00:00', timeZone) };
}

/** 1 is Monday and 7 Sunday. */
export function weekdayOf(day: Day): number {
  return dayjs.utc(day).isoWeekday();
}

export function daysBetween(first: Day, last: Day): Day[] {
  return Array.from({ length: dayjs.utc(last).diff(dayjs.utc(first), 'day') + 1 }, (_, at) => addDays(first, at));
}

export function periodAround(day: Day, kind: PeriodKind): Period {
  const date = dayjs.utc(day);
  if (kind === 'month') return { kind, first: toDay(date.startOf('month')), last: toDay(date.endOf('month')) };
  return { kind, first: toDay(date.startOf('isoWeek')), last: toDay(date.endOf('isoWeek')) };
}
