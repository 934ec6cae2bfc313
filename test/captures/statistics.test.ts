import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';

import { dayOf, HOUR_MS, periodAround } from '@/domain/energy/calendar';
import { summarize } from '@/domain/energy/summary';
import { createMemoryStorage } from '@/lib/storage';
import { fetchDays } from '@/stores/energy/history';

import { homeAssistantDriver } from '../../adapters/drivers/home-assistant';
import { nodeNetwork } from '../../scripts/node-network';
import { startHub } from '../drivers/loopback';

const FOLDER = path.join(process.env.CAPTURES_DIR, 'captures/homeassistant/recorded');
const INPUT = 'statistics_input_hourly_wh.json';
const timeZone = 'Europe/Paris';

const read = (file) => JSON.parse(readFileSync(path.join(FOLDER, file), 'utf8'));
const wattHours = (kWh) => (kWh === null ? null : Math.round(Number(kWh) * 1000));

/** What a real hub answered, in watt-hours by day. */
function recordedDays(file) {
  const frames = read(file).map(({ frame }) => frame);
  const question = frames.find(({ type }) => type === 'recorder/statistics_during_period');
  const days = new Map([[dayOf(Date.parse(question.start_time), timeZone), null]]);
  for (const { start, change } of Object.values(frames.find(({ type }) => type === 'result').result).flat()) {
    const day = dayOf(start, timeZone);
    days.set(day, (days.get(day) ?? 0) + (question.units ? wattHours(change) : change));
  }
  return days;
}

describe('energy history from a hub’s statistics', { skip: !existsSync(path.join(FOLDER, INPUT)) }, () => {
  const rows = read(INPUT).map(({ start, sum }) => ({ start: Date.parse(start), sum }));
  let hub, driver, link;

  before(async () => {
    hub = await startHub({
      statistics: { 'sensor.house_meter_energy': rows.map((row) => ({ ...row, sum: row.sum / 1000 })) },
    });
    const definition = homeAssistantDriver(nodeNetwork);
    driver = definition.open(await definition.pair({ address: hub.address, token: hub.token }), async () => {});
    link = (await driver.listDevices()).find(({ kind }) => kind === 'energyMonitor');
  });
  after(() => {
    driver.close();
    return hub.stop();
  });

  async function periodOf(day, kind) {
    const home = { storage: createMemoryStorage(), connections: { reach: async () => ({ driver, link }) } };
    const days = await fetchDays(home, { deviceId: 'meter', timeZone, period: periodAround(day, kind) });
    return { ...summarize(days, Infinity), days, asked: days.find((each) => each.day === day) };
  }

  for (const file of readdirSync(FOLDER).filter((name) => name.startsWith('ws_statistics_'))) {
    test(`gives the daily totals of ${file}`, async () => {
      for (const [day, expected] of recordedDays(file)) {
        for (const kind of ['week', 'month'])
          assert.equal(wattHours((await periodOf(day, kind)).asked.kWh), expected, day);
      }
    });
  }

  for (const [at, next] of rows.entries()) {
    const previous = rows[at - 1];
    if (!previous || dayOf(previous.start + HOUR_MS, timeZone) === dayOf(next.start, timeZone)) continue;
    test(`gives the energy of the hole before ${dayOf(next.start, timeZone)} to no day`, async (context) => {
      const { days, asked, unassigned } = await periodOf(dayOf(next.start, timeZone), 'week');
      const lastOfDay = rows.findLast(({ start }) => start < asked.end);
      context.diagnostic(`${days.map(({ day, kWh }) => `${day} ${kWh}`).join(', ')}; no day: ${unassigned.kWh}`);
      for (const { day, start, end, kWh } of days)
        if (start > previous.start && end <= next.start) assert.equal(kWh, null, day);
      assert.equal(wattHours(asked.kWh ?? 0), lastOfDay.sum - next.sum);
      assert.equal(wattHours(asked.holes[0].kWh), next.sum - previous.sum);
    });
  }
});
