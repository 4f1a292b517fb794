import { createContext, use } from 'react';

export const SessionContext = createContext(null);

/** Returns the state and the actions of `createSessionStore`. */
export const useSession = () => use(SessionContext);
