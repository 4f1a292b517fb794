import { skipToken, useQuery } from '@tanstack/react-query';

import { api, readData } from './api';

/** @typedef {import('./schema').components['schemas']['MobileNumber']} MobileNumber */

/**
 * The user's own number first, then recent and saved ones.
 * @returns {import('@tanstack/react-query').UseQueryResult<MobileNumber[]>}
 */
export function useMobileNumbers() {
  return useQuery({
    queryKey: ['payees', 'mobileNumbers'],
    queryFn: async () => (await readData(api.GET('/mobile-numbers'))).items,
  });
}

/**
 * The operator and the last amount of `phone`, unless it is null.
 * @returns {import('@tanstack/react-query').UseQueryResult<MobileNumber>}
 */
export function useMobileNumberLookup(phone) {
  return useQuery({
    queryKey: ['payees', 'mobileNumbers', phone],
    queryFn: phone
      ? () => readData(api.GET('/mobile-numbers/lookup', { params: { query: { phone } } }))
      : skipToken,
  });
}
