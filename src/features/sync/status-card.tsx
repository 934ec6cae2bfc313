import { mdiSync } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { SignInButton } from '@/components/sync/sign-in-button';
import { useSyncAction } from '@/components/sync/use-sync-action';
import { failureText, momentText } from '@/components/sync/words';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { i18n } from '@/lib/i18n';
import { isSignedIn, statusOf, type SyncState } from '@/stores/sync/status';
import type { CloudSync } from '@/stores/sync/sync';

import { SyncPicture } from './sync-picture';

function explanation({ account, failure, waiting, parked }: SyncState, provider: string): string {
  if (!account) return i18n.t('sync.pitch', { provider });
  return [
    failure && failureText(failure),
    waiting > 0 && i18n.t('sync.waiting', { count: waiting }),
    parked.length > 0 && i18n.t('sync.parked.message', { count: parked.length }),
  ]
    .filter(Boolean)
    .join(' ');
}

export function StatusCard({ sync }: { sync: CloudSync }): ReactElement {
  const { t } = useTranslation();
  const state = useStore(sync.state);
  const turnOn = useSyncAction(sync.turnOn);
  const syncNow = useSyncAction(sync.syncNow);
  const { account, syncedAt } = state;
  const status = statusOf(state);
  const message = explanation(state, sync.provider);
  return (
    <Card className="gap-4 rounded-3xl p-5">
      <SyncPicture status={status} />
      <View className="items-center gap-1">
        <Text role="heading" aria-live="polite" variant="title" className="text-center">
          {t(`sync.status.${status}`)}
        </Text>
        {message !== '' && <Text className="max-w-[420px] text-center text-quiet">{message}</Text>}
        {syncedAt !== null && (
          <Text variant="caption" className="text-center">
            {t('sync.lastSynced', { when: momentText(syncedAt) })}
          </Text>
        )}
      </View>
      {!isSignedIn(state) ? (
        <SignInButton
          label={t(account ? 'sync.signIn' : 'sync.turnOn')}
          busy={turnOn.isPending}
          onPress={turnOn.mutate}
        />
      ) : (
        <Button
          tone="sunken"
          icon={mdiSync}
          label={t('sync.now')}
          busy={syncNow.isPending || status === 'syncing'}
          onPress={syncNow.mutate}
        />
      )}
    </Card>
  );
}
