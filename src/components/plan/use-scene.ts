import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { type PlanScene, sceneOf } from '@/domain/plan/scene';
import { useHomeView } from '@/stores/hooks';

/** One floor of the home in context. It keeps its identity until something that is drawn changes. */
export function useScene(floorId: string | null | undefined): PlanScene {
  const source = useHomeView(
    useShallow(({ property, floors, rooms, zones, features, devices }) => ({
      property,
      floors,
      rooms,
      zones,
      features,
      devices,
    })),
  );
  return useMemo(() => sceneOf(source, floorId), [source, floorId]);
}
