import { candidatesAmong } from './candidates';

const found = (handle, more) => ({ handle, fingerprint: `print-${handle}`, ...more });
const standings = (listed, devices, links = {}) =>
  candidatesAmong(listed, devices, (id) => links[id]).map(({ standing, device }) => [standing, device?.id]);

test('a listed device is new, added, waiting for its link, or not compatible', () => {
  const listed = [found('a'), found('b'), found('c'), found('d', { incompatible: { en: 'Encrypted' } })];
  const devices = ['b', 'c', 'd'].map((handle) => ({ id: handle.toUpperCase(), fingerprint: `print-${handle}` }));
  expect(standings(listed, devices, { B: 'b' })).toEqual([
    ['new', undefined],
    ['added', 'B'],
    ['waiting', 'C'],
    ['incompatible', undefined],
  ]);
});

test('a link made by hand counts, whatever the fingerprints say', () => {
  expect(standings([found('a'), found('b')], [{ id: 'A', fingerprint: 'print-a' }], { A: 'b' })).toEqual([
    ['new', undefined],
    ['added', 'A'],
  ]);
});

test('a device whose handle has changed is offered for set-up, and only once', () => {
  const twins = [found('a'), found('b', { fingerprint: 'print-a' })];
  expect(standings(twins, [{ id: 'A', fingerprint: 'print-a' }], { A: 'gone' })).toEqual([
    ['waiting', 'A'],
    ['new', undefined],
  ]);
});
