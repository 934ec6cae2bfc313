import { mdiAlertCircleOutline, mdiBluetoothOff } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { failureMessage } from '@/components/feedback/messages';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { toDriverFailure } from '@/services/driver-failure';
import { useSession } from '@/stores/hooks';

type FailureStateProps = { failure: unknown; onRetry: () => void; onRepair?: () => void };

export function FailureState({ failure, onRetry, onRepair }: FailureStateProps): ReactElement {
  const { t } = useTranslation();
  const { permissions } = useSession().services;
  const { code } = toDriverFailure(failure);
  const needsRepair = code === 'unauthorized' && onRepair !== undefined;
  return (
    <EmptyState
      icon={code === 'radioOff' ? mdiBluetoothOff : mdiAlertCircleOutline}
      tint="quiet"
      title={t('pairing.failed')}
      message={failureMessage(failure)}
    >
      {!needsRepair && <Button label={t('common.retry')} onPress={onRetry} />}
      {code === 'permission' && (
        <Button tone="sunken" label={t('pairing.refused.openSettings')} onPress={permissions.openSettings} />
      )}
      {onRepair && (
        <Button tone={needsRepair ? 'accent' : 'sunken'} label={t('pairing.connections.repair')} onPress={onRepair} />
      )}
    </EmptyState>
  );
}
