import { api, readData } from './api';

/** @typedef {import('./schema').components['schemas']['Session']} Session */

/** Sends an SMS code, and returns `{ phone, resendAtMs }`. A code sent moments ago counts too. */
export async function sendSmsCode(phone, language) {
  const buildResult = (seconds) => ({ phone, resendAtMs: Date.now() + seconds * 1000 });
  try {
    const sentCode = await readData(api.POST('/auth/code', { body: { phone, language } }));
    return buildResult(sentCode.resend_after_seconds);
  } catch (error) {
    if (error.code !== 'sms_code_cooldown') throw error;
    return buildResult(error.details.retry_after_seconds);
  }
}

/** @returns {Promise<import('./schema').components['schemas']['SignIn']>} */
export const verifySmsCode = (phone, code, language) =>
  readData(api.POST('/auth/verify', { body: { phone, code, language } }));

/** @returns {Promise<Session>} */
export const verifySessionPhone = (code) =>
  readData(api.POST('/auth/session/verify', { body: { code } }));

/** @returns {Promise<Session>} */
export const fetchSession = () => readData(api.GET('/auth/session'));

/** @returns {Promise<Session>} */
export const lockSession = () => readData(api.POST('/auth/lock'));

/** @returns {Promise<Session>} */
export const unlockSession = (approval) =>
  readData(api.POST('/auth/unlock', { body: { approval } }));

export const revokeSession = () => readData(api.DELETE('/auth/session'));

/** @returns {Promise<Session>} */
export const setFirstPasscode = (passcode) =>
  readData(api.POST('/auth/passcode', { body: { passcode } }));

/** @returns {Promise<Session>} */
export const setRecoveryPasscode = (passcode) =>
  readData(api.POST('/recovery/passcode', { body: { passcode } }));

export const changePasscode = (currentPasscode, newPasscode) =>
  readData(
    api.PUT('/auth/passcode', {
      body: { current_passcode: currentPasscode, new_passcode: newPasscode },
    }),
  );

/** @returns {Promise<import('./schema').components['schemas']['BiometricCredential']>} */
export const issueBiometricCredential = (approval) =>
  readData(api.POST('/auth/biometric-credential', { body: { approval } }));

export const revokeBiometricCredential = () => readData(api.DELETE('/auth/biometric-credential'));
