import fc from 'fast-check';

import { fillCarGrid, layOutWidget, WIDGET_ROWS, WIDGET_SIZES } from './layout';

const rowsOf = (controls, size) =>
  layOutWidget(
    controls.map((control) => ({ control })),
    size,
  ).map((row) => row.map(({ control }) => control).join(' '));

test('the medium widget keeps its buttons while two rows hold everything', () => {
  expect(rowsOf(['on', 'heat', 'position'], 'medium')).toEqual(['on heat', 'position']);
  expect(rowsOf(['on', 'position', 'heat', 'mow', 'on'], 'medium')).toEqual(['on position', 'heat mow']);
});

test('in the large widget only switches share a row', () => {
  expect(rowsOf(['on', 'position', 'heat', 'on', 'mow'], 'large')).toEqual(['on', 'position', 'heat on', 'mow']);
});

test('a widget shows the first items in their order, within its rows', () => {
  const item = fc.record({ control: fc.constantFrom('on', 'heat', 'position', 'brightness'), id: fc.nat() });
  const property = fc.property(fc.array(item, { maxLength: 15 }), fc.constantFrom(...WIDGET_SIZES), (items, size) => {
    const rows = layOutWidget(items, size);
    expect(rows.flat()).toEqual(items.slice(0, rows.flat().length));
    expect(rows.every((row) => row.length === 1 || row.length === 2)).toBe(true);
    if (rows.flat().length < items.length) expect(rows).toHaveLength(WIDGET_ROWS[size]);
    else expect(rows.length).toBeLessThanOrEqual(WIDGET_ROWS[size]);
  });
  fc.assert(property, { seed: 8 });
});

test.each([
  [9, 9, 'fffsss'],
  [9, 1, 'fffffs'],
  [1, 9, 'fsssss'],
  [2, 1, 'ffs'],
])('%i favorites and %i scenarios fill six places as %s', (favorites, scenarios, grid) => {
  expect(fillCarGrid([...'f'.repeat(favorites)], [...'s'.repeat(scenarios)], 6).join('')).toBe(grid);
});
