import type { Point } from '@domaplan/records';
import { DashPathEffect, Points } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { type SharedValue, useDerivedValue } from 'react-native-reanimated';

import type { Segment } from '@/domain/geometry';
import { type Camera, toScreen } from '@/domain/plan/camera';

/** Marks are placed in metres and sized in screen points. */
type MarkProps = { view: Pick<SharedValue<Camera>, 'get'>; size: number; color: string };

function useOnScreen(view: MarkProps['view'], points: readonly Point[]): SharedValue<Point[]> {
  return useDerivedValue(() => points.map((point) => toScreen(view.get(), point)));
}

export function Dots({ view, points, size, color }: MarkProps & { points: readonly Point[] }): ReactElement | null {
  const onScreen = useOnScreen(view, points);
  if (points.length === 0) return null;
  return <Points mode="points" points={onScreen} style="stroke" strokeCap="round" strokeWidth={size} color={color} />;
}

type LinesProps = MarkProps & { lines: readonly Segment[]; dashed?: boolean };

export function Lines({ view, lines, size, color, dashed }: LinesProps): ReactElement | null {
  const ends = lines.flatMap(({ from, to }) => [from, to]);
  const onScreen = useOnScreen(view, ends);
  if (lines.length === 0) return null;
  return (
    <Points mode="lines" points={onScreen} style="stroke" strokeCap="round" strokeWidth={size} color={color}>
      {dashed && <DashPathEffect intervals={[4, 5]} />}
    </Points>
  );
}
