import { mdiArrowExpand, mdiMagnify, mdiPencilOutline } from '@mdi/js';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FavoritesStrip } from '@/components/devices/favorites-strip';
import { HomeSummary } from '@/components/devices/home-summary';
import { RoundButton } from '@/components/ui/round-button';
import { Screen, useBottomClearance } from '@/components/ui/screen';
import { GAP, useIsWide } from '@/lib/layout';
import { type TabRoutes, useAppNavigation } from '@/lib/navigation';
import { useHomeView } from '@/stores/hooks';

import { AlarmBanner } from './alarm-banner';
import { InteractivePlan } from './interactive-plan';
import { NextStep, useNextStep } from './next-step';
import { PlanTools, TOOLS_HEIGHT } from './plan-tools';
import { SearchSheet } from './search-sheet';
import { SelectionPanel } from './selection-panel';
import { SelectionSheet } from './selection-sheet';
import { usePlanBrowser } from './use-plan-browser';

export function PlanScreen({ route, navigation: tab }: BottomTabScreenProps<TabRoutes, 'Plan'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const name = useHomeView((view) => view.property?.name ?? '');
  const hasDevices = useHomeView((view) => view.devices.length > 0);
  const isWide = useIsWide();
  const step = useNextStep();
  const [stepHeight, setStepHeight] = useState(0);
  const [isSearching, setSearching] = useState(false);
  const plan = usePlanBrowser({ bottom: useBottomClearance() + TOOLS_HEIGHT + (step ? stepHeight + GAP : 0) });
  const floorId = plan.floor?.id;

  const { find } = plan;
  const { deviceId, areaId } = route.params ?? {};
  useEffect(() => {
    const id = deviceId ?? areaId;
    if (id === undefined) return;
    find({ type: id === deviceId ? 'device' : 'area', id }, false);
    tab.setParams({ deviceId: undefined, areaId: undefined });
  }, [deviceId, areaId, find, tab]);

  return (
    <Screen
      // The rail of a wide window already names the home and sums it up.
      title={isWide ? (plan.floor?.name ?? name) : name}
      subtitle={isWide ? undefined : <HomeSummary namesAlarm={false} />}
      leading="menu"
      actions={
        <>
          <RoundButton icon={mdiMagnify} label={t('common.search')} onPress={() => setSearching(true)} />
          <RoundButton
            icon={mdiPencilOutline}
            label={t('plan.edit')}
            onPress={() => navigation.navigate('Editor', { floorId })}
          />
        </>
      }
    >
      <View className="flex-1 flex-row">
        <View className="flex-1">
          <AlarmBanner plan={plan} />
          <FavoritesStrip onOpen={plan.openDevice} />
          <View className="flex-1">
            <InteractivePlan plan={plan} />
            <PlanTools
              plan={plan}
              above={
                step && (
                  <NextStep
                    step={step}
                    floorId={floorId}
                    onLayout={({ nativeEvent }) => setStepHeight(nativeEvent.layout.height || stepHeight)}
                  />
                )
              }
            >
              <RoundButton
                icon={mdiArrowExpand}
                label={t('plan.fullscreen')}
                onPress={() => navigation.navigate('FullscreenPlan')}
              />
            </PlanTools>
          </View>
        </View>
        {isWide && hasDevices ? <SelectionPanel plan={plan} /> : <SelectionSheet plan={plan} />}
      </View>
      <SearchSheet visible={isSearching} onClose={() => setSearching(false)} onFind={(found) => find(found, true)} />
    </Screen>
  );
}
