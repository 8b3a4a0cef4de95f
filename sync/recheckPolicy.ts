import { commands } from '@/domain/commands/registry';
import { COMPANY_SCOPE } from '@/domain/protocol/changeFeed';
import type { SyncContext } from './context';
import type { QueuedWrite } from './queuedWrite';
import { getBackoffMs, REPEATED_FAILURE } from './retryPolicy';

interface RecheckState {
  attemptCount: number;
  nextAttemptTime: number;
  /** The newest commit that the device knew when the last attempt began. */
  commitId: string | null;
}

/**
 * Decides when a write that needs attention is sent again without the user, because the cause may be gone. It keeps
 * its problem meanwhile, so it does not disappear while the user reads, edits or discards it.
 */
export class RecheckPolicy {
  private readonly statesByWriteId = new Map<string, RecheckState>();

  constructor(private readonly context: SyncContext) {}

  getKnownCommitId(): string | null {
    return this.context.confirmed.getScopeState(COMPANY_SCOPE).commitId;
  }

  isDue(write: QueuedWrite): boolean {
    if (!this.maySucceedLater(write)) return false;
    const state = this.statesByWriteId.get(write.id);
    if (!state) return true;
    return state.commitId !== this.getKnownCommitId() && state.nextAttemptTime <= this.context.clock.getMonotonicTime();
  }

  recordProblem(write: QueuedWrite, commitId: string | null): void {
    const attemptCount = this.statesByWriteId.get(write.id)?.attemptCount ?? 0;
    const nextAttemptTime = this.context.clock.getMonotonicTime() + getBackoffMs(attemptCount);
    this.statesByWriteId.set(write.id, { attemptCount: attemptCount + 1, nextAttemptTime, commitId });
  }

  private maySucceedLater({ problem, isRecovering, command, recordId, createdIds }: QueuedWrite): boolean {
    // After a restore, another device may not yet have resent the record, membership or assignment that it needs.
    if (problem?.code !== REPEATED_FAILURE.code) return isRecovering;
    // The record is in the feed, so only the responses were lost and a replay will succeed.
    const record = this.context.records.get(commands[command].collection, recordId);
    return createdIds.includes(recordId) && Boolean(record?.version);
  }
}
