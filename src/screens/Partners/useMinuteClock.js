import { useEffect, useState } from 'react';

const MINUTE_MS = 60_000;

/** Returns the current timestamp, and renders again when the next minute starts. */
export function useMinuteClock() {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setTimeout(() => setNow(Date.now()), MINUTE_MS - (now % MINUTE_MS));
    return () => clearTimeout(timer);
  }, [now]);
  return now;
}
