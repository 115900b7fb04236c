import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { NetworkService } from '../device/network';

export function createNetworkService(apiUrl: string): NetworkService {
  // By default, iOS tests reachability against a Google server.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/api/v1/health` });
  // iOS misses network changes while the app is in the background.
  AppState.addEventListener('change', appState => {
    if (appState === 'active') {
      void NetInfo.refresh();
    }
  });

  return {
    watchConnectivity(listener) {
      let wasOnline: boolean | undefined;
      return NetInfo.addEventListener(state => {
        // Null means that a check is pending.
        const isOnline =
          state.isConnected !== false && state.isInternetReachable !== false;
        if (isOnline !== wasOnline) {
          wasOnline = isOnline;
          listener(isOnline);
        }
      });
    },
  };
}
