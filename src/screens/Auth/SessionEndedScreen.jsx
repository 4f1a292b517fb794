import Check from 'lucide-react-native/icons/check';
import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components';
import { useSession } from '../../features/session/SessionContext';
import { useSignInDraft } from './SignInDraft';
import { StatusScreen } from './StatusScreen';

/** The revocation reasons that need explaining. `isPhoneKept` prefills the number. */
export const REVOCATION_STYLES = {
  signed_in_elsewhere: { icon: Smartphone, tone: 'warning', isPhoneKept: true },
  too_many_attempts: { icon: ShieldAlert, tone: 'danger', isPhoneKept: true },
  passcode_reset: { icon: KeyRound, tone: 'warning', isPhoneKept: true },
  phone_changed: { icon: Smartphone, tone: 'info', isPhoneKept: false },
  account_closed: { icon: Check, tone: 'accent', isPhoneKept: false },
};

export function SessionEndedScreen({ navigation }) {
  const { t } = useTranslation('auth');
  const { reason } = useSession().revocation;
  const { icon, tone } = REVOCATION_STYLES[reason];
  const { setPhoneText } = useSignInDraft();

  function openWelcome() {
    setPhoneText('');
    navigation.replace('Welcome');
  }

  const footer =
    reason === 'account_closed' ? (
      <Button label={t('common:actions.done')} onPress={openWelcome} />
    ) : (
      <>
        <Button label={t('sessionEnded.signIn')} onPress={() => navigation.replace('Phone')} />
        <Button label={t('common:actions.notNow')} variant="secondary" onPress={openWelcome} />
      </>
    );
  return (
    <StatusScreen
      icon={icon}
      tone={tone}
      title={t(`sessionEnded.${reason}.title`)}
      description={t(`sessionEnded.${reason}.description`)}
      footer={footer}
    />
  );
}
