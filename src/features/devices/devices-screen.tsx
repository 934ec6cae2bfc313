import type { Device } from '@domaplan/records';
import { mdiClose, mdiMagnify, mdiPlus } from '@mdi/js';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { joinFacts } from '@/components/controls/words';
import { DeviceGrid } from '@/components/devices/device-grid';
import { useAddDevice } from '@/components/devices/use-add-device';
import { useAreas } from '@/components/devices/use-areas';
import { useTally } from '@/components/devices/use-tally';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { RoundButton } from '@/components/ui/round-button';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { useHomeView } from '@/stores/hooks';

import { DeviceFilters } from './device-filters';
import { type DeviceFilter, deviceSections, NO_FILTER } from './device-sections';

function Census({ devices }: { devices: readonly Device[] }): string {
  const { t } = useTranslation();
  return useTally(devices, (tally) => {
    const trouble = (['alarm', 'offline', 'unlinked'] as const).find((fact) => tally[fact].size > 0);
    return joinFacts([
      t('devices.count', { count: devices.length }),
      trouble && t(`devices.tally.${trouble}`, { count: tally[trouble].size }),
    ]);
  });
}

export function DevicesScreen(): ReactElement {
  const { t } = useTranslation();
  const addDevice = useAddDevice();
  const devices = useHomeView((view) => view.devices);
  const areas = useAreas();
  const [isSearching, setSearching] = useState(false);
  const [filter, setFilter] = useState(NO_FILTER);
  const change = (changed: Partial<DeviceFilter>): void => setFilter((current) => ({ ...current, ...changed }));
  const sections = useMemo(
    () => deviceSections({ devices, areas, noAreaTitle: t('devices.noArea') }, filter),
    [devices, areas, filter, t],
  );
  const hasDevices = devices.length > 0;

  const actions = (
    <>
      <RoundButton
        icon={isSearching ? mdiClose : mdiMagnify}
        label={t(isSearching ? 'devices.list.endSearch' : 'common.search')}
        onPress={() => {
          setSearching(!isSearching);
          change({ query: '' });
        }}
      />
      <RoundButton icon={mdiPlus} tone="accent" label={t('common.addDevice')} onPress={addDevice} />
    </>
  );
  const empty = hasDevices ? (
    <EmptyState
      icon={mdiMagnify}
      tint="quiet"
      title={t('devices.list.noMatch')}
      message={t('devices.list.noMatchHint')}
    >
      <Button tone="raised" label={t('devices.list.showAll')} onPress={() => setFilter(NO_FILTER)} />
    </EmptyState>
  ) : (
    <EmptyState illustration="devices" title={t('devices.empty.title')} message={t('devices.empty.message')}>
      <Button icon={mdiPlus} label={t('common.addDevice')} onPress={addDevice} />
    </EmptyState>
  );

  return (
    <Screen
      title={t('shell.sections.Devices')}
      subtitle={hasDevices ? <Census devices={devices} /> : undefined}
      leading="menu"
      actions={hasDevices ? actions : undefined}
    >
      {hasDevices && isSearching && (
        <SearchField
          autoFocus
          label={t('devices.list.search')}
          value={filter.query}
          className="mx-4 mb-2"
          onChangeText={(query) => change({ query })}
        />
      )}
      {hasDevices && <DeviceFilters devices={devices} areas={areas} filter={filter} onChange={change} />}
      <DeviceGrid sections={sections} topic={JSON.stringify(filter)} empty={empty} />
    </Screen>
  );
}
