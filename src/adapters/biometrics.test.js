import * as LocalAuthentication from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

import { biometrics } from './biometrics';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  supportedAuthenticationTypesAsync: jest.fn(),
}));
jest.mock('expo-secure-store', () => ({
  canUseBiometricAuthentication: jest.fn(),
  deleteItemAsync: jest.fn(),
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

const { FACIAL_RECOGNITION, FINGERPRINT } = LocalAuthentication.AuthenticationType;
const PROTECTED_OPTIONS = expect.objectContaining({
  requireAuthentication: true,
  authenticationPrompt: 'Confirm',
});

afterEach(() => {
  jest.clearAllMocks();
  jest.restoreAllMocks();
});

test.each([
  [true, [FACIAL_RECOGNITION], 'face'],
  [true, [FINGERPRINT, FACIAL_RECOGNITION], 'fingerprint'],
  [false, [FINGERPRINT], null],
])('with enrolment %s and sensors %j the kind is %j', async (isEnrolled, types, expected) => {
  SecureStore.canUseBiometricAuthentication.mockReturnValue(isEnrolled);
  LocalAuthentication.supportedAuthenticationTypesAsync.mockResolvedValue(types);

  expect(await biometrics.getKind()).toBe(expected);
});

test('saves the credential behind authentication', async () => {
  LocalAuthentication.authenticateAsync.mockResolvedValue({ success: true });

  await biometrics.saveCredential('secret', 'Confirm');

  expect(SecureStore.setItemAsync.mock.lastCall.slice(1)).toEqual(['secret', PROTECTED_OPTIONS]);
});

test('saves nothing when the iOS prompt is cancelled', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  LocalAuthentication.authenticateAsync.mockResolvedValue({ success: false, error: 'user_cancel' });

  await expect(biometrics.saveCredential('secret', 'Confirm')).rejects.toThrow('user_cancel');

  expect(SecureStore.setItemAsync).not.toHaveBeenCalled();
});

test('leaves the only Android prompt to the secure store', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await biometrics.saveCredential('secret', 'Confirm');

  expect(LocalAuthentication.authenticateAsync).not.toHaveBeenCalled();
});

test('reads the credential behind authentication', async () => {
  await biometrics.readCredential('Confirm');

  expect(SecureStore.getItemAsync).toHaveBeenCalledWith(expect.any(String), PROTECTED_OPTIONS);
});
