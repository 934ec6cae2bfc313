import type { ColorRole } from '@/lib/theme/palette';

/** The fills of buttons, each with the colour that reads on it. Lime means go, and ink means selected. */
export const TONES = {
  accent: { fill: 'bg-accent', text: 'text-on-accent', glyph: 'onAccent' },
  sunken: { fill: 'bg-sunken', text: 'text-ink', glyph: 'ink' },
  raised: { fill: 'bg-raised border border-hairline shadow-card', text: 'text-ink', glyph: 'ink' },
  ink: { fill: 'bg-ink', text: 'text-on-ink', glyph: 'onInk' },
  danger: { fill: 'bg-danger-fill', text: 'text-danger', glyph: 'danger' },
  plain: { fill: '', text: 'text-green', glyph: 'green' },
} as const satisfies Record<string, { fill: string; text: string; glyph: ColorRole }>;

export type Tone = keyof typeof TONES;
