import { frameFor } from './frame';

const at = (scale, current, isPinching) =>
  frameFor({ x: 0, y: 0, scale }, { width: 390, height: 700 }, 20, current, isPinching);

test('a pinch skips one step in but none out, and the step is made up when it ends', () => {
  const fit = at(20, null, false);
  expect(at(22, fit, true)).toBe(fit);
  expect(at(22, fit, false).scale).toBeCloseTo(21.81);
  expect(at(24, fit, true).scale).toBeCloseTo(23.78);
  expect(at(19.9, fit, true).scale).toBeCloseTo(18.34);
});
