import { environmentManager, QueryClient } from '@tanstack/react-query';

import { SyncFailure } from '@/lib/api/sync-failure';
import { createEmitter } from '@/lib/emitter';

import { startSchedule } from './schedule';

// react-query sets no timers where there is no window.
environmentManager.setIsServer(() => false);

const [wakefulness, activity] = [{ ...createEmitter(), isAwake: () => true }, createEmitter()];
const reconnections = createEmitter();
const connectivity = { onReconnect: reconnections.subscribe };
let schedule, failure, rounds;

/** The seconds since the start at which rounds began during this time. */
async function roundsDuring(seconds) {
  await jest.advanceTimersByTimeAsync(seconds * 1000);
  return rounds.splice(0);
}

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  jest.spyOn(Math, 'random').mockReturnValue(0);
  [failure, rounds] = [null, []];
  const round = async () => {
    rounds.push(Date.now() / 1000);
    if (failure) throw failure;
  };
  schedule = startSchedule({ queryClient: new QueryClient(), wakefulness, activity, connectivity, key: 'home', round });
});
afterEach(() => schedule.stop());

it('runs at once and regularly, but not while asleep or after it is stopped', async () => {
  expect(await roundsDuring(25)).toEqual([0, 10, 20]);
  wakefulness.emit(false);
  expect(await roundsDuring(75)).toEqual([]);
  wakefulness.emit(true);
  expect(await roundsDuring(15)).toEqual([100, 110]);
  schedule.soon();
  schedule.stop();
  expect(await roundsDuring(60)).toEqual([]);
});

it('runs once after a burst of edits, and on coming to the foreground', async () => {
  await roundsDuring(1);
  schedule.soon();
  await roundsDuring(0.2);
  schedule.soon();
  expect(await roundsDuring(3.8)).toEqual([2]);
  activity.emit(true);
  expect(await roundsDuring(1)).toEqual([5]);
});

it('backs off up to a minute, also through edits, and recovers by itself', async () => {
  await roundsDuring(0);
  failure = new SyncFailure('offline');
  expect(await roundsDuring(200)).toEqual([10, 12, 16, 24, 40, 72, 132, 192]);
  failure = null;
  schedule.soon();
  expect(await roundsDuring(70)).toEqual([252, 262]);
});

it('waits as long as the server asks', async () => {
  await roundsDuring(0);
  failure = new SyncFailure('server', { retryAfterMs: 90_000 });
  expect(await roundsDuring(110)).toEqual([10, 100]);
});

describe('when the network returns', () => {
  it('retries immediately, and restarts the back-off from 2 s', async () => {
    failure = new SyncFailure('offline');
    await roundsDuring(200);
    reconnections.emit();
    expect(await roundsDuring(7)).toEqual([200, 202, 206]);
  });

  it('still honors Retry-After', async () => {
    await roundsDuring(0);
    failure = new SyncFailure('server', { retryAfterMs: 90_000 });
    await roundsDuring(20);
    reconnections.emit();
    expect(await roundsDuring(90)).toEqual([100]);
  });

  it('adds no round after a successful one', async () => {
    await roundsDuring(1);
    reconnections.emit();
    expect(await roundsDuring(10)).toEqual([10]);
  });
});
