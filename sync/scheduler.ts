import type { SyncEngine } from './engine';

/** A colleague's write must show within five seconds. */
const POLL_INTERVAL_MS = 2000;

export interface Scheduler {
  syncNow: () => Promise<void>;
  stop: () => void;
}

/** Sends as soon as a write is queued or the API answers again, and polls for changes. */
export function startScheduler(engine: SyncEngine, reportError: (error: unknown) => void): Scheduler {
  function startPurge(): void {
    engine.purgeErasedData().catch(reportError);
  }

  function flushQueue(): void {
    engine.sendWrites().then(startPurge).catch(reportError);
    engine.uploadFiles().catch(reportError);
  }

  function syncNow(): Promise<void> {
    flushQueue();
    return engine.pullChanges().then(startPurge).catch(reportError);
  }

  const unsubscribers = [engine.queue.writes.subscribe(flushQueue), engine.connection.state.subscribe(flushQueue)];
  const timer = setInterval(() => void syncNow(), POLL_INTERVAL_MS);
  void syncNow();

  return {
    syncNow,
    stop() {
      clearInterval(timer);
      for (const unsubscribe of unsubscribers) unsubscribe();
    },
  };
}
