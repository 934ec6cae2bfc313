import { colorOfHue, hueName, hueOf, lampColor } from './hue';

test('every hue comes back from its colour', () => {
  const hues = Array.from({ length: 360 }, (_, hue) => hue);
  expect(hues.map((hue) => hueOf(colorOfHue(hue)))).toEqual(hues);
});

test('colours have the names that people give them', () => {
  expect(['#ff0008', '#ffab5c', '#00ff00', '#c084fc', '#fffdf8', '#000000'].map(hueName)).toEqual([
    'red',
    'orange',
    'green',
    'violet',
    'white',
    'white',
  ]);
});

test('a lamp is drawn in its colour, and bluer as its white gets cooler', () => {
  const blue = (warmth) => parseInt(lampColor({ warmth }).slice(5), 16);
  expect(lampColor({ color: '#c084fc' })).toBe('#c084fc');
  expect(blue(2700)).toBeLessThan(blue(4000));
  expect(blue(4000)).toBeLessThan(blue(6000));
  expect(lampColor({ warmth: 9000 })).toBe(lampColor({ warmth: 6500 }));
});
