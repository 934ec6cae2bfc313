import {
  BlurStyle,
  PaintStyle,
  type SkCanvas,
  Skia,
  type SkImage,
  type SkPaint,
  type SkSurface,
  StrokeCap,
} from '@shopify/react-native-skia';
import { PixelRatio } from 'react-native';

import type { DeviceLook } from '@/domain/devices/condition';
import { MARKER_RADIUS } from '@/domain/plan/markers';
import type { PlanColors } from '@/lib/theme/plan-colors';

import type { Face } from '../read-marks';
import { ink } from './brush';
import { release } from './release';

/** With room for the shadow and for the ring of the chosen marker. */
export const SPRITE_PIXELS = 2 * Math.ceil((MARKER_RADIUS + 7) * PixelRatio.get());

const GLYPH_SIZE = 18;
const ICON_GRID = 24;
/** What is off is smaller than what is on, so that colour is not all that tells them apart. */
const IDLE_RADIUS = MARKER_RADIUS - 1.5;

/** A disc; but a diamond for an alarm, and a square for a device that is still to be set up. */
function drawShape(canvas: SkCanvas, look: DeviceLook, radius: number, paint: SkPaint): void {
  if (look !== 'alarm' && look !== 'unlinked') return canvas.drawCircle(0, 0, radius, paint);
  const half = radius - (look === 'alarm' ? 2.5 : 2);
  canvas.save();
  if (look === 'alarm') canvas.rotate(45, 0, 0);
  canvas.drawRRect(
    { rect: { x: -half, y: -half, width: 2 * half, height: 2 * half }, rx: half / 2, ry: half / 2 },
    paint,
  );
  canvas.restore();
}

function drawShadow(canvas: SkCanvas, look: DeviceLook, radius: number, color: string): void {
  const paint = ink(color).copy();
  const blur = Skia.MaskFilter.MakeBlur(BlurStyle.Normal, 1.8, true);
  paint.setMaskFilter(blur);
  canvas.save();
  canvas.translate(0, 1);
  drawShape(canvas, look, radius - 0.5, paint);
  canvas.restore();
  [paint, blur].forEach(release);
}

function withPen(color: string, width: number, dashes: number[] | null, draw: (pen: SkPaint) => void): void {
  const pen = ink(color).copy();
  const dashing = dashes && Skia.PathEffect.MakeDash(dashes);
  pen.setStyle(PaintStyle.Stroke);
  pen.setStrokeWidth(width);
  pen.setStrokeCap(StrokeCap.Round);
  pen.setPathEffect(dashing);
  draw(pen);
  release(pen);
  if (dashing) release(dashing);
}

function drawGlyph(canvas: SkCanvas, icon: string, color: string): void {
  const path = Skia.Path.MakeFromSVGString(icon);
  if (!path) return;
  canvas.translate(-GLYPH_SIZE / 2, -GLYPH_SIZE / 2);
  canvas.scale(GLYPH_SIZE / ICON_GRID, GLYPH_SIZE / ICON_GRID);
  canvas.drawPath(path, ink(color));
  release(path);
}

export function glyphColor({ look, active, icon }: Face, colors: PlanColors): string {
  if (look === 'alarm') return colors.white;
  if (active) return colors.onAccent;
  return icon === null && look === 'idle' ? colors.ink : colors.quiet;
}

function drawMarker(canvas: SkCanvas, face: Face, isChosen: boolean, colors: PlanColors): void {
  const { look, active, tint, icon } = face;
  const radius = look === 'idle' ? IDLE_RADIUS : MARKER_RADIUS;
  if (isChosen) withPen(colors.ink, 2.5, null, (pen) => drawShape(canvas, look, radius + 3, pen));
  if (look === 'offline' || look === 'unlinked') {
    drawShape(canvas, look, radius, ink(colors.markerMuted));
    withPen(colors.dashed, 1.4, [2.6, 3.4], (pen) => drawShape(canvas, look, radius - 0.7, pen));
  } else {
    const isPlain = look === 'idle';
    const fill = look === 'alarm' ? colors.alarm : active ? colors[tint] : colors.marker;
    drawShadow(canvas, look, radius, colors.markerShadow);
    drawShape(canvas, look, radius, ink(isPlain ? colors.markerEdge : colors.markerRing));
    drawShape(canvas, look, radius - (isPlain ? 0.7 : look === 'pending' ? 3.6 : 1.7), ink(fill));
  }
  if (look === 'pending') {
    const ring = { x: 1.2 - radius, y: 1.2 - radius, width: 2 * radius - 2.4, height: 2 * radius - 2.4 };
    withPen(colors.ink, 2.2, null, (pen) => canvas.drawArc(ring, -90, 250, false, pen));
  }
  if (icon !== null) drawGlyph(canvas, icon, glyphColor(face, colors));
}

/** By icon, and then by all else. There are only as many as there are looks of kinds. */
const sprites = new Map<Face['icon'], Map<string, SkImage>>();
let easel: SkSurface | null = null;

/** A marker as an image of exactly its pixels, so that shadow and glyph are worked out once and not in each frame. */
export function spriteOf(face: Face, isChosen: boolean, colors: PlanColors): SkImage {
  const variants = sprites.get(face.icon) ?? new Map<string, SkImage>();
  const key = `${face.look} ${face.active && face.tint} ${isChosen} ${colors.page}`;
  const known = variants.get(key);
  if (known) return known;

  easel ??= Skia.Surface.Make(SPRITE_PIXELS, SPRITE_PIXELS);
  if (!easel) throw new Error('There is no memory left for a marker.');
  const canvas = easel.getCanvas();
  canvas.clear(Skia.Color('transparent'));
  canvas.save();
  canvas.translate(SPRITE_PIXELS / 2, SPRITE_PIXELS / 2);
  canvas.scale(PixelRatio.get(), PixelRatio.get());
  drawMarker(canvas, face, isChosen, colors);
  canvas.restore();
  const sprite = easel.makeImageSnapshot();
  sprites.set(face.icon, variants.set(key, sprite));
  return sprite;
}
