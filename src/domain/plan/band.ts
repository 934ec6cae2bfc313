import type { Point } from '@domaplan/records';

export type Line = { points: readonly Point[]; isClosed: boolean };

/** A sharp corner's point is cut short at this many half widths. */
const LONGEST_MITRE = 2.5;

function normalOf(from: Point, to: Point): Point {
  const length = Math.hypot(to.x - from.x, to.y - from.y);
  return { x: (from.y - to.y) / length, y: (to.x - from.x) / length };
}

function stripAlong({ points, isClosed }: Line, halfWidth: number): Point[] {
  const corners = points.filter((point, at) => {
    const next = points[at + 1] ?? (isClosed ? points[0] : undefined);
    return point.x !== next?.x || point.y !== next.y;
  });
  if (corners.length < 2) return [];
  const strip: Point[] = [];
  corners.forEach((corner, at) => {
    const before = corners[at - 1] ?? (isClosed ? corners.at(-1) : undefined);
    const after = corners[at + 1] ?? (isClosed ? corners[0] : undefined);
    const incoming = before ? normalOf(before, corner) : normalOf(corner, after ?? corner);
    const outgoing = after ? normalOf(corner, after) : incoming;
    const straightness = 1 + incoming.x * outgoing.x + incoming.y * outgoing.y;
    const reach = halfWidth / Math.max(straightness, 2 / LONGEST_MITRE ** 2);
    const x = (incoming.x + outgoing.x) * reach;
    const y = (incoming.y + outgoing.y) * reach;
    strip.push({ x: corner.x + x, y: corner.y + y }, { x: corner.x - x, y: corner.y - y });
  });
  if (isClosed) strip.push(...strip.slice(0, 2));
  return strip;
}

/**
 * Thick, mitred lines as one triangle strip, whose points alternate between the two edges. The GPU draws it in one
 * call, where Skia would cut each stroked path into triangles again for every frame.
 */
export function bandAlong(lines: readonly Line[], width: number): Point[] {
  return lines.flatMap((line) => {
    const strip = stripAlong(line, width / 2);
    // A doubled point at each end leads on to the next line through triangles of no area.
    return [...strip.slice(0, 1), ...strip, ...strip.slice(-1)];
  });
}
