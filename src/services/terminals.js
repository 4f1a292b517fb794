import { useQuery } from '@tanstack/react-query';

import { api, readData } from './api';

const CATALOG_STALE_TIME_MS = 60 * 60 * 1000;

/** @returns {import('@tanstack/react-query').UseQueryResult<import('./schema').components['schemas']['TerminalCatalog']>} */
export function useTerminalCatalog() {
  return useQuery({
    queryKey: ['terminals'],
    queryFn: () => readData(api.GET('/terminals')),
    staleTime: CATALOG_STALE_TIME_MS,
  });
}
