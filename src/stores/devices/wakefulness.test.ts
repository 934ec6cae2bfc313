import { scriptedHome } from '../../../test/support/scripted-home';

const LAMP = { kind: 'light', capabilities: ['on'] };

/** Moves the clock without running timers, as Android does in the background, then reports that the lamp is off. */
async function reportInBackground(elapsedMs) {
  const { far, live, setActive } = await scriptedHome(LAMP, { on: true });
  setActive(false);
  jest.setSystemTime(Date.now() + elapsedMs);
  far.report({ on: false });
  await jest.advanceTimersByTimeAsync(0);
  return { isOn: live().values.on, closeCount: far.closeCount };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('in the background with timers paused', () => {
  test('a report within the grace period is applied', async () => {
    expect(await reportInBackground(29_000)).toEqual({ isOn: false, closeCount: 0 });
  });

  test('a report after the grace period closes the connection instead', async () => {
    expect(await reportInBackground(31_000)).toEqual({ isOn: true, closeCount: 1 });
  });
});

describe('the state cache is saved without its timer', () => {
  test('when the app leaves the foreground', async () => {
    const { far, reopen, setActive } = await scriptedHome(LAMP, { on: true });
    far.report({ on: false });
    setActive(false);
    expect(reopen().states.get('device').values).toEqual({ on: false });
  });

  test('when a widget’s background task releases its hold', async () => {
    const { far, reopen, setActive, wakefulness } = await scriptedHome(LAMP, { on: true });
    setActive(false);
    const release = wakefulness.hold();
    far.report({ on: false });
    release();
    expect(reopen().states.get('device').values).toEqual({ on: false });
  });
});
