import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { api, readData } from './api';

/** @typedef {import('./schema').components['schemas']['Payee']} Payee */

const LIST_KEY = ['payees', 'list'];

const buildParams = (payeeId) => ({ path: { payee_id: payeeId } });
const fetchPayees = async () => (await readData(api.GET('/payees'))).items;

/** @returns {import('@tanstack/react-query').UseQueryResult<Payee[]>} */
export function usePayees() {
  return useQuery({ queryKey: LIST_KEY, queryFn: fetchPayees });
}

/**
 * Its data is null for a payee that was deleted.
 * @returns {import('@tanstack/react-query').UseQueryResult<Payee | null>}
 */
export function usePayee(payeeId) {
  return useQuery({
    queryKey: LIST_KEY,
    queryFn: fetchPayees,
    select: (payees) => payees.find((payee) => payee.id === payeeId) ?? null,
  });
}

/** Returns a function that applies a result to the cached list, then refreshes all payee data. */
function usePayeeCacheUpdate(updatePayees = upsertPayee) {
  const queryClient = useQueryClient();
  return function updatePayeeCache(result, variables) {
    queryClient.setQueryData(
      LIST_KEY,
      (payees) => payees && updatePayees(payees, result, variables),
    );
    queryClient.invalidateQueries({ queryKey: ['payees'] });
  };
}

function usePayeeMutation(mutationFn, updatePayees) {
  return useMutation({ mutationFn, onSuccess: usePayeeCacheUpdate(updatePayees) });
}

function upsertPayee(payees, changedPayee) {
  const index = payees.findIndex((payee) => payee.id === changedPayee.id);
  return index === -1
    ? [...payees, changedPayee]
    : [...payees.slice(0, index), changedPayee, ...payees.slice(index + 1)];
}

/** Takes `{ biller_id, subscriber_no, nickname }`. */
export function useSavePayee() {
  return usePayeeMutation((body) => readData(api.POST('/payees', { body })));
}

export function useRenamePayee() {
  return usePayeeMutation(({ payeeId, nickname }) =>
    readData(api.PATCH('/payees/{payee_id}', { params: buildParams(payeeId), body: { nickname } })),
  );
}

export function useDeletePayee() {
  return usePayeeMutation(
    (payeeId) => readData(api.DELETE('/payees/{payee_id}', { params: buildParams(payeeId) })),
    (payees, _, payeeId) => payees.filter((payee) => payee.id !== payeeId),
  );
}

/** Also resumes a paused autopay. Not a mutation, whose variables would keep the passcode. */
export function useSetAutopay() {
  const updatePayeeCache = usePayeeCacheUpdate();
  return async function setAutopay({ payeeId, ...body }) {
    const params = buildParams(payeeId);
    updatePayeeCache(await readData(api.PUT('/payees/{payee_id}/autopay', { params, body })));
  };
}

export function usePauseAutopay() {
  return usePayeeMutation((payeeId) =>
    readData(api.POST('/payees/{payee_id}/autopay/pause', { params: buildParams(payeeId) })),
  );
}

export function useRemoveAutopay() {
  return usePayeeMutation((payeeId) =>
    readData(api.DELETE('/payees/{payee_id}/autopay', { params: buildParams(payeeId) })),
  );
}
