import type { Device } from '@domaplan/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { kindOf } from '@/components/devices/kinds';
import { Disc } from '@/components/ui/disc';
import { Text } from '@/components/ui/text';
import { groupBy } from '@/domain/group-by';
import { useFormat } from '@/lib/format';

/** The device count of each kind, in descending order. */
export function KindCounts({ devices }: { devices: readonly Device[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const counts = [...groupBy(devices, (device) => kindOf(device).kind)]
    .map(([kind, group]) => ({ kind, count: group.length }))
    .sort((a, b) => b.count - a.count);
  return (
    <View className="mx-4 flex-row flex-wrap gap-2 border-t border-hairline py-3.5">
      {counts.map(({ kind, count }) => (
        <View key={kind} accessible className="flex-row items-center gap-1.5 rounded-full bg-sunken p-1 pr-3">
          <Disc {...kindOf({ kind })} size={26} />
          <Text variant="caption">{t(`devices.kinds.${kind}`)}</Text>
          <Text variant="control" className="tabular-nums">
            {format.number(count)}
          </Text>
        </View>
      ))}
    </View>
  );
}
