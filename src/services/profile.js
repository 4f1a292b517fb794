import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { api, readData } from './api';

const PROFILE_KEY = ['profile'];

const updatePreferences = (body) => readData(api.PATCH('/profile', { body }));

/** @returns {import('@tanstack/react-query').UseQueryResult<import('./schema').components['schemas']['Profile']>} */
export function useProfile() {
  return useQuery({ queryKey: PROFILE_KEY, queryFn: () => readData(api.GET('/profile')) });
}

export function useSetFindable() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (findable) => updatePreferences({ findable }),
    onSuccess: (preferences) =>
      queryClient.setQueryData(PROFILE_KEY, (profile) => profile && { ...profile, ...preferences }),
  });
}

/** Sets the language of pushes and SMS. */
export function useSetMessageLanguage() {
  return useMutation({
    mutationFn: (language) => updatePreferences({ language }),
    // Changes that share a scope are sent in order.
    scope: { id: 'language' },
  });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<import('./schema').components['schemas']['ClosurePreview']>} */
export function useClosurePreview() {
  return useQuery({
    // Under 'account', so that a change of the balance refreshes it.
    queryKey: ['account', 'closure'],
    queryFn: () => readData(api.GET('/account/closure')),
    gcTime: 0,
  });
}

/** Not a mutation, whose variables would keep the passcode while the screen is mounted. */
export function useCloseAccount() {
  const queryClient = useQueryClient();
  return async function closeAccount(approval) {
    try {
      await readData(api.POST('/account/closure', { body: { approval } }));
    } catch (error) {
      queryClient.invalidateQueries({ queryKey: ['account', 'closure'] });
      throw error;
    }
  };
}
