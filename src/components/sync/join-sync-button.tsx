import { mdiCloudDownloadOutline } from '@mdi/js';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useAppNavigation } from '@/lib/navigation';
import { useSession } from '@/stores/hooks';
import { isSignedIn } from '@/stores/sync/status';
import type { CloudSync } from '@/stores/sync/sync';

import { Button } from '../ui/button';
import { Notice } from '../ui/notice';
import { Sheet } from '../ui/sheet';
import { Spinner } from '../ui/spinner';
import { Text } from '../ui/text';
import { SignInButton } from './sign-in-button';
import { useSyncAction } from './use-sync-action';
import { failureText } from './words';

const QUICK_ANSWER_MS = 2_000;

/** Gives a quick answer the time to arrive, so that no sheet flashes up on the way to the plan. */
async function join(sync: CloudSync): Promise<boolean> {
  const isOn = await sync.turnOn();
  if (isOn) await Promise.race([sync.syncNow(), new Promise((resolve) => setTimeout(resolve, QUICK_ANSWER_MS))]);
  return isOn;
}

function JoinSync({ sync }: { sync: CloudSync }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { account, failure, syncedAt } = useStore(sync.state);
  // The sheet covers "Create" until the account has been heard from, since it may hold a property already.
  const [isOpen, setOpen] = useState(account !== null && syncedAt === null);
  const turnOn = useSyncAction(() => join(sync), setOpen);
  const lookAgain = useSyncAction(sync.syncNow);
  const hasLogin = useStore(sync.state, isSignedIn);
  const stage = failure ? 'failed' : syncedAt === null ? 'looking' : 'empty';
  // A sign-in must start from the provider's own button if it has one, so a sheet shows that button first.
  const hasProviderButton = useSession().services.cloud?.account.Button !== undefined;

  function closeAnd(next: () => void): void {
    setOpen(false);
    next();
  }

  return (
    <>
      <Button
        tone="plain"
        size="small"
        icon={mdiCloudDownloadOutline}
        label={t('sync.join.action')}
        busy={turnOn.isPending}
        onPress={() => (hasLogin || hasProviderButton ? setOpen(true) : turnOn.mutate())}
      />
      <Sheet visible={isOpen && !hasLogin && hasProviderButton} title={t('sync.title')} onClose={() => setOpen(false)}>
        <Text className="text-quiet">{t('sync.pitch', { provider: sync.provider })}</Text>
        <SignInButton label={t('sync.turnOn')} busy={turnOn.isPending} onPress={turnOn.mutate} />
      </Sheet>
      <Sheet visible={isOpen && hasLogin} title={t(`sync.join.${stage}`)} onClose={() => setOpen(false)}>
        {stage === 'looking' ? (
          <View className="items-center py-12">
            <Spinner size="large" />
          </View>
        ) : (
          <>
            {failure ? (
              <Notice level="warning" message={failureText(failure)} />
            ) : (
              <Text className="text-quiet">{t('sync.join.emptyMessage', { provider: sync.provider })}</Text>
            )}
            <View className="gap-2.5">
              <Button label={t('sync.join.again')} busy={lookAgain.isPending} onPress={lookAgain.mutate} />
              <Button
                tone="sunken"
                label={t('sync.join.fromBackup')}
                onPress={() => closeAnd(() => navigation.navigate('Backups'))}
              />
              <Button tone="plain" label={t('sync.account.change')} onPress={() => closeAnd(turnOn.mutate)} />
            </View>
          </>
        )}
      </Sheet>
    </>
  );
}

/** Brings the account's property to a second phone. A build without a sync server has no such button. */
export function JoinSyncButton(): ReactElement | null {
  const { sync } = useSession();
  return sync && <JoinSync sync={sync} />;
}
