import { button, changeDevice, control, launchWith, sentCommands, sheet, stored, visit } from './support/app';
import { setPremium } from './support/premium';
import { expect, test } from './support/test';
import { centreOf, fingers } from './support/touch';

const DEVICES = ['sofa-lamp', 'bay-window', 'hall-light', 'kitchen-light', 'thermostat', 'spa', 'garage-door'];

const group = (scope, name) => control(scope, 'group', name);
const medium = (page) => group(page, 'Home screen, medium');
const large = (page) => group(page, 'Home screen, large');
const car = (page) => group(page, 'Car screen');
const flip = (page, name) => control(page, 'switch', name).tap();

const edit = (page, type, id, fields) =>
  page.evaluate(
    (change) => {
      const { records } = globalThis.domaplan.session.homes.state.getState().owner;
      const propertyId = records.view.getState().property.id;
      records.apply([{ ...change, fields: change.fields && { propertyId, ...change.fields } }]);
    },
    { type, id, fields },
  );

const putGarageFirst = (page, type) =>
  edit(page, type, 'garage-door.position', { deviceId: 'garage-door', control: 'position', order: -1 });

async function launchPremium(page, path, sample = { habits: true }) {
  await launchWith(page, { devices: DEVICES, ...sample }, path);
  await setPremium(page);
}

test('a widget is set up, reordered by drag and pressed', async ({ page }) => {
  await launchPremium(page, '/dev', {});
  await button(medium(page), /^No controls yet/).tap();
  await button(page, 'Add controls').tap();
  await control(group(sheet(page), 'Bay window'), 'checkbox', 'Position').tap();
  await control(page, 'searchbox', 'Device or room').fill('HALL');
  await control(group(sheet(page), 'Hall light'), 'checkbox', 'On/off').tap();
  await button(sheet(page), 'Done').tap();
  await expect(sheet(page)).toHaveCount(0);
  await expect(group(page, 'Medium widget')).toHaveText(/Bay window.*Hall light/);

  const from = await centreOf(page.getByTestId('handle-hall-light.on'));
  await (await fingers(page)).drag(from, { x: from.x, y: from.y - 100 }, { holdMs: 400 });
  await expect(group(page, 'Medium widget')).toHaveText(/Hall light.*Bay window/);
  expect(await stored(page, 'favorites')).toEqual([]);

  await visit(page, '/dev');
  await flip(medium(page), 'Hall light, Off');
  await expect(control(large(page), 'switch', /^Hall light, On/)).toBeChecked();
  await button(large(page), 'Bay window: Close').tap();
  await expect(medium(page)).toContainText(/Closing|Closed/);
  expect(await sentCommands(page)).toEqual([
    ['hall-light', 'on', true],
    ['bay-window', 'move', 'close'],
  ]);
});

test('a widget shows only what happened: its age, silence and Offline, and never the demo', async ({ page }) => {
  await page.clock.install();
  await launchPremium(page, '/dev');
  await flip(page, 'Four hours later');
  await expect(control(medium(page), 'switch', 'Hall light, Off, Over 3 h ago')).toBeVisible();
  await flip(page, 'Four hours later');

  await flip(page, 'Silent');
  await flip(medium(page), 'Hall light, Off');
  await expect(control(medium(page), 'switch', 'Hall light, Sending…')).not.toBeChecked();
  await page.clock.fastForward(11_000);
  await expect(control(medium(page), 'switch', 'Hall light, Did not respond')).not.toBeChecked();
  await flip(page, 'Silent');

  await changeDevice(page, 'sofa-lamp', {}, false);
  await expect(button(medium(page), 'Sofa lamp, Offline')).toBeVisible();
  await page.evaluate(() => globalThis.domaplan.session.homes.enterDemo('en'));
  await edit(page, 'device', 'hall-light', { name: 'My own <b>lamp</b>' });
  await expect(medium(page)).toContainText('My own <b>lamp</b>');
  await edit(page, 'setting', 'language', { value: 'de' });
  await expect(medium(page)).toContainText('offen');

  await page.evaluate(() =>
    globalThis.domaplan.widgets.openLink(globalThis.domaplan.widgets.linkTo({ action: 'setUp' })),
  );
  await expect(group(page, 'Mittleres Widget')).toContainText('My own <b>lamp</b>');
});

test('on an iPhone a press opens the app, a garage door asks, and a link from elsewhere does nothing', async ({
  page,
}) => {
  await launchPremium(page, '/dev');
  await putGarageFirst(page, 'widgetItem');
  await flip(page, 'Presses open the app, as on iPhone');
  await page.evaluate(() => {
    const { linkTo, openLink } = globalThis.domaplan.widgets;
    const link = linkTo({ action: 'send', deviceId: 'sofa-lamp', control: 'on', value: false });
    openLink(link.replace(/\w+$/, '0'.repeat(64)));
    openLink(link.replace(/\/\w+$/, ''));
  });

  for (const answer of ['Cancel', 'Open']) {
    await button(large(page), 'Garage door: Open').tap();
    await expect(sheet(page)).toContainText('Garage door');
    expect(await sentCommands(page)).toEqual([]);
    await button(sheet(page), answer).tap();
    await expect(sheet(page)).toHaveCount(0);
  }
  await flip(medium(page), 'Hall light, Off');
  await expect(control(page, 'dialog', 'Hall light')).toBeVisible();
  await expect
    .poll(() => sentCommands(page))
    .toEqual([
      ['garage-door', 'move', 'open'],
      ['hall-light', 'on', true],
    ]);
});

test('the car works favorites and scenarios, asks before the garage opens, and says when home is out of reach', async ({
  page,
}) => {
  await launchPremium(page, '/dev');
  await putGarageFirst(page, 'favorite');
  await edit(page, 'scenario', 'welcome', { actions: [{ deviceId: 'garage-door', control: 'position', value: 100 }] });
  await flip(page, 'Car connected');
  await expect(car(page).getByRole('button')).toHaveText([
    /^Garage door/,
    /^Sofa lamp/,
    /^Bay window/,
    /^Evening/,
    /^Film night/,
    /^Welcome home/,
  ]);

  for (const name of [/^Garage door/, /^Welcome home/]) {
    await button(car(page), name).tap();
    await expect(car(page)).toContainText(/Open .Garage door/);
    await button(car(page), 'Cancel').tap();
  }
  await button(car(page), /^Sofa lamp, On/).tap();
  await expect(button(car(page), 'Sofa lamp, Off')).toBeVisible();
  expect(await sentCommands(page)).toEqual([['sofa-lamp', 'on', false]]);

  await button(car(page), /^Film night/).tap();
  await button(car(page), 'OK').tap();
  await expect(button(car(page), /^Sofa lamp, On · 15/)).toBeVisible();

  for (const id of DEVICES) await changeDevice(page, id, {}, false);
  await expect(car(page)).toContainText('Home is out of reach');
  await button(car(page), 'OK').tap();
  await changeDevice(page, 'garage-door', {});
  await button(car(page), 'Garage door, Closed').tap();
  await button(car(page), 'Open').tap();
  await expect(button(car(page), /^Garage door, Open/)).toBeVisible();
});

test('deleting a device removes its items, and a refund locks the widgets and the car', async ({ page }) => {
  await launchPremium(page, '/dev');
  await flip(page, 'Car connected');
  const surfaces = [medium(page), large(page), car(page)];
  for (const surface of surfaces) await expect(surface).toContainText('Sofa lamp');

  await edit(page, 'device', 'sofa-lamp', null);
  for (const surface of surfaces) await expect(surface).not.toContainText('Sofa lamp');

  await setPremium(page, false);
  for (const surface of surfaces) await expect(surface).toHaveText(/^(?!.*Bay window).*needs? Premium/);
  await button(medium(page), /^Widgets need Premium/).tap();
  await expect(button(page, 'See Premium')).toBeVisible();
});
