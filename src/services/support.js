import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { use } from 'react';

import { CoverContext } from '../context/CoverContext';
import { useSession } from '../features/session/SessionContext';
import { api, readData } from './api';

/** The lock screen sees fewer tickets than the app below it, so the two share no cache entry. */
function useSupportScope() {
  const isCovered = use(CoverContext);
  const isOnLockScreen = useSession().status === 'locked' && !isCovered;
  return { scopeKey: ['support', isOnLockScreen ? 'locked' : 'all'], isCovered };
}

const buildTicketParams = (ticketId) => ({ path: { ticket_id: ticketId } });

/** @returns {import('@tanstack/react-query').UseQueryResult<import('./schema').components['schemas']['TicketSummary'][]>} */
export function useTickets() {
  const { scopeKey, isCovered } = useSupportScope();
  return useQuery({
    queryKey: [...scopeKey, 'list'],
    queryFn: async () => (await readData(api.GET('/support/tickets'))).items,
    enabled: !isCovered,
  });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<import('./schema').components['schemas']['Ticket']>} */
export function useTicket(ticketId) {
  const { scopeKey, isCovered } = useSupportScope();
  const params = buildTicketParams(ticketId);
  return useQuery({
    queryKey: [...scopeKey, ticketId],
    queryFn: () => readData(api.GET('/support/tickets/{ticket_id}', { params })),
    enabled: Boolean(ticketId) && !isCovered,
  });
}

/**
 * Returns a function that sends `message` and returns its ticket, which it opens when `ticketId` is
 * undefined. It is no mutation, because the mutation cache would hold the unmasked text.
 */
export function useSendSupportMessage() {
  const queryClient = useQueryClient();
  const { scopeKey } = useSupportScope();

  return async function sendSupportMessage({ ticketId, transactionId, message }) {
    const params = buildTicketParams(ticketId);
    const ticket = await readData(
      ticketId
        ? api.POST('/support/tickets/{ticket_id}/messages', { params, body: message })
        : api.POST('/support/tickets', { body: { ...message, transaction_id: transactionId } }),
    );
    queryClient.setQueryData([...scopeKey, ticket.id], ticket);
    queryClient.invalidateQueries({ queryKey: [...scopeKey, 'list'] });
    return ticket;
  };
}

export function useMarkTicketRead() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ ticketId, newestId }) =>
      readData(
        api.POST('/support/tickets/{ticket_id}/read', {
          params: buildTicketParams(ticketId),
          body: { newest_id: newestId },
        }),
      ),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['support'] }),
  });
}
