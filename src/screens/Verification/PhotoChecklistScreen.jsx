import Lock from 'lucide-react-native/icons/lock';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ErrorNotice, Notice, RowGroup, StepScreen, TextButton } from '../../components';
import { PhotoTips } from '../../features/identityCheck/PhotoTips';
import { useSubmitVerification, useVerification } from '../../services/kyc';
import { PhotoRow } from './PhotoRow';
import { useOnboardingStep } from './useOnboardingStep';

export function PhotoChecklistScreen({ navigation }) {
  const { t } = useTranslation('kyc');
  const { status, details, photos, requires_support: requiresSupport } = useVerification().data;
  const submission = useSubmitVerification();
  const nextPhoto = photos.find((photo) => !photo.is_uploaded);
  const openCamera = (photo) => navigation.navigate('IdentityPhoto', { photoKind: photo.kind });

  const isFinished = submission.isSuccess || status === 'pending' || !details || requiresSupport;
  useEffect(() => {
    if (isFinished) navigation.popTo('Verification');
  }, [isFinished, navigation]);

  const footer = nextPhoto ? (
    <Button label={t(`photos.${nextPhoto.kind}.action`)} onPress={() => openCamera(nextPhoto)} />
  ) : (
    <>
      <ErrorNotice error={submission.error} />
      <Button
        label={t('checklist.submit')}
        isLoading={submission.isPending}
        onPress={submission.mutate}
      />
    </>
  );

  return (
    <StepScreen
      step={useOnboardingStep(3)}
      title={t('checklist.title')}
      subtitle={details && t(`documents.${details.doc_type}.photoSummary`)}
      footer={footer}
    >
      <RowGroup>
        {photos.map((photo) => (
          <PhotoRow key={photo.kind} photo={photo} onPress={() => openCamera(photo)} />
        ))}
      </RowGroup>
      <PhotoTips subject="document" />
      <Notice tone="accent" icon={Lock} message={t('checklist.privacy')} />
      {status === 'rejected' && (
        <TextButton
          label={t('checklist.editDetails')}
          onPress={() => navigation.popTo('IdDetails')}
        />
      )}
    </StepScreen>
  );
}
