import type { Scenario } from '@domaplan/records';
import { mdiPlay } from '@mdi/js';

import { fillCarGrid } from '@/domain/widgets/layout';
import { i18n } from '@/lib/i18n';
import type { CarItem, CarView } from '@/services/car-screen';
import type { Home } from '@/stores/home';

import { badgePicture } from '../drawing/pictures';
import { type Tile, tilesOf } from '../widget-content';

export type CarEntry = Tile | Scenario;

export const idOf = (entry: CarEntry): string =>
  'device' in entry ? `device/${entry.device.id}` : `scenario/${entry.id}`;

/** A device with several starred controls takes one place, for the first that a press can work. */
export function carEntries(home: Home, places: number): CarEntry[] {
  const { favorites, scenarios } = home.records.view.getState();
  const deviceIds = [...new Set(favorites.map(({ deviceId }) => deviceId))].slice(0, places);
  const tiles = deviceIds.flatMap((id) => {
    const starred = tilesOf(
      home,
      favorites.filter(({ deviceId }) => deviceId === id),
    );
    return starred.find(({ main }) => main) ?? starred.slice(0, 1);
  });
  return fillCarGrid<CarEntry>(
    tiles,
    scenarios.filter(({ actions }) => actions.length > 0),
    places,
  );
}

/** Whether some of their devices are offline, and none is online. */
export function areOutOfReach({ states }: Home, entries: readonly CarEntry[]): boolean {
  const deviceIds = entries.flatMap((entry) =>
    'device' in entry ? entry.device.id : entry.actions.map(({ deviceId }) => deviceId),
  );
  const statuses = deviceIds.map((id) => states.get(id).status);
  return statuses.includes('offline') && !statuses.includes('online');
}

function itemOf(home: Home, entry: CarEntry): CarItem {
  const id = idOf(entry);
  if ('device' in entry) return { id, name: entry.device.name, status: entry.summary, picture: badgePicture(entry) };
  const isOffline = areOutOfReach(home, [entry]);
  return {
    id,
    name: entry.name,
    status: i18n.t(isOffline ? 'devices.status.offline' : 'widgets.car.scenario'),
    picture: badgePicture({ icon: mdiPlay, tint: 'accent', active: true, status: isOffline ? 'offline' : 'online' }),
  };
}

export function carView(home: Home, entries: readonly CarEntry[] | 'locked'): CarView {
  const title = home.records.view.getState().property?.name ?? 'Domaplan';
  if (entries !== 'locked' && entries.length > 0) return { title, items: entries.map((entry) => itemOf(home, entry)) };
  const state = entries === 'locked' ? 'locked' : 'empty';
  return { title, heading: i18n.t(`widgets.car.${state}.title`), message: i18n.t(`widgets.car.${state}.message`) };
}
