import { useSyncExternalStore } from 'react';

// Recovery deletes the key of a payment that it finds. It must not run while a sheet can still
// resend that payment, which would then get a new key.

const pauses = new Set();
const listeners = new Set();

function subscribe(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

const notifyListeners = () => listeners.forEach((listener) => listener());

/** Pauses payment recovery until the returned function is called. */
export function pauseRecovery() {
  const pause = Symbol();
  pauses.add(pause);
  notifyListeners();
  return function resumeRecovery() {
    pauses.delete(pause);
    notifyListeners();
  };
}

export const useIsRecoveryPaused = () => useSyncExternalStore(subscribe, () => pauses.size > 0);
