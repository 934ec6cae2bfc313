import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { parsePacket } from '../../adapters/drivers/bthome/packet';
import { devicesOf, withPacket } from '../../adapters/drivers/bthome/sensor';

const folder = path.join(process.env.CAPTURES_DIR, 'captures/bthome');
const files = existsSync(folder) ? readdirSync(folder).filter((file) => file.endsWith('.json')) : [];
const vectors = files.flatMap((file) => JSON.parse(readFileSync(path.join(folder, file), 'utf8')));

const SKIPPED = /^(text|raw|timestamp|button|dimmer)$/;
const NOT_SHOWN = /^(packet_id|channel|light_level)$/;
const NUMBERS = {
  temperature: 'temperature',
  humidity: 'humidity',
  illuminance: 'illuminance',
  power: 'powerW',
  energy: 'energyKwh',
};
const FLAGS = {
  opening: 'open',
  door: 'open',
  window: 'open',
  motion: 'motion',
  moisture: 'leak',
  smoke: 'smoke',
  generic: 'reading',
};

/** Repeats are numbered in the captures, as in `temperature_2`. */
const expectedOf = ({ sensors, binary }) =>
  [...Object.entries(sensors), ...Object.entries(binary)]
    .map(([name, value]) => [name.replace(/_\d+$/, ''), value])
    .filter(([name]) => !SKIPPED.test(name));

function readingOf([name, value], { sensors }) {
  if (typeof value === 'boolean') return FLAGS[name];
  const isCell = name === 'battery' || (name === 'voltage' && value < 4 && Object.keys(sensors).length > 1);
  return isCell || NOT_SHOWN.test(name) ? undefined : (NUMBERS[name] ?? 'reading');
}

for (const vector of vectors) {
  test(`BTHome ${vector.name}`, () => {
    const packet = parsePacket(Buffer.from(vector.serviceData, 'hex'));
    const expected = expectedOf(vector);
    if (!packet) return assert.deepEqual(expected, []);
    const devices = devicesOf(withPacket(undefined, { id: 'sender', name: null }, packet));
    if (vector.publishedExampleKey) {
      assert.match(devices[0].incompatible.en, /encrypted/);
      return assert.deepEqual(
        devices.map(({ values }) => values),
        [{}],
      );
    }

    const parsed = packet.measurements
      .map(({ type, value }) => [type.name, value])
      .filter(([name]) => !SKIPPED.test(name));
    assert.deepEqual(parsed.map(String).sort(), expected.map(String).sort());

    const firsts = expected.filter(([name], at) => expected.findIndex(([other]) => other === name) === at);
    const shown = firsts.map((each) => [readingOf(each, vector), each[1]]).filter(([reading]) => reading);
    for (const [reading, value] of shown) {
      const device = devices.find(({ values }) => values[reading] === value);
      assert.ok(device?.capabilities.includes(reading) && !device.incompatible, `no device shows ${reading} ${value}`);
      assert.equal(device.values.battery, vector.sensors.battery);
    }
    if (shown.length === 0 && Object.keys(vector.binary).length === 0) assert.ok(devices[0].incompatible);
  });
}
