import type { Device } from '@domaplan/records';

import { areaOf, groundFloor, type HomeView } from '@/domain/records/home-view';
import { foldText, searchFor } from '@/domain/text';

import type { Area } from './scene';

/** `whereabouts` names the room and the floor, as far as they tell things apart. */
export type Finding = { item: Device | Area; whereabouts: string[] };

/** The floor on which a device, room or zone is seen. */
export function floorIdOf(view: Pick<HomeView, 'floors'>, item: Device | Area): string | null {
  return 'floorId' in item ? item.floorId : (groundFloor(view.floors)?.id ?? null);
}

/** Whatever holds every word, in its name or else in its room's or its kind's. Names that start so come first. */
export function searchPlan(view: HomeView, query: string, kindName: (kind: string) => string): Finding[] {
  const matches = searchFor(query);
  const start = foldText(query).trim();
  const floorNames = new Map(view.floors.length > 1 ? view.floors.map(({ id, name }) => [id, name]) : []);
  return [...view.rooms, ...view.zones, ...(start === '' ? [] : view.devices)]
    .flatMap((item) => {
      const areaName = 'kind' in item ? areaOf(view, item)?.name : undefined;
      if (!matches(`${item.name} ${areaName ?? ''} ${'kind' in item ? kindName(item.kind) : ''}`)) return [];
      const floorName = 'floorId' in item ? floorNames.get(item.floorId ?? '') : undefined;
      const name = foldText(item.name);
      const rank = name.startsWith(start) ? 0 : matches(name) ? 1 : 2;
      return { item, whereabouts: [areaName, floorName].filter((each) => each !== undefined), order: `${rank}${name}` };
    })
    .sort((a, b) => Number(a.order > b.order) - Number(a.order < b.order));
}
