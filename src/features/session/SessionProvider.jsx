import { useEffect, useEffectEvent, useState } from 'react';

import { useAdapters } from '../../context/AdaptersContext';
import { api, readData, setSessionToken, subscribeToApiErrors } from '../../services/api';
import { SessionContext } from './SessionContext';

const STORAGE_KEY = 'session';
const LOCKING_ERROR_CODES = ['session_locked', 'passcode_locked', 'recovery_required'];
const SIGNED_OUT = { status: 'signedOut', token: null, session: null };

export function SessionProvider({ children }) {
  const { secureStore } = useAdapters();
  const [state, setState] = useState(null);

  async function startSession(token, session) {
    await secureStore.setItem(STORAGE_KEY, JSON.stringify({ token, session }));
    setSessionToken(token);
    setState({ status: session.state, token, session });
  }

  function clearSession(signOutReason) {
    secureStore.deleteItem(STORAGE_KEY);
    setSessionToken(null);
    setState({ ...SIGNED_OUT, signOutReason });
  }

  async function refreshSession() {
    const session = await readData(api.GET('/auth/session')).catch(() => null);
    if (!session) return;
    // Only an unlock in this process opens the app.
    setState((current) =>
      current.token
        ? { ...current, session, status: current.status === 'locked' ? 'locked' : session.state }
        : current,
    );
  }

  async function signOut() {
    await readData(api.DELETE('/auth/session'));
    clearSession();
  }

  const handleApiError = useEffectEvent((error) => {
    if (error.code === 'unauthenticated' && state?.token) clearSession(error.details.reason);
    if (LOCKING_ERROR_CODES.includes(error.code)) refreshSession();
  });
  useEffect(() => subscribeToApiErrors((error) => handleApiError(error)), []);

  useEffect(() => {
    secureStore.getItem(STORAGE_KEY).then((text) => {
      if (!text) return setState(SIGNED_OUT);
      const { token, session } = JSON.parse(text);
      setSessionToken(token);
      return setState({
        status: session.state === 'onboarding' ? 'onboarding' : 'locked',
        token,
        session,
      });
    });
  }, [secureStore]);

  if (!state) return null;
  const applySession = (session) => startSession(state.token, session);
  return (
    <SessionContext value={{ ...state, startSession, applySession, refreshSession, signOut }}>
      {children}
    </SessionContext>
  );
}
