import { button, changeDevice, control, launch, launchWith, sheet, visit } from './app';
import { signInWith } from './sync';
import { tapMarker } from './plan';
import { setPremium } from './premium';

const starting = (words) => new RegExp(`^${words.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`);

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
    await stroll(tour, [...ids.split(' ').map((id) => `devices/${id}`), 'devices/bay-window/edit']);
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
