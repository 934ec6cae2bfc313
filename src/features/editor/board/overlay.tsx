import type { Point } from '@domaplan/records';
import { Group, Path } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useDerivedValue } from 'react-native-reanimated';

import type { PlanCamera } from '@/components/plan/use-plan-camera';
import { isClosed, type Shape } from '@/domain/editor/shapes';
import { add, edgesOf, pointAlong, type Segment, subtract } from '@/domain/geometry';
import type { EditorColors } from '@/lib/theme/editor-colors';
import { withAlpha } from '@/lib/theme/palette';

import { Loupe } from './loupe';
import { Dots, Lines } from './marks';
import type { Board } from './use-board';

const CROWN_POINTS = 48;
const GUIDE_METRES = 60;

type OverlayProps = { camera: PlanCamera; board: Board; colors: EditorColors };

function contourOf({ points, radius }: Shape): readonly Point[] {
  const [trunk] = points;
  if (!trunk || radius === undefined) return points;
  return Array.from({ length: CROWN_POINTS }, (_, at) => {
    const angle = (2 * Math.PI * at) / CROWN_POINTS;
    return add(trunk, { x: radius * Math.cos(angle), y: radius * Math.sin(angle) });
  });
}

function guidesThrough(point: Point): Segment[] {
  return [
    { x: GUIDE_METRES, y: 0 },
    { x: 0, y: GUIDE_METRES },
  ].map((arm) => ({ from: subtract(point, arm), to: add(point, arm) }));
}

function Subject({ camera, board, colors, subject }: OverlayProps & { subject: Shape }): ReactElement {
  const { view } = camera;
  const { isDrawing, scene } = board;
  const { cursor, corner, fault, doomed, isNaming } = board.state;
  const inMetres = useDerivedValue(() => {
    const { x, y, scale } = view.get();
    return [{ translateX: x }, { translateY: y }, { scale }];
  });
  const isWrong = doomed !== null || (fault !== null && (isDrawing || cursor !== null));
  const ink = isWrong ? colors.faulty : colors.chosen;
  const contour = contourOf(subject);
  const isRing = subject.kind !== 'fence' && contour.length > 2;
  const edges = edgesOf(contour, isRing);
  const drawn = isDrawing && isRing && !isNaming && !cursor ? edges.slice(0, -1) : edges;
  const handles = doomed ? [] : subject.kind === 'tree' ? contour.slice(0, 1) : contour;
  const grips = isClosed(subject.kind) && !isDrawing && !doomed ? edges.map((edge) => pointAlong(edge, 0.5)) : [];
  const lit = isDrawing && isRing && !cursor ? contour[0] : corner;
  return (
    <>
      {isRing && (
        <Group transform={inMetres}>
          <Path
            path={`M${contour.map(({ x, y }) => `${x} ${y}`).join('L')}Z`}
            color={withAlpha(isWrong ? colors.faulty : colors.accent, subject.kind === 'land' ? 0.08 : 0.2)}
          />
        </Group>
      )}
      {cursor && subject.kind !== 'tree' && (
        <Lines view={view} lines={guidesThrough(cursor)} size={1} color={colors.guide} dashed />
      )}
      <Lines view={view} lines={drawn} size={3} color={ink} />
      <Lines view={view} lines={edges.slice(drawn.length)} size={2} color={ink} dashed />
      <Dots view={view} points={grips} size={10} color={ink} />
      <Dots view={view} points={lit ? [lit] : []} size={38} color={withAlpha(ink, 0.25)} />
      <Dots view={view} points={handles} size={20} color={ink} />
      <Dots view={view} points={handles} size={14} color={colors.raised} />
      <Dots view={view} points={lit ? [lit] : []} size={8} color={ink} />
      {cursor && subject.kind !== 'tree' && (
        <Loupe camera={camera} scene={scene} cursor={cursor} drawn={drawn} ink={ink} colors={colors} />
      )}
    </>
  );
}

/** Handles, guides and faults, drawn over the plan. */
export function Overlay(props: OverlayProps): ReactElement {
  const { camera, board, colors } = props;
  const { subject } = board;
  const faults = board.state.fault?.at ? [board.state.fault.at] : [];
  return (
    <>
      {subject && subject.kind !== 'device' && <Subject {...props} subject={subject} />}
      <Dots view={camera.view} points={faults} size={48} color={withAlpha(colors.faulty, 0.28)} />
      <Dots view={camera.view} points={faults} size={16} color={colors.faulty} />
    </>
  );
}
