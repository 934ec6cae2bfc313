import type { Homes } from '../homes';

export type Sync = object;

export function createSync(_options: { homes: Homes }): Sync {
  return {};
}
