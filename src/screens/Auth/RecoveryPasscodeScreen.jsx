import { useTranslation } from 'react-i18next';

import { ScreenHeader, showToast } from '../../components';
import { useSession } from '../../features/session/SessionContext';
import { setRecoveryPasscode } from '../../services/auth';
import { NewPasscodeForm } from './NewPasscodeForm';

export function RecoveryPasscodeScreen({ navigation }) {
  const { t } = useTranslation('auth');
  const { unlockWithNewPasscode } = useSession();

  async function savePasscode(passcode) {
    try {
      await unlockWithNewPasscode(setRecoveryPasscode, passcode);
    } catch (error) {
      if (error.code !== 'recovery_not_approved') throw error;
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
