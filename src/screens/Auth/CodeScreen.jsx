import { useTranslation } from 'react-i18next';

import { BackButton, StepScreen, Text } from '../../components';
import { useSession } from '../../features/session/SessionContext';
import { verifySmsCode } from '../../services/auth';
import { formatPhoneNumber } from '../../utils/phone';
import { deleteStoredSmsCode, useSignInDraft } from './SignInDraft';
import { SmsCodeForm } from './SmsCodeForm';

export function CodeScreen({ navigation }) {
  const { t, i18n } = useTranslation('auth');
  const { startSession } = useSession();
  const { sentCode, setSentCode } = useSignInDraft();

  async function signIn(code) {
    const { token, session } = await verifySmsCode(sentCode.phone, code, i18n.language);
    await deleteStoredSmsCode();
    startSession(token, session);
  }

  // After a restart this screen is first in the stack, and `popTo` then replaces it.
  const changeNumber = () => navigation.popTo('Phone');
  const phone = formatPhoneNumber(sentCode.phone).replaceAll(' ', '\u00a0');
  const subtitle = (
    <>
      {`${t('code.sentTo', { phone })} `}
      <Text role="link" weight="semibold" tone="accent" onPress={changeNumber}>
        {t('common:actions.change')}
      </Text>
    </>
  );
  return (
    <StepScreen
      step={1}
      title={t('code.title')}
      subtitle={subtitle}
      leading={<BackButton onPress={changeNumber} />}
    >
      <SmsCodeForm sentCode={sentCode} onResent={setSentCode} verifyCode={signIn} />
    </StepScreen>
  );
}
