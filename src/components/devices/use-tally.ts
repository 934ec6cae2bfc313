import type { Device } from '@domaplan/records';
import { useMemo, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { emptyTally, FACTS, recount, type Tally } from '@/domain/devices/tally';
import type { Unsubscribe } from '@/lib/emitter';
import type { DeviceStates } from '@/stores/devices/device-states';
import { useHome } from '@/stores/hooks';

import { joinFacts } from '../controls/words';
import { describeDevice } from './kinds';

/** State changes within this interval cause one render. */
const COALESCE_MS = 250;

function watchTally(
  states: DeviceStates,
  devices: readonly Device[],
): { tally: Tally; subscribe: (listener: () => void) => Unsubscribe } {
  const tally = emptyTally();
  const count = (device: Device): boolean => recount(tally, device, states.get(device.id));
  devices.forEach(count);
  return {
    tally,
    subscribe: (listener) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      const tell = (): void => {
        timer = undefined;
        listener();
      };
      const stops = devices.map((device) => {
        count(device);
        return states.subscribe(device.id, () => {
          if (count(device)) timer ??= setTimeout(tell, COALESCE_MS);
        });
      });
      return () => {
        clearTimeout(timer);
        stops.forEach((stop) => stop());
      };
    },
  };
}

/** Renders only when what `select` makes of the tally changes. `devices` must keep its identity. */
export function useTally<T extends string | number | boolean>(
  devices: readonly Device[],
  select: (tally: Tally) => T,
): T {
  const { states } = useHome();
  const { tally, subscribe } = useMemo(() => watchTally(states, devices), [states, devices]);
  return useSyncExternalStore(subscribe, () => select(tally));
}

/** Formats the two highest-priority counts ("3 lights on · 1 offline"), or a single alarm if `namesAlarm` is true. */
export function useSummary(devices: readonly Device[], namesAlarm = true): string {
  const { t } = useTranslation();
  const { states } = useHome();
  return useTally(devices, (tally) => {
    if (devices.length === 0) return t('devices.empty.title');
    const [alarmed, ...others] = tally.alarm;
    if (namesAlarm && alarmed && others.length === 0) {
      return joinFacts([describeDevice(alarmed, states.get(alarmed.id)).summary, alarmed.name]);
    }
    const told = FACTS.filter((fact) => tally[fact].size > 0).slice(0, 2);
    return (
      joinFacts(told.map((fact) => t(`devices.tally.${fact}`, { count: tally[fact].size }))) || t('devices.tally.quiet')
    );
  });
}
