import type { Point } from '@domaplan/records';

import type { PolygonProblem } from '@/domain/geometry';
import type { Change } from '@/domain/records/change';

import { type DrawnKind, isDrawnKind, type ShapeKind, type ShapeRef } from './shapes';

/** `reshape` and `place` are `select` and `device` held to the one thing that is selected. */
export type ToolName = ShapeKind | 'select' | 'reshape' | 'place';

export type Fault = PolygonProblem & { shape: ShapeKind };

export type Drafts = Partial<Record<DrawnKind, readonly Point[]>>;

/** One step of the history, and the floor on which it shows. */
export type Step = { changes: readonly Change[]; floorId: string };

export type EditorState = {
  floorId: string;
  tool: ToolName;
  selected: ShapeRef | null;
  /** The chosen corner of the selected shape. */
  corner: Point | null;
  /** Each drawing tool keeps its unfinished drawing. */
  drafts: Drafts;
  /** The drawing as it was before each undo. */
  undoneDrafts: readonly (readonly Point[])[];
  /** The drawing is complete, and waits for its name. */
  isNaming: boolean;
  /** What the drag under way would save. */
  preview: readonly Change[];
  /** The point that the finger is placing. */
  cursor: Point | null;
  /** What a long press will delete when the finger lifts. */
  doomed: ShapeRef | null;
  fault: Fault | null;
  past: readonly Step[];
  future: readonly Step[];
};

/** What lasts only until the next thing that the owner does. */
export const AT_REST = {
  corner: null,
  isNaming: false,
  preview: [],
  cursor: null,
  doomed: null,
  fault: null,
} satisfies Partial<EditorState>;

const NO_POINTS: readonly Point[] = [];

export function draftOf({ tool, drafts }: Pick<EditorState, 'tool' | 'drafts'>): readonly Point[] {
  return (isDrawnKind(tool) && drafts[tool]) || NO_POINTS;
}

/** Markers step aside while a shape is drawn or selected, since they would cover its corners. */
export function showsDevices({ tool, selected }: EditorState): boolean {
  return tool === 'device' || (selected ? selected.kind === 'device' : tool === 'select');
}
