import type { Wish } from '@/domain/devices/wish';

import { asFields, asNumber, type Fields } from '../../../network/loose';
import { type Description, offered } from '../../description';
import type { Component, Components } from '../components';

/** `isSlow` where the state follows long after, so that the unit's acceptance is the confirmation. */
export type Command = { method: string; params: Fields; isSlow?: boolean };

/** A component as a device. `command` is asked only for the capabilities that it has. */
export type Part = Description & { name?: string; command?(wish: Wish): Command };

/** Undefined for a component that is no device of its own. */
export type ReadPart = (component: Component, unit: Components) => Part | undefined;

/** Adds the power and energy of an output that measures them. */
export function metered(part: Part, { status }: Component): Part {
  return {
    ...part,
    capabilities: [...part.capabilities, ...offered({ powerW: 'apower' in status, energyKwh: 'aenergy' in status })],
    values: {
      ...part.values,
      powerW: asNumber(status.apower),
      energyKwh: asNumber(asFields(status.aenergy).total) / 1000,
    },
  };
}

/** A partner's product names its virtual components by what they do. */
export function withRole(unit: Components, role: string): Component | undefined {
  return [...unit.values()].find(({ config }) => config.role === role);
}
