import { bytesToHex } from '@noble/hashes/utils.js';

import { OBJECT_TYPES, type ObjectType, VARIABLE_SIZES } from './objects';

export type Measurement = { id: number; type: ObjectType; value: number | boolean };

export type Packet = {
  isEncrypted: boolean;
  /** It sends only when something happens, so its silence means nothing. */
  isTriggered: boolean;
  /** In hex, from the few senders that include it. */
  mac: string | null;
  measurements: Measurement[];
};

const HEADER = { encrypted: 0b001, mac: 0b010, triggered: 0b100 };
const MAC_BYTES = 6;
/** An advertisement gives each of its parts a length of one byte. */
const MAX_BYTES = 255;

function valueOf(bytes: Uint8Array, { size, factor }: ObjectType): number | boolean {
  const unsigned = bytes.reduceRight((sum, byte) => sum * 256 + byte, 0);
  if (factor === undefined) return unsigned !== 0;
  const span = 256 ** bytes.length;
  const raw = size < 0 && unsigned >= span / 2 ? unsigned - span : unsigned;
  return Number((raw * factor).toFixed(6));
}

/** Stops at an unknown or cut object, and keeps what came before it. */
function readObjects(bytes: Uint8Array): Measurement[] {
  const measurements: Measurement[] = [];
  let rest = bytes;
  for (let [id, length] = rest; id !== undefined && length !== undefined; [id, length] = rest) {
    const type = OBJECT_TYPES[id];
    const size = type ? Math.abs(type.size) : 1 + (VARIABLE_SIZES[id]?.(length) ?? Infinity);
    if (size >= rest.length) break;
    if (type) measurements.push({ id, type, value: valueOf(rest.subarray(1, 1 + size), type) });
    rest = rest.subarray(1 + size);
  }
  return measurements;
}

/** Reads the service data of a BTHome v2 advertisement. Null when nothing in it can be read. */
export function parsePacket(data: Uint8Array): Packet | null {
  const [header = 0] = data;
  if (header >> 5 !== 2 || data.length > MAX_BYTES) return null;
  const isEncrypted = (header & HEADER.encrypted) !== 0;
  const start = header & HEADER.mac ? 1 + MAC_BYTES : 1;
  const measurements = isEncrypted ? [] : readObjects(data.subarray(start));
  const isReadable = isEncrypted || measurements.length > 0 || VARIABLE_SIZES[data[start] ?? -1];
  if (!isReadable) return null;
  return {
    isEncrypted,
    isTriggered: (header & HEADER.triggered) !== 0,
    mac: bytesToHex(Uint8Array.from(data.subarray(1, start)).reverse()) || null,
    measurements,
  };
}
