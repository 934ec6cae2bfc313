import { mdiChevronRight } from '@mdi/js';
import { memo, type ReactElement, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, View } from 'react-native';

import { PlanCanvas } from '@/components/plan/plan-canvas';
import { usePlanCamera } from '@/components/plan/use-plan-camera';
import { useScene } from '@/components/plan/use-scene';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/rows';
import { Touchable } from '@/components/ui/touchable';
import type { Area } from '@/domain/devices/areas';
import { boundsOf } from '@/domain/geometry';
import { frameAround } from '@/domain/plan/scene';
import { groundFloor } from '@/domain/records/home-view';
import { showTab, useAppNavigation } from '@/lib/navigation';
import { useHomeView } from '@/stores/hooks';

/** Keeps a strip of the adjacent areas, and markers on the walls, inside the frame. */
const MARGIN_METERS = 1.2;
/** In points per meter. A larger card shows more of the surroundings, not a larger room. */
const MAX_SCALE = 40;

function AreaCanvas({ area, minSideMeters }: { area: Area; minSideMeters: number }): ReactElement {
  const floorId = useHomeView((view) => ('floorId' in area ? area.floorId : groundFloor(view.floors)?.id));
  const scene = useScene(floorId);
  const bounds = useMemo(() => {
    const { minX, minY, maxX, maxY } = boundsOf(area.polygon);
    const topLeft = { x: minX - MARGIN_METERS, y: minY - MARGIN_METERS };
    const bottomRight = { x: maxX + MARGIN_METERS, y: maxY + MARGIN_METERS };
    return frameAround([topLeft, bottomRight], minSideMeters);
  }, [area.polygon, minSideMeters]);
  const camera = usePlanCamera({ bounds });
  useEffect(() => camera.fit(bounds), [camera, bounds]);
  return <PlanCanvas camera={camera} scene={scene} chosenId={area.id} />;
}

/** The live plan, framed on one room or zone. It fills its parent, and opens the Plan tab on that area. */
export const AreaPlanCard = memo(function AreaPlanCard({ area }: { area: Area }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [shorterSide, setShorterSide] = useState(0);

  // A covered screen measures 0, which must not reset the frame.
  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setShorterSide((previous) => Math.min(layout.width, layout.height) || previous);
  }

  return (
    <Touchable
      label={t('devices.showOnPlan')}
      className="flex-1 overflow-hidden rounded-3xl border border-hairline bg-card"
      onPress={() => showTab(navigation, 'Plan', { areaId: area.id })}
    >
      <View className="pointer-events-none flex-1" onLayout={handleLayout}>
        {shorterSide > 0 && <AreaCanvas area={area} minSideMeters={shorterSide / MAX_SCALE} />}
      </View>
      <Row
        label={t('devices.showOnPlan')}
        trailing={<Icon path={mdiChevronRight} color="quiet" />}
        className="min-h-[52px] border-t border-hairline"
      />
    </Touchable>
  );
});
