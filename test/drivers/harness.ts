import { DRIVER_TIMEOUT_MS } from '@/services/driver-failure';

/** Only clocks and timers are faked: streams need the rest. */
export function withFakeTime() {
  beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] }));
  afterEach(() => jest.useRealTimers());
}

export const pass = (ms) => jest.advanceTimersByTimeAsync(ms);

/** Lets time pass until the call settles, which it must within 10 s. */
export async function settled(call) {
  let isSettled = false;
  call.catch(() => undefined).then(() => (isSettled = true));
  await pass(0);
  for (let ms = 0; !isSettled && ms < DRIVER_TIMEOUT_MS; ms += 250) await pass(250);
  if (!isSettled) throw new Error('The call was still pending after 10 s.');
  return call;
}

/** Subscribes to these devices, and keeps all that the driver says. */
export function watch(driver, devices) {
  const heard = { reports: [], failures: [], alive: 0 };
  const stop = driver.subscribe(devices, {
    onReport: (handle, report) => heard.reports.push({ handle, ...report }),
    onLost: (failure) => heard.failures.push(failure),
    onAlive: () => heard.alive++,
  });
  return Object.assign(heard, {
    stop,
    last: ({ handle } = devices[0]) => heard.reports.findLast((report) => report.handle === handle),
  });
}

/** Pairs and opens a driver, and lists its devices by name. */
export async function connect(definition, input) {
  const saved = [await settled(definition.pair(input))];
  const reopen = () => definition.open(saved.at(-1), async (credentials) => void saved.push(credentials));
  const driver = reopen();
  const list = await settled(driver.listDevices());
  return { driver, reopen, saved, list, devices: Object.fromEntries(list.map((device) => [device.name, device])) };
}
