import type { Device } from '@domaplan/records';
import { useTranslation } from 'react-i18next';

import { areaOf } from '@/domain/records/home-view';
import { useHomeView, useLiveDevice } from '@/stores/hooks';

import { joinFacts } from '../controls/words';
import { typeName } from './kinds';
import { useAge } from './use-age';

/** "Living room · updated just now", as text for a `Text` to hold. */
export function DeviceWhereabouts({ device }: { device: Device }): string {
  const { t } = useTranslation();
  const area = useHomeView((view) => areaOf(view, device));
  const { updatedAt } = useLiveDevice(device.id);
  const age = useAge(updatedAt);
  const updated = age ? t('devices.time.updated', { age }) : t('devices.time.updatedNow');
  return joinFacts([area?.name ?? typeName(device), updatedAt !== null && updated]);
}
