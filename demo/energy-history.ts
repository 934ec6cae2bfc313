import { DAY_MS, HOUR_MS } from '@/domain/energy/calendar';
import type { EnergyInterval } from '@/services/device-driver';

const HISTORY_MS = 400 * DAY_MS;
const YEAR_MS = 365.25 * DAY_MS;

/** Kilowatts through a working day, from midnight: asleep, breakfast, an empty house, then dinner. */
const DAILY_ROUND = [
  0.22, 0.2, 0.19, 0.19, 0.2, 0.24, 0.5, 0.95, 0.62, 0.3, 0.28, 0.32, 0.5, 0.38, 0.3, 0.3, 0.4, 0.62, 1.05, 1.3, 0.95,
  0.7, 0.48, 0.3,
];
const STANDBY_KW = 0.19;

/** From 0 to 1, and always the same for one number. */
function chance(seed: number): number {
  const mixed = Math.imul(seed ^ (seed >>> 7), 0x9e3779b1);
  return (Math.imul(mixed ^ (mixed >>> 15), 0x85ebca6b) >>> 0) / 2 ** 32;
}

function kilowattsAt(time: Date): number {
  const isOnHoliday = time.getMonth() === 7 && time.getDate() > 7 && time.getDate() < 22;
  const flicker = 0.8 + 0.4 * chance(time.getTime() / HOUR_MS);
  if (isOnHoliday) return STANDBY_KW * flicker;

  const hour = time.getHours();
  const today = chance(time.getFullYear() * 372 + time.getMonth() * 31 + time.getDate());
  const isDaytime = hour >= 10 && hour < 17;
  // 1 in mid-January and -1 in mid-July.
  const winter = Math.cos((2 * Math.PI * (time.getTime() - 15 * DAY_MS)) / YEAR_MS);
  const heating = 0.3 * Math.max(0, winter) * (0.3 + today);
  const poolPump = isDaytime ? 0.45 * Math.max(0, -winter) : 0;
  const weekend = isDaytime && time.getDay() % 6 === 0 ? 0.42 : 0;
  return ((DAILY_ROUND[hour] ?? STANDBY_KW) * (0.72 + 0.4 * today) + heating + poolPump + weekend) * flicker;
}

/** The meter missed a day twice a year, which shows what a gap looks like. */
const isMissing = (time: Date): boolean => time.getMonth() % 6 === 4 && time.getDate() === 12;

/** Hourly records of the past thirteen months, on the phone's clock, which is the villa's too. */
export function simulatedEnergyHistory(period: { start: number; end: number }): EnergyInterval[] {
  const now = Date.now();
  const first = Math.ceil(Math.max(period.start, now - HISTORY_MS) / HOUR_MS) * HOUR_MS;
  const intervals: EnergyInterval[] = [];
  for (let start = first; start < Math.min(period.end, now); start += HOUR_MS) {
    const time = new Date(start);
    const end = Math.min(start + HOUR_MS, now);
    if (!isMissing(time))
      intervals.push({ start, end, kWh: ((kilowattsAt(time) * (end - start)) / HOUR_MS).toFixed(2) });
  }
  return intervals;
}
