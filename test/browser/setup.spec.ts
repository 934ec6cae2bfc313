import { polygonArea } from '@/domain/geometry/polygon';
import { SETUP_INSETS } from '@/features/editor/board/insets';

import { box, ring } from '../plan/homes';
import { button, control, launch, sheet, stored, tab, text } from './support/app';
import { continueTo, fingersOnPlan, glideEnds, pickTool, sheetsGone, startSetup } from './support/editor';
import { expect, test } from './support/test';

const LAND = box(-12, -15, 12, 15);

test('acceptance 1: a fresh install leads through setup to an empty Devices tab', async ({ page }) => {
  await launch(page);
  await button(page, 'Create my property').tap();
  await button(page, 'Continue').tap();
  await expect(text(page, 'Enter a name.')).toBeVisible();
  await control(page, 'textbox', 'Name').fill('  Casa  Verde ');
  await continueTo(page, 'Your land');
  await control(page, 'textbox', 'Width').fill('wide');
  await button(page, 'Continue').tap();
  await expect(text(page, 'Enter a length from 2 to 5,000 m.')).toBeVisible();
  await control(page, 'textbox', 'Width').fill('20,5');
  await continueTo(page, 'Your house');
  await continueTo(page, 'Your floors');
  await button(page, 'Create property').tap();

  await tab(page, 'Devices').tap();
  await expect(control(page, 'heading', 'No devices yet')).toBeVisible();
  const { name, landOutline } = await stored(page, 'property');
  expect([name, polygonArea(landOutline)]).toEqual(['Casa Verde', 615]);
});

test('a setup with half of its land tapped out goes on after a restart', async ({ page }) => {
  await launch(page);
  await startSetup(page, 'Farm');
  await pickTool(page, 'Draw');
  await (await fingersOnPlan(page, LAND, SETUP_INSETS)).tap([-10, -12], [9.1, -13], [10.4, 8]);
  await expect(button(page, 'Finish drawing')).toBeVisible();

  await launch(page);
  await button(page, 'Create my property').tap();
  await (await fingersOnPlan(page, LAND, SETUP_INSETS)).tap([-9, 12], [-10, -12]);
  await continueTo(page, 'Your house');
  await continueTo(page, 'Your floors');
  await button(page, 'Create property').tap();
  const landOutline = ring([-10, -12], [9, -13], [10.5, 8], [-9, 12]);
  await expect.poll(() => stored(page, 'property')).toMatchObject({ name: 'Farm', landOutline });
});

test('an L-shaped house with two floors, six rooms, a pool, a tree and a fence takes at most 60 touches', async ({
  page,
}) => {
  test.slow();
  await launch(page);
  await page.evaluate(() => {
    globalThis.touches = 0;
    addEventListener('touchstart', () => globalThis.touches++, true);
  });
  await startSetup(page, 'Villa');
  await continueTo(page, 'Your house');
  await pickTool(page, 'L-shape');
  await continueTo(page, 'Your floors');
  await button(page, 'Add floor').tap();
  await button(page, 'Create property').tap();
  await button(page, 'Edit plan').tap();
  await pickTool(page, 'Room');

  const { houseOutline } = await stored(page, 'property');
  const house = await fingersOnPlan(page, houseOutline);
  async function room(name, from, to) {
    await house.drag(from, to);
    await button(sheet(page), name).tap();
    await sheetsGone(page);
  }
  await room('Kitchen', [-6, -5], [1, -1]);
  await room('Living room', [-6, -1], [1, 5]);
  await room('Garage', [1, -5], [6, 1]);
  await button(page, 'Ground').tap();
  await control(sheet(page), 'radio', 'Upstairs').tap();
  await sheetsGone(page);
  await room('Bathroom', [-6, -5], [1, -1]);
  await room('Bedroom', [-6, -1], [1, 5]);
  await room('Bedroom', [1, -5], [6, 1]);

  await pickTool(page, 'Zone');
  await glideEnds(page);
  const garden = await fingersOnPlan(page, LAND);
  await garden.drag([-5, 8], [3, 12]);
  await control(sheet(page), 'radio', 'Pool').tap();
  await button(sheet(page), 'Add').tap();
  await sheetsGone(page);
  await pickTool(page, 'Tree');
  await garden.tap([8, -10]);
  await pickTool(page, 'Fence');
  await garden.tap([-12, -15], [12, -15], [12, 0]);
  await button(page, 'Save').tap();
  await expect(button(page, 'Edit plan')).toBeVisible();

  const floors = await stored(page, 'floors');
  const levelOf = (floorId) => floors.find(({ id }) => id === floorId).level;
  const rooms = (await stored(page, 'rooms')).map((each) =>
    [levelOf(each.floorId), each.name, polygonArea(each.polygon)].join(' '),
  );
  expect(houseOutline).toHaveLength(6);
  expect(rooms.sort()).toEqual([
    '0 Garage 30',
    '0 Kitchen 28',
    '0 Living room 42',
    '1 Bathroom 28',
    '1 Bedroom 2 30',
    '1 Bedroom 42',
  ]);
  expect(await stored(page, 'zones')).toMatchObject([{ name: 'Pool', type: 'pool', polygon: box(-5, 8, 3, 12) }]);
  expect((await stored(page, 'features')).map(({ kind, points }) => `${kind} ${points.length}`).sort()).toEqual([
    'fence 3',
    'tree 1',
  ]);
  const touches = await page.evaluate(() => globalThis.touches);
  test.info().annotations.push({ type: 'touches', description: String(touches) });
  expect(touches).toBeGreaterThan(20);
  expect(touches).toBeLessThanOrEqual(60);
});
