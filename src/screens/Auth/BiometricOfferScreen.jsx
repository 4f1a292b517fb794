import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Button, ErrorNotice, Notice } from '../../components';
import { useBiometricEnrolment } from '../../features/biometrics/useBiometricEnrolment';
import { BIOMETRIC_ICONS } from '../../features/biometrics/useBiometricKind';
import { useSession } from '../../features/session/SessionContext';
import { StatusScreen } from './StatusScreen';

export function BiometricOfferScreen() {
  const { t } = useTranslation('auth');
  const { session, biometricOffer, closeBiometricOffer } = useSession();
  const { kind, passcode } = biometricOffer;
  const { enableBiometrics, disableBiometrics } = useBiometricEnrolment();
  const enrolment = useMutation({
    mutationFn: () => enableBiometrics({ passcode }),
    onSuccess: (isEnabled) => isEnabled && closeBiometricOffer(),
  });

  function declineOffer() {
    closeBiometricOffer();
    // The server still has a credential that the phone has lost. If this fails, the offer returns.
    if (session.biometric_enabled) disableBiometrics().catch(() => {});
  }

  const footer = (
    <>
      {enrolment.data === false && <Notice tone="warning" message={t('biometrics.notEnabled')} />}
      <ErrorNotice error={enrolment.error} />
      <Button
        label={t(`biometrics.${kind}.enable`)}
        isLoading={enrolment.isPending}
        onPress={enrolment.mutate}
      />
      <Button label={t('common:actions.notNow')} variant="secondary" onPress={declineOffer} />
    </>
  );
  return (
    <StatusScreen
      icon={BIOMETRIC_ICONS[kind]}
      title={t(`biometrics.${kind}.offer`)}
      description={t('biometrics.offerDescription')}
      footer={footer}
    />
  );
}
