import type { ReactElement } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import type { ColorRole } from '@/lib/theme/palette';

import { Text } from './text';
import { TONES } from './tones';
import { Touchable } from './touchable';

export type Option<T> = { value: T; label: string; icon?: string; tint?: ColorRole; detail?: string };

type SegmentedProps<T> = {
  label: string;
  options: readonly Option<T>[];
  value: T;
  onChange: (value: T) => void;
  /** Only as wide as its labels. On a phone, choices that grow would widen it to all the room there is. */
  snug?: boolean;
};

/** A capsule of choices, of which the chosen one is ink. */
export function Segmented<T>({ label, options, value, onChange, snug }: SegmentedProps<T>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={twMerge('flex-row rounded-full px-1', TONES.raised.fill, snug && 'shrink')}
    >
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={selected}
            label={option.label}
            onPress={() => onChange(option.value)}
            className={twMerge('min-h-11 shrink py-1', !snug && 'grow')}
          >
            <View className={twMerge('grow items-center justify-center rounded-full px-3.5', selected && 'bg-ink')}>
              <Text variant="control" numberOfLines={1} className={selected ? 'text-on-ink' : undefined}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
