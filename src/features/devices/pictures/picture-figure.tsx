import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsWatched } from '@/components/cameras/use-is-watched';
import { useNow } from '@/components/devices/use-now';
import { Text } from '@/components/ui/text';

/** The one figure that a picture carries in its corner. */
export function PictureFigure({ caption, figure }: { caption: string; figure: string }): ReactElement {
  return (
    <View accessible className="absolute top-3 left-3 max-w-[80%] rounded-2xl bg-raised px-3 py-2 shadow-card">
      <Text variant="caption" className="text-[12px] leading-[16px]">
        {caption}
      </Text>
      <Text variant="title" numberOfLines={2} className="tabular-nums">
        {figure}
      </Text>
    </View>
  );
}

/** Only shows the device's own timer; nothing happens here when it runs out. */
export function Countdown({ endsAt }: { endsAt: number }): ReactElement {
  const { t } = useTranslation();
  const now = useNow(useIsWatched() ? 1000 : null);
  const seconds = Math.max(0, Math.round((endsAt - now) / 1000));
  const figure = `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
  return <PictureFigure caption={t('devices.detail.timeLeft')} figure={figure} />;
}
