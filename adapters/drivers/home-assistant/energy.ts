import { z } from 'zod';

import type { EnergyInterval } from '@/services/device-driver';
import { toDriverFailure } from '@/services/driver-failure';

import { readReply } from '../../network/http';
import { asFields, asList, asText, type Fields } from '../../network/loose';
import { decimalKwh } from '../description';
import { siblingsOf } from './entity';
import { type Group, groupLedBy } from './grouping';
import type { HubSocket } from './hub-socket';
import { exportCounterOf } from './meters';
import { readingOf } from './sensors';

const HOUR_MS = 3_600_000;
/** How far back the start of a hole is looked for. */
const LOOK_BACK_MS = 35 * 24 * HOUR_MS;

type Period = { start: number; end: number };
type Span = Period & { kWh: number };
/** Statistic ids, each with 1 for what is drawn and -1 for what is sent back. */
type Counters = Map<string, number>;

const rowSchema = z.object({
  start: z.number(),
  end: z.number(),
  change: z.number().nullish(),
  sum: z.number().nullish(),
});
const statisticsSchema = z.record(z.string(), z.array(rowSchema));

/** The grid connections of the hub's energy dashboard. Older hubs nest their parts in lists. */
async function gridSources(socket: HubSocket): Promise<Fields[][]> {
  const preferences = await socket.ask({ type: 'energy/get_prefs' }).catch((error: unknown) => {
    // That is the answer of a hub whose dashboard was never set up.
    if (toDriverFailure(error).code !== 'refused') throw error;
  });
  return asList(asFields(preferences).energy_sources)
    .map(asFields)
    .filter(({ type }) => type === 'grid')
    .map((source) => [source, source.flow_from, source.flow_to, source.power].flat().map(asFields));
}

async function countersOf(socket: HubSocket, { lead, sensors }: Group): Promise<Counters> {
  const isOnlyMeter = !siblingsOf(lead).some(
    (each) =>
      each.id !== lead.id && each.domain === lead.domain && readingOf(each) === readingOf(lead) && groupLedBy(each),
  );
  const entities = isOnlyMeter ? siblingsOf(lead) : [lead, ...sensors];
  const isOurs = (part: Fields): boolean =>
    entities.some(({ id }) => id === part.stat_rate || id === part.stat_energy_from);
  const grid = (await gridSources(socket)).filter((parts) => parts.some(isOurs)).flat();

  // The hub keeps statistics only of a sensor with a state class.
  const counter = [lead, ...sensors].find((each) => readingOf(each) === 'energyKwh' && each.attributes.state_class);
  const own = counter && { stat_energy_from: counter.id, stat_energy_to: exportCounterOf(entities)?.id };
  const counters: Counters = new Map();
  for (const part of grid.some((each) => each.stat_energy_from) ? grid : [asFields(own)]) {
    const [drawn, sentBack] = [asText(part.stat_energy_from), asText(part.stat_energy_to)];
    if (drawn) counters.set(drawn, 1);
    if (sentBack) counters.set(sentBack, -1);
  }
  return counters;
}

async function hourlyRows(socket: HubSocket, id: string, { start, end }: Period): Promise<z.infer<typeof rowSchema>[]> {
  const reply = await socket.ask({
    type: 'recorder/statistics_during_period',
    statistic_ids: [id],
    start_time: new Date(start).toISOString(),
    end_time: new Date(end).toISOString(),
    // By the day, a hole would not show: its energy would only swell the day after.
    period: 'hour',
    types: ['change', 'sum'],
    units: { energy: 'kWh' },
  });
  return (readReply(statisticsSchema, reply)[id] ?? []).filter(
    (row) => typeof row.change === 'number' && row.start < end,
  );
}

/** A row's change counts from the row before it, however long ago that was. */
async function spansOf(socket: HubSocket, [id, sign]: [string, number], period: Period): Promise<Span[]> {
  const from = period.start - HOUR_MS;
  const rows = await hourlyRows(socket, id, { start: from, end: period.end });
  const [first] = rows;
  if (!first) return [];

  let previousEnd = first.start;
  if (first.start >= period.start) {
    const earlier = { start: from - LOOK_BACK_MS, end: from };
    const isFirstEver = (first.sum ?? first.change) === first.change;
    previousEnd = (await hourlyRows(socket, id, earlier)).at(-1)?.end ?? (isFirstEver ? first.start : earlier.start);
  }
  return rows.flatMap(({ start, end, change }, at) =>
    start < period.start ? [] : { start: rows[at - 1]?.end ?? previousEnd, end, kWh: sign * (change ?? 0) },
  );
}

/** Adds counters up. Where one has a hole, the sum is known only for the whole of it. */
function addUp(spans: Span[]): Span[] {
  const sums: Span[] = [];
  for (const span of spans.sort((one, other) => one.start - other.start)) {
    const last = sums.at(-1);
    if (last && span.start < last.end)
      Object.assign(last, { end: Math.max(last.end, span.end), kWh: last.kWh + span.kWh });
    else sums.push(span);
  }
  return sums;
}

export async function energyHistory(socket: HubSocket, group: Group, period: Period): Promise<EnergyInterval[] | null> {
  const counters = await countersOf(socket, group);
  if (counters.size === 0) return null;
  const spans = await Promise.all([...counters].map((counter) => spansOf(socket, counter, period)));
  return addUp(spans.flat()).map((span) => ({ ...span, kWh: decimalKwh(span.kWh) }));
}
