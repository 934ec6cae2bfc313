import type { Device } from '@domaplan/records';

import { i18n } from '@/lib/i18n';

const NAMED_AT_MOST = 4;

/** Names the devices that a run failed on. Null when there were none. */
export function failedDevicesMessage(
  deviceIds: readonly string[],
  devices: ReadonlyMap<string, Device>,
): string | null {
  const names = [...new Set(deviceIds)].flatMap((id) => devices.get(id)?.name ?? []);
  return names.length === 0 ? null : i18n.t('scenarios.run.failed', { devices: shortList(names, NAMED_AT_MOST) });
}

/** "A, B and C", or "A, B and 3 more". Hermes has no Intl.ListFormat. */
export function shortList(items: readonly string[], atMost: number): string {
  const kept = items.slice(0, Math.min(items.length, atMost) - 1);
  const count = items.length - kept.length;
  const last = count > 1 ? i18n.t('scenarios.list.more', { count }) : (items.at(-1) ?? '');
  return kept.length === 0 ? last : i18n.t('scenarios.list.and', { items: kept.join(', '), last });
}
