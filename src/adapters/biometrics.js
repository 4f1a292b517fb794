import {
  authenticateAsync,
  AuthenticationType,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

const CREDENTIAL_KEY = 'biometricCredential';
const OPTIONS = {
  // Items that require authentication cannot share a keychain service with those that do not.
  keychainService: 'zumrud.biometrics',
  keychainAccessible: SecureStore.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
  requireAuthentication: true,
};

export const biometrics = {
  /** Returns 'face' or 'fingerprint', or null unless a strong biometric is enrolled. */
  async getKind() {
    if (!SecureStore.canUseBiometricAuthentication()) return null;
    const types = await supportedAuthenticationTypesAsync();
    // On an Android phone with both, the face sensor is often too weak for the keystore.
    return types.includes(AuthenticationType.FINGERPRINT) ? 'fingerprint' : 'face';
  },

  /** Rejects when the user cancels the prompt. */
  async saveCredential(credential, prompt) {
    // Android prompts on every write; iOS creates an item without a prompt.
    if (Platform.OS === 'ios') {
      const result = await authenticateAsync({
        promptMessage: prompt,
        disableDeviceFallback: true,
      });
      if (!result.success) throw new Error(`authenticateAsync failed with ${result.error}`);
    }
    await SecureStore.deleteItemAsync(CREDENTIAL_KEY, OPTIONS);
    await SecureStore.setItemAsync(CREDENTIAL_KEY, credential, {
      ...OPTIONS,
      authenticationPrompt: prompt,
    });
  },

  /** Rejects when the prompt fails. Returns null once a change of enrolment voids the item. */
  readCredential: (prompt) =>
    SecureStore.getItemAsync(CREDENTIAL_KEY, { ...OPTIONS, authenticationPrompt: prompt }),

  deleteCredential: () => SecureStore.deleteItemAsync(CREDENTIAL_KEY, OPTIONS),
};
