import { openSettings } from 'expo-linking';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components';
import { CameraAccessStep } from './CameraAccessStep';
import { CameraStep } from './CameraStep';
import { ReviewStep } from './ReviewStep';
import { useCameraPermission } from './useCameraPermission';
import { usePreparedPhoto } from './usePreparedPhoto';

/** A screen that takes, reviews and uploads one photo. `upload` comes from `usePhotoUpload`. */
export function PhotoCapture({ photoKind, upload, onUploaded }) {
  const { t } = useTranslation('kyc');
  const permission = useCameraPermission();
  const { photo, isLoading, failedSource, loadFromCamera, loadFromGallery, discardPhoto } =
    usePreparedPhoto();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);

  function retakePhoto() {
    upload.reset();
    discardPhoto();
  }

  if (photo) {
    return (
      <ReviewStep
        photoKind={photoKind}
        photo={photo}
        upload={upload}
        onAccept={() => upload.mutate(photo.uri, { onSuccess: () => onUploaded() })}
        onRetake={retakePhoto}
      />
    );
  }
  if (!permission.status) return <Screen isNight title={t(`photos.${photoKind}.title`)} />;

  const stepProps = {
    photoKind,
    isLoading,
    errorText: failedSource && t(`capture.failed.${failedSource}`),
    // A selfie must be live.
    onPick: photoKind === 'selfie' ? undefined : loadFromGallery,
  };
  if (permission.status === 'granted' && !hasCameraFailed) {
    return (
      <CameraStep
        {...stepProps}
        onCapture={loadFromCamera}
        onCameraError={() => setHasCameraFailed(true)}
      />
    );
  }

  const cause = hasCameraFailed ? 'failed' : permission.status;
  const resolvers = {
    undetermined: permission.requestPermission,
    denied: openSettings,
    failed: () => setHasCameraFailed(false),
  };
  return <CameraAccessStep {...stepProps} cause={cause} onResolve={resolvers[cause]} />;
}
