import type { Point } from '@domaplan/records';
import { useMemo } from 'react';
import { Keyboard } from 'react-native';
import { Gesture, type PanGesture, type SimultaneousGesture, State } from 'react-native-gesture-handler';
import { scheduleOnUI } from 'react-native-worklets';

import { TAP_SLOP, useCameraGesture } from '@/components/plan/use-camera-gesture';
import type { PlanCamera } from '@/components/plan/use-plan-camera';
import type { Finger } from '@/domain/editor/finger';
import type { Touch } from '@/domain/editor/tools/tool';
import { toWorld } from '@/domain/plan/camera';

const LONG_PRESS_MS = 500;

export function touchAt(camera: PlanCamera, onScreen: Point): Touch {
  const view = camera.view.get();
  return { point: toWorld(view, onScreen), scale: view.scale };
}

function fingerGesture(finger: Finger, camera: PlanCamera): PanGesture {
  let holding: ReturnType<typeof setTimeout> | undefined;
  let last: Point = { x: 0, y: 0 };
  const follow = ({ x, y }: Point): void => {
    clearTimeout(holding);
    if (!finger.move(touchAt(camera, { x, y }))) scheduleOnUI(camera.panBy, x - last.x, y - last.y);
    last = { x, y };
  };
  return Gesture.Pan()
    .runOnJS(true)
    .minDistance(TAP_SLOP)
    .onTouchesDown(({ numberOfTouches }) => numberOfTouches > 1 && finger.cancel())
    .onBegin(({ x, y, numberOfPointers }) => {
      if (numberOfPointers > 1) return;
      last = { x, y };
      Keyboard.dismiss();
      finger.press(touchAt(camera, last));
      holding = setTimeout(finger.hold, LONG_PRESS_MS);
    })
    .onStart(follow)
    .onUpdate(follow)
    .onFinalize(({ state }) => {
      clearTimeout(holding);
      if (state === State.CANCELLED) finger.cancel();
      else finger.release();
    });
}

/** One finger works the tool, and two move the view. */
export function useFingerGesture(finger: Finger, camera: PlanCamera): SimultaneousGesture {
  const twoFingers = useCameraGesture(camera, 2);
  return useMemo(() => Gesture.Simultaneous(fingerGesture(finger, camera), twoFingers), [finger, camera, twoFingers]);
}
