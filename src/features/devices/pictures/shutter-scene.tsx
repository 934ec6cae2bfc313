import { Circle, Group, Path, Rect, RoundedRect } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { type DerivedValue, Easing, useDerivedValue } from 'react-native-reanimated';

import { withAlpha } from '@/lib/theme/palette';

import { Fade, Indoors, Outdoors, PottedPlant, Stroke, Tree } from './backdrops';
import { type SceneProps, times, useEased } from './scene';

/** About the time between two reports of a moving shutter, so that it glides. */
const TRAVEL = { duration: 600, easing: Easing.linear };

type OpeningProps = SceneProps & { openness: DerivedValue<number> };
type Box = { x: number; y: number; width: number; height: number };
type SlatsProps = { box: Box; count: number; colors: string[]; openness: DerivedValue<number> };

function Slats({ box, count, colors, openness }: SlatsProps): ReactElement {
  const pitch = box.height / count;
  const lift = useDerivedValue(() => [{ translateY: -openness.get() * (box.height - 4) }]);
  return (
    <Group clip={box}>
      <Group transform={lift}>
        {times(count, (at) => {
          const y = box.y + at * pitch;
          return (
            <Rect key={at} {...box} y={y} height={pitch + 0.5}>
              <Fade from={y} to={y + pitch} colors={colors} />
            </Rect>
          );
        })}
      </Group>
    </Group>
  );
}

const PANE = { x: 92, y: 36, width: 176, height: 126 };

function Curtains({ openness, paint }: OpeningProps): ReactElement {
  const gather = useDerivedValue(() => [{ scaleX: 1 - 0.8 * openness.get() }]);
  return (
    <>
      {[1, -1].map((side) => (
        <Group key={side} transform={[{ translateX: 180 - side * 104 }, { scaleX: side }]}>
          <Group transform={gather}>
            {times(8, (at) => (
              <RoundedRect
                key={at}
                x={at * 13}
                y={26}
                width={14}
                height={154}
                r={6}
                color={at % 2 ? paint.slatShade : paint.slat}
              />
            ))}
          </Group>
        </Group>
      ))}
    </>
  );
}

function Window(props: OpeningProps): ReactElement {
  const { device, openness, paint } = props;
  return (
    <>
      <Indoors paint={paint} />
      <Path path="M92 168 H268 L310 230 H50 Z" opacity={openness}>
        <Fade from={168} to={230} colors={[withAlpha(paint.sun, 0.3), withAlpha(paint.sun, 0.04)]} />
      </Path>
      <RoundedRect x={84} y={28} width={192} height={140} r={6} color={paint.body} />
      <Group clip={PANE}>
        <Group transform={[{ translateX: 22 }, { translateY: 32 }, { scale: 0.7 }]}>
          <Outdoors paint={paint} />
          <Tree x={156} y={172} paint={paint} />
        </Group>
      </Group>
      <Rect x={177} y={PANE.y} width={6} height={PANE.height} color={paint.body} />
      <RoundedRect x={78} y={167} width={204} height={8} r={4} color={paint.shadow} />
      <RoundedRect x={74} y={162} width={212} height={9} r={4} color={paint.body} />
      {device.traits.deviceClass === 'curtain' ? (
        <Curtains {...props} />
      ) : (
        <Slats box={PANE} count={11} colors={[paint.slat, paint.slat, paint.slatShade]} openness={openness} />
      )}
      <RoundedRect x={74} y={18} width={212} height={19} r={7}>
        <Fade from={18} to={42} colors={[paint.body, paint.body, paint.bodyShade]} />
      </RoundedRect>
      <PottedPlant x={318} y={212} scale={0.9} paint={paint} />
    </>
  );
}

const DOORWAY = { x: 112, y: 92, width: 136, height: 98 };

function Garage({ openness, paint, colors }: OpeningProps): ReactElement {
  return (
    <>
      <Outdoors paint={paint} />
      <Tree x={42} y={182} scale={1.1} paint={paint} />
      <Tree x={320} y={176} scale={0.8} paint={paint} />
      <Path path="M108 190 H252 L290 231 H70 Z" color={paint.bodyShade} />
      <Path path="M88 190 V78 L180 34 L272 78 V190 Z">
        <Fade from={34} to={250} colors={[paint.body, paint.bodyShade]} />
      </Path>
      <Stroke path="M78 82 L180 32 L282 82" color={paint.metalLight} strokeWidth={9} />
      <Circle cx={180} cy={68} r={8} color={paint.sky} />
      <Rect {...DOORWAY} color={paint.metal} />
      <Stroke path="M146 178 v7 M214 178 v7" color={paint.metalLight} strokeWidth={10} />
      <Path
        path="M136 174 V160 Q136 152 144 149 L152 130 Q154 126 160 126 H200 Q206 126 208 130 L216 149 Q224 152 224 160 V174 Q224 180 218 180 H142 Q136 180 136 174 Z"
        color={colors.accent}
      />
      <Path path="M151 148 L158 132 H202 L209 148 Z M164 168 H196 V173 H164 Z" color={paint.metal} />
      <Stroke path="M146 160 h9 M205 160 h9" color={colors.white} strokeWidth={6} />
      <Slats box={DOORWAY} count={5} colors={[paint.slat, paint.slat, paint.slatShade]} openness={openness} />
    </>
  );
}

const GATE_BARS = `M92 126 H268 M92 182 H268 ${times(14, (at) => `M${95.5 + at * 13} 188 V${114 - 14 * Math.sin((at / 13) * Math.PI)}`).join('')}`;

function Gate({ openness, paint }: OpeningProps): ReactElement {
  const slide = useDerivedValue(() => [{ translateX: -openness.get() * 172 }]);
  return (
    <>
      <Outdoors paint={paint} />
      <Path path="M164 147 H196 L316 231 H44 Z" color={paint.bodyShade} />
      <Tree x={322} y={166} paint={paint} />
      <Stroke path={GATE_BARS} color={paint.metalLight} strokeWidth={4} transform={slide} />
      {[-14, 284].map((x) => (
        <RoundedRect key={x} x={x} y={132} width={90} height={62} r={14}>
          <Fade from={132} to={194} colors={[paint.leafLight, paint.leaf]} />
        </RoundedRect>
      ))}
      {[66, 268].map((x) => (
        <Group key={x}>
          <Circle cx={x + 13} cy={88} r={8} color={paint.sun} />
          <Rect x={x} y={100} width={26} height={96}>
            <Fade from={100} to={196} colors={[paint.body, paint.bodyShade]} />
          </Rect>
          <RoundedRect x={x - 4} y={94} width={34} height={8} r={3} color={paint.metalLight} />
        </Group>
      ))}
    </>
  );
}

/** It follows what the device reports, so that it travels when the real one does. */
export function ShutterScene(props: SceneProps): ReactElement {
  const { device, live, active } = props;
  const openness = useEased((live.reported.position ?? Number(live.reported.open ?? active) * 100) / 100, TRAVEL);
  const { deviceClass } = device.traits;
  const Opening = deviceClass === 'garage' ? Garage : deviceClass === 'gate' ? Gate : Window;
  return <Opening {...props} openness={openness} />;
}
