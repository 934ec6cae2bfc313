import { Circle, DashPathEffect, Group, Oval, Path, RoundedRect } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useDerivedValue } from 'react-native-reanimated';

import { Glow, Outdoors, Stroke, Tree } from './backdrops';
import { type SceneProps, times, useEased, useLoop } from './scene';

const JETS = [-1, 1]
  .flatMap((side) =>
    times(
      4,
      (at) => `M180 166 Q${180 + side * (26 + at * 20)} ${at * 22 - 14} ${180 + side * (58 + at * 32)} ${176 + at * 3}`,
    ),
  )
  .join('');

const FLOWERS = [
  [52, 205, 'tintCamera'],
  [86, 211, 'tintEnergy'],
  [124, 206, 'tintShutter'],
  [236, 207, 'tintEnergy'],
  [272, 211, 'tintCamera'],
  [308, 204, 'tintShutter'],
] as const;

/** A sprinkler that rises from a flower bed and sprays it. */
export function WateringScene({ active, mayMove, paint, colors }: SceneProps): ReactElement {
  const level = useEased(Number(active));
  const rise = useDerivedValue(() => [{ translateY: 20 * (1 - level.get()) }]);
  const loop = useLoop(active && mayMove, 520);
  const flow = useDerivedValue(() => -loop.get() * 26);
  return (
    <>
      <Outdoors paint={paint} />
      <Tree x={334} y={164} scale={0.7} paint={paint} />
      <Oval x={20} y={190} width={320} height={32} color={paint.soil} />
      <Group opacity={level}>
        <Glow x={180} y={150} r={130} color={colors.tintIrrigation} strength={0.35} />
        <Stroke path={JETS} color={paint.spray} strokeWidth={2.6}>
          <DashPathEffect intervals={[5, 9, 1, 11]} phase={flow} />
        </Stroke>
      </Group>
      {FLOWERS.map(([x, y, tint]) => (
        <Group key={x} transform={[{ translateX: x }, { translateY: y }]}>
          <Stroke path="M0 0 V-26" color={paint.leaf} strokeWidth={2.5} />
          <Path path="M0 -2 Q-14 -4 -14 -16 Q-2 -14 0 -2 Q2 -14 14 -16 Q14 -4 0 -2" color={paint.leaf} />
          {times(5, (petal) => (
            <Circle
              key={petal}
              cx={6 * Math.sin(petal * 1.257)}
              cy={-29 - 6 * Math.cos(petal * 1.257)}
              r={4.6}
              color={colors[tint]}
            />
          ))}
          <Circle cx={0} cy={-29} r={3.4} color={colors.white} />
        </Group>
      ))}
      <Group clip={{ x: 160, y: 150, width: 40, height: 54 }}>
        <Group transform={rise}>
          <RoundedRect x={175} y={170} width={10} height={34} r={2} color={paint.metalLight} />
          <RoundedRect x={170} y={163} width={20} height={11} r={4} color={colors.tintIrrigation} />
        </Group>
      </Group>
      <RoundedRect x={166} y={197} width={28} height={12} r={5} color={paint.metal} />
    </>
  );
}
