import {
  Circle,
  Group,
  LinearGradient,
  Oval,
  Path,
  type PathProps,
  RadialGradient,
  Rect,
  type SkiaDefaultProps,
} from '@shopify/react-native-skia';
import type { ReactElement } from 'react';

import type { SceneColors } from '@/lib/theme/devices-colors';
import { withAlpha } from '@/lib/theme/palette';

import { STAGE, times } from './scene';

type Painted = { paint: SceneColors };
type Placed = Painted & { x: number; y: number; scale?: number };

/** Shades the shape that holds it from top to bottom. */
export function Fade({ from, to, colors }: { from: number; to: number; colors: string[] }): ReactElement {
  return <LinearGradient start={{ x: 0, y: from }} end={{ x: 0, y: to }} colors={colors} />;
}

export function Stroke(props: SkiaDefaultProps<PathProps, 'start' | 'end'>): ReactElement {
  return <Path style="stroke" strokeCap="round" strokeJoin="round" {...props} />;
}

export function Glow({
  x,
  y,
  r,
  color,
  strength,
}: Record<'x' | 'y' | 'r' | 'strength', number> & { color: string }): ReactElement {
  return (
    <Circle cx={x} cy={y} r={r}>
      <RadialGradient c={{ x, y }} r={r} colors={[1, 0.35, 0].map((share) => withAlpha(color, strength * share))} />
    </Circle>
  );
}

export function Tree({ x, y, scale = 1, paint }: Placed): ReactElement {
  return (
    <Group transform={[{ translateX: x }, { translateY: y }, { scale }]}>
      <Oval x={-20} y={-3} width={40} height={7} color={paint.shadow} />
      <Path path="M-3 0 L-2 -34 H2 L3 0 Z" color={paint.woodDark} />
      <Circle cx={-13} cy={-38} r={16} color={paint.leaf} />
      <Circle cx={13} cy={-39} r={17} color={paint.leaf} />
      <Circle cx={0} cy={-54} r={20} color={paint.leaf} />
      <Circle cx={5} cy={-56} r={12} color={paint.leafLight} />
    </Group>
  );
}

export function PottedPlant({ x, y, scale = 1, paint }: Placed): ReactElement {
  return (
    <Group transform={[{ translateX: x }, { translateY: y }, { scale }]}>
      <Oval x={-19} y={-4} width={38} height={8} color={paint.shadow} />
      {[-0.75, 0.7, -0.36, 0.33, 0].map((rotate, at) => (
        <Path
          key={rotate}
          path="M0 0 C-11 -20 -9 -42 0 -60 C9 -42 11 -20 0 0"
          color={at === 2 || at === 3 ? paint.leafLight : paint.leaf}
          transform={[{ translateY: -24 }, { rotate }, { scale: 1 - Math.abs(rotate) * 0.35 }]}
        />
      ))}
      <Path path="M-16 -30 H16 L13 -4 Q12 0 8 0 H-8 Q-12 0 -13 -4 Z">
        <Fade from={-30} to={0} colors={[paint.body, paint.bodyShade]} />
      </Path>
    </Group>
  );
}

/** A wall, with the floor from y = 196. */
export function Indoors({ paint }: Painted): ReactElement {
  return (
    <>
      <Rect x={0} y={0} {...STAGE}>
        <Fade from={0} to={196} colors={[paint.wall, paint.wallLow]} />
      </Rect>
      <Rect x={0} y={189} width={STAGE.width} height={7} color={paint.body} opacity={0.6} />
      <Rect x={0} y={196} width={STAGE.width} height={35}>
        <Fade from={196} to={230} colors={[paint.floor, paint.floorLow]} />
      </Rect>
      <Stroke
        path={times(11, (at) => `M${at * 36} 196 L${at * 50 - 70} 230`).join('')}
        color={paint.shadow}
        strokeWidth={0.7}
      />
    </>
  );
}

const CLOUD = 'M0 0 a8 8 0 0 1 3 -15 a12 12 0 0 1 22 -5 a10 10 0 0 1 15 6 a7 7 0 0 1 0 14 Z';
const STARS = times(16, (at) => `M${(at * 97 + 20) % 350} ${((at * at * 13) % 90) + 10} h0.1`).join('');

/** Sky and hills, with a lawn from y = 150. */
export function Outdoors({ paint }: Painted): ReactElement {
  return (
    <>
      <Rect x={0} y={0} {...STAGE}>
        <Fade from={0} to={150} colors={[paint.sky, paint.skyLow]} />
      </Rect>
      <Stroke path={STARS} color={paint.star} strokeWidth={1.5} />
      <Glow x={302} y={42} r={52} color={paint.sun} strength={0.55} />
      <Circle cx={302} cy={42} r={14} color={paint.sun} />
      <Path path={CLOUD} color={paint.cloud} transform={[{ translateX: 254 }, { translateY: 66 }]} />
      <Path path={CLOUD} color={paint.cloud} transform={[{ translateX: 170 }, { translateY: 36 }, { scale: 0.7 }]} />
      <Path path="M0 134 Q60 104 135 130 Q190 146 250 124 Q310 104 360 126 V160 H0 Z" color={paint.hill} />
      <Path path="M0 154 Q180 140 360 154 V231 H0 Z">
        <Fade from={146} to={230} colors={[paint.grass, paint.grassLow]} />
      </Path>
    </>
  );
}
