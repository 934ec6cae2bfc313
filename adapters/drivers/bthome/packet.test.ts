import { hexToBytes } from '@noble/hashes/utils.js';
import fc from 'fast-check';

import { OBJECT_TYPES } from './objects';
import { parsePacket } from './packet';
import { devicesOf, withPacket } from './sensor';

const SEEDED = { seed: 20_260_101, numRuns: 2_000 };
const named = (packet) => packet?.measurements.map(({ type, value }) => [type.name, value]) ?? [];
const read = (hex) => named(parsePacket(hexToBytes(hex.replaceAll(' ', ''))));

const anObject = fc
  .constantFrom(...Object.entries(OBJECT_TYPES))
  .chain(([id, { size }]) =>
    fc.uint8Array({ minLength: Math.abs(size), maxLength: Math.abs(size) }).map((bytes) => [Number(id), ...bytes]),
  );

test.each([
  ['a frost', '40 02 0cfe', [['temperature', -5]]],
  ['an export', '40 5c 402bfeff', [['power', -1200]]],
  ['the largest counter', '40 4d ffffffff', [['energy', 4294967.295]]],
  ['what follows a text', '40 53 02 4869 57 15', [['temperature', 21]]],
  ['what follows a command', '40 3b 01 03 05 45 d700', [['temperature', 21.5]]],
  ['what follows an address', '42 060504030201 1a 01', [['door', true]]],
  ['what comes before an unknown object', '40 01 50 39 01 2e 30', [['battery', 80]]],
])('reads %s', (_, hex, expected) => expect(read(hex)).toEqual(expected));

test.each(['', '40', '2002ca09', '6002ca09', '4002ca', '420605', `40${'0150'.repeat(128)}`])(
  'nothing is made of packet %#',
  (hex) => expect(parsePacket(hexToBytes(hex))).toBeNull(),
);

test('a packet that is cut anywhere gives just its whole objects', () => {
  fc.assert(
    fc.property(fc.array(anObject, { minLength: 1, maxLength: 8 }), fc.nat(), (objects, at) => {
      const bytes = Uint8Array.from([0x40, ...objects.flat()]);
      const length = at % bytes.length;
      const whole = objects.filter((_, nth) => objects.slice(0, nth + 1).flat().length < length).length;
      expect(parsePacket(bytes).measurements.map(({ id }) => id)).toEqual(objects.map(([id]) => id));
      expect(named(parsePacket(bytes.subarray(0, length)))).toEqual(named(parsePacket(bytes)).slice(0, whole));
    }),
    SEEDED,
  );
});

test('random packets never throw, and never give an impossible or unannounced value', () => {
  const body = fc.oneof(
    fc.uint8Array({ maxLength: 300, size: 'max' }),
    fc.array(anObject).map((objects) => objects.flat()),
  );
  const aPacket = fc.tuple(fc.oneof(fc.constantFrom(0x40, 0x41, 0x42, 0x44), fc.nat(255)), body);
  fc.assert(
    fc.property(fc.array(aPacket, { maxLength: 4 }), (sent) => {
      const packets = sent.flatMap(([header, bytes]) => parsePacket(Uint8Array.from([header, ...bytes])) ?? []);
      const sensor = packets.reduce((known, packet) => withPacket(known, { id: 'a', name: null }, packet), undefined);
      const devices = sensor ? devicesOf(sensor) : [];
      expect(new Set(devices.map(({ handle }) => handle)).size).toBe(devices.length);
      for (const { values, capabilities } of devices) {
        expect(capabilities).toEqual(expect.arrayContaining(Object.keys(values)));
        expect(Object.values(values).map(Number).every(Number.isFinite)).toBe(true);
        expect(Math.max(values.humidity ?? 0, values.battery ?? 0)).toBeLessThanOrEqual(100);
      }
    }),
    SEEDED,
  );
});
