import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { useEffect, useState } from 'react';

import { createQueryClient, OFFLINE_MAX_AGE_MS, PERSISTED } from '../../services/queryClient';
import { useSession } from '../session/SessionContext';
import { buildUserStorageKey, deleteOtherUsersData } from './userStorage';

let activeUserId = null;

function createPersistOptions(userId) {
  const storage = {
    getItem: (key) => AsyncStorage.getItem(key),
    removeItem: (key) => AsyncStorage.removeItem(key),
    // Writes are throttled, so one can arrive after the sign-out that deleted the cache.
    setItem: (key, value) => userId && userId === activeUserId && AsyncStorage.setItem(key, value),
  };
  return {
    persister: createAsyncStoragePersister({ storage, key: buildUserStorageKey(userId, 'cache') }),
    maxAge: OFFLINE_MAX_AGE_MS,
    // Another version of the app may expect other response shapes.
    buster: Constants.expoConfig?.version,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => query.meta?.isPersisted && query.state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
    hydrateOptions: { defaultOptions: { queries: { gcTime: PERSISTED.gcTime } } },
  };
}

function UserCache({ userId, children }) {
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => createPersistOptions(userId));
  useEffect(() => {
    activeUserId = userId;
    deleteOtherUsersData(userId);
  }, [userId]);

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={persistOptions}
      onSuccess={() => queryClient.invalidateQueries({ refetchType: 'none' })}
    >
      {children}
    </PersistQueryClientProvider>
  );
}

/** Gives each user a query cache of their own, and deletes the previous user's. */
export function UserCacheProvider({ children }) {
  const userId = useSession().session?.user_id ?? null;
  return (
    <UserCache key={userId} userId={userId}>
      {children}
    </UserCache>
  );
}
