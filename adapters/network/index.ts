import type { Network } from './network';

export function createNetwork(): Network {
  return { fetch: (...args) => fetch(...args) };
}
