import { useEffect } from 'react';

import { showToast } from '../../components';
import { PhotoCapture } from '../../features/photoCapture/PhotoCapture';
import { useErrorText } from '../../hooks/useErrorText';
import { useUploadRecoverySelfie } from '../../services/recovery';

export function RecoverySelfieScreen({ navigation }) {
  const getErrorText = useErrorText();
  const upload = useUploadRecoverySelfie();

  const isSmsCodeExpired = upload.error?.code === 'sms_verification_required';
  const expiryText = isSmsCodeExpired ? getErrorText(upload.error) : null;
  useEffect(() => {
    if (!expiryText) return;
    showToast({ kind: 'warning', title: expiryText });
    navigation.popToTop();
  }, [expiryText, navigation]);

  return <PhotoCapture photoKind="selfie" upload={upload} onUploaded={navigation.goBack} />;
}
