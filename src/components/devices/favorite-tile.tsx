import type { Shortcut } from '@domaplan/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { switchControl, valueOf } from '@/domain/devices/capabilities';
import { starrable } from '@/domain/devices/favorites';

import { useSend } from '../controls/use-send';
import { controlName, describeValue, joinFacts } from '../controls/words';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';
import { GlyphDisc } from './device-glyph';
import { DeviceSurface } from './device-surface';
import { type Described, useDescribed } from './use-described';

/** The main control speaks for the device; another names itself, so that two tiles of one lamp differ. */
function captionOf({ device, live, look, summary }: Described, control: string): string {
  const other = starrable(device)
    .slice(1)
    .find((each) => each === control);
  if (!other || live.status !== 'online' || look === 'alarm') return summary;
  const value = live.values.on === false ? undefined : valueOf(live.values, other);
  return joinFacts([controlName(other), value !== undefined && describeValue(device, other, value)]);
}

type FavoriteTileProps = {
  favorite: Shortcut;
  onOpen: (deviceId: string) => void;
  onMove: (places: number) => void;
  /** The end of a drag is also the end of a press, which must then do nothing. */
  isDragging: () => boolean;
};

export function FavoriteTile({ favorite, onOpen, onMove, isDragging }: FavoriteTileProps): ReactElement | null {
  const { t } = useTranslation();
  const send = useSend();
  const described = useDescribed(favorite.deviceId);
  if (!described) return null;
  const { device, live, look } = described;
  const power = switchControl(device);
  const toggles = power === favorite.control && live.status === 'online';
  const isOn = toggles ? live.values[power] === true : undefined;
  const caption = captionOf(described, favorite.control);

  function press(): void {
    if (isDragging()) return;
    if (toggles) send(device, power, !isOn);
    else onOpen(device.id);
  }

  return (
    <View className="rounded-2xl bg-page">
      <DeviceSurface description={described}>
        <Touchable
          role={toggles ? 'switch' : 'button'}
          aria-checked={isOn}
          aria-busy={look === 'pending'}
          label={t('devices.favorites.tile', { name: device.name, status: caption })}
          accessibilityActions={[
            { name: 'earlier', label: t('devices.favorites.earlier') },
            { name: 'later', label: t('devices.favorites.later') },
          ]}
          onAccessibilityAction={({ nativeEvent }) => onMove(nativeEvent.actionName === 'earlier' ? -1 : 1)}
          onPress={press}
          className="h-14 flex-row items-center gap-2 pr-3.5 pl-2"
        >
          <GlyphDisc description={described} size={38} busy={look === 'pending'} />
          <View className="max-w-[230px] min-w-[72px]">
            <Text variant="control" numberOfLines={1} maxFontSizeMultiplier={1.3} className="font-bold">
              {device.name}
            </Text>
            <Text
              variant="caption"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              className="text-quiet-on-sky tabular-nums"
            >
              {caption}
            </Text>
          </View>
        </Touchable>
      </DeviceSurface>
    </View>
  );
}
