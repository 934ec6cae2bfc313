import type { Point } from '@domaplan/records';
import RBush from 'rbush';

import { type Bounds, boundsOf, centreOf, distance } from '@/domain/geometry';

import { boxAround, boxesMeet, type Size } from './boxes';
import { clamp } from './camera';
import { type Label, type MeasureText, placeLabel, TYPE, wordingsOf } from './labels';
import { type Marker, MARKER_RADIUS } from './markers';
import type { Area, PlanScene, Ring } from './scene';
import { surveyOf } from './survey';

/** The capsule that holds a marker's value. `offset` runs from the marker's centre to its own, in screen points. */
export type ValueTag = Size & { marker: Marker; text: string; offset: Point };

export type PlanLayout = { tags: ValueTag[]; labels: Label[] };

type LayoutRequest = {
  scene: PlanScene;
  scale: number;
  markers: readonly Marker[];
  /** What each of the markers has to say. */
  values: readonly (string | null)[];
  areas: readonly Area[];
  /** The second line of each of the areas. */
  details: readonly (string | null)[];
  measure: MeasureText;
};

type Taken = Bounds & { marker?: Marker; tag?: ValueTag };

const TAG_PADDING = 7;
/** A tag tucks this far under its marker's edge. */
const TUCK = 3;

/** For something whose bounds meet the box. A marker is round, and leaves the corners of its bounds free. */
function reaches({ marker, minX, maxX }: Taken, box: Bounds): boolean {
  if (!marker) return true;
  const nearest = { x: clamp(marker.x, box.minX, box.maxX), y: clamp(marker.y, box.minY, box.maxY) };
  return distance(marker, nearest) <= (maxX - minX) / 2;
}

function placeTag(marker: Marker, text: string, taken: RBush<Taken>, request: LayoutRequest): void {
  const { scene, scale, measure } = request;
  const width = measure(text, 'value') + 2 * TAG_PADDING;
  const { height } = TYPE.value;
  const across = MARKER_RADIUS - TUCK + width / 2;
  const down = MARKER_RADIUS - TUCK + height / 2;
  const sides = [
    { x: 0, y: down },
    { x: 0, y: -down },
    // Only inwards, since the screen's edge would cut a tag that stuck out of a fitted plan.
    { x: marker.x < centreOf(boundsOf(scene.outline)).x ? across : -across, y: 0 },
  ];
  for (const offset of sides) {
    // The box reaches back to the marker's centre: only boxes that hold their anchor are sure to part as the plan grows.
    const box = {
      minX: marker.x + Math.min(0, offset.x - width / 2) / scale,
      minY: marker.y + Math.min(0, offset.y - height / 2) / scale,
      maxX: marker.x + Math.max(0, offset.x + width / 2) / scale,
      maxY: marker.y + Math.max(0, offset.y + height / 2) / scale,
    };
    if (taken.search(box).some((other) => other.marker !== marker && reaches(other, box))) continue;
    taken.insert({ ...box, tag: { marker, text, offset, width, height } });
    return;
  }
}

/** What is drawn on top of an area: smaller ones of its sort and, for a zone, the buildings. */
function coversOf(area: Area, scene: PlanScene): Ring[] {
  const siblings: readonly Area[] = 'type' in area ? [...scene.zones, ...scene.rooms] : scene.rooms;
  const above = siblings.slice(siblings.indexOf(area) + 1).map(({ polygon }): Ring => polygon);
  if ('type' in area) above.push(...scene.roofs, scene.outline);
  const { bounds } = surveyOf(area.polygon);
  return above.filter((ring) => ring.length > 2 && boxesMeet(bounds, surveyOf(ring).bounds));
}

function crownsOf({ features }: PlanScene): Bounds[] {
  return features.flatMap(({ points: [trunk], radius }) =>
    trunk && radius !== null ? [boxAround(trunk, { width: 2 * radius, height: 2 * radius })] : [],
  );
}

/** Finds a clear place for each value and then each name, and leaves out those that have none. */
export function layOut(request: LayoutRequest): PlanLayout {
  const { scene, scale, markers, values, areas, details, measure } = request;
  const side = (2 * MARKER_RADIUS) / scale;
  const disc = { width: side, height: side };
  const taken = new RBush<Taken>().load(markers.map((marker) => ({ ...boxAround(marker, disc), marker })));
  markers.forEach((marker, at) => {
    const value = values[at];
    if (value) placeTag(marker, value, taken, request);
  });

  const crowns = crownsOf(scene);
  const labels = areas.flatMap((area, at) => {
    if (area.name === '') return [];
    const { bounds } = surveyOf(area.polygon);
    const near = taken.search(bounds);
    const rings = coversOf(area, scene);
    const words = { name: area.name, detail: details[at] ?? null };
    const clearOf = (boxes: Bounds[], said = words): Label | null =>
      placeLabel(area, wordingsOf(said, (bounds.maxX - bounds.minX) * scale, measure), { boxes, rings }, scale);

    const fixed = near.filter(({ tag }) => !tag);
    // A room's name matters more than a value, which moves aside for it or else gives way.
    const label =
      'type' in area
        ? clearOf([...near, ...crowns.filter((crown) => boxesMeet(crown, bounds))])
        : (clearOf(near) ?? (fixed.length < near.length ? clearOf(fixed, { ...words, detail: null }) : null));
    if (!label) return [];
    const box = boxAround(label, { width: label.width / scale, height: label.height / scale });
    taken.insert(box);
    for (const other of near) {
      if (other.tag && boxesMeet(box, other)) placeTag(other.tag.marker, other.tag.text, taken.remove(other), request);
    }
    return label;
  });
  return { tags: taken.all().flatMap(({ tag }) => tag ?? []), labels };
}
