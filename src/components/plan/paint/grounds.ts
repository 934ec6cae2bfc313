import type { Feature, Point, Zone } from '@domaplan/records';
import { BlendMode, type SkCanvas } from '@shopify/react-native-skia';
import { PixelRatio } from 'react-native';

import { distance, edgesOf, pointAlong } from '@/domain/geometry';
import { clamp } from '@/domain/plan/camera';
import { buildingsOf, type PlanScene, type Ring } from '@/domain/plan/scene';
import { withAlpha } from '@/lib/theme/palette';
import type { PlanColors } from '@/lib/theme/plan-colors';

import { around, type BandStyle, drawBand, drawShadow, fillRings, ink, type Shadow, withPaint } from './brush';
import { type Texture, textureShader } from './textures';

/** Everything here is drawn in metres, for a plan that shows at about `scale` points a metre. */
export type Sheet = { scene: PlanScene; colors: PlanColors; scale: number; drafting: boolean };

/** In units of the disc's texture. */
export const DISC_REACH = 1.25;

const GRID_STEP = 0.5;
const CLOSEST_DOTS = 11;
const CLOSEST_POSTS = 16;
const MOST_POSTS_A_SIDE = 100;

/** A crisp line as thick as the real thing, within limits in screen points that keep it readable. */
function line(color: string, metres: number, [least, most]: [number, number], scale: number): BandStyle {
  return { color, width: clamp(metres * scale, least, most) / scale, blur: 1.2 / (scale * PixelRatio.get()) };
}

/** Draws a texture that ends by itself, a little over one unit from its origin. */
export function drawDisc(canvas: SkCanvas, texture: Texture & { unit: number }, scale: number): void {
  const reach = texture.unit * DISC_REACH;
  const box = { x: texture.origin.x - reach, y: texture.origin.y - reach, width: 2 * reach, height: 2 * reach };
  withPaint(textureShader(texture, scale), (paint) => canvas.drawRect(box, paint));
}

/** Planks, stripes and rows run along a zone's longest side. */
function grainOf(polygon: Ring): { origin: Point; angle: number } {
  const { from, to } = edgesOf(polygon).reduce((longest, side) =>
    distance(side.from, side.to) > distance(longest.from, longest.to) ? side : longest,
  );
  return { origin: from, angle: Math.atan2(to.y - from.y, to.x - from.x) };
}

function drawZone(canvas: SkCanvas, { type, polygon }: Zone, { colors, scale }: Sheet): void {
  const texture: Texture = { pattern: type, colors: [colors[type], colors[`${type}Mark`]], ...grainOf(polygon) };
  const edge = around([polygon]);
  fillRings(canvas, [polygon], textureShader(texture, scale));
  if (type === 'pool') {
    drawBand(canvas, edge, { color: colors.poolDepth, width: 0.55, blur: 0.3 });
    drawBand(canvas, edge, line(colors.poolEdge, 0.4, [2, 16], scale));
  } else {
    drawBand(canvas, edge, line(colors[`${type}Edge`], 0.06, [1, 2.5], scale));
  }
}

function drawFences(canvas: SkCanvas, fences: readonly Feature[], { colors, scale }: Sheet): void {
  const rails = fences.map(({ points }) => ({ points, isClosed: false }));
  drawBand(canvas, rails, line(colors.fence, 0.07, [1.2, 3], scale));
  const radius = clamp(0.13 * scale, 1.9, 4.5) / scale;
  const pitch = 2 ** Math.max(1, Math.ceil(Math.log2(CLOSEST_POSTS / scale)));
  const posts = fences.flatMap(({ points }) => [
    ...edgesOf(points, false).flatMap((side) => {
      const length = clamp(Math.round(distance(side.from, side.to) / pitch), 1, MOST_POSTS_A_SIDE);
      return Array.from({ length }, (_, post) => pointAlong(side, post / length));
    }),
    ...points.slice(-1),
  ]);
  for (const { x, y } of posts) canvas.drawCircle(x, y, radius, ink(colors.fence));
}

export function drawGarden(canvas: SkCanvas, sheet: Sheet): void {
  const { scene, colors, scale } = sheet;
  fillRings(canvas, [scene.land], colors.land);
  drawBand(canvas, around([scene.land]), line(colors.landEdge, 0, [1, 1], scale));
  for (const zone of scene.zones) drawZone(canvas, zone, sheet);
  const fences = scene.features.filter(({ kind }) => kind === 'fence');
  drawFences(canvas, fences, sheet);
  for (const {
    kind,
    points: [origin],
    radius,
  } of scene.features) {
    if (kind !== 'tree' || !origin || !radius) continue;
    const leaves: Texture['colors'] = [colors.tree, colors.treeLight, colors.treeShade];
    drawDisc(canvas, { pattern: 'tree', colors: leaves, origin, unit: radius }, scale);
  }
  if (scene.isAloft) {
    withPaint(withAlpha(colors.black, 0.55), (paint) => {
      paint.setBlendMode(BlendMode.DstOut);
      canvas.drawPaint(paint);
    });
  }
}

export function shadowAt(scale: number): Shadow {
  const spread = clamp(0.9 * scale, 9, 26) / scale;
  return { spread, drift: { x: spread / 9, y: spread / 5 } };
}

export function drawFloors(canvas: SkCanvas, { scene, colors, scale }: Sheet): void {
  fillRings(canvas, scene.roofs, colors.roof);
  drawBand(canvas, around(scene.roofs), line(colors.roofEdge, 0.08, [1, 3], scale));

  const buildings = buildingsOf(scene);
  for (const walls of buildings) drawShadow(canvas, walls, colors.shadow, shadowAt(scale));

  const hasRoomsInside = scene.rooms.some(({ polygon }) => !buildings.includes(polygon));
  fillRings(canvas, [scene.outline], hasRoomsInside ? colors.slab : colors.room);
  const rooms = scene.rooms.map(({ polygon }) => polygon);
  fillRings(canvas, rooms, colors.room);
}

export function drawWalls(canvas: SkCanvas, { scene, colors, scale, drafting }: Sheet): void {
  if (drafting) {
    const unit = GRID_STEP * 2 ** Math.max(0, Math.ceil(Math.log2(CLOSEST_DOTS / (GRID_STEP * scale))));
    const dots = textureShader({ pattern: 'grid', colors: [colors.grid], origin: { x: 0, y: 0 }, unit }, scale);
    withPaint(dots, (paint) => canvas.drawPaint(paint));
    drawBand(canvas, around(scene.ghost), line(colors.ghost, 0.08, [1.5, 4], scale));
  }
  const rooms = scene.rooms.map(({ polygon }) => polygon);
  drawBand(canvas, around(rooms), line(colors.innerWall, 0.09, [1, 4], scale));
  drawBand(canvas, around(buildingsOf(scene)), line(colors.outerWall, 0.24, [2, 9], scale));
}

export function drawChosenArea(canvas: SkCanvas, polygon: Ring, { colors, scale }: Sheet): void {
  fillRings(canvas, [polygon], withAlpha(colors.accent, 0.16));
  drawBand(canvas, around([polygon]), line(colors.chosen, 0, [3, 3], scale));
}
