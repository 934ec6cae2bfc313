import fc from 'fast-check';

import { fitCamera, panCamera, revealPoint, stageOf, toScreen, toWorld, zoomCamera } from './camera';
import { frameFor } from './frame';

const SCREEN = { width: 390, height: 844 };
const plan = { minX: -5, minY: 10, maxX: 30, maxY: 50 };
const stage = stageOf(SCREEN, { left: 3, right: 3, bottom: 100 });
const fit = fitCamera(plan, stage);
const limits = { plan, stage, minScale: fit.scale / 2, maxScale: fit.scale * 8 };

test('a fit centres the plan in what the bars leave free', () => {
  expect(fit.scale).toBe(10);
  expect(toScreen(fit, { x: 12.5, y: 30 })).toEqual({ x: 195, y: 372 });
});

test('a zoom keeps the point under the fingers, also where it meets its limit', () => {
  const focal = { x: 120, y: 300 };
  const zoomed = zoomCamera(fit, 50, focal, limits);
  expect(zoomed.scale).toBe(80);
  expect(toWorld(zoomed, focal)).toEqual(toWorld(fit, focal));
});

test('no run of pans and zooms loses the plan', () => {
  const point = fc.record({ x: fc.integer({ min: -9000, max: 9000 }), y: fc.integer({ min: -9000, max: 9000 }) });
  const moves = fc.array(fc.tuple(point, fc.option(fc.double({ min: 0.01, max: 100, noNaN: true }))));
  const property = fc.property(moves, (run) => {
    const camera = run.reduce(
      (at, [to, factor]) => (factor ? zoomCamera(at, factor, to, limits) : panCamera(at, to, limits)),
      fit,
    );
    const from = toScreen(camera, { x: plan.minX, y: plan.minY });
    const to = toScreen(camera, { x: plan.maxX, y: plan.maxY });
    expect(Math.min(to.x, SCREEN.width) - Math.max(from.x, 0)).toBeGreaterThan(100);
    expect(Math.min(to.y, SCREEN.height) - Math.max(from.y, 0)).toBeGreaterThan(100);
  });
  fc.assert(property, { seed: 3 });
});

test('only a point that a sheet would cover moves the view', () => {
  const aboveSheet = stageOf(SCREEN, { bottom: 450 });
  expect(revealPoint(fit, { x: 10, y: 12 }, aboveSheet)).toEqual(fit);
  expect(toScreen(revealPoint(fit, { x: 10, y: 48 }, aboveSheet), { x: 10, y: 48 }).y).toBeLessThan(844 - 450 - 32);
});

test('a short pan or pinch keeps its layout, and a long one gets another', () => {
  const frame = frameFor(fit, SCREEN, 10, null, false);
  expect(frameFor({ ...fit, x: fit.x + 200, scale: 10.2 }, SCREEN, 10, frame, false)).toBe(frame);
  expect(frameFor({ ...fit, x: fit.x + 600 }, SCREEN, 10, frame, false)).not.toBe(frame);
  expect(frameFor({ ...fit, scale: 12 }, SCREEN, 10, frame, false)).not.toBe(frame);
});
