import { Mutex } from 'async-mutex';
import { changePageSchema, COMPANY_SCOPE } from '@/domain/protocol/changeFeed';
import type { ApiResult } from './connection';
import type { SyncContext } from './context';
import type { QueuedWrite } from './queuedWrite';

export function isHistoryDiverged(result: ApiResult<unknown>): boolean {
  return result.kind === 'refused' && result.refusal.code === 'history_diverged';
}

function prepareResend(write: QueuedWrite): QueuedWrite {
  return { ...write, isRecovering: true, isUploaded: write.mediaIds.length === 0, problem: null };
}

/** Queues the writes that a restore of the server lost and restarts every feed. */
export class RestoreRecovery {
  /** Increments with each recovery. A request that was built in an earlier generation describes a discarded state. */
  generation = 0;
  private readonly recoveryLock = new Mutex();

  constructor(private readonly context: SyncContext) {}

  /** A sign-out removes the cursors, so a restore since the queued writes were made could go undetected. */
  async flagWritesWithoutCursor(): Promise<void> {
    const { confirmed, queue } = this.context;
    if (confirmed.getScopeState(COMPANY_SCOPE).cursor !== null) return;
    for (const write of queue.writes.get()) if (!write.isRecovering) await queue.put({ ...write, isRecovering: true });
  }

  /** Handles `history_diverged` for a request of `requestGeneration`. Returns false if the server stopped answering. */
  recoverWrites(requestGeneration: number): Promise<boolean> {
    return this.recoveryLock.runExclusive(async () => {
      if (requestGeneration !== this.generation) return true;
      const lostWrites = await this.findLostWrites();
      if (lostWrites) await this.context.storageLock.runExclusive(() => this.requeueWrites(lostWrites));
      return lostWrites !== undefined;
    });
  }

  /** A write commits only if the previous one exists, so the lost writes are a suffix of the log. */
  private async findLostWrites(): Promise<QueuedWrite[] | undefined> {
    const { acceptedWrites, connection, storageLock } = this.context;
    const entries = await storageLock.runExclusive(() => acceptedWrites.list());
    let low = 0;
    let high = entries.length;
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      const query = { scope: COMPANY_SCOPE, commits: entries[middle]?.commitId, limit: '1' };
      const result = await connection.request({ method: 'GET', path: '/changes', query }, changePageSchema);
      if (result.kind === 'accepted') low = middle + 1;
      else if (isHistoryDiverged(result)) high = middle;
      else return undefined;
    }
    return entries.slice(low).map((entry) => entry.write);
  }

  /** The log changes last. Until then the server refuses every write, so an interrupted recovery starts again. */
  private async requeueWrites(lostWrites: QueuedWrite[]): Promise<void> {
    const { acceptedWrites, queue, confirmed } = this.context;
    this.generation++;
    // An edited write has the sequence of the one that it replaced, and supersedes it.
    const writesBySequence = new Map([...lostWrites, ...queue.writes.get()].map((write) => [write.sequence, write]));
    for (const write of writesBySequence.values()) await queue.put(prepareResend(write));
    await confirmed.restartFeeds();
    await acceptedWrites.remove(lostWrites.map((write) => write.id));
  }
}
