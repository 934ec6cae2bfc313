import { box, homeRecords } from '../plan/homes';
import { button, launchWith } from './support/app';
import { countFrameRequests } from './support/frames';
import { colorAt } from './support/pixel';
import { marker, restingCentre, wheelZoom } from './support/plan';
import { expect, test } from './support/test';

const HOUSE = box(0, 0, 10, 10);

test.beforeEach(({ page }) => {
  const devices = [{ name: 'Lamp', position: { x: 5, y: 5 } }];
  return launchWith(page, { records: homeRecords({ house: HOUSE, rooms: [{ id: 'Hall', polygon: HOUSE }], devices }) });
});

/** Makes each frame's timestamp `delayMs` older than the clock, as it is on an overloaded device. */
function delayFrameTimestamps(page, delayMs) {
  return page.evaluate((offset) => {
    const requestFrame = globalThis.requestAnimationFrame;
    globalThis.requestAnimationFrame = (callback) => requestFrame((timestamp) => callback(timestamp - offset));
  }, delayMs);
}

test('the plan is still drawn after a camera animation with delayed frames', async ({ page }) => {
  await wheelZoom(page, await restingCentre(marker(page, 'Lamp')), 0.5);
  await restingCentre(marker(page, 'Lamp'));
  await delayFrameTimestamps(page, 180);
  await button(page, 'Fit the plan').tap();

  await expect(async () => {
    const { x, y } = await restingCentre(marker(page, 'Lamp'));
    expect(await colorAt(page, { x, y: y - 12 })).toEqual([0xfb, 0xbf, 0x24]);
  }).toPass({ timeout: 15_000 });
});

test('the plan stops requesting animation frames after a zoom', async ({ page }) => {
  await wheelZoom(page, await restingCentre(marker(page, 'Lamp')), 2);
  await expect.poll(() => countFrameRequests(page)).toBe(0);
});
