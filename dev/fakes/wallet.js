import { getDeviceSetting } from '../deviceSettings';

/**
 * `walletUnavailableReason`: null, 'unsupported_device', 'no_screen_lock' or 'not_offered'.
 * `walletResult`: 'added', 'cancelled' or 'error'.
 */
export const wallet = {
  async isAvailable() {
    const reason = getDeviceSetting('walletUnavailableReason', null);
    return { isAvailable: reason === null, reason };
  },

  async provision() {
    const result = getDeviceSetting('walletResult', 'added');
    if (result === 'error') throw new Error('The fake wallet failed because walletResult is error');
    return result;
  },
};
