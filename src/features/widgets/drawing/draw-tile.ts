import {
  mdiChevronDown,
  mdiChevronUp,
  mdiHomeImportOutline,
  mdiMinus,
  mdiPause,
  mdiPlay,
  mdiPlus,
  mdiPower,
  mdiRefresh,
  mdiStop,
} from '@mdi/js';

import { describeValue } from '@/components/controls/words';
import { ageStep } from '@/domain/widgets/age';
import type { WidgetPress } from '@/domain/widgets/links';
import { mustAsk, type QuickAction } from '@/domain/widgets/quick-actions';
import { i18n } from '@/lib/i18n';
import { type Palette, withAlpha } from '@/lib/theme/palette';
import type { WidgetBox, WidgetNode } from '@/services/home-widgets';

import type { Tile } from '../widget-content';
import { type BoxStyle, column, disc, glyph, row, words } from './shapes';

type Target = WidgetBox['target'];

const STATUS_LINE_LENGTH = 14;

const FACES: Record<Exclude<QuickAction['face'], 'water'>, string> = {
  toggle: mdiPower,
  less: mdiMinus,
  more: mdiPlus,
  open: mdiChevronUp,
  stop: mdiStop,
  close: mdiChevronDown,
  start: mdiPlay,
  pause: mdiPause,
  dock: mdiHomeImportOutline,
};

/** The colours of a device's round badge, which the car's grid shares. */
export function badgeColors(
  { active, tint }: Pick<Tile, 'active' | 'tint'>,
  colors: Palette,
): { fill: string; ink: string } {
  if (!active) return { fill: colors.sunken, ink: colors.quiet };
  return { fill: colors[tint], ink: tint === 'alarm' ? colors.white : colors.onAccent };
}

function pressOf({ device }: Tile, { control, value }: QuickAction): WidgetPress {
  return { action: mustAsk(device, { control, value }) ? 'ask' : 'send', deviceId: device.id, control, value };
}

function ageOf({ knownAt, status }: Tile, laterMs: number): string | undefined {
  const step = status === 'online' ? ageStep(laterMs + (knownAt === null ? 0 : Date.now() - knownAt)) : undefined;
  return step && i18n.t(`widgets.age.${step.unit}`, { count: step.count });
}

function button(face: WidgetNode, color: string, target?: Target): WidgetBox {
  return row({ size: 44, centred: true, target }, disc(38, { color }, face));
}

function actionButton(tile: Tile, { face, value }: QuickAction, colors: Palette, target?: Target): WidgetBox {
  if (face === 'toggle' && value === false) return button(glyph(mdiPower, 20, colors.onAccent), colors.accent, target);
  const fill = tile.active ? colors.card : colors.sunken;
  if (face !== 'water') return button(glyph(FACES[face], 20, colors.ink), fill, target);
  const minutes = column(
    { centred: true },
    words(String(value), 12, colors.ink, { bold: true }),
    words('min', 9, colors.ink),
  );
  return button(minutes, fill, target);
}

function actionName({ device }: Tile, { face, control, value }: QuickAction): string {
  if (face !== 'less' && face !== 'more' && face !== 'water')
    return describeValue(device, control === 'mow' ? 'mow' : 'move', face);
  return i18n.t(`widgets.actions.${face}`, { value: describeValue(device, control, value) });
}

function actionTarget(tile: Tile, action: QuickAction): Target {
  const { device } = tile;
  const press = pressOf(tile, action);
  if (action.face === 'toggle') return { press, label: device.name, checked: !action.value };
  return { press, label: `${device.name}: ${actionName(tile, action)}` };
}

/** A tile in the manner of a device's card. A `wide` one has the row to itself, and room for buttons. */
export function drawTile(tile: Tile, wide: boolean, colors: Palette, laterMs: number): WidgetBox {
  const { device, status, actions, main } = tile;
  const summary = tile.isSending && laterMs === 0 ? i18n.t('widgets.sending') : tile.summary;
  const age = ageOf(tile, laterMs);
  const { fill, ink } = badgeColors(tile, colors);
  // A tile has three lines. The spare one goes to the age, a long status or the name.
  const isWordy = summary.length > STATUS_LINE_LENGTH;
  const description: WidgetNode[] = [
    disc(34, { color: fill }, glyph(tile.icon, 20, ink)),
    column(
      { size: 'fill' },
      words(device.name, 13, colors.ink, { bold: true, lines: !age && !isWordy ? 2 : 1 }),
      words(summary, 11, colors.quietOnSky, { lines: !age && isWordy ? 2 : 1 }),
      ...(age ? [words(age, 10, colors.quietOnSky)] : []),
    ),
  ];
  const label = [device.name, summary, age].filter(Boolean).join(', ');
  const show: Target = { label, press: { action: 'show', deviceId: device.id } };
  const body = (target?: Target): WidgetBox => row({ size: 'fill', gap: 7, paddingX: 4, target }, ...description);
  const wash = tile.active ? withAlpha(fill, 0.2) : null;
  const card: BoxStyle = {
    size: 'fill',
    radius: 16,
    paddingX: 3,
    color: wash ?? colors.card,
    edge:
      status === 'online' ? { color: wash ?? colors.hairline, dashed: false } : { color: colors.dashed, dashed: true },
  };

  if (status === 'unlinked') return row({ ...card, target: show }, body());
  if (status === 'offline') {
    const retry = wide ? [button(glyph(mdiRefresh, 20, colors.ink), colors.sunken)] : [];
    return row({ ...card, target: { label, press: { action: 'retry', deviceId: device.id } } }, body(), ...retry);
  }
  if (main?.face === 'toggle' && (!wide || actions.length === 1)) {
    const target = { label, press: pressOf(tile, main), checked: !main.value };
    return row({ ...card, target }, body(), ...(wide ? [actionButton(tile, main, colors)] : []));
  }
  if (!wide)
    return row(
      { ...card, target: main ? { label: `${label}: ${actionName(tile, main)}`, press: pressOf(tile, main) } : show },
      body(),
    );
  return row(card, body(show), ...actions.map((each) => actionButton(tile, each, colors, actionTarget(tile, each))));
}
