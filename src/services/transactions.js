import { useQuery } from '@tanstack/react-query';

import { api, readData } from './api';
import { PERSISTED } from './queryClient';

const getTransactionKey = (transactionId) => ['transactions', 'detail', transactionId];

/** Stores a transaction that another response carried, so that its receipt opens at once. */
export function cacheTransaction(queryClient, transaction) {
  queryClient.setQueryData(getTransactionKey(transaction.id), transaction);
}

export function useTransaction(transactionId) {
  const params = { path: { transaction_id: transactionId } };
  return useQuery({
    queryKey: getTransactionKey(transactionId),
    queryFn: () => readData(api.GET('/transactions/{transaction_id}', { params })),
    staleTime: 0,
    ...PERSISTED,
  });
}

export function fetchTransactionByKey(idempotencyKey) {
  const params = { path: { idempotency_key: idempotencyKey } };
  return readData(api.GET('/transactions/by-key/{idempotency_key}', { params }));
}
