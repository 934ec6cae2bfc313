import { expect } from '@playwright/test';

import { sheet } from './app';
import { centreOf, fingers } from './touch';

const escaped = (name) => name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

export const planArea = (page) => page.getByTestId('plan-markers').filter({ visible: true });
export const markers = (page) => planArea(page).getByRole('button');

/** The marker of the device with this name, alone or merged with others. */
export const marker = (page, name) =>
  planArea(page).getByRole('button', { name: new RegExp(`(^|[:,] )${escaped(name)}(,|…|$)`) });

/** Where something is once it has stopped moving. Markers follow the view only when it rests. */
export async function restingCentre(locator) {
  let last;
  await expect
    .poll(
      async () => {
        const before = last;
        last = await centreOf(locator);
        return before?.x === last.x && before.y === last.y;
      },
      { intervals: [800] },
    )
    .toBe(true);
  return last;
}

/** Opens a device's quick controls by touch, through the list of a merged marker if need be. */
export async function tapMarker(page, name) {
  const target = marker(page, name);
  const at = await restingCentre(target);
  const isMerged = !(await target.getAttribute('aria-label')).startsWith(`${name},`);
  await (await fingers(page)).tap(at);
  if (!isMerged) return;
  const list = sheet(page).or(page.getByRole('complementary'));
  await list.getByRole('button', { name: new RegExp(`^${escaped(name)},`) }).tap();
}
