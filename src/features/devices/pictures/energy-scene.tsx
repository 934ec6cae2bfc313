import { DashPathEffect, Oval, Path, RoundedRect } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useDerivedValue } from 'react-native-reanimated';

import { Fade, Glow, Outdoors, Stroke, Tree } from './backdrops';
import { type SceneProps, useLoop } from './scene';

const PYLON =
  'M40 200 L58 96 L62 86 L66 96 L84 200 M36 108 H88 M42 126 H82 M53 126 L75 150 L45 174 L84 200 M71 126 L49 150 L79 174 L40 200';
const LINE = 'M88 110 Q146 160 210 132';

/** Power on its way from the grid to the house, or back while the house exports. */
export function EnergyScene({ live, active, mayMove, paint, colors }: SceneProps): ReactElement {
  const isExporting = (live.values.powerW ?? 0) < 0;
  const loop = useLoop(active && mayMove, 900);
  const flow = useDerivedValue(() => loop.get() * (isExporting ? 22 : -22));
  const current = isExporting ? colors.accent : colors.tintLight;
  return (
    <>
      <Outdoors paint={paint} />
      <Tree x={334} y={176} scale={0.85} paint={paint} />
      <Oval x={30} y={196} width={64} height={9} color={paint.shadow} />
      <Stroke path={PYLON} color={paint.metalLight} strokeWidth={2.6} />
      <Oval x={194} y={194} width={132} height={14} color={paint.shadow} />
      <Path path="M208 202 V128 L260 88 L312 128 V202 Z">
        <Fade from={110} to={240} colors={[paint.body, paint.bodyShade]} />
      </Path>
      <Stroke path={`M-4 124 Q18 122 36 110 ${LINE}`} color={paint.metalLight} strokeWidth={2} />
      {active && (
        <>
          <Glow x={244} y={156} r={70} color={colors.tintEnergy} strength={0.4} />
          <Stroke path={LINE} color={current} strokeWidth={8}>
            <DashPathEffect intervals={[0.1, 21.9]} phase={flow} />
          </Stroke>
        </>
      )}
      <Stroke path="M200 133 L260 86 L320 133" color={paint.metalLight} strokeWidth={9} />
      <RoundedRect x={224} y={144} width={34} height={32} r={4} color={active ? colors.tintEnergy : paint.sky} />
      <Stroke path="M241 144 v32 M224 160 h34" color={paint.body} strokeWidth={2.5} />
      <Path path="M272 202 V154 Q272 150 276 150 H294 Q298 150 298 154 V202 Z" color={paint.wood} />
    </>
  );
}
