import { dequal } from 'dequal';

import { groupBy } from '@/domain/group-by';
import type { Unsubscribe } from '@/lib/emitter';
import type { DeviceDriver, DeviceReport, DriverLink, DriverListener, FoundDevice } from '@/services/device-driver';
import { DriverFailure } from '@/services/driver-failure';

import { createOpenCalls } from '../open-calls';
import type { Radio } from './radio';
import { createScanner, type ScanListener } from './scanner';
import { devicesOf, isFresh, readHandle, type Sensor } from './sensor';
import { TEXTS } from './texts';

const VOUCH_EVERY_MS = 30_000;

/** Nothing while the packet with this device's measurement has yet to come. */
function reportOf(sensor: Sensor, handle: string): DeviceReport | undefined {
  if (sensor.isEncrypted) return { reachable: false, values: {} };
  const device = devicesOf(sensor).find((each) => readHandle(each.handle).part === readHandle(handle).part);
  return device && !device.incompatible ? { reachable: true, values: device.values } : undefined;
}

export function openSensors(radio: Radio, sensors: Map<string, Sensor>): DeviceDriver {
  const scanner = createScanner(radio, sensors);
  const calls = createOpenCalls();
  const subscriptions = new Set<Unsubscribe>();
  const nearby = (): FoundDevice[] =>
    [...sensors.values()]
      .filter(isFresh)
      .sort((a, b) => (a.id < b.id ? -1 : 1))
      .flatMap(devicesOf);

  function hear<T>(
    listen: (resolve: (value: T) => void, reject: (error: DriverFailure) => void) => ScanListener,
  ): Promise<T> {
    return calls.run(
      (signal) =>
        new Promise((resolve, reject) => signal.addEventListener('abort', scanner.listen(listen(resolve, reject)))),
    );
  }

  function readState({ handle }: DriverLink): Promise<DeviceReport> {
    const { id, isTriggered } = readHandle(handle);
    return hear((resolve, reject) => {
      function answer(sensor: Sensor): void {
        const report = reportOf(sensor, handle);
        if (sensor.isEncrypted) reject(new DriverFailure('incompatible', { advice: TEXTS.encrypted }));
        else if (report) resolve(report);
      }
      return {
        onHeard: (sender, sensor) => sender === id && (sensor ? answer(sensor) : reject(new DriverFailure('badReply'))),
        onRadio: (failure) => {
          if (failure) return reject(failure);
          const known = sensors.get(id);
          if (known && (isTriggered || isFresh(known))) answer(known);
          if (isTriggered) resolve({ reachable: true, values: {} });
        },
      };
    });
  }

  function subscribe(links: readonly DriverLink[], listener: DriverListener): Unsubscribe {
    const handles = links.map(({ handle }) => handle);
    const handlesBySender = groupBy(handles, (handle) => readHandle(handle).id);
    const triggered = handles.filter((handle) => readHandle(handle).isTriggered);
    /** Senders repeat each packet many times. Emptied now and then, so that a steady value still counts as state. */
    const told = new Map<string, DeviceReport>();
    let isListening = false;

    function tell(sensor: Sensor): void {
      for (const handle of handlesBySender.get(sensor.id) ?? []) {
        const report = reportOf(sensor, handle);
        if (!report || dequal(report, told.get(handle))) continue;
        told.set(handle, report);
        listener.onReport(handle, report);
      }
    }

    function vouch(): void {
      told.clear();
      if (isListening && triggered.length > 0) listener.onAlive(triggered);
    }

    const timer = setInterval(vouch, VOUCH_EVERY_MS);
    const stopListening = scanner.listen({
      onHeard: (_, sensor) => sensor && tell(sensor),
      onRadio: (failure) => {
        const isBack = !isListening && !failure;
        isListening = !failure;
        if (failure) listener.onLost(failure);
        if (!isBack) return;
        told.clear();
        listener.onAlive(triggered);
        [...sensors.values()].filter(isFresh).forEach(tell);
      },
    });
    function unsubscribe(): void {
      subscriptions.delete(unsubscribe);
      clearInterval(timer);
      stopListening();
    }
    subscriptions.add(unsubscribe);
    return unsubscribe;
  }

  return {
    readState,
    subscribe,
    listDevices: () =>
      hear((resolve, reject) => ({ onRadio: (failure) => (failure ? reject(failure) : resolve(nearby())) })),
    watchDevices: (onList) => {
      const listed = new Map<string, FoundDevice[]>();
      return scanner.listen({
        onRadio: () => onList(nearby()),
        onHeard: (id, sensor) => {
          const devices = sensor && devicesOf(sensor);
          if (!devices || dequal(devices, listed.get(id))) return;
          listed.set(id, devices);
          onList(nearby());
        },
      });
    },
    send: () => Promise.reject(new DriverFailure('refused')),
    close: () => {
      calls.failAll();
      subscriptions.forEach((unsubscribe) => unsubscribe());
      scanner.close();
    },
  };
}
