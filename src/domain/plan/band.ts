import type { Point } from '@domaplan/records';

import { signedArea } from '@/domain/geometry';

export type Line = { points: readonly Point[]; isClosed: boolean };

/** A sharp corner's point is cut short at this many half widths. */
const LONGEST_MITRE = 2.5;
const PLEAT_RADIANS = 0.3;

function normalOf(from: Point, to: Point): Point {
  const length = Math.hypot(to.x - from.x, to.y - from.y);
  return { x: (from.y - to.y) / length, y: (to.x - from.x) / length };
}

/** A corner with the normals of the two sides that meet in it. */
type Bend = { corner: Point; incoming: Point; outgoing: Point };

function bendsOf({ points, isClosed }: Line): Bend[] {
  const corners = points.filter((point, at) => {
    const next = points[at + 1] ?? (isClosed ? points[0] : undefined);
    return point.x !== next?.x || point.y !== next.y;
  });
  if (corners.length < 2) return [];
  return corners.map((corner, at) => {
    const before = corners[at - 1] ?? (isClosed ? corners.at(-1) : undefined);
    const after = corners[at + 1] ?? (isClosed ? corners[0] : undefined);
    const incoming = before ? normalOf(before, corner) : normalOf(corner, after ?? corner);
    return { corner, incoming, outgoing: after ? normalOf(corner, after) : incoming };
  });
}

function mitreOf({ corner, incoming, outgoing }: Bend, offset: number): Point {
  const straightness = 1 + incoming.x * outgoing.x + incoming.y * outgoing.y;
  const reach = offset / Math.max(straightness, 2 / LONGEST_MITRE ** 2);
  return { x: corner.x + (incoming.x + outgoing.x) * reach, y: corner.y + (incoming.y + outgoing.y) * reach };
}

function stripAlong(line: Line, halfWidth: number): Point[] {
  const strip = bendsOf(line).flatMap((bend) => [mitreOf(bend, halfWidth), mitreOf(bend, -halfWidth)]);
  return line.isClosed ? [...strip, ...strip.slice(0, 2)] : strip;
}

/** What lies within `width` outside a ring, as a triangle strip whose points alternate between the ring and the hem. */
export function skirtAround(ring: readonly Point[], width: number): Point[] {
  // This way round, the normals point outwards.
  const points = signedArea(ring) > 0 ? [...ring].reverse() : ring;
  const strip = bendsOf({ points, isClosed: true }).flatMap((bend) => {
    const { corner, incoming: a, outgoing: b } = bend;
    const turn = Math.atan2(a.x * b.y - a.y * b.x, a.x * b.x + a.y * b.y);
    if (turn >= 0) return [corner, mitreOf(bend, width)];
    const pleats = Math.ceil(-turn / PLEAT_RADIANS);
    return Array.from({ length: pleats + 1 }, (_, at) => Math.atan2(a.y, a.x) + (turn * at) / pleats).flatMap(
      (angle) => [corner, { x: corner.x + width * Math.cos(angle), y: corner.y + width * Math.sin(angle) }],
    );
  });
  return [...strip, ...strip.slice(0, 2)];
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
