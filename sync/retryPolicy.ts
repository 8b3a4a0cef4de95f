import { commands } from '@/domain/commands/registry';
import type { RefusalBody } from '@/domain/protocol/http';
import type { ApiResult } from './connection';
import type { SyncContext } from './context';
import type { QueuedWrite } from './queuedWrite';

const MAX_FAILURE_COUNT = 5;
const BASE_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 30_000;

/** Has no message of its own: the app translates the code. */
const REPEATED_FAILURE: RefusalBody = { code: 'repeated_failure', message: '' };

/** After a restore these can mean that another device has not yet resent the record that a write refers to. */
const MISSING_RECORD_CODES = ['not_found', 'event_forbidden', 'invalid_input'];

/** Called after the server's new changes were pulled, which may have removed the cause of a problem. */
export async function retryResolvedWrites({ queue, records }: SyncContext): Promise<void> {
  for (const { id, command, recordId, createdIds, isRecovering, problem } of queue.writes.get()) {
    if (!problem) continue;
    const mayHaveArrived = isRecovering && MISSING_RECORD_CODES.includes(problem.code);
    // The record is in the feed, so only the responses were lost and a replay will succeed.
    const isCommitted =
      problem.code === REPEATED_FAILURE.code &&
      createdIds.includes(recordId) &&
      Boolean(records.get(commands[command].collection, recordId)?.version);
    if (mayHaveArrived || isCommitted) await queue.update(id, { problem: null });
  }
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

  async handleRejection(write: QueuedWrite, result: ApiResult<unknown>): Promise<void> {
    if (result.kind === 'refused') return this.flagProblem(write, result.refusal);
    if (result.kind === 'unauthorized') return;
    // While the API is unreachable the poll interval paces the attempts, and none counts against the write.
    if (result.kind === 'failed' && !(await this.context.connection.checkHealth())) return;

    const { attemptCount = 0, failureCount = 0 } = this.statesByWriteId.get(write.id) ?? {};
    const state = {
      attemptCount: attemptCount + 1,
      failureCount: result.kind === 'failed' ? failureCount + 1 : failureCount,
      nextAttemptTime:
        this.context.clock.getMonotonicTime() + Math.min(BASE_BACKOFF_MS * 2 ** attemptCount, MAX_BACKOFF_MS),
    };
    this.statesByWriteId.set(write.id, state);
    if (state.failureCount >= MAX_FAILURE_COUNT) await this.flagProblem(write, REPEATED_FAILURE);
  }

  private flagProblem(write: QueuedWrite, problem: RefusalBody): Promise<void> {
    const { queue, storageLock } = this.context;
    this.reset(write);
    return storageLock.runExclusive(() => queue.update(write.id, { problem }));
  }
}
