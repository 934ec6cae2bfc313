import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type PlanCamera, usePlanCamera } from '@/components/plan/use-plan-camera';
import { distance } from '@/domain/geometry';
import { fitCamera } from '@/domain/plan/camera';
import { houseBounds, type PlanScene, propertyBounds } from '@/domain/plan/scene';

import { EDITOR_INSETS } from './insets';

type Frame = 'house' | 'property';

export type Framing = {
  camera: PlanCamera;
  /** Goes from the house to the whole property, and from anywhere else to the house. */
  toggle: () => void;
  /** Goes there from the other frame, but leaves a view that the owner has chosen. */
  suggest: (frame: Frame) => void;
};

export function useFraming(scene: PlanScene, first: Frame): Framing {
  const { bottom } = useSafeAreaInsets();
  const frames = { house: houseBounds(scene), property: propertyBounds(scene) };
  const camera = usePlanCamera({
    bounds: frames.property,
    start: frames[first],
    insets: { ...EDITOR_INSETS, bottom: EDITOR_INSETS.bottom + bottom },
    free: true,
  });
  const isAt = (frame: Frame): boolean => {
    const fitted = fitCamera(frames[frame], camera.limits.get().stage);
    const view = camera.destination();
    return distance(fitted, view) < 1 && Math.abs(fitted.scale / view.scale - 1) < 0.01;
  };
  return {
    camera,
    toggle: () => camera.fit(isAt('house') ? frames.property : frames.house),
    suggest: (frame) => {
      if (isAt(frame === 'house' ? 'property' : 'house')) camera.fit(frames[frame]);
    },
  };
}
