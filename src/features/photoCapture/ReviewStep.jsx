import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';

import { Button, ErrorNotice, ProgressBar, Screen, Text } from '../../components';
import { PhotoFrame } from './PhotoFrame';

function UploadProgress({ progress }) {
  const { t } = useTranslation('kyc');
  return (
    <View className="h-[120px] justify-center gap-3 px-6">
      <ProgressBar label={t('review.uploadLabel')} value={progress} max={1} />
      <Text variant="small" tone="muted" isTabular className="text-center">
        {t('review.uploading', { percent: Math.round(progress * 100) })}
      </Text>
    </View>
  );
}

function ReviewActions({ error, onAccept, onRetake }) {
  const { t } = useTranslation('kyc');
  const isPhotoRefused = error?.code.startsWith('photo_');
  return (
    <>
      <ErrorNotice error={error} />
      {!isPhotoRefused && (
        <Button label={t(error ? 'common:actions.retry' : 'review.accept')} onPress={onAccept} />
      )}
      <Button
        label={t('review.retake')}
        variant={isPhotoRefused ? 'primary' : 'secondary'}
        onPress={onRetake}
      />
    </>
  );
}

export function ReviewStep({ photoKind, photo, upload, onAccept, onRetake }) {
  const { t } = useTranslation('kyc');
  const subject = photoKind === 'selfie' ? 'selfie' : 'document';
  const footer =
    upload.isPending || upload.isSuccess ? (
      <UploadProgress progress={upload.progress} />
    ) : (
      <ReviewActions error={upload.error} onAccept={onAccept} onRetake={onRetake} />
    );
  return (
    <Screen isNight hasOfflineBanner={false} title={t(`photos.${photoKind}.title`)} footer={footer}>
      <PhotoFrame
        photoKind={photoKind}
        title={t(`review.${subject}.title`)}
        description={t(`review.${subject}.description`)}
      >
        <Image
          alt={t(`photos.${photoKind}.title`)}
          source={{ uri: photo.uri }}
          // A camera photo is cropped as its preview was. A gallery photo can have any shape.
          resizeMode={photo.source === 'camera' ? 'cover' : 'contain'}
          style={{ flex: 1 }}
        />
      </PhotoFrame>
    </Screen>
  );
}
