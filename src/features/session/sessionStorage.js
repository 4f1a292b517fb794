import AsyncStorage from '@react-native-async-storage/async-storage';

const SESSION_KEY = 'session';
const INSTALL_MARKER_KEY = 'isInstalled';

/** Keeps the part of the session state that survives a restart. */
export function createSessionStorage({ secureStore, biometrics }) {
  function clear() {
    return Promise.all([secureStore.deleteItem(SESSION_KEY), biometrics.deleteCredential()]);
  }

  async function load() {
    // The iOS keychain survives an uninstall; AsyncStorage does not.
    if (!(await AsyncStorage.getItem(INSTALL_MARKER_KEY))) {
      await clear();
      await AsyncStorage.setItem(INSTALL_MARKER_KEY, 'true');
    }
    // Android throws when its keystore has lost the key. The user then signs in again.
    return JSON.parse(await secureStore.getItem(SESSION_KEY).catch(() => null));
  }

  function save({ token, session, lockoutEndsAtMs, hasBiometricCredential, isCardReadyDue }) {
    const values = { token, session, lockoutEndsAtMs, hasBiometricCredential, isCardReadyDue };
    return secureStore.setItem(SESSION_KEY, JSON.stringify(values));
  }

  return { load, save, clear };
}
