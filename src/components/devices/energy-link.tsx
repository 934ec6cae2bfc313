import { mdiChartBar } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showTab, useAppNavigation } from '@/lib/navigation';

import { Button } from '../ui/button';
import type { Described } from './use-described';

/** Leads from an energy monitor to its charts. */
export function EnergyLink({ device, live, onLeave }: Described & { onLeave?: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (device.kind !== 'energyMonitor' || live.status === 'unlinked') return null;
  return (
    <Button
      tone="sunken"
      size="small"
      icon={mdiChartBar}
      label={t('devices.energyHistory')}
      onPress={() => {
        onLeave?.();
        showTab(navigation, 'Energy', { deviceId: device.id });
      }}
    />
  );
}
