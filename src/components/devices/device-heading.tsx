import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { switchControl } from '@/domain/devices/capabilities';

import { PowerButton } from '../controls/power-button';
import { Text } from '../ui/text';
import { GlyphDisc } from './device-glyph';
import type { Described } from './use-described';

type DeviceHeadingProps = { described: Described; title: string; children?: ReactNode };

/** Heads a device's controls: its glyph, a title over its status, and its power button. */
export function DeviceHeading({ described, title, children }: DeviceHeadingProps): ReactElement {
  const { device, live, look, summary } = described;
  const power = switchControl(device);
  return (
    <View className="flex-row items-center gap-1">
      <GlyphDisc description={described} size={48} busy={live.pending.some((control) => control !== power)} />
      <View className="ml-2 flex-1">
        <Text role="heading" variant="heading" numberOfLines={2} className="text-[18px]">
          {title}
        </Text>
        <Text variant="caption" className={look === 'alarm' ? 'text-[14px] text-danger' : 'text-[14px]'}>
          {summary}
        </Text>
      </View>
      {children}
      {power && live.status !== 'unlinked' && (
        <PowerButton device={device} live={live} control={power} className="size-12" />
      )}
    </View>
  );
}
