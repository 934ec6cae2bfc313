import type { Point } from '@domaplan/records';

import { distance, subtract } from '@/domain/geometry';

import { boxAround, boxHolds } from './boxes';
import { type Camera, toScreen } from './camera';
import type { ValueTag } from './layout';
import type { Marker } from './markers';

/** A marker is smaller than a fingertip, and takes touches from this far. */
export const MARKER_REACH = 22;

/** The marker that a touch means: the one whose value it is on, or else the nearest within reach. */
export function markerAt(
  touch: Point,
  { markers, tags }: { markers: readonly Marker[]; tags: readonly ValueTag[] },
  camera: Camera,
): Marker | undefined {
  const fromCentre = (marker: Marker): Point => subtract(touch, toScreen(camera, marker));
  const distanceTo = (marker: Marker): number => distance(touch, toScreen(camera, marker));
  return (
    tags.find((tag) => boxHolds(boxAround(tag.offset, tag), fromCentre(tag.marker)))?.marker ??
    markers.filter((marker) => distanceTo(marker) <= MARKER_REACH).sort((a, b) => distanceTo(a) - distanceTo(b))[0]
  );
}
