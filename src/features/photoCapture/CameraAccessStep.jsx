import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Notice, Screen } from '../../components';

/** Explains why there is no preview. `cause` is 'undetermined', 'denied' or 'failed'. */
export function CameraAccessStep({ photoKind, cause, errorText, isLoading, onResolve, onPick }) {
  const { t } = useTranslation('kyc');
  const isFirstRequest = cause === 'undetermined';
  const footer = (
    <>
      {Boolean(errorText) && <Notice tone="danger" message={errorText} />}
      <Button label={t(`cameraAccess.${cause}.action`)} onPress={onResolve} />
      {onPick && (
        <Button
          label={t('capture.pickPhoto')}
          icon={Images}
          variant="secondary"
          isLoading={isLoading}
          onPress={onPick}
        />
      )}
    </>
  );
  return (
    <Screen isNight hasOfflineBanner={false} title={t(`photos.${photoKind}.title`)} footer={footer}>
      <EmptyState
        icon={isFirstRequest ? Camera : CameraOff}
        tone={isFirstRequest ? 'accent' : 'warning'}
        title={t(`cameraAccess.${cause}.title`)}
        description={t(`cameraAccess.${cause}.description`)}
      />
    </Screen>
  );
}
