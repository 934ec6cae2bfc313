import { button, launch, launchWith, text, visit } from './support/app';
import { flip, pick, tickBox } from './support/pairing';
import { expect, test } from './support/test';

const seen = (page, name) => page.evaluate((key) => globalThis.domaplan.permissions[key], name);

for (const [way, permission, explanation, result] of [
  ['Bluetooth', 'bluetooth', /hear the sensors near you/, 'Thermometer 1A01'],
  ['Local network', 'lan', /find your hubs and devices/, 'Stand-in home'],
  ['Home app', 'homeFramework', /accessories of your Home app/, 'Kettle'],
]) {
  test(`acceptance 9: ${way} denied shows an explanation with a settings button`, async ({ page }) => {
    await launchWith(page, { devices: [], linked: false }, '/devices/add');
    await flip(page, 'permissions', { [permission]: false });
    await pick(page, way);
    await expect(text(page, explanation)).toBeVisible();
    expect(await seen(page, 'requested')).toEqual([permission]);

    await button(page, 'Open settings').tap();
    await expect.poll(() => seen(page, 'settingsOpened')).toBe(1);

    await flip(page, 'permissions', { [permission]: true });
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await expect(text(page, result)).toBeVisible();
  });
}

test('the demo offers only its own hub, and asks for no permission', async ({ page }) => {
  await launch(page);
  await button(page, 'Try demo').tap();
  await page.getByRole('tab').first().waitFor();
  await visit(page, '/devices/add');
  await expect(button(page, /^(Local network|Bluetooth|Home app|Manufacturer)/)).toHaveCount(1);
  await pick(page, 'Local network');
  await expect(tickBox(page, 'Fan')).toBeVisible();
  expect(await seen(page, 'requested')).toEqual([]);
});

test('a search that finds nothing says what to try, and so does a radio that is off', async ({ page }) => {
  await page.clock.install();
  await launchWith(page, { devices: [], linked: false }, '/devices/add');
  await flip(page, 'network', { announcing: false });
  await flip(page, 'native', { radioOn: false, sensorsNearby: false });
  const waitInVain = async (hint) => {
    await expect(text(page, hint)).toBeVisible();
    await page.clock.fastForward(9_000);
  };

  await pick(page, 'Local network');
  await waitInVain(/on your Wi-Fi appear here/);
  await expect(text(page, /same Wi-Fi as the device/)).toBeVisible();

  await button(page, 'Back').tap();
  await pick(page, 'Bluetooth');
  await expect(text(page, /Bluetooth is off/)).toBeVisible();
  await flip(page, 'native', { radioOn: true });
  await page.clock.fastForward(1_000);
  await button(page, 'Retry').tap();
  await waitInVain(/Sensors appear as they send/);
  await expect(text(page, /Move closer to the sensor/)).toBeVisible();

  await flip(page, 'native', { sensorsNearby: true });
  await expect(tickBox(page, 'Window 2B02')).toBeVisible();
  await expect(text(page, /^Not compatible · Its data is encrypted/)).toBeVisible();
});
