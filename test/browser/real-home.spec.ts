import { mergeTests } from '@playwright/test';

import { polygonArea } from '@/domain/geometry';
import { SETUP_INSETS } from '@/features/editor/board/insets';

import { hubDevice } from '../../dev/stand-ins/network/hub-entities';
import { button, control, launch, sheet, stored, tab, TABLET } from './support/app';
import { fingersOnPlan, glideEnds, pickTool, sheetsGone } from './support/editor';
import { test as withHub } from './support/hub';
import { tapMarker } from './support/plan';
import { setCloud, signInWith, syncNow, test as withTablet } from './support/sync';
import { expect } from './support/test';
import { starting, wordsIn } from './support/words';

const test = mergeTests(withHub, withTablet);
const t = wordsIn('fr');

const PLOT = [
  [-11, -14],
  [8, -15],
  [12, -2],
  [10, 14],
  [-9, 14],
  [-12, 2],
];
const ROOMS = {
  ground: {
    kitchen: [
      [-6, -5],
      [1, -1],
    ],
    living: [
      [-6, -1],
      [1, 5],
    ],
    garage: [
      [1, -5],
      [6, 1],
    ],
  },
  upstairs: {
    bathroom: [
      [-6, -5],
      [1, -1],
    ],
    bedroom: [
      [-6, -1],
      [1, 5],
    ],
    office: [
      [1, -5],
      [6, 1],
    ],
  },
  basement: {
    laundry: [
      [-6, -5],
      [1, 5],
    ],
  },
};
const ROOM_NAMES = Object.values(ROOMS).flatMap((rooms) => Object.keys(rooms).map((room) => t(`editor.rooms.${room}`)));
const MODELS = [
  ['Lampe', 'light', 'on', { supported_color_modes: ['brightness'], brightness: 180 }],
  ['Volet', 'cover', 'open', { device_class: 'shutter', current_position: 60, supported_features: 15 }],
  ['Spot', 'light', 'off', { supported_color_modes: ['brightness'] }],
  ['Prise', 'switch', 'off', {}],
  ['Sonde', 'sensor', '20.5', { device_class: 'temperature', unit_of_measurement: '°C' }],
];
const entities = Array.from({ length: 70 }, (_, at) => {
  const [name, domain, state, attributes] = MODELS[at % MODELS.length];
  return hubDevice(`${name} ${at}`, ROOM_NAMES[at % ROOM_NAMES.length], [`${domain}.n${at}`, state, attributes]);
}).flat();
const SPARE = hubDevice('Ampoule neuve', 'Atelier', ['light.spare', 'off', { supported_color_modes: ['brightness'] }]);

test.use({ locale: 'fr-FR', hubOptions: { entities: [...entities, ...SPARE] } });

async function press(scope, ...labels) {
  for (const label of labels) await button(scope, starting(label)).last().tap();
}

const picture = (page, name) => page.screenshot({ path: test.info().outputPath(`${name}.png`) });
const areaOf = async (page, room) =>
  polygonArea((await stored(page, 'rooms')).find(({ name }) => name === t(`editor.rooms.${room}`)).polygon);

async function connect(page, hub) {
  await press(page, t('pairing.integration.lan'), 'Home Assistant');
  await page.getByRole('textbox').first().fill(hub.address);
  await page.locator('input[type=password]').fill(hub.token);
  await press(page, t('pairing.connect'));
}

async function houseUnderFingers(page) {
  const { houseOutline } = await stored(page, 'property');
  const { touch, at } = await fingersOnPlan(page, houseOutline);
  const [{ x, y }] = houseOutline;
  const fromMiddle = ([right, down]) => at(x + 6 + right, y + 5 + down);
  return {
    tap: (point) => touch.tap(fromMiddle(point)),
    drag: (from, to) => touch.drag(fromMiddle(from), fromMiddle(to), { steps: 4 }),
  };
}

test('a real home, in French and by touch: drawn, filled, changed, shared and restored', async ({
  page,
  second,
  hub,
}) => {
  test.setTimeout(420_000);

  await test.step('an L-shaped house with a basement and two floors, on an uneven plot', async () => {
    await launch(page);
    await press(page, t('shell.welcome.create'));
    await control(page, 'textbox', t('common.name')).fill('Les Tilleuls');
    await press(page, t('common.continue'));
    await pickTool(page, t('editor.setup.forms.drawn'));
    await glideEnds(page);
    const land = await fingersOnPlan(
      page,
      [
        { x: -12, y: -15 },
        { x: 12, y: 15 },
      ],
      SETUP_INSETS,
    );
    await land.tap(...PLOT, PLOT[0]);
    await picture(page, '1-plot');
    await press(page, t('common.continue'));
    await pickTool(page, t('editor.setup.forms.ell'));
    await press(page, t('common.continue'), t('editor.floors.add'), t('editor.floors.addBasement'));
    await picture(page, '2-floors');
    await press(page, t('editor.setup.create'), t('plan.next.rooms.action'));
    expect((await stored(page, 'property')).landOutline).toHaveLength(PLOT.length);
  });

  await test.step('its rooms and pool', async () => {
    const house = await houseUnderFingers(page);
    let shown = 'ground';
    for (const floor of ['basement', 'upstairs', 'ground']) {
      await press(page, t(`editor.floors.${shown}`));
      await control(sheet(page), 'radio', t(`editor.floors.${(shown = floor)}`)).tap();
      await sheetsGone(page);
      for (const [room, corners] of Object.entries(ROOMS[floor])) {
        await house.drag(...corners);
        await button(sheet(page), t(`editor.rooms.${room}`)).tap();
        await sheetsGone(page);
      }
    }
    await pickTool(page, t('editor.shapes.zone'));
    await glideEnds(page);
    await (await fingersOnPlan(page, (await stored(page, 'property')).landOutline)).drag([-5, 7], [3, 11]);
    await control(sheet(page), 'radio', t('editor.zones.pool')).tap();
    await press(page, t('common.add'));
    await sheetsGone(page);
    await press(page, t('common.save'));
  });

  await test.step('70 devices, placed by room', async () => {
    await press(page, t('common.addDevice'));
    await connect(page, hub);
    await press(page, t('pairing.choose.all'));
    await button(sheet(page), /€/).tap();
    await sheetsGone(page);
    await control(page, 'checkbox', /^Ampoule neuve/).tap();
    await picture(page, '3-ticked');
    await press(page, t('pairing.choose.addMany', { count: 70 }));
    await picture(page, '4-added');
    await press(page, t('pairing.placed.show'));
    expect((await stored(page, 'devices')).filter(({ roomId }) => roomId)).toHaveLength(70);
    await tapMarker(page, 'Lampe 0');
    await control(sheet(page), 'switch', 'Lampe 0').tap();
    await expect.poll(() => JSON.stringify(hub.calls)).toContain('light.n0');
    await picture(page, '5-plan');
  });

  await test.step('a bulb replaced', async () => {
    await press(page, t('devices.details'), t('devices.edit.title'), t('devices.edit.replace'));
    await press(page, 'Stand-in home');
    await control(page, 'radio', /^Ampoule neuve/).tap();
    await press(page, t('pairing.one.replace.action'));
    await press(page, t('common.back'));
    await control(page, 'switch', 'Lampe 0').tap();
    await expect.poll(() => JSON.stringify(hub.calls)).toContain('light.spare');
    await press(page, t('common.back'));
  });

  await test.step('a backup, and a tablet that sets up every device at once', async () => {
    await tab(page, t('shell.sections.Settings')).tap();
    await press(page, t('sync.backups.title'));
    await signInWith(page, t('sync.turnOn'));
    // The first sync uploads every record, which could delay the backup past the assertion's timeout.
    await button(page, t('sync.backups.create')).waitFor();
    await syncNow(page);
    await press(page, t('sync.backups.create'));
    await expect(button(page, /70 appareils/)).toBeVisible();
    await press(page, t('common.back'));

    await second.setViewportSize(TABLET);
    await launch(second);
    await signInWith(second, t('sync.join.action'));
    await tab(second, t('shell.sections.Plan')).waitFor();
    await picture(second, '6-tablet-new');
    await press(second, t('plan.next.setUp.action', { name: '' }));
    await connect(second, hub);
    await press(second, t('pairing.setUp.action', { count: 70 }));
    await expect(control(second, 'switch', 'Lampe 0')).toBeChecked();
    await picture(second, '7-tablet');
  });

  await test.step('a wall moved offline, which reaches the tablet later', async () => {
    await setCloud(page, { unreachable: true });
    await tab(page, t('shell.sections.Plan')).tap();
    await press(page, t('plan.edit'));
    const house = await houseUnderFingers(page);
    await house.tap([-4, -1.1]);
    await house.drag([-4, -1], [-4, 0]);
    await picture(page, '8-wall');
    await press(page, t('common.save'));
    expect([await areaOf(page, 'kitchen'), await areaOf(page, 'living')]).toEqual([35, 35]);
    await tab(page, t('shell.sections.Settings')).tap();
    await expect(button(page, new RegExp(t('sync.status.waiting')))).toBeVisible();
    await setCloud(page, { unreachable: false });
    for (const phone of [page, second]) await syncNow(phone);
    await expect.poll(() => areaOf(second, 'kitchen')).toBe(35);
  });

  await test.step('the backup restored on both', async () => {
    await press(page, t('sync.backups.title'));
    await button(page, /70 appareils/).tap();
    await press(page, t('sync.backups.restore'), t('sync.backups.replace'));
    await expect.poll(() => areaOf(page, 'kitchen')).toBe(28);
    for (const phone of [page, second, second]) await syncNow(phone);
    expect(await areaOf(second, 'kitchen')).toBe(28);
    await expect(control(second, 'switch', 'Lampe 0')).toBeChecked();
  });
});
