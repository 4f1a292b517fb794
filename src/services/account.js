import { useQuery } from '@tanstack/react-query';

import { api, readData } from './api';
import { PERSISTED } from './queryClient';

/** @returns {import('@tanstack/react-query').UseQueryResult<import('./schema').components['schemas']['Account']>} */
export function useAccount() {
  return useQuery({
    queryKey: ['account'],
    queryFn: () => readData(api.GET('/account')),
    ...PERSISTED,
  });
}
