import { HOUR_MS, MINUTE_MS, periodAround } from '@/domain/energy/calendar';
import { summarize } from '@/domain/energy/summary';
import { keysUnder } from '@/lib/storage';

import { sharedHouse, startPhone } from '../../../test/support/automation';
import { hourly } from '../../../test/support/energy';
import { recordCounters } from './counters';
import { fetchDays, savedDays } from './history';

const weekOf = (day) => ({ deviceId: 'meter', timeZone: 'Europe/Paris', period: periodAround(day, 'week') });
const amounts = (days) => days.map(({ kWh }) => kWh);
const NEW_YEAR = weekOf('2027-01-01');

let house;
let phone;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-04T10:00:00+01:00') });
  house = sharedHouse();
  phone = await startPhone(house);
});
afterEach(() => jest.useRealTimers());

test('history is there after a restart, and after the meter has forgotten it', async () => {
  house.energyHistory = async (period) => hourly(period, '0.5');
  await fetchDays(phone.home, NEW_YEAR);
  phone.quit();
  const { home } = await startPhone(house, phone);
  expect(amounts(savedDays(home, NEW_YEAR))).toEqual(Array(7).fill('12'));

  house.energyHistory = async ({ end }) => hourly({ start: end - 30 * HOUR_MS, end }, '1');
  expect(amounts(await fetchDays(home, NEW_YEAR))).toEqual([...Array(6).fill('12'), '24']);
});

test('only two years are kept, though older periods show', async () => {
  house.energyHistory = async (period) => hourly(period, '1');
  expect(amounts(await fetchDays(phone.home, weekOf('2020-06-10')))).toEqual(Array(7).fill('24'));
  await fetchDays(phone.home, weekOf('2025-06-10'));
  expect(keysUnder(phone.storage, 'energy/')).toEqual(['energy/days/2025-06/history/meter']);

  jest.setSystemTime(new Date('2027-08-01'));
  recordCounters(phone.homes);
  expect(keysUnder(phone.storage, 'energy/')).toEqual([]);
});

test('a meter without records is followed by its counter, and what it counted between two visits goes to no day', async () => {
  recordCounters(phone.homes);
  for (const [minutes, energyKwh] of [
    [0, 500],
    [5, 500.25],
    [480, 504.5],
    [48 * 60, 530],
    [5, 530.1],
  ]) {
    jest.setSystemTime(Date.now() + minutes * MINUTE_MS);
    house.change('meter', { energyKwh });
  }
  const days = await fetchDays(phone.home, weekOf('2027-01-04'));
  expect(amounts(days)).toEqual(['4.5', null, '0.1', null, null, null, null]);
  expect(summarize(days, Date.now())).toMatchObject({
    total: '4.6',
    average: null,
    partial: [{ day: '2027-01-04' }],
    gaps: [{ day: '2027-01-05' }],
    unassigned: { kWh: '25.5' },
  });
});
