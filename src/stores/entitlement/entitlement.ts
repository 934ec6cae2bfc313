import type { Homes } from '../homes';

export type Entitlement = object;

export function createEntitlement(_options: { homes: Homes }): Entitlement {
  return {};
}
