import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { haptics } from '@/lib/haptics';

export type TouchableProps = Omit<PressableProps, 'onPress'> & {
  /** What a screen reader says. Nothing that can be pressed compiles without it. */
  label: string;
  onPress: () => void;
};

export function Touchable({ label, onPress, className, disabled, ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      className={twMerge(disabled ? 'opacity-45' : 'active:opacity-70', className)}
      onPress={() => {
        haptics.press();
        onPress();
      }}
      {...props}
    />
  );
}
