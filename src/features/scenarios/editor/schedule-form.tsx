import { useForm, useStore } from '@tanstack/react-form';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { useNow } from '@/components/devices/use-now';
import { Button } from '@/components/ui/button';
import { useDismissGuard } from '@/components/ui/dismiss-guard';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { TONES } from '@/components/ui/tones';
import { Touchable } from '@/components/ui/touchable';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { useIsDirty } from '@/components/ui/use-is-dirty';
import { timeOf } from '@/domain/energy/calendar';
import { type TimeTrigger, WEEKDAYS } from '@/domain/scenarios/trigger';
import { useHomeView } from '@/stores/hooks';

import { describeDays, weekdayName } from '../words';
import { TimeField } from './time-field';

const USUAL: TimeTrigger = { type: 'time', time: '08:00', weekdays: [1, 2, 3, 4, 5] };

function WeekdayDiscs({
  chosen,
  onChange,
}: {
  chosen: number[];
  onChange: (weekdays: number[]) => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="group" aria-label={t('scenarios.schedule.days')} className="flex-row justify-between">
      {WEEKDAYS.map((day) => {
        const { fill, text } = TONES[chosen.includes(day) ? 'ink' : 'sunken'];
        return (
          <Touchable
            key={day}
            role="checkbox"
            aria-checked={chosen.includes(day)}
            label={weekdayName(day, 'long')}
            className={twMerge('size-11 items-center justify-center rounded-full', fill)}
            onPress={() => onChange(WEEKDAYS.filter((each) => chosen.includes(each) !== (each === day)))}
          >
            <Text variant="control" maxFontSizeMultiplier={1.3} className={twMerge('capitalize', text)}>
              {weekdayName(day, 'short').slice(0, 2)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

type ScheduleFormProps = { trigger?: TimeTrigger; onDone: (trigger: TimeTrigger) => void };

export function ScheduleForm({ trigger = USUAL, onDone }: ScheduleFormProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const homeTime = timeOf(
    now,
    useHomeView((view) => view.property?.timeZone ?? 'UTC'),
  );
  const form = useForm({ defaultValues: trigger, onSubmit: ({ value }) => onDone(value) });
  useDismissGuard(useIsDirty(form));
  useAnnouncement(useStore(form.store, ({ fieldMeta }) => fieldMeta.weekdays?.errors[0]));
  return (
    <>
      <form.Field name="time">
        {(field) => (
          <TimeField label={t('scenarios.schedule.time')} time={field.state.value} onChange={field.handleChange} />
        )}
      </form.Field>
      {homeTime !== dayjs(now).format('HH:mm') && (
        <Notice message={t('scenarios.schedule.homeTime', { time: homeTime })} />
      )}
      <form.Field
        name="weekdays"
        validators={{ onChange: ({ value }) => (value.length > 0 ? undefined : t('scenarios.schedule.noDays')) }}
      >
        {({ state: { value, meta }, handleChange }) => (
          <View className="gap-2.5">
            <WeekdayDiscs chosen={value} onChange={handleChange} />
            <Text
              role={meta.isValid ? undefined : 'alert'}
              variant="caption"
              className={twMerge('text-center', !meta.isValid && 'text-danger')}
            >
              {meta.errors[0] ?? describeDays(value)}
            </Text>
          </View>
        )}
      </form.Field>
      <Button label={t('common.done')} onPress={() => void form.handleSubmit()} />
    </>
  );
}
