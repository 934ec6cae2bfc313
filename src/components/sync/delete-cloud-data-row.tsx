import { mdiCloudRemoveOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CloudSync } from '@/stores/sync/sync';

import { confirm } from '../ui/confirm';
import { Row } from '../ui/rows';
import { Spinner } from '../ui/spinner';
import { showToast } from '../ui/toast';
import { useSyncAction } from './use-sync-action';

export function DeleteCloudDataRow({ sync }: { sync: CloudSync }): ReactElement {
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
