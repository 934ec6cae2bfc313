import { mdiClose } from '@mdi/js';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LiveView } from '@/components/cameras/live-view';
import { RoundButton } from '@/components/ui/round-button';
import { Text } from '@/components/ui/text';
import { GAP, GUTTER } from '@/lib/layout';
import type { ScreenProps } from '@/lib/navigation';
import { useDevice } from '@/stores/hooks';

export function FullscreenCameraScreen({ route, navigation }: ScreenProps<'FullscreenCamera'>): ReactElement {
  const { t } = useTranslation();
  const { deviceId } = route.params;
  const device = useDevice(deviceId);
  const { top, left, right } = useSafeAreaInsets();
  const [width, setWidth] = useState(0);
  return (
    <View
      className="flex-1 items-center justify-center bg-black"
      onLayout={({ nativeEvent: { layout } }) => setWidth(Math.min(layout.width, (layout.height * 16) / 9))}
    >
      <StatusBar style="light" />
      <View style={{ width }}>
        <LiveView deviceId={deviceId} size="fullscreen" />
      </View>
      <View
        className="absolute flex-row items-center justify-end gap-2"
        style={{ top: top + GAP, left: left + GUTTER, right: right + GUTTER }}
      >
        <View className="max-w-[70%] rounded-full bg-scrim px-4 py-2.5">
          <Text role="heading" variant="label" numberOfLines={1} className="text-white">
            {device?.name ?? t('shell.sections.Cameras')}
          </Text>
        </View>
        <RoundButton icon={mdiClose} label={t('common.close')} onPress={navigation.goBack} />
      </View>
    </View>
  );
}
