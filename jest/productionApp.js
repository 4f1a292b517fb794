import AsyncStorage from '@react-native-async-storage/async-storage';
import { StackActions } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import * as SecureStore from 'expo-secure-store';
import { createElement } from 'react';

import { CUSTOMER_ROUTES, SESSION } from './apiFixtures';
import { mockApi } from './render';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
  canUseBiometricAuthentication: jest.fn(),
}));
jest.mock('expo-local-authentication', () => ({
  AuthenticationType: { FINGERPRINT: 1 },
  supportedAuthenticationTypesAsync: async () => [1],
}));
jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: async () => ({ granted: true }) },
  CameraView: require('react-native').View,
}));
jest.mock('expo-contacts', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => require('react-native').View);
jest.mock('socket.io-client', () => ({
  io: () => ({ on: jest.fn(), off: jest.fn().mockReturnThis(), disconnect: jest.fn() }),
}));
jest.mock('react-native-maps', () => {
  const { View } = require('react-native');
  return { __esModule: true, default: View, Marker: View };
});
jest.mock('react-native-webview', () => ({ WebView: require('react-native').View }));

export const LOCKED_SESSION = { ...SESSION, state: 'locked' };
// Longer than any debounce or transition.
const SETTLE_MS = 400;

process.env.EXPO_PUBLIC_API_URL = 'http://api.test';
require('../index');
const [Root] = registerRootComponent.mock.lastCall;

/** Lets requests resolve, and then the requests that their results start. */
export async function settleApp() {
  await act(() => jest.advanceTimersByTimeAsync(SETTLE_MS));
  await act(() => jest.advanceTimersByTimeAsync(SETTLE_MS));
}

/** Renders what index.js registers, with the real adapters. `session` is null when signed out. */
export async function launchApp(session = LOCKED_SESSION, { routes, hasBiometrics = false } = {}) {
  SecureStore.canUseBiometricAuthentication.mockReturnValue(hasBiometrics);
  await AsyncStorage.setItem('isInstalled', 'true');
  const storedItems = { session: session && JSON.stringify({ token: 'token', session }) };
  SecureStore.getItemAsync.mockImplementation(async (key) => storedItems[key] ?? null);
  mockApi({
    ...CUSTOMER_ROUTES,
    'GET /auth/session': session?.state === 'onboarding' ? session : SESSION,
    'POST /auth/lock': LOCKED_SESSION,
    'POST /auth/unlock': SESSION,
    ...routes,
  });
  render(createElement(Root));
  await settleApp();
}

export async function unlockApp() {
  for (const digit of '482915') fireEvent.press(screen.getByText(digit));
  await settleApp();
}

const getNavigation = (Origin) => screen.UNSAFE_getByType(Origin).props.navigation;

/** Navigates with the `navigation` prop of the mounted component `Origin`. */
export async function openRoute(Origin, routeName, params) {
  act(() => getNavigation(Origin).navigate(routeName, params));
  await settleApp();
}

/** Opens each `[routeName, params, expectedText]` from `Origin`. Returns those that lack the text. */
export async function findBrokenRoutes(Origin, routeCases) {
  const brokenCases = [];
  for (const [routeName, params, expectedText] of routeCases) {
    await openRoute(Origin, routeName, params);
    if (screen.queryAllByText(expectedText).length === 0) brokenCases.push([routeName, params]);
    if (routeName !== 'Tabs') act(() => getNavigation(Origin).dispatch(StackActions.popToTop()));
  }
  return brokenCases;
}
