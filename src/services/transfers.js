import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';

import { api, readData } from './api';

/** @typedef {import('./schema').components['schemas']} Schemas */

// These two are not hooks, so that a card number enters no cache.
export const createTransfer = (body) => readData(api.POST('/transfers', { body }));
export const lookUpCardholder = (cardNumber) =>
  readData(api.POST('/recipients/by-card', { body: { card_number: cardNumber } }));

export const fetchTransferQuote = (body) => readData(api.POST('/transfers/quote', { body }));

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['TransferLimit']>} */
export function useTransferLimit() {
  return useQuery({
    queryKey: ['transactions', 'transferLimit'],
    queryFn: () => readData(api.GET('/transfers/limit')),
  });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['Recipient'][]>} */
export function useRecentRecipients() {
  return useQuery({
    queryKey: ['transactions', 'recentRecipients'],
    queryFn: () => readData(api.GET('/recipients/recent')),
  });
}

// Lookups are rate limited, so each hook below asks only when its argument is set.

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['Recipient']>} */
export function useRecipient(recipientId) {
  const params = { path: { recipient_id: recipientId } };
  return useQuery({
    queryKey: ['recipients', 'id', recipientId],
    queryFn: recipientId
      ? () => readData(api.GET('/recipients/{recipient_id}', { params }))
      : skipToken,
  });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['Recipient']>} */
export function useRecipientByPhone(phone) {
  return useQuery({
    queryKey: ['recipients', 'phone', phone],
    queryFn: phone
      ? () => readData(api.POST('/recipients/by-phone', { body: { phone } }))
      : skipToken,
    gcTime: 0,
  });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['Recipient'][]>} */
export function useRecipientSearch(name) {
  const params = { query: { name } };
  return useQuery({
    queryKey: ['recipients', 'search', name],
    queryFn: name ? () => readData(api.GET('/recipients/search', { params })) : skipToken,
    placeholderData: keepPreviousData,
  });
}
