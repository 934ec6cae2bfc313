import { BlurMask, Circle, Group, Oval, Path } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { type SharedValue, useDerivedValue } from 'react-native-reanimated';

import { withAlpha } from '@/lib/theme/palette';

import { Fade, Glow, Outdoors, PottedPlant, Stroke, Tree } from './backdrops';
import { type SceneProps, times, useEased, useLoop } from './scene';

const TUB = 'M84 134 V186 A96 26 0 0 0 276 186 V134 Z';
const STAVES = times(13, (at) => `M${180 - 96 * Math.cos(((at + 1) / 14) * Math.PI)} 134 v80`).join('');

/** A curl of steam, and the bubble that it rises from. */
function Wisp({ loop, at, color }: { loop: SharedValue<number>; at: number; color: string }): ReactElement {
  const x = 124 + at * 28;
  const age = useDerivedValue(() => (loop.get() + at * 0.4 + 0.1) % 1);
  const opacity = useDerivedValue(() => Math.sin(age.get() * Math.PI) * 0.9);
  const drift = useDerivedValue(() => [{ translateX: x }, { translateY: 132 - age.get() * 44 }]);
  const swell = useDerivedValue(() => 1.5 + age.get() * 4);
  return (
    <Group opacity={opacity}>
      <Circle cx={x + 6} cy={at % 2 ? 141 : 134} r={swell} style="stroke" strokeWidth={1.5} color={color} />
      <Stroke path="M0 0 C-12 -14 12 -24 0 -38 S2 -52 4 -56" color={color} strokeWidth={7} transform={drift}>
        <BlurMask blur={3} />
      </Stroke>
    </Group>
  );
}

/** A wooden tub that steams while its heating is on. */
export function SpaScene({ active, mayMove, paint, colors }: SceneProps): ReactElement {
  const level = useEased(Number(active));
  const loop = useLoop(active && mayMove, 3600);
  return (
    <>
      <Outdoors paint={paint} />
      <Tree x={36} y={166} scale={0.85} paint={paint} />
      <Path path="M40 176 H320 L380 231 H-20 Z" color={paint.floor} />
      <Stroke path="M28 188 H332 M14 201 H346 M0 216 H360" color={paint.shadow} strokeWidth={1} />
      <Oval x={74} y={172} width={212} height={47} color={paint.shadow} />
      <Path path={TUB}>
        <Fade from={150} to={220} colors={[paint.wood, paint.woodDark]} />
      </Path>
      <Group clip={TUB}>
        <Stroke path={STAVES} color={paint.shadow} strokeWidth={1.5} />
        <Stroke
          path="M84 150 A96 26 0 0 0 276 150 M84 176 A96 26 0 0 0 276 176"
          color={paint.metalLight}
          strokeWidth={3}
        />
      </Group>
      <Oval x={79} y={106} width={202} height={56} color={paint.body} />
      <Oval x={92} y={113} width={176} height={41}>
        <Fade from={113} to={154} colors={[paint.waterDeep, paint.water]} />
      </Oval>
      <Stroke
        path="M122 130 q10 -4 20 0 t20 0 M190 142 q10 -4 20 0 t20 0 M186 124 q8 -3 16 0 t16 0"
        color={withAlpha(colors.white, 0.5)}
        strokeWidth={1.5}
      />
      <PottedPlant x={318} y={214} scale={0.8} paint={paint} />
      <Group opacity={level}>
        <Glow x={180} y={116} r={120} color={colors.tintSpa} strength={0.4} />
        {times(5, (at) => (
          <Wisp key={at} at={at} loop={loop} color={colors.white} />
        ))}
      </Group>
    </>
  );
}
