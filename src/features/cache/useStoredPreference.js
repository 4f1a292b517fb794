import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useSession } from '../session/SessionContext';
import { buildUserStorageKey } from './userStorage';

/** Like `useState`, but kept on the phone for this user. The value is undefined while it loads. */
export function useStoredPreference(name, defaultValue) {
  const queryClient = useQueryClient();
  const storageKey = buildUserStorageKey(useSession().session.user_id, name);
  const queryKey = ['preferences', name];
  const { data } = useQuery({
    queryKey,
    queryFn: async () => JSON.parse(await AsyncStorage.getItem(storageKey)) ?? defaultValue,
    networkMode: 'always',
    staleTime: 'static',
  });

  function setValue(value) {
    queryClient.setQueryData(queryKey, value);
    AsyncStorage.setItem(storageKey, JSON.stringify(value));
  }
  return [data, setValue];
}
