import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../Connectivity';

export function createNativeConnectivity(apiUrl: string): Connectivity {
  // The library's default reachability URL is a third party's.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health/live`,
    reachabilityMethod: 'HEAD',
  });
  return {
    addListener: listener =>
      NetInfo.addEventListener(state =>
        listener(
          state.isConnected !== false && state.isInternetReachable !== false,
        ),
      ),
  };
}
