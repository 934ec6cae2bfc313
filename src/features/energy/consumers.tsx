import type { Device } from '@domaplan/records';
import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeValue } from '@/components/controls/words';
import { kindOf } from '@/components/devices/kinds';
import { Row, RowGroup } from '@/components/ui/rows';
import { useAppNavigation } from '@/lib/navigation';
import type { DeviceStates } from '@/stores/devices/device-states';
import { useHome, useHomeView } from '@/stores/hooks';

const LISTED = 5;
/** Slow enough that a row holds still under a finger. */
const RANK_EVERY_MS = 3_000;

function rank(metered: readonly Device[], states: DeviceStates): { device: Device; watts: number }[] {
  return metered
    .flatMap((device) => {
      const { status, values } = states.get(device.id);
      const watts = values.powerW ?? 0;
      return status === 'online' && watts >= 1 ? [{ device, watts }] : [];
    })
    .sort((a, b) => b.watts - a.watts)
    .slice(0, LISTED);
}

/** The devices that measure their own power, from the hungriest. */
export function Consumers(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const { states } = useHome();
  const devices = useHomeView((view) => view.devices);
  const metered = useMemo(
    () => devices.filter(({ kind, capabilities }) => kind !== 'energyMonitor' && capabilities.includes('powerW')),
    [devices],
  );
  const [ranked, setRanked] = useState(() => rank(metered, states));
  useEffect(() => {
    if (!isFocused) return;
    const timer = setInterval(() => setRanked(rank(metered, states)), RANK_EVERY_MS);
    return () => clearInterval(timer);
  }, [isFocused, metered, states]);

  if (ranked.length === 0) return null;
  return (
    <RowGroup title={t('energy.consumers')}>
      {ranked.map(({ device, watts }) => (
        <Row
          key={device.id}
          icon={kindOf(device).icon}
          tint={kindOf(device).tint}
          label={device.name}
          value={describeValue(device, 'powerW', watts)}
          onPress={() => navigation.navigate('DeviceDetail', { deviceId: device.id })}
        />
      ))}
    </RowGroup>
  );
}
