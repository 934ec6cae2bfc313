import type { Device, Point } from '@domaplan/records';

import type { Area } from '@/domain/devices/areas';
import { boundsOf } from '@/domain/geometry';

export type Frame = { width: number; height: number; markerRadius: number };

const MOST_MARKERS = 8;

/** Fits an area into a frame, with the markers that have room there. */
export function sketchArea(
  { polygon }: Area,
  devices: readonly Device[],
  { width, height, markerRadius }: Frame,
): { corners: Point[]; spots: (Point & { deviceId: string })[] } {
  const { minX, minY, maxX, maxY } = boundsOf(polygon);
  const margins = 2 * (markerRadius + 1);
  const scale = Math.min((width - margins) / (maxX - minX || 1), (height - margins) / (maxY - minY || 1));
  const fit = ({ x, y }: Point): Point => ({
    x: width / 2 + (x - (minX + maxX) / 2) * scale,
    y: height / 2 + (y - (minY + maxY) / 2) * scale,
  });

  const spots: (Point & { deviceId: string })[] = [];
  for (const { id, position } of devices) {
    if (spots.length === MOST_MARKERS) break;
    if (!position || position.x < minX || position.x > maxX || position.y < minY || position.y > maxY) continue;
    const { x, y } = fit(position);
    if (spots.every((spot) => Math.hypot(spot.x - x, spot.y - y) >= margins)) spots.push({ deviceId: id, x, y });
  }
  return { corners: polygon.map(fit), spots };
}
