import type { WidgetSize } from '@/domain/widgets/layout';
import type { WidgetPress } from '@/domain/widgets/links';
import type { Unsubscribe } from '@/lib/emitter';
import type { Scheme } from '@/lib/theme/palette';

/** Its content is centred from top to bottom, and starts at the left unless `centred`. */
export type WidgetBox = {
  type: 'row' | 'column';
  children: WidgetNode[];
  /** The side of a square, or `fill` for an equal share of what its parent has left. */
  size?: number | 'fill';
  centred?: boolean;
  gap?: number;
  paddingX?: number;
  paddingY?: number;
  radius?: number;
  color?: string;
  edge?: { color: string; dashed: boolean };
  /** Never inside another. `checked` makes it a toggle. */
  target?: { press: WidgetPress; label: string; checked?: boolean };
};

export type WidgetText = { type: 'text'; text: string; size: number; color: string; bold: boolean; lines: number };
export type WidgetGlyph = { type: 'glyph'; path: string; size: number; color: string };

/** A widget in the few shapes that SwiftUI, Android's views and the app's preview can all draw. */
export type WidgetNode = WidgetBox | WidgetText | WidgetGlyph;

export type WidgetSource = {
  /** The widget as it should look once `laterMs` have passed with no news. */
  draw(size: WidgetSize, systemScheme: Scheme, laterMs?: number): WidgetBox;
  onChange(listener: () => void): Unsubscribe;
  /** A PNG as a data URI, for a widget that cannot draw a path. */
  pictureOf(glyph: WidgetGlyph): string;
  linkTo(press: WidgetPress): string;
  /** Takes a press with no screen, and resolves once the device has answered or failed to. */
  pressUnseen(link: string): Promise<void>;
};

export type HomeWidgets = {
  /** Called once as the app's code loads, since that may be for a widget's own background task. */
  start(source: Promise<WidgetSource>): void;
  /** Tells of every link that opens the app, whoever made it, from the one that brought up the screen. */
  onLink(listener: (link: string) => void): Unsubscribe;
};
