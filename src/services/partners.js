import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { api, readData } from './api';
import { PERSISTED, PERSISTED_CATALOG } from './queryClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

const SAVED_KEY = ['partners', 'saved'];
const NOT_MODIFIED = 304;

/** Adds the ETag to the catalog, and turns a 304 into a success with the cached catalog. */
async function requestCatalog(cachedCatalog) {
  const result = await api.GET('/partners', { headers: { 'If-None-Match': cachedCatalog?.etag } });
  const { status, headers } = result.response;
  if (status === NOT_MODIFIED) return { data: cachedCatalog, response: { ok: true } };
  return { ...result, data: { ...result.data, etag: headers.get('ETag') } };
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['PartnerCatalog']>} */
export function usePartnerCatalog() {
  return useQuery({
    queryKey: ['partners', 'catalog'],
    queryFn: ({ client, queryKey }) => readData(requestCatalog(client.getQueryData(queryKey))),
    // The ETag already tells whether the catalog changed.
    structuralSharing: false,
    ...PERSISTED_CATALOG,
  });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['PartnerEarnings']>} */
export function usePartnerEarnings(partnerId) {
  const params = { path: { partner_id: partnerId } };
  return useQuery({
    queryKey: ['bonuses', 'partner', partnerId],
    queryFn: () => readData(api.GET('/partners/{partner_id}/earnings', { params })),
  });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<string[]>} */
export function useSavedPartnerIds() {
  return useQuery({
    queryKey: SAVED_KEY,
    queryFn: async () => (await readData(api.GET('/saved-partners'))).partner_ids,
    ...PERSISTED,
  });
}

/** `mutate(isSaved)` changes the saved list at once, and undoes the change if the request fails. */
export function useSetPartnerSaved(partnerId) {
  const queryClient = useQueryClient();
  const params = { path: { partner_id: partnerId } };

  function updateCache(isSaved) {
    queryClient.setQueryData(SAVED_KEY, (ids = []) => {
      const otherIds = ids.filter((id) => id !== partnerId);
      return isSaved ? [...otherIds, partnerId] : otherIds;
    });
  }

  return useMutation({
    mutationKey: SAVED_KEY,
    // Quick presses reach the server in order.
    scope: { id: partnerId },
    mutationFn: (isSaved) =>
      readData((isSaved ? api.PUT : api.DELETE)('/saved-partners/{partner_id}', { params })),
    async onMutate(isSaved) {
      await queryClient.cancelQueries({ queryKey: SAVED_KEY });
      updateCache(isSaved);
    },
    onError: (error, isSaved) => updateCache(!isSaved),
    onSettled() {
      const isLastMutation = queryClient.isMutating({ mutationKey: SAVED_KEY }) === 1;
      if (isLastMutation) queryClient.invalidateQueries({ queryKey: SAVED_KEY });
    },
  });
}
