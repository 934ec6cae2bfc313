import { button, control, launch, launchWith, sheet, stored } from './support/app';
import { createProperty, drawRoom, placeDevice } from './support/editor';
import { test } from './support/hub';
import { connectHub, field, pick, signIn, tickBox } from './support/pairing';
import { marker, tapMarker } from './support/plan';
import { expect } from './support/test';

async function nameAndPlace(page, name) {
  await button(page, 'Continue').tap();
  await field(page, 'Name').fill(name);
  await button(page, 'Place on plan').tap();
  await placeDevice(page);
}

test('a new owner draws a room, places a light of their hub, switches it, and finds it all after a restart', async ({
  page,
  hub,
}) => {
  await launch(page);
  await createProperty(page, 'Home');
  await drawRoom(page, 'Den');
  await button(page, 'Add device').tap();
  await connectHub(page, hub);
  await page.getByRole('searchbox').fill('spots');
  await tickBox(page, 'Kitchen spots').tap();
  await nameAndPlace(page, 'Spots');

  await tapMarker(page, 'Spots');
  const toggle = control(sheet(page), 'switch', 'Spots');
  await toggle.tap();
  await expect(toggle).toBeChecked();
  await expect.poll(() => JSON.stringify(hub.calls)).toMatch(/turn_on/);
  expect(hub.calls).toHaveLength(1);
  hub.set('light.kitchen_spots', 'off');
  await expect(toggle).not.toBeChecked();

  await launch(page);
  hub.set('light.kitchen_spots', 'on', { brightness: 255 });
  await expect(marker(page, 'Spots')).toHaveAccessibleName('Spots, On · 100%');
  const [room] = await stored(page, 'rooms');
  expect(await stored(page, 'devices')).toMatchObject([{ name: 'Spots', roomId: room.id, floorId: room.floorId }]);
});

const WAYS = {
  lan: async (page) => {
    await pick(page, 'Local network');
    await pick(page, 'shellypro');
  },
  bluetooth: (page) => pick(page, 'Bluetooth'),
  homeFramework: (page) => pick(page, 'Home app'),
  vendorCloud: async (page) => {
    await pick(page, 'Manufacturer account');
    await signIn(page, { 'Application key': 'stand-in-key', 'Application secret': 'stand-in-secret' });
  },
};

for (const [integration, connect] of Object.entries(WAYS)) {
  test(`a device found by ${integration} ends on the plan, with its state`, async ({ page }) => {
    await launchWith(page, { devices: [], linked: false });
    await button(page, 'Add device').tap();
    await connect(page);
    const first = page.getByRole('checkbox').first();
    if (!(await first.isChecked())) await first.tap();
    await nameAndPlace(page, 'Newcomer');
    await expect(marker(page, 'Newcomer')).toHaveAccessibleName(/^Newcomer, .*(\d|On\b|Off\b|Closed|Open)/);
    const [device] = await stored(page, 'devices');
    expect(device).toMatchObject({ integration, floorId: 'ground' });
    expect(device.roomId ?? device.zoneId).not.toBeNull();
  });
}
