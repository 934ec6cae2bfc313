import { dequal } from 'dequal';

import { linkTo, pressIn, type WidgetPress } from '@/domain/widgets/links';
import { mustAsk } from '@/domain/widgets/quick-actions';
import { createEmitter } from '@/lib/emitter';
import { i18n } from '@/lib/i18n';
import type { WidgetSource } from '@/services/home-widgets';
import type { Session } from '@/stores/session';

import { drawWidget } from './drawing/draw-widget';
import { glyphPicture } from './drawing/pictures';
import { loadLinkSecret } from './link-secret';
import { followOwnerHome, ownerHome, ownerMayUse } from './owner-home';
import { type WidgetContent, widgetContentOf } from './widget-content';

function linkSecret({ queryClient, services }: Session): Promise<string> {
  const forGood = { staleTime: 'static', gcTime: Infinity, networkMode: 'always' } as const;
  return queryClient.fetchQuery({
    queryKey: ['widget-link-secret'],
    queryFn: () => loadLinkSecret(services),
    ...forGood,
  });
}

/** What a link may do now. The widget may have been drawn before a refund, a removal or a replaced device. */
export async function allowedPress(session: Session, link: string): Promise<WidgetPress | null> {
  const press = pressIn(link, await linkSecret(session));
  if (!press || press.action === 'setUp') return press;
  const { widgetItems, deviceById } = ownerHome(session).records.view.getState();
  const device = widgetItems.some((item) => item.deviceId === press.deviceId) && deviceById.get(press.deviceId);
  if (!device || !ownerMayUse(session, 'widgets')) return { action: 'setUp' };
  return press.action === 'send' && mustAsk(device, press) ? { ...press, action: 'ask' } : press;
}

export async function createWidgetFeed(session: Session): Promise<WidgetSource> {
  const secret = await linkSecret(session);
  const changed = createEmitter();
  /** A failed press has no toast to show in. Its tile tells of it, until the device is heard from. */
  const failedAt = new Map<string, number>();

  function content(): WidgetContent {
    if (!ownerMayUse(session, 'widgets')) return 'locked';
    const home = ownerHome(session);
    const { title, tiles } = widgetContentOf(home);
    const hasFailed = (deviceId: string): boolean =>
      (failedAt.get(deviceId) ?? -1) >= (home.states.get(deviceId).updatedAt ?? 0);
    const summary = i18n.t('widgets.failed');
    return {
      title,
      tiles: tiles.map((tile) => (tile.status === 'online' && hasFailed(tile.device.id) ? { ...tile, summary } : tile)),
    };
  }

  async function carryOut(press: WidgetPress | null): Promise<void> {
    const { commands, retry } = ownerHome(session);
    if (press?.action === 'retry') await retry(press.deviceId);
    if (press?.action !== 'send') return;
    failedAt.delete(press.deviceId);
    const { outcome } = await commands.send(press.deviceId, press.control, press.value, 'widget');
    if (outcome === 'failed') failedAt.set(press.deviceId, Date.now());
  }

  const look = (): unknown => [content(), session.preferences.getState()];
  let shown = look();
  followOwnerHome(session, () => {
    const next = look();
    if (dequal(next, shown)) return;
    shown = next;
    changed.emit();
  });

  return {
    onChange: changed.subscribe,
    pictureOf: glyphPicture,
    linkTo: (press) => linkTo(press, secret),
    draw: (size, systemScheme, laterMs) => {
      const { appearance } = session.preferences.getState();
      return drawWidget(content(), size, appearance === 'system' ? systemScheme : appearance, laterMs);
    },
    pressUnseen: async (link) => {
      const press = await allowedPress(session, link);
      const release = session.wakefulness.hold();
      await carryOut(press).finally(release);
    },
  };
}
