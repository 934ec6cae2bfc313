import { mdiBackupRestore } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAppNavigation } from '@/lib/navigation';
import { useSession } from '@/stores/hooks';
import { statusOf } from '@/stores/sync/status';
import type { CloudSync } from '@/stores/sync/sync';

import { Row, RowGroup } from '../ui/rows';
import { DeleteCloudDataRow } from './delete-cloud-data-row';
import { momentText, STATUS_LOOKS } from './words';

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
