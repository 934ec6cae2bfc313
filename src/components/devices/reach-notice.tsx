import { mdiLinkVariantPlus, mdiRefresh } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { DeviceStatus } from '@/domain/devices/live-device';
import { useAppNavigation } from '@/lib/navigation';
import { useHome } from '@/stores/hooks';

import { failureMessage } from '../feedback/messages';
import { Button } from '../ui/button';
import { Notice } from '../ui/notice';
import { useRetry } from './use-retry';

function OfflineNotice({ deviceId }: { deviceId: string }): ReactElement {
  const { t } = useTranslation();
  const retry = useRetry(deviceId);
  const health = useStore(
    useHome().connections.state,
    (state) => state.health[state.links.get(deviceId)?.connectionId ?? ''],
  );
  const hasKnownCause = typeof health === 'object' && health.code !== 'timeout';
  return (
    <Notice message={hasKnownCause ? failureMessage(health) : t('devices.reach.offline')}>
      <Button size="small" tone="ink" icon={mdiRefresh} label={t('common.retry')} {...retry} />
    </Notice>
  );
}

type ReachNoticeProps = { deviceId: string; status: DeviceStatus; onLeave?: () => void };

/** Says why a device cannot be controlled, with the button that mends it. */
export function ReachNotice({ deviceId, status, onLeave }: ReachNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (status === 'online') return null;
  if (status === 'offline') return <OfflineNotice deviceId={deviceId} />;
  return (
    <Notice message={t('devices.reach.unlinked')}>
      <Button
        size="small"
        icon={mdiLinkVariantPlus}
        label={t('devices.status.unlinked')}
        onPress={() => {
          onLeave?.();
          navigation.navigate('AddDevice', { sets: deviceId });
        }}
      />
    </Notice>
  );
}
