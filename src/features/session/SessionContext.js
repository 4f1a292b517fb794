import { createContext, use } from 'react';

export const SessionContext = createContext(null);

/**
 * Returns `{ status, token, session, signOutReason, startSession, applySession, refreshSession,
 * signOut }`. `status` is 'signedOut', 'onboarding', 'locked' or 'unlocked'. `session` is the
 * server's description, or null when signed out.
 */
export const useSession = () => use(SessionContext);
