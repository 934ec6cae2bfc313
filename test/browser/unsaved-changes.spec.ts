import { button, control, launchWith, stored } from './support/app';
import { field, pick } from './support/pairing';
import { expect, test } from './support/test';
import { centreOf, fingers } from './support/touch';

const getRenameSheet = (page) => page.getByRole('dialog', { name: 'Rename property' });
const getConfirmation = (page) => page.getByRole('dialog', { name: 'Discard changes?' });

async function typePropertyName(page, name) {
  await launchWith(page, { devices: [] }, '/settings');
  await button(page, /^Name/).tap();
  // A trial tap waits until the opening animation has ended.
  await button(getRenameSheet(page), 'Save').tap({ trial: true });
  await control(page, 'textbox', 'Name').fill(name);
}

async function answerConfirmation(page, answer) {
  await button(getConfirmation(page), answer).tap();
  await expect(getConfirmation(page)).toHaveCount(0);
}

test('Keep editing after a swipe restores the sheet with its text', async ({ page }) => {
  await typePropertyName(page, 'Lake house');
  const { x, y } = await centreOf(control(page, 'heading', 'Rename property'));
  await (await fingers(page)).drag({ x, y: y - 30 }, { x, y: y + 160 });
  await answerConfirmation(page, 'Keep editing');

  await expect(getRenameSheet(page)).toBeInViewport({ ratio: 0.99 });
  await button(page, 'Save').tap();
  await expect(button(page, 'Name, Lake house')).toBeVisible();
});

test('Discard after a backdrop tap closes the sheet without saving', async ({ page }) => {
  await typePropertyName(page, 'Lake house');
  await button(page, 'Dismiss').tap({ position: { x: 20, y: 20 } });
  await answerConfirmation(page, 'Discard');

  await expect(getRenameSheet(page)).toHaveCount(0);
  expect((await stored(page, 'property')).name).toBe('Villa Aurora');
});

test('leaving the pairing route with a typed sign-in asks for confirmation', async ({ page }) => {
  await launchWith(page, { devices: [] }, '/devices');
  await expect(control(page, 'heading', 'No devices yet')).toBeVisible();
  await button(page, 'Add device').tap();
  await pick(page, 'Local network');
  await pick(page, 'Home Assistant');
  await field(page, 'Access token').fill('typed-token');
  await page.goBack();
  await answerConfirmation(page, 'Keep editing');
  await expect(field(page, 'Access token')).toHaveValue('typed-token');
});
