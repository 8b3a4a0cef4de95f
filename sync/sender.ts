import { commitResponseSchema } from '@/domain/protocol/changeFeed';
import { uploadResponseSchema } from '@/domain/protocol/http';
import { acceptWrite, adoptExistingLead } from './acceptance';
import type { SyncContext } from './context';
import type { QueuedWrite } from './queuedWrite';
import { RetryPolicy } from './retryPolicy';
import { findFirstSendable } from './writeDependencies';
import { buildWriteRequest } from './writeRequest';

/** Sends queued commands in order. Files are uploaded in a separate loop, so they never delay text. */
export class Sender {
  private readonly retryPolicy: RetryPolicy;
  private readonly releaseTimesByWriteId = new Map<string, number>();
  private inFlightWriteId: string | undefined;

  constructor(private readonly context: SyncContext) {
    this.retryPolicy = new RetryPolicy(context);
  }

  holdWrite(writeId: string, durationMs: number): void {
    this.releaseTimesByWriteId.set(writeId, this.context.clock.getMonotonicTime() + durationMs);
  }

  isInFlight(writeId: string): boolean {
    return this.inFlightWriteId === writeId;
  }

  findNextWrite(): QueuedWrite | undefined {
    const now = this.context.clock.getMonotonicTime();
    const isHeld = (write: QueuedWrite) => (this.releaseTimesByWriteId.get(write.id) ?? 0) > now;
    return findFirstSendable(
      this.context.queue.writes.get(),
      (write) => write.problem !== null || !write.isUploaded || isHeld(write),
    );
  }

  async sendWrites(): Promise<void> {
    for (let write = this.findNextWrite(); write && this.canAttempt(write); write = this.findNextWrite()) {
      this.inFlightWriteId = write.id;
      try {
        await this.sendWrite(write);
      } finally {
        this.inFlightWriteId = undefined;
      }
    }
  }

  async uploadFiles(): Promise<void> {
    const findNextUpload = () => this.context.queue.writes.get().find((write) => !write.isUploaded && !write.problem);
    for (let write = findNextUpload(); write && this.canAttempt(write); write = findNextUpload())
      await this.uploadFilesOf(write);
  }

  private canAttempt(write: QueuedWrite): boolean {
    return this.context.connection.state.get() === 'online' && !this.retryPolicy.isBackingOff(write);
  }

  private async sendWrite(write: QueuedWrite): Promise<void> {
    const { connection, clock, storageLock } = this.context;
    const result = await connection.request(buildWriteRequest(write, clock.getWallTime()), commitResponseSchema);
    const existingLeadId = result.kind === 'refused' && result.refusal.existingLeadId;
    if (result.kind === 'accepted') await storageLock.runExclusive(() => acceptWrite(this.context, write, result.body));
    else if (existingLeadId)
      await storageLock.runExclusive(() => adoptExistingLead(this.context, write, existingLeadId));
    else return this.retryPolicy.handleRejection(write, result);
    this.retryPolicy.reset(write);
  }

  private async uploadFilesOf(write: QueuedWrite): Promise<void> {
    const { connection, mediaOutbox, queue, storageLock } = this.context;
    for (const mediaId of write.mediaIds) {
      const result = connection.handleResponse(await mediaOutbox.upload(mediaId), uploadResponseSchema);
      if (result.kind !== 'accepted') return this.retryPolicy.handleRejection(write, result);
    }
    this.retryPolicy.reset(write);
    await storageLock.runExclusive(() => queue.update(write.id, { isUploaded: true }));
  }
}
