import fc from 'fast-check';

import { hourly } from '../../../test/support/energy';
import { layOutBars } from './bars';
import { dayOf, HOUR_MS, instantOf, periodAround, spanOf } from './calendar';
import { blankDays, splitIntoDays, sumOf, toHundredths } from './days';
import { summarize, trendOf } from './summary';

const PARIS = 'Europe/Paris';
const ZONES = [
  PARIS,
  'America/Santiago',
  'America/Havana',
  'Asia/Kolkata',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
];

function week(day, intervalsOf, timeZone = PARIS) {
  const { first, last } = periodAround(day, 'week');
  const blanks = blankDays(first, last, timeZone);
  return splitIntoDays(intervalsOf(spanOf(first, last, timeZone), blanks), blanks);
}

const daily = (amounts) => (_span, blanks) =>
  amounts.flatMap((kWh, at) => (kWh === null ? [] : { start: blanks[at].start, end: blanks[at].end, kWh }));

test.each([
  ['2026-03-23', '23', '167'],
  ['2026-10-19', '25', '169'],
])('case C20: at 1 kWh an hour, the week of %s has a Sunday of %s and a total of %s', (monday, sunday, total) => {
  const days = week(monday, (span) => hourly(span, '1'));
  expect(days.map(({ kWh }) => kWh)).toEqual([...Array(6).fill('24'), sunday]);
  expect(summarize(days, Infinity)).toMatchObject({ total, partial: [], unassigned: null });
});

test('case C22: a day of export is a bar below the axis, and a gap is not a zero', () => {
  const days = week('2026-06-01', daily(['7', '-3.5', '0', null]));
  const { bars, axisY } = layOutBars(days, { width: 350, height: 210 }, days[3].end - 1);
  expect(axisY).toBe(140);
  expect(bars[1]).toMatchObject({ y: 140, height: 70 });
  expect(bars.slice(0, 5).map(({ look }) => look)).toEqual(['used', 'exported', 'used', 'gap', 'ahead']);
});

test('a week runs from Monday to Sunday, and a month by the calendar', () => {
  expect(periodAround('2027-01-03', 'week')).toMatchObject({ first: '2026-12-28', last: '2027-01-03' });
  expect(periodAround('2028-02-10', 'month')).toMatchObject({ first: '2028-02-01', last: '2028-02-29' });
});

test('sums and rounds as decimals', () => {
  expect(sumOf(['0.1', '0.2'])).toBe('0.3');
  expect(['1.005', '-1.005', '1.0049'].map(toHundredths)).toEqual([1.01, -1.01, 1]);
});

test('hourly records fill whole days where midnight falls on a half hour', () => {
  const onTheHour = ({ start, end }) => hourly({ start: start - HOUR_MS / 2, end }, '1');
  expect(summarize(week('2026-06-01', onTheHour, 'Asia/Kolkata'), Infinity)).toMatchObject({
    total: '168',
    unassigned: null,
  });
});

test('the average and the trend leave out gaps and today', () => {
  const days = week('2026-06-08', daily(['10', null, '12', '1']));
  const summary = summarize(days, days[3].start + HOUR_MS);
  expect(summary).toMatchObject({ total: '23', average: '11', highest: { day: '2026-06-10' } });
  expect(trendOf(summary, summarize(week('2026-06-01', daily(['10'])), Infinity))).toBe(10);
});

test('an instant lies within its day, in any zone', () => {
  const instants = fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2035, 0) });
  fc.assert(
    fc.property(instants, fc.constantFrom(...ZONES), (instant, zone) => {
      const { start, end } = spanOf(dayOf(instant, zone), dayOf(instant, zone), zone);
      return start <= instant && instant < end;
    }),
    { seed: 1, numRuns: 300 },
  );
  // Santiago's clocks skip midnight itself.
  expect(instantOf('2026-09-06', '00:00', 'America/Santiago')).toBe(Date.parse('2026-09-06T01:00:00-03:00'));
});

test('every interval counts once, for a day or for none, even when it is delivered twice', () => {
  const steps = fc.array(fc.tuple(fc.integer({ min: 1, max: 1_600 }), fc.integer({ min: -9_999, max: 9_999 })), {
    maxLength: 6,
  });
  fc.assert(
    fc.property(steps, fc.constantFrom(...ZONES), (lengths, zone) => {
      const amounts = lengths.map(([, wattHours]) => String(wattHours / 1000));
      const twice = ({ start: end }) =>
        lengths.flatMap(([minutes], at) =>
          Array(2).fill({ start: end, end: (end += minutes * 60_000), kWh: amounts[at] }),
        );
      const { total, unassigned } = summarize(week('2026-10-19', twice, zone), Infinity);
      expect(sumOf([total ?? '0', unassigned?.kWh ?? '0'])).toBe(sumOf(amounts));
    }),
    { seed: 1 },
  );
});
