import CircleCheck from 'lucide-react-native/icons/circle-check';
import KeyRound from 'lucide-react-native/icons/key-round';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ErrorNotice, Icon, ListRow, RowGroup, StepScreen } from '../../components';
import { useSession } from '../../features/session/SessionContext';
import { maskPhoneNumber } from './maskPhoneNumber';
import { useSmsCodeSender } from './useSmsCodeSender';

export function ForgotPasscodeScreen({ navigation }) {
  const { t } = useTranslation('auth');
  const { session, refreshSession } = useSession();
  const isPhoneVerified = session.has_recent_sms_verification;
  const { sendCode, isSending, error } = useSmsCodeSender((sentCode) =>
    navigation.navigate('RecoveryCode', { sentCode }),
  );

  // The SMS verification expires, so the stored description may be out of date.
  useEffect(() => {
    refreshSession();
  }, [refreshSession]);

  const footer = (
    <>
      <ErrorNotice error={error} />
      <Button
        label={t(isPhoneVerified ? 'common:actions.continue' : 'phone.send')}
        isLoading={isSending}
        onPress={() =>
          isPhoneVerified ? navigation.navigate('Recovery') : sendCode(session.phone)
        }
      />
      <Button
        label={t('forgot.lostNumber')}
        variant="secondary"
        onPress={() => navigation.navigate('Support')}
      />
    </>
  );
  return (
    <StepScreen title={t('forgot.title')} subtitle={t('forgot.subtitle')} footer={footer}>
      <RowGroup>
        <ListRow
          icon={MessageSquareText}
          iconTone="accent"
          title={t('code.label')}
          subtitle={isPhoneVerified ? t('forgot.codeConfirmed') : maskPhoneNumber(session.phone)}
          trailing={isPhoneVerified && <Icon icon={CircleCheck} tone="accent" />}
        />
        <ListRow
          icon={ScanFace}
          iconTone="accent"
          title={t('forgot.selfie')}
          subtitle={t('forgot.selfieHint')}
        />
        <ListRow
          icon={KeyRound}
          iconTone="accent"
          title={t('forgot.passcode')}
          subtitle={t('forgot.passcodeHint')}
        />
      </RowGroup>
    </StepScreen>
  );
}
