import { useUniwind } from 'uniwind';

import { type Palette, PALETTES, type Scheme } from './palette';

export function useScheme(): Scheme {
  return useUniwind().theme === 'dark' ? 'dark' : 'light';
}

/** For what takes no class name: Skia, SVG and other libraries' props. */
export function useColors(): Palette {
  return PALETTES[useScheme()];
}
