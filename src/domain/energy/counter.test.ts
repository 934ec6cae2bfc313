import fc from 'fast-check';

import { advanceCounter } from './counter';
import { sumOf } from './days';

function usedBy(readings) {
  let step = {};
  return sumOf(
    readings.map((kWh, at) => (step = advanceCounter(step.counter, { at: at * 60_000, kWh })).used?.kWh ?? '0'),
  );
}

test.each([
  ['case C21: a fall to zero and back is a glitch', [500, 0, 500.4], '0.4'],
  ['case C21: a counter that climbs from zero was reset', [500, 0, 0.3, 0.7], '0.7'],
  ['a glitch may last', [500, 0, 0, 0, 500.4], '0.4'],
  ['a reset may be first seen above zero', [500, 0.3, 0.7], '0.7'],
  ['a spike is a glitch', [500, 4_294_967, 500.4], '0.4'],
  ['jitter cancels out', [500, 499.99, 500.4], '0.4'],
  ['a net meter runs backwards', [500, 498, 496.5], '-3.5'],
  ['a total set higher is not consumption', [500, 9_000, 9_000.2], '0.2'],
  ['a total set lower is not consumption', [150, 100, 100.2], '0.2'],
])('%s', (_title, readings, used) => expect(usedBy(readings)).toBe(used));

test('zeros among the readings change nothing', () => {
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.nat(5_000), fc.nat(2))), (steps) => {
      let wattHours = 500_000;
      const readings = steps.flatMap(([rise, zeros]) => [...Array(zeros).fill(0), (wattHours += rise) / 1000]);
      expect(Number(usedBy([500, ...readings]))).toBe((wattHours - 500_000) / 1000);
    }),
    { seed: 1 },
  );
});
