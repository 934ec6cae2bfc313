import { button, control, launch, launchWith, sheet, stored, tab, TABLET, text, visit } from './support/app';
import { expect, test } from './support/test';
import { centreOf, fingers } from './support/touch';

/** Everything in storage but the cache of device states, which the owner's own home keeps writing. */
const storage = (page) =>
  page.evaluate(() =>
    Object.entries(localStorage)
      .filter(([key]) => !key.includes('state/'))
      .sort(),
  );

const inkOf = (locator) => locator.evaluate((element) => getComputedStyle(element).color);

async function choose(page, row, option) {
  await button(page, row).tap();
  await control(page, 'radio', option).tap();
  await expect(sheet(page)).toBeHidden();
}

test('acceptance 4: a light switched in the demo leaves the owner’s data as it was', async ({ page }) => {
  await launchWith(page, { devices: ['sofa-lamp', 'thermostat'] }, '/settings');
  const before = await storage(page);
  await button(page, 'Try demo').tap();
  await expect(text(page, 'Nothing here is saved')).toBeVisible();
  await tab(page, 'Devices').tap();
  await control(page, 'radio', 'Lights').tap();
  await control(page, 'switch', 'Sofa lamp').tap();
  await expect(button(page, 'Sofa lamp, Off')).toBeVisible();

  await button(page, 'Exit demo').tap();
  await tab(page, 'Devices').tap();
  await expect(button(page, 'Sofa lamp, On · 70%')).toBeVisible();
  expect(await stored(page, 'devices')).toHaveLength(2);
  expect(await storage(page)).toEqual(before);
});

test('the demo on a fresh install writes nothing, and leads back to Welcome', async ({ page }) => {
  await page.clock.install();
  await launch(page);
  const everything = () => page.evaluate(() => Object.entries(localStorage).sort());
  const before = await everything();
  await button(page, 'Try demo').tap();
  await tab(page, 'Energy').tap();
  await page.clock.runFor(5_000);
  await button(page, 'Exit demo').tap();
  await expect(button(page, 'Create my property')).toBeVisible();
  expect(await everything()).toEqual(before);
});

test('language and appearance changed in the demo are discarded on exit', async ({ page }) => {
  await launchWith(page, { devices: [] }, '/settings');
  const initialStorage = await storage(page);
  await button(page, 'Try demo').tap();
  await expect(text(page, 'Nothing here is saved')).toBeVisible();
  await tab(page, 'Settings').tap();
  await choose(page, /^Language/, 'Deutsch');
  await choose(page, /^Darstellung/, 'Dunkel');
  await expect(control(page, 'heading', 'Optionen')).toHaveCSS('color', 'rgb(250, 250, 250)');

  await button(page, 'Demo beenden').tap();
  await tab(page, 'Settings').tap();
  await expect(control(page, 'heading', 'Settings')).toHaveCSS('color', 'rgb(27, 27, 27)');
  expect(await storage(page)).toEqual(initialStorage);
});

test('the language chosen on Welcome persists after a restart', async ({ page }) => {
  await launch(page);
  await choose(page, /^Language/, 'Italiano');
  await launch(page);
  await expect(button(page, 'Prova la demo')).toBeVisible();
});

test('acceptance 11: German and dark apply at once, everywhere, and after a restart', async ({ page }) => {
  await launchWith(page, { devices: ['sofa-lamp'] }, '/devices');
  await tab(page, 'Settings').tap();
  await choose(page, /^Language/, 'Deutsch');
  await choose(page, /^Darstellung/, 'Dunkel');

  for (const restart of [false, true]) {
    if (restart) await launch(page);
    for (const name of ['Bereiche', 'Energie', 'Optionen', 'Geräte']) {
      await tab(page, name).tap();
      expect(await inkOf(control(page, 'heading', name))).toBe('rgb(250, 250, 250)');
    }
    await expect(button(page, /^Sofa lamp, An · 70\s%/)).toBeVisible();
  }
});

test.describe('on an Italian phone', () => {
  test.use({ locale: 'it-CH' });
  test('the app starts in Italian, and the demo’s names follow the language', async ({ page }) => {
    await launch(page);
    await button(page, 'Prova la demo').tap();
    await tab(page, 'Zone').tap();
    await expect(button(page, /^Cucina/)).toBeVisible();
    await tab(page, 'Opzioni').tap();
    await choose(page, /^Lingua/, 'Français');
    await tab(page, 'Zones').tap();
    await expect(button(page, /^Cuisine/)).toBeVisible();
  });
});

test('the drawer of a phone becomes a rail in a wide window', async ({ page }) => {
  await launchWith(page, { devices: [] });
  await expect(page.getByRole('tab')).toHaveText(['Plan', 'Zones', 'Devices', 'Energy', 'Settings']);
  await button(page, 'Menu').tap();
  await tab(page, 'Cameras').tap();
  await expect(text(page, 'No cameras yet')).toBeVisible();
  await page.setViewportSize(TABLET);
  await expect(page.getByRole('tab')).toHaveCount(8);
  await expect(button(page, 'Menu')).toBeHidden();
});

test('a sheet closes at any moment of its opening, by its backdrop and by a swipe, and opens again', async ({
  page,
}) => {
  await launchWith(page, { devices: [] }, '/settings');
  const opener = button(page, /^Language/);
  for (const delay of [0, 20, 60, 150]) {
    await opener.evaluate(async (element, ms) => {
      element.click();
      while (!document.querySelector('[role=dialog]')) await new Promise((resolve) => setTimeout(resolve));
      await new Promise((resolve) => setTimeout(resolve, ms));
      document.dispatchEvent(new KeyboardEvent('keyup', { key: 'Escape' }));
    }, delay);
    await expect(sheet(page)).toBeHidden();
  }
  await opener.tap();
  await button(page, 'Dismiss').tap({ position: { x: 20, y: 20 } });
  await expect(sheet(page)).toBeHidden();
  await opener.tap();
  await button(page, 'Close').tap({ trial: true });
  const { x, y } = await centreOf(control(sheet(page), 'heading', 'Language'));
  await (await fingers(page)).drag({ x, y: y - 30 }, { x, y: y + 300 });
  await expect(sheet(page)).toBeHidden();
  await choose(page, /^Language/, 'English');
});

test('a property keeps any name as text, refuses a long one, and is deleted only after a question', async ({
  page,
}) => {
  const name = '<b>"Chez" l’ami</b> {{count}} $t(x) 🏡';
  await launchWith(page, { devices: ['sofa-lamp'] }, '/settings');
  await button(page, /^Name/).tap();
  await control(page, 'textbox', 'Name').fill('🏡'.repeat(61));
  await button(page, 'Save').tap();
  await expect(text(page, 'A name can have up to 60 characters.')).toBeVisible();
  await control(page, 'textbox', 'Name').fill(`  ${name} `);
  await button(page, 'Save').tap();

  await button(page, 'Delete property').tap();
  await expect(control(page, 'heading', `Delete ${name}?`)).toBeVisible();
  await button(page, 'Cancel').tap();
  expect((await stored(page, 'property')).name).toBe(name);
  await button(page, 'Delete property').tap();
  await button(page, 'Delete and start over').tap();
  await expect(button(page, 'Create my property')).toBeVisible();
});

test('200 changes a second for a minute end in the right state, and the app still answers', async ({ page }) => {
  await page.clock.install();
  await launchWith(page, {}, '/devices/meter');
  for (let second = 0; second < 60; second++) {
    await page.evaluate((from) => {
      for (let at = 1; at <= 200; at++)
        globalThis.domaplan.local.change(at % 2 ? 'coffee' : 'meter', { powerW: (from + at) % 997 });
    }, second * 200);
    await page.clock.fastForward(1_000);
  }
  await expect(text(page, /^36\sW$/).first()).toBeVisible();
  await visit(page, '/devices/hall-light');
  await control(page, 'switch', 'Hall light').tap();
  await expect(control(page, 'switch', 'Hall light')).toBeChecked();
});

test.describe('when a screen fails', () => {
  test.use({ expectedError: /planted fault/ });
  test('the error screen leads back to the home', async ({ page }) => {
    await launchWith(page, { devices: ['sofa-lamp'] }, '/settings');
    await page.evaluate(() => {
      const { states } = globalThis.domaplan.session.homes.state.getState().owner;
      const { get } = states;
      globalThis.mend = () => (states.get = get);
      states.get = () => {
        throw new Error('planted fault');
      };
    });
    await tab(page, 'Devices').tap();
    await expect(text(page, 'Something went wrong')).toBeVisible();
    await page.evaluate(() => void globalThis.mend());
    await button(page, 'Back to my home').tap();
    await tab(page, 'Devices').tap();
    await expect(control(page, 'switch', 'Sofa lamp')).toBeVisible();
  });
});
