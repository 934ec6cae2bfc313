import { mdiBackupRestore, mdiCloudRemoveOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAppNavigation } from '@/lib/navigation';
import { useSession } from '@/stores/hooks';
import { statusOf } from '@/stores/sync/status';
import type { CloudSync } from '@/stores/sync/sync';

import { confirm } from '../ui/confirm';
import { Row, RowGroup } from '../ui/rows';
import { Spinner } from '../ui/spinner';
import { showToast } from '../ui/toast';
import { useSyncAction } from './use-sync-action';
import { momentText, STATUS_LOOKS } from './words';

function DeleteCloudDataRow({ sync }: { sync: CloudSync }): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending } = useSyncAction(
    sync.deleteCloudData,
    (isDeleted) => isDeleted && showToast({ message: t('sync.erase.done', { provider: sync.provider }) }),
  );
  async function ask(): Promise<void> {
    const question = { title: t('sync.erase.title'), message: t('sync.erase.message'), action: t('sync.erase.action') };
    if (await confirm({ ...question, destructive: true })) mutate();
  }
  return (
    <Row
      icon={mdiCloudRemoveOutline}
      tint="danger"
      label={t('sync.erase.action')}
      disabled={isPending}
      trailing={isPending && <Spinner />}
      onPress={() => void ask()}
    />
  );
}

function CloudRows({ sync }: { sync: CloudSync }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const state = useStore(sync.state);
  const mayDelete = useStore(useSession().homes.state, ({ accountId, demo }) => accountId !== null && demo === null);
  const status = statusOf(state);
  const since = status === 'upToDate' && state.syncedAt !== null ? [momentText(state.syncedAt)] : [];
  return (
    <RowGroup title={t('sync.group')}>
      <Row
        {...STATUS_LOOKS[status]}
        label={t('sync.title')}
        detail={[t(`sync.status.${status}`), ...since].join(' · ')}
        onPress={() => navigation.navigate('Sync')}
      />
      <Row
        icon={mdiBackupRestore}
        tint="tintSensor"
        label={t('sync.backups.title')}
        onPress={() => navigation.navigate('Backups')}
      />
      {mayDelete && <DeleteCloudDataRow sync={sync} />}
    </RowGroup>
  );
}

/** The cloud's group in Settings. A build without a sync server has none. */
export function SyncRows(): ReactElement | null {
  const { sync } = useSession();
  return sync && <CloudRows sync={sync} />;
}
