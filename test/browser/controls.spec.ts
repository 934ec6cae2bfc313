import { button, changeDevice, control, launchWith, sheet, TABLET, text } from './support/app';
import { closeSheet, commandLog, openControls, setNetwork, slide } from './support/controls';
import { tapMarker } from './support/plan';
import { countFrameRequests } from './support/frames';
import { expect, test } from './support/test';
import { fingers } from './support/touch';

test('a lamp and a plug are worked from the plan, one command for one touch', async ({ page }) => {
  await launchWith(page, { devices: ['sofa-lamp', 'hall-light', 'coffee'] });
  const got = commandLog(page);

  const lamp = await openControls(page, 'Sofa lamp');
  await slide(page, control(lamp, 'slider', 'Brightness'), 0.7, 0.25);
  await got(['sofa-lamp', 'brightness', 25]);
  await control(lamp, 'radio', '40%').tap();
  await got(['sofa-lamp', 'brightness', 40]);
  await control(lamp, 'slider', 'Brightness').press('ArrowRight');
  await got(['sofa-lamp', 'brightness', 45]);
  await slide(page, control(lamp, 'slider', 'Warmth'), 0.5, 0);
  await got(['sofa-lamp', 'warmth', 2200]);
  await control(lamp, 'slider', 'Color').tap({ position: { x: 4, y: 22 } });
  await got(['sofa-lamp', 'color', '#ff0000']);
  await control(lamp, 'radio', 'Violet').tap();
  await got(['sofa-lamp', 'color', '#c286ff']);
  await control(lamp, 'switch', 'Sofa lamp').tap();
  await got(['sofa-lamp', 'on', false]);
  await expect(text(lamp, 'Off')).toBeVisible();
  await closeSheet(page);

  const bulb = await openControls(page, 'Hall light');
  await expect(bulb.getByRole('switch')).toHaveCount(1);
  await expect(bulb.getByRole('slider')).toHaveCount(0);
  await closeSheet(page);

  const plug = await openControls(page, 'Coffee machine');
  await control(plug, 'switch', 'Coffee machine').tap();
  await got(['coffee', 'on', true]);
  await expect(text(plug, 'On · 420 W')).toBeVisible();
});

test('a thermostat, a spa, a sprinkler and a mower are worked from the plan', async ({ page }) => {
  await launchWith(page, { devices: ['thermostat', 'spa', 'sprinkler', 'mower'] });
  const got = commandLog(page);

  const thermostat = await openControls(page, 'Thermostat');
  await button(thermostat, 'Increase: Target temperature').tap();
  await got(['thermostat', 'targetTemperature', 22.5]);
  await slide(page, thermostat.getByRole('slider'), 0.5, 1);
  await got(['thermostat', 'targetTemperature', 30]);
  await expect(button(thermostat, 'Increase: Target temperature')).toBeDisabled();
  await control(thermostat, 'radio', 'Cool').tap();
  await got(['thermostat', 'mode', 'cool']);
  await closeSheet(page);

  const spa = await openControls(page, 'Spa');
  await slide(page, spa.getByRole('slider'), 0.5, 0);
  await got(['spa', 'targetTemperature', 20]);
  await control(spa, 'switch', 'Spa, Heating').tap();
  await got(['spa', 'heat', false]);
  await closeSheet(page);

  const sprinkler = await openControls(page, 'Sprinkler');
  await button(sprinkler, 'Stop').tap();
  await control(sprinkler, 'radio', '20 min').tap();
  await button(sprinkler, 'Decrease: Watering time').tap();
  await button(sprinkler, 'Water for 19 min').tap();
  await got(['sprinkler', 'on', false], ['sprinkler', 'runMinutes', 19]);
  await expect(text(sprinkler, 'Watering · 19 min')).toBeVisible();
  await closeSheet(page);

  const mower = await openControls(page, 'Mower');
  for (const [order, status] of [
    ['Pause', /^Paused/],
    ['Start', /^Mowing/],
    ['Dock', /^Returning/],
  ]) {
    await button(mower, order).tap();
    await got(['mower', 'mow', order.toLowerCase()]);
    await expect(text(mower, status)).toBeVisible();
  }
});

test('a shutter moves at a touch in the tablet panel, and a garage door asks before it opens', async ({ page }) => {
  await page.setViewportSize(TABLET);
  await launchWith(page, { devices: ['bay-window', 'garage-door'] });
  const got = commandLog(page);
  const panel = page.getByRole('complementary');

  await tapMarker(page, 'Bay window');
  await slide(page, panel.getByRole('slider'), 0.6, 0.1);
  await got(['bay-window', 'position', 10]);
  for (const order of ['Open', 'Stop', 'Close']) {
    await button(control(panel, 'group', 'Open and close'), order).tap();
    await got(['bay-window', 'move', order.toLowerCase()]);
  }

  await tapMarker(page, 'Garage door');
  await expect(control(panel, 'heading', 'Garage door')).toBeVisible();
  await control(panel, 'radio', '50%').tap();
  await button(control(page, 'dialog', 'Open “Garage door”?'), 'Cancel').tap();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await button(panel, 'Open').tap();
  await button(sheet(page), 'Open').tap();
  await got(['garage-door', 'move', 'open']);
});

test('a sensor, a camera and a meter show what they know, and no control', async ({ page }) => {
  await launchWith(page, { devices: ['leak', 'garden-camera', 'meter'] });
  const controlsIn = (scope) => scope.locator('[role=switch], [role=slider], [role=radio]');

  const sensor = await openControls(page, 'Leak sensor');
  await changeDevice(page, 'leak', { leak: true });
  await expect(text(sensor, 'Leak detected').first()).toBeVisible();
  await expect(text(page, '1 alarm')).toBeVisible();
  await expect(button(page.getByRole('alert'), 'Leak detected, Bath · Leak sensor')).toBeVisible();
  await expect(controlsIn(sensor)).toHaveCount(0);
  await closeSheet(page);

  const camera = await openControls(page, 'Garden camera');
  await expect(text(camera, /^live$/i)).toBeVisible();
  await expect(controlsIn(camera)).toHaveCount(0);
  await closeSheet(page);

  const meter = await openControls(page, 'Main meter');
  await expect(controlsIn(meter)).toHaveCount(0);
  await button(meter, 'Energy history').tap();
  await expect(control(page, 'heading', 'Energy')).toBeVisible();
});

test('a device that fails is offline, with Retry as its one control', async ({ page }) => {
  await launchWith(page, { devices: ['desk-lamp'] });
  const lamp = await openControls(page, 'Desk lamp');
  // Stops the clock, so that the lamp cannot recover by itself first.
  await page.clock.setFixedTime(Date.now());
  await setNetwork(page, { failing: true });
  await lamp.getByRole('switch').tap();
  await expect(text(lamp, 'Offline')).toBeVisible();
  await expect(lamp.getByRole('switch')).toBeDisabled();
  await expect(lamp.getByRole('slider')).toBeDisabled();

  await setNetwork(page, { failing: false });
  await button(lamp, 'Retry').tap();
  await expect(text(lamp, 'On · 100%')).toBeVisible();
});

test('the dial follows a finger round, and sends once when it lifts', async ({ page }) => {
  await launchWith(page, { devices: ['thermostat'] }, '/devices/thermostat');
  const dial = control(page, 'slider', 'Target temperature');
  await expect(dial).toHaveAttribute('aria-valuetext', /^22\.0/);
  const { x, y, width } = await dial.boundingBox();
  const at = (celsius) => {
    const angle = ((celsius - 17.5) / 25) * 1.5 * Math.PI;
    return { x: x + width / 2 + 126 * Math.sin(angle), y: y + width / 2 - 126 * Math.cos(angle) };
  };
  const [touch, got] = [await fingers(page), commandLog(page)];

  await touch.drag(at(22), at(14.5));
  await got(['thermostat', 'targetTemperature', 14.5]);
  await touch.tap(at(26));
  await got(['thermostat', 'targetTemperature', 26]);
});

test('a picture moves only while it is in sight, and never under reduced motion', async ({ page }) => {
  await launchWith(page, { devices: ['spa'] }, '/devices/spa');
  await expect(page.getByTestId('device-picture')).toBeVisible();
  await expect.poll(() => countFrameRequests(page)).toBeGreaterThan(0);
  await button(page, 'Edit device').tap();
  await expect.poll(() => countFrameRequests(page)).toBe(0);

  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.goto('/devices/spa');
  await expect(text(page, 'Heating to 38.0°')).toBeVisible({ timeout: 90_000 });
  await expect.poll(() => countFrameRequests(page)).toBe(0);
});
