import { type MeasureText, TYPE } from '@/domain/plan/labels';

import type { PlanFonts } from './use-plan-fonts';

export type Lettering = {
  fonts: PlanFonts | null;
  measure: MeasureText;
  /** False for emoji and for scripts that Inter lacks, which the system's own text then draws. */
  canSpell: (text: string) => boolean;
};

/** No narrower than an emoji or an ideograph, in ems. */
const FOREIGN_WIDTH = 1.25;

/** In ems; null for a character that the typeface lacks. */
const widths = new Map<string, number | null>();

export function letteringWith(fonts: PlanFonts | null): Lettering {
  function widthOf(character: string): number | null {
    const known = widths.get(character);
    if (known !== undefined || !fonts) return known ?? null;
    const glyphs = fonts.name.getGlyphIDs(character);
    const width = glyphs[0] ? (fonts.name.getGlyphWidths(glyphs)[0] ?? 0) / TYPE.name.size : null;
    widths.set(character, width);
    return width;
  }

  return {
    fonts,
    canSpell: (text) => !fonts || [...text].every((character) => widthOf(character) !== null),
    measure: (text, style) => {
      let ems = 0;
      for (const character of text) ems += widthOf(character) ?? FOREIGN_WIDTH;
      return ems * TYPE[style].size;
    },
  };
}
