import type { Device } from '@domaplan/records';
import { mdiPlus, mdiSwapHorizontal } from '@mdi/js';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { kindOf, typeName } from '@/components/devices/kinds';
import { useAddDevice } from '@/components/devices/use-add-device';
import { Button } from '@/components/ui/button';
import { ChoiceSheet } from '@/components/ui/choice-sheet';
import { EmptyState } from '@/components/ui/empty-state';
import { RoundButton } from '@/components/ui/round-button';
import { Screen, ScreenScroll } from '@/components/ui/screen';
import { monitorsOf } from '@/domain/energy/monitors';
import type { TabRoutes } from '@/lib/navigation';
import { useHomeView } from '@/stores/hooks';

import { Consumers } from './consumers';
import { LiveFigures, PeriodFigures } from './figures';
import { HistoryCard } from './history-card';
import { MonitorNotice } from './monitor-notice';
import { useEnergyView } from './use-energy-view';

/** From this window width, the figures stand beside the chart and the rail. */
const TWO_COLUMNS_FROM = 1080;
/** What the header, the cards and the bars' labels take of the window's height. */
const AROUND_CHART = { stacked: 590, beside: 330 };

function Readings({ monitor }: { monitor: Device }): ReactElement {
  const { width, height } = useWindowDimensions();
  const view = useEnergyView(monitor.id);
  const isBeside = width >= TWO_COLUMNS_FROM;
  const chartHeight = Math.min(
    isBeside ? 640 : 360,
    Math.max(190, height - AROUND_CHART[isBeside ? 'beside' : 'stacked']),
  );
  const history = <HistoryCard view={view} chartHeight={chartHeight} />;
  return (
    <ScreenScroll className="max-w-[1280px] flex-row gap-3">
      {isBeside && <View className="flex-1">{history}</View>}
      <View className={isBeside ? 'w-[340px] gap-5' : 'flex-1 gap-5'}>
        <View className="gap-3">
          <LiveFigures monitor={monitor} view={view} />
          <MonitorNotice deviceId={monitor.id} error={view.error} />
          {!isBeside && history}
          <PeriodFigures view={view} />
        </View>
        <Consumers />
      </View>
    </ScreenScroll>
  );
}

export function EnergyScreen({ route, navigation }: BottomTabScreenProps<TabRoutes, 'Energy'>): ReactElement {
  const { t } = useTranslation();
  const addDevice = useAddDevice();
  const devices = useHomeView((view) => view.devices);
  const monitors = useMemo(() => monitorsOf(devices), [devices]);
  const monitor = monitors.find(({ id }) => id === route.params?.deviceId) ?? monitors[0];
  const [isChoosing, setIsChoosing] = useState(false);

  return (
    <Screen
      title={t('shell.sections.Energy')}
      subtitle={monitor?.name}
      leading="menu"
      actions={
        monitors.length > 1 ? (
          <RoundButton icon={mdiSwapHorizontal} label={t('energy.chooseMonitor')} onPress={() => setIsChoosing(true)} />
        ) : undefined
      }
    >
      {monitor ? (
        <Readings monitor={monitor} />
      ) : (
        <ScreenScroll>
          <EmptyState illustration="energy" title={t('energy.empty.title')} message={t('energy.empty.message')}>
            <Button icon={mdiPlus} label={t('common.addDevice')} onPress={addDevice} />
          </EmptyState>
        </ScreenScroll>
      )}
      <ChoiceSheet
        visible={isChoosing}
        title={t('energy.chooseMonitor')}
        options={monitors.map((each) => ({
          value: each.id,
          label: each.name,
          detail: typeName(each),
          icon: kindOf(each).icon,
        }))}
        value={monitor?.id}
        onChoose={(deviceId) => navigation.setParams({ deviceId })}
        onClose={() => setIsChoosing(false)}
      />
    </Screen>
  );
}
