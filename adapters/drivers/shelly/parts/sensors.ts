import type { Reading } from '@/domain/devices/capabilities';

import { asBoolean, asList, asNumber } from '../../../network/loose';
import type { ReadPart } from './part';

/** Components from this id on are probes of an add-on. */
const FIRST_PROBE = 100;

export function sensor(reading: Reading, field: string): ReadPart {
  return ({ status }) => {
    if (!(field in status)) return undefined;
    const value = asList(status.errors).length > 0 ? undefined : (asBoolean(status[field]) ?? asNumber(status[field]));
    return { kind: 'sensor', capabilities: [reading], traits: {}, values: { [reading]: value } };
  };
}

/** A built-in thermometer with no hygrometer beside it measures the unit's own electronics. */
export const thermometer: ReadPart = (component, unit) =>
  component.id >= FIRST_PROBE || unit.has(`humidity:${component.id}`)
    ? sensor('temperature', 'tC')(component, unit)
    : undefined;

/** `em` is a three-phase meter, and `em1` a single clamp. */
export const meter: ReadPart = ({ type, id, status }, unit) => {
  const totals = unit.get(`${type}data:${id}`)?.status;
  return {
    kind: 'energyMonitor',
    capabilities: ['powerW', 'energyKwh'],
    traits: {},
    values: {
      powerW: asNumber(status.total_act_power ?? status.act_power),
      energyKwh: asNumber(totals?.total_act ?? totals?.total_act_energy) / 1000,
    },
  };
};
