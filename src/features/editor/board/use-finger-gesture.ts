import type { Point } from '@domaplan/records';
import { useLayoutEffect, useMemo } from 'react';
import { Keyboard } from 'react-native';
import { Gesture, type SimultaneousGesture, State } from 'react-native-gesture-handler';
import { scheduleOnUI } from 'react-native-worklets';

import { TAP_SLOP, useCameraGesture } from '@/components/plan/use-camera-gesture';
import type { PlanCamera } from '@/components/plan/use-plan-camera';
import type { Finger } from '@/domain/editor/finger';
import type { Touch } from '@/domain/editor/tools/tool';
import { toWorld } from '@/domain/plan/camera';

const LONG_PRESS_MS = 500;

/** Says whether it took the tap at this point of the screen, which then never reaches the tool. */
type TapTaker = (point: Point) => boolean;

type Tracker = {
  begin: (point: Point) => void;
  follow: (point: Point) => void;
  end: () => void;
  cancel: () => void;
  offerTapsTo: (taker: TapTaker) => void;
};

export function touchAt(camera: PlanCamera, onScreen: Point): Touch {
  const view = camera.view.get();
  return { point: toWorld(view, onScreen), scale: view.scale };
}

/** Gesture callbacks are compiled as worklets, which copy the variables they use, so what changes is kept here. */
function createTracker(finger: Finger, camera: PlanCamera): Tracker {
  let holding: ReturnType<typeof setTimeout> | undefined;
  let last: Point = { x: 0, y: 0 };
  let isTap = false;
  let takesTap: TapTaker | undefined;
  function ruleOutTap(): void {
    clearTimeout(holding);
    isTap = false;
  }
  return {
    begin: (point) => {
      last = point;
      isTap = true;
      Keyboard.dismiss();
      finger.press(touchAt(camera, point));
      holding = setTimeout(finger.hold, LONG_PRESS_MS);
    },
    follow: ({ x, y }) => {
      ruleOutTap();
      if (!finger.move(touchAt(camera, { x, y }))) scheduleOnUI(camera.panBy, x - last.x, y - last.y);
      last = { x, y };
    },
    end: () => {
      if (isTap && takesTap?.(last)) finger.cancel();
      else finger.release();
      ruleOutTap();
    },
    cancel: () => {
      ruleOutTap();
      finger.cancel();
    },
    offerTapsTo: (taker) => {
      takesTap = taker;
    },
  };
}

/** One finger works the tool, and two move the view. */
export function useFingerGesture(finger: Finger, camera: PlanCamera, takesTap: TapTaker): SimultaneousGesture {
  const twoFingers = useCameraGesture(camera, 2);
  const tracker = useMemo(() => createTracker(finger, camera), [finger, camera]);
  useLayoutEffect(() => tracker.offerTapsTo(takesTap));
  return useMemo(() => {
    const oneFinger = Gesture.Pan()
      .runOnJS(true)
      .minDistance(TAP_SLOP)
      .onTouchesDown(({ numberOfTouches }) => numberOfTouches > 1 && tracker.cancel())
      .onBegin(({ x, y, numberOfPointers }) => numberOfPointers <= 1 && tracker.begin({ x, y }))
      .onStart(tracker.follow)
      .onUpdate(tracker.follow)
      .onFinalize(({ state }) => (state === State.CANCELLED ? tracker.cancel() : tracker.end()));
    return Gesture.Simultaneous(oneFinger, twoFingers);
  }, [tracker, twoFingers]);
}
