import dayjs from 'dayjs';
import { useSyncExternalStore } from 'react';

const TICK_INTERVAL_MS = 1000;

/** For `useSyncExternalStore`: a snapshot that depends on the time is checked every second. */
export function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** The start of the current day in epoch milliseconds. Renders again at midnight. */
export function useCurrentDay(): number {
  return useSyncExternalStore(subscribeToClock, () => dayjs().startOf('day').valueOf());
}
