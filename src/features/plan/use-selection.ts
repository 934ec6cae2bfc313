import type { Point } from '@domaplan/records';
import { useCallback, useEffect, useRef, useState } from 'react';

import type { PlanCamera } from '@/components/plan/use-plan-camera';
import { useShownFloor } from '@/components/plan/use-shown-floor';
import { centreOf, distance } from '@/domain/geometry';
import { type Camera, clamp } from '@/domain/plan/camera';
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

/** How much of the home shows around what the view flies to. */
const SURROUNDINGS_METRES = { closest: 3, device: 8, widest: 16 };
/** About this many markers fit across a phone with room for a thumb. */
const MARKERS_ACROSS = 5;

function surroundingsOf({ selection, showsControls }: Picked, points: readonly Point[]): number {
  const { closest, device, widest } = SURROUNDINGS_METRES;
  if (!showsControls) return widest;
  if (selection.type !== 'group') return selection.type === 'device' ? device : closest;
  // Only as close as it takes for a merged marker's devices to part.
  const gap = points.reduce(
    (least, point, at) => Math.min(least, ...points.slice(at + 1).map((other) => distance(point, other))),
    Infinity,
  );
  return clamp(gap * MARKERS_ACROSS, closest, widest);
}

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
    const { selection, flies } = picked;
    const points = pointsOf(view.getState(), selection);
    if (!points[0]) return;
    cameFrom.current = flies
      ? null
      : { view: cameFrom.current?.view ?? camera.destination(), leftForSheet: covered > 0 };
    if (flies || selection.type === 'group') {
      camera.fit(frameAround(points, surroundingsOf(picked, points)), covered);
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
