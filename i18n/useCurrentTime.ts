import { useSyncExternalStore } from 'react';

const TICK_INTERVAL_MS = 1000;

const tickListeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;

/** For `useSyncExternalStore`: a snapshot that depends on the time is checked every second. All rows share one timer. */
export function subscribeToClock(onTick: () => void): () => void {
  if (tickListeners.size === 0)
    timer = setInterval(() => tickListeners.forEach((listener) => listener()), TICK_INTERVAL_MS);
  tickListeners.add(onTick);
  return () => {
    tickListeners.delete(onTick);
    if (tickListeners.size === 0) clearInterval(timer);
  };
}

/** Without dayjs, because every row calls this in each render and on each tick. */
const readStartOfDay = () => new Date().setHours(0, 0, 0, 0);

/** The start of the current day in epoch milliseconds. Renders again at midnight. */
export function useCurrentDay(): number {
  return useSyncExternalStore(subscribeToClock, readStartOfDay);
}
