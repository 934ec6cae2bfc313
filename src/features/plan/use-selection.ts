import { useCallback, useEffect, useRef, useState } from 'react';

import type { PlanCamera } from '@/components/plan/use-plan-camera';
import { useShownFloor } from '@/components/plan/use-shown-floor';
import { centreOf } from '@/domain/geometry';
import type { Camera } from '@/domain/plan/camera';
import { frameAround } from '@/domain/plan/scene';
import { floorIdOf } from '@/domain/plan/search';
import { useHome, useHomeView } from '@/stores/hooks';

import { pointsOf, type Selection, stillExists } from './selection';

export type Selecting = {
  selection: Selection | null;
  /** False while the selection is only pointed out on the plan. */
  showsControls: boolean;
  select: (selection: Selection | null) => void;
  openDevice: (deviceId: string) => void;
  /** Changes floor and flies there. */
  find: (selection: Selection, showsControls: boolean) => void;
  /** Tells how much of the canvas a sheet covers. */
  setCovered: (height: number) => void;
};

type Picked = { selection: Selection; flies: boolean; showsControls: boolean };

/** How much shows around a device that was looked for, and around those of a merged marker. */
const SURROUNDINGS_METRES = { device: 5, group: 3, area: 3 };
/** What is only pointed out keeps enough of the home around it to tell where it is. */
const POINTED_OUT_METRES = 16;

/** What is picked, with a camera that keeps it in view above its sheet and comes back afterwards. */
export function useSelection(camera: PlanCamera): Selecting {
  const { view } = useHome().records;
  const [, showFloor] = useShownFloor();
  const [picked, setPicked] = useState<Picked | null>(null);
  const [covered, setCovered] = useState(0);
  const exists = useHomeView((home) => picked !== null && stillExists(home, picked.selection));
  const cameFrom = useRef<{ view: Camera; leftForSheet: boolean } | null>(null);

  useEffect(() => {
    if (!picked) {
      // Beside a panel the owner may have moved on, and the view stays.
      if (cameFrom.current?.leftForSheet) camera.glideTo(cameFrom.current.view);
      cameFrom.current = null;
      return;
    }
    const { selection, flies, showsControls } = picked;
    const points = pointsOf(view.getState(), selection);
    if (!points[0]) return;
    cameFrom.current = flies
      ? null
      : { view: cameFrom.current?.view ?? camera.destination(), leftForSheet: covered > 0 };
    if (flies || selection.type === 'group') {
      camera.fit(
        frameAround(points, showsControls ? SURROUNDINGS_METRES[selection.type] : POINTED_OUT_METRES),
        covered,
      );
    } else {
      camera.reveal(centreOf(frameAround(points)), covered);
    }
  }, [picked, covered, camera, view]);

  const pick = useCallback(
    (next: Picked | null) => {
      const home = view.getState();
      const id = next?.selection.id ?? '';
      const item = home.deviceById.get(id) ?? home.areaById.get(id);
      const floorId = item && floorIdOf(home, item);
      if (floorId) showFloor(floorId);
      if (!next?.showsControls) setCovered(0);
      setPicked(next);
    },
    [view, showFloor],
  );
  const select = useCallback(
    (selection: Selection | null) => pick(selection && { selection, flies: false, showsControls: true }),
    [pick],
  );

  return {
    selection: exists && picked ? picked.selection : null,
    showsControls: picked?.showsControls ?? false,
    select,
    setCovered,
    openDevice: useCallback((id) => select({ type: 'device', id }), [select]),
    find: useCallback((selection, showsControls) => pick({ selection, flies: true, showsControls }), [pick]),
  };
}
