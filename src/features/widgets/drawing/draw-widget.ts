import { mdiFloorPlan, mdiLockOutline, mdiPlus } from '@mdi/js';

import { layOutWidget, WIDGET_ROWS, type WidgetSize } from '@/domain/widgets/layout';
import { i18n } from '@/lib/i18n';
import { type Palette, PALETTES, type Scheme } from '@/lib/theme/palette';
import type { WidgetBox } from '@/services/home-widgets';

import type { WidgetContent } from '../widget-content';
import { drawTile } from './draw-tile';
import { column, disc, glyph, row, words } from './shapes';

const GAP = 6;
const NOTICE_ICONS = { empty: mdiPlus, locked: mdiLockOutline };

function drawNotice(state: keyof typeof NOTICE_ICONS, colors: Palette): WidgetBox {
  const title = i18n.t(`widgets.${state}.title`);
  const message = i18n.t(`widgets.${state}.message`);
  return column(
    { size: 'fill', centred: true, gap: GAP, target: { press: { action: 'setUp' }, label: `${title}. ${message}` } },
    disc(48, { color: colors.accent }, glyph(NOTICE_ICONS[state], 26, colors.onAccent)),
    words(title, 15, colors.ink, { bold: true }),
    words(message, 12, colors.quiet),
  );
}

function drawRows(content: WidgetContent, size: WidgetSize, colors: Palette, laterMs: number): WidgetBox[] {
  if (content === 'locked') return [drawNotice('locked', colors)];
  if (content.tiles.length === 0) return [drawNotice('empty', colors)];
  const layout = layOutWidget(content.tiles, size);
  // Blank rows keep a few tiles from growing to fill the whole widget.
  const rows = Array.from({ length: Math.max(layout.length, WIDGET_ROWS[size] - 1) }, (_, at) => {
    const tiles = layout[at] ?? [];
    return row({ size: 'fill', gap: GAP }, ...tiles.map((tile) => drawTile(tile, tiles.length === 1, colors, laterMs)));
  });
  if (size === 'medium') return rows;
  const title = words(content.title, 14, colors.ink, { bold: true });
  return [row({ gap: GAP, paddingX: 8, paddingY: 3 }, glyph(mdiFloorPlan, 18, colors.green), title), ...rows];
}

/** The one drawing of a widget, which the home screens and the preview all show. */
export function drawWidget(content: WidgetContent, size: WidgetSize, scheme: Scheme, laterMs = 0): WidgetBox {
  const colors = PALETTES[scheme];
  const color = scheme === 'dark' ? colors.raised : colors.page;
  const rows = drawRows(content, size, colors, laterMs);
  return column({ size: 'fill', color, gap: GAP, paddingX: 9, paddingY: 9, radius: 24 }, ...rows);
}
