import { preventAutoHideAsync } from 'expo-splash-screen';

import { App } from './App';
import { startConnectivityMonitor } from './features/connectivity/monitor';
import { configureApi } from './services/api';

/** Starts the services that outlive React, and returns the component for an entry point. */
export function createRootComponent(adapters, apiUrl) {
  if (!apiUrl) throw new Error('apiUrl is empty: set EXPO_PUBLIC_API_URL for the build.');
  preventAutoHideAsync();
  configureApi(apiUrl);
  // Before the crash reporter, whose NetInfo listener would probe the default address.
  startConnectivityMonitor();
  adapters.crashReporter.start();

  return function Root() {
    return <App adapters={adapters} />;
  };
}
