import type { Point } from '@domaplan/records';
import {
  BlendMode,
  type SkCanvas,
  Skia,
  type SkPaint,
  type SkPicture,
  type SkShader,
  VertexMode,
} from '@shopify/react-native-skia';

import { add } from '@/domain/geometry';
import { bandAlong, type Line, skirtAround } from '@/domain/plan/band';
import type { Ring } from '@/domain/plan/scene';

import { release } from './release';
import { fadeOut } from './textures';

const EVERYWHERE = { x: -1e7, y: -1e7, width: 2e7, height: 2e7 };

export function record(draw: (canvas: SkCanvas) => void): SkPicture {
  'worklet';
  const recorder = Skia.PictureRecorder();
  draw(recorder.beginRecording(EVERYWHERE));
  const picture = recorder.finishRecordingAsPicture();
  release(recorder);
  return picture;
}

const inks = new Map<string, SkPaint>();

/** A plain paint in a colour of the palette. It is shared: do not change it. */
export function ink(color: string): SkPaint {
  const known = inks.get(color);
  if (known) return known;
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  inks.set(color, paint);
  return paint;
}

/**
 * Draws with a colour, or with a shader that it then frees. Edges are not smoothed, since Skia smooths a concave
 * shape on the CPU in every frame; a band along the edge covers them.
 */
export function withPaint(fill: string | SkShader, draw: (paint: SkPaint) => void): void {
  const paint = Skia.Paint();
  paint.setAntiAlias(false);
  if (typeof fill === 'string') paint.setColor(Skia.Color(fill));
  else paint.setShader(fill);
  draw(paint);
  release(paint);
  if (typeof fill !== 'string') release(fill);
}

export function fillRings(canvas: SkCanvas, rings: readonly Ring[], fill: string | SkShader): void {
  withPaint(fill, (paint) => {
    for (const ring of rings.filter(({ length }) => length > 2)) {
      const path = Skia.Path.Polygon([...ring], true);
      canvas.drawPath(path, paint);
      release(path);
    }
  });
}

/** `blur` is the width of the soft edge: a pixel for a crisp line, or nearly all of it for a shadow. */
export type BandStyle = { color: string; width: number; blur: number; blend?: BlendMode };

/** `edges` says where in the shader's fade the strip's two edges lie. */
function drawStrip(canvas: SkCanvas, strip: Point[], edges: [number, number], paint: SkPaint): void {
  if (strip.length === 0) return;
  const across = strip.map((_, at) => ({ x: edges[at % 2 === 0 ? 0 : 1], y: 0 }));
  const vertices = Skia.MakeVertices(VertexMode.TriangleStrip, strip, across);
  canvas.drawVertices(vertices, BlendMode.Modulate, paint);
  release(vertices);
}

export function drawBand(canvas: SkCanvas, lines: readonly Line[], { color, width, blur, blend }: BandStyle): void {
  withPaint(fadeOut(color, (width - blur) / (width + blur)), (paint) => {
    if (blend) paint.setBlendMode(blend);
    drawStrip(canvas, bandAlong(lines, width + blur), [-1, 1], paint);
  });
}

/** Fades to nothing over `spread` outside the walls, and leans by `drift`. */
export type Shadow = { spread: number; drift: Point };

export function drawShadow(canvas: SkCanvas, walls: Ring, color: string, { spread, drift }: Shadow): void {
  const skirt = skirtAround(walls, spread).map((point, at) => (at % 2 === 0 ? point : add(point, drift)));
  withPaint(fadeOut(color, 0), (paint) => drawStrip(canvas, skirt, [0, 1], paint));
}

export function around(rings: readonly Ring[]): Line[] {
  return rings.map((points) => ({ points, isClosed: true }));
}
