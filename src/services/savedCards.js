import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { api, readData } from './api';

const SAVED_CARDS_KEY = ['savedCards'];

const buildParams = (savedCardId) => ({ path: { saved_card_id: savedCardId } });

/**
 * Lists the cards saved for `purpose` ('topup' or 'transfer_dest'), or all of them.
 * @returns {import('@tanstack/react-query').UseQueryResult<import('./schema').components['schemas']['SavedCard'][]>}
 */
export function useSavedCards(purpose) {
  return useQuery({
    queryKey: SAVED_CARDS_KEY,
    queryFn: () => readData(api.GET('/saved-cards')),
    select: (cards) => cards.filter((card) => !purpose || card.purpose === purpose),
  });
}

function useSavedCardMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: SAVED_CARDS_KEY }),
  });
}

export function useRenameSavedCard() {
  return useSavedCardMutation(({ id, label }) =>
    readData(
      api.PATCH('/saved-cards/{saved_card_id}', { params: buildParams(id), body: { label } }),
    ),
  );
}

export function useDeleteSavedCard() {
  return useSavedCardMutation((id) =>
    readData(api.DELETE('/saved-cards/{saved_card_id}', { params: buildParams(id) })),
  );
}
