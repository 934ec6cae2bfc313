import { addNetworkStateListener, type NetworkState } from 'expo-network';

import type { Connectivity } from '@/services/connectivity';

/** Android repeats the same state whenever the signal strength changes, which is no reason to retry. */
function isReconnection(previous: NetworkState, current: NetworkState): boolean {
  if (!current.isConnected) return false;
  const hasRegainedInternet = current.isInternetReachable === true && !previous.isInternetReachable;
  return current.type !== previous.type || hasRegainedInternet;
}

/** Uses the operating system's own network events, and sends no probe request. */
export const connectivity: Connectivity = {
  onReconnect: (listener) => {
    let previous: NetworkState = {};
    const subscription = addNetworkStateListener((current) => {
      if (isReconnection(previous, current)) listener();
      previous = current;
    });
    return () => subscription.remove();
  },
};
