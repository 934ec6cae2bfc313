import { expect } from '@playwright/test';

import { sentCommands } from './app';
import { tapMarker } from './plan';
import { centreOf, fingers } from './touch';

/** Opens a device's sheet from the plan, and waits until it has slid in. */
export async function openControls(page, name) {
  await tapMarker(page, name);
  const heading = page.getByRole('heading', { name, exact: true });
  const sheet = page.getByRole('dialog').filter({ has: heading });
  await expect(sheet).toBeInViewport({ ratio: 0.999 });
  return sheet;
}

export async function closeSheet(page) {
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** Drags along a slider, between two shares of its width. */
export async function slide(page, slider, from, to) {
  const { x, y } = await centreOf(slider);
  const { width } = await slider.boundingBox();
  const at = (share) => ({ x: x + (share - 0.5) * width, y });
  await (await fingers(page)).drag(at(from), at(to), { steps: 6 });
}

/** Gives a check that the driver got exactly these commands since the last check. */
export function commandLog(page) {
  const expected = [];
  return async (...commands) => {
    expected.push(...commands);
    await expect.poll(() => sentCommands(page)).toEqual(expected);
  };
}

export const setNetwork = (page, switches) =>
  page.evaluate((changed) => globalThis.domaplan.local.switches.setState(changed), switches);
