import type { Point } from '@domaplan/records';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { edgesOf, isSamePoint, signedArea } from '@/domain/geometry';
import { sceneOf } from '@/domain/plan/scene';
import type { Change } from '@/domain/records/change';
import type { HomeView } from '@/domain/records/home-view';

import { withDevicesFollowing } from './following';
import { isClosed, isSameShape, removal, reshaping, type Shape, shapeProblem, shapesOn, wallsOf } from './shapes';
import type { Magnets } from './snap';
import { AT_REST, type EditorState, type Fault, showsDevices, type ToolName } from './state';

const HISTORY_STEPS = 50;

export type WorkbenchOptions = {
  view: () => HomeView;
  /** Saves an edit and returns its undo, or null when it was refused. */
  apply: (changes: readonly Change[]) => Change[] | null;
  newId: () => string;
  /** The tool at the start, and once an outline has been drawn. */
  restingTool: ToolName;
  start: Pick<EditorState, 'floorId'> & Partial<Pick<EditorState, 'tool' | 'selected' | 'drafts'>>;
};

/** What every tool works with. */
export type Workbench = Omit<WorkbenchOptions, 'start'> & {
  state: StoreApi<EditorState>;
  shapes: () => Shape[];
  selection: () => Shape | undefined;
  /** What a point snaps to, without the corner that is being moved and its walls. */
  magnets: (moving?: Point) => Magnets;
  setDraft: (points: readonly Point[]) => void;
  faultIn: (changed: readonly Shape[]) => Fault | null;
  /** Saves the changes as one step of the history, and says whether they were taken. */
  commit: (changes: readonly Change[]) => boolean;
  /** Commits the shapes, or marks the fault for which they are refused. */
  reshape: (changed: readonly Shape[]) => boolean;
};

export function createWorkbench({ start, ...options }: WorkbenchOptions): Workbench {
  const { view, apply } = options;
  const state = createStore<EditorState>(() => ({
    ...AT_REST,
    tool: options.restingTool,
    selected: null,
    drafts: {},
    undoneDrafts: [],
    past: [],
    future: [],
    ...start,
  }));

  let known: { view: HomeView; floorId: string; shapes: Shape[] } | undefined;
  function shapes(): Shape[] {
    const { floorId } = state.getState();
    if (known?.view !== view() || known.floorId !== floorId) {
      known = { view: view(), floorId, shapes: shapesOn(view(), floorId) };
    }
    return showsDevices(state.getState()) ? known.shapes : known.shapes.filter(({ kind }) => kind !== 'device');
  }

  function magnets(moving?: Point): Magnets {
    const { floorId, tool } = state.getState();
    const { ghost } = sceneOf(view(), floorId);
    // An outline that is being drawn again does not pull at its successor.
    const staying = shapes().filter((shape) => shape.kind !== tool || removal(shape));
    const walls = [...staying.flatMap(wallsOf), ...ghost.flatMap((ring) => edgesOf(ring))];
    const stays = (point: Point): boolean => !moving || !isSamePoint(point, moving);
    return {
      corners: [...new Set(walls.flatMap(({ from, to }) => [from, to]))].filter(stays),
      walls: walls.filter(({ from, to }) => stays(from) && stays(to)),
    };
  }

  /** A wall that was dragged through the opposite one leaves a valid ring, which runs the other way round. */
  function isInsideOut(shape: Shape): boolean {
    if (!isClosed(shape.kind)) return false;
    const before = view().areaById.get(shape.id)?.polygon ?? shapes().find((each) => isSameShape(each, shape))?.points;
    return signedArea(before ?? []) * signedArea(shape.points) < 0;
  }

  function faultIn(changed: readonly Shape[]): Fault | null {
    const shape = changed.find((each) => shapeProblem(each) ?? isInsideOut(each));
    if (!shape) return null;
    const { cursor, corner } = state.getState();
    const problem = shapeProblem(shape);
    // Unless one was being removed, too few corners means that two sides have met.
    const kind = !problem || (problem.kind === 'tooFewPoints' && !corner) ? 'crossesItself' : problem.kind;
    return { kind, at: problem?.at ?? cursor ?? corner ?? shape.points[0] ?? null, shape: shape.kind };
  }

  function commit(changes: readonly Change[]): boolean {
    const undo = apply(withDevicesFollowing(view(), changes));
    if (!undo) return false;
    const { past, floorId } = state.getState();
    const history = { past: [...past, { changes: undo, floorId }].slice(-HISTORY_STEPS), future: [] };
    state.setState({ ...AT_REST, ...(undo.length > 0 && history) });
    return true;
  }

  return {
    ...options,
    state,
    shapes,
    magnets,
    faultIn,
    commit,
    selection: () => shapes().find((shape) => isSameShape(shape, state.getState().selected)),
    setDraft: (points) =>
      state.setState(({ tool, drafts }) => ({ drafts: { ...drafts, [tool]: points }, undoneDrafts: [], fault: null })),
    reshape: (changed) => {
      const fault = faultIn(changed);
      state.setState({ fault });
      return !fault && commit(changed.map(reshaping));
    },
  };
}
