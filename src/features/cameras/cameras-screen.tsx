import { mdiCctv, mdiPlus } from '@mdi/js';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAddDevice } from '@/components/devices/use-add-device';
import { PremiumOffer } from '@/components/premium/premium-offer';
import { useAllows } from '@/components/premium/use-premium';
import { Button } from '@/components/ui/button';
import { ChoiceSheet } from '@/components/ui/choice-sheet';
import { EmptyState } from '@/components/ui/empty-state';
import { Row, RowGroup } from '@/components/ui/rows';
import { Screen, ScreenScroll } from '@/components/ui/screen';
import { areaOf } from '@/domain/records/home-view';
import { useAppNavigation } from '@/lib/navigation';
import { useHomeView } from '@/stores/hooks';

import { CameraTile } from './camera-tile';
import { useShownCameras } from './use-shown-cameras';

const GRID_PLACES = 4;

export function CamerasScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const addDevice = useAddDevice();
  const view = useHomeView((whole) => whole);
  const cameras = view.devices.filter((device) => device.capabilities.includes('liveView'));
  const { shown, put } = useShownCameras(cameras, useAllows('cameras') ? GRID_PLACES : 1);
  const [switching, setSwitching] = useState<number | null>(null);
  const options = cameras.map((camera) => ({
    value: camera.id,
    label: camera.name,
    detail: areaOf(view, camera)?.name,
    icon: mdiCctv,
    tint: 'tintCamera' as const,
  }));
  const isGrid = shown.length > 1;

  return (
    <Screen
      title={t('shell.sections.Cameras')}
      subtitle={cameras.length > 0 ? t('cameras.count', { count: cameras.length }) : undefined}
      leading="menu"
    >
      <ScreenScroll className={isGrid ? 'max-w-[1100px]' : 'max-w-[800px]'}>
        {cameras.length === 0 ? (
          <EmptyState illustration="cameras" title={t('cameras.empty.title')} message={t('cameras.empty.message')}>
            <Button icon={mdiPlus} label={t('common.addDevice')} onPress={addDevice} />
          </EmptyState>
        ) : (
          <>
            <View className="-m-1 flex-row flex-wrap">
              {shown.map((camera, place) => (
                <View key={camera.id} className={isGrid ? 'w-1/2 p-1' : 'w-full p-1'}>
                  <CameraTile
                    camera={camera}
                    size={isGrid ? 'tile' : 'card'}
                    onSwitch={cameras.length > 1 ? () => setSwitching(place) : undefined}
                  />
                </View>
              ))}
            </View>
            {cameras.length > 1 && <PremiumOffer feature="cameras" />}
            <RowGroup title={t('cameras.all')}>
              {options.map(({ value: deviceId, ...row }) => (
                <Row key={deviceId} {...row} onPress={() => navigation.navigate('DeviceDetail', { deviceId })} />
              ))}
            </RowGroup>
          </>
        )}
      </ScreenScroll>
      <ChoiceSheet
        visible={switching !== null}
        title={t('cameras.choose')}
        options={options}
        value={shown[switching ?? 0]?.id}
        onChoose={(cameraId) => put(cameraId, switching ?? 0)}
        onClose={() => setSwitching(null)}
      />
    </Screen>
  );
}
