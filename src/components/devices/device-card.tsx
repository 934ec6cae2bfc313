import type { Device } from '@domaplan/records';
import { mdiLinkVariantPlus, mdiRefresh } from '@mdi/js';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { switchControl } from '@/domain/devices/capabilities';
import { useAppNavigation } from '@/lib/navigation';

import { PowerButton } from '../controls/power-button';
import { joinFacts } from '../controls/words';
import { RoundButton } from '../ui/round-button';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';
import { GlyphDisc } from './device-glyph';
import { DeviceSurface } from './device-surface';
import { useAge } from './use-age';
import { type Described, useDescribed } from './use-described';
import { useRetry } from './use-retry';

function RetryButton({ device }: { device: Device }): ReactElement {
  const { t } = useTranslation();
  const retry = useRetry(device.id);
  return <RoundButton icon={mdiRefresh} tone="sunken" label={`${t('common.retry')}, ${device.name}`} {...retry} />;
}

function SetUpButton({ device }: { device: Device }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <RoundButton
      icon={mdiLinkVariantPlus}
      tone="sunken"
      label={`${t('devices.status.setUp')}, ${device.name}`}
      onPress={() => navigation.navigate('AddDevice', { sets: device.id })}
    />
  );
}

function OfflineFor({ summary, live }: Described): string {
  return joinFacts([summary, useAge(live.updatedAt)]);
}

type DeviceCardProps = { deviceId: string; onPress: (deviceId: string) => void };

/** Fills its cell, and redraws only when its own device changes. */
export const DeviceCard = memo(function DeviceCard({ deviceId, onPress }: DeviceCardProps): ReactElement | null {
  const described = useDescribed(deviceId);
  if (!described) return null;
  const { device, live, look, summary } = described;
  const power = switchControl(device);
  return (
    <DeviceSurface testID="device-card" description={described} className="grow">
      <Touchable
        label={`${device.name}, ${summary}`}
        onPress={() => onPress(deviceId)}
        className="min-h-[130px] grow justify-between gap-3 p-3"
      >
        <GlyphDisc description={described} size={48} busy={live.pending.some((control) => control !== power)} />
        <View className="gap-0.5">
          <Text variant="label" numberOfLines={2}>
            {device.name}
          </Text>
          <Text variant="caption" numberOfLines={2} className={look === 'alarm' ? 'text-danger' : 'text-quiet-on-sky'}>
            {look === 'offline' ? <OfflineFor {...described} /> : summary}
          </Text>
        </View>
      </Touchable>
      <View className="absolute top-3.5 right-3">
        {look === 'offline' && <RetryButton device={device} />}
        {look === 'unlinked' && <SetUpButton device={device} />}
        {live.status === 'online' && power && <PowerButton device={device} live={live} control={power} />}
      </View>
    </DeviceSurface>
  );
});
