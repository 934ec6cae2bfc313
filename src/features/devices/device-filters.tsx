import { type Device, DEVICE_KINDS } from '@domaplan/records';
import { mdiMenuDown } from '@mdi/js';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { kindOf, kindPluralName } from '@/components/devices/kinds';
import { areaOptions } from '@/components/devices/use-areas';
import { Chip } from '@/components/ui/chip';
import { ChoiceSheet } from '@/components/ui/choice-sheet';
import { Segmented } from '@/components/ui/segmented';
import { areaIdOf, type FurnishedArea } from '@/domain/devices/areas';

import { type DeviceFilter, NO_AREA } from './device-sections';

type DeviceFiltersProps = {
  devices: readonly Device[];
  areas: readonly FurnishedArea[];
  filter: DeviceFilter;
  onChange: (change: Partial<DeviceFilter>) => void;
};

/** Offers only the rooms and kinds that have a device, and the ones that are chosen. */
export function DeviceFilters({ devices, areas, filter, onChange }: DeviceFiltersProps): ReactElement {
  const { t } = useTranslation();
  const [isChoosingArea, setChoosingArea] = useState(false);
  const present = useMemo(() => new Set(devices.map((device) => kindOf(device).kind)), [devices]);
  const kinds = [...DEVICE_KINDS, 'generic' as const].filter((kind) => present.has(kind) || kind === filter.kind);
  const hasStrays = useMemo(() => devices.some((device) => areaIdOf(device) === null), [devices]);
  const places = [
    { value: null, label: t('devices.list.allRooms') },
    ...areaOptions(areas.filter((each) => each.devices.length > 0 || each.area.id === filter.areaId)),
    ...(hasStrays ? [{ value: NO_AREA, label: t('devices.noArea') }] : []),
  ];
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4 pb-2"
      >
        <Chip
          role="button"
          aria-checked={undefined}
          tone="raised"
          selected={filter.areaId !== null}
          label={places.find(({ value }) => value === filter.areaId)?.label ?? t('devices.edit.area')}
          trailingIcon={mdiMenuDown}
          className="max-w-[200px] gap-0.5 pr-2.5"
          onPress={() => setChoosingArea(true)}
        />
        <Segmented
          label={t('devices.edit.kind')}
          options={[
            { value: null, label: t('devices.list.all') },
            ...kinds.map((kind) => ({ value: kind, label: kindPluralName(kind) })),
          ]}
          value={filter.kind}
          onChange={(kind) => onChange({ kind })}
        />
      </ScrollView>
      <ChoiceSheet
        visible={isChoosingArea}
        title={t('devices.edit.area')}
        options={places}
        value={filter.areaId}
        onChoose={(areaId) => onChange({ areaId })}
        onClose={() => setChoosingArea(false)}
      />
    </View>
  );
}
