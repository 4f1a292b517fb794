import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { api, readData } from './api';

const POLL_INTERVAL_MS = 3000;

const buildParams = (transactionId) => ({ path: { transaction_id: transactionId } });

/** @returns {import('@tanstack/react-query').UseQueryResult<import('./schema').components['schemas']['TopupOptions']>} */
export function useTopUpOptions() {
  return useQuery({
    queryKey: ['transactions', 'topupOptions'],
    queryFn: () => readData(api.GET('/topups/options')),
  });
}

/** Not a hook, so that the card's number and CVV enter no cache. */
export const createTopUp = (body) => readData(api.POST('/topups', { body }));

/**
 * Reads a top-up, and polls it while `isVisible`.
 * @returns {import('@tanstack/react-query').UseQueryResult<import('./schema').components['schemas']['Topup']>}
 */
export function useTopUp(transactionId, isVisible) {
  return useQuery({
    queryKey: ['transactions', 'topup', transactionId],
    queryFn: () =>
      readData(api.GET('/topups/{transaction_id}', { params: buildParams(transactionId) })),
    refetchInterval: isVisible && POLL_INTERVAL_MS,
    gcTime: 0,
  });
}

export function useCancelTopUp(transactionId) {
  const queryClient = useQueryClient();
  const params = buildParams(transactionId);
  return useMutation({
    mutationFn: () => readData(api.POST('/topups/{transaction_id}/cancel', { params })),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['transactions'] }),
  });
}
