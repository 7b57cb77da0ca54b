import NetInfo from '@react-native-community/netinfo';
import type { NetworkStatus } from '../networkStatus';

export function createNetworkStatus(): NetworkStatus {
  // The default reachability check polls a Google server. Only `isConnected` is used.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
