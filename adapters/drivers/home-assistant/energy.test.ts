import { hubDevice } from '../../../dev/stand-ins/network/hub-entities';
import { settled, withFakeTime } from '../../../test/drivers/harness';
import { connectHub, measures } from '../../../test/drivers/memory-hub';

withFakeTime();

const HOUR = 3_600_000;
const ORIGIN = Date.parse('2026-06-01T00:00Z');
const POWER = ['sensor.meter_power', '100', measures('power', 'W')];
const counter = (name) => [`sensor.meter_${name}`, '1', measures('energy', 'kWh')];

/** Sums and intervals are by the hour since the origin. */
async function history([from, to], sumsById, { rows = [POWER, counter('energy')], grid = [] } = {}) {
  const hourly = (sums) => Object.entries(sums).map(([hour, sum]) => ({ start: ORIGIN + hour * HOUR, sum }));
  const { driver, list } = await connectHub({
    entities: hubDevice('Meter', 'Hall', ...rows),
    statistics: Object.fromEntries(Object.entries(sumsById).map(([id, sums]) => [id, hourly(sums)])),
    results: grid.length > 0 ? { 'energy/get_prefs': () => ({ energy_sources: grid }) } : {},
  });
  const intervals = await settled(
    driver.energyHistory(list[0], { start: ORIGIN + from * HOUR, end: ORIGIN + to * HOUR }),
  );
  return intervals?.map(({ start, end, kWh }) => `${(start - ORIGIN) / HOUR}-${(end - ORIGIN) / HOUR}: ${kWh}`);
}

const HOLED = { 'sensor.meter_energy': { 0: 0.1, 1: 0.3, 50: 20.3, 51: 21, 2000: 900 } };

test('hours are exact decimals, and the one after a hole spans it', async () => {
  expect(await history([0, 52], HOLED)).toEqual(['0-1: 0.1', '1-2: 0.2', '2-51: 20', '51-52: 0.7']);
});

test('a hole is the same interval when the period begins inside it', async () => {
  expect(await history([24, 48], HOLED)).toEqual([]);
  expect(await history([50, 51], HOLED)).toEqual(['2-51: 20']);
});

test('a hole of months is not piled onto one hour either', async () => {
  expect(await history([2000, 2001], HOLED)).toEqual(['1159-2001: 879']);
});

test('what a meter sends back is taken off', async () => {
  const sums = { 'sensor.meter_energy_import': { 0: 1, 1: 1.5 }, 'sensor.meter_energy_export': { 0: 0, 1: 4 } };
  const rows = [POWER, counter('energy_import'), counter('energy_export')];
  expect(await history([0, 2], sums, { rows })).toEqual(['0-1: 1', '1-2: -3.5']);
});

test.each([
  [
    'a new hub',
    [
      { type: 'grid', stat_energy_from: 'sensor.meter_t1' },
      { type: 'grid', stat_energy_from: 'sensor.meter_t2' },
    ],
  ],
  [
    'an older hub',
    [{ type: 'grid', flow_from: [{ stat_energy_from: 'sensor.meter_t1' }, { stat_energy_from: 'sensor.meter_t2' }] }],
  ],
])('the tariffs of the energy dashboard of %s add up, across a hole in one', async (_, grid) => {
  const sums = { 'sensor.meter_t1': { 0: 1, 1: 2, 2: 3 }, 'sensor.meter_t2': { 0: 10, 2: 30 } };
  expect(await history([0, 3], sums, { rows: [POWER, counter('t1'), counter('t2')], grid })).toEqual([
    '0-1: 11',
    '1-3: 22',
  ]);
});

test('a monitor with no counter keeps no history', async () => {
  expect(await history([0, 2], {}, { rows: [POWER] })).toBeUndefined();
});
