import type { RefusalBody } from '@/domain/protocol/http';
import type { ApiResult } from './connection';
import type { SyncContext } from './context';
import type { QueuedWrite } from './queuedWrite';

const MAX_FAILURE_COUNT = 5;
const BASE_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 30_000;

/** Has no message of its own: the app translates the code. */
export const REPEATED_FAILURE: RefusalBody = { code: 'repeated_failure', message: '' };

export function getBackoffMs(attemptCount: number): number {
  return Math.min(BASE_BACKOFF_MS * 2 ** attemptCount, MAX_BACKOFF_MS);
}

interface RetryState {
  attemptCount: number;
  /** Failures while the API was healthy. */
  failureCount: number;
  nextAttemptTime: number;
}

/** Decides whether a write that was not accepted is retried or needs attention. */
export class RetryPolicy {
  private readonly statesByWriteId = new Map<string, RetryState>();

  constructor(private readonly context: SyncContext) {}

  isBackingOff(write: QueuedWrite): boolean {
    return (this.statesByWriteId.get(write.id)?.nextAttemptTime ?? 0) > this.context.clock.getMonotonicTime();
  }

  reset(write: QueuedWrite): void {
    this.statesByWriteId.delete(write.id);
  }

  /** Returns the problem if the write now needs attention, and null if it is to be retried. */
  async recordRejection(write: QueuedWrite, result: ApiResult<unknown>): Promise<RefusalBody | null> {
    if (result.kind === 'refused') return result.refusal;
    if (result.kind === 'unauthorized') return null;
    // While the API is unreachable the poll interval paces the attempts, and none counts against the write.
    if (result.kind === 'failed' && !(await this.context.connection.checkHealth())) return null;

    const { attemptCount = 0, failureCount = 0 } = this.statesByWriteId.get(write.id) ?? {};
    const state = {
      attemptCount: attemptCount + 1,
      failureCount: result.kind === 'failed' ? failureCount + 1 : failureCount,
      nextAttemptTime: this.context.clock.getMonotonicTime() + getBackoffMs(attemptCount),
    };
    this.statesByWriteId.set(write.id, state);
    return state.failureCount >= MAX_FAILURE_COUNT ? REPEATED_FAILURE : null;
  }
}
