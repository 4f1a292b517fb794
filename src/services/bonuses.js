import { useQuery } from '@tanstack/react-query';

import { api, readData } from './api';
import { PERSISTED } from './queryClient';

/** @returns {import('@tanstack/react-query').UseQueryResult<import('./schema').components['schemas']['BonusOverview']>} */
export function useBonuses() {
  return useQuery({
    queryKey: ['bonuses', 'overview'],
    queryFn: () => readData(api.GET('/bonuses')),
    ...PERSISTED,
  });
}
