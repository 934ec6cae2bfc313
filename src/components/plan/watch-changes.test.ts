import { createEmitter } from '@/lib/emitter';

import { watchChanges } from './watch-changes';

function watching(isVisible: boolean) {
  jest.useFakeTimers();
  Object.assign(globalThis, { requestAnimationFrame: (frame: () => void) => setTimeout(frame, 16) });
  const { emit, subscribe } = createEmitter<string>();
  const show = jest.fn(() => isVisible);
  watchChanges({ subscribeAll: subscribe }, show);
  for (const id of ['a', 'b', 'c', 'b']) {
    emit(id);
    jest.advanceTimersByTime(20);
  }
  return show.mock;
}

afterEach(() => jest.useRealTimers());

test('the first change shows at once, and those close behind it show together', () => {
  const shown = watching(true);
  expect(shown.calls).toEqual([[['a']]]);
  jest.runAllTimers();
  expect(shown.calls).toEqual([[['a']], [['b', 'c']]]);
});

test('a change that draws nothing holds no other back', () => {
  expect(watching(false).calls).toHaveLength(4);
});
