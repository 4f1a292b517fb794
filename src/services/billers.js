import { skipToken, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { api, readData } from './api';

/** @typedef {import('./schema').components['schemas']} Schemas */

const CATALOG_STALE_TIME_MS = 60 * 60_000;

const getBillKey = (billerId, subscriberNo) => ['payees', 'due', billerId, subscriberNo];

function fetchBill(billerId, subscriberNo) {
  const params = { path: { biller_id: billerId }, query: { subscriber_no: subscriberNo } };
  return readData(api.GET('/billers/{biller_id}/due', { params }));
}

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
  return useQuery({
    queryKey: getBillKey(billerId, subscriberNo),
    queryFn: subscriberNo ? () => fetchBill(billerId, subscriberNo) : skipToken,
  });
}

/** Looks up an identifier as the user typed it, and caches the bill for `useAmountDue`. */
export function useLookUpBill(billerId) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (text) => fetchBill(billerId, text),
    onSuccess: (bill) => queryClient.setQueryData(getBillKey(billerId, bill.subscriber_no), bill),
  });
}

/** @param {Schemas['BillerQuoteRequest']} body */
export const fetchPaymentQuote = (body) => readData(api.POST('/payments/quote', { body }));

/** @param {Schemas['BillerPaymentRequest']} body */
export const createPayment = (body) => readData(api.POST('/payments', { body }));
