import type { Point } from '@domaplan/records';
import { BlendMode, ClipOp, type SkCanvas, Skia, VertexMode } from '@shopify/react-native-skia';

import { clamp } from '@/domain/plan/camera';
import type { Glow } from '@/domain/plan/glow';
import type { Ring } from '@/domain/plan/scene';
import { surveyOf } from '@/domain/plan/survey';
import { PALETTES, withAlpha } from '@/lib/theme/palette';

import { withPaint } from './brush';
import { drawDisc, type Sheet } from './grounds';
import { release } from './release';
import { fadeOut } from './textures';

/** The pools of light that one ring of walls holds in. In the open there is none. */
export type Lighting = { walls: Ring | null; glows: Glow[] };

const FULL_GLOW = 0.66;
const SPRAY_METRES = 2.2;
const SPRAY_POINTS = [32, 52] as const;

function isBox(walls: Ring): boolean {
  const { bounds, squareMetres } = surveyOf(walls);
  return squareMetres > 0.999 * (bounds.maxX - bounds.minX) * (bounds.maxY - bounds.minY);
}

/** Each pool is one square, cut to its room's bounds, and all of them are one draw call. */
function drawPools(canvas: SkCanvas, lightings: readonly Lighting[]): void {
  const corners: Point[] = [];
  const withinPool: Point[] = [];
  const colors: Float32Array[] = [];
  const triangles: number[] = [];
  for (const { walls, glows } of lightings) {
    const limit = walls && surveyOf(walls).bounds;
    for (const { x, y, radius, color, strength } of glows) {
      const tint = Skia.Color(withAlpha(color, strength * FULL_GLOW));
      const first = corners.length;
      triangles.push(first, first + 1, first + 2, first + 1, first + 2, first + 3);
      for (const down of [
        Math.max(y - radius, limit?.minY ?? -Infinity),
        Math.min(y + radius, limit?.maxY ?? Infinity),
      ]) {
        for (const across of [
          Math.max(x - radius, limit?.minX ?? -Infinity),
          Math.min(x + radius, limit?.maxX ?? Infinity),
        ]) {
          corners.push({ x: across, y: down });
          withinPool.push({ x: (across - x) / radius, y: (down - y) / radius });
          colors.push(tint);
        }
      }
    }
  }
  if (corners.length === 0) return;
  const vertices = Skia.MakeVertices(VertexMode.Triangles, corners, withinPool, colors, triangles);
  withPaint(fadeOut(PALETTES.light.white, 0.08), (paint) => canvas.drawVertices(vertices, BlendMode.Modulate, paint));
  release(vertices);
}

export function drawLight(canvas: SkCanvas, lightings: readonly Lighting[]): void {
  drawPools(
    canvas,
    lightings.filter(({ walls }) => !walls || isBox(walls)),
  );
  for (const lighting of lightings) {
    if (!lighting.walls || isBox(lighting.walls)) continue;
    const path = Skia.Path.Polygon([...lighting.walls], true);
    canvas.save();
    canvas.clipPath(path, ClipOp.Intersect, false);
    drawPools(canvas, [lighting]);
    canvas.restore();
    release(path);
  }
}

export function sprayRadius(scale: number): number {
  return clamp(SPRAY_METRES * scale, ...SPRAY_POINTS) / scale;
}

export function drawSpray(canvas: SkCanvas, origin: Point, { colors, scale }: Sheet): void {
  const unit = sprayRadius(scale);
  drawDisc(canvas, { pattern: 'spray', colors: [colors.tintIrrigation], origin, unit }, scale);
}
