import type { Device } from '@domaplan/records';
import { mdiCheckBold } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { kindOf } from '@/components/devices/kinds';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Disc, HaloDisc } from '@/components/ui/disc';
import { Notice } from '@/components/ui/notice';
import { ScreenScroll } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { groupBy } from '@/domain/group-by';
import { areaOf } from '@/domain/records/home-view';
import { showTab, useAppNavigation } from '@/lib/navigation';
import { useHomeView } from '@/stores/hooks';

import { StepScreen } from '../flow/step-screen';
import type { StepProps } from '../flow/steps';

const MOST_DISCS = 4;

function AreaTile({ name, devices }: { name: string; devices: readonly Device[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card accessible className="grow basis-[150px] gap-0.5 p-3.5">
      <View className="mb-2 flex-row">
        {devices.slice(0, MOST_DISCS).map((device) => (
          <View key={device.id} className="-mr-2 rounded-full bg-raised p-0.5">
            <Disc {...kindOf(device)} size={32} />
          </View>
        ))}
      </View>
      <Text variant="label" numberOfLines={2}>
        {name}
      </Text>
      <Text variant="caption">{t('pairing.deviceCount', { count: devices.length })}</Text>
    </Card>
  );
}

/** Where the devices that were added together have gone. */
export function PlacedStep({ deviceIds }: StepProps<'placed'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const view = useHomeView((whole) => whole);
  const devices = deviceIds.flatMap((id) => view.deviceById.get(id) ?? []);
  const byArea = groupBy(devices, (device) => areaOf(view, device));
  const inTray = byArea.get(null)?.length ?? 0;
  const showPlan = (): void => showTab(navigation, 'Plan');

  return (
    <StepScreen
      title={t('pairing.placed.title', { count: devices.length })}
      subtitle={inTray < devices.length ? t('pairing.placed.inRooms', { count: devices.length - inTray }) : undefined}
      leading="close"
      onLeave={showPlan}
      footer={
        <>
          {inTray > 0 && (
            <Button
              label={t('pairing.placed.placeRest', { count: inTray })}
              onPress={() => navigation.replace('Editor', { tool: 'device' })}
            />
          )}
          <Button tone={inTray > 0 ? 'sunken' : 'accent'} label={t('pairing.placed.show')} onPress={showPlan} />
        </>
      }
    >
      <ScreenScroll className="gap-3">
        <HaloDisc icon={mdiCheckBold} tint="accent" />
        {inTray > 0 && <Notice message={t('pairing.placed.inTray', { count: inTray })} />}
        <View className="flex-row flex-wrap gap-3">
          {[...byArea]
            .sort(([a], [b]) => Number(!b) - Number(!a))
            .map(([area, members]) => (
              <AreaTile key={area?.id ?? ''} name={area?.name ?? t('pairing.placed.tray')} devices={members} />
            ))}
        </View>
      </ScreenScroll>
    </StepScreen>
  );
}
