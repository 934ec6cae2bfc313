import { hourly } from '../support/energy';
import { button, changeDevice, control, launch, launchWith, sheet, tab, text } from './support/app';
import { addFromHub, test as hubTest } from './support/hub';
import { expect, test } from './support/test';
import { centreOf, fingers } from './support/touch';

const DAY_MS = 86_400_000;

const between = (from, to) => ({ start: Date.parse(from), end: Date.parse(to) });
const bars = (page) => control(page, 'radiogroup', 'Energy by day').getByRole('radio');
const bar = (page, name) => control(page, 'radio', name);
const figure = (page, caption) => text(page, caption).locator('..');

/** Opens Energy at that time, on a meter in Paris that has these readings. */
async function openWith(page, now, readings) {
  await page.clock.setSystemTime(now);
  await launchWith(page, { devices: ['meter'] });
  await page.evaluate((all) => {
    const { records } = globalThis.domaplan.session.homes.state.getState().owner;
    records.apply([
      { type: 'property', id: records.view.getState().property.id, fields: { timeZone: 'Europe/Paris' } },
    ]);
    globalThis.domaplan.local.simulation.energyHistory = async (_link, { start, end }) =>
      all.filter((each) => each.start >= start && each.start < end);
  }, readings);
  await tab(page, 'Energy').tap();
}

test('acceptance 7: a week has 7 bars and a month one for each day, and the totals are the sums', async ({ page }) => {
  // From 1 June, with 0.1 kWh an hour more on each day. The last hour adds half a hundredth, which rounds up.
  const first = Date.parse('2026-06-01T00:00:00+02:00');
  const records = Array.from({ length: 14 }, (_, day) =>
    hourly({ start: first + day * DAY_MS, end: first + (day + 1) * DAY_MS }, ((day + 1) / 10).toFixed(1)),
  ).flat();
  records.at(-1).kWh = '1.405';
  await openWith(page, '2026-06-14T23:30:00+02:00', records);

  await expect(text(page, '8 – 14 June')).toBeVisible();
  await expect(text(page, '184.81 kWh')).toBeVisible();
  await expect(bars(page)).toHaveCount(7);
  await expect(bars(page).first()).toHaveAccessibleName('Monday 8 June, 19.20 kWh');
  await expect(figure(page, 'Today')).toContainText('33.61 kWh');
  await expect(figure(page, 'Right now')).toContainText('842 W');
  await expect(button(page, 'Next week')).toBeDisabled();
  await button(page, 'Previous week').tap();
  await expect(text(page, '67.20 kWh')).toBeVisible();

  await control(page, 'radio', 'Month').tap();
  await expect(text(page, '252.01 kWh')).toBeVisible();
  await expect(bars(page)).toHaveCount(30);
  await bars(page).nth(2).tap();
  await expect(figure(page, 'Wed 3 Jun')).toContainText('7.20 kWh');
  await (await fingers(page)).drag(await centreOf(bars(page).nth(2)), await centreOf(bars(page).nth(9)));
  await expect(figure(page, 'Wed 10 Jun')).toContainText('24.00 kWh');

  await page.evaluate(() => globalThis.domaplan.local.switches.setState({ failing: true }));
  await launch(page, '/energy');
  await expect(text(page, /these are the saved readings/)).toBeVisible();
  await expect(text(page, '184.81 kWh')).toBeVisible();
  await page.evaluate(() => globalThis.domaplan.local.switches.setState({ failing: false }));
  await button(page, 'Retry').tap();
  await expect(text(page, /these are the saved readings/)).toBeHidden();
});

test.describe('on a phone far from home', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('case C20: the Sundays on which Paris changes its clocks have 23 and 25 hours', async ({ page }) => {
    await openWith(page, '2026-03-30T12:00:00Z', hourly(between('2026-03-20', '2026-10-28'), '1'));
    await button(page, 'Previous week').tap();
    await expect(bar(page, 'Sunday 29 March, 23.00 kWh')).toBeVisible();
    await expect(text(page, '167.00 kWh')).toBeVisible();

    await button(page, 'Next week').tap();
    await page.clock.setSystemTime('2026-10-26T12:00:00Z');
    await page.clock.fastForward(60_000);
    await expect(text(page, '26 Oct – 1 Nov')).toBeVisible();
    await button(page, 'Previous week').tap();
    await expect(bar(page, 'Sunday 25 October, 25.00 kWh')).toBeVisible();
    await expect(text(page, '169.00 kWh')).toBeVisible();
  });
});

for (const [readings, today] of [
  [[500, 0, 500.4], '0.40 kWh'],
  [[500, 0, 0.3, 0.7], '0.70 kWh'],
]) {
  test(`case C21: a counter that reads ${readings.join(', ')} gives ${today}`, async ({ page }) => {
    await page.clock.setSystemTime('2026-06-10T00:10:00+02:00');
    await launch(page);
    await changeDevice(page, 'meter', { energyKwh: undefined });
    await page.evaluate(() => {
      globalThis.domaplan.local.simulation.energyHistory = async () => null;
      return globalThis.domaplan.loadSample({ devices: ['meter'] });
    });
    await tab(page, 'Energy').waitFor();
    for (const energyKwh of readings) await changeDevice(page, 'meter', { energyKwh });
    await tab(page, 'Energy').tap();
    await expect(figure(page, 'Today')).toContainText(today);
  });
}

test('case C22: exported power says so, and a day of export hangs below the axis', async ({ page }) => {
  await openWith(page, '2026-06-11T12:00:00+02:00', [
    { ...between('2026-06-08T00:00+02:00', '2026-06-09T00:00+02:00'), kWh: '7' },
    { ...between('2026-06-09T00:00+02:00', '2026-06-10T00:00+02:00'), kWh: '-3.5' },
  ]);
  await changeDevice(page, 'meter', { powerW: -1200 });
  await expect(figure(page, 'Exporting')).toHaveText('Exporting 1,200 W', { useInnerText: true });
  await expect(bar(page, 'Tuesday 9 June, -3.50 kWh')).toBeVisible();
  await expect(text(page, 'No readings on Wednesday.')).toBeVisible();

  // The axis lies two thirds down, and Sunday's column is bare.
  async function patch(day, depth) {
    const { x, y, width, height } = await bars(page).nth(day).boundingBox();
    return page.screenshot({
      clip: { x: Math.round(x + width / 2), y: Math.round(y + height * depth), width: 2, height: 2 },
    });
  }
  const isPainted = async (day, depth) => !(await patch(day, depth)).equals(await patch(6, depth));
  await expect.poll(() => isPainted(1, 0.9)).toBe(true);
  expect([await isPainted(1, 0.6), await isPainted(0, 0.6), await isPainted(0, 0.9)]).toEqual([false, true, false]);
});

test('without a monitor, Energy leads to Add device', async ({ page }) => {
  await launchWith(page, { devices: [] }, '/energy');
  await expect(text(page, 'Add an energy monitor to see readings.')).toBeVisible();
  await button(page, 'Add device').tap();
  await expect(page).toHaveURL(/devices\/add/);
});

hubTest.describe('a hub that was off for two days', () => {
  const hole = between('2026-10-13T12:00+02:00', '2026-10-16T00:00+02:00');
  const sums = hourly(between('2026-10-01', '2026-10-18T12:00Z'))
    .map(({ start }, at) => ({ start, sum: at / 2 }))
    .filter(({ start }) => start < hole.start || start >= hole.end);
  hubTest.use({ hubOptions: { statistics: { 'sensor.house_meter_energy': sums } } });

  hubTest('leaves those days empty, and tells of the energy that belongs to no day', async ({ page, hub }) => {
    await page.clock.setSystemTime('2026-10-18T12:00:00Z');
    await launchWith(page, { devices: [] });
    await addFromHub(page, hub, ['House meter', 'Kettle']);
    await tab(page, 'Energy').tap();
    await expect(bar(page, /^Friday 16 October, 11.50.kWh/)).toBeVisible();
    await expect(bar(page, /No reading$/)).toHaveCount(2);
    await expect(text(page, 'No readings on Wednesday and Thursday.')).toBeVisible();
    await expect(
      text(page, /30.50.kWh, counted between 13 October and 16 October, belongs to no single day/),
    ).toBeVisible();

    await button(page, 'Choose a monitor').tap();
    await control(sheet(page), 'radio', /^Kettle/).tap();
    await expect(figure(page, 'Right now')).toHaveText('Right now 0 W', { useInnerText: true });
    await expect(text(page, /belongs to no single day/)).toBeHidden();
  });
});
