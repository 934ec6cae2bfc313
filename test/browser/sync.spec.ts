import { create, remove, rename } from '../records/changes';
import { button, control, launch, launchWith, sentCommands, sheet, stored, tab, text, visit } from './support/app';
import { expectStatus, joinFromWelcome, setCloud, signInWith, syncNow, test, turnOnSync } from './support/sync';
import { expect } from './support/test';

const LAMPS = [1, 2, 3, 4, 5];
const lamp = (n) => create.device(`sofa-lamp~${n}`, { name: `Lamp ${n}` });
const HOME = { records: [create.property(), create.floor(), create.room(), ...LAMPS.map(lamp)] };

const edit = (page, changes) =>
  page.evaluate((all) => void globalThis.domaplan.session.homes.state.getState().owner.records.apply(all), changes);
const names = async (page, list) => (await stored(page, list)).map(({ name }) => name);

async function shareHome(page, second) {
  await launchWith(page, HOME);
  await turnOnSync(page);
  await joinFromWelcome(second);
  await tab(second, 'Devices').tap();
}

test('acceptance 10: a second phone gets the property, to be set up there, and edits made offline', async ({
  page,
  second,
}) => {
  await shareHome(page, second);
  expect(await names(second, 'properties')).toEqual(['Le Mas']);
  await expect(button(second, 'Lamp 1, Set up on this device')).toBeVisible();

  await setCloud(page, { unreachable: true });
  await edit(page, [rename('device', 'Reading lamp', 'sofa-lamp~1')]);
  await launch(page, '/settings/sync');
  await expectStatus(page, 'Waiting to sync');
  await expect(text(page, /1 change is saved here/)).toBeVisible();
  await setCloud(page, { unreachable: false });
  await button(page, 'Sync now').tap();
  await expectStatus(page, 'Up to date');
  await expect(button(second, 'Reading lamp, Set up on this device')).toBeVisible({ timeout: 30_000 });
});

test('acceptance 3: a synced property with five devices stays whole on a free phone', async ({ page, second }) => {
  await shareHome(page, second);
  await second.evaluate(async () => {
    const { records, connections, drivers } = globalThis.domaplan.session.homes.state.getState().owner;
    const driver = drivers.at(-1);
    const { id: connectionId } = await connections.add(driver.id, await driver.pair({}));
    const { devices } = records.view.getState();
    connections.link(devices.map(({ id }) => ({ deviceId: id, connectionId, handle: id.replace('~', '#') })));
  });
  for (const n of LAMPS) await control(second, 'switch', new RegExp(`Lamp ${n}`)).tap();
  await expect.poll(() => sentCommands(second)).toEqual(LAMPS.map((n) => [`sofa-lamp#${n}`, 'on', false]));

  await button(second, 'Add device').tap();
  await expect(control(second, 'dialog', 'Domaplan Premium')).toBeVisible();
  expect(await stored(second, 'devices')).toHaveLength(5);
});

test('a backup is made, restored on both phones with the links kept, and deleted', async ({ page, second }) => {
  await launchWith(page, HOME, '/settings/backups');
  await signInWith(page, 'Turn on sync');
  await button(page, 'Back up now').tap();
  const backup = button(page, /\d KB, 1 room, 5 devices$/);
  await expect(backup).toBeVisible();
  await edit(page, [remove('device', 'sofa-lamp~1')]);
  await syncNow(page);
  await joinFromWelcome(second);
  expect(await stored(second, 'devices')).toHaveLength(4);

  await backup.tap();
  await button(page, 'Restore').tap();
  await expect(sheet(page)).toContainText('“Le Mas” as it is now (1 room, 4 devices) is replaced');
  await button(page, 'Replace my property').tap();
  await expect(text(page, 'Before the last restore')).toBeVisible();
  for (const phone of [page, second, second]) await syncNow(phone);
  expect(await stored(second, 'devices')).toHaveLength(5);

  await backup.tap();
  await button(page, 'Delete').tap();
  await button(page, 'Delete backup').tap();
  await expect(text(page, 'No backups yet')).toBeVisible();
  await visit(page, '/devices');
  await expect(control(page, 'switch', /Lamp 1/)).toBeChecked();
});

test('two properties are both kept until the owner chooses, and the other is backed up', async ({ page, second }) => {
  await launchWith(page, HOME);
  await turnOnSync(page);
  await launchWith(second, { records: [create.property('chalet', { name: 'Chalet' })] }, '/settings/sync');
  await signInWith(second, 'Turn on sync');
  await expect(control(second, 'radio', /^Chalet/)).toBeChecked();
  await button(second, 'Decide later').tap();
  await button(second, 'Choose a property').tap();
  await control(second, 'radio', /^Le Mas, 1 room, 5 devices/).tap();
  await button(second, 'Use “Le Mas”').tap();
  await expect.poll(() => names(second, 'properties')).toEqual(['Le Mas']);
  await visit(second, '/settings/backups');
  await expect(button(second, /Chalet/)).toBeVisible();
});

test('another account opens another home, and deleting cloud data keeps this one', async ({ page, account }) => {
  await launchWith(page, HOME);
  await turnOnSync(page);
  await setCloud(page, { account: `${account}-other` });
  await button(page, 'Change account').tap();
  await signInWith(page, 'Change account', sheet(page));
  await expect(text(page, 'No property in this account yet')).toBeVisible();

  await setCloud(page, { account });
  await signInWith(page, 'Change account');
  await tab(page, 'Settings').tap();
  await setCloud(page, { revoked: true });
  await button(page, 'Cloud sync, Needs attention').tap();
  await signInWith(page, 'Sign in again');
  await button(page, 'Back').tap();
  await expect(button(page, /^Cloud sync, Up to date · \w+, \d\d:\d\d$/)).toBeVisible();

  await button(page, 'Delete cloud data').tap();
  await button(sheet(page), 'Delete cloud data').tap();
  await expect(button(page, 'Cloud sync, Sync is off')).toBeVisible();
  expect(await stored(page, 'devices')).toHaveLength(5);
});

test('the demo reaches neither sync nor backups', async ({ page }) => {
  await launch(page);
  await button(page, 'Try demo').tap();
  await tab(page, 'Settings').waitFor();
  for (const [path, title] of Object.entries({ '/settings/sync': 'Cloud sync', '/settings/backups': 'Backups' })) {
    await visit(page, path);
    await expect(control(page, 'heading', title)).toBeVisible();
    await expect(text(page, 'The demo is never saved')).toBeVisible();
    await expect(button(page, 'Turn on sync')).toHaveCount(0);
  }
});
