import { containsPoint, distance } from '@/domain/geometry';

import { skirtAround } from './band';

const NOOK = { x: 4, y: 4 };
const L_SHAPE = [{ x: 0, y: 0 }, { x: 10, y: 0 }, { x: 10, y: 4 }, NOOK, { x: 4, y: 9 }, { x: 0, y: 9 }];

test.each([[L_SHAPE], [[...L_SHAPE].reverse()]])('a skirt lies outside its ring and throws no spikes', (ring) => {
  const strip = skirtAround(ring, 1);
  expect(strip.length).toBeGreaterThan(2 * ring.length);
  strip.forEach((hem, at) => {
    const corner = strip[at - 1];
    if (at % 2 === 0 || !corner) return;
    expect(containsPoint(ring, hem)).toBe(false);
    expect(distance(corner, hem)).toBeCloseTo(corner === NOOK ? Math.SQRT2 : 1);
  });
});
