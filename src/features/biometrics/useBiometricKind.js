import { useQuery } from '@tanstack/react-query';
import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import ScanFace from 'lucide-react-native/icons/scan-face';

import { useAdapters } from '../../context/AdaptersContext';

export const BIOMETRIC_ICONS = { face: ScanFace, fingerprint: Fingerprint };

/** Returns 'face', 'fingerprint' or null; undefined while loading. It follows the phone's settings. */
export function useBiometricKind({ isEnabled = true } = {}) {
  const { biometrics } = useAdapters();
  return useQuery({
    queryKey: ['biometricKind'],
    queryFn: () => biometrics.getKind(),
    enabled: isEnabled,
    networkMode: 'always',
    staleTime: 0,
  }).data;
}
