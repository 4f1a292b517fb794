import { QueryClient } from '@tanstack/react-query';

export const OFFLINE_MAX_AGE_MS = 14 * 24 * 60 * 60 * 1000;

/** Spread into the options of a query that offline mode shows, to store it on the phone. */
export const PERSISTED = { meta: { storageName: 'cache' }, gcTime: OFFLINE_MAX_AGE_MS };

/**
 * Like `PERSISTED`, for a large result. Its own entry is written only after a fetch, and cannot
 * push the others past Android's limit of about 2 MB an entry.
 */
export const PERSISTED_CATALOG = { ...PERSISTED, meta: { storageName: 'catalog' } };

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // Socket events invalidate queries, so a screen need not refetch each time it mounts.
        staleTime: 60_000,
        retry: (failureCount, error) => error.isOutcomeUnknown && failureCount < 1,
      },
      // A mutation is never queued for a connection, and is dropped with its screen.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
