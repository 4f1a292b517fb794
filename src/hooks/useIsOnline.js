import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribe = (listener) => onlineManager.subscribe(listener);

/** False while the phone has no connection or the server is unreachable. */
export const useIsOnline = () => useSyncExternalStore(subscribe, () => onlineManager.isOnline());
