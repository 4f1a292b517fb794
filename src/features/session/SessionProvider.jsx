import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';

import { useAdapters } from '../../context/AdaptersContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { subscribeToApiErrors } from '../../services/api';
import { SessionContext } from './SessionContext';
import { createSessionStore } from './sessionStore';
import { useBackgroundLock } from './useBackgroundLock';

export function SessionProvider({ children }) {
  const adapters = useAdapters();
  const [store] = useState(() => createSessionStore(adapters));
  const state = useSyncExternalStore(store.subscribe, store.getState);
  const isOnline = useIsOnline();
  const hasSession = Boolean(state?.token);
  useBackgroundLock(store.actions.lockApp);

  useEffect(() => {
    store.restoreSession();
    return subscribeToApiErrors(store.handleApiError);
  }, [store]);

  useEffect(() => {
    if (hasSession && isOnline) store.actions.refreshSession();
  }, [hasSession, isOnline, store]);

  useEffect(() => {
    if (!hasSession) return undefined;
    adapters.screenPrivacy.enable();
    return () => {
      adapters.screenPrivacy.disable();
    };
  }, [hasSession, adapters]);

  const value = useMemo(() => ({ ...state, ...store.actions }), [state, store]);
  return state && <SessionContext value={value}>{children}</SessionContext>;
}
