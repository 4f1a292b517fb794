import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { Button, PasscodePad, Text, TextButton } from '../../components';
import { usePasscodeErrorText } from '../../features/approval/usePasscodeErrorText';
import { checkConnectivity } from '../../features/connectivity/monitor';
import { useSession } from '../../features/session/SessionContext';
import { useCountdown } from '../../hooks/useCountdown';
import { useIsOnline } from '../../hooks/useIsOnline';
import { formatCountdown } from '../../utils/countdown';
import { PasscodeLayout } from './PasscodeLayout';
import { StatusScreen } from './StatusScreen';
import { UnlockHeader } from './UnlockHeader';
import { useUnlock } from './useUnlock';

export function UnlockScreen({ navigation }) {
  const { t } = useTranslation('auth');
  const getErrorText = usePasscodeErrorText();
  const { session, lockoutEndsAtMs } = useSession();
  const isOnline = useIsOnline();
  const lockoutSeconds = useCountdown(lockoutEndsAtMs);
  const isBlocked = session.requires_recovery || lockoutSeconds > 0;
  const { submitPasscode, biometricAction, isUnlocking, error } = useUnlock({ isBlocked });

  if (isBlocked) {
    const secondsLeft = session.requires_recovery ? null : lockoutSeconds;
    return <BlockedState secondsLeft={secondsLeft} navigation={navigation} />;
  }
  if (!isOnline) return <OfflineState biometricAction={biometricAction} />;

  const name = session.first_name;
  return (
    <PasscodeLayout
      header={<UnlockHeader />}
      title={name ? t('unlock.greeting', { name }) : t('unlock.anonymousGreeting')}
      subtitle={t('common:approval.title')}
      action={
        <TextButton
          label={t('unlock.forgot')}
          variant="body"
          onPress={() => navigation.navigate('ForgotPasscode')}
        />
      }
    >
      <PasscodePad
        onComplete={submitPasscode}
        errorText={getErrorText(error)}
        errorKey={getErrorText(error) && error}
        extraKey={biometricAction}
        isDisabled={isUnlocking}
      />
    </PasscodeLayout>
  );
}

/** `secondsLeft` is null when only recovery remains. */
function BlockedState({ secondsLeft, navigation }) {
  const { t } = useTranslation('auth');
  const stateName = secondsLeft ? 'lockout' : 'recoveryOnly';
  const footer = (
    <>
      <Button label={t('unlock.reset')} onPress={() => navigation.navigate('ForgotPasscode')} />
      <Button
        label={t('common:actions.contactSupport')}
        variant="secondary"
        onPress={() => navigation.navigate('Support')}
      />
    </>
  );
  return (
    <StatusScreen
      header={<UnlockHeader />}
      icon={secondsLeft ? LockKeyhole : ShieldAlert}
      tone={secondsLeft ? 'warning' : 'danger'}
      title={t(`unlock.${stateName}.title`)}
      description={t(`unlock.${stateName}.description`)}
      footer={footer}
    >
      {Boolean(secondsLeft) && (
        <Text role="timer" variant="display" className="mt-2 text-center">
          {formatCountdown(secondsLeft)}
        </Text>
      )}
    </StatusScreen>
  );
}

function OfflineState({ biometricAction }) {
  const { t } = useTranslation('auth');
  const stateName = biometricAction ? 'offlineWithBiometrics' : 'offline';
  const action = biometricAction ?? {
    label: t('common:actions.retry'),
    onPress: checkConnectivity,
  };
  return (
    <StatusScreen
      header={<UnlockHeader />}
      icon={WifiOff}
      tone="warning"
      title={t(`unlock.${stateName}.title`)}
      description={t(`unlock.${stateName}.description`)}
      footer={<Button {...action} />}
    />
  );
}
