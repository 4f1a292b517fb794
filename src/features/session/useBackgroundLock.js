import { useEffect } from 'react';
import { AppState } from 'react-native';

const BACKGROUND_TIMEOUT_MS = 5 * 60_000;

/** Calls `onTimeout` on a return from 5 minutes in the background. Timers do not run there. */
export function useBackgroundLock(onTimeout) {
  useEffect(() => {
    let backgroundStartMs = null;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') backgroundStartMs ??= Date.now();
      if (appState !== 'active' || backgroundStartMs === null) return;
      const elapsedMs = Date.now() - backgroundStartMs;
      backgroundStartMs = null;
      // A negative time means that the clock was set back.
      if (elapsedMs >= BACKGROUND_TIMEOUT_MS || elapsedMs < 0) onTimeout();
    });
    return () => subscription.remove();
  }, [onTimeout]);
}
