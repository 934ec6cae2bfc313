import type { Point } from '@domaplan/records';

import { type Bounds, boundsOf, labelPoint, polygonArea } from '@/domain/geometry';

type Survey = {
  bounds: Bounds;
  squareMetres: number;
  /** The point that is farthest from every wall. */
  heart: Point;
};

const surveys = new WeakMap<readonly Point[], Survey>();

/** A polygon's measures, taken once: every zoom step asks for them again. */
export function surveyOf(polygon: readonly Point[]): Survey {
  const known = surveys.get(polygon);
  if (known) return known;
  const survey = { bounds: boundsOf(polygon), squareMetres: polygonArea(polygon), heart: labelPoint(polygon) };
  surveys.set(polygon, survey);
  return survey;
}
