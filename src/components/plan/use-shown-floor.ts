import type { Floor } from '@domaplan/records';
import { z } from 'zod';

import { groundFloor } from '@/domain/records/home-view';
import { useHomeView } from '@/stores/hooks';

import { useRemembered } from './use-remembered';

const floorId = z.string();

/** The floor that the plan shows, on every screen and after a restart. */
export function useShownFloor(): [Floor | null, (floorId: string) => void] {
  const floors = useHomeView((view) => view.floors);
  const [shownId, show] = useRemembered('floor', floorId);
  return [floors.find(({ id }) => id === shownId) ?? groundFloor(floors), show];
}
