import type { Homes } from '../homes';

export type Automation = object;

export function createAutomation(_options: { homes: Homes; entitlement: unknown }): Automation {
  return {};
}
