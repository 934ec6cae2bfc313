import { expect } from '@playwright/test';

import { boundsOf } from '@/domain/geometry/bounds';
import { fitCamera, stageOf, toScreen } from '@/domain/plan/camera';
import { EDITOR_INSETS } from '@/features/editor/board/insets';

import { button, control, sheet, stored, text } from './app';
import { centreOf, fingers } from './touch';

export const board = (page) => page.getByTestId('drawing-board').filter({ visible: true });
export const pickTool = (page, name) => control(page, 'radio', name).tap();
export const sheetsGone = (page) => expect(page.getByRole('dialog')).toHaveCount(0);

/** A glide of the view is timed, so it is over in the first frame after its 280 ms. */
export const glideEnds = (page) =>
  page.evaluate(async () => {
    const frame = () => new Promise(requestAnimationFrame);
    await frame();
    const start = await frame();
    while ((await frame()) < start + 320);
    await frame();
  });

/** Fingers that take places in metres, on a board whose view fits these points. */
export async function fingersOnPlan(page, fitted, insets = EDITOR_INSETS) {
  // Hovering waits until the board is laid out, and nothing covers it.
  await board(page).hover({ trial: true });
  const box = await board(page).boundingBox();
  const camera = fitCamera(boundsOf(fitted), stageOf(box, insets));
  const at = (x, y) => toScreen({ ...camera, x: camera.x + box.x, y: camera.y + box.y }, { x, y });
  const touch = await fingers(page);
  return {
    at,
    touch,
    tap: async (...points) => {
      for (const point of points) await touch.tap(at(...point));
    },
    drag: (from, to) => touch.drag(at(...from), at(...to), { steps: 4 }),
  };
}

/** Taps a length of the selected shape, whose name is like `Side 2, 4.0 m`. The board itself takes the touch. */
export async function tapLength(page, name) {
  const length = button(page, name);
  await (await length.elementHandle()).waitForElementState('stable');
  await (await fingers(page)).tap(await centreOf(length));
}

/** From Welcome to the first step on the board. */
export async function startSetup(page, name) {
  await button(page, 'Create my property').tap();
  await control(page, 'textbox', 'Name').fill(name);
  await continueTo(page, 'Your land');
}

export async function continueTo(page, title) {
  await button(page, 'Continue').tap();
  await text(page, title).waitFor();
}

/** From Welcome to the Plan tab, with the suggested land and house. */
export async function createProperty(page, name) {
  await startSetup(page, name);
  await continueTo(page, 'Your house');
  await continueTo(page, 'Your floors');
  await button(page, 'Create property').tap();
  await button(page, 'Edit plan').waitFor();
}

/** From the Plan tab and back to it: a room over the left two thirds of the house, and so over its middle. */
export async function drawRoom(page, name) {
  await button(page, 'Edit plan').tap();
  await pickTool(page, 'Room');
  const { houseOutline } = await stored(page, 'property');
  const { minX, minY, maxX, maxY } = boundsOf(houseOutline);
  const plan = await fingersOnPlan(page, houseOutline);
  await plan.drag([minX, minY], [minX + ((maxX - minX) * 2) / 3, maxY]);
  await control(sheet(page), 'textbox', 'Name').fill(name);
  await button(sheet(page), 'Add').tap();
  await sheetsGone(page);
  await button(page, 'Save').tap();
  await button(page, 'Edit plan').waitFor();
}

/** On the screen that places a device: drags it to the middle of the plan, and presses Done. */
export async function placeDevice(page) {
  const disc = page.getByTestId('carried-device');
  await disc.hover({ trial: true });
  const { x, y } = await centreOf(board(page));
  const middle = { x, y: y + (EDITOR_INSETS.top - EDITOR_INSETS.bottom) / 2 };
  await (await fingers(page)).drag(await centreOf(disc), middle, { steps: 4 });
  await button(page, 'Done').tap();
}
