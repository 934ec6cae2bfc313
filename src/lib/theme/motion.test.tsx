import { withTiming } from 'react-native-reanimated';

import { MOTION } from './motion';

const START_TIME = 1_000;

function getValueAt(frameTime) {
  const animation = withTiming(90, MOTION);
  animation.onStart(animation, 10, START_TIME, null);
  animation.onFrame(animation, frameTime);
  return animation.current;
}

test('a frame whose timestamp precedes the start time keeps the start value', () => {
  expect(getValueAt(START_TIME - 50)).toBe(10);
});

test('the value has covered seven eighths of its range at half the duration', () => {
  expect(getValueAt(START_TIME + MOTION.duration / 2)).toBe(80);
});
