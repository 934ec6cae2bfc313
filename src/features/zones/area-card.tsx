import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { useSummary, useTally } from '@/components/devices/use-tally';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { FurnishedArea } from '@/domain/devices/areas';
import { useAppNavigation } from '@/lib/navigation';

import { AreaShape } from './area-shape';
import { useClimate } from './use-climate';

const FRAME = { width: 150, height: 108, markerRadius: 10 };

export const AreaCard = memo(function AreaCard({ area, devices }: FurnishedArea): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const summary = useSummary(devices);
  const climate = useClimate(devices);
  const hasAlarm = useTally(devices, ({ alarm }) => alarm.size > 0);
  const count = devices.length > 0 && t('devices.count', { count: devices.length });
  return (
    <Touchable
      label={[area.name, count, summary, climate].filter(Boolean).join(', ')}
      className={twMerge('grow rounded-3xl border bg-card pb-3.5', hasAlarm ? 'border-alarm' : 'border-hairline')}
      onPress={() => navigation.navigate('Area', { areaId: area.id })}
    >
      <View className="m-1.5 rounded-[18px] bg-land py-1">
        <AreaShape area={area} devices={devices} frame={FRAME} />
      </View>
      <View className="gap-0.5 px-3.5 pt-1">
        <Text variant="label" numberOfLines={2}>
          {area.name}
        </Text>
        <Text variant="caption" className={hasAlarm ? 'text-danger' : count ? 'text-ink' : undefined}>
          {summary}
        </Text>
      </View>
      {count && (
        <View className="mt-auto flex-row flex-wrap justify-between gap-x-2 px-3.5 pt-1.5">
          <Text variant="caption" className="text-[12px] leading-[16px]">
            {count}
          </Text>
          {climate !== null && (
            <Text variant="control" className="text-[12px] leading-[16px] tabular-nums">
              {climate}
            </Text>
          )}
        </View>
      )}
    </Touchable>
  );
});
