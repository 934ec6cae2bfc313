import { listenTo, type Network } from '../../../adapters/network/network';

export function standInNetwork(): Network {
  return {
    fetch: (url, init) => fetch(url, init),
    openSocket: (url, listener) => listenTo(new WebSocket(url), listener),
    browse: () => () => undefined,
  };
}
