import type { Point } from '@domaplan/records';

import type { DeviceValues } from '@/domain/devices/capabilities';
import { containsPoint } from '@/domain/geometry';
import { type ComputeGlows, prepareGlows } from '@/domain/plan/glow';
import type { Occupancy } from '@/domain/plan/markers';
import type { PlacedDevice, Ring } from '@/domain/plan/scene';
import { surveyOf } from '@/domain/plan/survey';

import type { Lighting } from './paint/effects';
import { type PlanSource, type Reader, readerByGroup } from './reader';

/** The glows and irrigation sprays of one room or zone. */
export type Effects = { lightings: Lighting[]; sprays: Point[] };

/** Lamps whose glows are clipped to `walls`, or are unclipped where `walls` is null. */
type LampGroup = { walls: Ring | null; computeGlows: ComputeGlows };

type EffectSources = { devices: readonly PlacedDevice[]; lampGroups: LampGroup[] };

/** The room area that is assumed for a lamp outside every room. */
const DEFAULT_SQUARE_METRES = 20;

function groupLamps({ area, devices }: Occupancy, outline: Ring): LampGroup[] {
  const lamps = devices.filter(({ kind }) => kind === 'light');
  if (area && !('type' in area)) {
    return [{ walls: area.polygon, computeGlows: prepareGlows(lamps, surveyOf(area.polygon).squareMetres) }];
  }
  const indoorLamps = lamps.filter(({ position }) => containsPoint(outline, position));
  const outdoorLamps = lamps.filter(({ position }) => !containsPoint(outline, position));
  return [
    { walls: outline, computeGlows: prepareGlows(indoorLamps, DEFAULT_SQUARE_METRES) },
    { walls: null, computeGlows: prepareGlows(outdoorLamps, DEFAULT_SQUARE_METRES) },
  ];
}

function computeEffects({ devices, lampGroups }: EffectSources, liveOf: PlanSource['liveOf']): Effects {
  const litValues = new Map<string, DeviceValues>();
  const sprays: Point[] = [];
  for (const { id, kind, position } of devices) {
    const { status, values } = liveOf(id);
    if (status !== 'online' || !values.on) continue;
    if (kind === 'irrigation') sprays.push(position);
    if (kind === 'light') litValues.set(id, values);
  }
  const lightings = lampGroups
    .map(({ walls, computeGlows }) => ({ walls, glows: computeGlows(litValues) }))
    .filter(({ glows }) => glows.length > 0);
  return { lightings, sprays };
}

/** A state change recomputes only the room or zone of its device. */
export function createEffectsReader({ scene, occupancies, liveOf, drafting }: PlanSource): Reader<readonly Effects[]> {
  const sources = (drafting ? [] : occupancies).map((occupancy) => ({
    devices: occupancy.devices,
    lampGroups: groupLamps(occupancy, scene.outline),
  }));
  return readerByGroup(
    sources,
    ({ devices }) => devices,
    (source) => computeEffects(source, liveOf),
  );
}
