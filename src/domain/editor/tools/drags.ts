import type { Point } from '@domaplan/records';
import { dequal } from 'dequal';

import { add, distance, dot, nearestOnSegment, scaled, subtract } from '@/domain/geometry';
import { clamp } from '@/domain/plan/camera';
import type { Change } from '@/domain/records/change';

import { locate } from '../locate';
import { moveCorner, moveShape } from '../reshape';
import { reshaping, rounded, type Shape, TREE_RADIUS } from '../shapes';
import { snapPoint, snapValue, toStep } from '../snap';
import { moveWall, outwardOf, type Wall } from '../walls';
import type { Workbench } from '../workbench';
import type { Drag, Touch } from './tool';

/** Devices are not held to the grid. */
const DEVICE_STEP = 0.05;

/** Shows the changes for each place of the cursor, and saves the last ones. */
export function changingDrag(
  bench: Workbench,
  cursorAt: (touch: Touch) => Point,
  edit: (cursor: Point) => Change,
): Drag {
  return {
    move: (touch) => {
      const cursor = cursorAt(touch);
      if (!dequal(cursor, bench.state.getState().cursor)) bench.state.setState({ cursor, preview: [edit(cursor)] });
    },
    drop: () => bench.commit(bench.state.getState().preview),
  };
}

function reshapingDrag(bench: Workbench, cursorAt: (touch: Touch) => Point, edit: (cursor: Point) => Shape[]): Drag {
  let changed: Shape[] = [];
  return {
    move: (touch) => {
      const cursor = cursorAt(touch);
      if (dequal(cursor, bench.state.getState().cursor)) return;
      changed = edit(cursor);
      bench.state.setState({ cursor, corner: null });
      bench.state.setState({ preview: changed.map(reshaping), fault: bench.faultIn(changed) });
    },
    drop: () => bench.reshape(changed),
  };
}

/** Where a point is after moving as the finger has, so that nothing jumps under it. */
function carried(point: Point, from: Touch, to: Touch): Point {
  return add(point, subtract(to.point, from.point));
}

export function cornerDrag(bench: Workbench, shape: Shape, corner: Point, from: Touch): Drag {
  const { corners, walls } = bench.magnets(corner);
  return reshapingDrag(
    bench,
    (touch) => snapPoint(carried(corner, from, touch), { corners, walls }, touch.scale),
    (cursor) => moveCorner(bench.view(), shape, corner, cursor),
  );
}

export function wallDrag(bench: Workbench, wall: Wall, from: Touch): Drag {
  const outward = outwardOf(wall);
  const grip = nearestOnSegment(wall, from.point);
  // A slanting wall has no grid line to land on, so its steps count from where it stands.
  const origin = outward.x * outward.y === 0 ? dot(grip, outward) : 0;
  const placeOf = (point: Point): number => origin + dot(subtract(point, grip), outward);
  const marks = bench.magnets().corners.map(placeOf);
  return reshapingDrag(
    bench,
    (touch) => add(grip, scaled(outward, snapValue(placeOf(carried(grip, from, touch)), marks, touch.scale) - origin)),
    (cursor) => moveWall(bench.view(), wall, placeOf(cursor) - origin),
  );
}

/** The corner nearest to the finger does the snapping. */
export function shapeDrag(bench: Workbench, shape: Shape, from: Touch): Drag {
  const lead = shape.points.reduce((a, b) => (distance(b, from.point) < distance(a, from.point) ? b : a));
  const own = new Set(shape.points);
  const { corners, walls } = bench.magnets();
  const others = { corners: corners.filter((each) => !own.has(each)), walls: walls.filter(({ to }) => !own.has(to)) };
  return reshapingDrag(
    bench,
    (touch) => snapPoint(carried(lead, from, touch), others, touch.scale),
    (cursor) => moveShape(bench.view(), shape, subtract(cursor, lead)),
  );
}

/** The point of a tree's crown, to the right of its trunk, for a finger at this distance. */
export function rimFor(centre: Point, { point }: Touch): Point {
  const radius = clamp(toStep(distance(centre, point), TREE_RADIUS.step), TREE_RADIUS.min, TREE_RADIUS.max);
  return { x: centre.x + radius, y: centre.y };
}

export function radiusTo(centre: Point, rim: Point): number {
  return toStep(rim.x - centre.x, TREE_RADIUS.step);
}

export function crownDrag(bench: Workbench, tree: Shape, centre: Point): Drag {
  return changingDrag(
    bench,
    (touch) => rimFor(centre, touch),
    (rim) => reshaping({ ...tree, radius: radiusTo(centre, rim) }),
  );
}

export function deviceDrag(bench: Workbench, id: string, grip?: { position: Point; from: Touch }): Drag {
  bench.state.setState({ selected: { kind: 'device', id } });
  return changingDrag(
    bench,
    (touch) => {
      const { x, y } = grip ? carried(grip.position, grip.from, touch) : touch.point;
      return rounded({ x: toStep(x, DEVICE_STEP), y: toStep(y, DEVICE_STEP) });
    },
    (cursor) => ({ type: 'device', id, fields: locate(bench.view(), bench.state.getState().floorId, cursor) }),
  );
}

export function markerDrag(bench: Workbench, device: Shape | undefined, from: Touch): Drag | null {
  const position = device?.points[0];
  return position ? deviceDrag(bench, device.id, { position, from }) : null;
}
