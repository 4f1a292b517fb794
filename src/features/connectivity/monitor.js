import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { subscribeToApiErrors } from '../../services/api';

/** Feeds React Query's online and focus state. Online means that our own server answers. */
export function startConnectivityMonitor(apiUrl) {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async (response) => response.status === 204,
    reachabilityShortTimeout: 3_000,
    // A failed request triggers a check at once, so the periodic one can be rare.
    reachabilityLongTimeout: 10 * 60_000,
    useNativeReachability: false,
  });

  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
      // Null means that a check is running, which changes nothing yet.
      if (isConnected === false) setOnline(false);
      else if (isInternetReachable !== null) setOnline(isInternetReachable);
    }),
  );
  subscribeToApiErrors((error) => error.isOutcomeUnknown && checkConnectivity());
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
}

export function checkConnectivity() {
  NetInfo.refresh();
}
