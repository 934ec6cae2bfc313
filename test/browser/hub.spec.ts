import { HUB_TOKEN } from '../../dev/stand-ins/network/hub';
import { button, launch, launchWith, sheet, text, visit } from './support/app';
import { addFromHub, test } from './support/hub';
import { tapMarker } from './support/plan';
import { expect } from './support/test';

async function openWith(page, hub, names, path = '/devices') {
  await launchWith(page, { devices: [] });
  await addFromHub(page, hub, names);
  await visit(page, path);
}

const setVisibility = (page, value) =>
  page.evaluate((state) => {
    Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, value);

/** Returns a way to ask for every status that any device has had since, however briefly. */
async function recordStatuses(page) {
  const seen = await page.evaluateHandle(() => {
    const { states } = globalThis.domaplan.session.homes.state.getState().owner;
    const statuses = new Set(['online']);
    states.subscribeAll((id) => statuses.add(states.get(id).status));
    return statuses;
  });
  return () => seen.evaluate((statuses) => [...statuses]);
}

test('one touch is one call to the hub, and after a reload a change made there arrives', async ({ page, hub }) => {
  await launchWith(page, { devices: [] });
  await addFromHub(page, hub, ['Kitchen spots']);
  await tapMarker(page, 'Kitchen spots');
  await sheet(page).getByRole('switch').first().tap();
  await expect(text(sheet(page), /On · 100%/)).toBeVisible();

  await launch(page, '/devices');
  await expect(button(page, /^Kitchen spots, On/)).toBeVisible();
  hub.set('light.kitchen_spots', 'on', { brightness: 51 });
  await expect(text(page, 'On · 20%')).toBeVisible();
  expect(hub.calls).toEqual([['light.turn_on', 'light.kitchen_spots']]);
});

test('case C15: a light that was switched off while the app slept shows off, with no touch', async ({ page, hub }) => {
  await page.clock.install();
  await openWith(page, hub, ['Reading lamp', 'Back door']);
  await expect(text(page, 'On · 80%')).toBeVisible();
  const statuses = await recordStatuses(page);

  await setVisibility(page, 'hidden');
  await page.clock.fastForward('00:31');
  await expect.poll(hub.socketCount).toBe(0);
  hub.set('light.reading_lamp', 'off');
  await page.clock.fastForward('10:00');
  await setVisibility(page, 'visible');

  await expect(text(page, 'Off')).toBeVisible();
  expect(await statuses()).toEqual(['online']);
});

test('case C16: a quiet door stays closed until the hub says otherwise or goes silent', async ({ page, hub }) => {
  await page.clock.install();
  await openWith(page, hub, ['Back door', 'Reading lamp']);
  await expect(text(page, /^Closed/)).toBeVisible();
  const statuses = await recordStatuses(page);

  // A check can fall between a ping and its answer, so each leap stays well under the five minutes.
  const pings = () => hub.received.filter(({ type }) => type === 'ping').length;
  for (let leap = 1; leap <= 8; leap++) {
    const before = pings();
    await page.clock.fastForward('02:00');
    await expect.poll(pings).toBeGreaterThan(before);
    // Once a later frame shows, the answer has arrived too.
    hub.set('light.reading_lamp', 'on', { brightness: leap * 25.5 });
    await expect(text(page, `On · ${leap * 10}%`)).toBeVisible();
  }
  expect(await statuses()).toEqual(['online']);

  hub.set('binary_sensor.back_door', 'unavailable');
  await expect(text(page, /^Offline/)).toHaveCount(1);
  hub.set('binary_sensor.back_door', 'off');
  await expect(text(page, /^Closed/)).toBeVisible();

  hub.setSilent(true);
  const offlineAfterAWait = async () => {
    await page.clock.fastForward('00:15');
    return text(page, /^Offline/).count();
  };
  await expect.poll(offlineAfterAWait, { intervals: [200] }).toBe(2);
});

test('a hub’s camera shows in a browser, though the hub allows no cross-origin request', async ({ page, hub }) => {
  await openWith(page, hub, ['Porch camera'], '/cameras');
  await expect(
    page.locator(`img[src^="http://${hub.address}/api/camera_proxy/camera.porch?authSig="]`).first(),
  ).toBeVisible();
  await expect(text(page, /^live$/i)).toBeVisible();
});

test('the stand-in hub of the dev entry shows its camera with no request at all', async ({ page }) => {
  await openWith(page, { address: '127.0.10.1', token: HUB_TOKEN }, ['Porch camera'], '/cameras');
  await expect(text(page, /^live$/i)).toBeVisible();
});
