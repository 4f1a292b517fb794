import { PhotoCapture } from '../../features/photoCapture/PhotoCapture';
import { useUploadIdentityPhoto } from '../../services/kyc';

export function IdentityPhotoScreen({ navigation, route }) {
  const { photoKind } = route.params;
  return (
    <PhotoCapture
      photoKind={photoKind}
      upload={useUploadIdentityPhoto(photoKind)}
      onUploaded={() => navigation.popTo('PhotoChecklist')}
    />
  );
}
