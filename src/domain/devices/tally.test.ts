import fc from 'fast-check';

import { emptyTally, recount } from './tally';

const deviceOf = (kind, deviceClass) => ({ kind, capabilities: [], traits: { deviceClass } });
const online = (values) => ({ status: 'online', values });

function factsOf(device, live) {
  const tally = emptyTally();
  recount(tally, device, live);
  return Object.keys(tally).filter((fact) => tally[fact].size > 0);
}

test('an open garage door is news, and an open shutter is not', () => {
  expect(factsOf(deviceOf('shutter', 'garage'), online({ position: 100 }))).toEqual(['open']);
  expect(factsOf(deviceOf('shutter'), online({ position: 100, open: true }))).toEqual([]);
});

test('a lamp that went offline while on counts as offline only', () => {
  expect(factsOf(deviceOf('light'), { status: 'offline', values: { on: true } })).toEqual(['offline']);
});

test('dimming a lit lamp changes nothing', () => {
  const [tally, lamp] = [emptyTally(), deviceOf('light')];
  expect(recount(tally, lamp, online({ on: true, brightness: 10 }))).toBe(true);
  expect(recount(tally, lamp, online({ on: true, brightness: 90 }))).toBe(false);
});

test('a tally kept up change by change equals one counted afresh', () => {
  const devices = ['light', 'plug', 'sensor', 'irrigation'].map((kind) => deviceOf(kind));
  const live = fc.record({
    status: fc.constantFrom('online', 'online', 'offline', 'unlinked'),
    values: fc.record({ on: fc.boolean(), leak: fc.boolean(), open: fc.boolean() }, { requiredKeys: [] }),
  });
  const count = (changes) => {
    const tally = emptyTally();
    for (const [device, state] of changes) recount(tally, device, state);
    return tally;
  };
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.constantFrom(...devices), live)), (changes) => {
      expect(count(changes)).toEqual(count(new Map(changes)));
    }),
    { seed: 4 },
  );
});
