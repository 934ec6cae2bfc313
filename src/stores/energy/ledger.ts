import { z } from 'zod';

import { type Day, DAY_MS, dayOf } from '@/domain/energy/calendar';
import { type EnergyDay, energyDaySchema, isBlank } from '@/domain/energy/days';
import { keysUnder, type KeyValueStorage, readJson, writeCache } from '@/lib/storage';

const PREFIX = 'energy/days/';
/** With a stored value for each month, that is about 80 KB for a monitor. */
const KEPT_MS = 2 * 366 * DAY_MS;

const monthSchema = z.array(energyDaySchema);

/** One monitor's daily totals on this phone. Reading a period costs the same however much is kept. */
type Ledger = {
  /** Each of these days as it is kept, or else as it was given. */
  fill(blanks: readonly EnergyDay[]): EnergyDay[];
  keep(days: readonly EnergyDay[]): void;
};

const monthOf = (day: Day): string => day.slice(0, 7);
const monthsOf = (days: readonly EnergyDay[]): string[] => [...new Set(days.map(({ day }) => monthOf(day)))];
const oldestMonth = (): string => monthOf(dayOf(Date.now() - KEPT_MS, 'UTC'));
const byDay = (days: readonly EnergyDay[]): Map<Day, EnergyDay> => new Map(days.map((each) => [each.day, each]));

/** What the monitor recorded and what was worked out from its counter are kept apart, or they would count twice. */
export function openLedger(storage: KeyValueStorage, source: 'history' | 'counter', deviceId: string): Ledger {
  const keyOf = (month: string): string => `${PREFIX}${month}/${source}/${deviceId}`;
  const read = (month: string): EnergyDay[] => readJson(storage, keyOf(month), monthSchema) ?? [];
  return {
    fill: (blanks) => {
      const kept = byDay(monthsOf(blanks).flatMap(read));
      return blanks.map((blank) => kept.get(blank.day) ?? blank);
    },
    keep: (days) => {
      const known = days.filter((day) => !isBlank(day));
      for (const month of monthsOf(known).filter((each) => each >= oldestMonth())) {
        const merged = byDay([...read(month), ...known.filter(({ day }) => monthOf(day) === month)]);
        writeCache(storage, keyOf(month), [...merged.values()]);
      }
    },
  };
}

export function dropOldMonths(storage: KeyValueStorage): void {
  const oldestKey = PREFIX + oldestMonth();
  for (const key of keysUnder(storage, PREFIX)) if (key < oldestKey) storage.remove(key);
}
