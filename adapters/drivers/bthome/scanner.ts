import type { Unsubscribe } from '@/lib/emitter';
import { DriverFailure } from '@/services/driver-failure';

import { parsePacket } from './packet';
import type { Advertisement, Radio, RadioState } from './radio';
import { type Sensor, withPacket } from './sensor';
import { TEXTS } from './texts';

const BTHOME_SERVICE = 'fcd2';
/** Android ignores an app that starts more than five scans in 30 s, so a scan outlives a short pause. */
const LINGER_MS = 10_000;
const MOST_SENSORS = 500;

export type ScanListener = {
  /** With null, the radio is listening. */
  onRadio?(failure: DriverFailure | null): void;
  /** With null, the sender's packet could not be read. */
  onHeard?(id: string, sensor: Sensor | null): void;
};

export type Scanner = { listen(listener: ScanListener): Unsubscribe; close(): void };

function failureOf(state: RadioState): DriverFailure | null {
  if (state === 'unavailable') return new DriverFailure('unreachable', { advice: TEXTS.noRadio });
  return state === 'on' ? null : new DriverFailure(state === 'off' ? 'radioOff' : 'permission');
}

/** One scan, which runs while anyone listens and keeps `sensors` up to date. */
export function createScanner(radio: Radio, sensors: Map<string, Sensor>): Scanner {
  const listeners = new Set<ScanListener>();
  let state: RadioState | undefined;
  let stopScan: Unsubscribe | undefined;
  let linger: ReturnType<typeof setTimeout> | undefined;

  function onState(next: RadioState): void {
    state = next;
    listeners.forEach((listener) => listener.onRadio?.(failureOf(next)));
  }

  function remember(sensor: Sensor): void {
    sensors.delete(sensor.id);
    sensors.set(sensor.id, sensor);
    const [longestSilent] = sensors.keys();
    if (sensors.size > MOST_SENSORS && longestSilent !== undefined) sensors.delete(longestSilent);
  }

  function onAdvertisement(advertisement: Advertisement): void {
    const packet = parsePacket(advertisement.serviceData);
    const sensor = packet && withPacket(sensors.get(advertisement.id), advertisement, packet);
    if (sensor) remember(sensor);
    listeners.forEach((listener) => listener.onHeard?.(advertisement.id, sensor));
  }

  function close(): void {
    clearTimeout(linger);
    listeners.clear();
    stopScan?.();
    stopScan = state = undefined;
  }

  return {
    close,
    listen: (listener) => {
      clearTimeout(linger);
      listeners.add(listener);
      if (state) listener.onRadio?.(failureOf(state));
      stopScan ??= radio.scan(BTHOME_SERVICE, { onState, onAdvertisement });
      return () => {
        if (listeners.delete(listener) && listeners.size === 0) linger = setTimeout(close, LINGER_MS);
      };
    },
  };
}
