import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../context/AdaptersContext';
import { issueBiometricCredential, revokeBiometricCredential } from '../../services/auth';
import { useSession } from '../session/SessionContext';

export function useBiometricEnrolment() {
  const { t } = useTranslation('auth');
  const { biometrics } = useAdapters();
  const { setBiometricEnabled } = useSession();

  async function disableBiometrics() {
    await revokeBiometricCredential();
    await biometrics.deleteCredential();
    setBiometricEnabled(false);
  }

  /** Returns false when the user cancels the phone's prompt. Throws an `ApiError` on a refusal. */
  async function enableBiometrics(approval) {
    const { biometric_credential: credential } = await issueBiometricCredential(approval);
    try {
      await biometrics.saveCredential(credential, t('biometrics.prompt'));
    } catch {
      await disableBiometrics();
      return false;
    }
    setBiometricEnabled(true);
    return true;
  }

  return { enableBiometrics, disableBiometrics };
}
