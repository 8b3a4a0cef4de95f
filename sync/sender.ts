import { commitResponseSchema } from '@/domain/protocol/changeFeed';
import { uploadResponseSchema, type RefusalBody } from '@/domain/protocol/http';
import { acceptWrite } from './acceptance';
import type { SyncContext } from './context';
import { joinExistingLead, type QueuedWrite } from './queuedWrite';
import { RecheckPolicy } from './recheckPolicy';
import { isHistoryDiverged, type RestoreRecovery } from './restoreRecovery';
import { RetryPolicy } from './retryPolicy';
import { findFirstSendable } from './writeDependencies';
import { buildWriteRequest } from './writeRequest';

/** A write with the state of the device at the moment when it was picked. */
interface Attempt {
  write: QueuedWrite;
  baseCommitId: string | undefined;
  knownCommitId: string | null;
  generation: number;
}

/** Sends queued commands in order. Files are uploaded in a separate loop, so they never delay text. */
export class Sender {
  private readonly retryPolicy: RetryPolicy;
  private readonly recheckPolicy: RecheckPolicy;
  private readonly releaseTimesByWriteId = new Map<string, number>();
  private readonly attemptedWriteIds = new Set<string>();
  private readonly reuploadedWriteIds = new Set<string>();
  private inFlightWriteId: string | undefined;
  private currentAttempt = Promise.resolve(false);

  constructor(
    private readonly context: SyncContext,
    private readonly recovery: RestoreRecovery,
  ) {
    this.retryPolicy = new RetryPolicy(context);
    this.recheckPolicy = new RecheckPolicy(context);
  }

  holdWrite(writeId: string, durationMs: number): void {
    this.releaseTimesByWriteId.set(writeId, this.context.clock.getMonotonicTime() + durationMs);
  }

  /** Returns 0 for a write that is not held. */
  getRemainingHoldMs(writeId: string): number {
    const releaseTime = this.releaseTimesByWriteId.get(writeId);
    return releaseTime === undefined ? 0 : Math.max(0, releaseTime - this.context.clock.getMonotonicTime());
  }

  /** Whether a request has left the device since the app started, so that the server may have the write. */
  hasAttempted(writeId: string): boolean {
    return this.attemptedWriteIds.has(writeId);
  }

  /** Runs `task` under the storage lock once no request for `writeId` is in flight. */
  async runBetweenAttempts<Result>(writeId: string, task: () => Promise<Result>): Promise<Result> {
    const releaseLock = await this.context.storageLock.acquire();
    try {
      if (this.inFlightWriteId !== writeId) return await task();
    } finally {
      releaseLock();
    }
    // The caller of `sendWrites` reports a failed attempt.
    await this.currentAttempt.catch(() => false);
    return this.runBetweenAttempts(writeId, task);
  }

  /** Rechecks go last, so they never delay a new save. */
  findNextWrite(): QueuedWrite | undefined {
    const writes = this.context.queue.writes.get();
    const mustWait = (write: QueuedWrite) => !write.isUploaded || this.getRemainingHoldMs(write.id) > 0;
    const needsUser = (write: QueuedWrite) => write.problem !== null && !this.recheckPolicy.isDue(write);
    return (
      findFirstSendable(writes, (write) => mustWait(write) || write.problem !== null) ??
      findFirstSendable(writes, (write) => mustWait(write) || needsUser(write))
    );
  }

  async sendWrites(): Promise<void> {
    do {
      this.currentAttempt = this.sendNextWrite();
    } while (await this.currentAttempt);
  }

  async uploadFiles(): Promise<void> {
    const findNextUpload = () => this.context.queue.writes.get().find((write) => !write.isUploaded && !write.problem);
    for (let write = findNextUpload(); write && this.canAttempt(write); write = findNextUpload())
      await this.uploadFilesOf(write);
  }

  private canAttempt(write: QueuedWrite): boolean {
    return this.context.connection.state.get() === 'online' && !this.retryPolicy.isBackingOff(write);
  }

  /** Returns false when nothing more can be sent for now. */
  private async sendNextWrite(): Promise<boolean> {
    try {
      const attempt = await this.context.storageLock.runExclusive(() => this.beginAttempt());
      return attempt !== undefined && (await this.sendWrite(attempt));
    } finally {
      this.inFlightWriteId = undefined;
    }
  }

  private async beginAttempt(): Promise<Attempt | undefined> {
    const write = this.findNextWrite();
    if (!write || !this.canAttempt(write)) return undefined;
    this.inFlightWriteId = write.id;
    this.attemptedWriteIds.add(write.id);
    return {
      write,
      baseCommitId: await this.context.acceptedWrites.readLastCommitId(),
      knownCommitId: this.recheckPolicy.getKnownCommitId(),
      generation: this.recovery.generation,
    };
  }

  private async sendWrite({ write, baseCommitId, knownCommitId, generation }: Attempt): Promise<boolean> {
    const { connection, clock, storageLock } = this.context;
    const request = buildWriteRequest(write, clock.getWallTime(), baseCommitId);
    const result = await connection.request(request, commitResponseSchema);
    if (isHistoryDiverged(result)) return this.recovery.recoverWrites(generation);

    if (result.kind === 'accepted') {
      await storageLock.runExclusive(() => acceptWrite(this.context, write, result.body));
      this.retryPolicy.reset(write);
      this.reuploadedWriteIds.delete(write.id);
      return true;
    }
    const problem = await this.retryPolicy.recordRejection(write, result);
    if (problem) await this.handleProblem(write, problem, knownCommitId);
    return true;
  }

  private handleProblem(write: QueuedWrite, problem: RefusalBody, knownCommitId: string | null): Promise<void> {
    const joiningInput = joinExistingLead(write.input, problem);
    if (joiningInput) return this.updateWrite(write, { input: joiningInput });
    // An upload has no commit, so a restore that lost it shows only as a refusal of the field that refers to it.
    const mayHaveLostFile = problem.code === 'invalid_input' && write.mediaIds.length > 0 && !write.problem;
    if (mayHaveLostFile && !this.reuploadedWriteIds.has(write.id)) {
      this.reuploadedWriteIds.add(write.id);
      return this.updateWrite(write, { isUploaded: false });
    }
    this.reuploadedWriteIds.delete(write.id);
    this.recheckPolicy.recordProblem(write, knownCommitId);
    return this.updateWrite(write, { problem });
  }

  private async uploadFilesOf(write: QueuedWrite): Promise<void> {
    const { connection, mediaOutbox } = this.context;
    for (const mediaId of write.mediaIds) {
      const result = connection.handleResponse(await mediaOutbox.upload(mediaId), uploadResponseSchema);
      if (result.kind === 'accepted') continue;
      const problem = await this.retryPolicy.recordRejection(write, result);
      if (problem) await this.updateWrite(write, { problem });
      return;
    }
    await this.updateWrite(write, { isUploaded: true });
  }

  private updateWrite(write: QueuedWrite, patch: Partial<QueuedWrite>): Promise<void> {
    const { queue, storageLock } = this.context;
    this.retryPolicy.reset(write);
    return storageLock.runExclusive(() => queue.update(write.id, patch));
  }
}
