import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePlanCamera } from '@/components/plan/use-plan-camera';
import { useBackPress } from '@/components/ui/use-back-press';
import type { Shape } from '@/domain/editor/shapes';
import { extentOf, startingOutline } from '@/domain/editor/starting-shapes';
import { type Bounds, grownBounds } from '@/domain/geometry';
import { frameAround, propertyBounds, type Ring } from '@/domain/plan/scene';
import { groundFloor, type HomeView } from '@/domain/records/home-view';
import { GUTTER } from '@/lib/layout';
import { useHome } from '@/stores/hooks';

import { DrawingBoard } from '../board/drawing-board';
import { SETUP_INSETS } from '../board/insets';
import { useBoard } from '../board/use-board';
import { HistoryButtons, ViewButtons } from '../parts/dock';
import { useStudio } from '../studio';
import { FloorsPanel } from './floors-panel';
import { OutlinePanel } from './outline-panel';
import { type SetupDraft, USUAL_EXTENTS } from './setup-draft';
import { StepScreen } from './step-screen';

/** In metres: the house is shown with some of its garden. */
const MARGINS = { land: 0, house: 4, floors: 2 };

type PlanStep = keyof typeof MARGINS;
type PlanStepsProps = { draft: SetupDraft; step: PlanStep; onBack: () => void; onNext: () => void };

function outlineFor({ property }: HomeView, step: PlanStep): Shape {
  const kind = step === 'land' ? 'land' : 'house';
  return { kind, id: property?.id ?? '', points: property?.[`${kind}Outline`] ?? [] };
}

/** The land, the house and its floors, on one board. */
export function PlanSteps({ draft, step, onBack, onNext }: PlanStepsProps): ReactElement {
  const { records, storage } = draft;
  const groundId = (): string => groundFloor(records.view.getState().floors)?.id ?? '';
  const studio = useStudio({
    records,
    storage,
    newId: useHome().newId,
    restingTool: 'reshape',
    start: { floorId: groundId() },
  });
  const board = useBoard(studio);
  const outline = outlineFor(board.view, step);
  const frame = (points: Ring): Bounds => grownBounds(frameAround(points), MARGINS[step]);
  const camera = usePlanCamera({ bounds: propertyBounds(board.scene), insets: SETUP_INSETS, free: true });
  const fit = (): void => camera.fit(frame(outlineFor(records.view.getState(), step).points));
  useBackPress(true, onBack);

  const enter = useEffectEvent(() => {
    const { kind, id, points } = outline;
    if (points.length === 0) {
      const land = outlineFor(board.view, 'land').points;
      const { width, depth } = extentOf(land);
      const usual = USUAL_EXTENTS.house;
      const extent = { width: Math.min(width, usual.width), depth: Math.min(depth, usual.depth) };
      studio.replace({ kind, id, points: startingOutline('rectangle', extent, land) });
    }
    // Undo stays within the step that shows.
    studio.state.setState({ past: [], future: [] });
    const { drafts, tool } = studio.state.getState();
    if (step !== 'floors') {
      studio.showFloor(groundId());
      studio.pickTool(drafts[step]?.length ? step : 'reshape', { kind, id });
    } else if (tool !== 'outline') studio.pickTool('reshape');
    fit();
  });
  useEffect(() => enter(), [step]);

  return (
    <StepScreen
      step={step}
      onBack={onBack}
      footer={
        step === 'floors' ? (
          <FloorsPanel studio={studio} board={board} onDone={draft.finish} />
        ) : (
          <OutlinePanel key={step} studio={studio} board={board} outline={outline} onReshaped={fit} onDone={onNext} />
        )
      }
    >
      <View className="flex-1">
        <DrawingBoard studio={studio} board={board} camera={camera} />
        <View style={styles.buttons}>
          <ViewButtons onFit={fit}>
            <HistoryButtons studio={studio} />
          </ViewButtons>
        </View>
      </View>
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  buttons: { position: 'absolute', left: GUTTER, right: GUTTER, bottom: 8, pointerEvents: 'box-none' },
});
