import type { ZoneType } from '@domaplan/records';

import { groundFloor } from '@/domain/records/home-view';

import { createFinger, type Finger } from './finger';
import { type FloorEdits, floorEdits } from './floors';
import { redo, undo, undoEdit } from './history';
import { removeCorner, setLength } from './reshape';
import { isDrawnKind, removal, reshaping, type Shape, shapeProblem, type ShapeRef } from './shapes';
import { AT_REST, draftOf, type ToolName } from './state';
import { nextUnplaced } from './tools/device-tool';
import { finishDrawing } from './tools/drawing-tool';
import type { Wall } from './walls';
import { createWorkbench, type Workbench, type WorkbenchOptions } from './workbench';

export function isGardenTool(tool: ToolName): boolean {
  return ['land', 'zone', 'tree', 'fence'].includes(tool);
}

type EditorOptions = WorkbenchOptions & {
  /** Called as a shape is about to go. What it returns is called once it has, with the way to bring it back. */
  onRemove?: (shape: ShapeRef) => (restore: () => void) => void;
};

/** The drawing tools with their history. Setup, the plan editor and placing a device each run one. */
export type Editor = Pick<Workbench, 'state' | 'commit' | 'reshape' | 'newId'> & {
  finger: Finger;
  floors: FloorEdits;
  pickTool: (tool: ToolName, selected?: ShapeRef) => void;
  showFloor: (floorId: string) => void;
  /** Ends the drawing, and says whether nothing is left to mend or to name. */
  finish: () => boolean;
  discardDrawing: () => void;
  /** Saves the finished drawing as a room, or with a type as a zone. */
  name: (name: string, type?: ZoneType) => boolean;
  stopNaming: () => void;
  remove: (shape: ShapeRef) => void;
  /** Saves another outline in place of the shape's, whichever way round it runs. */
  replace: (shape: Shape) => boolean;
  removeCorner: () => void;
  setLength: (wall: Wall, metres: number) => boolean;
  undo: () => void;
  redo: () => void;
};

export function createEditor({ onRemove, ...options }: EditorOptions): Editor {
  const bench = createWorkbench(options);
  const { state, view, commit, reshape, newId } = bench;

  function remove(shape: ShapeRef): void {
    const change = removal(shape);
    const announce = change && onRemove?.(shape);
    if (!change || !commit([change])) return;
    state.setState({ selected: null });
    const step = state.getState().past.at(-1);
    announce?.(() => {
      const { past } = state.getState();
      if (past.at(-1) === step) undoEdit(bench);
      else if (step && past.includes(step)) commit(step.changes);
    });
  }

  function pickTool(tool: ToolName, selected?: ShapeRef): void {
    const isInGarden = isGardenTool(selected?.kind ?? tool);
    state.setState(({ floorId }) => ({
      ...AT_REST,
      tool,
      selected: selected ?? (tool === 'device' ? nextUnplaced(view()) : null),
      undoneDrafts: [],
      floorId: (isInGarden && groundFloor(view().floors)?.id) || floorId,
    }));
  }

  function showFloor(floorId: string): void {
    state.setState(({ tool, selected }) => ({
      ...AT_REST,
      floorId,
      tool: isGardenTool(tool) && floorId !== groundFloor(view().floors)?.id ? 'select' : tool,
      selected: tool === 'device' || tool === 'place' ? selected : null,
    }));
  }

  pickTool(state.getState().tool, options.start.selected ?? undefined);

  return {
    state,
    commit,
    reshape,
    newId,
    remove,
    pickTool,
    finger: createFinger(bench, remove),
    showFloor,
    floors: floorEdits(bench, showFloor),
    finish: () => {
      const { tool } = state.getState();
      return !isDrawnKind(tool) || draftOf(state.getState()).length === 0 || finishDrawing(bench, tool);
    },
    discardDrawing: () => {
      const draft = draftOf(state.getState());
      bench.setDraft([]);
      state.setState({ undoneDrafts: draft.length > 0 ? [draft] : [], future: [] });
    },
    name: (name, type) => {
      const { floorId } = state.getState();
      const area = { name, polygon: [...draftOf(state.getState())] };
      const isSaved =
        state.getState().isNaming &&
        commit([
          type
            ? { type: 'zone', id: newId(), fields: { ...area, type, propertyId: view().property?.id } }
            : { type: 'room', id: newId(), fields: { ...area, floorId } },
        ]);
      if (isSaved) bench.setDraft([]);
      return isSaved;
    },
    stopNaming: () => state.setState({ isNaming: false }),
    replace: (shape) => !shapeProblem(shape) && commit([reshaping(shape)]),
    removeCorner: () => {
      const shape = bench.selection();
      const { corner } = state.getState();
      if (shape && corner) reshape(removeCorner(view(), shape, corner));
    },
    setLength: (wall, metres) => reshape(setLength(view(), wall, metres)),
    undo: () => undo(bench),
    redo: () => redo(bench),
  };
}
