import type { Device, Integration } from '@domaplan/records';

import type { DriverDefinition, SignInInput } from '@/services/device-driver';
import type { Permission } from '@/services/permissions';
import type { Connection } from '@/stores/devices/connections';

/** `replace` swaps a device's hardware, and `set` links one that came from another phone. */
export type Goal = { type: 'add' | 'connect'; device?: undefined } | { type: 'replace' | 'set'; device: Device };

/** A hub or account to pair with, and what is known of it so far. */
export type Source = { definition: DriverDefinition; input: SignInInput; name?: string; repairs?: Connection };

export type Step =
  | { name: 'integration' }
  | { name: 'refused'; permission: Permission; next: Step }
  | { name: 'discovery'; integration: Integration }
  | { name: 'connecting'; source: Source }
  | { name: 'signIn'; source: Source; failure?: unknown }
  | { name: 'devices'; connection: Connection; definition: DriverDefinition }
  | { name: 'placed'; deviceIds: readonly string[] };

export type StepProps<Name extends Step['name']> = Omit<Extract<Step, { name: Name }>, 'name'>;

/** The form shows only when something is left to type. A repair always offers its fields. */
export function pairingStep(source: Source): Step {
  const { definition, input, repairs } = source;
  const asks = definition.fields.some(({ name, optional }) => repairs || (!optional && !input[name]));
  return { name: asks ? 'signIn' : 'connecting', source };
}

export function repairStep(definition: DriverDefinition, connection: Connection): Step {
  return pairingStep({ definition, input: connection.settings, name: connection.name, repairs: connection });
}

export function driversOf(drivers: readonly DriverDefinition[], integration: Integration): DriverDefinition[] {
  return drivers.filter((each) => each.integration === integration);
}

/** An integration with one driver and nothing to discover has no choice to offer. */
export function integrationStep(drivers: readonly DriverDefinition[], integration: Integration): Step {
  const [definition, another] = driversOf(drivers, integration);
  if (!definition || another || definition.discover) return { name: 'discovery', integration };
  return pairingStep({ definition, input: {} });
}
