import { allows, deviceAllowance, PREMIUM_FEATURES } from './gate';

const free = (deviceCount) => ({ premium: false, isDemo: false, deviceCount });

test('the free version takes three devices, and no more once sync has brought five', () => {
  expect([0, 2, 3, 5].map((count) => deviceAllowance(free(count)))).toEqual([3, 1, 0, 0]);
  expect(PREMIUM_FEATURES.filter((feature) => allows(feature, free(2)))).toEqual(['devices']);
  expect(PREMIUM_FEATURES.filter((feature) => allows(feature, free(3)))).toEqual([]);
});

test.each(['premium', 'isDemo'])('%s allows every feature', (reason) => {
  expect(PREMIUM_FEATURES.filter((feature) => allows(feature, { ...free(70), [reason]: true }))).toEqual(
    PREMIUM_FEATURES,
  );
});
