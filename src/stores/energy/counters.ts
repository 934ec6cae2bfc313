import { dayOf, MINUTE_MS } from '@/domain/energy/calendar';
import { advanceCounter, counterSchema } from '@/domain/energy/counter';
import { blankDays, withInterval } from '@/domain/energy/days';
import type { Unsubscribe } from '@/lib/emitter';
import { readJson, writeCache } from '@/lib/storage';

import type { Home } from '../home';
import type { Homes } from '../homes';
import { dropOldMonths, openLedger } from './ledger';

function recordCountersOf({ records, states, storage, connections }: Home): Unsubscribe {
  const latest = new Map<string, { at: number; kWh: number }>();
  dropOldMonths(storage);

  return states.subscribeAll((deviceId) => {
    const { fresh, reported } = states.get(deviceId);
    const timeZone = records.view.getState().property?.timeZone;
    if (!fresh || reported.energyKwh === undefined || timeZone === undefined) return;
    const sample = { at: Date.now(), kWh: reported.energyKwh };
    const previous = latest.get(deviceId);
    if (previous?.kWh === sample.kWh && sample.at - previous.at < MINUTE_MS) return;
    latest.set(deviceId, sample);

    // By handle too, since a replacement meter's total has nothing to do with its predecessor's.
    const key = `energy/counter/${deviceId}/${connections.state.getState().links.get(deviceId)?.handle}`;
    const { counter, used } = advanceCounter(readJson(storage, key, counterSchema), sample);
    // First, so that a crash between the two writes cannot count the same energy twice.
    writeCache(storage, key, counter);
    if (!used) return;
    const ledger = openLedger(storage, 'counter', deviceId);
    const ends = [...new Set([dayOf(used.start, timeZone), dayOf(used.end, timeZone)])];
    const days = ledger.fill(ends.flatMap((day) => blankDays(day, day, timeZone)));
    ledger.keep(days.map((day) => withInterval(day, used)));
  });
}

/** Notes the running totals of the owner's meters whenever the app hears them, for those that keep no records. */
export function recordCounters({ state }: Pick<Homes, 'state'>): void {
  let stop = recordCountersOf(state.getState().owner);
  state.subscribe(({ owner }, previous) => {
    if (owner === previous.owner) return;
    stop();
    stop = recordCountersOf(owner);
  });
}
