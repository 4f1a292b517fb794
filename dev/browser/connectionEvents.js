import { checkConnectivity } from '../../src/features/connectivity/monitor';

// NetInfo listens to navigator.connection, which does not report every change in Chromium.
addEventListener('online', checkConnectivity);
addEventListener('offline', checkConnectivity);
