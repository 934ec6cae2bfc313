import type { Device } from '@domaplan/records';
import { mdiArrowCollapseUp, mdiChartBar, mdiTrendingDown, mdiTrendingNeutral, mdiTrendingUp } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { describeValue } from '@/components/controls/words';
import { FigureCard } from '@/components/ui/card';
import { Row, RowGroup } from '@/components/ui/rows';
import { Text } from '@/components/ui/text';
import { isPartialSoFar } from '@/domain/energy/summary';
import { useFormat } from '@/lib/format';
import { useLiveDevice } from '@/stores/hooks';

import type { EnergyView } from './use-energy-view';
import { dayName, kilowattHours, NO_FIGURE } from './words';

/** Two share a row, and a long figure takes one of its own. */
const HALF_OR_WHOLE = 'min-w-[46%] flex-auto';

function PowerCard({ monitor }: { monitor: Device }): ReactElement | null {
  const { t } = useTranslation();
  const { status, values } = useLiveDevice(monitor.id);
  if (!monitor.capabilities.includes('powerW')) return null;
  const watts = status === 'online' ? values.powerW : undefined;
  const absent = status === 'offline' ? t('devices.status.offline') : NO_FIGURE;
  return (
    <FigureCard
      caption={t(Number(watts) < 0 ? 'energy.exporting' : 'energy.rightNow')}
      figure={watts === undefined ? absent : describeValue(monitor, 'powerW', Math.abs(watts))}
      className={HALF_OR_WHOLE}
    />
  );
}

export function LiveFigures({ monitor, view }: { monitor: Device; view: EnergyView }): ReactElement {
  const { t } = useTranslation();
  const { todaySoFar, now } = view;
  const caption = t(todaySoFar && isPartialSoFar(todaySoFar, now) ? 'energy.partOfToday' : 'energy.today');
  return (
    <View className="flex-row flex-wrap gap-3">
      <PowerCard monitor={monitor} />
      <FigureCard caption={caption} figure={kilowattHours(todaySoFar?.kWh)} className={HALF_OR_WHOLE} />
    </View>
  );
}

function Figure({ children }: { children: string }): ReactElement {
  return (
    <Text variant="label" className="tabular-nums">
      {children}
    </Text>
  );
}

export function PeriodFigures({ view: { summary, trend, period } }: { view: EnergyView }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { average, highest } = summary;
  if (average === null || highest === null) return null;
  return (
    <RowGroup>
      <Row icon={mdiChartBar} label={t('energy.average')} trailing={<Figure>{kilowattHours(average)}</Figure>} />
      <Row
        icon={mdiArrowCollapseUp}
        tint="tintEnergy"
        label={t('energy.highest')}
        detail={dayName(highest.day, { weekday: 'long', day: 'numeric', month: 'short' })}
        trailing={<Figure>{kilowattHours(highest.kWh)}</Figure>}
      />
      {trend !== null && (
        <Row
          icon={[mdiTrendingDown, mdiTrendingNeutral, mdiTrendingUp][Math.sign(trend) + 1]}
          tint={trend > 0 ? 'tintThermostat' : 'tintSensor'}
          label={t(`energy.${period.kind}.trend`)}
          detail={t('energy.byAverage')}
          trailing={<Figure>{(trend > 0 ? '+' : '') + format.percent(trend)}</Figure>}
        />
      )}
    </RowGroup>
  );
}
