import { mdiPencilOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { DeviceControls } from '@/components/controls/device-controls';
import { DeviceHeading } from '@/components/devices/device-heading';
import { DeviceWhereabouts } from '@/components/devices/device-whereabouts';
import { EnergyLink } from '@/components/devices/energy-link';
import { GoneScreen } from '@/components/devices/gone-screen';
import { typeName } from '@/components/devices/kinds';
import { ReachNotice } from '@/components/devices/reach-notice';
import { knownReadings } from '@/components/devices/readings';
import { StarButton } from '@/components/devices/star-button';
import { type Described, useDescribed } from '@/components/devices/use-described';
import { Card, FigureCard } from '@/components/ui/card';
import { Row, RowGroup } from '@/components/ui/rows';
import { Screen, ScreenScroll } from '@/components/ui/screen';
import type { ScreenProps } from '@/lib/navigation';

import { DeleteRow } from './delete-row';
import { DetailLead, hasDial, leadReading } from './detail-lead';
import { FavoriteControls } from './favorite-controls';
import { PlaceCard } from './place-card';

const TWO_COLUMNS_FROM = 720;

function StatusAndControls(described: Described): ReactElement {
  const { device, live } = described;
  const shownAbove = leadReading(described)?.name;
  const readings = knownReadings(device, live.values).filter(({ name }) => name !== shownAbove);
  return (
    <>
      <Card className="gap-4">
        <DeviceHeading described={described} title={typeName(device)} />
        <ReachNotice deviceId={device.id} status={live.status} />
        <DeviceControls device={device} live={live} except={hasDial(device) ? 'targetTemperature' : undefined} />
        <EnergyLink {...described} />
      </Card>
      {live.status === 'online' && readings.length > 0 && (
        <View className="flex-row flex-wrap gap-3">
          {readings.map(({ name, ...reading }) => (
            <FigureCard key={name} {...reading} className="flex-auto" />
          ))}
        </View>
      )}
    </>
  );
}

export function DeviceDetailScreen({ route, navigation }: ScreenProps<'DeviceDetail'>): ReactElement {
  const { t } = useTranslation();
  const { deviceId } = route.params;
  const described = useDescribed(deviceId);
  const { width, height } = useWindowDimensions();
  const hasTwoColumns = width >= TWO_COLUMNS_FROM && width > height;
  if (!described) return <GoneScreen list="Devices" />;
  const { device } = described;
  const column = hasTwoColumns ? 'flex-1 gap-3' : 'gap-3';
  return (
    <Screen
      title={device.name}
      subtitle={<DeviceWhereabouts device={device} />}
      actions={<StarButton device={device} tone="raised" />}
    >
      <ScreenScroll key={deviceId} className={hasTwoColumns ? 'max-w-[1200px] flex-row items-start gap-4' : 'gap-3'}>
        <View className={column}>
          <DetailLead {...described} />
          {hasTwoColumns && <PlaceCard device={device} />}
        </View>
        <View className={column}>
          <StatusAndControls {...described} />
          {!hasTwoColumns && <PlaceCard device={device} />}
          <FavoriteControls device={device} />
          <RowGroup>
            <Row
              icon={mdiPencilOutline}
              label={t('devices.edit.title')}
              onPress={() => navigation.navigate('DeviceEdit', { deviceId })}
            />
            <DeleteRow device={device} />
          </RowGroup>
        </View>
      </ScreenScroll>
    </Screen>
  );
}
