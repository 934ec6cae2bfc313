import { button, changeDevice, control, launch, launchWith, sentCommands, sheet, stored, text } from './support/app';
import { setPremium } from './support/premium';
import { expect, test } from './support/test';
import { centreOf, fingers } from './support/touch';

const card = (page, name) => control(page, 'group', name);
const notifier = (page) => page.evaluate(() => globalThis.domaplan.notifier.getState());
const scenario = async (page, name) => (await stored(page, 'scenarios')).find((each) => each.name === name);
const apply = (page, changes) =>
  page.evaluate((all) => globalThis.domaplan.session.homes.state.getState().owner.records.apply(all), changes);

/** On a Monday, well before the sample's own "Evening". */
async function openScenarios(page, sample) {
  await page.clock.setSystemTime('2027-01-04T19:50:00+01:00');
  await launchWith(page, sample, '/scenarios');
  await setPremium(page);
}

async function finishSheet(page) {
  await button(sheet(page), 'Done').tap();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test('acceptance 8: "Evening" closes the shutters at 20:00 on Monday, and notes its run', async ({ page }) => {
  await openScenarios(page, { devices: ['bay-window', 'bedroom-shutter', 'sofa-lamp'] });
  await button(page, 'Create a scenario').tap();
  await button(page, 'Save').tap();
  await expect(text(page, 'Enter a name.')).toBeVisible();
  await expect(text(page, /has no actions/)).toBeVisible();

  await control(page, 'textbox', 'Name').fill(' Evening ');
  await control(page, 'radio', /^At a time of day/).tap();
  await control(sheet(page), 'textbox', 'Hours').fill('20');
  await finishSheet(page);
  await button(page, 'Add action').tap();
  await button(sheet(page), /^Bay window/).tap();
  await control(sheet(page), 'checkbox', 'Bedroom shutter').tap();
  await finishSheet(page);
  expect((await notifier(page)).timesAsked).toBe(0);
  await button(page, 'Save').tap();
  await expect(card(page, 'Evening')).toContainText('Weekdays at 20:00');
  await expect(card(page, 'Evening')).toContainText('Closes Bay window and Bedroom shutter.');
  await expect(card(page, 'Evening')).toContainText('Not run yet');
  expect(await sentCommands(page)).toEqual([]);

  await page.clock.setSystemTime('2027-01-04T20:00:00+01:00');
  await expect(card(page, 'Evening')).toContainText('Last run today at 20:00');
  expect(await sentCommands(page)).toEqual([
    ['bay-window', 'position', 0],
    ['bedroom-shutter', 'position', 0],
  ]);
  await expect.poll(() => notifier(page)).toMatchObject({ timesAsked: 1, raised: [{ title: 'Evening' }] });
  await launch(page, '/scenarios');
  await expect(card(page, 'Evening')).toContainText('Last run today at 20:00');
});

test('a condition typed with a comma fires while it is enabled, silently without permission', async ({ page }) => {
  await openScenarios(page, { devices: ['thermostat', 'sprinkler'] });
  await page.evaluate(() => globalThis.domaplan.notifier.setState({ allows: false }));
  await button(page, /^Morning watering/).tap();
  await control(page, 'radio', /^When a device changes/).tap();
  await button(sheet(page), /^Thermostat/).tap();
  await control(sheet(page), 'textbox', 'Temperature').fill('hot');
  await control(sheet(page), 'textbox', 'Temperature').press('Enter');
  await expect(text(sheet(page), 'Enter a number, such as 21.5.')).toBeVisible();
  await control(sheet(page), 'textbox', 'Temperature').fill('25,5 °C');
  await finishSheet(page);
  await button(page, 'Save').tap();
  await expect(card(page, 'Morning watering')).toContainText('Thermostat: Temperature rises above 25.5 °C');

  const enabled = control(page, 'switch', 'Enable Morning watering');
  for (const [checked, sent] of [
    [false, []],
    [true, [['sprinkler', 'runMinutes', 10]]],
  ]) {
    await enabled.tap();
    await expect(enabled).toBeChecked({ checked });
    for (const temperature of [25.5, 26]) await changeDevice(page, 'thermostat', { temperature });
    expect(await sentCommands(page)).toEqual(sent);
  }
  expect((await notifier(page)).raised).toEqual([]);

  const { id, runsOn } = await scenario(page, 'Morning watering');
  await apply(page, [{ type: 'scenario', id, fields: { runsOn: 'the tablet' } }]);
  await button(page, /Another phone or tablet starts this scenario/).tap();
  await button(page, 'Start it from here instead').tap();
  await button(page, 'Save').tap();
  await expect.poll(() => scenario(page, 'Morning watering')).toMatchObject({ runsOn });
});

test('actions are reordered by drag, and leaving asks first; a run names the device that failed', async ({ page }) => {
  // A drag runs on the real clock, so the trigger is switched off instead.
  await launchWith(page, { habits: true }, '/scenarios');
  await apply(page, [{ type: 'scenario', id: 'evening', fields: { enabled: false } }]);
  await setPremium(page);
  await button(page, /^Evening/).tap();
  const handleOf = async (name) => ({ ...(await centreOf(button(page, name))), x: 38 });
  // The list takes a drag only once it has measured its rows and placed each one itself.
  const placedRows = page.locator('[style*="position: absolute"]', { hasNotText: 'Add action' });
  await expect(button(placedRows, /^Remove/)).toHaveCount(3);
  const { drag } = await fingers(page);
  await drag(await handleOf(/^Sofa lamp/), await handleOf(/^Bay window/), { holdMs: 400, restMs: 400 });
  await expect(button(page, /^Remove/).first()).toHaveAccessibleName(/Sofa lamp/);
  await button(page, 'Back').tap();
  await button(sheet(page), 'Keep editing').tap();
  await button(page, 'Save').tap();

  await changeDevice(page, 'bay-window', {}, false);
  await button(page, 'Run Evening now').tap();
  await expect(card(page, 'Evening')).toContainText('Did not work for Bay window.');
  expect(await sentCommands(page)).toEqual([
    ['sofa-lamp', 'brightness', 60],
    ['bedroom-shutter', 'position', 0],
  ]);
});

test('a scenario that lost its devices is flagged; a delete can be undone; a refund keeps them all', async ({
  page,
}) => {
  await openScenarios(page, { habits: true });
  await apply(
    page,
    ['kitchen-light', 'sofa-lamp', 'front-door'].map((id) => ({ type: 'device', id, fields: null })),
  );
  await expect(card(page, 'Film night')).toContainText('This scenario has no actions.');
  await expect(button(page, 'Run Film night now')).toBeDisabled();
  await expect(card(page, 'Welcome home')).toContainText('The device that started it was deleted.');

  await button(page, /^Film night/).tap();
  await button(page, 'Delete scenario').tap();
  await expect(text(page, '2 scenarios')).toBeVisible();
  await button(page, 'Undo').tap();

  await setPremium(page, false);
  await expect(text(page, '3 scenarios')).toBeVisible();
  await button(page, 'Run Evening now').tap();
  await expect(control(page, 'dialog', 'Domaplan Premium')).toBeVisible();
  expect(await sentCommands(page)).toEqual([]);
});
