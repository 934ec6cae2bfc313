import { boundsOf } from '@/domain/geometry/bounds';

import { HUB_TOKEN } from '../../../dev/stand-ins/network/hub';
import { button, changeDevice, control, launch, launchWith, sheet, stored, visit } from './app';
import { fingersOnPlan, pickTool, sheetsGone } from './editor';
import { signInWith } from './sync';
import { flip, tickBox } from './pairing';
import { tapMarker } from './plan';
import { setPremium } from './premium';
import { starting } from './words';

async function closeSheet(page) {
  await page.keyboard.press('Escape');
  await sheet(page).waitFor({ state: 'hidden' });
}

/** Opens a sheet with a button, looks at it and closes it. */
async function peek({ page, look }, name, opener) {
  await button(page, starting(opener)).first().tap();
  await sheet(page).waitFor();
  await look(name);
  await closeSheet(page);
}

async function stroll({ page, look }, paths) {
  for (const path of paths) {
    await visit(page, `/${path}`);
    await look(path);
  }
}

/** Walks through every screen and its states. `look` takes a picture and audits it; `t` speaks the app's language. */
export const TOURS = {
  async 'first run'(tour) {
    const { page, t, look } = tour;
    await launch(page);
    await look('welcome');
    await peek(tour, 'languages', t('shell.settings.language'));
    await signInWith(page, t('sync.join.action'));
    await control(page, 'heading', t('sync.join.empty')).waitFor();
    await look('nothing to join');
    await closeSheet(page);
    await button(page, t('shell.demo.try')).tap();
    await look('demo');
  },

  async drawing(tour) {
    const { page, t, look } = tour;
    await launch(page);
    await button(page, t('shell.welcome.create')).tap();
    await button(page, t('common.continue')).tap();
    await look('no name');
    await control(page, 'textbox', t('common.name')).fill('Les Tilleuls');
    for (const step of ['land', 'house', 'floors']) {
      await button(page, t('common.continue')).tap();
      if (step === 'house') await pickTool(page, t('editor.setup.forms.ell'));
      await look(step);
    }
    await button(page, t('editor.setup.create')).tap();
    await look('no rooms');
    await button(page, t('plan.next.rooms.action')).tap();
    const { houseOutline } = await stored(page, 'property');
    const { minX, maxY } = boundsOf(houseOutline);
    const plan = await fingersOnPlan(page, houseOutline);
    await plan.tap([minX, maxY], [minX + 5, maxY], [minX + 5, maxY - 4], [minX, maxY - 4]);
    await look('corners');
    await plan.tap([minX, maxY]);
    await sheet(page).waitFor();
    await look('room name');
    await sheet(page).getByText(t('editor.rooms.living')).tap();
    await sheetsGone(page);
    await pickTool(page, t('editor.select'));
    await plan.tap([minX + 2, maxY - 2]);
    await look('room selected');
    await peek(tour, 'floors sheet', t('editor.floors.ground'));
    await pickTool(page, t('editor.shapes.device'));
    await look('device tool');
  },

  async 'an empty home'(tour) {
    const { page, t, language } = tour;
    await launchWith(page, { devices: [], language });
    await stroll(tour, ['plan', 'devices', 'energy', 'scenarios', 'cameras', 'widgets', 'zones/kitchen']);
    await stroll(tour, ['devices/gone', 'settings/hubs', 'settings/backups', 'settings/sync', 'settings']);
    await peek(tour, 'upgrade', t('shell.premium'));
  },

  async 'the plan'(tour) {
    const { page, t, look, language, nameOf } = tour;
    await launchWith(page, { habits: true, language });
    await changeDevice(page, 'smoke', { smoke: true });
    await look('plan');
    await peek(tour, 'search', t('common.search'));
    await peek(tour, 'filter', t('plan.filter.title'));
    await tapMarker(page, await nameOf('sprinkler'));
    await look('quick controls');
    await page.keyboard.press('Escape');
    await stroll(tour, ['plan/fullscreen', 'zones', 'zones/living', 'devices', 'cameras']);
  },

  async 'each kind of device'(tour) {
    await launchWith(tour.page, { language: tour.language });
    await changeDevice(tour.page, 'leak', { leak: true });
    const ids = 'sofa-lamp thermostat bay-window garage-door printer leak door-camera sprinkler mower spa meter';
    await stroll(tour, [
      ...ids.split(' ').map((id) => `devices/${id}`),
      'devices/bay-window/edit',
      'devices/bay-window/place',
      'plan/edit',
    ]);
  },

  async 'adding devices'(tour) {
    const { page, t, look, language } = tour;
    const choose = (words) => button(page, starting(words)).first().tap();
    await launchWith(page, { devices: [], linked: false, language }, '/devices/add');
    await look('ways');
    await flip(page, 'permissions', { bluetooth: false });
    await choose(t('pairing.integration.bluetooth'));
    await look('refused');
    await choose(t('common.back'));
    await choose(t('pairing.integration.vendorCloud'));
    await look('account');
    await choose(t('common.back'));
    await choose(t('pairing.integration.lan'));
    await look('radar');
    await choose('Stand-in home');
    for (const token of ['wrong', HUB_TOKEN]) {
      await page.locator('input[type=password]').fill(token);
      await button(page, t('pairing.connect')).tap();
      await look(token === HUB_TOKEN ? 'found devices' : 'wrong token');
    }
    await tickBox(page, 'Kitchen spots').tap();
    await choose(t('common.continue'));
    await look('name and kind');
    await choose(t('pairing.details.place'));
    await look('place');
    await choose(t('editor.place.later'));
    await look('tray');
    await stroll(tour, ['settings/hubs']);
  },

  async premium(tour) {
    const { page, t, look, language } = tour;
    await launchWith(page, { habits: true, language });
    await setPremium(page, true);
    await stroll(tour, ['cameras', 'cameras/door-camera', 'energy']);
    await control(page, 'radio', t('energy.month.name')).tap();
    await look('energy month');
    await stroll(tour, ['widgets']);
    await peek(tour, 'widget controls', t('widgets.add'));
    await stroll(tour, ['scenarios/edit?scenarioId=welcome', 'scenarios', 'scenarios/edit?scenarioId=evening']);
    await peek(tour, 'scenario action', t('scenarios.action.add'));
  },

  async 'a second phone'(tour) {
    const { page, t, look, language } = tour;
    await launchWith(page, { habits: true, linked: false, language });
    await stroll(tour, ['plan', 'devices', 'devices/spa', 'energy', 'settings/about', 'settings/notices']);
    await visit(page, '/settings/sync');
    await signInWith(page, t('sync.turnOn'));
    await control(page, 'heading', t('sync.status.upToDate')).waitFor();
    await look('sync on');
    await stroll(tour, ['settings/backups']);
    await button(page, t('sync.backups.create')).tap();
    await look('a backup');
    await stroll(tour, ['settings']);
    await peek(tour, 'delete property', t('shell.settings.delete'));
  },
};
