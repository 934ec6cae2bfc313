import { mdiChevronDown, mdiChevronUp } from '@mdi/js';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { RoundButton } from '@/components/ui/round-button';
import { Text } from '@/components/ui/text';
import { Input } from '@/components/ui/text-field';

import type { TimeFieldProps } from './time-field-props';

type DialProps = { name: string; digits: string; count: number; step: number; onChange: (digits: string) => void };

function Dial({ name, digits, count, step, onChange }: DialProps): ReactElement {
  const { t } = useTranslation();
  // While it has the focus it shows what was typed, such as a "2" on its way to "20".
  const [typed, setTyped] = useState<string | null>(null);
  const set = (value: number): void => onChange(String((value + count) % count).padStart(2, '0'));
  const arrow = (way: 'up' | 'down', icon: string, steps: number): ReactElement => (
    <RoundButton
      tone="plain"
      color="quiet"
      iconSize={28}
      icon={icon}
      label={t(`devices.step.${way}`, { name })}
      onPress={() => set(steps * step)}
    />
  );
  return (
    <View className="items-center">
      {arrow('up', mdiChevronUp, Math.floor(Number(digits) / step) + 1)}
      <View className={twMerge('rounded-2xl border bg-sunken', typed === null ? 'border-hairline' : 'border-ink')}>
        <Input
          selectTextOnFocus
          aria-label={name}
          inputMode="numeric"
          style={styles.digits}
          value={typed ?? digits}
          onFocus={() => setTyped(digits)}
          onBlur={() => setTyped(null)}
          onChangeText={(text) => {
            if (!/^\d{0,2}$/.test(text) || Number(text) >= count) return;
            setTyped(text);
            set(Number(text));
          }}
        />
      </View>
      {arrow('down', mdiChevronDown, Math.ceil(Number(digits) / step) - 1)}
    </View>
  );
}

/** Hours and minutes to step or type, since datetimepicker draws nothing in a browser. */
export function TimeField({ label, time, onChange }: TimeFieldProps): ReactElement {
  const { t } = useTranslation();
  const [hours = '00', minutes = '00'] = time.split(':');
  return (
    <View role="group" aria-label={label} className="-my-2 flex-row items-center justify-center gap-3">
      <Dial
        name={t('scenarios.schedule.hours')}
        digits={hours}
        count={24}
        step={1}
        onChange={(next) => onChange(`${next}:${minutes}`)}
      />
      <Text aria-hidden variant="display">
        :
      </Text>
      <Dial
        name={t('scenarios.schedule.minutes')}
        digits={minutes}
        count={60}
        step={5}
        onChange={(next) => onChange(`${hours}:${next}`)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  digits: { width: 104, height: 76, fontFamily: 'Inter_700Bold', fontSize: 44, textAlign: 'center' },
});
