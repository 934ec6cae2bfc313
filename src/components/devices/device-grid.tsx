import type { Device } from '@domaplan/records';
import { type ComponentProps, type ReactElement, useCallback } from 'react';

import { useAppNavigation } from '@/lib/navigation';

import { CardGrid } from './card-grid';
import { DeviceCard } from './device-card';

/** Device cards that open their detail. */
export function DeviceGrid(props: Omit<ComponentProps<typeof CardGrid<Device>>, 'renderCard'>): ReactElement {
  const navigation = useAppNavigation();
  const open = useCallback((deviceId: string) => navigation.navigate('DeviceDetail', { deviceId }), [navigation]);
  return <CardGrid {...props} renderCard={({ id }) => <DeviceCard deviceId={id} onPress={open} />} />;
}
