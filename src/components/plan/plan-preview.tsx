import type { Device } from '@domaplan/records';
import { type ReactElement, useEffect, useMemo } from 'react';

import { type Bounds, boundsOf } from '@/domain/geometry';
import { type Area, propertyBounds } from '@/domain/plan/scene';
import { floorIdOf } from '@/domain/plan/search';
import { groundFloor } from '@/domain/records/home-view';
import { useHomeView } from '@/stores/hooks';

import { PlanCanvas } from './plan-canvas';
import { usePlanCamera } from './use-plan-camera';
import { useScene } from './use-scene';

/** Keeps a strip of the adjacent areas, and markers on the walls, inside the frame. */
const MARGIN_METRES = 1.2;
/** In points per metre. A larger preview shows more of the surroundings, not a larger room. */
const MAX_SCALE = 32;

function getFocusBounds(focus: Device | Area): Bounds | null {
  const points = 'polygon' in focus ? focus.polygon : focus.position && [focus.position];
  if (!points) return null;
  const { minX, minY, maxX, maxY } = boundsOf(points);
  return {
    minX: minX - MARGIN_METRES,
    minY: minY - MARGIN_METRES,
    maxX: maxX + MARGIN_METRES,
    maxY: maxY + MARGIN_METRES,
  };
}

/** A live plan without gestures, which fills its parent. It frames the device or area `focusId`, or else the property. */
export function PlanPreview({ focusId }: { focusId?: string }): ReactElement {
  const focus = useHomeView((view) => view.deviceById.get(focusId ?? '') ?? view.areaById.get(focusId ?? ''));
  const floorId = useHomeView((view) => (focus && floorIdOf(view, focus)) ?? groundFloor(view.floors)?.id);
  const scene = useScene(floorId);
  const bounds = useMemo(() => (focus && getFocusBounds(focus)) ?? propertyBounds(scene), [focus, scene]);
  const camera = usePlanCamera({ bounds, maxScale: MAX_SCALE });
  useEffect(() => camera.fit(bounds), [camera, bounds]);
  return <PlanCanvas camera={camera} scene={scene} chosenId={focusId} />;
}
