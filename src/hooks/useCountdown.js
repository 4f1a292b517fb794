import { useEffect, useReducer } from 'react';

const getSecondsUntil = (deadlineMs) => Math.max(0, Math.ceil((deadlineMs - Date.now()) / 1000));

/** Returns the seconds left. It reads the clock, so it is right after time in the background. */
export function useCountdown(deadlineMs) {
  const [, rerender] = useReducer((tickCount) => tickCount + 1, 0);
  const secondsLeft = deadlineMs ? getSecondsUntil(deadlineMs) : 0;
  const isRunning = secondsLeft > 0;
  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setInterval(rerender, 1000);
    return () => clearInterval(timer);
  }, [isRunning, deadlineMs]);
  return secondsLeft;
}
