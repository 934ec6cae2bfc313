import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import type { ColorRole } from '@/lib/theme/palette';
import { useColors } from '@/lib/theme/use-theme';

type Position = { x: number; y: number };

type PanelProps = Position & { width: number; height: number; radius?: number; tint?: ColorRole };

/** The shadow is an offset rectangle, since SVG filters are rasterized on Android. */
export function Panel({ radius = 16, tint, ...bounds }: PanelProps): ReactElement {
  const colors = useColors();
  return (
    <>
      <Rect {...bounds} y={bounds.y + 4} rx={radius} fill={colors.black} opacity={0.06} />
      <Rect {...bounds} rx={radius} fill={colors.raised} stroke={colors.ink} strokeOpacity={0.1} />
      {tint && <Rect {...bounds} rx={radius} fill={colors[tint]} opacity={0.14} />}
    </>
  );
}

type MarkerProps = Position & { icon: string; tint: ColorRole; radius?: number };

export function Marker({ x, y, icon, tint, radius = 18 }: MarkerProps): ReactElement {
  const colors = useColors();
  return (
    <G transform={`translate(${x} ${y}) scale(${radius / 21})`}>
      <Circle r={21} fill={colors[tint]} stroke={colors.raised} strokeWidth={3} />
      <Path d={icon} transform="translate(-12 -12)" fill={colors.onAccent} />
    </G>
  );
}

/** Two bars in place of a name and a status, so that an illustration needs no translation. */
export function TextBars({ x, y, width }: Position & { width: number }): ReactElement {
  const { ink } = useColors();
  return (
    <>
      <Rect x={x} y={y} width={width} height={7} rx={3.5} fill={ink} opacity={0.75} />
      <Rect x={x} y={y + 12} width={width * 0.6} height={5} rx={2.5} fill={ink} opacity={0.2} />
    </>
  );
}
