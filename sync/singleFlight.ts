/** Prevents overlapping runs of `task`. Calls made during a run share one further run after it. */
export function createSingleFlight(task: () => Promise<void>): () => Promise<void> {
  let activeRun: Promise<void> | undefined;
  let isRunRequested = false;

  async function runWhileRequested(): Promise<void> {
    try {
      while (isRunRequested) {
        isRunRequested = false;
        await task();
      }
    } finally {
      activeRun = undefined;
    }
  }

  return () => {
    isRunRequested = true;
    activeRun ??= Promise.resolve().then(runWhileRequested);
    return activeRun;
  };
}
