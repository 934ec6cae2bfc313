import { asList, type Fields } from '../../../adapters/network/loose';

const HOUR_MS = 3_600_000;

/** A counter's total in kWh at the end of the hour that begins at `start`. */
export type HourlySum = { start: number; sum: number };

/** The hub's answer to `recorder/statistics_during_period`, by the hour. */
export function statisticsDuring(statistics: Record<string, HourlySum[]>, command: Fields): Fields {
  const [from, to] = [Date.parse(String(command.start_time)), Date.parse(String(command.end_time))];
  const answers = asList(command.statistic_ids).map((id) => {
    const rows = (statistics[String(id)] ?? [])
      .map(({ start, sum }, at, all) => ({ start, end: start + HOUR_MS, sum, change: sum - (all[at - 1]?.sum ?? 0) }))
      .filter(({ start }) => start >= from && start < to);
    return [String(id), rows] as const;
  });
  return Object.fromEntries(answers.filter(([, rows]) => rows.length > 0));
}

/** Six weeks of a household's use, up to the last full hour. */
export function sampleSums(): HourlySum[] {
  const hours = 42 * 24;
  const firstHour = Math.floor(Date.now() / HOUR_MS) - hours;
  let sum = 0;
  return Array.from({ length: hours }, (_, at) => {
    const hour = firstHour + at;
    sum += 0.5 + 0.25 * Math.sin((hour * Math.PI) / 12) + 0.15 * Math.sin(hour / 17);
    return { start: hour * HOUR_MS, sum };
  });
}
