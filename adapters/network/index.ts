import Zeroconf from 'react-native-zeroconf';

import type { Connectivity } from '@/services/connectivity';

import { listenTo, type Network } from './network';

/** React Native's WebSocket takes headers, which the DOM's types leave out. */
type PhoneWebSocket = new (url: string, protocols: null, options: { headers?: Record<string, string> }) => WebSocket;

export function createNetwork(connectivity: Connectivity): Network {
  return {
    connectivity,
    fetch: (url, init) => {
      const headers = new Headers(init?.headers);
      // iOS caches a reply that does not forbid it, such as a camera's snapshot, and Expo's fetch ignores `cache`.
      headers.set('Cache-Control', 'no-cache, no-store');
      return fetch(url, { ...init, headers });
    },
    openSocket: (url, listener, headers) =>
      listenTo(new (WebSocket as unknown as PhoneWebSocket)(url, null, { headers }), listener),
    browse: (type, onService) => {
      const zeroconf = new Zeroconf();
      zeroconf.on('resolved', onService);
      zeroconf.scan({ type, protocol: 'tcp' });
      return () => {
        zeroconf.stop();
        zeroconf.removeDeviceListeners();
      };
    },
  };
}
