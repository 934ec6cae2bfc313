import { mdiFloorPlan, mdiLightbulbGroupOutline, mdiPlus } from '@mdi/js';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { joinFacts } from '@/components/controls/words';
import { DeviceGrid } from '@/components/devices/device-grid';
import { GoneScreen } from '@/components/devices/gone-screen';
import { LightsOffButton } from '@/components/devices/lights-off-button';
import { useAddDevice } from '@/components/devices/use-add-device';
import { storeyName, useAreas } from '@/components/devices/use-areas';
import { useSummary } from '@/components/devices/use-tally';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { RoundButton } from '@/components/ui/round-button';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import type { FurnishedArea } from '@/domain/devices/areas';
import { polygonArea } from '@/domain/geometry';
import { useFormat } from '@/lib/format';
import { type ScreenProps, showTab } from '@/lib/navigation';

import { AreaShape } from './area-shape';
import { useClimate } from './use-climate';

const FRAME = { width: 296, height: 190, markerRadius: 16 };

function Overview({ area, devices }: FurnishedArea): ReactElement {
  const summary = useSummary(devices);
  const climate = useClimate(devices);
  return (
    <Card className="mx-4 mt-1 mb-3 gap-3 rounded-3xl pt-2">
      <AreaShape area={area} devices={devices} frame={FRAME} />
      {devices.length > 0 && (
        <Text variant="label" className="-mt-2 text-center">
          {joinFacts([summary, climate])}
        </Text>
      )}
      <LightsOffButton devices={devices} className="w-full max-w-[360px] self-center" />
    </Card>
  );
}

export function AreaScreen({ route, navigation }: ScreenProps<'Area'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const addDevice = useAddDevice();
  const { areaId } = route.params;
  const furnished = useAreas().find(({ area }) => area.id === areaId);
  const sections = useMemo(() => [{ key: areaId, items: furnished?.devices ?? [] }], [areaId, furnished]);
  if (!furnished) return <GoneScreen list="Zones" />;
  const { area, devices } = furnished;
  return (
    <Screen
      title={area.name}
      subtitle={joinFacts([
        storeyName(furnished),
        format.measure(polygonArea(area.polygon), 'm²'),
        devices.length > 0 && t('devices.count', { count: devices.length }),
      ])}
      actions={
        <RoundButton
          icon={mdiFloorPlan}
          label={t('devices.showOnPlan')}
          onPress={() => showTab(navigation, 'Plan', { areaId })}
        />
      }
    >
      <DeviceGrid
        sections={sections}
        header={<Overview {...furnished} />}
        empty={
          <EmptyState
            icon={mdiLightbulbGroupOutline}
            title={t('devices.zones.noDevices')}
            message={t('devices.zones.noDevicesHint')}
          >
            <Button icon={mdiPlus} label={t('common.addDevice')} onPress={addDevice} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
