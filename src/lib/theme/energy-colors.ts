import { PALETTES, type Scheme } from './palette';

/** A bar's gradient, from its tip to the axis. Lime alone is too faint on white. */
export const BAR_COLORS: Record<Scheme, Record<'used' | 'today' | 'exported', [string, string]>> = {
  light: { used: ['#8CCB2B', '#DDF3B4'], today: ['#4D7C0F', '#7DBB1E'], exported: ['#0284C7', '#BAE6FD'] },
  dark: {
    used: ['#76A32B', '#34431D'],
    today: [PALETTES.dark.accent, PALETTES.dark.accent],
    exported: [PALETTES.dark.tintIrrigation, PALETTES.dark.pool],
  },
};
