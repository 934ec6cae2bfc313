import fc from 'fast-check';

import { box, ring } from '../../../test/plan/homes';
import { containsPoint, distance, labelPoint, polygonArea, polygonProblem, spreadInside } from '.';

const coordinate = fc.integer({ min: 0, max: 6 });
const rings = fc.array(fc.record({ x: coordinate, y: coordinate }), { minLength: 3, maxLength: 6 });
const isValid = (points) => polygonProblem(points) === null;

test('a ring is as valid from any corner, in either direction and far from the origin', () => {
  fc.assert(
    fc.property(rings, (points) => {
      const same = [
        [...points].reverse(),
        [...points.slice(1), points[0]],
        [...points, points[0]],
        points.map(({ x, y }) => ({ x: y + 1e12, y: x - 1e12 })),
      ];
      expect(same.map(isValid)).toEqual(same.map(() => isValid(points)));
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('a valid ring has an area, and holds its label and the points spread in it', () => {
  fc.assert(
    fc.property(rings.filter(isValid), (points) => {
      expect(polygonArea(points)).toBeGreaterThan(0);
      const inside = [labelPoint(points), ...spreadInside(points, 3, [])];
      expect(inside.filter((point) => !containsPoint(points, point))).toEqual([]);
    }),
    { seed: 1 },
  );
});

test('spread points keep clear of each other and of those that are taken', () => {
  const points = [{ x: 2, y: 2 }];
  points.push(...spreadInside(box(0, 0, 4, 4), 4, points));
  const gaps = points.flatMap((a, at) => points.slice(at + 1).map((b) => distance(a, b)));
  expect(Math.min(...gaps)).toBeGreaterThan(1.2);
});

test('a ring with a coordinate that is not a number is refused', () => {
  expect(polygonProblem(ring([0, 0], [NaN, 0], [4, 4]))).not.toBeNull();
});
