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
  className?: string;
};

/** A capsule of choices, of which the chosen one is ink. */
export function Segmented<T>({ label, options, value, onChange, className }: SegmentedProps<T>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={twMerge('flex-row rounded-full px-1', TONES.raised.fill, className)}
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
            className="min-h-11 shrink grow py-1"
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
