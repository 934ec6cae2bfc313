import type { Device, Value } from '@domaplan/records';
import { useForm } from '@tanstack/react-form';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { controlName, describeValue } from '@/components/controls/words';
import { Button } from '@/components/ui/button';
import { useDismissGuard } from '@/components/ui/dismiss-guard';
import { Segmented } from '@/components/ui/segmented';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useIsDirty } from '@/components/ui/use-is-dirty';
import { conditionValues } from '@/domain/scenarios/draft';
import { OPERATORS, type StateTrigger, type Subject, subjectsOf, subjectValue } from '@/domain/scenarios/trigger';
import { parseDecimal } from '@/domain/text';
import { useFormat } from '@/lib/format';
import { useLiveDevice } from '@/stores/hooks';

import { ChipChoice } from './chip-choice';

const UNITS: Partial<Record<Subject, string>> = {
  temperature: '°C',
  targetTemperature: '°C',
  illuminance: 'lx',
  powerW: 'W',
};

/** iOS's decimal pad has no minus, which frost and exported power need. */
const SIGNED_KEYPAD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

type ConditionFormProps = { device: Device; trigger?: StateTrigger; onDone: (trigger: StateTrigger) => void };

function Comparison({ device, subject, trigger, onDone }: ConditionFormProps & { subject: Subject }): ReactElement {
  const { t } = useTranslation();
  const decimalMark = useFormat().number(0.5, 1).charAt(1);
  const { reported } = useLiveDevice(device.id);
  const current = subjectValue(reported, subject);
  const kind = conditionValues(device, subject, reported);
  const unit = subject === 'reading' ? (device.traits.unit ?? '') : (UNITS[subject] ?? '%');

  function read(entered: Value): Value | null {
    if (kind === 'text') return String(entered).trim() || null;
    if (kind !== 'number') return entered;
    const number = parseDecimal(String(entered), unit);
    return number !== null && unit === '%' && (number < 0 || number > 100) ? null : number;
  }

  const known = typeof trigger?.value === 'number' ? String(trigger.value).replace('.', decimalMark) : trigger?.value;
  const form = useForm({
    defaultValues: {
      operator: trigger?.operator ?? 'gt',
      entered: known ?? (typeof kind === 'string' ? '' : (kind[0] ?? '')),
    },
    onSubmit: ({ value: { operator, entered } }) =>
      onDone({
        type: 'state',
        deviceId: device.id,
        control: subject,
        operator: kind === 'number' ? operator : 'eq',
        value: read(entered) ?? entered,
      }),
  });
  useDismissGuard(useIsDirty(form));
  const error = t(`scenarios.condition.enter.${kind !== 'number' ? 'text' : unit === '%' ? 'percent' : 'number'}`);

  return (
    <>
      {kind === 'number' && (
        <form.Field name="operator">
          {(field) => (
            <Segmented
              label={t('scenarios.condition.comparison')}
              options={OPERATORS.map((value) => ({ value, label: t(`scenarios.condition.${value}`) }))}
              value={field.state.value}
              onChange={field.handleChange}
            />
          )}
        </form.Field>
      )}
      <form.Field name="entered" validators={{ onSubmit: ({ value }) => (read(value) === null ? error : undefined) }}>
        {({ state, handleChange }) =>
          typeof kind === 'string' ? (
            <TextField
              label={controlName(subject, device)}
              value={String(state.value)}
              error={state.meta.errors[0]}
              help={
                current === undefined
                  ? undefined
                  : t('scenarios.condition.now', {
                      value: kind === 'text' ? current : describeValue(device, subject, current),
                    })
              }
              keyboardType={kind === 'number' ? SIGNED_KEYPAD : 'default'}
              autoCapitalize="none"
              autoCorrect={false}
              trailing={<Text className="text-quiet">{unit}</Text>}
              onChangeText={handleChange}
              onSubmitEditing={() => void form.handleSubmit()}
            />
          ) : (
            <ChipChoice
              label={t('scenarios.condition.changesTo')}
              options={kind}
              value={state.value}
              nameOf={(option) => describeValue(device, subject, option)}
              onChange={handleChange}
            />
          )
        }
      </form.Field>
      <Button label={t('common.done')} onPress={() => void form.handleSubmit()} />
    </>
  );
}

export function ConditionForm({ device, trigger, onDone }: ConditionFormProps): ReactElement {
  const { t } = useTranslation();
  const subjects = subjectsOf(device);
  const own = trigger?.deviceId === device.id ? trigger : undefined;
  const initialSubject = own?.control ?? subjects[0] ?? 'on';
  const [subject, setSubject] = useState(initialSubject);
  useDismissGuard(subject !== initialSubject);
  return (
    <>
      <ChipChoice
        label={t('scenarios.condition.watch')}
        options={subjects}
        value={subject}
        nameOf={(option) => controlName(option, device)}
        onChange={setSubject}
      />
      <Comparison
        key={subject}
        device={device}
        subject={subject}
        trigger={own?.control === subject ? own : undefined}
        onDone={onDone}
      />
    </>
  );
}
