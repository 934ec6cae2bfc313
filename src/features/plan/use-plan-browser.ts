import type { Device, Floor } from '@domaplan/records';
import { useCallback, useState } from 'react';

import { useScene } from '@/components/plan/use-scene';
import { useShownFloor } from '@/components/plan/use-shown-floor';
import type { Insets } from '@/domain/plan/camera';
import type { PlanScene } from '@/domain/plan/scene';
import type { Viewpoint } from '@/domain/plan/viewpoint';

import { useAlarmed } from './use-alarmed';
import { type Selecting, useSelection } from './use-selection';
import { useViewpoint, type Viewing } from './use-viewpoint';

/** All that the Plan tab and the fullscreen plan know of what is being looked at. */
export type PlanBrowser = Viewing &
  Selecting & {
    scene: PlanScene;
    floor: Floor | null;
    alarmed: Device[];
    showFloor: (floorId: string) => void;
    onlyKind: string | undefined;
    showOnly: (kind: string | undefined) => void;
  };

export function usePlanBrowser(insets: Insets, first?: Viewpoint): PlanBrowser {
  const [floor, showFloor] = useShownFloor();
  const [onlyKind, showOnly] = useState<string>();
  const scene = useScene(floor?.id);
  const viewing = useViewpoint(scene, insets, first);
  const { find, ...selecting } = useSelection(viewing.camera);
  return {
    ...viewing,
    ...selecting,
    scene,
    floor,
    alarmed: useAlarmed(),
    onlyKind,
    showOnly,
    showFloor: (floorId) => {
      selecting.select(null);
      showFloor(floorId);
    },
    find: useCallback(
      (selection, showsControls) => {
        // A filter must not hide what was looked for.
        showOnly(undefined);
        find(selection, showsControls);
      },
      [find],
    ),
  };
}
