import { z } from 'zod';

import type { EnergyInterval } from '@/services/device-driver';

import { readReply } from '../../network/http';
import { decimalKwh } from '../description';
import type { Component } from './components';
import type { Call } from './rpc';

const HOUR_S = 3_600;
const METHODS = new Map([
  ['em', 'EMData.GetNetEnergies'],
  ['em1', 'EM1Data.GetNetEnergies'],
]);

/** Each block is a run of records with no hole, and each record holds the net Wh of every phase. */
const pageSchema = z.object({
  data: z.array(z.object({ ts: z.number(), period: z.number().positive(), values: z.array(z.array(z.number())) })),
  next_record_ts: z.number().nullish(),
});

/** Only meters keep records, for about 60 days. */
export async function energyHistory(
  call: Call,
  { type, id }: Component,
  { start, end }: { start: number; end: number },
  deadline: AbortSignal,
): Promise<EnergyInterval[] | null> {
  const method = METHODS.get(type);
  if (!method) return null;
  const byStart = new Map<number, EnergyInterval>();
  const lastSecond = Math.ceil(end / 1000);
  let from = Math.ceil(start / 1000 / HOUR_S) * HOUR_S;

  while (from < lastSecond && !deadline.aborted) {
    const page = readReply(pageSchema, await call(method, { id, ts: from, end_ts: lastSecond, period: HOUR_S }));
    for (const { ts, period, values } of page.data) {
      values.forEach((phases, at) => {
        const begins = (ts + at * period) * 1000;
        const kWh = decimalKwh(phases.reduce((sum, wattHours) => sum + wattHours, 0) / 1000);
        if (begins >= start && begins < end) byStart.set(begins, { start: begins, end: begins + period * 1000, kWh });
      });
    }
    if (!page.next_record_ts || page.next_record_ts <= from) break;
    from = Math.ceil(page.next_record_ts / HOUR_S) * HOUR_S;
  }
  return [...byStart.values()];
}
