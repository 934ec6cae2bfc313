import { button, changeDevice, control, launch, launchWith, sheet, stored, tab, TABLET, text } from './support/app';
import { closeSheet, commandLog } from './support/controls';
import { countFrameRequests } from './support/frames';
import { restingCentre } from './support/plan';
import { expect, test } from './support/test';
import { fingers } from './support/touch';

const cards = (page) => page.getByTestId('device-card').filter({ visible: true });
const favorite = (page, name) => page.getByLabel(new RegExp(`^Favorite: ${name}`));

test('case C19: Devices finds a name typed without accents, and filters by kind and room', async ({ page }) => {
  await launchWith(page, { language: 'fr' }, '/devices');
  await button(page, 'Search').tap();
  await page.getByRole('searchbox').fill('cuisine ECLAIRAGE');
  await expect(cards(page)).toHaveText([/^Éclairage cuisine/]);
  await button(page, 'Close search').tap();

  await control(page, 'radio', 'Shutters').tap();
  await expect(cards(page)).toHaveCount(3);
  await button(page, 'All rooms').tap();
  await control(sheet(page), 'radio', /^Garage/).tap();
  await expect(cards(page)).toHaveText([/^Porte de garage/]);

  await control(page, 'radio', 'Lights').tap();
  await button(page, 'Show all devices').tap();
  await expect(button(page, 'Lampe canapé, On · 70%')).toBeVisible();
});

test('with 2,000 devices only those in sight are mounted, and a change touches one card', async ({ page }) => {
  await launchWith(page, { devices: 2000 }, '/devices');
  await expect(text(page, /^2,000 devices · 74 offline/)).toBeVisible();
  await control(page, 'radio', 'Climate').tap();
  await expect(cards(page).filter({ hasNotText: 'Heating to' })).toHaveCount(0);
  expect(await cards(page).count()).toBeLessThan(40);

  const name = (await cards(page).first().innerText()).split('\n')[0];
  await cards(page).evaluateAll((mounted) => {
    globalThis.touched = new Set();
    for (const card of mounted) {
      const note = () => globalThis.touched.add(card.innerText.split('\n')[0]);
      new MutationObserver(note).observe(card, {
        subtree: true,
        attributes: true,
        characterData: true,
        childList: true,
      });
    }
  });
  await changeDevice(page, `thermostat#${Number(name.split(' ')[1]) - 1}`, { targetTemperature: 25 });
  await expect(button(page, `${name}, Heating to 25.0°`)).toBeVisible();
  expect(await page.evaluate(() => [...globalThis.touched])).toEqual([name]);
});

test('a room tells what it is doing, and switches off the lights that are on', async ({ page }) => {
  await launchWith(page, {}, '/zones');
  await changeDevice(page, 'leak', { leak: true });
  await expect(button(page, /^Bath, 1 device, Leak detected/)).toBeVisible();
  await button(page, /^Living room, 3 devices, 1 light on/).tap();
  await expect(cards(page)).toHaveCount(3);

  await button(page, 'All lights off').tap();
  await commandLog(page)(['sofa-lamp', 'on', false]);
  await expect(button(page, 'All lights off')).toBeDisabled();
  await button(page, 'Back').tap();
  await expect(button(page, 'Living room, 3 devices, Heating, 21.5° · 46%')).toBeVisible();
});

test('the plan picture of a room opens the Plan tab on its floor', async ({ page }) => {
  await launchWith(page, {}, '/zones/bedroom');
  await button(page, 'Show on plan').tap();
  await expect(control(page, 'radio', 'Upstairs')).toBeChecked();
});

test.describe('on a tablet', () => {
  test.use({ viewport: TABLET });
  test('a room shows the controls of its devices', async ({ page }) => {
    await launchWith(page, {}, '/zones/living');
    await control(page, 'radio', '25%').tap();
    await commandLog(page)(['bay-window', 'position', 25]);
  });
});

test('a device is renamed, moved and given another kind, and its deletion takes its uses along', async ({ page }) => {
  await launchWith(page, { habits: true }, '/devices');
  const lamp = async () => (await stored(page, 'devices')).find(({ id }) => id === 'sofa-lamp');
  const choose = async (row, choice) => {
    await button(page, row).tap();
    await control(sheet(page), 'radio', choice).tap();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  };
  await button(page, 'Sofa lamp, On · 70%').tap();
  await button(page, 'Edit device').tap();

  await button(page, /^Name/).tap();
  await sheet(page).getByRole('textbox').fill('  <b>Nook</b>   lamp ');
  await button(sheet(page), 'Save').tap();
  await choose(/^Kind/, 'Plug');
  await choose(/^Room or zone/, /^Kitchen/);
  const { position, ...moved } = await lamp();
  expect(moved).toMatchObject({ name: '<b>Nook</b> lamp', kind: 'plug', roomId: 'kitchen' });
  const [from, , to] = (await stored(page, 'rooms')).find(({ id }) => id === 'kitchen').polygon;
  expect([from.x < position.x, position.x < to.x, from.y < position.y, position.y < to.y]).not.toContain(false);

  await button(page, 'Delete device').tap();
  expect(await lamp()).toBeDefined();
  await button(sheet(page), 'Delete').tap();
  await expect(text(page, /^26 devices/)).toBeVisible();
  const uses = [...(await stored(page, 'favorites')), ...(await stored(page, 'widgetItems'))];
  uses.push(...(await stored(page, 'scenarios')).flatMap(({ actions }) => actions));
  expect(uses.map(({ deviceId }) => deviceId)).not.toContain('sofa-lamp');
});

test('favorites switch or open at a tap, reorder by drag, and keep their order after a restart', async ({ page }) => {
  await launchWith(page, { devices: ['sofa-lamp', 'hall-light'] }, '/devices');
  const got = commandLog(page);
  for (const [card, star] of [
    ['Hall light, Off', 'Favorite'],
    ['Sofa lamp, On · 70%', 'Brightness'],
  ]) {
    await button(page, card).tap();
    await control(page, 'checkbox', star).tap();
    await button(page, 'Back').tap();
  }
  await tab(page, 'Plan').tap();
  const [hall, sofa] = [favorite(page, 'Hall light'), favorite(page, 'Sofa lamp, Brightness · 70%')];

  await hall.tap();
  await got(['hall-light', 'on', true]);
  await sofa.tap();
  await expect(control(sheet(page), 'slider', 'Brightness')).toBeVisible();
  await expect(sheet(page)).toBeInViewport({ ratio: 0.999 });
  await closeSheet(page);

  const [first, second] = await Promise.all([restingCentre(hall), restingCentre(sofa)]);
  await (await fingers(page)).drag(first, { x: second.x + 70, y: second.y }, { holdMs: 900 });
  const order = async () => (await stored(page, 'favorites')).map(({ id }) => id);
  await expect.poll(order).toEqual(['sofa-lamp.brightness', 'hall-light.on']);
  await got();

  await launch(page, '/plan');
  await expect.poll(async () => (await sofa.boundingBox()).x < (await hall.boundingBox()).x).toBe(true);
});

test('the favorites strip requests no animation frames at rest', async ({ page }) => {
  await launchWith(page, { habits: true });
  await expect(favorite(page, 'Sofa lamp')).toBeVisible();
  await expect.poll(() => countFrameRequests(page)).toBe(0);
});

test('a favorite held at the edge of the strip scrolls it', async ({ page }) => {
  await launchWith(page, { habits: true });
  const lastFavorite = favorite(page, '').last();
  const start = await restingCentre(favorite(page, 'Sofa lamp'));
  await expect(lastFavorite).not.toBeInViewport();

  const touch = await fingers(page);
  const restingWidth = (await favorite(page, 'Sofa lamp').boundingBox()).width;
  await touch.send('touchStart', [start]);
  // The tile is scaled up once its drag has been activated.
  await expect
    .poll(async () => (await favorite(page, 'Sofa lamp').boundingBox()).width)
    .toBeGreaterThan(restingWidth + 5);
  await touch.send('touchMove', [{ x: 240, y: start.y }]);
  await touch.send('touchMove', [{ x: 385, y: start.y }]);
  await expect(lastFavorite).toBeInViewport();
});
