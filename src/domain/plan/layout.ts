import type { Point } from '@domaplan/records';
import RBush from 'rbush';

import type { Bounds } from '@/domain/geometry';

import { boxAround, boxesMeet, type Size } from './boxes';
import { type Label, type MeasureText, placeLabel, TYPE, wordingsOf } from './labels';
import { type Marker, MARKER_RADIUS } from './markers';
import type { Area, PlanScene, Ring } from './scene';
import { surveyOf } from './survey';

/** The capsule that holds a marker's value. `offset` runs from the marker's centre to its own, in screen points. */
export type ValueTag = Size & { marker: Marker; text: string; offset: Point };

export type PlanLayout = { tags: ValueTag[]; labels: Label[] };

export type LayoutRequest = {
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

type Taken = Bounds & { marker?: Marker };

const TAG_PADDING = 7;
/** A tag tucks this far under its marker's edge. */
const TUCK = 3;

function placeTag(marker: Marker, text: string, taken: RBush<Taken>, request: LayoutRequest): ValueTag[] {
  const { scale, measure } = request;
  const width = measure(text, 'value') + 2 * TAG_PADDING;
  const { height } = TYPE.value;
  const across = MARKER_RADIUS - TUCK + width / 2;
  const down = MARKER_RADIUS - TUCK + height / 2;
  const sides = [
    { x: 0, y: down },
    { x: 0, y: -down },
    { x: across, y: 0 },
    { x: -across, y: 0 },
  ];
  for (const offset of sides) {
    // The box reaches back to the marker's centre: only boxes that hold their anchor are sure to part as the plan grows.
    const box = {
      minX: marker.x + Math.min(0, offset.x - width / 2) / scale,
      minY: marker.y + Math.min(0, offset.y - height / 2) / scale,
      maxX: marker.x + Math.max(0, offset.x + width / 2) / scale,
      maxY: marker.y + Math.max(0, offset.y + height / 2) / scale,
    };
    if (taken.search(box).some((other) => other.marker !== marker)) continue;
    taken.insert(box);
    return [{ marker, text, offset, width, height }];
  }
  return [];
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
  const tags = markers.flatMap((marker, at) => {
    const value = values[at];
    return value ? placeTag(marker, value, taken, request) : [];
  });

  const crowns = crownsOf(scene);
  const labels = areas.flatMap((area, at) => {
    if (area.name === '') return [];
    const { bounds } = surveyOf(area.polygon);
    const boxes = taken.search(bounds);
    if ('type' in area) boxes.push(...crowns.filter((crown) => boxesMeet(crown, bounds)));
    const words = { name: area.name, detail: details[at] ?? null };
    const wordings = wordingsOf(words, (bounds.maxX - bounds.minX) * scale, measure);
    const label = placeLabel(area, wordings, { boxes, rings: coversOf(area, scene) }, scale);
    if (label) taken.insert(boxAround(label, { width: label.width / scale, height: label.height / scale }));
    return label ?? [];
  });
  return { tags, labels };
}
