import { Circle, Group, Path, Rect, RoundedRect } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';

import { withAlpha } from '@/lib/theme/palette';

import { Fade, Outdoors, Stroke, Tree } from './backdrops';
import { type SceneProps, STAGE, times } from './scene';

/** Stands in for the live view while there is none. */
export function CameraScene({ live, paint, colors }: SceneProps): ReactElement {
  const isWatching = live.status === 'online' && live.values.on !== false;
  return (
    <>
      <Outdoors paint={paint} />
      <Tree x={292} y={190} scale={1.2} paint={paint} />
      <Tree x={228} y={166} scale={0.6} paint={paint} />
      <Rect x={0} y={0} width={64} height={STAGE.height} color={paint.wood} />
      <Stroke path={times(10, (at) => `M0 ${at * 23 + 12} H63`).join('')} color={paint.woodDark} strokeWidth={1.5} />
      <Stroke path="M70 122 H108 L122 94" color={paint.metalLight} strokeWidth={9} />
      <RoundedRect x={62} y={102} width={11} height={40} r={4} color={paint.metal} />
      <Group origin={{ x: 124, y: 78 }} transform={[{ rotate: 0.3 }]}>
        {isWatching && <Path path="M182 70 L420 10 V170 L182 90 Z" color={withAlpha(colors.tintCamera, 0.3)} />}
        <RoundedRect x={160} y={62} width={24} height={35} r={8} color={paint.metal} />
        <RoundedRect x={84} y={58} width={88} height={42} r={14}>
          <Fade from={66} to={104} colors={[paint.body, paint.bodyShade]} />
        </RoundedRect>
        <Path path="M92 52 H196 L186 63 H82 Q82 52 92 52 Z" color={paint.metalLight} />
        <Circle cx={156} cy={86} r={3.5} color={isWatching ? colors.alarm : colors.dashed} />
      </Group>
    </>
  );
}
