import { useEffect, useState } from 'react';

const SECOND_MS = 1000;

/** Counts down to the timestamp `deadline`. It reads the clock, since timers stop in the background. */
export const useSecondsUntil = (deadline) => {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const interval = setInterval(() => setNow(Date.now()), SECOND_MS);
    return () => clearInterval(interval);
  }, []);
  return Math.max(0, Math.floor((deadline - now) / SECOND_MS));
};
