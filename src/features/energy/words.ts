import { currentFormat } from '@/components/controls/words';
import { type Day, dayOf, type Period } from '@/domain/energy/calendar';
import { type EnergyDay, toHundredths } from '@/domain/energy/days';
import { type EnergySummary, isPartial } from '@/domain/energy/summary';
import { i18n } from '@/lib/i18n';
import { shortList } from '@/stores/automation/run-message';

export const NO_FIGURE = '–';

const NAMED_DAYS = 4;

export function dayName(day: Day, options: Intl.DateTimeFormatOptions): string {
  return currentFormat().date(Date.parse(day), { ...options, timeZone: 'UTC' });
}

export function kilowattHours(kWh: string | null | undefined): string {
  return typeof kWh === 'string' ? currentFormat().measure(toHundredths(kWh), 'kWh', 2) : NO_FIGURE;
}

export function periodName({ kind, first, last }: Period, today: Day): string {
  if (kind === 'month') return dayName(first, { month: 'long', year: 'numeric' });
  const year = last.slice(0, 4) === today.slice(0, 4) ? undefined : 'numeric';
  if (first.slice(0, 7) === last.slice(0, 7)) {
    return i18n.t('energy.weekInMonth', {
      from: Number(first.slice(8)),
      to: dayName(last, { day: 'numeric', month: 'long', year }),
    });
  }
  const short = { day: 'numeric', month: 'short' } as const;
  return `${dayName(first, short)} – ${dayName(last, { ...short, year })}`;
}

export function dayAmount({ kWh }: EnergyDay): string {
  return kWh === null ? i18n.t('energy.noReading') : kilowattHours(kWh);
}

export function spokenDay(day: EnergyDay, now: number): string {
  const date = dayName(day.day, { weekday: 'long', day: 'numeric', month: 'long' });
  return [date, dayAmount(day), isPartial(day, now) && i18n.t('energy.partOfDay')].filter(Boolean).join(', ');
}

/** What the bars cannot say: which days are missing, and the energy that belongs to none. */
export function periodNotes(
  { gaps, partial, unassigned, total }: EnergySummary,
  { kind }: Period,
  timeZone: string,
): string[] {
  const date = { day: 'numeric', month: 'long' } as const;
  const note = (key: 'gaps' | 'partial', some: EnergyDay[]): string[] => {
    if (some.length === 0 || total === null) return [];
    if (some.length > NAMED_DAYS) return [i18n.t(`energy.${key}.many`, { count: some.length })];
    const names = some.map(({ day }) => dayName(day, kind === 'week' ? { weekday: 'long' } : date));
    return [i18n.t(`energy.${key}.named`, { days: shortList(names, NAMED_DAYS) })];
  };
  const notes = [...note('gaps', gaps), ...note('partial', partial)];
  if (!unassigned) return notes;
  const [from, to] = [unassigned.start, unassigned.end].map((instant) => dayName(dayOf(instant, timeZone), date));
  return [...notes, i18n.t('energy.unassigned', { energy: kilowattHours(unassigned.kWh), from, to })];
}
