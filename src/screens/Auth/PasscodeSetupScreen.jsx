import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StepProgress } from '../../components';
import { useSession } from '../../features/session/SessionContext';
import { setFirstPasscode } from '../../services/auth';
import { NewPasscodeForm } from './NewPasscodeForm';

export function PasscodeSetupScreen() {
  const { t } = useTranslation('auth');
  const { unlockWithNewPasscode } = useSession();
  const header = (
    <View className="min-h-[52px] flex-row items-center pl-6 pr-4">
      <StepProgress step={4} />
    </View>
  );
  return (
    <NewPasscodeForm
      header={header}
      title={t('newPasscode.firstTitle')}
      onSubmit={(passcode) => unlockWithNewPasscode(setFirstPasscode, passcode)}
    />
  );
}
