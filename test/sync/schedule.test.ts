import assert from 'node:assert/strict';
import { it } from 'node:test';
import { setImmediate as settle } from 'node:timers/promises';

import { environmentManager } from '@tanstack/react-query';

import { rename } from '../records/changes';
import { refusal, syncedHousehold, unreachable } from './support/household';

// react-query sets no timers where there is no window.
environmentManager.setIsServer(() => false);

/** A phone that is awake, on a clock that the test moves. `pass` returns the seconds at which it asked for news. */
async function awakePhone(t) {
  const { a: phone } = await syncedHousehold(t);
  t.mock.timers.enable({ apis: ['setTimeout', 'setInterval'] });
  t.mock.method(Math, 'random', () => 0);
  const pulls = () => phone.requests.filter(({ url }) => url.startsWith('/sync')).length;
  async function pass(seconds) {
    const times = [];
    for (let second = 0; second <= seconds; second++) {
      const before = pulls();
      if (second > 0) t.mock.timers.tick(1000);
      do await settle();
      while (phone.state().isBusy);
      if (pulls() > before) times.push(second);
    }
    return times;
  }
  phone.setAwake(true);
  await pass(0);
  return { phone, pass };
}

it('syncs regularly while awake, and not while asleep', async (t) => {
  const { phone, pass } = await awakePhone(t);
  assert.deepEqual(await pass(25), [10, 20]);
  phone.setAwake(false);
  assert.deepEqual(await pass(60), []);
});

it('syncs soon after an edit, and on coming to the foreground', async (t) => {
  const { phone, pass } = await awakePhone(t);
  phone.apply([rename('device', 'Edited')]);
  assert.deepEqual([phone.status(), await pass(3), phone.status()], ['waiting', [1], 'upToDate']);
  phone.setActive(true);
  assert.deepEqual(await pass(3), [0]);
});

it('backs off up to a minute, and recovers by itself', async (t) => {
  const { phone, pass } = await awakePhone(t);
  phone.intercept = unreachable;
  phone.apply([rename('device', 'Offline')]);
  assert.deepEqual(await pass(190), [1, 3, 7, 15, 31, 63, 123, 183]);
  phone.intercept = (_request, real) => real();
  assert.deepEqual([await pass(65), phone.status()], [[53, 63], 'upToDate']);
});

it('waits as long as the server asks, and does not retry a refused login', async (t) => {
  const { phone, pass } = await awakePhone(t);
  phone.intercept = () => refusal(429, { 'retry-after': '90' });
  assert.deepEqual(await pass(110), [10, 100]);
  phone.intercept = () => refusal(401);
  assert.deepEqual([await pass(300), phone.status()], [[80], 'attention']);
});
