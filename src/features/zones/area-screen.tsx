import { mdiLightbulbGroupOutline, mdiPlus } from '@mdi/js';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { joinFacts } from '@/components/controls/words';
import { DeviceGrid } from '@/components/devices/device-grid';
import { GoneScreen } from '@/components/devices/gone-screen';
import { useAddDevice } from '@/components/devices/use-add-device';
import { storeyName, useAreas } from '@/components/devices/use-areas';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { RoundButton } from '@/components/ui/round-button';
import { Row } from '@/components/ui/rows';
import { Screen, useBottomClearance } from '@/components/ui/screen';
import type { FurnishedArea } from '@/domain/devices/areas';
import { polygonArea } from '@/domain/geometry';
import { useFormat } from '@/lib/format';
import { useIsWide } from '@/lib/layout';
import type { ScreenProps } from '@/lib/navigation';

import { AreaControlsList } from './area-controls-list';
import { AreaPlanCard } from './area-plan-card';
import { AreaStatusCard } from './area-status-card';

const MIN_PLAN_HEIGHT = 240;
/** The height that the stacked layout reserves for the header, the status card and one row of devices. */
const RESERVED_HEIGHT = 500;

function NoDevicesCard(): ReactElement {
  const { t } = useTranslation();
  const addDevice = useAddDevice();
  return (
    <Card className="mx-4 gap-4 rounded-3xl">
      <Row
        icon={mdiLightbulbGroupOutline}
        label={t('devices.zones.noDevices')}
        detail={t('devices.zones.noDevicesHint')}
        className="min-h-0 p-0"
      />
      <Button icon={mdiPlus} label={t('common.addDevice')} onPress={addDevice} />
    </Card>
  );
}

function StackedLayout({ area, devices }: FurnishedArea): ReactElement {
  const planHeight = Math.max(MIN_PLAN_HEIGHT, useWindowDimensions().height - RESERVED_HEIGHT);
  const sections = useMemo(() => [{ key: area.id, items: devices }], [area.id, devices]);
  const header = (
    <View className="px-4 pt-1">
      <View className="mb-3" style={{ height: planHeight }}>
        <AreaPlanCard area={area} />
      </View>
      {devices.length > 0 && <AreaStatusCard devices={devices} />}
    </View>
  );
  return <DeviceGrid sections={sections} header={header} empty={<NoDevicesCard />} />;
}

function WideLayout({ area, devices }: FurnishedArea): ReactElement {
  const paddingBottom = useBottomClearance();
  return (
    <View className="flex-1 flex-row">
      <View className="flex-1 pt-1 pl-4" style={{ paddingBottom }}>
        <AreaPlanCard area={area} />
      </View>
      {devices.length > 0 ? (
        <AreaControlsList devices={devices} />
      ) : (
        <View className="w-[440px] pt-1">
          <NoDevicesCard />
        </View>
      )}
    </View>
  );
}

export function AreaScreen({ route }: ScreenProps<'Area'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const addDevice = useAddDevice();
  const Layout = useIsWide() ? WideLayout : StackedLayout;
  const furnished = useAreas().find(({ area }) => area.id === route.params.areaId);
  if (!furnished) return <GoneScreen list="Zones" />;
  const { area, devices } = furnished;
  const hasDevices = devices.length > 0;
  return (
    <Screen
      title={area.name}
      subtitle={joinFacts([
        storeyName(furnished),
        format.measure(polygonArea(area.polygon), 'm²'),
        hasDevices && t('devices.count', { count: devices.length }),
      ])}
      actions={hasDevices && <RoundButton icon={mdiPlus} label={t('common.addDevice')} onPress={addDevice} />}
    >
      <Layout key={area.id} {...furnished} />
    </Screen>
  );
}
