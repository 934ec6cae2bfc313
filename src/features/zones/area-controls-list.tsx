import type { Device } from '@domaplan/records';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { QuickControls } from '@/components/devices/quick-controls';
import { Card } from '@/components/ui/card';
import { useBottomClearance } from '@/components/ui/screen';
import { useHasTwoColumns } from '@/lib/layout';

import { AreaStatusCard } from './area-status-card';

/** No live view: an area with several cameras would exceed the free version's single stream. */
function renderControls({ item }: { item: Device }): ReactElement {
  return (
    <Card className="mx-1.5 mb-3 rounded-3xl">
      <QuickControls deviceId={item.id} hasLiveView={false} />
    </Card>
  );
}

/** The controls of every device in an area, for a wide window. */
export function AreaControlsList({ devices }: { devices: readonly Device[] }): ReactElement {
  const paddingBottom = useBottomClearance();
  const columnCount = useHasTwoColumns() && devices.length > 2 ? 2 : 1;
  return (
    <View className={columnCount === 2 ? 'w-[700px] px-2.5' : 'w-[440px] px-2.5'}>
      <FlashList
        key={columnCount}
        masonry
        numColumns={columnCount}
        data={devices}
        renderItem={renderControls}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={
          <View className="px-1.5 pt-1">
            <AreaStatusCard devices={devices} />
          </View>
        }
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom }}
      />
    </View>
  );
}
