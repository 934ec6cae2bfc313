import { expect } from '@playwright/test';

import { sheet } from './app';
import { escapeRegExp } from './patterns';
import { centreOf, fingers } from './touch';
import { starting } from './words';

export const planArea = (page) => page.getByTestId('plan-markers').filter({ visible: true });
export const markers = (page) => planArea(page).getByRole('button');

/** The marker of the device with this name, alone or merged with others. */
export const marker = (page, name) =>
  planArea(page).getByRole('button', { name: new RegExp(`(^|[:,] )${escapeRegExp(name)}(,|…|$)`) });

/** Where a marker is once the view has come to rest. */
export async function restingCentre(locator) {
  const page = locator.page();
  await locator.waitFor();
  await page.evaluate(() => new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done))));
  await expect(planArea(page)).toHaveAttribute('aria-busy', 'false');
  return centreOf(locator);
}

/** The view, worked out from where two devices show: its points a metre, and the page point of a place on the plan. */
export async function viewBy(page, first, second) {
  const a = await restingCentre(marker(page, first.name));
  const b = await centreOf(marker(page, second.name));
  const distance = (from, to) => Math.hypot(to.x - from.x, to.y - from.y);
  const scale = distance(a, b) / distance(first.position, second.position);
  return {
    scale,
    at: (x, y) => ({ x: a.x + (x - first.position.x) * scale, y: a.y + (y - first.position.y) * scale }),
  };
}

/** Zooms by an exact factor with the wheel, which a pinch cannot do. */
export async function wheelZoom(page, { x, y }, factor) {
  await page.mouse.move(x, y);
  await page.mouse.wheel(0, -500 * Math.log(factor));
}

/** Opens a device's quick controls by touch, through the list of a merged marker if need be. */
export async function tapMarker(page, name) {
  const target = marker(page, name);
  const at = await restingCentre(target);
  const isMerged = !(await target.getAttribute('aria-label')).startsWith(`${name},`);
  await (await fingers(page)).tap(at);
  if (!isMerged) return;
  const list = sheet(page).or(page.getByRole('complementary'));
  await list.getByRole('button', { name: starting(`${name},`) }).tap();
}
