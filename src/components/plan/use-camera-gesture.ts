import { useMemo } from 'react';
import { Gesture, type SimultaneousGesture } from 'react-native-gesture-handler';
import { makeMutable } from 'react-native-reanimated';

import { type Camera, panCamera, zoomCamera } from '@/domain/plan/camera';

import type { PlanCamera } from './use-plan-camera';

/** A finger that has moved this far is no longer tapping. */
export const TAP_SLOP = 8;

/** A finger that rested this long before it lifted throws nothing, whatever its last speed was. */
const RESTED_MS = 100;

function cameraGesture(
  { view, limits, panBy, fling, stop, focalOffset, isPinching }: PlanCamera,
  panFingers: number,
): SimultaneousGesture {
  const movedAloneAt = makeMutable(0);
  const heading = makeMutable<Camera | null>(null);
  // Two fingers move the camera through both gestures. Gathered until the frame, the plan is recorded once for them.
  function headFor(camera: Camera): void {
    'worklet';
    if (!heading.get()) {
      requestAnimationFrame(() => {
        view.set(heading.get() ?? camera);
        heading.set(null);
      });
    }
    heading.set(camera);
  }
  const pan = Gesture.Pan()
    .minPointers(panFingers)
    .minDistance(TAP_SLOP)
    .averageTouches(true)
    .onBegin(() => stop())
    .onChange(({ changeX, changeY, numberOfPointers }) => {
      movedAloneAt.set(numberOfPointers === 1 ? Date.now() : 0);
      if (numberOfPointers === 1 && !heading.get()) panBy(changeX, changeY);
      else headFor(panCamera(heading.get() ?? view.get(), { x: changeX, y: changeY }, limits.get()));
    })
    .onEnd(({ velocityX, velocityY }) => {
      if (Date.now() - movedAloneAt.get() < RESTED_MS) fling(velocityX, velocityY);
    });
  const pinch = Gesture.Pinch()
    .onStart(() => isPinching.set(true))
    .onFinalize(() => isPinching.set(false))
    .onChange(({ scaleChange, focalX, focalY }) => {
      const offset = focalOffset.get();
      const focal = { x: focalX - offset.x, y: focalY - offset.y };
      headFor(zoomCamera(heading.get() ?? view.get(), scaleChange, focal, limits.get()));
    });
  return Gesture.Simultaneous(pan, pinch);
}

/** Pinch and pan. With `panFingers` 2, one finger is left for the caller's own gesture. */
export function useCameraGesture(camera: PlanCamera, panFingers: 1 | 2): SimultaneousGesture {
  return useMemo(() => cameraGesture(camera, panFingers), [camera, panFingers]);
}
