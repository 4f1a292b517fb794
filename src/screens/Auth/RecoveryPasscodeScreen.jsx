import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader, showToast } from '../../components';
import { useSession } from '../../features/session/SessionContext';
import { setRecoveryPasscode, unlockSession } from '../../services/auth';
import { NewPasscodeForm } from './NewPasscodeForm';

const SELFIE_EXPIRED_CODES = ['recovery_not_approved', 'wrong_passcode'];

export function RecoveryPasscodeScreen({ navigation }) {
  const { t } = useTranslation('auth');
  const { unlockWithNewPasscode } = useSession();
  const unconfirmedPasscode = useRef(null);

  async function sendPasscode(passcode) {
    try {
      return await setRecoveryPasscode(passcode);
    } catch (error) {
      if (error.isOutcomeUnknown) unconfirmedPasscode.current = passcode;
      // A request whose response was lost has used up the selfie, and its passcode now unlocks.
      if (error.code === 'recovery_not_approved' && passcode === unconfirmedPasscode.current) {
        return unlockSession({ passcode });
      }
      throw error;
    }
  }

  async function savePasscode(passcode) {
    try {
      await unlockWithNewPasscode(sendPasscode, passcode);
    } catch (error) {
      if (!SELFIE_EXPIRED_CODES.includes(error.code)) throw error;
      showToast({ kind: 'warning', title: t('forgot.selfieExpired') });
      navigation.popToTop();
    }
  }

  return (
    <NewPasscodeForm
      header={<ScreenHeader />}
      title={t('newPasscode.title')}
      onSubmit={savePasscode}
    />
  );
}
