import { Mutex } from 'async-mutex';

/** Prevents overlapping runs of `task`. Calls made during a run share the next one. */
export function createSingleFlight(task: () => Promise<void>): () => Promise<void> {
  const runLock = new Mutex();
  let nextRun: Promise<void> | undefined;
  return () =>
    (nextRun ??= runLock.runExclusive(() => {
      nextRun = undefined;
      return task();
    }));
}
