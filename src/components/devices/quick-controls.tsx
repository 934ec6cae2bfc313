import { mdiChevronRight } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppNavigation } from '@/lib/navigation';

import { LiveView } from '../cameras/live-view';
import { DeviceControls } from '../controls/device-controls';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';
import { DeviceHeading } from './device-heading';
import { DeviceWhereabouts } from './device-whereabouts';
import { EnergyLink } from './energy-link';
import { ReachNotice } from './reach-notice';
import { knownReadings } from './readings';
import { StarButton } from './star-button';
import { type Described, useDescribed } from './use-described';

function Readings({ device, live }: Described): ReactElement | null {
  const readings = knownReadings(device, live.values);
  if (readings.length === 0 || live.status !== 'online') return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {readings.map(({ name, caption, figure }) => (
        <View key={name} accessible className="max-w-full grow rounded-2xl bg-sunken px-3 py-2.5">
          <Text variant="caption" className="text-[12px] leading-[16px]">
            {caption}
          </Text>
          <Text variant="heading" className="tabular-nums">
            {figure}
          </Text>
        </View>
      ))}
    </View>
  );
}

type QuickControlsProps = {
  deviceId: string;
  hasLiveView?: boolean;
  /** Called before it opens another screen, for a sheet to close. */
  onLeave?: () => void;
};

/** What a tap on a marker brings: in a sheet on a phone, and in the panel on a tablet. */
export function QuickControls({ deviceId, hasLiveView = true, onLeave }: QuickControlsProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const described = useDescribed(deviceId);
  if (!described) return null;
  const { device, live } = described;
  return (
    <View key={deviceId} className="gap-4">
      <DeviceHeading described={described} title={device.name}>
        <StarButton device={device} tone="plain" />
      </DeviceHeading>
      <ReachNotice deviceId={deviceId} status={live.status} onLeave={onLeave} />
      {hasLiveView && live.status === 'online' && device.capabilities.includes('liveView') && (
        <LiveView deviceId={deviceId} onLeave={onLeave} />
      )}
      <DeviceControls device={device} live={live} />
      <Readings {...described} />
      <EnergyLink {...described} onLeave={onLeave} />
      <Touchable
        label={t('devices.details')}
        className="-mb-1 min-h-[52px] flex-row items-center gap-2 border-t border-hairline pt-2"
        onPress={() => {
          onLeave?.();
          navigation.navigate('DeviceDetail', { deviceId });
        }}
      >
        <Text variant="label">{t('devices.details')}</Text>
        <Text variant="caption" numberOfLines={2} className="flex-1 text-right">
          <DeviceWhereabouts device={device} />
        </Text>
        <Icon path={mdiChevronRight} color="quiet" />
      </Touchable>
    </View>
  );
}
