import { useState } from 'react';

import { useNow } from '@/components/devices/use-now';
import { addDays, type Day, dayOf, type Period, periodAround, type PeriodKind } from '@/domain/energy/calendar';
import { type EnergyDay, isBlank } from '@/domain/energy/days';
import { type EnergySummary, summarize, trendOf } from '@/domain/energy/summary';
import { useHomeView } from '@/stores/hooks';

import { useEnergyDays } from './use-energy-days';

export type EnergyView = {
  now: number;
  today: Day;
  timeZone: string;
  period: Period;
  days: readonly EnergyDay[];
  summary: EnergySummary;
  /** Of the daily average, against the period before. */
  trend: number | null;
  todaySoFar: EnergyDay | undefined;
  /** There is nothing to show until the monitor answers. */
  isLoading: boolean;
  isSavedOnly: boolean;
  error: Error | null;
  show(kind: PeriodKind, around: Day): void;
};

/** The week or month that is showing, with all that the screen says of it. */
export function useEnergyView(deviceId: string): EnergyView {
  const timeZone = useHomeView((view) => view.property?.timeZone ?? 'UTC');
  const now = useNow();
  const today = dayOf(now, timeZone);
  // With no day of its own, the view follows today into the next week.
  const [{ kind, around }, setChoice] = useState<{ kind: PeriodKind; around?: Day }>({ kind: 'week' });
  const period = periodAround(around ?? today, kind);

  const shown = useEnergyDays({ deviceId, timeZone, period }, period.last >= today);
  const current = useEnergyDays({ deviceId, timeZone, period: periodAround(today, kind) }, true);
  const before = useEnergyDays({ deviceId, timeZone, period: periodAround(addDays(period.first, -1), kind) }, false);
  const summary = summarize(shown.data, now);

  return {
    now,
    today,
    timeZone,
    period,
    summary,
    days: shown.data,
    trend: trendOf(summary, summarize(before.data, now)),
    todaySoFar: current.data.find(({ day }) => day === today),
    isLoading: shown.isFetching && shown.dataUpdatedAt === 0 && shown.data.every(isBlank),
    isSavedOnly: shown.dataUpdatedAt === 0,
    error: shown.error,
    show: (chosen, day) =>
      setChoice({ kind: chosen, around: periodAround(day, chosen).last < today ? day : undefined }),
  };
}
