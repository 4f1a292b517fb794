import { useTranslation } from 'react-i18next';

import { StepScreen } from '../../components';
import { useSession } from '../../features/session/SessionContext';
import { verifySessionPhone } from '../../services/auth';
import { maskPhoneNumber } from './maskPhoneNumber';
import { SmsCodeForm } from './SmsCodeForm';

export function RecoveryCodeScreen({ navigation, route }) {
  const { t } = useTranslation('auth');
  const { applySession } = useSession();
  const { sentCode } = route.params;

  async function verifyCode(code) {
    applySession(await verifySessionPhone(code));
    navigation.replace('Recovery');
  }

  return (
    <StepScreen
      title={t('code.title')}
      subtitle={t('code.sentTo', { phone: maskPhoneNumber(sentCode.phone) })}
    >
      <SmsCodeForm
        sentCode={sentCode}
        onResent={(resentCode) => navigation.setParams({ sentCode: resentCode })}
        verifyCode={verifyCode}
      />
    </StepScreen>
  );
}
