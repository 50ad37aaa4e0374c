import { useCurrentTime } from './use-current-time';

const SECOND_MS = 1000;

/** Counts down to the timestamp `deadline`. It reads the clock, since timers stop in the background. */
export const useSecondsUntil = (deadline) =>
  Math.max(0, Math.floor((deadline - useCurrentTime(SECOND_MS)) / SECOND_MS));
