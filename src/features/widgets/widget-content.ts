import type { Device, Shortcut } from '@domaplan/records';

import { describeDevice, type DeviceDescription } from '@/components/devices/kinds';
import type { LiveDevice } from '@/domain/devices/live-device';
import { MAX_WIDGET_ITEMS } from '@/domain/widgets/layout';
import { mainAction, type QuickAction, quickActions } from '@/domain/widgets/quick-actions';
import type { Home } from '@/stores/home';

/** One control of one device, as a widget or the car shows it. */
export type Tile = Pick<DeviceDescription, 'icon' | 'tint' | 'active' | 'summary'> & {
  device: Device;
  control: string;
  status: LiveDevice['status'];
  isSending: boolean;
  actions: QuickAction[];
  main: QuickAction | undefined;
  /** When the state was last known to be true. Null while it is live. */
  knownAt: number | null;
};

export type WidgetContent = { title: string; tiles: Tile[] } | 'locked';

/** A picture can outlive the app that drew it, so it shows what devices have reported and never a pending wish. */
export function tilesOf({ records, states }: Home, shortcuts: readonly Shortcut[]): Tile[] {
  return shortcuts.flatMap(({ deviceId, control }) => {
    const device = records.view.getState().deviceById.get(deviceId);
    if (!device) return [];
    const live = states.get(deviceId);
    // A copy of the device, so that the description that screens share stays cached.
    const { icon, tint, active, summary } = describeDevice(
      { ...device },
      { ...live, values: live.reported, pending: [] },
    );
    const actions = quickActions(device, control, live.reported);
    return {
      device,
      control,
      icon,
      tint,
      active,
      actions,
      status: live.status,
      summary,
      isSending: live.pending.length > 0,
      main: mainAction(actions, live.reported),
      knownAt: live.fresh ? null : live.updatedAt,
    };
  });
}

export function widgetContentOf(home: Home): Exclude<WidgetContent, 'locked'> {
  const { property, widgetItems } = home.records.view.getState();
  return { title: property?.name ?? '', tiles: tilesOf(home, widgetItems.slice(0, MAX_WIDGET_ITEMS)) };
}
