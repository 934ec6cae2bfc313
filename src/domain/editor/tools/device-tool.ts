import type { HomeView } from '@/domain/records/home-view';

import type { ShapeRef } from '../shapes';
import type { Workbench } from '../workbench';
import { deviceDrag, markerDrag } from './drags';
import { deviceAt } from './hit';
import type { Tool } from './tool';

export function nextUnplaced(view: HomeView): ShapeRef | null {
  const device = view.devices.find(({ position }) => position === null);
  return device ? { kind: 'device', id: device.id } : null;
}

/** Puts the selected device where the finger taps or drags it. */
export function placeTool(bench: Workbench): Tool {
  return {
    tap: (touch) => {
      const { selected } = bench.state.getState();
      if (selected?.kind !== 'device') return;
      const drag = deviceDrag(bench, selected.id);
      drag.move(touch);
      drag.drop();
    },
    grab: (touch) => {
      const device = bench.selection();
      return markerDrag(bench, device && deviceAt([device], touch), touch);
    },
  };
}

/** Places the waiting devices one tap each, and moves those that are on the plan. */
export function deviceTool(bench: Workbench): Tool {
  return {
    tap: (touch) => {
      const isWaiting = bench.state.getState().selected !== null && !bench.selection();
      const marker = isWaiting ? undefined : deviceAt(bench.shapes(), touch);
      if (!marker) placeTool(bench).tap(touch);
      bench.state.setState({ selected: marker ? { kind: 'device', id: marker.id } : nextUnplaced(bench.view()) });
    },
    grab: (touch) => markerDrag(bench, deviceAt(bench.shapes(), touch), touch),
  };
}
