import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import ScanFace from 'lucide-react-native/icons/scan-face';
import ScanLine from 'lucide-react-native/icons/scan-line';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';

import { Button, Notice, RowGroup, StepScreen } from '../../components';
import { AttemptsLeft } from '../../features/identityCheck/AttemptsLeft';
import { Outcome } from '../../features/identityCheck/Outcome';
import { SupportButton } from '../../features/identityCheck/SupportButton';
import { WaitingIndicator } from '../../features/identityCheck/WaitingIndicator';
import { useSession } from '../../features/session/SessionContext';
import { ExitButton } from './ExitButton';
import { PhotoRow } from './PhotoRow';
import { useOnboardingStep } from './useOnboardingStep';

// Reasons that a new photo alone does not resolve.
const DETAILS_REASONS = ['details_mismatch', 'document_expired'];
// Final reasons with an explanation of their own.
const EXPLAINED_FINAL_REASONS = ['personal_code_in_use', 'approval_withdrawn'];

function ResultScreen({ textKey, footer, ...outcomeProps }) {
  const { t } = useTranslation('kyc');
  return (
    <StepScreen step={useOnboardingStep(3)} leading={<ExitButton />} footer={footer}>
      <Outcome
        title={t(`${textKey}.title`)}
        description={t(`${textKey}.description`)}
        {...outcomeProps}
      />
    </StepScreen>
  );
}

function PendingResult() {
  const { t } = useTranslation('kyc');
  const footer = (
    <>
      <Notice icon={Bell} message={t('result.pending.safeToLeave')} />
      <SupportButton />
    </>
  );
  return (
    <ResultScreen textKey="result.pending" icon={Clock} tone="info" footer={footer}>
      <WaitingIndicator />
    </ResultScreen>
  );
}

function ApprovedResult({ requiresSelfie }) {
  const { t } = useTranslation('kyc');
  const navigation = useNavigation();
  const isOnboarding = useSession().status === 'onboarding';

  if (!isOnboarding) {
    const footer = <Button label={t('common:actions.done')} onPress={navigation.goBack} />;
    return <ResultScreen textKey="result.confirmed" icon={Check} tone="accent" footer={footer} />;
  }
  const footer = (
    <Button
      label={t('common:actions.continue')}
      onPress={() => navigation.navigate(requiresSelfie ? 'Recovery' : 'PasscodeSetup')}
    />
  );
  return requiresSelfie ? (
    <ResultScreen textKey="result.otherSession" icon={ScanFace} tone="info" footer={footer} />
  ) : (
    <ResultScreen textKey="result.approved" icon={Check} tone="accent" footer={footer} />
  );
}

function RejectedResult({ verification }) {
  const { t } = useTranslation('kyc');
  const navigation = useNavigation();
  const { reason, details, photos } = verification;
  const rejectedPhotos = photos.filter((photo) => photo.was_rejected);
  const retryRoute = !details || DETAILS_REASONS.includes(reason) ? 'IdDetails' : 'PhotoChecklist';
  const footer = (
    <>
      <Button label={t('common:actions.retry')} onPress={() => navigation.navigate(retryRoute)} />
      <SupportButton />
    </>
  );
  return (
    <ResultScreen textKey={`reasons.${reason}`} icon={ScanLine} tone="danger" footer={footer}>
      {rejectedPhotos.length > 0 && (
        <RowGroup>
          {rejectedPhotos.map((photo) => (
            <PhotoRow
              key={photo.kind}
              photo={photo}
              onPress={() => navigation.navigate('IdentityPhoto', { photoKind: photo.kind })}
            />
          ))}
        </RowGroup>
      )}
      <AttemptsLeft count={verification.attempts_left} />
    </ResultScreen>
  );
}

function FinalResult({ reason }) {
  const { t } = useTranslation('kyc');
  const textKey = `reasons.${reason ?? 'declined'}`;
  const hasExplanation = EXPLAINED_FINAL_REASONS.includes(reason);
  return (
    <ResultScreen
      textKey={textKey}
      description={t(hasExplanation ? `${textKey}.description` : 'result.noAttemptsLeft')}
      icon={ShieldAlert}
      tone="danger"
      footer={<SupportButton variant="primary" />}
    />
  );
}

export function VerificationResult({ verification }) {
  if (verification.status === 'pending') return <PendingResult />;
  if (verification.status === 'approved') {
    return <ApprovedResult requiresSelfie={verification.requires_selfie} />;
  }
  if (verification.requires_support) return <FinalResult reason={verification.reason} />;
  return <RejectedResult verification={verification} />;
}
