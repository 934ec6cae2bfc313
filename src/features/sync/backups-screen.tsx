import { type BackupEntry, LIMITS } from '@domaplan/records';
import { mdiArchiveOutline, mdiCloudAlertOutline, mdiCloudUploadOutline, mdiUndoVariant } from '@mdi/js';
import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { DeleteCloudDataRow } from '@/components/sync/delete-cloud-data-row';
import { SignInButton } from '@/components/sync/sign-in-button';
import { useSyncAction } from '@/components/sync/use-sync-action';
import { momentText, syncErrorMessage } from '@/components/sync/words';
import { Button } from '@/components/ui/button';
import { confirm } from '@/components/ui/confirm';
import { EmptyState } from '@/components/ui/empty-state';
import { Row, RowGroup } from '@/components/ui/rows';
import { Screen, ScreenScroll } from '@/components/ui/screen';
import { Spinner } from '@/components/ui/spinner';
import { useHomeView } from '@/stores/hooks';
import type { CloudSync } from '@/stores/sync/sync';

import { BackupSheet, type ListedBackup } from './backup-sheet';
import { BackupUsageCard } from './backup-usage-card';
import { contentsText, sizeText } from './backup-words';
import { OwnersCloud } from './owners-cloud';
import { useBackups } from './use-backups';

const PLACE_LOOKS = {
  cloud: { icon: mdiArchiveOutline, tint: 'tintSensor' },
  phone: { icon: mdiUndoVariant, tint: 'tintShutter' },
} as const;

/** Names the property only where it is not the one in use. */
function detailOf({ summary }: BackupEntry, propertyName: string | undefined): string | undefined {
  if (!summary) return undefined;
  return summary.name === propertyName ? contentsText(summary) : `${summary.name}\n${contentsText(summary)}`;
}

function SignedOut({ sync }: { sync: CloudSync }): ReactElement {
  const { t } = useTranslation();
  const isOff = useStore(sync.state, ({ account }) => account === null);
  const { mutate, isPending } = useSyncAction(sync.turnOn);
  return (
    <EmptyState
      illustration="backups"
      title={t('sync.backups.offTitle')}
      message={t(isOff ? 'sync.backups.offMessage' : 'sync.failure.unauthorized', { provider: sync.provider })}
    >
      <SignInButton label={t(isOff ? 'sync.turnOn' : 'sync.signIn')} busy={isPending} onPress={mutate} />
    </EmptyState>
  );
}

function NothingListed({ cloud }: { cloud: UseQueryResult<BackupEntry[]> }): ReactElement {
  const { t } = useTranslation();
  if (cloud.isFetching) {
    return (
      <View className="items-center py-24">
        <Spinner size="large" />
      </View>
    );
  }
  if (cloud.isError) {
    return (
      <EmptyState
        icon={mdiCloudAlertOutline}
        tint="tintThermostat"
        title={t('sync.backups.failed')}
        message={syncErrorMessage(cloud.error)}
      >
        <Button label={t('common.retry')} onPress={() => void cloud.refetch()} />
      </EmptyState>
    );
  }
  return (
    <EmptyState illustration="backups" title={t('sync.backups.emptyTitle')} message={t('sync.backups.emptyMessage')} />
  );
}

function Backups({ sync }: { sync: CloudSync }): ReactElement {
  const { t } = useTranslation();
  const propertyName = useHomeView((view) => view.property?.name);
  const { cloud, safetyCopies, workingOn, create, restore, remove } = useBackups(sync);
  const [opened, setOpened] = useState<ListedBackup | null>(null);
  const listed = cloud?.isSuccess ? cloud.data : [];

  async function createOrAsk(): Promise<void> {
    const oldest = listed[LIMITS.backups - 1];
    const agreed =
      !oldest ||
      (await confirm({
        title: t('sync.backups.fullTitle'),
        message: t('sync.backups.fullMessage', { limit: LIMITS.backups, when: momentText(oldest.createdAt) }),
        action: t('sync.backups.fullAction'),
      }));
    if (agreed) create();
  }

  const rows = (entries: BackupEntry[], place: ListedBackup['place']): ReactElement[] =>
    entries.map((entry) => (
      <Row
        key={entry.id}
        {...PLACE_LOOKS[place]}
        label={momentText(entry.createdAt)}
        detail={detailOf(entry, propertyName)}
        value={sizeText(entry.sizeBytes)}
        trailing={workingOn === entry.id ? <Spinner /> : undefined}
        disabled={workingOn !== null}
        onPress={() => setOpened({ ...entry, place })}
      />
    ));

  return (
    <Screen
      title={t('sync.backups.title')}
      footer={
        propertyName !== undefined &&
        cloud?.isSuccess && (
          <Button
            icon={mdiCloudUploadOutline}
            label={t('sync.backups.create')}
            busy={workingOn === 'new'}
            disabled={workingOn !== null}
            onPress={() => void createOrAsk()}
          />
        )
      }
    >
      <ScreenScroll>
        {!cloud && <SignedOut sync={sync} />}
        {cloud && listed.length === 0 && <NothingListed cloud={cloud} />}
        {listed.length > 0 && <BackupUsageCard backupCount={listed.length} />}
        {listed.length > 0 && (
          <RowGroup title={t('sync.backups.inCloud')} note={t('sync.backups.inCloudNote', { limit: LIMITS.backups })}>
            {rows(listed, 'cloud')}
          </RowGroup>
        )}
        {safetyCopies.length > 0 && (
          <RowGroup title={t('sync.backups.safety')} note={t('sync.backups.safetyNote')}>
            {rows(safetyCopies, 'phone')}
          </RowGroup>
        )}
        {/* Without a property there is no Settings screen to do this from. */}
        {cloud && propertyName === undefined && (
          <RowGroup>
            <DeleteCloudDataRow sync={sync} />
          </RowGroup>
        )}
      </ScreenScroll>
      <BackupSheet backup={opened} onClose={() => setOpened(null)} onRestore={restore} onDelete={remove} />
    </Screen>
  );
}

export function BackupsScreen(): ReactElement {
  const { t } = useTranslation();
  return <OwnersCloud title={t('sync.backups.title')}>{(sync) => <Backups sync={sync} />}</OwnersCloud>;
}
