import type { Point } from '@domaplan/records';
import { Circle, Group, rect, rrect, Shadow } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useDerivedValue } from 'react-native-reanimated';

import type { PlanCamera } from '@/components/plan/use-plan-camera';
import { GRID, toStep } from '@/domain/editor/snap';
import { distanceToSegment, edgesOf, type Segment } from '@/domain/geometry';
import { clamp, toScreen } from '@/domain/plan/camera';
import type { PlanScene } from '@/domain/plan/scene';
import type { EditorColors } from '@/lib/theme/editor-colors';

import { Dots, Lines } from './marks';

const RADIUS = 40;
const LIFT = 88;
const LEAST_SCALE = 28;
const GRID_STEPS = [-3, -2, -1, 0, 1, 2, 3].map((step) => step * GRID);

type LoupeProps = {
  camera: PlanCamera;
  scene: PlanScene;
  cursor: Point;
  drawn: readonly Segment[];
  ink: string;
  colors: EditorColors;
};

/** Shows, above the finger, the point that it hides. */
export function Loupe({ camera: { view, size }, scene, cursor, drawn, ink, colors }: LoupeProps): ReactElement {
  const place = useDerivedValue(() => {
    const { x, y } = toScreen(view.get(), cursor);
    const { width } = size.get();
    const aside = y < LIFT + RADIUS ? (x > width / 2 ? -LIFT : LIFT) : 0;
    return [
      { translateX: clamp(x + aside, RADIUS + 4, width - RADIUS - 4) },
      { translateY: Math.max(RADIUS + 4, y - LIFT) },
    ];
  });
  const lens = useDerivedValue(() => {
    const scale = Math.max(LEAST_SCALE, view.get().scale * 1.5);
    return { x: -cursor.x * scale, y: -cursor.y * scale, scale };
  });
  const walls = [scene.land, scene.outline, ...[...scene.rooms, ...scene.zones].map(({ polygon }) => polygon)]
    .flatMap((ring) => edgesOf(ring))
    .filter((wall) => distanceToSegment(wall, cursor) < RADIUS / LEAST_SCALE);
  const grid = GRID_STEPS.flatMap((x) => GRID_STEPS.map((y) => ({ x: toStep(cursor.x) + x, y: toStep(cursor.y) + y })));
  return (
    <Group transform={place}>
      <Circle cx={0} cy={0} r={RADIUS} color={colors.raised}>
        <Shadow dx={0} dy={3} blur={6} color={colors.markerShadow} />
      </Circle>
      <Group clip={rrect(rect(-RADIUS, -RADIUS, 2 * RADIUS, 2 * RADIUS), RADIUS, RADIUS)}>
        <Dots view={lens} points={grid} size={2} color={colors.grid} />
        <Lines view={lens} lines={walls} size={2} color={colors.innerWall} />
        <Lines view={lens} lines={drawn} size={3} color={ink} />
      </Group>
      <Circle cx={0} cy={0} r={5} color={ink} />
      <Circle cx={0} cy={0} r={RADIUS} color={colors.ink} style="stroke" strokeWidth={2} />
    </Group>
  );
}
