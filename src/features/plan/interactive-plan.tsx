import type { Point } from '@domaplan/records';
import type { ReactElement } from 'react';
import { Gesture } from 'react-native-gesture-handler';

import { PlanCanvas, useShownMarks } from '@/components/plan/plan-canvas';
import { TAP_SLOP, useCameraGesture } from '@/components/plan/use-camera-gesture';
import { toWorld } from '@/domain/plan/camera';
import { markerAt } from '@/domain/plan/hit';
import { areaAt } from '@/domain/plan/scene';
import { haptics } from '@/lib/haptics';

import { MarkerTargets } from './marker-targets';
import { selectionOf } from './selection';
import type { PlanBrowser } from './use-plan-browser';

const DOUBLE_TAP_MS = 240;

/** The canvas with its touches. Only in `fullscreen` does a tap wait to see whether a second follows. */
export function InteractivePlan({
  plan,
  fullscreen = false,
}: {
  plan: PlanBrowser;
  fullscreen?: boolean;
}): ReactElement {
  const { camera, scene, select } = plan;
  const shown = useShownMarks();

  function pickAt(touch: Point): void {
    const view = camera.view.get();
    const marks = shown.getState();
    const marker = marks && markerAt(touch, marks, view);
    const area = areaAt(scene, toWorld(view, touch));
    if (marker ?? area) haptics.press();
    select(marker ? selectionOf(marker) : area ? { type: 'area', id: area.id } : null);
  }

  const tap = Gesture.Tap().maxDistance(TAP_SLOP).runOnJS(true).onStart(pickAt);
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_MS)
    .maxDistance(5 * TAP_SLOP)
    .runOnJS(true)
    .onStart(plan.refit);
  const gesture = Gesture.Race(useCameraGesture(camera, 1), fullscreen ? Gesture.Exclusive(doubleTap, tap) : tap);

  return (
    <>
      <PlanCanvas
        camera={camera}
        scene={scene}
        gesture={gesture}
        shown={shown}
        onlyKind={plan.onlyKind}
        chosenId={plan.selection?.id}
        fadesAtTop={!fullscreen}
      />
      <MarkerTargets camera={camera} shown={shown} onSelect={select} />
    </>
  );
}
