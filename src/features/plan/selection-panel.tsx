import { mdiClose, mdiGestureTap } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { AreaDevices } from '@/components/devices/area-devices';
import { QuickControls } from '@/components/devices/quick-controls';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { RoundButton } from '@/components/ui/round-button';
import { useBottomClearance } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useHomeView } from '@/stores/hooks';

import { GroupControls } from './group-controls';
import { areaAround, devicesOf } from './selection';
import type { PlanBrowser } from './use-plan-browser';

type DeviceAndNeighboursProps = { deviceId: string; onOpen: (deviceId: string) => void };

function DeviceAndNeighbours({ deviceId, onOpen }: DeviceAndNeighboursProps): ReactElement {
  const { t } = useTranslation();
  const area = useHomeView((view) => areaAround(view, { type: 'device', id: deviceId }));
  const neighbourIds = useHomeView(
    useShallow((view) =>
      (area ? devicesOf(view, { type: 'area', id: area.id }) : []).map(({ id }) => id).filter((id) => id !== deviceId),
    ),
  );
  return (
    <>
      <Card className="rounded-3xl p-5">
        <QuickControls deviceId={deviceId} />
      </Card>
      {area && neighbourIds.length > 0 && (
        <>
          <Text role="heading" variant="heading" className="mt-2">
            {t('plan.alsoIn', { area: area.name })}
          </Text>
          <AreaDevices deviceIds={neighbourIds} onOpen={onOpen} />
        </>
      )}
    </>
  );
}

function FloorOverview({ plan }: { plan: PlanBrowser }): ReactElement {
  const { t } = useTranslation();
  const devices = plan.scene.devices.filter(({ kind }) => kind === (plan.onlyKind ?? kind));
  return (
    <>
      <Card className="flex-row items-center gap-3">
        <Icon path={mdiGestureTap} color="green" />
        <Text variant="caption" className="flex-1">
          {t('plan.panelHint')}
        </Text>
      </Card>
      <AreaDevices deviceIds={devices.map(({ id }) => id)} onOpen={plan.openDevice} />
    </>
  );
}

/** In a wide window, the controls sit beside the plan: of what is picked, or else of the whole floor. */
export function SelectionPanel({ plan, top = 0 }: { plan: PlanBrowser; top?: number }): ReactElement {
  const { t } = useTranslation();
  const { selection, select, openDevice } = plan;
  const paddingBottom = useBottomClearance();
  return (
    <View role="complementary" aria-label={t('plan.controls')} className="w-[372px]">
      <ScrollView key={selection?.id} showsVerticalScrollIndicator={false}>
        <View className="gap-3 pr-4 pl-3" style={{ paddingTop: top + 3, paddingBottom }}>
          {!selection && <FloorOverview plan={plan} />}
          {selection?.type === 'device' && <DeviceAndNeighbours deviceId={selection.id} onOpen={openDevice} />}
          {selection && selection.type !== 'device' && (
            <GroupControls
              selection={selection}
              onOpen={openDevice}
              closeButton={<RoundButton icon={mdiClose} label={t('common.close')} onPress={() => select(null)} />}
            />
          )}
        </View>
      </ScrollView>
    </View>
  );
}
