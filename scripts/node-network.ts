import NodeWebSocket from 'ws';

import { listenTo, type Network } from '../adapters/network/network';

/** The transports in Node, for the probe and for tests. It has no mDNS. */
export const nodeNetwork: Network = {
  fetch: (url, init) => fetch(url, init),
  openSocket: (url, listener, headers) => {
    const socket = new NodeWebSocket(url, { headers });
    listenTo(socket as unknown as WebSocket, listener);
    // A polite close would keep the process waiting for a silent device.
    return { send: (text) => socket.send(text), close: () => socket.terminate() };
  },
  browse: () => () => undefined,
};
