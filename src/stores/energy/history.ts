import { type Period, spanOf } from '@/domain/energy/calendar';
import { blankDays, type EnergyDay, isBlank, splitIntoDays } from '@/domain/energy/days';

import type { Home } from '../home';
import { openLedger } from './ledger';

export type EnergyQuestion = { deviceId: string; period: Pick<Period, 'first' | 'last'>; timeZone: string };

function orFromCounter({ storage }: Home, deviceId: string, recorded: EnergyDay[]): EnergyDay[] {
  return recorded.every(isBlank) ? openLedger(storage, 'counter', deviceId).fill(recorded) : recorded;
}

/** What this phone knows without asking the monitor. */
export function savedDays(home: Home, { deviceId, period, timeZone }: EnergyQuestion): EnergyDay[] {
  const blanks = blankDays(period.first, period.last, timeZone);
  return orFromCounter(home, deviceId, openLedger(home.storage, 'history', deviceId).fill(blanks));
}

/** The days of a period from the monitor's own records, or else from its counter. Rejects with a `DriverFailure`. */
export async function fetchDays(home: Home, { deviceId, period, timeZone }: EnergyQuestion): Promise<EnergyDay[]> {
  const { driver, link } = await home.connections.reach(deviceId);
  const intervals = await driver.energyHistory?.(link, spanOf(period.first, period.last, timeZone));
  const blanks = blankDays(period.first, period.last, timeZone);
  const ledger = openLedger(home.storage, 'history', deviceId);
  const saved = ledger.fill(blanks);
  const days = splitIntoDays(intervals ?? [], blanks).map((fetched, at) => {
    // A meter forgets after a couple of months, and this phone may remember more.
    const kept = saved[at] ?? fetched;
    return isBlank(fetched) || fetched.measuredMs < kept.measuredMs ? kept : fetched;
  });
  ledger.keep(days);
  return orFromCounter(home, deviceId, days);
}
