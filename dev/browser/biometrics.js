import { getDeviceSetting } from '../deviceSettings';
import { secureStore } from './secureStore';

const CREDENTIAL_KEY = 'biometricCredential';

/** `biometricResult` is 'success', 'cancel', or 'invalidated' after a change of enrolment. */
function showPrompt() {
  const result = getDeviceSetting('biometricResult', 'success');
  if (result === 'cancel') throw new Error('biometricResult is cancel');
  return result;
}

export const biometrics = {
  /** `biometricKind` is 'face', 'fingerprint' or 'none'. */
  async getKind() {
    const kind = getDeviceSetting('biometricKind', 'face');
    return kind === 'none' ? null : kind;
  },
  async saveCredential(credential) {
    showPrompt();
    await secureStore.setItem(CREDENTIAL_KEY, credential);
  },
  readCredential: async () =>
    showPrompt() === 'invalidated' ? null : secureStore.getItem(CREDENTIAL_KEY),
  deleteCredential: () => secureStore.deleteItem(CREDENTIAL_KEY),
};
