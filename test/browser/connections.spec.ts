import { button, launchWith, sheet, stored, text, visit } from './support/app';
import { addFromHub, test } from './support/hub';
import { connectHub, field, liveDevice, signIn, tickBox } from './support/pairing';
import { expect } from './support/test';

const keysHolding = (page, secret) =>
  page.evaluate((words) => Object.keys(localStorage).filter((key) => localStorage[key].includes(words)), secret);

const statusOf = async (page, id) => (await liveDevice(page, id)).status;

test('a sign-in names the field at fault, and keeps what was typed', async ({ page, hub }) => {
  await launchWith(page, { devices: [] }, '/devices/add');
  await connectHub(page, { address: ` http://${hub.address}/lovelace/0 `, token: '' });
  await expect(page.getByRole('alert')).toHaveText('This is needed to connect.');
  await signIn(page, { 'Access token': 'wrong' });
  await expect(page.getByRole('alert')).toHaveText(/refused this token/);

  await button(page, 'Back').tap();
  await button(sheet(page), 'Keep editing').tap();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await signIn(page, { 'Access token': hub.token });
  await expect(tickBox(page, 'Bedroom blind')).toBeVisible();
  expect(await keysHolding(page, hub.token)).toEqual([expect.stringMatching(/^stand-in-secrets/)]);
});

test('a hub whose token was revoked says so, and is repaired with its links', async ({ page, hub }) => {
  await launchWith(page, { devices: [], linked: false }, '/settings/hubs');
  await expect(text(page, 'Nothing connected yet')).toBeVisible();
  await addFromHub(page, hub, ['Kitchen spots']);
  await expect(button(page, /Connected · 1 device/)).toBeVisible();

  hub.hangUp('renewed-token');
  await expect(button(page, /Needs attention/)).toBeVisible();
  await button(page, 'Repair connection').tap();
  await expect(field(page, 'Address')).toHaveValue(new RegExp(hub.address));
  await expect(field(page, 'Access token')).toHaveValue('');
  await signIn(page, { 'Access token': 'renewed-token' });
  await expect(button(page, /Connected · 1 device/)).toBeVisible();
  await expect.poll(() => statusOf(page, 'hub-0')).toBe('online');
});

test('disconnecting erases the secret and keeps the devices, which one tap sets up again', async ({ page, hub }) => {
  await launchWith(page, { devices: [], linked: false }, '/settings/hubs');
  await addFromHub(page, hub, ['Kitchen spots', 'Reading lamp', 'Radiator', 'Bedroom blind']);
  const before = await stored(page, 'devices');

  await button(page, /Connected · 4 devices/).tap();
  await button(sheet(page), 'Disconnect').tap();
  await button(page.getByRole('dialog', { name: /^Disconnect/ }), 'Disconnect').tap();
  await expect(text(page, /^4 devices of your plan are not set up here/)).toBeVisible();
  await expect.poll(() => keysHolding(page, hub.token)).toEqual([]);
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await visit(page, '/devices/add?sets=hub-2');
  await connectHub(page, hub);
  await button(page, 'Set up all 4').tap();
  for (const { id } of before) await expect.poll(() => statusOf(page, id)).toBe('online');
  expect(await stored(page, 'devices')).toEqual(before);
  await expect(page).not.toHaveURL(/devices\/add/);
});
