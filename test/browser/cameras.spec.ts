import { button, control, launchWith, sheet, tab, text } from './support/app';
import { setPremium } from './support/premium';
import { expect, test } from './support/test';

const watched = (page) =>
  page.evaluate(() => [...globalThis.domaplan.local.viewers].map(({ handle }) => handle).sort());

test('the free version shows one live view and can switch it; premium shows four; leaving stops them', async ({
  page,
}) => {
  await launchWith(page, {}, '/cameras');
  await expect(text(page, 'Live')).toHaveCount(1);
  await button(page, 'Garden camera, switch camera').tap();
  await control(sheet(page), 'radio', /^Door camera/).tap();
  await expect.poll(() => watched(page)).toEqual(['door-camera']);

  await setPremium(page, true);
  await expect(text(page, 'Live')).toHaveCount(4);
  await button(page, 'Show Lawn camera fullscreen').tap();
  await expect.poll(() => watched(page)).toEqual(['lawn-camera']);
  await button(page, 'Close').tap();
  await tab(page, 'Zones').tap();
  await expect.poll(() => watched(page)).toEqual([]);
});

test('a picture that stops moving is not called live', async ({ page }) => {
  await launchWith(page, { devices: ['garden-camera'] }, '/cameras');
  await expect(text(page, 'Live')).toBeVisible();
  await page.evaluate(() => globalThis.domaplan.local.switches.setState({ silent: true }));
  await expect(text(page, 'Picture frozen')).toBeVisible();
  await expect(text(page, 'Live')).toBeHidden();
  await page.evaluate(() => globalThis.domaplan.local.switches.setState({ silent: false }));
  await expect(text(page, 'Live')).toBeVisible();
});
