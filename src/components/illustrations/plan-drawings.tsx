import { mdiBackupRestore, mdiPencilOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { useColors } from '@/lib/theme/use-theme';

import { Marker, Panel } from './primitives';

const HOUSE_OUTLINE = 'M62 48 H176 V96 H136 V136 H62 Z';

function PlanPanel(): ReactElement {
  const colors = useColors();
  return (
    <>
      <Panel x={30} y={22} width={220} height={148} radius={20} />
      <Rect x={37} y={29} width={206} height={134} rx={14} fill={colors.lawn} />
      <Rect x={136} y={96} width={40} height={48} fill={colors.terrace} />
      <Rect x={188} y={104} width={40} height={40} rx={4} fill={colors.pool} stroke={colors.raised} strokeWidth={3} />
      <Circle cx={204} cy={76} r={14} fill={colors.tree} />
      <Circle cx={50} cy={149} r={8} fill={colors.tree} />
      <Path d={HOUSE_OUTLINE} fill={colors.room} />
      <Rect x={62} y={96} width={74} height={40} fill={colors.tintLight} opacity={0.3} />
      <Path d="M62 96 H136 V48 M104 48 V96" fill="none" stroke={colors.innerWall} strokeWidth={1.5} />
      <Path d={HOUSE_OUTLINE} fill="none" stroke={colors.outerWall} strokeWidth={3.5} strokeLinejoin="round" />
    </>
  );
}

export function PlanDrawing(): ReactElement {
  return (
    <>
      <PlanPanel />
      <Marker icon={mdiPencilOutline} tint="accent" x={238} y={32} radius={26} />
    </>
  );
}

export function BackupsDrawing(): ReactElement {
  return (
    <>
      <Panel x={70} y={14} width={140} height={80} tint="tintSensor" />
      <Panel x={55} y={26} width={170} height={80} />
      <G transform="translate(14 20) scale(0.9)">
        <PlanPanel />
      </G>
      <Marker icon={mdiBackupRestore} tint="tintSensor" x={232} y={46} radius={26} />
    </>
  );
}
