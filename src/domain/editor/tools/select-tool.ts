import { boundsOf, nearestOnSegment } from '@/domain/geometry';

import { addCorner } from '../reshape';
import { isClosed, isDrawnKind, rounded, type Shape } from '../shapes';
import { toStep } from '../snap';
import type { Workbench } from '../workbench';
import { cornerDrag, crownDrag, markerDrag, shapeDrag, wallDrag } from './drags';
import { cornerAt, covers, deviceAt, distanceFromCentre, shapeAt, wallAt } from './hit';
import { type Drag, REACH, type Tool, type Touch } from './tool';

/** Inside a shape that is small on the screen, its handles leave a middle to drag it by. */
function reachOn(shape: Shape, touch: Touch, reach: number): number {
  if (!isClosed(shape.kind) || !covers(shape, touch)) return reach;
  const { minX, minY, maxX, maxY } = boundsOf(shape.points);
  return Math.min(reach, (Math.min(maxX - minX, maxY - minY) * touch.scale) / 3);
}

function grabHandle(bench: Workbench, shape: Shape, touch: Touch): Drag | null {
  const [centre] = shape.points;
  if (centre && shape.radius !== undefined) {
    const fromRim = Math.abs(distanceFromCentre(shape, touch.point) - shape.radius);
    return fromRim < Math.min(REACH.wall / touch.scale, shape.radius / 2) ? crownDrag(bench, shape, centre) : null;
  }
  if (!isDrawnKind(shape.kind)) return null;
  const corner = cornerAt(shape.points, touch, reachOn(shape, touch, REACH.handle));
  if (corner) return cornerDrag(bench, shape, corner, touch);
  // A fence is all wall, and is dragged whole.
  const wall = wallAt(shape, touch, reachOn(shape, touch, REACH.wall));
  if (!wall) return null;
  return shape.kind === 'fence' ? shapeDrag(bench, shape, touch) : wallDrag(bench, wall, touch);
}

/** A tap chooses a corner of the selected shape, or adds one on its wall. Says whether it did either. */
function tapHandle(bench: Workbench, touch: Touch): boolean {
  const shape = bench.selection();
  if (!shape || !isDrawnKind(shape.kind)) return false;
  let corner = cornerAt(shape.points, touch);
  const wall = corner ? undefined : wallAt(shape, touch, REACH.line);
  if (wall) {
    corner = rounded(nearestOnSegment(wall, { x: toStep(touch.point.x), y: toStep(touch.point.y) }));
    if (!bench.reshape(addCorner(bench.view(), shape, corner))) return true;
  }
  bench.state.setState({ corner: corner ?? null });
  return corner !== undefined;
}

/** Changes the selected shape, and selects no other. */
export function reshapeTool(bench: Workbench): Tool {
  return {
    tap: (touch) => void tapHandle(bench, touch),
    grab: (touch) => {
      const shape = bench.selection();
      if (!shape) return null;
      return grabHandle(bench, shape, touch) ?? (covers(shape, touch) ? shapeDrag(bench, shape, touch) : null);
    },
  };
}

/** Only a device moves without being selected first, so that one finger can pan from almost anywhere. */
export function selectTool(bench: Workbench): Tool {
  return {
    tap: (touch) => {
      if (tapHandle(bench, touch)) return;
      const shape = shapeAt(bench.shapes(), touch);
      // Bare land is where a finger goes to let go of something.
      const letsGo = !shape || (shape.kind === 'land' && bench.selection() !== undefined);
      bench.state.setState({ selected: letsGo ? null : { kind: shape.kind, id: shape.id }, corner: null });
    },
    grab: (touch) => markerDrag(bench, deviceAt(bench.shapes(), touch), touch) ?? reshapeTool(bench).grab(touch),
  };
}
