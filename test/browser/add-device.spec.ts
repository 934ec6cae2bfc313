import { hubDevice } from '../../dev/stand-ins/network/hub-entities';
import { button, control, launchWith, sentCommands, sheet, stored, tab, text, visit } from './support/app';
import { test } from './support/hub';
import { connectHub, liveDevice, pick, tickBox } from './support/pairing';
import { setPremium } from './support/premium';
import { expect } from './support/test';

const THREE = ['sofa-lamp', 'bay-window', 'hall-light'];
const upgradeSheet = (page) => page.getByRole('dialog', { name: 'Domaplan Premium' });

test('acceptance 2: with three free devices, Add device shows the upgrade sheet', async ({ page }) => {
  await launchWith(page, { devices: THREE }, '/devices');
  await button(page, 'Add device').first().tap();
  await button(upgradeSheet(page), 'Close').tap();
  await expect(upgradeSheet(page)).toHaveCount(0);

  await visit(page, '/devices/add');
  await expect(upgradeSheet(page)).toBeVisible();
  await expect(button(page, /^Local network/)).toHaveCount(0);
  expect(await stored(page, 'devices')).toHaveLength(3);

  await button(upgradeSheet(page), /^Buy/).tap();
  await expect(text(page, 'Local network')).toBeVisible();
});

test('ticks stop at the free limit, and devices with no room go to the tray', async ({ page }) => {
  await launchWith(page, { devices: ['sofa-lamp'] }, '/devices/add');
  await pick(page, 'Stand-in network');
  await page.getByRole('searchbox').fill('LIGHT');
  for (const name of ['Bedside lamp', 'Desk lamp', 'Hall light']) await tickBox(page, name).tap();
  await button(upgradeSheet(page), 'Close').tap();
  await expect(upgradeSheet(page)).toHaveCount(0);

  await page.getByRole('searchbox').fill('sofa');
  await expect(text(page, 'Already added')).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveCount(0);

  await button(page, 'Add 2 devices').tap();
  await expect(button(page, 'Place 2 devices')).toBeVisible();
  expect((await stored(page, 'devices')).slice(1)).toMatchObject([{ position: null }, { position: null }]);
});

test.describe(() => {
  const ROOMS = ['Kitchen', 'Living room', 'Office', 'Bedroom', 'Garage', 'Guest room', 'Terrace'];
  const entities = Array.from({ length: 70 }, (_, at) =>
    hubDevice(`${ROOMS[at % 7]} ${at}`, ROOMS[at % 7].toUpperCase(), [
      `light.lamp_${at}`,
      'off',
      { supported_color_modes: ['onoff'] },
    ]),
  ).flat();
  test.use({ hubOptions: { entities } });

  test('70 hub devices are added and placed by room in three touches', async ({ page, hub }) => {
    await launchWith(page, { devices: [] }, '/devices/add');
    await setPremium(page);
    await connectHub(page, hub);
    for (const name of ['Select all', 'Add 70 devices', 'Show the plan']) await button(page, name).tap();
    await expect(tab(page, 'Plan')).toBeVisible();

    const devices = await stored(page, 'devices');
    const areas = [...(await stored(page, 'rooms')), ...(await stored(page, 'zones'))];
    const roomOf = ({ roomId, zoneId }) => areas.find(({ id }) => id === (roomId ?? zoneId)).name;
    expect(devices.map(roomOf)).toEqual(devices.map(({ name }) => name.replace(/ \d+$/, '')));
    expect(new Set(devices.map(({ floorId, position }) => `${floorId} ${position.x} ${position.y}`)).size).toBe(70);
    await expect.poll(() => liveDevice(page, devices[69].id)).toMatchObject({ values: { on: false } });
  });
});

test('case C18: at the free limit, a replaced bulb keeps its name, place, favorite and scenarios', async ({
  page,
  hub,
}) => {
  await launchWith(page, { devices: THREE, habits: true }, '/devices/sofa-lamp/edit');
  const kept = async () => [
    (await stored(page, 'devices')).map(({ id, name, floorId, roomId, position }) => [
      id,
      name,
      floorId,
      roomId,
      position,
    ]),
    await stored(page, 'favorites'),
    await stored(page, 'scenarios'),
  ];
  const before = await kept();

  await pick(page, 'Replace');
  await connectHub(page, hub);
  await page.getByRole('searchbox').fill('spots');
  await control(page, 'radio', /^Kitchen spots/).tap();
  await button(page, 'Replace').tap();
  await button(sheet(page), 'Use it anyway').tap();
  await expect(page).toHaveURL(/sofa-lamp\/edit/);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect(await kept()).toEqual(before);

  await expect.poll(() => liveDevice(page, 'sofa-lamp')).toMatchObject({ values: { on: false } });
  await visit(page, '/plan');
  await page
    .getByLabel(/^Favorite: Sofa lamp/)
    .filter({ visible: true })
    .tap();
  await expect.poll(() => JSON.stringify(hub.calls)).toMatch(/turn_on.*kitchen_spots|kitchen_spots.*turn_on/);
  expect(await sentCommands(page)).toEqual([]);
});
