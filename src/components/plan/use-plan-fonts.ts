import { FontHinting, loadData, type SkFont, Skia, type SkTypeface } from '@shopify/react-native-skia';
import { create } from 'zustand';

import { TYPE, type TypeStyle } from '@/domain/plan/labels';
import { FONTS } from '@/lib/theme/fonts';

export type PlanFonts = Record<TypeStyle, SkFont>;

function fontOf(typeface: SkTypeface, style: TypeStyle): SkFont {
  const font = Skia.Font(typeface, TYPE[style].size);
  // Hinting would round each letter's width to a whole point.
  font.setHinting(FontHinting.None);
  font.setLinearMetrics(true);
  return font;
}

const useLoadedFonts = create<{ fonts: PlanFonts | null }>(() => ({ fonts: null }));

async function loadFonts(): Promise<void> {
  const face = await loadData(FONTS.Inter_600SemiBold, (data) => Skia.Typeface.MakeFreeTypeFaceFromData(data));
  if (!face) return;
  const fonts = {
    name: fontOf(face, 'name'),
    small: fontOf(face, 'small'),
    value: fontOf(face, 'value'),
    count: fontOf(face, 'count'),
  };
  useLoadedFonts.setState({ fonts });
}

// Once for all canvases, and from launch, so that the first plan has its names. Without it a plan has no lettering.
loadFonts().catch(() => undefined);

/** Null until the typeface has loaded. */
export function usePlanFonts(): PlanFonts | null {
  return useLoadedFonts(({ fonts }) => fonts);
}
