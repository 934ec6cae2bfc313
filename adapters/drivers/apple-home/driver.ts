import type { DeviceDriver, DeviceReport, DriverListener } from '@/services/device-driver';
import { toDriverFailure } from '@/services/driver-failure';

import { createOpenCalls } from '../open-calls';
import { foundDevicesOf, reportOf } from './devices';
import { type HomeKit, loadAccessories } from './home-kit';
import { createLiveHome, readableIds } from './live-home';

const CHECK_EVERY_MS = 30_000;
/** A bridge that drops out tells of each of its accessories in turn. */
const SETTLE_MS = 250;
const GONE: DeviceReport = { reachable: false, values: {} };

type Subscriber = { handles: ReadonlySet<string>; listener: DriverListener };

export function openHome(homeKit: HomeKit): DeviceDriver {
  const home = createLiveHome(homeKit);
  const calls = createOpenCalls();
  const subscribers = new Set<Subscriber>();
  /** These have been read, and notifications have kept them up to date since. */
  const current = new Set<string>();
  let handlesByPart = new Map<string, string[]>();
  let nextCheck: ReturnType<typeof setTimeout> | undefined;

  function tell(handle: string, report: DeviceReport): void {
    if (!report.reachable) current.delete(handle);
    subscribers.forEach(({ handles, listener }) => handles.has(handle) && listener.onReport(handle, report));
  }

  const read = async (handle: string): Promise<DeviceReport> => reportOf(await calls.run(() => home.read(handle)));

  async function refresh(handle: string): Promise<void> {
    if (!home.find(handle)?.accessory.reachable) return tell(handle, GONE);
    if (current.has(handle)) return;
    current.add(handle);
    tell(handle, await read(handle).catch(() => GONE));
  }

  const watched = (): Set<string> => new Set([...subscribers].flatMap(({ handles }) => [...handles]));

  function observe(): Promise<void> {
    handlesByPart = new Map();
    for (const handle of watched()) {
      for (const id of readableIds(home.find(handle)))
        handlesByPart.set(id, [...(handlesByPart.get(id) ?? []), handle]);
    }
    return homeKit.observe([...handlesByPart.keys()]);
  }

  function checkIn(ms: number): void {
    clearTimeout(nextCheck);
    if (subscribers.size > 0) nextCheck = setTimeout(check, ms);
  }

  async function check(): Promise<void> {
    checkIn(CHECK_EVERY_MS);
    try {
      await calls.run((signal) => home.load().then(() => (signal.aborted ? undefined : observe())));
      subscribers.forEach(({ listener }) => listener.onAlive());
      watched().forEach(refresh);
    } catch (error) {
      current.clear();
      subscribers.forEach(({ listener }) => listener.onLost(toDriverFailure(error)));
    }
  }

  function unsubscribe(subscriber: Subscriber): void {
    if (!subscribers.delete(subscriber)) return;
    if (subscribers.size === 0) clearTimeout(nextCheck);
    observe().catch(() => undefined);
  }

  const events = [
    homeKit.addListener('onChange', () => checkIn(SETTLE_MS)),
    homeKit.addListener('onValue', ({ id, value }) => {
      home.note(id, value);
      for (const handle of handlesByPart.get(id) ?? []) {
        const device = home.find(handle);
        if (device) tell(handle, { ...reportOf(device), reachable: true });
      }
    }),
  ];

  return {
    listDevices: () => calls.run(async () => (await loadAccessories(homeKit)).flatMap(foundDevicesOf)),
    readState: ({ handle }) => read(handle),
    send: async ({ handle }, control, value) => {
      const device = await calls.run((signal) => home.write(handle, { control, value }, signal));
      // HomeKit notifies every app but the one that wrote.
      tell(handle, reportOf(device));
      return device.profile.isSlow ? 'accepted' : 'sent';
    },
    subscribe: (links, listener) => {
      const subscriber = { handles: new Set(links.map(({ handle }) => handle)), listener };
      subscribers.add(subscriber);
      subscriber.handles.forEach((handle) => current.delete(handle));
      void check();
      return () => unsubscribe(subscriber);
    },
    close: () => {
      subscribers.forEach(unsubscribe);
      events.forEach((subscription) => subscription.remove());
      calls.failAll();
    },
  };
}
