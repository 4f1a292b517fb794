import { useMutation, useQueryClient } from '@tanstack/react-query';

import { api, readData } from './api';

/** Returns a function that awaits an API call that changes the card, and updates the account. */
function useCardChange() {
  const queryClient = useQueryClient();
  return async function applyCardChange(call) {
    try {
      const card = await readData(call);
      queryClient.setQueryData(['account'], (account) => account && { ...account, card });
    } catch (error) {
      // After a timeout the change may have been made.
      queryClient.invalidateQueries({ queryKey: ['account'] });
      throw error;
    }
  };
}

function useCardMutation(sendRequest, options) {
  const applyCardChange = useCardChange();
  return useMutation({
    mutationFn: (variables) => applyCardChange(sendRequest(variables)),
    ...options,
  });
}

export const useFreezeCard = () => useCardMutation(() => api.POST('/card/freeze'));

/** Not a mutation, whose variables would keep the passcode while the screen is mounted. */
export function useUnfreezeCard() {
  const applyCardChange = useCardChange();
  return (approval) => applyCardChange(api.POST('/card/unfreeze', { body: { approval } }));
}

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
