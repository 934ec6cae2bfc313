import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { twMerge } from 'tailwind-merge';

import { MOTION } from '@/lib/theme/motion';

import { Touchable } from './touchable';

/** The look of a switch, for a row that is itself the control. */
export function SwitchTrack({ on }: { on: boolean }): ReactElement {
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: withTiming(on ? 22 : 0, MOTION) }] }));
  return (
    <View className={twMerge('h-7 w-[50px] flex-row rounded-full p-[3px]', on ? 'bg-accent' : 'bg-dashed')}>
      <Animated.View style={slide}>
        <View className={twMerge('size-[22px] rounded-full', on ? 'bg-on-accent' : 'bg-white')} />
      </Animated.View>
    </View>
  );
}

type SwitchProps = { label: string; on: boolean; onChange: (on: boolean) => void; disabled?: boolean };

export function Switch({ on, onChange, ...props }: SwitchProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-checked={on}
      onPress={() => onChange(!on)}
      className="min-h-11 justify-center"
      {...props}
    >
      <SwitchTrack on={on} />
    </Touchable>
  );
}
