import { Circle, Group, Oval, Path, Rect, RoundedRect } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useDerivedValue } from 'react-native-reanimated';

import { lampColor } from '@/domain/devices/hue';
import { withAlpha } from '@/lib/theme/palette';

import { Fade, Glow, Indoors, PottedPlant, Stroke } from './backdrops';
import { type SceneProps, STAGE, useEased } from './scene';

function Sofa({ paint, colors }: Pick<SceneProps, 'paint' | 'colors'>): ReactElement {
  return (
    <>
      <Oval x={96} y={204} width={168} height={12} color={paint.shadow} />
      <Stroke path="M118 198 l-3 11 M242 198 l3 11" color={paint.woodDark} strokeWidth={4} />
      <RoundedRect x={114} y={140} width={132} height={52} r={14} color={paint.fabric} />
      <RoundedRect
        x={130}
        y={151}
        width={27}
        height={25}
        r={7}
        color={colors.accent}
        origin={{ x: 143, y: 163 }}
        transform={[{ rotate: -0.2 }]}
      />
      <RoundedRect x={108} y={180} width={144} height={20} r={7} color={paint.fabric} />
      {[120, 181].map((x) => (
        <RoundedRect key={x} x={x} y={173} width={59} height={16} r={7} color={paint.fabricLight} />
      ))}
      {[102, 240].map((x) => (
        <RoundedRect key={x} x={x} y={160} width={18} height={40} r={9}>
          <Fade from={160} to={200} colors={[paint.fabricLight, paint.fabric]} />
        </RoundedRect>
      ))}
    </>
  );
}

/** A pendant whose beam follows its brightness and colour. */
export function LampScene({ live, active, paint, colors }: SceneProps): ReactElement {
  const light = lampColor(live.values);
  const level = useEased(active ? 0.25 + 0.75 * ((live.values.brightness ?? 100) / 100) : 0);
  const gloom = useDerivedValue(() => 1 - level.get());
  const spread = useDerivedValue(() => [{ scaleX: 0.6 + 0.4 * level.get() }]);
  return (
    <>
      <Indoors paint={paint} />
      <RoundedRect x={30} y={84} width={44} height={56} r={4} color={paint.body} />
      <Rect x={35} y={89} width={34} height={46} color={paint.sky} />
      <Path path="M35 135 V124 L46 110 L55 122 L60 117 L69 127 V135 Z" color={paint.leafLight} />
      <Group opacity={level}>
        <Glow x={180} y={130} r={220} color={paint.body} strength={0.9} />
        <Glow x={180} y={84} r={170} color={light} strength={0.42} />
        <Group origin={{ x: 180, y: 0 }} transform={spread}>
          <Path path="M142 76 H218 L312 214 Q180 240 48 214 Z">
            <Fade from={76} to={228} colors={[withAlpha(light, 0.75), withAlpha(light, 0.3), withAlpha(light, 0.18)]} />
          </Path>
        </Group>
      </Group>
      <Sofa paint={paint} colors={colors} />
      <PottedPlant x={308} y={210} paint={paint} />
      <Rect x={0} y={0} {...STAGE} color={paint.dusk} opacity={gloom} />
      <Circle cx={180} cy={76} r={13} color={active ? colors.white : paint.bodyShade} />
      <Stroke path="M180 0 V36" color={paint.metalLight} strokeWidth={2.5} />
      <RoundedRect x={172} y={28} width={16} height={14} r={4} color={paint.wood} />
      <Path path="M136 75 C138 50 158 38 180 38 C202 38 222 50 224 75 Q224 78 221 78 H139 Q136 78 136 75 Z">
        <Fade from={38} to={84} colors={[paint.metalLight, paint.metal]} />
      </Path>
      <Stroke path="M148 64 Q153 51 167 46" color={withAlpha(colors.white, 0.3)} strokeWidth={3} />
    </>
  );
}
