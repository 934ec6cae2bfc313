import { AT_REST, draftOf, type EditorState } from './state';
import type { Workbench } from './workbench';

export function canUndo(state: EditorState): boolean {
  return draftOf(state).length > 0 || state.past.length > 0;
}

export function canRedo({ undoneDrafts, future }: EditorState): boolean {
  return undoneDrafts.length > 0 || future.length > 0;
}

/** A step that is refused, say because another phone deleted its room, is dropped so as not to block the rest. */
function travel({ state, apply, view }: Workbench, from: 'past' | 'future', to: 'past' | 'future'): void {
  const current = state.getState();
  const step = current[from].at(-1);
  if (!step) return;
  const changes = apply(step.changes);
  state.setState({
    ...AT_REST,
    ...(view().floors.some(({ id }) => id === step.floorId) && { floorId: step.floorId }),
    ...(changes && { [to]: [...current[to], { ...step, changes }] }),
    [from]: current[from].slice(0, -1),
  });
}

/** Takes back the last saved edit, whatever is being drawn. */
export function undoEdit(bench: Workbench): void {
  travel(bench, 'past', 'future');
}

/** Takes back the last corner of the drawing, or else the last saved edit. */
export function undo(bench: Workbench): void {
  const { undoneDrafts } = bench.state.getState();
  const draft = draftOf(bench.state.getState());
  if (draft.length === 0) return undoEdit(bench);
  bench.setDraft(draft.slice(0, -1));
  bench.state.setState({ undoneDrafts: [...undoneDrafts, draft], future: [] });
}

export function redo(bench: Workbench): void {
  const { undoneDrafts, future } = bench.state.getState();
  const draft = undoneDrafts.at(-1);
  if (!draft || future.length > 0) return travel(bench, 'future', 'past');
  bench.setDraft(draft);
  bench.state.setState({ undoneDrafts: undoneDrafts.slice(0, -1) });
}
