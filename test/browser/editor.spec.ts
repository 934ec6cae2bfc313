import { polygonArea } from '@/domain/geometry/polygon';

import { box, homeRecords, ring } from '../plan/homes';
import { button, control, launch, launchWith, sheet, stored, text } from './support/app';
import { fingersOnPlan, pickTool, sheetsGone, tapLength } from './support/editor';
import { marker } from './support/plan';
import { expect, test } from './support/test';
import { centreOf } from './support/touch';

const HOUSE = box(-1, -2, 9, 7);
const HOME = {
  house: HOUSE,
  rooms: [
    { id: 'Den', polygon: box(0, 0, 4, 3) },
    { id: 'Study', polygon: box(4, 0, 8, 3) },
  ],
  devices: [{ name: 'Lamp', position: { x: 2.5, y: 2 } }],
};

async function open(page, home = HOME, path = '/plan/edit') {
  await launchWith(page, { records: homeRecords(home) }, path);
  return fingersOnPlan(page, HOUSE);
}

const areas = async (page) => (await stored(page, 'rooms')).map(({ polygon }) => polygonArea(polygon));
const lamp = async (page) => (await stored(page, 'devices'))[0];

test('acceptance 5: a room of two points is refused, and the drawing outlasts Back and a restart', async ({ page }) => {
  const plan = await open(page);
  await pickTool(page, 'Room');
  await plan.tap([0, 4], [3, 4]);
  await button(page, 'Save').tap();
  await expect(page.getByRole('alert')).toHaveText('A room needs at least 3 points');
  expect(await areas(page)).toEqual([12, 12]);

  await button(page, 'Close').tap();
  await launch(page, '/plan/edit');
  await (await fingersOnPlan(page, HOUSE)).tap([3, 6], [0, 4]);
  await button(sheet(page), 'Hall').tap();
  const hall = { name: 'Hall', polygon: ring([0, 4], [3, 4], [3, 6]) };
  await expect.poll(() => stored(page, 'rooms')).toContainEqual(expect.objectContaining(hall));
});

test('case C7: a shared wall moves for both rooms as one step, by touch and by mouse', async ({ page }) => {
  const plan = await open(page);
  await plan.tap([1, 1]);
  await plan.drag([4, 1.5], [5, 1.5]);
  await expect.poll(() => areas(page)).toEqual([15, 9]);
  await button(page, 'Undo').tap();
  await expect.poll(() => areas(page)).toEqual([12, 12]);
  await expect(button(page, 'Undo')).toBeDisabled();

  const [from, to] = [plan.at(4, 1.5), plan.at(6, 1.5)];
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, { steps: 3 });
  await page.mouse.up();
  await expect.poll(() => areas(page)).toEqual([18, 6]);
});

test('case C8: a corner is added on a wall and dragged out', async ({ page }) => {
  const plan = await open(page);
  await plan.tap([1, 1], [2, 0]);
  await plan.drag([2, 0], [2, -1]);
  await expect.poll(() => areas(page)).toEqual([14, 12]);
  const [{ id, polygon }] = await stored(page, 'rooms');
  expect([id, polygon.length, (await lamp(page)).roomId]).toEqual(['Den', 5, 'Den']);
});

test('case C9: a length is read as people type it, and kept', async ({ page }) => {
  const plan = await open(page);
  await plan.tap([1, 1]);
  for (const [at, typed] of ['5,10', '5.1', ' 5.10 m'].entries()) {
    if (at > 0) await button(page, 'Undo').tap();
    await tapLength(page, /^Side \d, 4\.0\sm/);
    await control(sheet(page), 'textbox', 'Length').fill(typed);
    await button(sheet(page), 'Save').tap();
    await sheetsGone(page);
    await expect(button(page, /^Side \d, 5\.10\sm/)).toBeVisible();
  }
  await launch(page, '/plan/edit');
  await (await fingersOnPlan(page, HOUSE)).tap([1, 1]);
  await tapLength(page, /^Side \d, 5\.10\sm/);

  await control(sheet(page), 'textbox', 'Length').fill('8.5');
  await button(sheet(page), 'Save').tap();
  await expect(sheet(page).getByRole('alert')).toContainText('Sides can’t cross');
  await control(sheet(page), 'textbox', 'Length').fill('6');
  await button(sheet(page), 'Save').tap();
  await expect.poll(() => areas(page)).toEqual([18, 6]);
});

async function isRedAt(page, { x, y }) {
  const png = await page.screenshot({ clip: { x, y, width: 1, height: 1 } });
  return page.evaluate(
    async (bytes) => {
      const context = new OffscreenCanvas(1, 1).getContext('2d');
      context.drawImage(await createImageBitmap(new Blob([new Uint8Array(bytes)])), 0, 0);
      const [red, green] = context.getImageData(0, 0, 1, 1).data;
      return red > 200 && green < 80;
    },
    [...png],
  );
}

test('case C10: a faulty ring is refused, with its place marked and the drawing kept', async ({ page }) => {
  const plan = await open(page);
  await pickTool(page, 'Room');
  for (const [message, fault, points] of [
    ['can’t touch itself', [3, 4], ring([1, 4], [5, 4], [5, 6], [3, 4], [1, 6])],
    ['can’t double back', [5, 4], ring([1, 4], [5, 4], [3, 4], [3, 6])],
    ['needs an area', [3, 4], ring([1, 4], [3, 4], [5, 4])],
  ]) {
    await plan.tap(...points.map(({ x, y }) => [x, y]));
    await button(page, 'Finish drawing').tap();
    await expect(page.getByRole('alert')).toContainText(message);
    await expect.poll(() => isRedAt(page, plan.at(...fault))).toBe(true);
    await expect(text(page, /^[\d.]+\sm$/)).toHaveCount(points.length - 1);
    await button(page, 'Discard drawing').tap();
  }
  expect(await areas(page)).toEqual([12, 12]);
});

test('panning and pinching in the middle of a drawing drop no point', async ({ page }) => {
  const plan = await open(page);
  await pickTool(page, 'Room');
  await plan.tap([2, 4], [5, 4]);
  const length = text(page, /^[\d.]+\sm$/);
  const before = await centreOf(length);
  await plan.drag([7, 6], [7, 4]);
  await expect.poll(async () => (await centreOf(length)).y).toBeLessThan(before.y - 50);
  await plan.touch.pinch(plan.at(6, 1), 60, 150);
  await expect.poll(async () => (await centreOf(length)).x).toBeLessThan(before.x - 20);
  await expect(length).toHaveText(/^3\.0\sm$/);

  await button(page, 'Discard drawing').tap();
  await plan.touch.pinch(plan.at(4, 1), 160, 80);
  await button(page, 'Save').tap();
  await expect(button(page, 'Edit plan')).toBeVisible();
});

test('a long press deletes a room, keeps its device and offers Undo', async ({ page }) => {
  const { touch, at } = await open(page);
  await touch.send('touchStart', [at(1, 1)]);
  await expect(text(page, /^Let go to remove it/)).toBeVisible();
  await touch.send('touchEnd');
  await expect.poll(() => lamp(page)).toMatchObject({ name: 'Lamp', roomId: null });
  await button(page.getByRole('status').filter({ hasText: 'Den deleted' }), 'Undo').tap();
  await expect.poll(() => lamp(page)).toMatchObject({ roomId: 'Den' });
});

test('floors are added, changed and deleted, and devices are kept', async ({ page }) => {
  const plan = await open(page);
  async function inSheet(name) {
    await button(sheet(page), name).tap();
    await sheetsGone(page);
  }
  await button(page, 'Ground').tap();
  await inSheet('Add basement');
  await button(page, 'Basement').tap();
  await button(sheet(page), 'Edit Basement').tap();
  await control(page, 'textbox', 'Name').fill('Cellar');
  await button(sheet(page), /Level/).first().tap();
  await control(page, 'switch', /^Own outline/).tap();
  await inSheet('Save');
  await plan.drag([2, 7], [2, 3]);
  const cellar = { name: 'Cellar', level: -2, outline: box(-1, -2, 9, 3) };
  await expect.poll(() => stored(page, 'floors')).toMatchObject([cellar, { outline: null }]);

  await button(page, 'Cellar').tap();
  await button(sheet(page), 'Edit Ground').tap();
  await button(control(page, 'dialog', 'Ground'), 'Delete').tap();
  await button(control(page, 'dialog', 'Delete Ground?'), 'Delete').tap();
  await expect.poll(() => lamp(page)).toMatchObject({ name: 'Lamp', floorId: null, position: null });
});

test('a device dragged onto the plan takes its floor and room', async ({ page }) => {
  const home = {
    ...HOME,
    floors: [{ id: 'Ground' }, { id: 'Up' }],
    rooms: [...HOME.rooms, { id: 'Loft', floorId: 'Up', polygon: box(0, 0, 8, 3) }],
    devices: [{ name: 'Lamp', floorId: null, roomId: null, position: null }],
  };
  const path = '/devices/desk-lamp~0/place';
  const { touch, at } = await open(page, home, path);
  await control(page, 'radio', 'Up').tap();
  await touch.drag(await centreOf(page.getByTestId('carried-device')), at(6, 2), { steps: 4 });
  await expect(text(page, 'Loft · Up')).toBeVisible();
  await button(page, 'Done').tap();
  await expect(marker(page, 'Lamp')).toBeAttached();
  expect(await lamp(page)).toMatchObject({ floorId: 'Up', roomId: 'Loft', position: { x: 6, y: 2 } });

  await launch(page, path);
  await button(page, 'Choose a room or zone').tap();
  await control(sheet(page), 'radio', /^Study/).tap();
  await expect.poll(() => lamp(page)).toMatchObject({ floorId: 'Ground', roomId: 'Study' });
});
