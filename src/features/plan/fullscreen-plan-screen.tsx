import { mdiArrowCollapse } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RoundButton } from '@/components/ui/round-button';
import { useBottomClearance } from '@/components/ui/screen';
import { Sky } from '@/components/ui/sky';
import { GUTTER, useIsWide } from '@/lib/layout';
import { useAppNavigation } from '@/lib/navigation';

import { AlarmBanner } from './alarm-banner';
import { InteractivePlan } from './interactive-plan';
import { PlanTools, TOOLS_HEIGHT } from './plan-tools';
import { SelectionPanel } from './selection-panel';
import { SelectionSheet } from './selection-sheet';
import { usePlanBrowser } from './use-plan-browser';
import { useWakefulScreen } from './use-wakeful-screen';

/** The plan and nothing else, for a close look or for a tablet on the wall. */
export function FullscreenPlanScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  const { top, left, right } = useSafeAreaInsets();
  const plan = usePlanBrowser({ top, bottom: useBottomClearance() + TOOLS_HEIGHT }, 'property');
  useWakefulScreen();
  return (
    <View className="flex-1 flex-row" style={{ paddingLeft: left, paddingRight: right }}>
      <Sky />
      <View className="flex-1">
        <AlarmBanner plan={plan} top={top + GUTTER} />
        <View className="flex-1">
          <InteractivePlan fullscreen plan={plan} />
          <PlanTools plan={plan}>
            <RoundButton icon={mdiArrowCollapse} label={t('plan.leaveFullscreen')} onPress={navigation.goBack} />
          </PlanTools>
        </View>
      </View>
      {isWide ? <SelectionPanel plan={plan} top={top + GUTTER} /> : <SelectionSheet plan={plan} />}
    </View>
  );
}
