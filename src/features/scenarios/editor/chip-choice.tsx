import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';

type ChipChoiceProps<T> = {
  label: string;
  options: readonly T[];
  value: T;
  nameOf: (option: T) => string;
  onChange: (option: T) => void;
};

/** One of several, as chips that wrap. With only one there is nothing to ask. */
export function ChipChoice<T>({ label, options, value, nameOf, onChange }: ChipChoiceProps<T>): ReactElement | null {
  if (options.length < 2) return null;
  return (
    <View className="gap-2">
      <Text variant="overline">{label}</Text>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
        {options.map((option) => (
          <Chip
            key={String(option)}
            label={nameOf(option)}
            selected={option === value}
            className="grow px-3"
            onPress={() => onChange(option)}
          />
        ))}
      </View>
    </View>
  );
}
