import { useEffect, useState } from 'react';

const MINUTE_MS = 60_000;

/** Returns the time in milliseconds, updated every `intervalMs`. */
export const useCurrentTime = (intervalMs = MINUTE_MS) => {
  const [currentTime, setCurrentTime] = useState(Date.now);
  useEffect(() => {
    const interval = setInterval(() => setCurrentTime(Date.now()), intervalMs);
    return () => clearInterval(interval);
  }, [intervalMs]);
  return currentTime;
};
