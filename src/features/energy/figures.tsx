import type { Device } from '@domaplan/records';
import { mdiArrowCollapseUp, mdiChartBar, mdiTrendingDown, mdiTrendingNeutral, mdiTrendingUp } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { describeValue } from '@/components/controls/words';
import { FigureCard } from '@/components/ui/card';
import { Row, RowGroup } from '@/components/ui/rows';
import { isPartialSoFar } from '@/domain/energy/summary';
import { useFormat } from '@/lib/format';
import { useLiveDevice } from '@/stores/hooks';

import type { EnergyView } from './use-energy-view';
import { dayName, kilowattHours, NO_FIGURE } from './words';

function PowerCard({ monitor }: { monitor: Device }): ReactElement {
  const { t } = useTranslation();
  const { status, values } = useLiveDevice(monitor.id);
  const caption = t('energy.rightNow');
  if (status === 'offline') {
    return (
      <FigureCard caption={caption} figure={t('devices.status.offline')} className="border-dashed border-dashed" />
    );
  }
  if (values.powerW === undefined) return <FigureCard caption={caption} figure={NO_FIGURE} />;
  const power = describeValue(monitor, 'powerW', Math.abs(values.powerW));
  if (values.powerW >= 0) return <FigureCard caption={caption} figure={power} />;
  return <FigureCard caption={caption} figure={t('devices.status.exporting', { power })} />;
}

export function LiveFigures({
  monitor,
  view: { todaySoFar, now },
}: {
  monitor: Device;
  view: EnergyView;
}): ReactElement {
  const { t } = useTranslation();
  const caption = t(todaySoFar && isPartialSoFar(todaySoFar, now) ? 'energy.partOfToday' : 'energy.today');
  return (
    <View className="flex-row flex-wrap gap-3">
      <PowerCard monitor={monitor} />
      <FigureCard caption={caption} figure={kilowattHours(todaySoFar?.kWh)} className="basis-auto" />
    </View>
  );
}

export function PeriodFigures({ view: { summary, trend, period } }: { view: EnergyView }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { average, highest } = summary;
  if (average === null || highest === null) return null;
  return (
    <RowGroup>
      <Row icon={mdiChartBar} label={t('energy.average')} value={kilowattHours(average)} />
      <Row
        icon={mdiArrowCollapseUp}
        tint="tintEnergy"
        label={t('energy.highest')}
        detail={dayName(highest.day, { weekday: 'long', day: 'numeric', month: 'short' })}
        value={kilowattHours(highest.kWh)}
      />
      {trend !== null && (
        <Row
          icon={[mdiTrendingDown, mdiTrendingNeutral, mdiTrendingUp][Math.sign(trend) + 1]}
          tint={trend > 0 ? 'tintThermostat' : 'tintSensor'}
          label={t(`energy.${period.kind}.trend`)}
          detail={t('energy.byAverage')}
          value={`${['−', '', '+'][Math.sign(trend) + 1]}${format.percent(Math.abs(trend))}`}
        />
      )}
    </RowGroup>
  );
}
