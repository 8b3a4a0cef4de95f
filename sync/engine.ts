import { Mutex } from 'async-mutex';
import type { z } from 'zod';
import type { Command } from '@/domain/commands/command';
import { ConfirmedRecords } from './confirmedRecords';
import { Connection } from './connection';
import type { SyncContext } from './context';
import { DraftStore } from './drafts';
import { ErasurePurger } from './erasure/purger';
import { LocalRecords } from './localRecords';
import { removeOrphanedFiles } from './orphanedFiles';
import type { SyncPorts } from './ports';
import { Puller } from './puller';
import type { QueuedWrite } from './queuedWrite';
import { RestoreRecovery } from './restoreRecovery';
import { Sender } from './sender';
import { createSingleFlight } from './singleFlight';
import { buildQueuedWrite, type SubmitOptions } from './submission';
import { listDependents } from './writeDependencies';
import { WriteQueue } from './writeQueue';

/** The offline data layer of one user on one server. It has no timers; `startScheduler` drives it. */
export class SyncEngine {
  readonly queue: WriteQueue;
  readonly drafts: DraftStore;
  readonly records: LocalRecords;
  readonly confirmed: ConfirmedRecords;
  readonly connection: Connection;
  private readonly context: SyncContext;
  private readonly sender: Sender;
  private readonly puller: Puller;
  private readonly purger: ErasurePurger;
  /** The argument of a `removeOrphanedFiles` that failed. The next purge repeats it. */
  private uncheckedMediaIds: string[] = [];

  readonly sendWrites = createSingleFlight(() => this.sender.sendWrites());
  readonly uploadFiles = createSingleFlight(() => this.sender.uploadFiles());
  readonly pullChanges = createSingleFlight(() => this.puller.pullChanges());
  readonly purgeErasedData = createSingleFlight(async () => {
    await this.purger.purgeErasedData();
    if (this.uncheckedMediaIds.length > 0) await this.removeOrphanedFiles(this.uncheckedMediaIds);
  });

  constructor(userId: string, ports: SyncPorts) {
    const storageLock = new Mutex();
    this.queue = new WriteQueue(ports.storage);
    this.drafts = new DraftStore(ports.storage);
    this.records = new LocalRecords(userId);
    this.confirmed = new ConfirmedRecords(ports.replica, this.records, storageLock);
    this.connection = new Connection(ports.sendRequest);
    const { queue, records, confirmed, connection } = this;
    this.context = { ...ports, queue, records, confirmed, connection, storageLock };
    const recovery = new RestoreRecovery(this.context);
    this.sender = new Sender(this.context, recovery);
    this.puller = new Puller(this.context, recovery);
    this.purger = new ErasurePurger(this.context, this.drafts, this.sender, this.uploadFiles);
    queue.writes.subscribe(() => records.setWrites(queue.writes.get()));
  }

  get downloadProgress() {
    return this.puller.progress;
  }

  get isPullFailing() {
    return this.puller.isFailing;
  }

  async open(): Promise<void> {
    await Promise.all([this.confirmed.open(), this.drafts.load()]);
    await this.queue.load(await this.context.acceptedWrites.readLastSequence());
  }

  /** List `storedMediaIds` before any form opens, because the draft of a new file is written after it. */
  async removeOrphanedFiles(storedMediaIds: string[]): Promise<void> {
    try {
      await removeOrphanedFiles(this.context, storedMediaIds);
      this.uncheckedMediaIds = [];
    } catch (error) {
      this.uncheckedMediaIds = storedMediaIds;
      throw error;
    }
  }

  /** Keeps the storage lock, so a response that arrives later cannot touch the storage of the next user. */
  async close(): Promise<void> {
    await this.context.storageLock.acquire();
  }

  /** Resolves once the write is on disk and visible in `records`. Rejects with a `Refusal` or a storage error. */
  async submit<Schema extends z.ZodObject>(
    command: Command<Schema>,
    input: z.input<Schema>,
    options: SubmitOptions,
  ): Promise<QueuedWrite> {
    await this.confirmed.waitUntilLoaded();
    const queueWrite = async () => {
      const write = buildQueuedWrite(this.context, command, input, options);
      if (options.holdMs) this.sender.holdWrite(write.id, options.holdMs);
      await this.queue.put(write);
      return write;
    };
    const replacedWriteId = options.draft?.replacedWriteId;
    return replacedWriteId
      ? this.sender.runBetweenAttempts(replacedWriteId, queueWrite)
      : this.context.storageLock.runExclusive(queueWrite);
  }

  /** Whether the API is reachable and no other write goes first, so that a form can wait for the answer. */
  isNextToSend(writeId: string): boolean {
    return this.connection.state.get() === 'online' && this.sender.findNextWrite()?.id === writeId;
  }

  /** Returns the queued writes whose `holdMs` has not passed, oldest first. */
  listHeldWrites(): { write: QueuedWrite; remainingMs: number }[] {
    return this.queue.writes
      .get()
      .map((write) => ({ write, remainingMs: this.sender.getRemainingHoldMs(write.id) }))
      .filter(({ remainingMs }) => remainingMs > 0);
  }

  retryWrite(writeId: string): Promise<void> {
    return this.context.storageLock.runExclusive(() => this.queue.update(writeId, { problem: null }));
  }

  /** Removes a write with its dependents. Returns false if the write is not under "Needs attention" and was sent. */
  async discardWrite(writeId: string, { keepFiles = false } = {}): Promise<boolean> {
    if (!this.findDiscardableWrite(writeId)) return false;
    return this.sender.runBetweenAttempts(writeId, async () => {
      const write = this.findDiscardableWrite(writeId);
      if (!write) return false;
      // Dependents go first, so an interruption leaves none without the write that it needs.
      const discardedWrites = [write, ...listDependents(this.queue.writes.get(), write)].reverse();
      for (const discarded of discardedWrites) await this.queue.remove(discarded);
      const mediaIds = keepFiles ? [] : discardedWrites.flatMap((discarded) => discarded.mediaIds);
      for (const mediaId of mediaIds) await this.context.mediaOutbox.remove(mediaId);
      return true;
    });
  }

  private findDiscardableWrite(writeId: string): QueuedWrite | undefined {
    const write = this.queue.find(writeId);
    return write?.problem || !this.sender.hasAttempted(writeId) ? write : undefined;
  }
}
