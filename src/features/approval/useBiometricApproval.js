import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../context/AdaptersContext';
import { BIOMETRIC_ICONS, useBiometricKind } from '../biometrics/useBiometricKind';
import { useSession } from '../session/SessionContext';

/**
 * Returns `{ icon, label, readApproval }`, or null when biometrics cannot approve. `readApproval`
 * resolves to null when the prompt fails, and the caller then asks for the passcode.
 */
export function useBiometricApproval() {
  const { t } = useTranslation('auth');
  const { biometrics } = useAdapters();
  const { session, hasBiometricCredential, forgetBiometricCredential } = useSession();
  const isEnabled = Boolean(session.biometric_enabled && hasBiometricCredential);
  const kind = useBiometricKind({ isEnabled });
  if (!isEnabled || !kind) return null;

  async function readApproval() {
    const credential = await biometrics.readCredential(t('biometrics.prompt')).catch(() => {});
    if (credential === null) forgetBiometricCredential();
    return credential ? { biometric_credential: credential } : null;
  }
  return { icon: BIOMETRIC_ICONS[kind], label: t(`biometrics.${kind}.use`), readApproval };
}
