import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { api, readData } from './api';
import { PERSISTED } from './queryClient';

/** @typedef {import('./schema').components['schemas']} Schemas */
/** @typedef {import('./schema').operations['list_transactions']['parameters']['query']} Filters */

const PENDING_POLL_INTERVAL_MS = 4000;

const getTransactionKey = (transactionId) => ['transactions', 'detail', transactionId];
const flattenPages = ({ pages }) => pages.flatMap((page) => page.items);

/** Stores a transaction that another response carried, so that its receipt opens at once. */
export function cacheTransaction(queryClient, transaction) {
  queryClient.setQueryData(getTransactionKey(transaction.id), transaction);
}

/**
 * Polls while the transaction is pending and `isVisible`.
 * @returns {import('@tanstack/react-query').UseQueryResult<Schemas['Transaction']>}
 */
export function useTransaction(transactionId, { isVisible = false } = {}) {
  const params = { path: { transaction_id: transactionId } };
  return useQuery({
    queryKey: getTransactionKey(transactionId),
    queryFn: () => readData(api.GET('/transactions/{transaction_id}', { params })),
    staleTime: 0,
    refetchInterval: ({ state }) =>
      isVisible && state.data?.status === 'pending' && PENDING_POLL_INTERVAL_MS,
    ...PERSISTED,
  });
}

/**
 * `data` holds the transactions of every loaded page. A change refetches all of those pages, so a
 * list that is not `isVisible` waits until it is.
 * @param {Filters} filters
 * @returns {import('@tanstack/react-query').UseInfiniteQueryResult<Schemas['Transaction'][]>}
 */
export function useTransactions(filters, { isVisible = true, isPersisted = false } = {}) {
  return useInfiniteQuery({
    queryKey: ['transactions', 'list', filters],
    queryFn: ({ pageParam }) =>
      readData(api.GET('/transactions', { params: { query: { ...filters, cursor: pageParam } } })),
    initialPageParam: null,
    getNextPageParam: (page) => page.next_cursor,
    select: flattenPages,
    subscribed: isVisible,
    ...(isPersisted && PERSISTED),
  });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['MonthSummary']>} */
export function useMonthSummary(month, { isVisible }) {
  return useQuery({
    queryKey: ['transactions', 'summary', month],
    queryFn: () => readData(api.GET('/transactions/summary', { params: { query: { month } } })),
    enabled: Boolean(month),
    subscribed: isVisible,
    ...PERSISTED,
  });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['Statement']>} */
export function useStatement(month) {
  return useQuery({
    queryKey: ['transactions', 'statement', month],
    queryFn: () => readData(api.GET('/transactions/statement', { params: { query: { month } } })),
  });
}

export function fetchTransactionByKey(idempotencyKey) {
  const params = { path: { idempotency_key: idempotencyKey } };
  return readData(api.GET('/transactions/by-key/{idempotency_key}', { params }));
}
