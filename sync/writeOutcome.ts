import type { RefusalBody } from '@/domain/protocol/http';
import type { SyncEngine } from './engine';

const MAX_WAIT_MS = 10_000;

export type WriteOutcome = { kind: 'accepted' | 'queued' } | { kind: 'refused'; refusal: RefusalBody };

/**
 * Waits for the server's answer to a write. Resolves as `queued` when the device is offline, other writes go first,
 * `signal` aborts, or MAX_WAIT_MS passes.
 */
export function waitForOutcome(engine: SyncEngine, writeId: string, signal?: AbortSignal): Promise<WriteOutcome> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => engine.connection.markOffline(), MAX_WAIT_MS);
    const unsubscribers = [
      engine.queue.writes.subscribe(checkOutcome),
      engine.connection.state.subscribe(checkOutcome),
    ];
    signal?.addEventListener('abort', checkOutcome);
    checkOutcome();

    function checkOutcome(): void {
      const write = engine.queue.find(writeId);
      if (!write) resolveOutcome({ kind: 'accepted' });
      else if (write.problem) resolveOutcome({ kind: 'refused', refusal: write.problem });
      else if (signal?.aborted || !engine.isNextToSend(writeId)) resolveOutcome({ kind: 'queued' });
    }

    function resolveOutcome(outcome: WriteOutcome): void {
      clearTimeout(timer);
      for (const unsubscribe of unsubscribers) unsubscribe();
      resolve(outcome);
    }
  });
}
