import { spanOf } from '@/domain/energy/calendar';
import { blankDays, splitIntoDays } from '@/domain/energy/days';

import { simulatedEnergyHistory } from './energy-history';

const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
const amountsOf = (first, last) =>
  splitIntoDays(simulatedEnergyHistory(spanOf(first, last, timeZone)), blankDays(first, last, timeZone)).map(
    ({ kWh }) => kWh,
  );

beforeAll(() => jest.useFakeTimers({ now: new Date(2027, 0, 7, 12) }));
afterAll(() => jest.useRealTimers());

test('the past year is that of a household, with two gaps', () => {
  const year = amountsOf('2026-01-07', '2027-01-06').filter(Boolean).map(Number);
  expect(year).toHaveLength(363);
  expect(Math.min(...year)).toBeGreaterThan(3);
  expect(Math.max(...year)).toBeLessThan(30);
});

test('a day is the same in whichever period it is asked for, and the future is empty', () => {
  expect(amountsOf('2027-01-01', '2027-01-08').slice(-3)).toEqual([...amountsOf('2027-01-06', '2027-01-07'), null]);
});
