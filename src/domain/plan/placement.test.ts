import fc from 'fast-check';

import { toScreen } from './camera';
import { placeCanvas, UNPLACED } from './placement';

const FRAME = { width: 400, height: 700 };
const REACH = { minX: 0, minY: 0, maxX: 20, maxY: 30 };
const FADE = 28;

test('a pan that shows nothing new slides the canvas, and one into the fade draws it again', () => {
  const first = placeCanvas(UNPLACED, { x: 100, y: 100, scale: 10 }, REACH, FRAME, FADE);
  const slid = placeCanvas(first, { x: 350, y: 40, scale: 10 }, REACH, FRAME, FADE);
  expect(slid.drawn).toBe(first.drawn);
  expect(slid.slide).toEqual({ x: 250, y: -60 });
  expect(placeCanvas(slid, { x: 350, y: 20, scale: 10 }, REACH, FRAME, FADE).drawn).not.toBe(first.drawn);
});

test('after any moves the canvas shows the plan in its place, leaves none of it out, and then stays', () => {
  const offset = fc.integer({ min: -400, max: 400 });
  const cameras = fc.array(fc.record({ x: offset, y: offset, scale: fc.constantFrom(7.33, 7.33, 21.7, 60) }));
  const property = fc.property(cameras, (moves) => {
    let placement = UNPLACED;
    for (const camera of moves) {
      placement = placeCanvas(placement, camera, REACH, FRAME, FADE);
      const { slide, drawn } = placement;
      const end = toScreen(camera, { x: REACH.maxX, y: REACH.maxY });
      expect(drawn.camera.scale).toBe(camera.scale);
      for (const [axis, length] of [
        ['x', FRAME.width],
        ['y', FRAME.height],
      ] as const) {
        expect(drawn.camera[axis] - drawn.at[axis] + slide[axis]).toBeCloseTo(camera[axis]);
        expect(slide[axis]).toBeLessThanOrEqual(Math.max(0, camera[axis]));
        expect(slide[axis] + length).toBeGreaterThanOrEqual(Math.min(length, end[axis]));
      }
      expect(placeCanvas(placement, camera, REACH, FRAME, FADE)).toBe(placement);
    }
  });
  fc.assert(property, { seed: 1, numRuns: 50 });
});
