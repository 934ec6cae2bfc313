import { Circle, Group, Path, Rect, RoundedRect } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { type SharedValue, useDerivedValue } from 'react-native-reanimated';

import { withAlpha } from '@/lib/theme/palette';

import { Fade, Glow, Indoors, Outdoors, PottedPlant, Stroke } from './backdrops';
import { type SceneProps, times, useEased, useLoop } from './scene';

const CENTRE = { x: 196, y: 102 };
const RIPPLES = 3;

function Ripple({ loop, at, color }: { loop: SharedValue<number>; at: number; color: string }): ReactElement {
  const age = useDerivedValue(() => (loop.get() + (at + 0.5) / RIPPLES) % 1);
  const radius = useDerivedValue(() => 52 + 48 * age.get());
  const opacity = useDerivedValue(() => 0.9 * (1 - age.get()));
  return <Circle c={CENTRE} r={radius} opacity={opacity} style="stroke" strokeWidth={2.5} color={color} />;
}

/** A disc on the wall that bears the device's glyph, and ripples while it senses something. */
export function DiscScene({ look, active, icon, tint, mayMove, paint, colors }: SceneProps): ReactElement {
  const isAlarm = look === 'alarm';
  const loop = useLoop(active && mayMove, isAlarm ? 1200 : 3000);
  return (
    <>
      <Indoors paint={paint} />
      <Glow {...CENTRE} r={isAlarm ? 220 : 140} color={colors[tint]} strength={active ? 0.7 : 0.3} />
      {times(RIPPLES, (at) => (
        <Ripple key={at} at={at} loop={loop} color={active ? colors[tint] : paint.body} />
      ))}
      <PottedPlant x={52} y={212} paint={paint} />
      <Circle cx={CENTRE.x} cy={CENTRE.y + 5} r={52} color={paint.shadow} />
      <Circle c={CENTRE} r={52}>
        <Fade from={70} to={190} colors={[paint.body, paint.bodyShade]} />
      </Circle>
      <Circle c={CENTRE} r={37} color={withAlpha(colors[tint], active ? 1 : 0.3)} />
      <Path
        path={icon}
        color={isAlarm ? colors.white : active ? colors.onAccent : colors.ink}
        transform={[{ translateX: CENTRE.x - 21 }, { translateY: CENTRE.y - 21 }, { scale: 1.75 }]}
      />
    </>
  );
}

const DOOR = { x: 154, y: 34, width: 84, height: 162 };

function DoorScene({ live, active, tint, paint, colors }: SceneProps): ReactElement {
  const openness = useEased(Number(live.reported.open ?? active));
  // The leaf narrows, and its free edge drops towards the eye.
  const swing = useDerivedValue(() => [1 - 0.62 * openness.get(), 0, 0, 0.16 * openness.get(), 1, 0, 0, 0, 1]);
  return (
    <>
      <Indoors paint={paint} />
      <PottedPlant x={298} y={212} paint={paint} />
      <Path path="M156 202 H236 L248 220 H144 Z" color={paint.fabric} />
      <RoundedRect x={145} y={25} width={102} height={171} r={4} color={paint.body} />
      <Group clip={DOOR}>
        <Outdoors paint={paint} />
      </Group>
      <Group origin={{ x: DOOR.x, y: DOOR.y }} matrix={swing}>
        <Rect {...DOOR}>
          <Fade from={34} to={260} colors={[paint.wood, paint.woodDark]} />
        </Rect>
        <Stroke path="M167 50 H221 V106 H167 Z M167 130 H221 V182 H167 Z" color={paint.woodDark} strokeWidth={2} />
        <Stroke path="M229 118 H215" color={paint.metal} strokeWidth={4.5} />
        <RoundedRect x={229} y={46} width={7} height={20} r={3.5} color={colors.white} />
      </Group>
      {active && <Glow x={246} y={52} r={44} color={colors[tint]} strength={0.9} />}
      <RoundedRect x={240} y={41} width={13} height={30} r={6} color={paint.metal} />
      <Circle cx={246.5} cy={49} r={3} color={active ? colors[tint] : colors.dashed} />
    </>
  );
}

export function SensorScene(props: SceneProps): ReactElement {
  return props.device.traits.deviceClass === 'door' ? <DoorScene {...props} /> : <DiscScene {...props} />;
}
