import { mdiChartBar, mdiChevronRight } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { switchControl } from '@/domain/devices/capabilities';
import { showTab, useAppNavigation } from '@/lib/navigation';

import { LiveView } from '../cameras/live-view';
import { DeviceControls } from '../controls/device-controls';
import { PowerButton } from '../controls/power-button';
import { Button } from '../ui/button';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';
import { GlyphDisc } from './device-glyph';
import { DeviceWhereabouts } from './device-whereabouts';
import { ReachNotice } from './reach-notice';
import { knownReadings } from './readings';
import { StarButton } from './star-button';
import { type Described, useDescribed } from './use-described';

function Heading({ described }: { described: Described }): ReactElement {
  const { device, live, look, summary } = described;
  const power = switchControl(device);
  return (
    <View className="flex-row items-center gap-1">
      <GlyphDisc description={described} size={48} busy={live.pending.some((control) => control !== power)} />
      <View className="ml-2 flex-1">
        <Text role="heading" variant="heading" numberOfLines={2} className="text-[18px]">
          {device.name}
        </Text>
        <Text variant="caption" aria-live="polite" className={look === 'alarm' ? 'text-danger' : undefined}>
          {summary}
        </Text>
      </View>
      <StarButton device={device} tone="plain" />
      {power && <PowerButton device={device} live={live} control={power} className="size-12" />}
    </View>
  );
}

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
  /** Called before it opens another screen, for a sheet to close. */
  onLeave?: () => void;
};

/** What a tap on a marker brings: in a sheet on a phone, and in the panel on a tablet. */
export function QuickControls({ deviceId, onLeave }: QuickControlsProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const described = useDescribed(deviceId);
  if (!described) return null;
  const { device, live } = described;
  const leaveFor = (open: () => void) => (): void => {
    onLeave?.();
    open();
  };
  return (
    <View key={deviceId} className="gap-4">
      <Heading described={described} />
      <ReachNotice deviceId={deviceId} status={live.status} onLeave={onLeave} />
      {live.status === 'online' && device.capabilities.includes('liveView') && (
        <LiveView deviceId={deviceId} onLeave={onLeave} />
      )}
      <DeviceControls device={device} live={live} />
      <Readings {...described} />
      {device.kind === 'energyMonitor' && live.status !== 'unlinked' && (
        <Button
          tone="sunken"
          size="small"
          icon={mdiChartBar}
          label={t('devices.energyHistory')}
          onPress={leaveFor(() => showTab(navigation, 'Energy', { deviceId }))}
        />
      )}
      <Touchable
        label={t('devices.details')}
        className="-mb-1 min-h-[52px] flex-row items-center gap-2 border-t border-hairline pt-2"
        onPress={leaveFor(() => navigation.navigate('DeviceDetail', { deviceId }))}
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
