import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { api, readData } from './api';
import { usePhotoUpload } from './photoUpload';

/** @typedef {import('./schema').components['schemas']['Verification']} Verification */

const QUERY_KEY = ['kyc'];
const PENDING_POLL_INTERVAL_MS = 5000;

/** The `refetchInterval` of a check that the identity provider decides. */
export const getCheckPollInterval = (query) =>
  query.state.data?.status === 'pending' && PENDING_POLL_INTERVAL_MS;

/** @returns {import('@tanstack/react-query').UseQueryResult<Verification>} */
export function useVerification() {
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => readData(api.GET('/kyc/status')),
    refetchInterval: getCheckPollInterval,
  });
}

function useVerificationMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (verification) => queryClient.setQueryData(QUERY_KEY, verification),
    // The request may have arrived, or another session may have submitted.
    onError: () => void queryClient.invalidateQueries({ queryKey: QUERY_KEY }),
  });
}

export const useSaveIdentityDetails = () =>
  useVerificationMutation((body) => readData(api.PUT('/kyc/details', { body })));

export const useSubmitVerification = () =>
  useVerificationMutation(() => readData(api.POST('/kyc')));

export const useUploadIdentityPhoto = (kind) =>
  usePhotoUpload({ path: '/kyc/photos/{kind}', params: { path: { kind } }, queryKey: QUERY_KEY });
