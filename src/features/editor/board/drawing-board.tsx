import { type ReactElement, type Ref, useState } from 'react';
import { View } from 'react-native';

import { PlanCanvas } from '@/components/plan/plan-canvas';
import type { PlanCamera } from '@/components/plan/use-plan-camera';
import type { Wall } from '@/domain/editor/walls';
import { EDITOR_COLORS } from '@/lib/theme/editor-colors';
import { useScheme } from '@/lib/theme/use-theme';

import { LengthSheet } from '../sheets/length-sheet';
import type { Studio } from '../studio';
import { wallOfPillAt } from './dimensions';
import { LengthPills } from './length-pills';
import { Overlay } from './overlay';
import type { Board } from './use-board';
import { useFingerGesture } from './use-finger-gesture';

type DrawingBoardProps = { studio: Studio; board: Board; camera: PlanCamera; ref?: Ref<View> };

/** The plan on its grid, under the studio's tools. */
export function DrawingBoard({ studio, board, camera, ref }: DrawingBoardProps): ReactElement {
  const colors = EDITOR_COLORS[useScheme()];
  const [typedWall, setTypedWall] = useState<Wall | null>(null);
  const gesture = useFingerGesture(studio.finger, camera, (point) => {
    const wall = wallOfPillAt(board, point, camera.view.get(), camera.size.get().width);
    if (wall) setTypedWall(wall);
    return wall !== undefined;
  });
  const deviceId = board.subject?.kind === 'device' ? board.subject.id : undefined;
  return (
    <View ref={ref} testID="drawing-board" className="flex-1">
      <PlanCanvas camera={camera} scene={board.scene} gesture={gesture} chosenId={deviceId} drafting fadesAtTop>
        <Overlay camera={camera} board={board} colors={colors} />
      </PlanCanvas>
      <LengthPills camera={camera} board={board} onPress={setTypedWall} />
      <LengthSheet studio={studio} wall={typedWall} onClose={() => setTypedWall(null)} />
    </View>
  );
}
