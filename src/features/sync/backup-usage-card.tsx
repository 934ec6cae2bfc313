import { LIMITS } from '@domaplan/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Illustration } from '@/components/illustrations/illustration';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';

/** Explains what a backup contains, and shows how many of the cloud's slots are used. */
export function BackupUsageCard({ backupCount }: { backupCount: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card className="gap-3 rounded-3xl p-5">
      <Illustration name="backups" className="h-36" />
      <Text className="max-w-[420px] self-center text-center text-quiet">{t('sync.backups.emptyMessage')}</Text>
      <View className="mt-1 flex-row items-center gap-1">
        {Array.from({ length: LIMITS.backups }, (_, index) => (
          <View
            key={index}
            className={twMerge('h-2.5 flex-1 rounded-full', index < backupCount ? 'bg-accent' : 'bg-sunken')}
          />
        ))}
        <Text variant="label" className="ml-2 tabular-nums">
          {t('sync.backups.used', { used: backupCount, limit: LIMITS.backups })}
        </Text>
      </View>
    </Card>
  );
}
