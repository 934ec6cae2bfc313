import type { Point } from '@domaplan/records';

import { containsPoint } from '@/domain/geometry';
import { glowsOf, type Lamp } from '@/domain/plan/glow';
import type { Occupancy } from '@/domain/plan/markers';
import type { Ring } from '@/domain/plan/scene';
import { surveyOf } from '@/domain/plan/survey';

import type { Lighting } from './paint/effects';
import { type PlanSource, type Reader, readerByGroup } from './reader';

/** What the devices of one room or zone do to the ground around them. */
export type Effects = { lightings: Lighting[]; sprays: Point[] };

/** A lamp that no room holds in lights about this much. */
const OPEN_SQUARE_METRES = 20;

function lightingOf(lamps: readonly Lamp[], walls: Ring | null, squareMetres = OPEN_SQUARE_METRES): Lighting[] {
  return lamps.length > 0 ? [{ walls, glows: glowsOf(lamps, squareMetres) }] : [];
}

function effectsOf({ area, devices }: Occupancy, { scene, liveOf, drafting }: PlanSource): Effects {
  const lamps: Lamp[] = [];
  const sprays: Point[] = [];
  for (const { id, kind, position } of drafting ? [] : devices) {
    const { status, values } = liveOf(id);
    if (status !== 'online' || !values.on) continue;
    if (kind === 'irrigation') sprays.push(position);
    if (kind === 'light') lamps.push({ x: position.x, y: position.y, values });
  }
  if (area && !('type' in area)) {
    return { sprays, lightings: lightingOf(lamps, area.polygon, surveyOf(area.polygon).squareMetres) };
  }
  const indoors = lamps.filter((lamp) => containsPoint(scene.outline, lamp));
  const outdoors = lamps.filter((lamp) => !containsPoint(scene.outline, lamp));
  return { sprays, lightings: [...lightingOf(indoors, scene.outline), ...lightingOf(outdoors, null)] };
}

/** A change costs only the room that it happens in. */
export function effectsReader(source: PlanSource): Reader<readonly Effects[]> {
  return readerByGroup(
    source.occupancies,
    ({ devices }) => devices,
    (occupancy) => effectsOf(occupancy, source),
  );
}
