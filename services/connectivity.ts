import NetInfo from '@react-native-community/netinfo';

export interface Connectivity {
  /** Calls `listener` with the current state and on each change. Returns the unsubscriber. */
  onChange: (listener: (isOnline: boolean) => void) => () => void;
}

export function createNetInfoConnectivity(apiUrl: string): Connectivity {
  // The default reachability address belongs to a third party.
  NetInfo.configure({reachabilityUrl: `${apiUrl}/health/live`});
  return {
    onChange: listener =>
      NetInfo.addEventListener(state =>
        listener(state.isConnected !== false && state.isInternetReachable !== false),
      ),
  };
}
