import type { DeviceKind, DeviceTraits } from '@domaplan/records';

import type { Capability, DeviceValues } from '@/domain/devices/capabilities';
import type { Wish } from '@/domain/devices/wish';
import type { DeviceDriver, DeviceReport, DriverListener } from '@/services/device-driver';
import { DriverFailure } from '@/services/driver-failure';

import { advance, isBusy, type Mechanism, obey } from './behaviour';
import { simulatedCamera } from './camera';
import { simulatedEnergyHistory } from './energy-history';

const TICK_MS = 500;

export type SimulatedDevice = {
  id: string;
  kind: DeviceKind;
  capabilities: Capability[];
  traits?: DeviceTraits;
  values: DeviceValues;
  startsWith?: Wish;
  /** Offline until somebody asks for it with Retry. */
  unplugged?: boolean;
};

export type Simulation = Omit<DeviceDriver, 'listDevices'> & {
  /** Changes a device from outside the app, as a wall switch or the weather would. */
  change(handle: string, values: DeviceValues, reachable?: boolean): void;
};

type Running = { mechanism: Mechanism; reachable: boolean };

/** Devices that answer at once, travel and count down, behind the interface of a driver. */
export function createSimulation(deviceOf: (handle: string) => SimulatedDevice | undefined): Simulation {
  const running = new Map<string, Running>();
  const busy = new Set<string>();
  const listeners = new Set<DriverListener>();
  let timer: ReturnType<typeof setInterval> | undefined;

  function keep(handle: string, device: Running): Running {
    running.set(handle, device);
    if (isBusy(device.mechanism)) busy.add(handle);
    else busy.delete(handle);
    return device;
  }

  function find(handle: string): Running {
    const known = running.get(handle);
    if (known) return known;
    const device = deviceOf(handle);
    if (!device) throw new DriverFailure('missing');
    const { values, startsWith, unplugged } = device;
    return keep(handle, { mechanism: startsWith ? obey({ values }, startsWith) : { values }, reachable: !unplugged });
  }

  function reportOf(handle: string): DeviceReport {
    const { mechanism, reachable } = find(handle);
    return { reachable, values: mechanism.values };
  }

  function update(handle: string, changed: Partial<Running>): void {
    keep(handle, { ...find(handle), ...changed });
    listeners.forEach((listener) => listener.onReport(handle, reportOf(handle)));
  }

  function tick(): void {
    for (const handle of busy) {
      const { mechanism } = find(handle);
      const next = advance(mechanism);
      if (next !== mechanism) update(handle, { mechanism: next });
    }
    listeners.forEach((listener) => listener.onAlive());
  }

  function close(): void {
    listeners.clear();
    clearInterval(timer);
    timer = undefined;
  }

  return {
    close,
    change: (handle, values, reachable = true) => {
      const { mechanism } = find(handle);
      update(handle, { reachable, mechanism: { ...mechanism, values: { ...mechanism.values, ...values } } });
    },
    readState: async ({ handle }) => {
      if (deviceOf(handle)?.unplugged) keep(handle, { ...find(handle), reachable: true });
      return reportOf(handle);
    },
    send: async ({ handle }, control, value) => {
      update(handle, { mechanism: obey(find(handle).mechanism, { control, value }) });
      return 'sent';
    },
    subscribe: (links, listener) => {
      listeners.add(listener);
      timer ??= setInterval(tick, TICK_MS);
      links.forEach(({ handle }) => listener.onReport(handle, reportOf(handle)));
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) close();
      };
    },
    cameraSource: async ({ handle }) => simulatedCamera(deviceOf(handle)?.id ?? handle),
    energyHistory: async (_link, period) => simulatedEnergyHistory(period),
  };
}
