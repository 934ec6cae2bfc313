import { box, homeRecords, ring } from '../plan/homes';
import {
  button,
  changeDevice,
  control,
  launch,
  launchWith,
  sentCommands,
  sheet,
  stored,
  TABLET,
  text,
} from './support/app';
import { colorAt, pixelsIn } from './support/pixel';
import { marker, markers, restingCentre, tapMarker, viewBy, wheelZoom } from './support/plan';
import { expect, test } from './support/test';
import { fingers } from './support/touch';

const lamp = (name, x, y, more = {}) => ({ name, position: { x, y }, ...more });
const heading = (scope, name) => control(scope, 'heading', name);

async function dismiss(page) {
  await sheet(page).tap({ trial: true });
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** The dark pixels within a part of the page, of which there must be enough for a word. */
async function inkIn(page, from, to, except = () => false) {
  const inked = (await pixelsIn(page, from, to)).filter((pixel) => Math.max(...pixel.color) < 110 && !except(pixel));
  expect(inked.length).toBeGreaterThan(20);
  return inked;
}

test('case C1: the nearest marker takes a tap; case C2: near ones merge into a badge that leads to both', async ({
  page,
}) => {
  const house = box(0, 0, 20, 12);
  const devices = [lamp('Left', 9.5, 6), lamp('Right', 10.5, 6), lamp('West', 3, 2), lamp('East', 17, 2)];
  await launchWith(page, { records: homeRecords({ house, rooms: [{ id: 'Hall', polygon: house }], devices }) });
  const touch = await fingers(page);
  const { scale, at } = await viewBy(page, devices[2], devices[3]);
  const middle = at(10, 6);

  await wheelZoom(page, middle, 36 / scale);
  await expect(markers(page)).toHaveCount(4);
  for (const [offset, name] of [
    [-2, 'Left'],
    [2, 'Right'],
  ]) {
    await restingCentre(marker(page, name));
    await touch.tap({ x: middle.x + offset, y: middle.y });
    await expect(heading(sheet(page), name)).toBeVisible();
    await dismiss(page);
  }

  await restingCentre(marker(page, 'Left'));
  await wheelZoom(page, middle, 10 / 36);
  await expect(marker(page, 'Left')).toHaveAccessibleName('2 devices: Left, Right');
  await touch.tap(middle);
  await expect(button(sheet(page), /^(Left|Right),/)).toHaveCount(2);
  await dismiss(page);

  await restingCentre(marker(page, 'Left'));
  await wheelZoom(page, middle, 8);
  await expect(marker(page, 'Left')).toHaveAccessibleName(/^Left, On/);
  expect((await viewBy(page, devices[0], devices[1])).scale).toBeCloseTo(80, 0);
  const { x, y } = await restingCentre(marker(page, 'Left'));
  // Still 32 points across: amber 12 above its centre, and only glow 19 above.
  expect((await colorAt(page, { x, y: y - 12 }))[2]).toBeLessThan(50);
  expect((await colorAt(page, { x, y: y - 19 }))[2]).toBeGreaterThan(50);
});

test('case C3: a kind filter stays when the floor changes, and the floor outlives a restart', async ({ page }) => {
  const house = box(0, 0, 12, 12);
  const floors = [{ id: 'Ground' }, { id: 'Loft' }];
  const rooms = floors.map(({ id }) => ({ id: `${id} room`, floorId: id, polygon: house }));
  const devices = rooms.flatMap(({ id: roomId, floorId }) =>
    Array.from({ length: 18 }, (_, at) =>
      lamp(`${floorId} ${at < 6 ? 'shutter' : 'light'} ${at}`, 1 + 2 * (at % 6), 2 + 4 * Math.floor(at / 6), {
        floorId,
        roomId,
        model: at < 6 ? 'bay-window' : 'hall-light',
      }),
    ),
  );
  await launchWith(page, { records: homeRecords({ house, floors, rooms, devices }) });
  await expect(markers(page)).toHaveCount(18);
  await button(page, 'Show on the plan').tap();
  await control(sheet(page), 'radio', 'Shutters').tap();
  await expect(markers(page)).toHaveCount(6);
  await control(page, 'radio', 'Loft').tap();
  await expect(button(page, /^Loft shutter/)).toHaveCount(6);
  await expect(markers(page)).toHaveCount(6);

  await launch(page);
  await expect(control(page, 'radio', 'Loft')).toBeChecked();
});

test('case C4: a drag that starts on a marker pans the view and does nothing else', async ({ page }) => {
  await launchWith(page, { devices: ['sofa-lamp'] });
  const before = await stored(page, 'devices');
  const from = await restingCentre(marker(page, 'Sofa lamp'));
  await (await fingers(page)).drag(from, { x: from.x + 80, y: from.y });
  const to = await restingCentre(marker(page, 'Sofa lamp'));
  expect(to.x - from.x).toBeGreaterThan(50);
  expect(to.x - from.x).toBeLessThan(81);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect(await sentCommands(page)).toEqual([]);
  expect(await stored(page, 'devices')).toEqual(before);
});

test('case C5: a name is drawn inside a thin L; case C6: and clear of a lamp, whose glow stays in its room', async ({
  page,
}) => {
  const rooms = [
    { id: 'Corridor', polygon: ring([0, 0], [8, 0], [8, 1], [1, 1], [1, 8], [0, 8]) },
    { id: 'Study', polygon: box(1, 1, 5, 5) },
    { id: '寝室 🛏️ <b>', polygon: box(5, 1, 8, 5) },
  ];
  const devices = [lamp('Lamp', 3, 3, { roomId: 'Study' }), lamp('Far', 7, 7, { roomId: null, model: 'hall-light' })];
  await launchWith(page, { records: homeRecords({ house: box(-0.4, -0.4, 8.5, 8.5), rooms, devices }) });
  const { scale, at } = await viewBy(page, ...devices);
  expect(scale).toBeCloseTo(40, 0);

  await inkIn(page, at(0.1, 0.1), at(7.9, 0.9));
  const fromLamp = ({ x, y }) => Math.hypot(x - at(3, 3).x, y - at(3, 3).y);
  const name = await inkIn(page, at(1.2, 1.2), at(4.8, 4.8), (pixel) => fromLamp(pixel) < 11);
  expect(Math.min(...name.map(fromLamp))).toBeGreaterThan(17);

  expect((await colorAt(page, at(4.8, 2)))[2]).toBeLessThan(235);
  expect(await colorAt(page, at(5.2, 2))).toEqual([255, 255, 255]);
  await expect(text(page, '寝室 🛏️ <b>')).toBeVisible();
});

test('case C19: a search without accents changes floor, and keeps the marker above its sheet', async ({ page }) => {
  const house = box(0, 0, 12, 20);
  const floors = [{ id: 'Ground' }, { id: 'Loft' }];
  const rooms = [{ id: 'Salon', floorId: 'Loft', polygon: house }];
  const devices = [lamp('Éclairage séjour', 10, 19, { floorId: 'Loft' }), lamp('Applique', 2, 2, { floorId: 'Loft' })];
  await launchWith(page, { records: homeRecords({ house, floors, rooms, devices }) });
  await button(page, 'Search').tap();
  await page.getByRole('searchbox').fill('eclairage sejour');
  await button(sheet(page), 'Éclairage séjour, Salon · Loft').tap();
  await heading(page, 'Éclairage séjour').tap({ trial: true });
  const title = await heading(page, 'Éclairage séjour').boundingBox();
  await expect(page.getByRole('radio', { name: 'Loft' })).toBeChecked();
  const { x, y } = await restingCentre(marker(page, 'Éclairage séjour'));
  expect(x).toBeCloseTo(195, 0);
  expect(y).toBeLessThan(title.y - 60);
});

test('a room opens its devices, an alarm shows on its floor, and an unplaced device waits in the tray', async ({
  page,
}) => {
  const house = box(0, 0, 10, 10);
  const devices = [
    lamp('Wall', 2, 2),
    lamp('Ceiling', 8, 2),
    lamp('Smoke', 5, 5, { model: 'smoke', floorId: 'Loft', roomId: null }),
    { name: 'Kettle', model: 'coffee', floorId: null, roomId: null, position: null },
  ];
  const floors = [{ id: 'Ground' }, { id: 'Loft' }];
  await launchWith(page, { records: homeRecords({ house, floors, rooms: [{ id: 'Hall', polygon: house }], devices }) });
  const { at } = await viewBy(page, ...devices);
  await (await fingers(page)).tap(at(5, 7));
  await button(sheet(page), 'All lights off').tap();
  await expect(marker(page, 'Wall')).toHaveAccessibleName('Wall, Off');
  await expect(marker(page, 'Ceiling')).toHaveAccessibleName('Ceiling, Off');
  await dismiss(page);

  await changeDevice(page, 'smoke#2', { smoke: true });
  await expect(control(page, 'radio', 'Loft, Alarm')).toBeVisible();
  await button(page.getByRole('alert'), /^Smoke detected/).tap();
  await expect(control(page, 'radio', 'Loft, Alarm')).toBeChecked();
  await button(page, 'Place Kettle').tap();
  await expect(page).toHaveURL(/\/place$/);
});

test('fullscreen pinches around the fingers, stops at 8× and 0.5×, and fits on a double tap', async ({ page }) => {
  const house = box(0, 0, 10, 10);
  // One above the other, so that both stay on the screen at 8× and apart at 0.5×.
  const devices = [lamp('North', 5, 3.9, { model: 'hall-light' }), lamp('South', 5, 6.1, { model: 'hall-light' })];
  await launchWith(page, { records: homeRecords({ house, rooms: [{ id: 'Hall', polygon: house }], devices }) });
  await button(page, 'Fullscreen').tap();
  await expect(button(page, 'Exit fullscreen')).toBeVisible();
  const touch = await fingers(page);
  const view = () => viewBy(page, ...devices);
  const fit = await view();

  const focal = fit.at(5.5, 4.5);
  await touch.pinch(focal, 80, 240);
  const pinched = await view();
  expect(pinched.scale).toBeGreaterThan(1.5 * fit.scale);
  expect(Math.hypot(pinched.at(5.5, 4.5).x - focal.x, pinched.at(5.5, 4.5).y - focal.y)).toBeLessThan(15);

  await touch.doubleTap(fit.at(1, 9));
  await expect.poll(async () => (await view()).scale).toBeCloseTo(fit.scale);
  await wheelZoom(page, fit.at(5, 5), 30);
  expect((await view()).scale / fit.scale).toBeCloseTo(8, 1);
  await wheelZoom(page, fit.at(5, 5), 0.01);
  expect((await view()).scale / fit.scale).toBeCloseTo(0.5, 1);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('on a tablet the controls sit beside the plan, and the keyboard reaches its markers', async ({ page }) => {
  await page.setViewportSize(TABLET);
  await launchWith(page, { devices: ['sofa-lamp', 'thermostat'] });
  const panel = control(page, 'complementary', 'Controls');
  await tapMarker(page, 'Sofa lamp');
  await expect(heading(panel, 'Also in Living room')).toBeVisible();
  await marker(page, 'Sofa lamp').focus();
  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');
  await expect(heading(panel, 'Thermostat')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
