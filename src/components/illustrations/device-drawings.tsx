import { mdiHubOutline, mdiPower } from '@mdi/js';
import type { ReactElement } from 'react';
import { Circle, G, Line, Path, Rect } from 'react-native-svg';

import { SCENE_COLORS } from '@/lib/theme/devices-colors';
import { useColors, useScheme } from '@/lib/theme/use-theme';

import { kindOf } from '../devices/kinds';
import { Marker, Panel, TextBars } from './primitives';

const FANNED_CARDS = [
  { kind: 'shutter', transform: 'translate(6 52) rotate(-10)' },
  { kind: 'thermostat', transform: 'translate(180 35) rotate(10)' },
  { kind: 'light', transform: 'translate(83 26) scale(1.16)' },
];

export function DevicesDrawing(): ReactElement {
  return (
    <>
      {FANNED_CARDS.map(({ kind, transform }) => (
        <G key={kind} transform={transform}>
          <Panel x={0} y={0} width={96} height={104} tint={kindOf({ kind }).tint} />
          <Marker {...kindOf({ kind })} x={kind === 'thermostat' ? 54 : 30} y={30} />
          <TextBars x={kind === 'thermostat' ? 38 : 14} y={72} width={46} />
        </G>
      ))}
      <Marker icon={mdiPower} tint="accent" x={170} y={54} radius={14} />
    </>
  );
}

const BAR_HEIGHTS = [42, 30, 54, 46, 68, 38, 58];

export function EnergyDrawing(): ReactElement {
  const { accent } = useColors();
  return (
    <>
      <Panel x={30} y={22} width={220} height={148} radius={20} />
      <TextBars x={48} y={42} width={68} />
      {BAR_HEIGHTS.map((height, index) => (
        <Rect
          key={height}
          x={48 + index * 27}
          y={152 - height}
          width={22}
          height={height}
          rx={7}
          fill={accent}
          opacity={index === BAR_HEIGHTS.length - 1 ? 1 : 0.45}
        />
      ))}
      <Marker {...kindOf({ kind: 'energyMonitor' })} x={238} y={32} radius={26} />
    </>
  );
}

export function CamerasDrawing(): ReactElement {
  const colors = useColors();
  const scene = SCENE_COLORS[useScheme()];
  return (
    <>
      <Panel x={30} y={22} width={220} height={148} radius={20} />
      <Rect x={37} y={29} width={206} height={134} rx={14} fill={scene.sky} />
      <Path d="M37 112 Q92 84 146 108 T243 100 V140 H37 Z" fill={scene.hill} />
      <Path d="M37 128 H243 V149 Q243 163 229 163 H51 Q37 163 37 149 Z" fill={scene.grass} />
      <Path d="M122 138 V94 L158 68 L194 94 V138 Z" fill={scene.body} />
      <Rect x={133} y={102} width={20} height={19} rx={3} fill={colors.tintEnergy} />
      <Rect x={164} y={106} width={18} height={32} rx={2} fill={scene.wood} />
      <Rect x={84} y={112} width={6} height={28} rx={2} fill={scene.woodDark} />
      <Circle cx={87} cy={100} r={20} fill={scene.leaf} />
      <Circle cx={81} cy={94} r={10} fill={scene.leafLight} />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d="M116 97 L158 66 L200 97" stroke={scene.metalLight} strokeWidth={7} />
        <Path d="M50 56 V42 H64 M50 136 V150 H64 M230 136 V150 H216" stroke={colors.white} strokeWidth={3} />
      </G>
      <Marker {...kindOf({ kind: 'camera' })} x={238} y={32} radius={26} />
    </>
  );
}

const WIDGET_TILES = [
  { kind: 'light', x: 30, y: 34 },
  { kind: 'shutter', x: 144, y: 34 },
  { kind: 'plug', x: 30, y: 98 },
  { kind: 'thermostat', x: 144, y: 98 },
];

export function WidgetDrawing(): ReactElement {
  const colors = useColors();
  return (
    <>
      <Panel x={20} y={24} width={240} height={140} radius={24} />
      {WIDGET_TILES.map(({ kind, x, y }) => (
        <G key={kind} transform={`translate(${x} ${y})`}>
          <Rect width={106} height={56} rx={15} fill={colors[kindOf({ kind }).tint]} opacity={0.2} />
          <Marker {...kindOf({ kind })} x={26} y={28} radius={17} />
          <TextBars x={51} y={19} width={42} />
        </G>
      ))}
    </>
  );
}

const HUB_CENTER = { x: 140, y: 92 };
const HUB_DEVICES = [
  { kind: 'light', x: 50, y: 44 },
  { kind: 'thermostat', x: 226, y: 36 },
  { kind: 'shutter', x: 36, y: 124 },
  { kind: 'camera', x: 248, y: 110 },
  { kind: 'mower', x: 194, y: 158 },
];

export function HubDrawing(): ReactElement {
  const { accent, dashed } = useColors();
  return (
    <>
      {[62, 46].map((radius) => (
        <Circle key={radius} cx={HUB_CENTER.x} cy={HUB_CENTER.y} r={radius} fill={accent} opacity={0.18} />
      ))}
      {HUB_DEVICES.map(({ kind, x, y }) => (
        <G key={kind} strokeLinecap="round">
          <Line
            x1={HUB_CENTER.x}
            y1={HUB_CENTER.y}
            x2={x}
            y2={y}
            stroke={dashed}
            strokeWidth={2}
            strokeDasharray={[3, 6]}
          />
          <Marker {...kindOf({ kind })} x={x} y={y} radius={20} />
        </G>
      ))}
      <Marker icon={mdiHubOutline} tint="accent" {...HUB_CENTER} radius={32} />
    </>
  );
}
