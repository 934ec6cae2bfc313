import type { Device } from '@domaplan/records';
import { mdiMapMarkerPlusOutline } from '@mdi/js';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PlanPreview } from '@/components/plan/plan-preview';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/rows';
import { useIsTablet } from '@/lib/layout';
import { showTab, useAppNavigation } from '@/lib/navigation';

export const PlaceCard = memo(function PlaceCard({ device }: { device: Device }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isTablet = useIsTablet();
  const deviceId = device.id;
  return (
    <Card className="overflow-hidden p-0">
      {device.position ? (
        <>
          <View className={isTablet ? 'h-64' : 'h-44'}>
            <PlanPreview focusId={deviceId} />
          </View>
          <Row
            label={t('devices.showOnPlan')}
            className="min-h-[52px] border-t border-hairline"
            onPress={() => showTab(navigation, 'Plan', { deviceId })}
          />
        </>
      ) : (
        <Row
          icon={mdiMapMarkerPlusOutline}
          label={t('devices.edit.place')}
          onPress={() => navigation.navigate('PlaceDevice', { deviceId })}
        />
      )}
    </Card>
  );
});
