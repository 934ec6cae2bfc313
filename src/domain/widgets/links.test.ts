import fc from 'fast-check';

import { linkTo, pressIn } from './links';

const presses = fc.record({
  action: fc.constantFrom('send', 'ask'),
  deviceId: fc.string({ unit: 'grapheme' }),
  control: fc.constantFrom('on', 'move', 'position'),
  value: fc.oneof(fc.boolean(), fc.nat(), fc.string()),
});

test('a link carries its press, whatever the device is called, and survives being read as a URL', () => {
  const property = fc.property(presses, (press) => {
    expect(pressIn(new URL(linkTo(press, 'secret')).href, 'secret')).toEqual(press);
  });
  fc.assert(property, { seed: 8 });
});

test('a link made elsewhere, or changed in any place, is refused', () => {
  const property = fc.property(presses, fc.nat(), (press, place) => {
    const link = linkTo(press, 'secret');
    const at = place % link.length;
    expect(pressIn(linkTo(press, 'another'), 'secret')).toBeNull();
    expect(pressIn(link.slice(0, at), 'secret')).toBeNull();
    expect(pressIn(link.slice(0, at) + (link[at] === 'a' ? 'b' : 'a') + link.slice(at + 1), 'secret')).toBeNull();
  });
  fc.assert(property, { seed: 8 });
});
