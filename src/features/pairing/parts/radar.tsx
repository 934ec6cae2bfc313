import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  interpolate,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { Disc, type Emblem } from '@/components/ui/disc';
import { Icon } from '@/components/ui/icon';
import { useColors, useScheme } from '@/lib/theme/use-theme';

const TURN_MS = 3_500;
const UNIT_CIRCLE = '-100 -100 200 200';
const RINGS = [99, 72, 42];
const BLIP_SIZE = 44;
/** Where finds appear, as turns from the right and a share of the radius. Far enough apart never to touch. */
const SPOTS = [
  [0.88, 0.72],
  [0.42, 0.68],
  [0.13, 0.7],
  [0.6, 0.76],
  [0.28, 0.78],
  [0.74, 0.64],
  [0.01, 0.8],
] as const;

/** SVG has no conic gradient, so the beam is faint wedges that all end at its leading edge. */
const WEDGES = Array.from({ length: 44 }, (_, at) => {
  const angle = ((at + 1) * 3 * Math.PI) / 180;
  return `M0 0H99A99 99 0 0 0 ${99 * Math.cos(angle)} ${-99 * Math.sin(angle)}Z`;
});

type BlipProps = { emblem: Emblem; bearing: number; distance: number; turn: SharedValue<number> };

function Blip({ emblem, bearing, distance, turn }: BlipProps): ReactElement {
  const style = useAnimatedStyle(() => ({
    transform: [
      { translateX: distance * Math.cos(bearing * 2 * Math.PI) },
      { translateY: distance * Math.sin(bearing * 2 * Math.PI) },
      { scale: interpolate((turn.get() - bearing + 1) % 1, [0, 0.05, 0.35, 1], [1, 1.14, 1, 1]) },
    ],
  }));
  return (
    <Animated.View style={[styles.blip, style]}>
      <View className="rounded-full bg-raised p-[3px] shadow-card">
        <Disc {...emblem} size={BLIP_SIZE - 6} />
      </View>
    </Animated.View>
  );
}

type RadarProps = { icon: string; finds?: readonly Emblem[]; size?: number };

export function Radar({ icon, finds = [], size = 248 }: RadarProps): ReactElement {
  const { accent } = useColors();
  const ringOpacity = useScheme() === 'dark' ? 0.06 : 0.15;
  const turn = useSharedValue(0);
  useEffect(() => {
    turn.set(withRepeat(withTiming(1, { duration: TURN_MS, easing: Easing.linear }), -1));
    return () => cancelAnimation(turn);
  }, [turn]);
  const turning = useAnimatedStyle(() => ({ transform: [{ rotate: `${turn.get() * 360}deg` }] }));

  return (
    <View aria-hidden className="items-center justify-center self-center" style={{ width: size, height: size }}>
      <View className="absolute inset-0 overflow-hidden rounded-full">
        <Svg width={size} height={size} viewBox={UNIT_CIRCLE}>
          {RINGS.map((radius) => (
            <Circle
              key={radius}
              r={radius}
              fill={accent}
              fillOpacity={ringOpacity}
              stroke={accent}
              strokeOpacity={0.4}
              strokeWidth={0.7}
            />
          ))}
        </Svg>
        <Animated.View style={[StyleSheet.absoluteFill, turning]}>
          <Svg width={size} height={size} viewBox={UNIT_CIRCLE}>
            {WEDGES.map((wedge) => (
              <Path key={wedge} d={wedge} fill={accent} fillOpacity={0.016} />
            ))}
            <Path d="M0 0H99" stroke={accent} strokeWidth={1.4} />
          </Svg>
        </Animated.View>
      </View>
      <View className="size-14 items-center justify-center rounded-full bg-ink shadow-float">
        <Icon path={icon} size={28} color="onInk" />
      </View>
      {SPOTS.map(([bearing, reach], at) => {
        const emblem = finds[at];
        return emblem && <Blip key={at} emblem={emblem} bearing={bearing} distance={(reach * size) / 2} turn={turn} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({ blip: { position: 'absolute', width: BLIP_SIZE, height: BLIP_SIZE } });
