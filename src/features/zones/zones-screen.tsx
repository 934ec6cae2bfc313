import { mdiPencilOutline } from '@mdi/js';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { joinFacts } from '@/components/controls/words';
import { CardGrid } from '@/components/devices/card-grid';
import { useAreas } from '@/components/devices/use-areas';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { RoundButton } from '@/components/ui/round-button';
import { Screen } from '@/components/ui/screen';
import { groupBy } from '@/domain/group-by';
import { useAppNavigation } from '@/lib/navigation';

import { AreaCard } from './area-card';

export function ZonesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const areas = useAreas();
  const sections = useMemo(
    () =>
      [...groupBy(areas, ({ floor }) => floor)].map(([floor, items]) => ({
        key: floor?.id ?? 'outdoors',
        title: floor?.name ?? t('devices.zones.outdoors'),
        items,
      })),
    [areas, t],
  );
  const rooms = areas.filter(({ floor }) => floor).length;
  const zones = areas.length - rooms;
  const census = joinFacts([
    rooms > 0 && t('devices.zones.rooms', { count: rooms }),
    zones > 0 && t('devices.zones.zones', { count: zones }),
  ]);
  const draw = (): void => navigation.navigate('Editor', { tool: 'room' });

  return (
    <Screen
      title={t('shell.sections.Zones')}
      subtitle={census || undefined}
      leading="menu"
      actions={
        areas.length > 0 && <RoundButton icon={mdiPencilOutline} label={t('devices.zones.draw')} onPress={draw} />
      }
    >
      <CardGrid
        sections={sections}
        renderCard={(each) => <AreaCard {...each} />}
        empty={
          <EmptyState illustration="plan" title={t('devices.zones.empty')} message={t('devices.zones.emptyHint')}>
            <Button icon={mdiPencilOutline} label={t('devices.zones.draw')} onPress={draw} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
