import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState } from 'react';

import { createQueryClient, PERSISTED } from '../../services/queryClient';
import { useSession } from '../session/SessionContext';
import { createPersistOptions, persistCatalog, setActiveUserId } from './persistence';
import { deleteOtherUsersData } from './userStorage';

function UserCache({ userId, children }) {
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => createPersistOptions(userId, PERSISTED.meta.storageName));
  useEffect(() => {
    setActiveUserId(userId);
    deleteOtherUsersData(userId);
    return persistCatalog(queryClient, userId);
  }, [queryClient, userId]);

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
