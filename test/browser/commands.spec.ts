import { button, changeDevice, control, launchWith, sentCommands, text, visit } from './support/app';
import { openControls, setNetwork } from './support/controls';
import { addFromHub, test as hubTest } from './support/hub';
import { expect, test } from './support/test';

const SILENCE = 'Device did not respond';

/** Opens a device's sheet and stops the clock, so that seconds pass only when the test says so. */
async function openWithClock(page, id, name, values) {
  await page.clock.install();
  await launchWith(page, { devices: [id] });
  const sheet = await openControls(page, name);
  await changeDevice(page, id, values);
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 15_000);
  return sheet;
}

/** From now on devices take commands, and report only what the test makes them report. */
const takeOverReports = (page) =>
  page.evaluate(() => void (globalThis.domaplan.local.simulation.send = async () => 'sent'));

async function tapAt(slider, share) {
  const { width, height } = await slider.boundingBox();
  await slider.tap({ position: { x: width * share, y: height / 2 } });
}

test('acceptance 6: a light flips at a tap, and a silent one reverts with a message', async ({ page }) => {
  const sheet = await openWithClock(page, 'hall-light', 'Hall light', { on: false });
  const toggle = sheet.getByRole('switch');
  await toggle.tap();
  await expect(toggle).toBeChecked();
  await expect(toggle.getByRole('progressbar')).toHaveCount(0);

  await page.clock.fastForward(1_000);
  await setNetwork(page, { silent: true });
  await toggle.tap();
  await expect(toggle).not.toBeChecked();
  await page.clock.fastForward(9_900);
  await expect(toggle.getByRole('progressbar')).toBeVisible();
  await expect(text(page, SILENCE)).toHaveCount(0);

  await page.clock.fastForward(100);
  await expect(toggle).toBeChecked();
  await page.clock.resume();
  await expect(text(page, SILENCE)).toBeVisible();
});

test('case C11: a stale "off" does not flick a pending light back', async ({ page }) => {
  const sheet = await openWithClock(page, 'hall-light', 'Hall light', { on: false });
  const toggle = sheet.getByRole('switch');
  await takeOverReports(page);
  await toggle.evaluate((element) => {
    globalThis.shownStates = [];
    const note = () => globalThis.shownStates.push(element.ariaChecked);
    new MutationObserver(note).observe(element, { attributeFilter: ['aria-checked'] });
  });

  await toggle.tap();
  await expect(toggle).toHaveAttribute('aria-busy', 'true');
  await page.clock.fastForward(300);
  await changeDevice(page, 'hall-light', { on: false });
  await page.clock.fastForward(2_700);
  await expect(toggle).toHaveAttribute('aria-busy', 'true');
  await changeDevice(page, 'hall-light', { on: true });

  await expect(toggle).toHaveAttribute('aria-busy', 'false');
  expect(await page.evaluate(() => globalThis.shownStates)).toEqual(['true']);
});

test('case C12: brightness stays where it was put while the lamp fades, or falls back at 10 s', async ({ page }) => {
  const sheet = await openWithClock(page, 'desk-lamp', 'Desk lamp', { brightness: 20 });
  const slider = sheet.getByRole('slider');
  await takeOverReports(page);

  for (const lastReport of [80, 60]) {
    await changeDevice(page, 'desk-lamp', { brightness: 20 });
    await tapAt(slider, 0.8);
    await changeDevice(page, 'desk-lamp', { brightness: 60 });
    await page.clock.fastForward(9_900);
    await expect(slider).toHaveAttribute('aria-valuenow', '80');
    await changeDevice(page, 'desk-lamp', { brightness: lastReport });
    await page.clock.fastForward(100);
    await expect(sheet.getByRole('progressbar')).toHaveCount(0);
    await expect(slider).toHaveAttribute('aria-valuenow', String(lastReport));
  }
});

test('case C13: a shutter that takes 25 s and stops at 31 for 30 is no error', async ({ page }) => {
  const sheet = await openWithClock(page, 'bay-window', 'Bay window', { position: 0 });
  const slider = sheet.getByRole('slider');
  await takeOverReports(page);

  await tapAt(slider, 0.3);
  await changeDevice(page, 'bay-window', { activity: 'opening' });
  await page.clock.fastForward(11_000);
  await expect(text(sheet, 'Opening')).toBeVisible();
  await expect(slider).toHaveAttribute('aria-valuenow', '30');
  await expect(page.getByText(SILENCE)).toHaveCount(0);

  await page.clock.fastForward(14_000);
  await changeDevice(page, 'bay-window', { activity: 'idle', position: 31 });
  await expect(slider).toHaveAttribute('aria-valuetext', '31% open');
  expect(await sentCommands(page)).toEqual([['bay-window', 'position', 30]]);
});

test('case C14: an inverted shutter at 100 is closed, and 30% open is sent as 70', async ({ page }) => {
  await launchWith(page, { devices: ['bedroom-shutter'] }, '/devices/bedroom-shutter');
  const slider = control(page, 'slider', 'Position');
  await expect(slider).toHaveAttribute('aria-valuetext', 'Open');
  await button(page, 'Edit device').tap();
  await control(page, 'switch', /^Invert direction/).tap();
  await button(page, 'Back').tap();

  await expect(slider).toHaveAttribute('aria-valuetext', 'Closed');
  await tapAt(slider, 0.3);
  await expect.poll(() => sentCommands(page)).toEqual([['bedroom-shutter', 'position', 70]]);
});

test('case C17: the valve closes at 10 minutes though the app quit at 2', async ({ page }) => {
  const sheet = await openWithClock(page, 'sprinkler', 'Sprinkler', { on: false });
  await button(sheet, 'Water for 10 min').tap();
  await expect(text(sheet, 'Watering · 10 min')).toBeVisible();
  await page.clock.fastForward('02:00');
  await expect(text(sheet, 'Watering · 8 min')).toBeVisible();

  // The valve lives in this page too: the app's side is shut down, and the test watches in its place.
  await page.evaluate(() => {
    const { session, local } = globalThis.domaplan;
    session.homes.state.getState().owner.dispose();
    const onReport = (_, { values }) => void (globalThis.isValveOpen = values.on);
    local.simulation.subscribe([{ handle: 'sprinkler' }], { onReport, onAlive() {} });
  });
  await page.clock.fastForward('07:59');
  expect(await page.evaluate(() => globalThis.isValveOpen)).toBe(true);
  await page.clock.fastForward('00:02');
  expect(await page.evaluate(() => globalThis.isValveOpen)).toBe(false);
  expect(await sentCommands(page)).toEqual([['sprinkler', 'runMinutes', 10]]);
});

hubTest('case C17: a hub times the run, and a plain valve is offered none', async ({ page, hub }) => {
  const attributes = { friendly_name: 'Garden tap', device_class: 'water', supported_features: 3 };
  hub.add({ entity_id: 'valve.garden_tap', state: 'closed', attributes });
  await launchWith(page, { devices: [] });
  await addFromHub(page, hub, ['Vegetable patch', 'Garden tap']);
  await visit(page, '/devices');

  await button(page, 'Garden tap, Off').tap();
  await expect(control(page, 'heading', 'Irrigation')).toBeVisible();
  await expect(control(page, 'switch', 'Garden tap')).toBeVisible();
  await expect(button(page, /^Water for/)).toHaveCount(0);
  await button(page, 'Back').tap();

  await button(page, 'Vegetable patch, Off').tap();
  await button(page, 'Water for 10 min').tap();
  await expect(button(page, 'Stop')).toBeVisible();
  expect(hub.calls).toEqual([['rainbird.start_irrigation', 'switch.vegetable_patch', { duration: 10 }]]);
});
