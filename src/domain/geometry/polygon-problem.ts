import type { Point } from '@domaplan/records';
import RBush from 'rbush';
import { orient2d } from 'robust-predicates';

import { type Bounds, boundsOf } from './bounds';
import { edgesOf } from './polygon';
import { dot, isSamePoint, lineCrossing, type Segment, subtract } from './vector';

export type PolygonProblem = {
  kind: 'tooFewPoints' | 'noArea' | 'doublesBack' | 'touchesItself' | 'crossesItself';
  /** The place to mark, where the fault has one. */
  at: Point | null;
};

type Edge = Segment & Bounds & { index: number };

/** Exact, so that a point is on a line or beside it whatever the size of the numbers. */
function sideOf({ from, to }: Segment, point: Point): number {
  return Math.sign(orient2d(from.x, from.y, to.x, to.y, point.x, point.y));
}

function liesOn(edge: Edge, point: Point): boolean {
  const { x, y } = point;
  return x >= edge.minX && x <= edge.maxX && y >= edge.minY && y <= edge.maxY && sideOf(edge, point) === 0;
}

function straddles(a: Segment, b: Segment): boolean {
  return sideOf(a, b.from) * sideOf(a, b.to) < 0;
}

function meeting(a: Edge, b: Edge): PolygonProblem | null {
  if (straddles(a, b) && straddles(b, a)) return { kind: 'crossesItself', at: lineCrossing(a, b) ?? a.to };
  const at = [b.from, b.to].find((end) => liesOn(a, end)) ?? [a.from, a.to].find((end) => liesOn(b, end));
  return at ? { kind: 'touchesItself', at } : null;
}

function turnsBack(edge: Segment, next: Segment): boolean {
  return sideOf(edge, next.to) === 0 && dot(subtract(edge.to, edge.from), subtract(next.to, next.from)) < 0;
}

/** Null for a valid ring. A point may be repeated in a row, and the first may be repeated at the end. */
export function polygonProblem(points: readonly Point[]): PolygonProblem | null {
  if (!points.every(({ x, y }) => Number.isFinite(x) && Number.isFinite(y))) return { kind: 'noArea', at: null };
  const edges = edgesOf(points)
    .filter(({ from, to }) => !isSamePoint(from, to))
    .map((edge, index): Edge => ({ ...edge, ...boundsOf([edge.from, edge.to]), index }));
  const [first] = edges;
  if (!first || edges.length < 3) return { kind: 'tooFewPoints', at: null };
  if (edges.every(({ to }) => sideOf(first, to) === 0)) return { kind: 'noArea', at: first.to };

  const spike = edges.find((edge) => turnsBack(edge, edges[edge.index + 1] ?? first));
  if (spike) return { kind: 'doublesBack', at: spike.to };

  const nearby = new RBush<Edge>().load(edges);
  for (const edge of edges) {
    for (const other of nearby.search(edge)) {
      const apart = other.index - edge.index;
      const problem = apart > 1 && apart < edges.length - 1 ? meeting(edge, other) : null;
      if (problem) return problem;
    }
  }
  return null;
}
