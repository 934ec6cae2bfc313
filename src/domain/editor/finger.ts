import { isDrawnKind, removal, type ShapeRef } from './shapes';
import { AT_REST, draftOf, type EditorState } from './state';
import { deviceTool, placeTool } from './tools/device-tool';
import { deviceDrag } from './tools/drags';
import { drawingTool } from './tools/drawing-tool';
import { cornerAt, shapeAt } from './tools/hit';
import { reshapeTool, selectTool } from './tools/select-tool';
import type { Drag, Tool, Touch } from './tools/tool';
import { treeTool } from './tools/tree-tool';
import type { Workbench } from './workbench';

/** One finger or a mouse button, from its press to its release. */
export type Finger = {
  press: (touch: Touch) => void;
  /** It has stayed in place long enough for a long press. */
  hold: () => void;
  /** It has left the place where it pressed. False when it holds nothing, and so pans the view. */
  move: (touch: Touch) => boolean;
  release: () => void;
  /** A second finger or the system took over: all that this one did is forgotten. */
  cancel: () => void;
  /** It arrives from outside the plan with a device. */
  bring: (deviceId: string) => void;
};

type Phase = { name: 'up' } | { name: 'down'; at: Touch } | { name: 'panning' } | { name: 'dragging'; drag: Drag };

const TOOLS = { select: selectTool, reshape: reshapeTool, tree: treeTool, device: deviceTool, place: placeTool };

function toolOf(bench: Workbench): Tool {
  const { tool } = bench.state.getState();
  return isDrawnKind(tool) ? drawingTool(bench, tool) : TOOLS[tool](bench);
}

export function createFinger(bench: Workbench, remove: (shape: ShapeRef) => void): Finger {
  const { state } = bench;
  let phase: Phase = { name: 'up' };
  let before: EditorState = state.getState();

  function begin(next: () => Phase): void {
    before = state.getState();
    phase = next();
  }

  return {
    press: (at) => begin(() => ({ name: 'down', at })),
    bring: (deviceId) => begin(() => ({ name: 'dragging', drag: deviceDrag(bench, deviceId) })),
    hold: () => {
      if (phase.name !== 'down' || cornerAt(draftOf(before), phase.at)) return;
      const { at } = phase;
      const drag = toolOf(bench).aim?.();
      if (drag) {
        phase = { name: 'dragging', drag };
        drag.move(at);
      } else if (before.tool !== 'reshape' && before.tool !== 'place') {
        // Deleting waits for the release, so that a thumb may rest before it drags.
        state.setState({ doomed: shapeAt(bench.shapes().filter(removal), at) ?? null });
      }
    },
    move: (touch) => {
      if (phase.name === 'down') {
        const drag = toolOf(bench).grab(phase.at);
        state.setState({ doomed: null });
        phase = drag ? { name: 'dragging', drag } : { name: 'panning' };
      }
      if (phase.name === 'dragging') phase.drag.move(touch);
      return phase.name !== 'panning';
    },
    release: () => {
      const last = phase;
      const { doomed } = state.getState();
      phase = { name: 'up' };
      if (last.name === 'dragging') last.drag.drop();
      else if (doomed) remove(doomed);
      else if (last.name === 'down') {
        state.setState({ fault: null });
        toolOf(bench).tap(last.at);
      }
      state.setState({ preview: AT_REST.preview, cursor: null, doomed: null });
    },
    cancel: () => {
      if (phase.name !== 'up')
        state.setState({ ...before, past: state.getState().past, future: state.getState().future });
      phase = { name: 'up' };
    },
  };
}
