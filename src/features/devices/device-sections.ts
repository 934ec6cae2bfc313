import type { Device } from '@domaplan/records';

import type { CardSection } from '@/components/devices/card-grid';
import { kindOf, typeName } from '@/components/devices/kinds';
import { storeyName } from '@/components/devices/use-areas';
import { areaIdOf, type FurnishedArea } from '@/domain/devices/areas';
import { searchFor } from '@/domain/text';

export const NO_AREA = 'none';

export type DeviceFilter = {
  kind: string | null;
  /** A room, a zone or `NO_AREA`. */
  areaId: string | null;
  query: string;
};

export const NO_FILTER: DeviceFilter = { kind: null, areaId: null, query: '' };

type Listed = { devices: readonly Device[]; areas: readonly FurnishedArea[]; noAreaTitle: string };

/** The devices that pass the filter, by room. A search looks at name, room and kind. */
export function deviceSections(
  { devices, areas, noAreaTitle }: Listed,
  { kind, areaId, query }: DeviceFilter,
): CardSection<Device>[] {
  const matches = searchFor(query);
  const sections = [
    ...areas.map((each) => ({ key: each.area.id, title: each.area.name, note: storeyName(each), items: each.devices })),
    { key: NO_AREA, title: noAreaTitle, items: devices.filter((device) => areaIdOf(device) === null) },
  ];
  return sections
    .filter(({ key }) => areaId === null || key === areaId)
    .map((section) => ({
      ...section,
      items: section.items.filter(
        (device) =>
          (kind === null || kindOf(device).kind === kind) &&
          (query === '' || matches(`${device.name} ${section.title} ${typeName(device)}`)),
      ),
    }));
}
