import type { BackupSummary } from '@domaplan/records';

import { formatFor } from '@/lib/format';
import { currentLanguage, i18n } from '@/lib/i18n';

export function sizeText(bytes: number): string {
  const { measure } = formatFor(currentLanguage());
  const kilobytes = Math.ceil(bytes / 1024);
  return kilobytes < 1000
    ? measure(kilobytes, i18n.t('sync.backups.kilobytes'))
    : measure(kilobytes / 1024, i18n.t('sync.backups.megabytes'), 1);
}

export function contentsText({ rooms, devices }: BackupSummary): string {
  return `${i18n.t('sync.rooms', { count: rooms })}, ${i18n.t('sync.devices', { count: devices })}`;
}
