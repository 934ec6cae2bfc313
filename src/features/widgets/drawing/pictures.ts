import { PaintStyle, type SkCanvas, Skia, type SkPaint } from '@shopify/react-native-skia';

import { PALETTES } from '@/lib/theme/palette';
import type { CarItem } from '@/services/car-screen';
import type { WidgetGlyph } from '@/services/home-widgets';

import type { Tile } from '../widget-content';
import { badgeColors } from './draw-tile';

const SCALE = 3;
const GLYPH_UNITS = 24;
const BADGE_SIZE = 44;
const BADGE_GLYPH_SIZE = 26;

/** There are only so many icons and colours. */
const pictures = new Map<string, string>();

/** Drawn on the processor, since a background task has no graphics context. */
function picture(key: unknown, size: number, draw: (canvas: SkCanvas) => void): string {
  const known = pictures.get(JSON.stringify(key));
  if (known) return known;
  const surface = Skia.Surface.Make(size * SCALE, size * SCALE);
  if (!surface) throw new Error('Skia could not make a surface.');
  surface.getCanvas().scale(SCALE, SCALE);
  draw(surface.getCanvas());
  const uri = `data:image/png;base64,${surface.makeImageSnapshot().encodeToBase64()}`;
  surface.dispose();
  pictures.set(JSON.stringify(key), uri);
  return uri;
}

function paintOf(color: string): SkPaint {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  return paint;
}

function drawGlyph(canvas: SkCanvas, { path, size, color }: Omit<WidgetGlyph, 'type'>): void {
  const outline = Skia.Path.MakeFromSVGString(path);
  canvas.scale(size / GLYPH_UNITS, size / GLYPH_UNITS);
  if (outline) canvas.drawPath(outline, paintOf(color));
}

export function glyphPicture(glyph: WidgetGlyph): string {
  return picture(glyph, glyph.size, (canvas) => drawGlyph(canvas, glyph));
}

/** An opaque disc, which reads on a car's screen by day and by night. Out of reach, it is only a dashed ring. */
export function badgePicture({
  icon,
  tint,
  active,
  status,
}: Pick<Tile, 'icon' | 'tint' | 'active' | 'status'>): CarItem['picture'] {
  const colors = PALETTES.light;
  const { fill, ink } =
    status === 'online' ? badgeColors({ active, tint }, colors) : { fill: colors.dashed, ink: colors.dashed };
  const uri = picture([icon, fill], BADGE_SIZE, (canvas) => {
    const paint = paintOf(fill);
    if (status !== 'online') {
      paint.setStyle(PaintStyle.Stroke);
      paint.setStrokeWidth(1.5);
      paint.setPathEffect(Skia.PathEffect.MakeDash([4, 3.3]));
    }
    canvas.drawCircle(BADGE_SIZE / 2, BADGE_SIZE / 2, BADGE_SIZE / 2 - 1, paint);
    canvas.translate((BADGE_SIZE - BADGE_GLYPH_SIZE) / 2, (BADGE_SIZE - BADGE_GLYPH_SIZE) / 2);
    drawGlyph(canvas, { path: icon, size: BADGE_GLYPH_SIZE, color: ink });
  });
  return { uri, width: BADGE_SIZE, height: BADGE_SIZE, scale: SCALE };
}
