import { useMemo } from 'react';
import { Gesture, type SimultaneousGesture } from 'react-native-gesture-handler';
import { makeMutable } from 'react-native-reanimated';

import type { PlanCamera } from './use-plan-camera';

/** A finger that has moved this far is no longer tapping. */
export const TAP_SLOP = 8;

/** A finger that rested this long before it lifted throws nothing, whatever its last speed was. */
const RESTED_MS = 100;

function cameraGesture(
  { panBy, zoomBy, fling, stop, focalOffset }: PlanCamera,
  panFingers: number,
): SimultaneousGesture {
  const movedAloneAt = makeMutable(0);
  const pan = Gesture.Pan()
    .minPointers(panFingers)
    .minDistance(TAP_SLOP)
    .averageTouches(true)
    .onBegin(() => stop())
    .onChange(({ changeX, changeY, numberOfPointers }) => {
      movedAloneAt.set(numberOfPointers === 1 ? Date.now() : 0);
      panBy(changeX, changeY);
    })
    .onEnd(({ velocityX, velocityY }) => {
      if (Date.now() - movedAloneAt.get() < RESTED_MS) fling(velocityX, velocityY);
    });
  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const offset = focalOffset.get();
    zoomBy(scaleChange, { x: focalX - offset.x, y: focalY - offset.y });
  });
  return Gesture.Simultaneous(pan, pinch);
}

/** Pinch and pan. With `panFingers` 2, one finger is left for the caller's own gesture. */
export function useCameraGesture(camera: PlanCamera, panFingers: 1 | 2): SimultaneousGesture {
  return useMemo(() => cameraGesture(camera, panFingers), [camera, panFingers]);
}
