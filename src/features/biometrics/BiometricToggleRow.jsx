import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast, SwitchRow } from '../../components';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useIsOnline } from '../../hooks/useIsOnline';
import { ApprovalSheet } from '../approval/ApprovalSheet';
import { useBiometricApproval } from '../approval/useBiometricApproval';
import { useBiometricEnrolment } from './useBiometricEnrolment';
import { BIOMETRIC_ICONS, useBiometricKind } from './useBiometricKind';

/** A row for a `RowGroup`. On a phone without biometrics it is disabled and says why. */
export function BiometricToggleRow() {
  const { t } = useTranslation('auth');
  const showErrorToast = useErrorToast();
  const isOnline = useIsOnline();
  const kind = useBiometricKind();
  const isOn = Boolean(useBiometricApproval());
  const { enableBiometrics, disableBiometrics } = useBiometricEnrolment();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const title = t(kind ? `biometrics.${kind}.setting` : 'biometrics.setting');

  const disabling = useMutation({
    mutationFn: disableBiometrics,
    onError: (error) => showErrorToast(t('common:states.notSaved'), error),
  });

  async function handleApprove(approval) {
    const isEnabled = await enableBiometrics(approval);
    setIsSheetVisible(false);
    if (!isEnabled) showToast({ kind: 'warning', title: t('biometrics.notEnabled') });
  }

  return (
    <>
      <SwitchRow
        icon={BIOMETRIC_ICONS[kind ?? 'fingerprint']}
        title={title}
        subtitle={kind === null ? t('biometrics.unavailable') : undefined}
        isOn={isOn && !disabling.isPending}
        isDisabled={!kind || !isOnline || disabling.isPending}
        onChange={(isTurnedOn) => (isTurnedOn ? setIsSheetVisible(true) : disabling.mutate())}
      />
      <ApprovalSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        onApprove={handleApprove}
        description={t('biometrics.approval')}
      />
    </>
  );
}
