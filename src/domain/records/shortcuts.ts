import type { Device, Shortcut } from '@domaplan/records';

import type { Change } from './change';

type ShortcutType = 'favorite' | 'widgetItem';

/** Derived, so that two phones that pick the same control make one record. */
export function shortcutId(deviceId: string, control: string): string {
  return `${deviceId}.${control}`;
}

/** Adds the control to the end of the list, or takes it out when it is there. */
export function toggleShortcut(
  type: ShortcutType,
  list: readonly Shortcut[],
  device: Device,
  control: string,
): Change[] {
  const id = shortcutId(device.id, control);
  if (list.some((item) => item.id === id)) return [{ type, id, fields: null }];
  const order = (list.at(-1)?.order ?? -1) + 1;
  return [{ type, id, fields: { propertyId: device.propertyId, deviceId: device.id, control, order } }];
}

export function moveShortcut(type: ShortcutType, list: readonly Shortcut[], from: number, to: number): Change[] {
  if (to < 0 || to >= list.length) return [];
  const moved = [...list];
  moved.splice(to, 0, ...moved.splice(from, 1));
  return moved.flatMap((item, order) => (item.order === order ? [] : [{ type, id: item.id, fields: { order } }]));
}
