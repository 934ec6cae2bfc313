import { mdiChevronLeft, mdiChevronRight } from '@mdi/js';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { RoundButton } from '@/components/ui/round-button';
import { Segmented } from '@/components/ui/segmented';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import { addDays, type Day, type PeriodKind } from '@/domain/energy/calendar';

import { BarChart } from './bar-chart';
import type { EnergyView } from './use-energy-view';
import { dayAmount, dayName, kilowattHours, periodName, periodNotes } from './words';

const KINDS: PeriodKind[] = ['week', 'month'];

function PeriodControls({ view: { period, today, show } }: { view: EnergyView }): ReactElement {
  const { t } = useTranslation();
  const { kind, first, last } = period;
  const isCurrent = last >= today;
  return (
    <View className="flex-row items-center gap-2">
      <Segmented
        label={t('energy.period')}
        snug
        options={KINDS.map((value) => ({ value, label: t(`energy.${value}.name`) }))}
        value={kind}
        // A week belongs to the month that holds its Thursday.
        onChange={(chosen) => show(chosen, isCurrent ? today : addDays(first, 3))}
      />
      <RoundButton
        className="ml-auto"
        icon={mdiChevronLeft}
        label={t(`energy.${kind}.previous`)}
        onPress={() => show(kind, addDays(first, -1))}
      />
      <RoundButton
        icon={mdiChevronRight}
        label={t(`energy.${kind}.next`)}
        disabled={isCurrent}
        onPress={() => show(kind, addDays(last, 1))}
      />
    </View>
  );
}

function NoBars({ view: { period, today, show, isLoading, isSavedOnly } }: { view: EnergyView }): ReactElement {
  const { t } = useTranslation();
  if (isLoading) return <Spinner size="large" color="quiet" />;
  return (
    <>
      <Text variant="label" className="text-center">
        {t(isSavedOnly ? 'energy.nothingSaved' : `energy.${period.kind}.empty`)}
      </Text>
      {period.last >= today && !isSavedOnly && (
        <Text variant="caption" className="text-center">
          {t('energy.firstReadings')}
        </Text>
      )}
      {period.last < today && (
        <Button
          size="small"
          tone="sunken"
          label={t(`energy.${period.kind}.current`)}
          onPress={() => show(period.kind, today)}
        />
      )}
    </>
  );
}

export function HistoryCard({ view, chartHeight }: { view: EnergyView; chartHeight: number }): ReactElement {
  const { period, days, summary, today, now, timeZone, isLoading } = view;
  const [chosenDay, setChosenDay] = useState<Day | null>(null);
  const chosen = days.find(({ day }) => day === chosenDay);
  return (
    <Card className="gap-3 rounded-3xl">
      <PeriodControls view={view} />
      <View className="mt-1 flex-row flex-wrap items-end justify-between gap-x-2">
        <View accessible>
          <Text variant="caption">{periodName(period, today)}</Text>
          <Text variant="display" className="text-[30px] tabular-nums">
            {kilowattHours(summary.total)}
          </Text>
        </View>
        {chosen && (
          <View accessible className="mb-1 items-center rounded-xl bg-ink px-2.5 py-1.5">
            <Text variant="tiny" className="text-on-ink">
              {dayName(chosen.day, { weekday: 'short', day: 'numeric', month: 'short' })}
            </Text>
            <Text variant="control" className="font-bold text-on-ink tabular-nums">
              {dayAmount(chosen)}
            </Text>
          </View>
        )}
      </View>
      <View>
        <BarChart
          kind={period.kind}
          days={days}
          // No day is a gap until the monitor has answered.
          now={isLoading ? 0 : now}
          today={today}
          height={chartHeight}
          chosen={chosenDay}
          onChoose={setChosenDay}
        />
        {summary.total === null && (
          <View className="absolute inset-x-4 top-0 bottom-20 items-center justify-center gap-3">
            <NoBars view={view} />
          </View>
        )}
      </View>
      {periodNotes(summary, period, timeZone).map((note) => (
        <Text key={note} variant="caption">
          {note}
        </Text>
      ))}
    </Card>
  );
}
