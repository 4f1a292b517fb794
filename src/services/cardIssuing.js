import { useMutation, useQueryClient } from '@tanstack/react-query';

import { api, readData } from './api';

const AUTOMATIC_RETRY_COUNT = 3;

/** Issues the card, retrying through a short outage. The server issues one card per user. */
export function useIssueCard() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => readData(api.POST('/card')),
    retry: (failureCount, error) => error.isOutcomeUnknown && failureCount < AUTOMATIC_RETRY_COUNT,
    async onSuccess() {
      // Invalidation does not restart a first fetch, which may have read the account with no card.
      await queryClient.cancelQueries({ queryKey: ['account'] });
      await queryClient.invalidateQueries({ queryKey: ['account'] });
    },
  });
}
