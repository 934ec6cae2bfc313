import type { Point } from '@domaplan/records';

import { describeDevice } from '@/components/devices/kinds';
import { type Face, faceOf, type Marks } from '@/components/plan/read-marks';
import type { Size } from '@/domain/plan/boxes';
import { type Camera, clamp, toScreen } from '@/domain/plan/camera';
import { MARKER_REACH } from '@/domain/plan/hit';
import type { Marker } from '@/domain/plan/markers';
import { i18n } from '@/lib/i18n';
import type { DeviceStates } from '@/stores/devices/device-states';

/** The accessibility element of a marker, in screen points. An off-screen marker's is clamped to the screen's edge. */
export type Target = Point & { key: string; label: string; marker: Marker };

type States = Pick<DeviceStates, 'get'>;

const MAX_NAMES_IN_LABEL = 5;
/** Focusing an off-screen target pans the view, which brings the next nearest markers within this limit. */
const MAX_OFFSCREEN_TARGETS = 24;
/** Markers within this vertical distance are ordered as one row. */
const ROW_METRES = 2;

/** A face keeps its identity until its marker, the marker's appearance or the language changes. */
const labelByFace = new WeakMap<Face, string>();

function formatLabel(marker: Marker, states: States): string {
  const { members } = marker;
  const [first, second] = members;
  if (first && !second) return `${first.name}, ${describeDevice(first, states.get(first.id)).summary}`;
  const names = members.slice(0, MAX_NAMES_IN_LABEL).map(({ name }) => name);
  const heading = [i18n.t('plan.devices', { count: members.length }), faceOf(marker, states.get).badge];
  return `${heading.filter(Boolean).join(', ')}: ${names.join(', ')}${members.length > names.length ? '…' : ''}`;
}

function getLabel(marker: Marker, face: Face | undefined, states: States): string {
  if (!face) return formatLabel(marker, states);
  const label = labelByFace.get(face) ?? formatLabel(marker, states);
  labelByFace.set(face, label);
  return label;
}

function compareReadingOrder(a: Marker, b: Marker): number {
  return Math.round(a.y / ROW_METRES) - Math.round(b.y / ROW_METRES) || a.x - b.x;
}

/** Returns targets for every on-screen marker and for the nearest off-screen ones, in reading order. */
export function computeTargets(marks: Marks, camera: Camera, { width, height }: Size, states: States): Target[] {
  const faceByMarker = new Map(marks.markers.map((marker, index) => [marker, marks.faces[index]]));
  const candidates = marks.everyMarker.map((marker) => {
    const centre = toScreen(camera, marker);
    const x = clamp(centre.x, MARKER_REACH, width - MARKER_REACH);
    const y = clamp(centre.y, MARKER_REACH, height - MARKER_REACH);
    return { marker, x, y, offscreenDistance: Math.hypot(centre.x - x, centre.y - y) };
  });
  const onscreenCount = candidates.filter(({ offscreenDistance }) => offscreenDistance === 0).length;
  return candidates
    .sort((a, b) => a.offscreenDistance - b.offscreenDistance)
    .slice(0, onscreenCount + MAX_OFFSCREEN_TARGETS)
    .sort((a, b) => compareReadingOrder(a.marker, b.marker))
    .map(({ marker, x, y }) => ({
      marker,
      x,
      y,
      key: marker.members[0]?.id ?? '',
      label: getLabel(marker, faceByMarker.get(marker), states),
    }));
}
