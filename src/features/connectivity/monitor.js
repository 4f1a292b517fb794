import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { getApiUrl, subscribeToApiErrors } from '../../services/api';

const CHECK_TIMEOUT_MS = 10_000;
const RETRY_DELAY_MS = 3_000;

let isChecking = false;
let retryTimer;

async function fetchIsServerReachable() {
  try {
    const signal = AbortSignal.timeout(CHECK_TIMEOUT_MS);
    const response = await fetch(`${getApiUrl()}/health`, { method: 'HEAD', signal });
    // A captive portal answers 200.
    return response.status === 204;
  } catch {
    return false;
  }
}

/** Sets the online state from the health route, and repeats until the server answers. */
export async function checkConnectivity() {
  if (isChecking) return;
  isChecking = true;
  clearTimeout(retryTimer);
  const isReachable = await fetchIsServerReachable();
  isChecking = false;
  onlineManager.setOnline(isReachable);
  if (!isReachable) retryTimer = setTimeout(checkConnectivity, RETRY_DELAY_MS);
}

/** Feeds React Query's online and focus state. Online means that our own server answers. */
export function startConnectivityMonitor() {
  // On Android `isInternetReachable` reports the system's own probe, whatever `reachabilityUrl` is.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected === false) setOnline(false);
      checkConnectivity();
    }),
  );
  subscribeToApiErrors((error) => error.isOutcomeUnknown && checkConnectivity());
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
}
