import { useEffect, useEffectEvent } from 'react';

import { QueryView, StepScreen } from '../../components';
import { useVerification } from '../../services/kyc';
import { ExitButton } from './ExitButton';
import { IdDetailsScreen } from './IdDetailsScreen';
import { VerificationResult } from './VerificationResult';

/** The first screen of verification: the details form, or the result once there is one. */
export function VerificationScreen({ navigation }) {
  const query = useVerification();
  const verification = query.data;
  const isLoaded = verification !== undefined;

  const resumeAtPhotos = useEffectEvent(() => {
    if (verification.status === 'none' && verification.details) {
      navigation.navigate('PhotoChecklist');
    }
  });
  useEffect(() => {
    if (isLoaded) resumeAtPhotos();
  }, [isLoaded]);

  if (!isLoaded) {
    return (
      <StepScreen leading={<ExitButton />}>
        <QueryView query={query} />
      </StepScreen>
    );
  }
  if (verification.status === 'none') return <IdDetailsScreen leading={<ExitButton />} />;
  return <VerificationResult verification={verification} />;
}
