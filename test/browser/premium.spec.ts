import { button, control, launch, launchWith, stored, tab, text, visit } from './support/app';
import { setPremium, setStore } from './support/premium';
import { expect, test } from './support/test';

const THREE_DEVICES = { devices: ['sofa-lamp', 'bay-window', 'hall-light'] };
const upgradeSheet = (page) => control(page, 'dialog', 'Domaplan Premium');
const isPremium = (page) => page.evaluate(() => globalThis.domaplan.session.entitlement.state.getState().premium);

async function openFromMenu(page) {
  await button(page, 'Menu').tap();
  await button(page, 'Premium').tap();
}

test('acceptance 12: Buy shows the store’s price and unlocks scenarios, and Restore unlocks a second phone', async ({
  page,
  browser,
}) => {
  await launchWith(page, THREE_DEVICES, '/scenarios');
  await setStore(page, { euros: 12.5 });
  await button(page, 'See Premium').tap();
  await button(upgradeSheet(page), 'Buy for €12.50').tap();
  await expect(upgradeSheet(page)).toHaveCount(0);
  await expect(button(page, 'See Premium')).toHaveCount(0);
  await button(page, 'New scenario').first().tap();
  await expect(page).toHaveURL(/scenarios\/edit/);

  const second = await (await browser.newContext()).newPage();
  await launchWith(second, THREE_DEVICES, '/scenarios');
  await setStore(second, { purchase: 'elsewhere' });
  await button(second, 'See Premium').tap();
  await button(second, 'Restore purchase').tap();
  await expect(text(second, 'Your purchase is restored.')).toBeVisible();
  await expect(button(second, 'See Premium')).toHaveCount(0);
  await second.context().close();
});

test('each outcome has its own words, and a payment that clears carries on to Add device', async ({ page }) => {
  await launchWith(page, THREE_DEVICES, '/devices');
  const sheet = upgradeSheet(page);
  await setStore(page, { reachable: false });
  await button(page, 'Add device').tap();
  await expect(sheet).toContainText('The free version holds 3 devices');
  await expect(sheet).toContainText('The store can’t be reached');
  await expect(button(sheet, /^Buy/)).toHaveCount(0);

  await setStore(page, { reachable: true });
  await button(sheet, 'Retry').tap();
  await button(sheet, 'Restore purchase').tap();
  await expect(sheet).toContainText('no purchase to restore');

  for (const [nextPurchase, words] of [
    ['cancelled', 'Nothing was charged'],
    ['fails', 'did not go through'],
    ['pending', 'waiting for approval'],
  ]) {
    await setStore(page, { nextPurchase });
    await button(sheet, /^Buy/).tap();
    await expect(sheet).toContainText(words);
    expect(await isPremium(page)).toBe(false);
  }

  await setStore(page, { purchase: 'owned' });
  await expect(page).toHaveURL(/devices\/add/);
  await expect(sheet).toHaveCount(0);
});

test('a purchase that is already owned lasts offline, and its refund deletes nothing', async ({ page }) => {
  await launchWith(page, { habits: true }, '/settings');
  await setStore(page, { purchase: 'elsewhere' });
  await openFromMenu(page);
  await button(page, /^Buy/).tap();
  await expect(text(page, /You already own Premium/)).toBeVisible();

  await setStore(page, { reachable: false });
  await launch(page, '/settings');
  await openFromMenu(page);
  await expect(upgradeSheet(page)).toContainText('Yours for good');
  await expect(button(page, /^Buy/)).toHaveCount(0);

  await setStore(page, { reachable: true });
  await setPremium(page, false);
  await expect(button(page, /^Buy/)).toBeVisible();
  expect(await stored(page, 'scenarios')).toHaveLength(3);
  expect(await stored(page, 'widgetItems')).toHaveLength(5);
});

test('the demo shows premium features without granting them', async ({ page }) => {
  await launch(page);
  await button(page, 'Try demo').tap();
  await tab(page, 'Plan').waitFor();
  await visit(page, '/widgets');
  await button(page, 'Add controls').tap();
  await expect(control(page, 'dialog', 'Add controls')).toBeVisible();
  expect(await isPremium(page)).toBe(false);
});
