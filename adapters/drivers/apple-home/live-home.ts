import type { Wish } from '@/domain/devices/wish';
import { DriverFailure } from '@/services/driver-failure';

import { type HomeDevice, homeDevicesOf } from './devices';
import { type Characteristic, type HomeKit, loadAccessories, readCharacteristic, throwNamed } from './home-kit';

/** The home's devices, with every value that was read, written or pushed laid over the phone's old copies. */
export type LiveHome = {
  load(): Promise<void>;
  find(handle: string): HomeDevice | undefined;
  note(characteristicId: string, value: number | null): void;
  /** Asks the accessory itself. */
  read(handle: string): Promise<HomeDevice>;
  write(handle: string, wish: Wish, signal: AbortSignal): Promise<HomeDevice>;
};

export function readableIds(device: HomeDevice | undefined): string[] {
  return Object.values(device?.parts ?? {}).flatMap(({ id, readable }) => (readable ? [id] : []));
}

/** Accessories refuse a value that is off their steps, as a converted one often is. */
function onStep(value: number, { min = 0, step }: Characteristic): number {
  return step ? Number((min + Math.round((value - min) / step) * step).toFixed(3)) : value;
}

export function createLiveHome(homeKit: HomeKit): LiveHome {
  const heard = new Map<string, { value: number | undefined; heardAt: number }>();
  let devices = new Map<string, HomeDevice>();

  const note: LiveHome['note'] = (id, value) =>
    heard.set(id, { value: typeof value === 'number' ? value : undefined, heardAt: Date.now() });

  async function load(): Promise<void> {
    const accessories = await loadAccessories(homeKit);
    devices = new Map(accessories.flatMap(homeDevicesOf).map((device) => [device.service.id, device]));
  }

  function withHeard(device: HomeDevice): HomeDevice {
    const parts = Object.entries(device.parts).map(([name, part]) => [name, { ...part, ...heard.get(part.id) }]);
    return { ...device, parts: Object.fromEntries(parts) };
  }

  /** An accessory that has just answered is reachable, whatever the list said. */
  async function talkTo(handle: string, talk: (device: HomeDevice) => Promise<unknown>): Promise<HomeDevice> {
    if (!devices.has(handle)) await load();
    const device = devices.get(handle);
    if (!device) throw new DriverFailure('missing');
    await talk(withHeard(device));
    device.accessory.reachable = true;
    return withHeard(device);
  }

  const readOne = async (id: string): Promise<void> => note(id, await readCharacteristic(homeKit, id));

  return {
    load,
    note,
    find: (handle) => {
      const device = devices.get(handle);
      return device && withHeard(device);
    },
    read: (handle) => talkTo(handle, (device) => Promise.all(readableIds(device).map(readOne))),
    write: (handle, wish, signal) =>
      talkTo(handle, async ({ profile, parts }) => {
        const isOffered = profile.describe(parts).capabilities.includes(wish.control);
        if (!isOffered || !profile.writes) throw new DriverFailure('refused');
        for (const [name, wished] of profile.writes(parts, wish)) {
          const part = parts[name];
          if (!part) throw new DriverFailure('refused');
          // A command that the app has given up on must not go on to open a valve.
          if (signal.aborted) return;
          const value = onStep(wished, part);
          await homeKit.write(part.id, value).catch(throwNamed);
          note(part.id, value);
        }
      }),
  };
}
