import type { WidgetBox, WidgetNode, WidgetText } from '@/services/home-widgets';

export type BoxStyle = Omit<WidgetBox, 'type' | 'children'>;

export const row = (style: BoxStyle, ...children: WidgetNode[]): WidgetBox => ({ type: 'row', ...style, children });

export const column = (style: BoxStyle, ...children: WidgetNode[]): WidgetBox => ({
  type: 'column',
  ...style,
  children,
});

export function words(text: string, size: number, color: string, { bold = false, lines = 1 } = {}): WidgetText {
  return { type: 'text', text, size, color, bold, lines };
}

export const glyph = (path: string, size: number, color: string): WidgetNode => ({ type: 'glyph', path, size, color });

export function disc(size: number, style: BoxStyle, content: WidgetNode): WidgetBox {
  return row({ size, radius: size / 2, centred: true, ...style }, content);
}
