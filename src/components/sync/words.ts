import { LIMITS } from '@domaplan/records';
import {
  mdiCloudAlertOutline,
  mdiCloudCheckOutline,
  mdiCloudClockOutline,
  mdiCloudOffOutline,
  mdiCloudSyncOutline,
} from '@mdi/js';
import dayjs from 'dayjs';

import { RefusedEdit } from '@/domain/records/change';
import { SyncFailure, type SyncFailureCode } from '@/lib/api/sync-failure';
import { formatFor } from '@/lib/format';
import { currentLanguage, i18n } from '@/lib/i18n';
import type { ColorRole } from '@/lib/theme/palette';
import type { SyncStatus } from '@/stores/sync/status';

import { refusalMessage } from '../feedback/messages';

export const STATUS_LOOKS: Record<SyncStatus, { icon: string; tint: ColorRole }> = {
  off: { icon: mdiCloudOffOutline, tint: 'quiet' },
  syncing: { icon: mdiCloudSyncOutline, tint: 'accent' },
  upToDate: { icon: mdiCloudCheckOutline, tint: 'accent' },
  waiting: { icon: mdiCloudClockOutline, tint: 'tintLight' },
  attention: { icon: mdiCloudAlertOutline, tint: 'tintThermostat' },
};

export function failureText(code: SyncFailureCode): string {
  if (code === 'accountFull') return refusalMessage('tooManyRecords');
  if (code === 'tooLarge') return refusalMessage(code);
  return i18n.t(`sync.failure.${code}`, { megabytes: LIMITS.backupBytes / 2 ** 20 });
}

export function syncErrorMessage(error: unknown): string {
  if (error instanceof RefusedEdit) return refusalMessage(error.reason);
  return failureText(error instanceof SyncFailure ? error.code : 'server');
}

/** "Today, 14:32", or with the date when it is longer ago than yesterday. */
export function momentText(when: number | string): string {
  const format = formatFor(currentLanguage());
  const moment = dayjs(when);
  const time = format.date(moment.toDate(), { hour: '2-digit', minute: '2-digit' });
  if (moment.isSame(dayjs(), 'day')) return i18n.t('sync.today', { time });
  if (moment.isSame(dayjs().subtract(1, 'day'), 'day')) return i18n.t('sync.yesterday', { time });
  return `${format.date(moment.toDate(), { day: 'numeric', month: 'short', year: 'numeric' })}, ${time}`;
}
