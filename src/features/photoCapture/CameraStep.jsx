import Images from 'lucide-react-native/icons/images';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, View } from 'react-native';

import { IconButton, Notice, Screen } from '../../components';
import { fixedColors } from '../../constants/colors';
import { useAdapters } from '../../context/AdaptersContext';
import { playKeyHaptic } from '../../utils/haptics';
import { PhotoFrame } from './PhotoFrame';

function ShutterButton({ isDisabled, isLoading, onPress }) {
  const { t } = useTranslation('kyc');
  return (
    <Pressable
      role="button"
      aria-label={t('capture.takePhoto')}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      className={`h-20 w-20 rounded-full border-4 border-white p-1 ${isDisabled ? 'opacity-40' : 'active:opacity-70'}`}
    >
      <View className="flex-1 items-center justify-center rounded-full bg-white">
        {isLoading && <ActivityIndicator aria-hidden color={fixedColors.ink} />}
      </View>
    </Pressable>
  );
}

export function CameraStep({ photoKind, errorText, isLoading, onCapture, onPick, onCameraError }) {
  const { t } = useTranslation('kyc');
  const { CameraPreview } = useAdapters().camera;
  const previewRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const isDocument = photoKind !== 'selfie';

  function capturePhoto() {
    playKeyHaptic();
    onCapture(previewRef.current.takePhoto);
  }

  const footer = (
    <>
      {Boolean(errorText) && <Notice tone="danger" message={errorText} />}
      <View className="flex-row items-center justify-center gap-12 py-3">
        {onPick && (
          <IconButton
            icon={Images}
            label={t('capture.pickPhoto')}
            isDisabled={isLoading}
            onPress={onPick}
          />
        )}
        <ShutterButton isDisabled={!isReady} isLoading={isLoading} onPress={capturePhoto} />
        {isDocument && (
          <IconButton
            icon={isTorchOn ? Zap : ZapOff}
            tone={isTorchOn ? 'accent' : 'text'}
            label={t(isTorchOn ? 'capture.torchOff' : 'capture.torchOn')}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        )}
      </View>
    </>
  );

  return (
    <Screen isNight hasOfflineBanner={false} title={t(`photos.${photoKind}.title`)} footer={footer}>
      <PhotoFrame
        photoKind={photoKind}
        title={t(`photos.${photoKind}.instruction`)}
        description={t(isDocument ? 'capture.documentHint' : 'capture.selfieHint')}
      >
        <CameraPreview
          ref={previewRef}
          photoKind={photoKind}
          isTorchOn={isTorchOn}
          onReady={() => setIsReady(true)}
          onError={onCameraError}
        />
      </PhotoFrame>
    </Screen>
  );
}
