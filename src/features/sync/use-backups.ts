import type { BackupEntry } from '@domaplan/records';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useSyncAction } from '@/components/sync/use-sync-action';
import { showToast } from '@/components/ui/toast';
import { haptics } from '@/lib/haptics';
import { isSignedIn } from '@/stores/sync/status';
import type { CloudSync } from '@/stores/sync/sync';

import type { ListedBackup } from './backup-sheet';

type BackupsModel = {
  /** Null while this phone is not signed in. */
  cloud: UseQueryResult<BackupEntry[]> | null;
  safetyCopies: BackupEntry[];
  /** The id of the backup being restored or deleted, or `new` for one being made. */
  workingOn: string | null;
  create(): void;
  restore(backup: ListedBackup): void;
  remove(backup: ListedBackup): void;
};

export function useBackups(sync: CloudSync): BackupsModel {
  const { t } = useTranslation();
  const accountId = useStore(sync.state, (state) => (isSignedIn(state) ? state.account?.id : undefined));
  const [safetyCopies, setSafetyCopies] = useState(() => sync.backups().safetyCopies());
  const cloud = useQuery({
    queryKey: ['backups', accountId],
    queryFn: () => sync.backups().list(),
    enabled: accountId !== undefined,
    networkMode: 'always',
    retry: false,
    gcTime: 0,
  });

  async function finish(outcome: 'created' | 'restored' | 'deleted'): Promise<void> {
    haptics.success();
    showToast({ message: t(`sync.backups.${outcome}`) });
    if (outcome === 'restored') setSafetyCopies(sync.backups().safetyCopies());
    else await cloud.refetch();
  }

  const create = useSyncAction(
    () => sync.backups().create(),
    () => finish('created'),
  );
  const restore = useSyncAction(
    ({ id, place }: ListedBackup) => sync.backups()[place === 'cloud' ? 'restore' : 'restoreSafetyCopy'](id),
    () => finish('restored'),
  );
  const remove = useSyncAction(
    ({ id }: ListedBackup) => sync.backups().remove(id),
    () => finish('deleted'),
  );
  const running = [restore, remove].find(({ isPending }) => isPending);

  return {
    cloud: accountId === undefined ? null : cloud,
    safetyCopies,
    workingOn: create.isPending ? 'new' : (running?.variables?.id ?? null),
    create: create.mutate,
    restore: restore.mutate,
    remove: remove.mutate,
  };
}
