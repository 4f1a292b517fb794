import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createRootComponent } from '../src/createRootComponent';
import { getDeviceSetting } from './deviceSettings';
import { crashReporter } from './fakes/crashReporter';
import { push } from './fakes/push';
import { wallet } from './fakes/wallet';

const DEV_API_PORT = 8000;

// `require` keeps native-only libraries from loading in the browser.
const platformAdapters =
  Platform.OS === 'web'
    ? require('./browser').browserAdapters
    : require('../src/adapters').deviceAdapters;

// A phone reaches the API at the address from which it loaded the bundle.
const host = Constants.expoConfig.hostUri?.split(':')[0] ?? 'localhost';
const apiUrl = getDeviceSetting('apiUrl', `http://${host}:${DEV_API_PORT}`);

registerRootComponent(
  createRootComponent({ ...platformAdapters, crashReporter, push, wallet }, apiUrl),
);
