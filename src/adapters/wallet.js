import { isDevice } from 'expo-device';
import { getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

async function getUnavailableReason() {
  if (!isDevice) return 'unsupported_device';
  if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'no_screen_lock';
  return 'not_offered';
}

/** Apple and Google give their provisioning SDKs only to an approved issuer, and this build has none. */
export const wallet = {
  /** Resolves to `{ isAvailable, reason }`. `reason` is null when the wallet is available. */
  async isAvailable() {
    return { isAvailable: false, reason: await getUnavailableReason() };
  },

  /** Takes `{ payload, holderName, maskedPan }`. Resolves to 'added' or 'cancelled'. */
  async provision() {
    throw new Error('wallet.provision was called while wallet.isAvailable reports false');
  },
};
