import { useEffect, useState } from 'react';

const UPDATE_INTERVAL_MS = 60_000;

/** Returns the time in milliseconds, updated each minute. */
export const useCurrentTime = () => {
  const [currentTime, setCurrentTime] = useState(Date.now);
  useEffect(() => {
    const interval = setInterval(() => setCurrentTime(Date.now()), UPDATE_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);
  return currentTime;
};
