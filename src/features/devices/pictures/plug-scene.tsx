import { Circle, DashPathEffect, Group, RoundedRect } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useDerivedValue } from 'react-native-reanimated';

import { Fade, Glow, Indoors, PottedPlant, Stroke } from './backdrops';
import { type SceneProps, useEased, useLoop } from './scene';

const CABLE = 'M180 120 V160 C180 216 224 220 262 210 S330 198 372 216';

/** A socket whose ring lights up, with current running along its cable. */
export function PlugScene({ live, active, mayMove, paint, colors }: SceneProps): ReactElement {
  const level = useEased(Number(active));
  const isDrawing = active && live.values.powerW !== 0;
  const loop = useLoop(isDrawing && mayMove, 700);
  const flow = useDerivedValue(() => -loop.get() * 16);
  return (
    <>
      <Indoors paint={paint} />
      <PottedPlant x={52} y={214} scale={1.25} paint={paint} />
      <Group transform={[{ translateX: 26 }]}>
        <Group opacity={level}>
          <Glow x={180} y={92} r={150} color={colors.accent} strength={0.7} />
        </Group>
        <RoundedRect x={120} y={37} width={120} height={120} r={30} color={paint.shadow} />
        <RoundedRect x={120} y={32} width={120} height={120} r={30}>
          <Fade from={60} to={200} colors={[paint.body, paint.bodyShade]} />
        </RoundedRect>
        <Circle cx={180} cy={92} r={44} color={paint.bodyShade} />
        <Circle cx={180} cy={92} r={42} style="stroke" strokeWidth={6} color={colors.accent} opacity={level} />
        <Stroke path={CABLE} color={paint.metal} strokeWidth={9} />
        {isDrawing && (
          <Stroke path={CABLE} color={colors.accent} strokeWidth={3.5}>
            <DashPathEffect intervals={[3, 13]} phase={flow} />
          </Stroke>
        )}
        <RoundedRect x={170} y={110} width={20} height={34} r={7} color={paint.metal} />
        <Circle cx={180} cy={92} r={31}>
          <Fade from={56} to={120} colors={[paint.metalLight, paint.metal]} />
        </Circle>
        <Stroke
          path="M180 79 V91 M172 84 A11.5 11.5 0 1 0 188 84"
          color={active ? colors.accent : colors.dashed}
          strokeWidth={3}
        />
      </Group>
    </>
  );
}
