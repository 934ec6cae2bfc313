import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { failureMessage } from '@/components/feedback/messages';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useAppNavigation } from '@/lib/navigation';
import { useHome } from '@/stores/hooks';

import { useMonitorStatus } from './use-monitor-status';

/** Says why the chart shows only what is saved, with the way to mend it. */
export function MonitorNotice({ deviceId, error }: { deviceId: string; error: Error | null }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const home = useHome();
  const queryClient = useQueryClient();
  const status = useMonitorStatus(deviceId);
  const retry = useMutation({
    networkMode: 'always',
    mutationFn: () => Promise.all([home.retry(deviceId), queryClient.invalidateQueries({ queryKey: ['energy'] })]),
  });

  if (status === 'unlinked') {
    return (
      <Notice message={t('energy.unlinked')}>
        <Button
          size="small"
          label={t('devices.status.unlinked')}
          onPress={() => navigation.navigate('AddDevice', { sets: deviceId })}
        />
      </Notice>
    );
  }
  if (!error) return null;
  return (
    <Notice level="warning" message={`${t('energy.savedOnly')}\n${failureMessage(error)}`}>
      <Button
        size="small"
        tone="raised"
        label={t('common.retry')}
        busy={retry.isPending}
        onPress={() => retry.mutate()}
      />
    </Notice>
  );
}
