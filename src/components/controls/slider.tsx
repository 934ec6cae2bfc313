import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { twMerge } from 'tailwind-merge';

import type { Gradient } from '@/lib/theme/devices-colors';
import { MOTION } from '@/lib/theme/motion';

import { Icon } from '../ui/icon';
import { ControlHeading } from './control-heading';
import { type Adjustable, useDragValue } from './use-drag-value';

const KNOB = 34;

type SliderProps = Adjustable & {
  gradient: Gradient;
  /** With an icon it is a tall bar that fills up; without, a spectrum with a knob. */
  icon?: string;
  /** In place of the usual line of name and value. */
  renderHeading?: (shown: number | undefined) => ReactNode;
};

export function Slider({ gradient, icon, renderHeading, ...adjustable }: SliderProps): ReactElement {
  const { label, describe, disabled } = adjustable;
  const [width, setWidth] = useState(0);
  const inset = icon === undefined ? KNOB / 2 : 0;
  const shareAt = ({ x }: { x: number }): number => (x - inset) / Math.max(1, width - 2 * inset);
  const drag = useDragValue(adjustable, { tapped: shareAt, dragged: shareAt });
  const { shown, share, isHeld } = drag;
  const reach = useAnimatedStyle(() => {
    const percent = `${share * 100}%` as const;
    return { width: isHeld ? percent : withTiming(percent, MOTION) };
  });
  // An upright drag belongs to the sheet or page around it.
  const gesture = Gesture.Race(drag.pan.activeOffsetX([-4, 4]).failOffsetY([-14, 14]), drag.tap);
  const paint = <LinearGradient colors={gradient} start={[0, 0]} end={[1, 0]} style={StyleSheet.absoluteFill} />;

  return (
    <View className={icon === undefined ? 'gap-0.5' : 'gap-2'}>
      {renderHeading?.(shown) ?? (
        <ControlHeading name={label} value={shown === undefined ? undefined : describe(shown)} />
      )}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          {...drag.spoken}
          collapsable={false}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          className={twMerge('justify-center', icon === undefined ? 'h-11' : 'h-14', disabled && 'opacity-45')}
        >
          {icon === undefined ? (
            <>
              <View className="h-6 overflow-hidden rounded-full border border-hairline">{paint}</View>
              {shown !== undefined && (
                <View style={styles.knobLane}>
                  <Animated.View style={[styles.reach, reach]}>
                    <View
                      style={styles.knob}
                      className="rounded-full border-[5px] border-white shadow-float outline outline-black/15"
                    />
                  </Animated.View>
                </View>
              )}
            </>
          ) : (
            <View className="h-14 justify-center overflow-hidden rounded-2xl bg-sunken">
              <Animated.View style={[styles.reach, styles.fill, reach]}>
                {paint}
                {share > 0.2 && <View className="mr-3 h-6 w-1 self-end rounded-full bg-on-accent opacity-40" />}
              </Animated.View>
              <View className="absolute left-3.5">
                <Icon path={icon} color={share > 0.09 ? 'onAccent' : 'quiet'} />
              </View>
            </View>
          )}
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  reach: { height: '100%', justifyContent: 'center' },
  // A sliver stays at zero, so that it still looks like something to pull.
  fill: { minWidth: 8 },
  knobLane: { position: 'absolute', top: 0, bottom: 0, left: KNOB / 2, right: KNOB / 2 },
  knob: { position: 'absolute', right: -KNOB / 2, width: KNOB, height: KNOB },
});
