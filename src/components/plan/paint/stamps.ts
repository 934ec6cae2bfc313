import type { Point } from '@domaplan/records';
import type { SkCanvas, SkImage, SkPaint, SkTextBlob } from '@shopify/react-native-skia';
import { PixelRatio } from 'react-native';

import type { Size } from '@/domain/plan/boxes';
import { type Label, type LabelLine, TYPE, type TypeStyle } from '@/domain/plan/labels';
import type { PlanColors } from '@/lib/theme/plan-colors';

import type { Lettering } from '../lettering';
import type { Marks } from '../read-marks';
import { ink } from './brush';
import { glyphColor, SPRITE_PIXELS, spriteOf } from './sprites';
import type { TextBlobCache } from './text-blobs';

/** Pinned to a point of the plan, in metres, and set off from it in screen points. */
type Pinned = Point & { dx: number; dy: number };

/** Sorted by sort and not by marker, so that the GPU draws each list in one go. */
export type Stamps = {
  sprites: (Pinned & { image: SkImage })[];
  capsules: (Pinned & Size & { paint: SkPaint })[];
  texts: (Pinned & { blob: SkTextBlob; paint: SkPaint })[];
  spritePaint: SkPaint;
};

const PIXEL_RATIO = PixelRatio.get();
export const SPRITE_SIZE = SPRITE_PIXELS / PIXEL_RATIO;
const WHOLE_SPRITE = { x: 0, y: 0, width: SPRITE_PIXELS, height: SPRITE_PIXELS };
/** Half the height of Inter's capitals, in ems. */
const TO_BASELINE = 0.364;
const TAG_EDGE = 0.7;
const BED_LABEL_PADDING = 5;

function toPixel(points: number): number {
  'worklet';
  return Math.round(points * PIXEL_RATIO) / PIXEL_RATIO;
}

export function labelColor({ area }: Label, { isDetail }: LabelLine, colors: PlanColors): string {
  if ('type' in area) return colors.zoneName;
  return isDetail ? colors.roomDetail : colors.ink;
}

type StampOptions = {
  chosenId: string | undefined;
  lettering: Lettering;
  colors: PlanColors;
  textBlobs: TextBlobCache;
};

export function createStamps(marks: Marks, { chosenId, lettering, colors, textBlobs }: StampOptions): Stamps {
  const stamps: Stamps = { sprites: [], capsules: [], texts: [], spritePaint: ink(colors.white) };
  const { fonts, measure, canSpell } = lettering;

  function addText(text: string, style: TypeStyle, color: string, { x, y, dx, dy }: Pinned): void {
    // Skia returns no blob for empty text.
    if (!fonts || text === '') return;
    const left = dx - measure(text, style) / 2;
    const baseline = dy + TYPE[style].size * TO_BASELINE;
    const blob = textBlobs.getBlob(text, fonts[style], style);
    stamps.texts.push({ x, y, dx: left, dy: baseline, blob, paint: ink(color) });
  }

  const tagOf = new Map(marks.tags.map((tag) => [tag.marker, tag]));
  marks.markers.forEach((marker, at) => {
    const { x, y, members } = marker;
    const face = marks.faces[at];
    if (!face) return;
    const image = spriteOf(face, chosenId !== undefined && members.some(({ id }) => id === chosenId), colors);
    stamps.sprites.push({ x, y, dx: -SPRITE_SIZE / 2, dy: -SPRITE_SIZE / 2, image });
    if (members.length > 1) {
      const style = members.length < 100 ? 'count' : 'small';
      addText(String(members.length), style, glyphColor(face, colors), { x, y, dx: 0, dy: 0 });
    }

    const tag = tagOf.get(marker);
    if (!tag) return;
    const isAlarm = face.look === 'alarm';
    const isAway = face.look === 'offline' || face.look === 'unlinked';
    const fill = isAlarm ? colors.alarm : isAway ? colors.markerMuted : colors.marker;
    [colors.markerEdge, fill].forEach((color, layer) => {
      const width = tag.width - 2 * layer * TAG_EDGE;
      const height = tag.height - 2 * layer * TAG_EDGE;
      const corner = { x, y, dx: tag.offset.x - width / 2, dy: tag.offset.y - height / 2 };
      stamps.capsules.push({ ...corner, width, height, paint: ink(color) });
    });
    const color = isAlarm ? colors.white : isAway ? colors.quiet : colors.ink;
    addText(tag.text, 'value', color, { x, y, dx: tag.offset.x, dy: tag.offset.y });
  });

  for (const label of marks.labels) {
    // A bed's texture has too much contrast for text to be drawn directly on it.
    if ('type' in label.area && label.area.type === 'bed') {
      const { x, y, height } = label;
      const width = label.width + BED_LABEL_PADDING;
      stamps.capsules.push({ x, y, dx: -width / 2, dy: -height / 2, width, height, paint: ink(colors.bed) });
    }
    if (!canSpell(label.area.name)) continue;
    let top = -label.height / 2;
    for (const line of label.lines) {
      const { height } = TYPE[line.style];
      addText(line.text, line.style, labelColor(label, line, colors), {
        x: label.x,
        y: label.y,
        dx: 0,
        dy: top + height / 2,
      });
      top += height;
    }
  }
  return stamps;
}

export function drawStamps(canvas: SkCanvas, { sprites, capsules, texts, spritePaint }: Stamps, scale: number): void {
  'worklet';
  const projectAxis = (metres: number, points: number): number => toPixel(metres * scale) + points;
  for (const { x, y, dx, dy, image } of sprites) {
    const box = { x: projectAxis(x, dx), y: projectAxis(y, dy), width: SPRITE_SIZE, height: SPRITE_SIZE };
    canvas.drawImageRect(image, WHOLE_SPRITE, box, spritePaint, true);
  }
  for (const { x, y, dx, dy, width, height, paint } of capsules) {
    const rect = { x: projectAxis(x, dx), y: projectAxis(y, dy), width, height };
    canvas.drawRRect({ rect, rx: height / 2, ry: height / 2 }, paint);
  }
  for (const { x, y, dx, dy, blob, paint } of texts)
    canvas.drawTextBlob(blob, projectAxis(x, dx), projectAxis(y, dy), paint);
}
