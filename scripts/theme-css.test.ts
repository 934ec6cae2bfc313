import { readFileSync } from 'node:fs';

import { themeCss } from './theme-css';

test('the stylesheet holds the colours of the palette (run `npm run theme` after changing one)', () => {
  expect(readFileSync('src/theme.css', 'utf8')).toBe(themeCss());
});
