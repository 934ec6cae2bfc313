import { Circle, Group, Oval, Path, RoundedRect } from '@shopify/react-native-skia';
import { type ReactElement, useEffect } from 'react';
import {
  cancelAnimation,
  type SharedValue,
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { MOTION } from '@/lib/theme/motion';
import { withAlpha } from '@/lib/theme/palette';

import { Fade, Glow, Outdoors, Stroke, Tree } from './backdrops';
import { type SceneProps, times } from './scene';

const AT = { dock: 92, nearDock: 130, near: 184, middle: 220, far: 292 };
const LANE = { duration: 4200 };
const STRIPES = times(6, (at) => `M${at * 64 + 4} 153 h30 L${at * 112 - 62} 231 h-56 Z`).join('');
const CLIPPINGS = 'M-56 -8 l-4 -3 M-63 -19 l-2 -4 M-70 -6 l-4 1 M-76 -16 l-3 -3 M-55 -26 l1 -4 M-84 -5 l-3 -2';

type Errand = 'mowing' | 'returning' | 'parked' | 'still';

function useDrive(errand: Errand, mayMove: boolean): SharedValue<number> {
  const x = useSharedValue(errand === 'parked' ? AT.dock : AT.middle);
  useEffect(() => {
    if (errand === 'parked') x.set(withTiming(AT.dock, MOTION));
    else if (!mayMove) x.set(AT.middle);
    else if (errand === 'returning') x.set(withTiming(AT.nearDock, LANE));
    else if (errand === 'mowing') {
      x.set(withSequence(withTiming(AT.far, LANE), withRepeat(withTiming(AT.near, LANE), -1, true)));
    }
    return () => cancelAnimation(x);
  }, [x, errand, mayMove]);
  return x;
}

function errandOf({ live, active }: SceneProps): Errand {
  const { activity } = live.values;
  if (activity === 'paused' || activity === 'error' || activity === 'idle') return 'still';
  if (active) return activity === 'returning' ? 'returning' : 'mowing';
  return activity === 'mowing' || activity === 'returning' ? 'still' : 'parked';
}

/** A mower that works its lanes, heads home, or rests in its dock. */
export function MowerScene(props: SceneProps): ReactElement {
  const { look, mayMove, paint, colors } = props;
  const errand = errandOf(props);
  const x = useDrive(errand, mayMove);
  const facing = useSharedValue(errand === 'parked' || errand === 'returning' ? -1 : 1);
  useAnimatedReaction(
    () => x.get(),
    (now, before) => {
      if (before !== null && now !== before) facing.set(Math.sign(now - before));
    },
  );
  const place = useDerivedValue(() => [{ translateX: x.get() }, { translateY: 204 }, { scaleX: facing.get() }]);
  const roll = useDerivedValue(() => [
    { translateX: -25 },
    { translateY: -17 },
    { rotate: (facing.get() * x.get()) / 17 },
  ]);
  const signal = look === 'alarm' ? colors.alarm : colors.accent;
  return (
    <>
      <Outdoors paint={paint} />
      <Path path={STRIPES} color={withAlpha(paint.leaf, 0.28)} />
      <Tree x={326} y={162} scale={0.85} paint={paint} />
      <Tree x={122} y={156} scale={0.55} paint={paint} />
      <RoundedRect x={16} y={200} width={126} height={8} r={4} color={paint.metalLight} />
      <Path path="M16 204 V152 Q16 142 26 142 H50 Q56 142 54 148 L40 166 V204 Z">
        <Fade from={142} to={204} colors={[paint.metalLight, paint.metal]} />
      </Path>
      <Path
        path="M31 150 L23 164 H28 L26 175 L35 160 H30 Z"
        color={errand === 'parked' ? colors.accent : colors.dashed}
      />
      <Group transform={place}>
        {look === 'alarm' && <Glow x={0} y={-36} r={90} color={signal} strength={0.7} />}
        <Oval x={-52} y={-5} width={106} height={11} color={paint.shadow} />
        {errand === 'mowing' && <Stroke path={CLIPPINGS} color={paint.leaf} strokeWidth={2.4} />}
        <Circle cx={30} cy={-7} r={7} color={paint.metal} />
        <RoundedRect x={-26} y={-55} width={20} height={10} r={4} color={colors.alarm} />
        <Path path="M-46 -9 V-30 Q-46 -50 -22 -50 C14 -50 40 -38 50 -18 Q53 -9 44 -9 Z">
          <Fade from={-44} to={0} colors={[colors.white, paint.bodyShade]} />
        </Path>
        <Path path="M-4 -49 C16 -47 30 -40 39 -32 L8 -33 Q-2 -35 -4 -49 Z" color={paint.metal} />
        <Stroke path="M4 -22 H42" color={signal} strokeWidth={4} />
        <Group transform={roll}>
          <Circle cx={0} cy={0} r={17} color={paint.metal} />
          <Stroke path="M-10 0 H10 M-5 -8.7 L5 8.7 M5 -8.7 L-5 8.7" color={paint.metalLight} strokeWidth={3} />
          <Circle cx={0} cy={0} r={4.5} color={signal} />
        </Group>
      </Group>
    </>
  );
}
