import type { Device } from '@domaplan/records';
import { mdiAlertOutline, mdiPulse, mdiThermometer } from '@mdi/js';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { LightsOffButton } from '@/components/devices/lights-off-button';
import { useSummary, useTally } from '@/components/devices/use-tally';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';

import { useClimate } from './use-climate';

const EMBLEMS = {
  alarm: { icon: mdiAlertOutline, tint: 'danger' },
  climate: { icon: mdiThermometer, tint: 'tintThermostat' },
  activity: { icon: mdiPulse, tint: 'accent' },
} as const;

export function AreaStatusCard({ devices }: { devices: readonly Device[] }): ReactElement {
  const summary = useSummary(devices);
  const climate = useClimate(devices);
  const hasAlarm = useTally(devices, ({ alarm }) => alarm.size > 0);
  const emblem = EMBLEMS[hasAlarm ? 'alarm' : climate === null ? 'activity' : 'climate'];
  return (
    <Card className={twMerge('mb-3 flex-row flex-wrap items-center gap-3 rounded-3xl', hasAlarm && 'border-alarm')}>
      <View className="max-w-full grow-[9] flex-row items-center gap-3">
        <IconTile {...emblem} iconSize={26} className="size-12 rounded-2xl" />
        <View className="shrink">
          {climate !== null && <Text variant="figure">{climate}</Text>}
          <Text variant={climate === null ? 'heading' : 'caption'} className={hasAlarm ? 'text-danger' : undefined}>
            {summary}
          </Text>
        </View>
      </View>
      <LightsOffButton devices={devices} className="grow" />
    </Card>
  );
}
