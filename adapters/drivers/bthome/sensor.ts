import type { FoundDevice } from '@/services/device-driver';

import { type Description, plausible } from '../description';
import type { Measurement, Packet } from './packet';
import type { Advertisement } from './radio';
import { TEXTS } from './texts';

/** All that one sender has said. Many spread their measurements over several packets. */
export type Sensor = Packet & { id: string; name: string | null; heardAt: number };

const FRESH_MS = 5 * 60_000;
const CELL_VOLTAGE = 0x0c;
const TRIGGERED = 'triggered';

export const isFresh = ({ heardAt }: Sensor): boolean => Date.now() - heardAt < FRESH_MS;

/** Of measurements with one key, the first counts. */
function firstOfEach(measurements: readonly Measurement[], keyOf: (each: Measurement) => unknown): Measurement[] {
  const seen = new Set<unknown>();
  return measurements.filter((each) => !seen.has(keyOf(each)) && seen.add(keyOf(each)));
}

export function withPacket(before: Sensor | undefined, { id, name }: Advertisement, packet: Packet): Sensor {
  const stillHolds = before && !packet.isEncrypted && (before.isTriggered || isFresh(before));
  return {
    id,
    name: name ?? before?.name ?? null,
    mac: packet.mac ?? before?.mac ?? null,
    isEncrypted: packet.isEncrypted,
    isTriggered: (before ?? packet).isTriggered,
    heardAt: Date.now(),
    measurements: firstOfEach([...packet.measurements, ...(stillHolds ? before.measurements : [])], (each) => each.id),
  };
}

/** A handle says whether its sender is trigger-based, since that must be known before it is next heard. */
export function readHandle(handle: string): { id: string; part: string; isTriggered: boolean } {
  const [id = '', part = '', pace] = handle.split('/');
  return { id, part, isTriggered: pace === TRIGGERED };
}

function describe(measurements: readonly Measurement[]): Description {
  const shown = firstOfEach(measurements, ({ type }) => type.reading).sort((a, b) => a.id - b.id);
  const capabilities = shown.flatMap(({ type }) => type.reading ?? []);
  const { unit, deviceClass } = shown.find(({ type }) => type.unit ?? type.deviceClass)?.type ?? {};
  return {
    kind: capabilities.includes('powerW') || capabilities.includes('energyKwh') ? 'energyMonitor' : 'sensor',
    capabilities,
    traits: { ...(unit && { unit }), ...(deviceClass && { deviceClass }) },
    values: plausible(Object.fromEntries(shown.map(({ type, value }) => [type.reading, value]))),
  };
}

/** A device has one `reading` with one unit, so each such measurement is a device beside the main one. */
function partsOf({ measurements }: Sensor): [part: string, Measurement[]][] {
  const main = measurements.filter(({ type }) => type.reading && type.reading !== 'reading');
  const battery = main.filter(({ type }) => type.reading === 'battery');
  const hasMain = main.length > battery.length;
  const others = measurements
    .filter(({ id, type }) => type.reading === 'reading' && !(id === CELL_VOLTAGE && main.length > 0))
    .map((each): [string, Measurement[]] => [String(each.id), [each, ...battery]]);
  return hasMain ? [['main', main], ...others] : others;
}

export function devicesOf(sensor: Sensor): FoundDevice[] {
  const address = sensor.mac ?? sensor.id.replace(/\W/g, '').toLowerCase();
  const name = sensor.name ?? `BTHome ${address.slice(-4).toUpperCase()}`;
  const device = (part: string, measurements: readonly Measurement[]): FoundDevice => ({
    ...describe(measurements),
    handle: [sensor.id, part, sensor.isTriggered ? TRIGGERED : 'periodic'].join('/'),
    fingerprint: `bthome:${address}/${part}`,
    name,
    room: null,
    reachable: !sensor.isEncrypted,
  });
  const devices = partsOf(sensor).map(([part, measurements]) => device(part, measurements));
  if (devices.length === 0) {
    return [{ ...device('main', []), incompatible: sensor.isEncrypted ? TEXTS.encrypted : TEXTS.noReadings }];
  }
  return devices.map((each) =>
    devices.length > 1 && each.traits.unit ? { ...each, name: `${name} (${each.traits.unit})` } : each,
  );
}
