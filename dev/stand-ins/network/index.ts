import type { Network } from '../../../adapters/network/network';

export function standInNetwork(): Network {
  return { fetch: (...args) => fetch(...args) };
}
