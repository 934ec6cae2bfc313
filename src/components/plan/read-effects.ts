import type { Point } from '@domaplan/records';
import { dequal } from 'dequal';

import { containsPoint } from '@/domain/geometry';
import { glowsOf, type Lamp } from '@/domain/plan/glow';
import type { Occupancy } from '@/domain/plan/markers';
import type { Ring } from '@/domain/plan/scene';
import { surveyOf } from '@/domain/plan/survey';

import type { Lighting } from './paint/effects';
import type { PlanSource } from './read-marks';

/** What the devices of one room or zone do to the ground around them. */
export type Effects = { lightings: Lighting[]; sprays: Point[] };

export type EffectsReader = {
  /** Notes that a device changed, and says whether it is on this plan. */
  touch(deviceId: string): boolean;
  /** The same list until something in it changes. */
  read(): readonly Effects[];
};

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
export function effectsReader(source: PlanSource): EffectsReader {
  const placeOf = new Map<string, number>();
  source.occupancies.forEach(({ devices }, at) => devices.forEach(({ id }) => placeOf.set(id, at)));
  const touched = new Set<number>();
  let all = source.occupancies.map((occupancy) => effectsOf(occupancy, source));
  return {
    touch: (deviceId) => {
      const at = placeOf.get(deviceId);
      if (at !== undefined) touched.add(at);
      return at !== undefined;
    },
    read: () => {
      const next = source.occupancies.map((occupancy, at) => {
        const known = all[at];
        if (known && !touched.has(at)) return known;
        const fresh = effectsOf(occupancy, source);
        return known && dequal(known, fresh) ? known : fresh;
      });
      touched.clear();
      if (next.some((effects, at) => effects !== all[at])) all = next;
      return all;
    },
  };
}
