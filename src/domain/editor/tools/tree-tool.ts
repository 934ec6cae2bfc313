import type { Point } from '@domaplan/records';

import type { Change } from '@/domain/records/change';

import { TREE_RADIUS } from '../shapes';
import { toStep } from '../snap';
import type { Workbench } from '../workbench';
import { changingDrag, radiusTo, rimFor } from './drags';
import { cornerAt } from './hit';
import { reshapeTool } from './select-tool';
import { REACH, type Tool, type Touch } from './tool';

function trunkAt({ point }: Touch): Point {
  return { x: toStep(point.x), y: toStep(point.y) };
}

/** A tap plants a tree as large as the last one, and a drag draws its crown. */
export function treeTool(bench: Workbench): Tool {
  function seedling(trunk: Point): (radius: number) => Change {
    const id = bench.newId();
    const propertyId = bench.view().property?.id ?? '';
    bench.state.setState({ selected: { kind: 'tree', id } });
    return (radius) => ({ type: 'feature', id, fields: { propertyId, kind: 'tree', points: [trunk], radius } });
  }

  return {
    tap: (touch) => {
      const tree = bench.shapes().find(({ kind, points }) => kind === 'tree' && cornerAt(points, touch, REACH.line));
      if (tree) return bench.state.setState({ selected: { kind: 'tree', id: tree.id } });
      const radius = bench.selection()?.radius ?? TREE_RADIUS.usual;
      bench.commit([seedling(trunkAt(touch))(radius)]);
    },
    grab: (touch) => {
      const held = reshapeTool(bench).grab(touch);
      if (held) return held;
      const trunk = trunkAt(touch);
      const grown = seedling(trunk);
      return changingDrag(
        bench,
        (to) => rimFor(trunk, to),
        (rim) => grown(radiusTo(trunk, rim)),
      );
    },
  };
}
