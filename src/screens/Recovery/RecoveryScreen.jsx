import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import ScanFace from 'lucide-react-native/icons/scan-face';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';

import { Button, QueryView, StepScreen } from '../../components';
import { AttemptsLeft } from '../../features/identityCheck/AttemptsLeft';
import { Outcome } from '../../features/identityCheck/Outcome';
import { PhotoTips } from '../../features/identityCheck/PhotoTips';
import { SupportButton } from '../../features/identityCheck/SupportButton';
import { WaitingIndicator } from '../../features/identityCheck/WaitingIndicator';
import { useRecovery } from '../../services/recovery';

const STATE_MARKS = {
  none: { icon: ScanFace, tone: 'info' },
  pending: { icon: Clock, tone: 'info' },
  approved: { icon: Check, tone: 'accent' },
  rejected: { icon: ScanFace, tone: 'danger' },
  failed: { icon: ScanFace, tone: 'warning' },
  final: { icon: ShieldAlert, tone: 'danger' },
};

function getRecoveryState(recovery) {
  if (recovery.requires_support) return 'final';
  return recovery.reason === 'check_failed' ? 'failed' : recovery.status;
}

export function RecoveryScreen({ navigation }) {
  const { t } = useTranslation('kyc');
  const query = useRecovery();

  if (!query.data) {
    return (
      <StepScreen>
        <QueryView query={query} />
      </StepScreen>
    );
  }

  const state = getRecoveryState(query.data);
  const needsSelfie = ['none', 'rejected', 'failed'].includes(state);
  const footer = (
    <>
      {needsSelfie && (
        <Button
          label={t(state === 'none' ? 'photos.selfie.action' : 'common:actions.retry')}
          onPress={() => navigation.navigate('RecoverySelfie')}
        />
      )}
      {state === 'approved' ? (
        <Button
          label={t('recovery.setPasscode')}
          onPress={() => navigation.replace('RecoveryPasscode')}
        />
      ) : (
        <SupportButton variant={state === 'final' ? 'primary' : 'secondary'} />
      )}
    </>
  );

  return (
    <StepScreen footer={footer}>
      <Outcome
        {...STATE_MARKS[state]}
        title={t(`recovery.${state}.title`)}
        description={t(`recovery.${state}.description`)}
      >
        {state === 'pending' && <WaitingIndicator />}
        {needsSelfie && <PhotoTips subject="selfie" />}
        {state === 'rejected' && <AttemptsLeft count={query.data.attempts_left} />}
      </Outcome>
    </StepScreen>
  );
}
