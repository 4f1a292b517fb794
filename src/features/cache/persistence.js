import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { OFFLINE_MAX_AGE_MS, PERSISTED_CATALOG } from '../../services/queryClient';
import { buildUserStorageKey } from './userStorage';

let activeUserId = null;

export function setActiveUserId(userId) {
  activeUserId = userId;
}

/** Returns the options that store the queries whose `meta` has `storageName` in one entry. */
export function createPersistOptions(userId, storageName) {
  const storage = {
    getItem: (key) => AsyncStorage.getItem(key),
    removeItem: (key) => AsyncStorage.removeItem(key),
    // Writes are throttled, so one can arrive after the sign-out that deleted the cache.
    setItem: (key, value) => userId && userId === activeUserId && AsyncStorage.setItem(key, value),
  };
  return {
    persister: createAsyncStoragePersister({
      storage,
      key: buildUserStorageKey(userId, storageName),
    }),
    maxAge: OFFLINE_MAX_AGE_MS,
    // Another version of the app may expect other response shapes.
    buster: Constants.expoConfig?.version,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) =>
        query.meta?.storageName === storageName && query.state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
    hydrateOptions: { defaultOptions: { queries: { gcTime: OFFLINE_MAX_AGE_MS } } },
  };
}

/** Restores the catalog, and stores it after each fetch. Returns a function that stops storing. */
export function persistCatalog(queryClient, userId) {
  const { storageName } = PERSISTED_CATALOG.meta;
  const options = { queryClient, ...createPersistOptions(userId, storageName) };
  // The library deletes an entry that it cannot read, and the catalog is then fetched again.
  persistQueryClientRestore(options).catch(() => {});
  return queryClient.getQueryCache().subscribe(({ query, action }) => {
    if (query.meta?.storageName === storageName && action?.type === 'success') {
      persistQueryClientSave(options);
    }
  });
}
