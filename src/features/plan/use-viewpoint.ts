import { useEffect, useMemo, useState } from 'react';

import { type PlanCamera, usePlanCamera } from '@/components/plan/use-plan-camera';
import type { Insets } from '@/domain/plan/camera';
import { houseBounds, type PlanScene, propertyBounds } from '@/domain/plan/scene';
import { houseShare, type Viewpoint, usefulViewpoint } from '@/domain/plan/viewpoint';

export type Viewing = {
  camera: PlanCamera;
  /** What the button between house and property leads to. Null where they are the same. */
  other: Viewpoint | null;
  showOther: () => void;
  refit: () => void;
};

/** With less around the house than this, there is no second view worth a button. */
const ALL_HOUSE = 0.9;

/** The camera, and the two views that it comes back to. */
export function useViewpoint(scene: PlanScene, insets: Insets, first?: Viewpoint): Viewing {
  const [chosen, choose] = useState(first);
  const { frames, useful, hasBoth } = useMemo(
    () => ({
      frames: { house: houseBounds(scene), property: propertyBounds(scene) },
      useful: usefulViewpoint(scene),
      hasBoth: houseShare(scene) < ALL_HOUSE,
    }),
    [scene],
  );
  const viewpoint = chosen ?? useful;
  const camera = usePlanCamera({ bounds: frames.property, start: frames[viewpoint], insets });

  // By value, so that an edit which leaves the frame as it was leaves the view too.
  const { minX, minY, maxX, maxY } = frames[viewpoint];
  useEffect(() => camera.fit({ minX, minY, maxX, maxY }), [camera, minX, minY, maxX, maxY, insets.bottom]);

  const refit = (): void => camera.fit(frames[viewpoint]);
  const other = viewpoint === 'house' ? 'property' : 'house';
  return { camera, refit, other: hasBoth ? other : null, showOther: hasBoth ? () => choose(other) : refit };
}
