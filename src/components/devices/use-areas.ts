import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { type FurnishedArea, furnishedAreas } from '@/domain/devices/areas';
import { i18n } from '@/lib/i18n';
import { useHomeView } from '@/stores/hooks';

import type { Option } from '../ui/segmented';

export function useAreas(): FurnishedArea[] {
  const layout = useHomeView(useShallow(({ floors, rooms, zones, devices }) => ({ floors, rooms, zones, devices })));
  return useMemo(() => furnishedAreas(layout), [layout]);
}

/** The floor's name, or "Outdoors". */
export function storeyName({ floor }: Pick<FurnishedArea, 'floor'>): string {
  return floor?.name ?? i18n.t('devices.zones.outdoors');
}

export function areaOptions(areas: readonly FurnishedArea[]): Option<string>[] {
  return areas.map((each) => ({ value: each.area.id, label: each.area.name, detail: storeyName(each) }));
}
