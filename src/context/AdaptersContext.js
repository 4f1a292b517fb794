import { createContext, use } from 'react';

export const AdaptersContext = createContext(null);

/** Returns the device adapters that the entry point handed to `<App>`. */
export const useAdapters = () => use(AdaptersContext);
