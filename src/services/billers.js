import { skipToken, useQuery } from '@tanstack/react-query';

import { api, readData } from './api';

/** @typedef {import('./schema').components['schemas']} Schemas */

const CATALOG_STALE_TIME_MS = 60 * 60_000;

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['Biller'][]>} */
export function useBillers() {
  return useQuery({
    queryKey: ['billers'],
    queryFn: async () => (await readData(api.GET('/billers'))).items,
    staleTime: CATALOG_STALE_TIME_MS,
    gcTime: CATALOG_STALE_TIME_MS,
  });
}

/**
 * Asks the biller about `subscriberNo`, unless it is null. A payment refreshes the answer.
 * @returns {import('@tanstack/react-query').UseQueryResult<Schemas['Bill']>}
 */
export function useAmountDue(billerId, subscriberNo) {
  const params = { path: { biller_id: billerId }, query: { subscriber_no: subscriberNo } };
  return useQuery({
    queryKey: ['payees', 'due', billerId, subscriberNo],
    queryFn: subscriberNo
      ? () => readData(api.GET('/billers/{biller_id}/due', { params }))
      : skipToken,
  });
}

/** @param {Schemas['BillerQuoteRequest']} body */
export const fetchPaymentQuote = (body) => readData(api.POST('/payments/quote', { body }));

/** @param {Schemas['BillerPaymentRequest']} body */
export const createPayment = (body) => readData(api.POST('/payments', { body }));
