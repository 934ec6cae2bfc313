import { mdiFitToScreenOutline, mdiHomeOutline, mdiImageFilterCenterFocus } from '@mdi/js';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FloorSelector } from '@/components/plan/floor-selector';
import { RoundButton } from '@/components/ui/round-button';
import { useBottomClearance } from '@/components/ui/screen';
import { GAP, GUTTER } from '@/lib/layout';
import { useHomeView } from '@/stores/hooks';

import { KindFilter } from './kind-filter';
import type { PlanBrowser } from './use-plan-browser';

export const TOOLS_HEIGHT = 46;

const VIEW_ICONS = { house: mdiHomeOutline, property: mdiFitToScreenOutline, fit: mdiImageFilterCenterFocus };

type PlanToolsProps = {
  plan: PlanBrowser;
  /** Floats above the row of tools. */
  above?: ReactNode;
  /** The last button of the row. */
  children: ReactNode;
};

/** The row that floats at the foot of the plan, in reach of a thumb. */
export function PlanTools({ plan, above, children }: PlanToolsProps): ReactElement {
  const { t } = useTranslation();
  const bottom = useBottomClearance();
  const floors = useHomeView((view) => view.floors);
  const alarms = plan.alarmed.flatMap(({ floorId }) => floorId ?? []);
  const next = plan.other ?? 'fit';
  return (
    <View style={[styles.foot, { bottom }]}>
      {above}
      <View style={styles.row}>
        <View style={styles.floors}>
          <FloorSelector floors={floors} value={plan.floor?.id} onChange={plan.showFloor} alarms={alarms} />
        </View>
        <KindFilter value={plan.onlyKind} onChange={plan.showOnly} />
        <RoundButton icon={VIEW_ICONS[next]} label={t(`plan.show.${next}`)} onPress={plan.showOther} />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  foot: { position: 'absolute', left: GUTTER, right: GUTTER, gap: GAP, pointerEvents: 'box-none' },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: TOOLS_HEIGHT, pointerEvents: 'box-none' },
  floors: { flex: 1, flexDirection: 'row', pointerEvents: 'box-none' },
});
