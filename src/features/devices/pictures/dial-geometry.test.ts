import { DIAL, dialPoint, dialShare, followDial, isOnRing } from './dial-geometry';

const onRing = (share) => dialPoint(share, DIAL.radius);

test.each([0, 0.25, 0.5, 0.9, 1])('the point of share %d reads back as it', (share) => {
  expect(dialShare(onRing(share))).toBeCloseTo(share);
  expect(isOnRing(onRing(share))).toBe(true);
});

test('a finger that runs past the coldest end does not jump to the hottest', () => {
  expect(followDial(onRing(-0.3), 0)).toBe(0);
  expect(followDial(onRing(1.3), 1)).toBe(1);
});

test('the figures in the middle and the gap at the foot take no tap', () => {
  expect(isOnRing(dialPoint(0.5, 40))).toBe(false);
  expect(isOnRing(onRing(-0.16))).toBe(false);
});
