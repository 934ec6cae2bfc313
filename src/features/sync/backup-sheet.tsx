import type { BackupEntry } from '@domaplan/records';
import { mdiBackupRestore, mdiTrashCanOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { momentText } from '@/components/sync/words';
import { Button } from '@/components/ui/button';
import { FigureCard } from '@/components/ui/card';
import { confirm } from '@/components/ui/confirm';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { summarize } from '@/domain/records/backup';
import { useFormat } from '@/lib/format';
import { useHome } from '@/stores/hooks';

import { contentsText, sizeText } from './backup-words';

export type ListedBackup = BackupEntry & { place: 'cloud' | 'phone' };

type BackupSheetProps = {
  backup: ListedBackup | null;
  onClose: () => void;
  onRestore: (backup: ListedBackup) => void;
  onDelete: (backup: ListedBackup) => void;
};

export function BackupSheet({ backup, onClose, onRestore, onDelete }: BackupSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { records } = useHome();
  const dateOf = ({ createdAt }: ListedBackup): string =>
    format.date(new Date(createdAt), { day: 'numeric', month: 'long', hour: '2-digit', minute: '2-digit' });

  async function askToRestore(chosen: ListedBackup): Promise<void> {
    onClose();
    const view = records.view.getState();
    const current = summarize(view);
    const words = { name: current.name, contents: contentsText(current), date: dateOf(chosen) };
    const question = { title: t('sync.backups.restoreTitle'), message: t('sync.backups.restoreMessage', words) };
    if (!view.property || (await confirm({ ...question, action: t('sync.backups.replace') }))) onRestore(chosen);
  }

  async function askToDelete(chosen: ListedBackup): Promise<void> {
    onClose();
    const agreed = await confirm({
      title: t('sync.backups.deleteTitle'),
      message: t('sync.backups.deleteMessage', { date: dateOf(chosen) }),
      action: t('sync.backups.delete'),
      destructive: true,
    });
    if (agreed) onDelete(chosen);
  }

  return (
    <Sheet visible={backup !== null} title={backup ? momentText(backup.createdAt) : ''} onClose={onClose}>
      {backup && (
        <>
          <Text className="-mt-3 text-quiet">
            {[backup.summary?.name, sizeText(backup.sizeBytes)].filter(Boolean).join(' · ')}
          </Text>
          {backup.summary && (
            <View className="flex-row flex-wrap gap-3">
              <FigureCard caption={t('sync.backups.rooms')} figure={format.number(backup.summary.rooms)} />
              <FigureCard caption={t('shell.sections.Devices')} figure={format.number(backup.summary.devices)} />
            </View>
          )}
          <View className="gap-2.5">
            <Button
              icon={mdiBackupRestore}
              label={t('sync.backups.restore')}
              onPress={() => void askToRestore(backup)}
            />
            {backup.place === 'cloud' && (
              <Button
                tone="danger"
                icon={mdiTrashCanOutline}
                label={t('common.delete')}
                onPress={() => void askToDelete(backup)}
              />
            )}
          </View>
        </>
      )}
    </Sheet>
  );
}
