import { useQuery } from '@tanstack/react-query';

import { api, readData } from './api';
import { getCheckPollInterval } from './kyc';
import { usePhotoUpload } from './photoUpload';

const QUERY_KEY = ['recovery'];

/** @returns {import('@tanstack/react-query').UseQueryResult<import('./schema').components['schemas']['Recovery']>} */
export function useRecovery() {
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => readData(api.GET('/recovery')),
    refetchInterval: getCheckPollInterval,
    // A match is used once and expires, so a cached one must not be shown.
    gcTime: 0,
  });
}

export const useUploadRecoverySelfie = () =>
  usePhotoUpload({ path: '/recovery/selfie', queryKey: QUERY_KEY });
