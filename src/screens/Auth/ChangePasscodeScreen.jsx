import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PasscodePad, ScreenHeader, showToast } from '../../components';
import { usePasscodeErrorText } from '../../features/approval/usePasscodeErrorText';
import { useSession } from '../../features/session/SessionContext';
import { unlockSession } from '../../services/auth';
import { NewPasscodeForm } from './NewPasscodeForm';
import { PasscodeLayout } from './PasscodeLayout';
import { useChangePasscode } from './useChangePasscode';

export function ChangePasscodeScreen({ navigation }) {
  const { t } = useTranslation('auth');
  const getErrorText = usePasscodeErrorText();
  const { status } = useSession();
  const changePasscode = useChangePasscode();
  const [currentPasscode, setCurrentPasscode] = useState(null);
  const [error, setError] = useState(null);
  // Whoever unlocks the app next must know the current passcode too.
  if (status === 'locked' && currentPasscode) setCurrentPasscode(null);

  // Checked now, so that a typo is reported before the new passcode is typed twice.
  async function checkCurrentPasscode(passcode) {
    setError(null);
    await unlockSession({ passcode }).then(() => setCurrentPasscode(passcode), setError);
  }

  async function saveNewPasscode(newPasscode) {
    await changePasscode(currentPasscode, newPasscode);
    showToast({ title: t('change.done') });
    navigation.goBack();
  }

  const header = <ScreenHeader title={t('change.title')} />;
  if (currentPasscode) {
    return (
      <NewPasscodeForm
        header={header}
        title={t('newPasscode.title')}
        currentPasscode={currentPasscode}
        onSubmit={saveNewPasscode}
      />
    );
  }
  return (
    <PasscodeLayout
      header={header}
      title={t('change.currentTitle')}
      subtitle={t('change.currentSubtitle')}
    >
      <PasscodePad
        onComplete={checkCurrentPasscode}
        errorText={getErrorText(error)}
        errorKey={error}
      />
    </PasscodeLayout>
  );
}
