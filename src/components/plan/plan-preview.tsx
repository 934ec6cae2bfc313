import { type ReactElement, useEffect, useMemo } from 'react';

import { frameAround, propertyBounds } from '@/domain/plan/scene';
import { groundFloor } from '@/domain/records/home-view';
import { useDevice, useHomeView } from '@/stores/hooks';

import { PlanCanvas } from './plan-canvas';
import { usePlanCamera } from './use-plan-camera';
import { useScene } from './use-scene';

/** Enough to know the room by its neighbours. */
const SURROUNDINGS_METRES = 4.5;

/** A live picture that takes no touch: the whole property, or the surroundings of one device. It fills its parent. */
export function PlanPreview({ focusDeviceId }: { focusDeviceId?: string }): ReactElement {
  const device = useDevice(focusDeviceId);
  const groundId = useHomeView((view) => groundFloor(view.floors)?.id);
  const scene = useScene(device?.floorId ?? groundId);
  const position = device?.position;
  const bounds = useMemo(
    () => (position ? frameAround([position], SURROUNDINGS_METRES) : propertyBounds(scene)),
    [position, scene],
  );
  const camera = usePlanCamera({ bounds });
  useEffect(() => camera.fit(bounds), [camera, bounds]);
  return <PlanCanvas camera={camera} scene={scene} chosenId={focusDeviceId} />;
}
