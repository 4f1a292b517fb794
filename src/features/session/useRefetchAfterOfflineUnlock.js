import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useSession } from './SessionContext';

/** Repeats the queries that the server refused before it had checked an offline unlock. */
export function useRefetchAfterOfflineUnlock() {
  const queryClient = useQueryClient();
  const { status, offlineApproval } = useSession();
  const wasUnconfirmedRef = useRef(false);

  useEffect(() => {
    const isConfirmed = status === 'unlocked' && !offlineApproval;
    if (wasUnconfirmedRef.current && isConfirmed) queryClient.invalidateQueries();
    wasUnconfirmedRef.current = Boolean(offlineApproval);
  }, [status, offlineApproval, queryClient]);
}
