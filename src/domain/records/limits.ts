import { jsonBytes, LIMITS, type Point } from '@domaplan/records';

import type { RefusalReason } from './change';
import type { HomeView } from './home-view';
import { nameProblem } from './name';

const POINT_FIELDS = ['landOutline', 'houseOutline', 'outline', 'polygon', 'points', 'position'];

function isWithinReach({ x, y }: Point): boolean {
  return Math.abs(x) <= LIMITS.coordinateMetres && Math.abs(y) <= LIMITS.coordinateMetres;
}

/** Checks the fields that an edit sets, and the size of the record that results. */
export function recordProblem(fields: Record<string, unknown>, whole: unknown): RefusalReason | null {
  for (const field of POINT_FIELDS) {
    const points = [fields[field] ?? []].flat() as Point[];
    if (points.length > LIMITS.pointsPerShape) return 'tooManyShapePoints';
    if (!points.every(isWithinReach)) return 'tooFar';
  }
  const problem = typeof fields.name === 'string' ? nameProblem(fields.name) : null;
  return problem ?? (jsonBytes(whole) > LIMITS.recordBytes ? 'tooLarge' : null);
}

function countPoints({ property, floors, rooms, zones, features }: HomeView): number {
  return [
    property?.landOutline,
    property?.houseOutline,
    ...floors.map((floor) => floor.outline),
    ...[...rooms, ...zones].map((area) => area.polygon),
    ...features.map((feature) => feature.points),
  ].reduce((sum, points) => sum + (points?.length ?? 0), 0);
}

const TOTALS: { reason: RefusalReason; limit: number; count: (view: HomeView) => number }[] = [
  { reason: 'tooManyDevices', limit: LIMITS.devices, count: (view) => view.devices.length },
  {
    reason: 'tooManyShapes',
    limit: LIMITS.shapes,
    count: (view) => view.rooms.length + view.zones.length + view.features.length,
  },
  { reason: 'tooManyPoints', limit: LIMITS.pointsPerProperty, count: countPoints },
  { reason: 'tooManyRecords', limit: LIMITS.liveRecords, count: (view) => view.recordCount },
];

/** Only growth is refused, so a home that sync took past a limit can still be edited. */
export function growthProblem(before: HomeView, after: HomeView): RefusalReason | null {
  return TOTALS.find(({ limit, count }) => count(after) > limit && count(after) > count(before))?.reason ?? null;
}
