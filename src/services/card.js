import { useMutation, useQueryClient } from '@tanstack/react-query';

import { api, readData } from './api';

/** @typedef {import('./schema').components['schemas']['Card']} Card */

/** @returns {import('@tanstack/react-query').UseMutationResult<Card>} */
function useCardMutation(sendRequest, options) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables) => readData(sendRequest(variables)),
    onSuccess: (card) =>
      queryClient.setQueryData(['account'], (account) => account && { ...account, card }),
    // After a timeout the change may have been made.
    onError: () => queryClient.invalidateQueries({ queryKey: ['account'] }),
    ...options,
  });
}

export const useFreezeCard = () => useCardMutation(() => api.POST('/card/freeze'));

export const useUnfreezeCard = () =>
  useCardMutation((approval) => api.POST('/card/unfreeze', { body: { approval } }));

export const useUpdateCardSwitches = () => useCardMutation((body) => api.PATCH('/card', { body }));

/** The phone's wallet already holds the card, so a failed request is repeated. */
export const useMarkWalletAdded = () =>
  useCardMutation(() => api.PUT('/card/wallet'), { retry: 2 });

/**
 * Not a query or a mutation, so that the number and the CVV stay out of React Query's caches.
 * @returns {Promise<import('./schema').components['schemas']['CardDetails']>}
 */
export const fetchCardDetails = (approval) =>
  readData(api.POST('/card/reveal', { body: { approval } }));

/** @returns {Promise<import('./schema').components['schemas']['WalletPayload']>} */
export const fetchWalletPayload = (approval) =>
  readData(api.POST('/card/wallet/payload', { body: { approval } }));
