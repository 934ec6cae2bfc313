import { mdiMinus, mdiPlus } from '@mdi/js';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { fitToRange } from '@/domain/devices/capabilities';

import { RoundButton } from '../ui/round-button';
import type { Adjustable } from './use-drag-value';

type StepperProps = Omit<Adjustable, 'describe'> & { children?: ReactNode };

/** Minus and plus, a step at a time, on either side of its children. */
export function Stepper({ label, range, value, disabled, onChange, children }: StepperProps): ReactElement {
  const { t } = useTranslation();
  const from = value ?? (range.min + range.max) / 2;
  const button = (direction: -1 | 1): ReactElement => (
    <RoundButton
      tone="sunken"
      className="size-14"
      icon={direction < 0 ? mdiMinus : mdiPlus}
      iconSize={26}
      label={t(direction < 0 ? 'devices.step.down' : 'devices.step.up', { name: label })}
      disabled={disabled || (direction < 0 ? from <= range.min : from >= range.max)}
      onPress={() => onChange(fitToRange(from + direction * range.step, range))}
    />
  );
  return (
    <View className="flex-row items-center justify-center gap-4">
      {button(-1)}
      {children}
      {button(1)}
    </View>
  );
}
