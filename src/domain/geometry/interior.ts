import type { Point } from '@domaplan/records';
import polylabel from 'polylabel';

import { boundsOf } from './bounds';
import { containsPoint, distanceToEdges, edgesOf, polygonArea } from './polygon';
import { distance } from './vector';

const LABEL_PRECISION = 0.01;
const LEAST_SPOTS = 200;
const MOST_SAMPLES = 40_000;
/** A marker needs less room from a wall than from another marker. */
const WALL_WEIGHT = 2;

/** The point inside the polygon that is farthest from its edges. */
export function labelPoint(polygon: readonly Point[]): Point {
  const { minX, minY, maxX, maxY } = boundsOf(polygon);
  const precision = Math.min(maxX - minX, maxY - minY) * LABEL_PRECISION;
  if (precision === 0) return { x: minX, y: minY };
  const [x = minX, y = minY] = polylabel([polygon.map((point) => [point.x, point.y])], precision);
  return { x, y };
}

function spotsInside(polygon: readonly Point[], wanted: number): Point[] {
  const { minX, minY, maxX, maxY } = boundsOf(polygon);
  const step = Math.sqrt(Math.max(polygonArea(polygon) / wanted, ((maxX - minX) * (maxY - minY)) / MOST_SAMPLES));
  const spots = [labelPoint(polygon)];
  if (step === 0) return spots;
  for (let y = minY + step / 2; y < maxY; y += step) {
    for (let x = minX + step / 2; x < maxX; x += step) {
      if (containsPoint(polygon, { x, y })) spots.push({ x, y });
    }
  }
  return spots;
}

/** `count` points inside the polygon, each as far as can be from its walls, from `taken` and from the others. */
export function spreadInside(polygon: readonly Point[], count: number, taken: readonly Point[]): Point[] {
  const edges = edgesOf(polygon);
  const spots = spotsInside(polygon, Math.max(LEAST_SPOTS, 4 * (count + taken.length))).map((point) => ({
    point,
    room: WALL_WEIGHT * distanceToEdges(edges, point),
  }));
  const occupy = (point: Point): Point => {
    for (const spot of spots) spot.room = Math.min(spot.room, distance(spot.point, point));
    return point;
  };
  taken.forEach(occupy);
  return Array.from({ length: count }, () =>
    occupy(spots.reduce((best, spot) => (spot.room > best.room ? spot : best)).point),
  );
}
