import type { Point } from '@domaplan/records';

/** A finger on the plan: where, in metres, and how many screen points a metre takes. */
export type Touch = { point: Point; scale: number };

export type Drag = { move: (touch: Touch) => void; drop: () => void };

export type Tool = {
  tap: (touch: Touch) => void;
  /** Null where there is nothing to drag, so that the view pans. */
  grab: (touch: Touch) => Drag | null;
  /** A long press that places a point with care. */
  aim?: () => Drag | null;
};

/** How far from a thing a finger still takes it, in screen points. */
export const REACH = { handle: 22, wall: 16, line: 10 };
