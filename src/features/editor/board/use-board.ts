import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { foresee } from '@/domain/editor/following';
import { isDrawnKind, isSameShape, type Shape, shapesOn } from '@/domain/editor/shapes';
import { draftOf, type EditorState, showsDevices } from '@/domain/editor/state';
import { type PlanScene, sceneOf } from '@/domain/plan/scene';
import { groundFloor, type HomeView } from '@/domain/records/home-view';

import type { Studio } from '../studio';

/** What a studio shows at the moment, with the drag under way laid over what is saved. */
export type Board = {
  state: EditorState;
  view: HomeView;
  scene: PlanScene;
  /** The drawing under way, or else the shape that is selected or about to be deleted. */
  subject: Shape | undefined;
  isDrawing: boolean;
};

export function useBoard(studio: Studio): Board {
  const state = useStore(studio.state);
  const saved = useStore(studio.view);
  const { floorId, preview, tool } = state;
  const view = useMemo(() => ({ ...saved, ...foresee(saved, preview) }), [saved, preview]);
  const hasMarkers = showsDevices(state);
  const scene = useMemo(
    () => sceneOf(hasMarkers ? view : { ...view, devices: [] }, floorId),
    [view, floorId, hasMarkers],
  );
  const draft = draftOf(state);
  const chosen = state.doomed ?? (isDrawnKind(tool) ? null : state.selected);
  const subject = useMemo(() => {
    if (isDrawnKind(tool) && draft.length > 0) return { kind: tool, id: '', points: draft };
    return chosen ? shapesOn(view, floorId).find((shape) => isSameShape(shape, chosen)) : undefined;
  }, [tool, draft, chosen, view, floorId]);

  // A delete, an undo or another phone can take the floor away.
  const refuge = saved.floors.some(({ id }) => id === floorId) ? undefined : groundFloor(saved.floors)?.id;
  useEffect(() => {
    if (refuge) studio.showFloor(refuge);
  }, [studio, refuge]);

  return { state, view, scene, subject, isDrawing: draft.length > 0 };
}
