import { DRIVER_TIMEOUT_MS, DriverFailure } from '@/services/driver-failure';

import { connect, pass, settled, watch, withFakeTime } from './harness';

/** The names that each fault may end in. */
const FAILURES = {
  silence: ['timeout'],
  dropped: ['unreachable'],
  cut: ['badReply', 'unreachable'],
  oversized: ['badReply'],
  malformed: ['badReply'],
};
/** Longer than any driver trusts what it last heard, or waits before it tries again. */
const LONG_MS = 20 * 60_000;

/**
 * What every driver owes the app. `start()` builds a fresh subject on an in-memory transport:
 *
 * - `definition` and `input`, with which it pairs;
 * - `inflict(fault)`, which spoils the transport in one of the `faults`, or with null mends it;
 * - `openCount()`, of sockets, requests, scans and listeners;
 * - `refuse()`, after which the far end turns commands down, if the driver takes a `command`;
 * - `revoke()`, after which the far end no longer takes the secret, if it `hasLogin`.
 *
 * `command` is `[control, value]`. `failures` replaces the names that a fault may end in, and
 * `pairsOffline` is for a driver whose pairing talks to no device.
 */
export function describeContract(name, { start, faults, command, hasLogin, failures, pairsOffline }) {
  describe(`${name} keeps the driver contract`, () => {
    let subject;
    withFakeTime();
    beforeEach(() => void (subject = start()));
    afterEach(() => jest.clearAllTimers());

    async function expectFailure(call, codes) {
      const failure = await settled(call.then(() => 'no failure').catch((error) => error));
      expect(failure).toBeInstanceOf(DriverFailure);
      expect(codes).toContain(failure.code);
    }

    async function expectNothingOpen(driver) {
      driver?.close();
      await pass(0);
      expect({ open: subject.openCount(), timers: jest.getTimerCount() }).toEqual({ open: 0, timers: 0 });
    }

    async function working() {
      const { driver, reopen, list } = await connect(subject.definition, subject.input);
      const device = list.find((each) => !each.incompatible && (!command || each.capabilities.includes(command[0])));
      return { driver, reopen, device };
    }

    const use = (driver, device) => (command ? driver.send(device, ...command) : driver.readState(device));

    test('it reports a device to a subscriber, and is quiet once closed', async () => {
      const { driver, device } = await working();
      const heard = watch(driver, [device]);
      await pass(DRIVER_TIMEOUT_MS);
      expect(heard.last()).toMatchObject({ reachable: true, values: device.values });
      const count = heard.reports.length;
      await expectNothingOpen(driver);
      await pass(LONG_MS);
      expect([heard.reports.length, heard.failures]).toEqual([count, []]);
    });

    describe.each(faults)('%s', (fault) => {
      const codes = failures?.[fault] ?? FAILURES[fault];

      if (!pairsOffline) {
        test('fails a pairing', async () => {
          subject.inflict(fault);
          await expectFailure(subject.definition.pair(subject.input), codes);
          await expectNothingOpen();
        });
      }

      test('fails the first call after a sleep', async () => {
        const { driver, reopen, device } = await working();
        driver.close();
        await pass(LONG_MS);
        subject.inflict(fault);
        const woken = reopen();
        await expectFailure(woken.readState(device), codes);
        await expectNothingOpen(woken);
      });

      test('fails a call on a working connection, which recovers by itself', async () => {
        const { driver, device } = await working();
        const heard = watch(driver, [device]);
        await pass(DRIVER_TIMEOUT_MS);
        subject.inflict(fault);
        if (!command) await pass(LONG_MS);
        await expectFailure(use(driver, device), codes);
        await pass(LONG_MS);

        const [reports, alive] = [heard.reports.length, heard.alive];
        await pass(2 * 60_000);
        expect([heard.reports.length, heard.alive]).toEqual([reports, alive]);

        subject.inflict(null);
        await pass(LONG_MS);
        expect(heard.reports.slice(reports).at(-1)).toMatchObject({ reachable: true });
        await expectNothingOpen(driver);
      });
    });

    if (faults.includes('silence')) {
      test('closing ends a call that is waiting', async () => {
        const { driver, device } = await working();
        subject.inflict('silence');
        await pass(LONG_MS);
        const outcome = use(driver, device).catch((error) => error);
        await pass(1_000);
        await expectNothingOpen(driver);
        expect(await outcome).toBeInstanceOf(DriverFailure);
      });
    }

    if (command) {
      test('a refused command leaves the connection up', async () => {
        const { driver, device } = await working();
        const heard = watch(driver, [device]);
        subject.refuse();
        await expectFailure(driver.send(device, ...command), ['refused']);
        expect(await settled(driver.readState(device))).toMatchObject({ reachable: true });
        expect(heard.failures).toEqual([]);
        await expectNothingOpen(driver);
      });
    }

    if (hasLogin) {
      test('a wrong password fails a pairing', async () => {
        subject.revoke();
        await expectFailure(subject.definition.pair(subject.input), ['unauthorized']);
        await expectNothingOpen();
      });

      test('a revoked login is told once, and not tried again', async () => {
        const { driver, device } = await working();
        const heard = watch(driver, [device]);
        await pass(DRIVER_TIMEOUT_MS);
        subject.revoke();
        await pass(2 * LONG_MS);
        expect(heard.failures.filter(({ code }) => code === 'unauthorized')).toEqual([heard.failures.at(-1)]);
        await expectFailure(use(driver, device), ['unauthorized']);
        await expectNothingOpen(driver);
      });
    }
  });
}
