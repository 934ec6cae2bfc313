import type { Point } from '@domaplan/records';

export const DIAL = { size: 296, height: 256, radius: 126, thickness: 26 };

const CENTRE = DIAL.size / 2;
/** Three quarters of a turn, open at the foot. */
const SWEEP = 1.5 * Math.PI;
const GRIP = 30;

export function dialPoint(share: number, radius: number): Point {
  'worklet';
  const fromTop = (share - 0.5) * SWEEP;
  return { x: CENTRE + radius * Math.sin(fromTop), y: CENTRE - radius * Math.cos(fromTop) };
}

/** Below 0 and above 1 in the gap at the foot. */
export function dialShare({ x, y }: Point): number {
  return 0.5 + Math.atan2(x - CENTRE, CENTRE - y) / SWEEP;
}

/** A finger that runs off one end stays there, and does not come back in at the other. */
export function followDial(point: Point, before: number): number {
  const share = dialShare(point);
  return Math.abs(share - before) > 0.6 ? before : share;
}

export function isOnRing(point: Point): boolean {
  const isNear = Math.abs(Math.hypot(point.x - CENTRE, point.y - CENTRE) - DIAL.radius) <= GRIP;
  return isNear && Math.abs(dialShare(point) - 0.5) <= 0.54;
}
