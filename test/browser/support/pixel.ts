import type { Point } from '@domaplan/records';
import type { Page } from '@playwright/test';

/** What the screen shows between two corners. A colour is red, green and blue, from 0 to 255. */
export async function pixelsIn(page: Page, from: Point, to: Point): Promise<(Point & { color: number[] })[]> {
  const [x, y, width, height] = [
    Math.round(from.x),
    Math.round(from.y),
    Math.round(to.x - from.x),
    Math.round(to.y - from.y),
  ];
  const png = await page.screenshot({ clip: { x, y, width, height }, scale: 'css' });
  const channels = await page.evaluate(
    async (bytes) => {
      const bitmap = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
      const canvas = new OffscreenCanvas(bitmap.width, bitmap.height).getContext('2d');
      canvas?.drawImage(bitmap, 0, 0);
      return canvas?.getImageData(0, 0, bitmap.width, bitmap.height).data ?? new Uint8ClampedArray();
    },
    [...png],
  );
  return Array.from({ length: width * height }, (_, at) => ({
    x: x + (at % width),
    y: y + Math.floor(at / width),
    color: [...channels.slice(4 * at, 4 * at + 3)],
  }));
}

export async function colorAt(page: Page, { x, y }: Point): Promise<number[]> {
  const [pixel] = await pixelsIn(page, { x, y }, { x: x + 1, y: y + 1 });
  return pixel?.color ?? [];
}
