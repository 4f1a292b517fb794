import { createContext } from 'react';

/** True below the lock screen. A native modal would draw above it, so sheets hide. */
export const CoverContext = createContext(false);
