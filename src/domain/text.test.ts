import fc from 'fast-check';

import { parseDecimal, searchFor } from './text';

test.each([
  ['5,10', 5.1],
  ['5.1', 5.1],
  [' 5.10 m', 5.1],
  ['5M', 5],
  [',5', 0.5],
  ['−3', -3],
  ['', null],
  ['m', null],
  ['1.234,5', null],
  ['1e3', null],
  ['5 cm', null],
])('%j reads as %j metres', (typed, metres) => {
  expect(parseDecimal(typed, 'm')).toBe(metres);
});

test('a comma and a point give the same number, and no text gives one that is not finite', () => {
  const options = { seed: 7 };
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 1e6 }), (hundredths) => {
      const typed = (hundredths / 100).toFixed(2);
      expect([parseDecimal(typed), parseDecimal(typed.replace('.', ','))]).toEqual([
        hundredths / 100,
        hundredths / 100,
      ]);
    }),
    options,
  );
  fc.assert(
    fc.property(fc.string(), (typed) => Number.isFinite(parseDecimal(typed) ?? 0)),
    options,
  );
});

test.each([
  ['eclairage sejour', 'Éclairage séjour', true],
  ['SEJOUR  ecl', 'Éclairage séjour', true],
  ['aussen', 'Außenlicht', true],
  ["d'entree", 'Porte d’entrée', true],
  ['.*', 'Kitchen', false],
  ['kitchen lamp', 'Kitchen blind', false],
])('searching %j in %j gives %j', (query, name, found) => {
  expect(searchFor(query)(name)).toBe(found);
});
