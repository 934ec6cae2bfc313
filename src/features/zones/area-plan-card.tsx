import { mdiChevronRight } from '@mdi/js';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PlanPreview } from '@/components/plan/plan-preview';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/rows';
import { Touchable } from '@/components/ui/touchable';
import type { Area } from '@/domain/devices/areas';
import { showTab, useAppNavigation } from '@/lib/navigation';

/** The live plan, framed on one room or zone. It fills its parent, and opens the Plan tab on that area. */
export const AreaPlanCard = memo(function AreaPlanCard({ area }: { area: Area }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Touchable
      label={t('devices.showOnPlan')}
      className="flex-1 overflow-hidden rounded-3xl border border-hairline bg-card"
      onPress={() => showTab(navigation, 'Plan', { areaId: area.id })}
    >
      <View className="pointer-events-none flex-1">
        <PlanPreview focusId={area.id} />
      </View>
      <Row
        label={t('devices.showOnPlan')}
        trailing={<Icon path={mdiChevronRight} color="quiet" />}
        className="min-h-[52px] border-t border-hairline"
      />
    </Touchable>
  );
});
