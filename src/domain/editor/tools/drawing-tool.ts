import type { Point } from '@domaplan/records';

import { isSamePoint } from '@/domain/geometry';

import { type DrawnKind, reshaping, shapeProblem, withPoints } from '../shapes';
import { snapPoint } from '../snap';
import { draftOf } from '../state';
import type { Workbench } from '../workbench';
import { cornerAt } from './hit';
import { type Drag, REACH, type Tool, type Touch } from './tool';

export function rectangleBetween(a: Point, b: Point): Point[] {
  return [a, { x: b.x, y: a.y }, b, { x: a.x, y: b.y }];
}

/** Saves the drawing, or asks for its name. One that is not valid stays, with its fault marked. */
export function finishDrawing(bench: Workbench, kind: DrawnKind): boolean {
  const { state } = bench;
  const propertyId = bench.view().property?.id ?? '';
  const id = kind === 'outline' ? state.getState().floorId : propertyId;
  const shape = withPoints({ kind, id, points: [] }, draftOf(state.getState()));
  const problem = shapeProblem(shape);
  if (problem) {
    state.setState({ fault: { ...problem, shape: kind } });
    return false;
  }
  if (kind === 'room' || kind === 'zone') {
    bench.setDraft(shape.points);
    state.setState({ isNaming: true });
    return false;
  }
  const isSaved = bench.commit([
    kind === 'fence'
      ? { type: 'feature', id: bench.newId(), fields: { propertyId, kind, points: [...shape.points], radius: null } }
      : reshaping(shape),
  ]);
  if (isSaved) bench.setDraft([]);
  if (isSaved && kind !== 'fence') state.setState({ tool: bench.restingTool, selected: { kind, id } });
  return isSaved;
}

/** Taps add corners. The first drag draws a whole rectangle, or a straight fence; later ones move a corner or pan. */
export function drawingTool(bench: Workbench, kind: DrawnKind): Tool {
  const draft = draftOf(bench.state.getState());

  function snapper(own: readonly Point[]): (touch: Touch) => Point {
    const { corners, walls } = bench.magnets();
    const magnets = { corners: [...own, ...corners], walls };
    return ({ point, scale }) => snapPoint(point, magnets, scale);
  }

  function draftDrag(
    snap: (touch: Touch) => Point,
    draftAt: (cursor: Point) => Point[],
    drop: (cursor: Point) => void,
  ): Drag {
    let last: Point | undefined;
    return {
      move: (touch) => {
        const cursor = snap(touch);
        if (last && isSamePoint(last, cursor)) return;
        last = cursor;
        bench.setDraft(draftAt(cursor));
        bench.state.setState({ cursor });
      },
      drop: () => last && drop(last),
    };
  }

  function place(point: Point): void {
    const isAtEnd = (end: Point | undefined): boolean => end !== undefined && isSamePoint(end, point);
    const isLast = isAtEnd(draft.at(-1));
    const closes = isAtEnd(draft[0]);
    const loops = closes && kind === 'fence' && draft.length > 2;
    bench.setDraft(isLast || (closes && !loops) ? draft : [...draft, point]);
    if (draft.length > 1 && (isLast || closes)) finishDrawing(bench, kind);
  }

  return {
    tap: (touch) => {
      const start = draft.length > 2 ? cornerAt(draft.slice(0, 1), touch, REACH.wall) : undefined;
      place(start ?? snapper(draft)(touch));
    },
    aim: () => (draft.length > 0 ? draftDrag(snapper(draft), (cursor) => [...draft, cursor], place) : null),
    grab: (touch) => {
      const corner = cornerAt(draft, touch);
      if (corner) {
        const movedTo = (cursor: Point): Point[] => draft.map((point) => (point === corner ? cursor : point));
        return draftDrag(snapper(draft.filter((point) => point !== corner)), movedTo, () => undefined);
      }
      if (draft.length > 0) return null;
      const snap = snapper([]);
      const start = snap(touch);
      if (kind === 'fence') {
        return draftDrag(
          snap,
          (cursor) => (isSamePoint(start, cursor) ? [start] : [start, cursor]),
          () => undefined,
        );
      }
      return draftDrag(
        snap,
        (cursor) => rectangleBetween(start, cursor),
        (cursor) => {
          // A tap that slipped is still a tap, and a flat rectangle is a first wall.
          if (start.x !== cursor.x && start.y !== cursor.y) finishDrawing(bench, kind);
          else bench.setDraft(isSamePoint(start, cursor) ? [start] : [start, cursor]);
        },
      );
    },
  };
}
