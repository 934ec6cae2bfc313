import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { useHomeView } from '@/stores/hooks';

import { Button } from '../ui/button';
import { DeviceCard } from './device-card';
import { LightsOffButton } from './lights-off-button';

/** A sheet does not recycle its cards, so a crowd comes a page at a time. */
const PAGE = 12;

type AreaDevicesProps = { deviceIds: readonly string[]; onOpen: (deviceId: string) => void };

/** Some devices as cards in two columns, for a sheet or a panel. */
export function AreaDevices({ deviceIds, onOpen }: AreaDevicesProps): ReactElement {
  const { t } = useTranslation();
  const devices = useHomeView(useShallow((view) => deviceIds.flatMap((id) => view.deviceById.get(id) ?? [])));
  const [shown, setShown] = useState(PAGE);
  return (
    <View className="gap-3">
      <View className="-m-1.5 flex-row flex-wrap">
        {devices.slice(0, shown).map(({ id }) => (
          <View key={id} className="w-1/2 p-1.5">
            <DeviceCard deviceId={id} onPress={onOpen} />
          </View>
        ))}
      </View>
      {devices.length > shown && (
        <Button tone="plain" size="small" label={t('devices.showMore')} onPress={() => setShown(shown * 2)} />
      )}
      <LightsOffButton devices={devices} />
    </View>
  );
}
