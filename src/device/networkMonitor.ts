import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from '../services/NetworkMonitor';

export function createNetworkMonitor(apiUrl: string): NetworkMonitor {
  // The default target is a Google URL.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/connectivity` });

  return {
    subscribe: listener =>
      // Both fields are null until known, which must not flash "No connection" at launch.
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
