import { IdDetailsScreen } from './IdDetailsScreen';
import { IdentityPhotoScreen } from './IdentityPhotoScreen';
import { PhotoChecklistScreen } from './PhotoChecklistScreen';
import { VerificationScreen } from './VerificationScreen';

export const verificationRoutes = {
  Verification: VerificationScreen,
  IdDetails: IdDetailsScreen,
  PhotoChecklist: PhotoChecklistScreen,
  IdentityPhoto: IdentityPhotoScreen,
};
