import { matchOwnEvents, type Actor } from '@/domain/access/permissions';
import type { Command } from '@/domain/commands/command';
import { Refusal } from '@/domain/commands/refusal';
import { commands } from '@/domain/commands/registry';
import type { FeedChange } from '@/domain/protocol/changeFeed';
import { ChangeSet, getRecordKey, type Change } from '@/domain/records/changeSet';
import {
  EVENT_COLLECTIONS,
  type CollectionName,
  type RecordReader,
  type RecordTypes,
} from '@/domain/records/collections';
import { MemoryTables, type TrackedResult } from '@/domain/records/memoryTables';
import { getRecord, runReading } from '@/domain/records/reading';
import { Observable } from './observable';
import { Overlay, type SyncState } from './overlay';
import type { ScopeUpdate } from './ports';
import { joinExistingLead, type QueuedWrite } from './queuedWrite';

const STALE_VERSION = 0;

export interface LocalReader extends RecordReader {
  getActor(): Actor;
  getSyncState(collection: CollectionName, id: string): SyncState;
}

interface WriteEvaluation {
  changes: Change<CollectionName>[];
  refusal?: Refusal;
}

function rejectGeneratedId(): never {
  throw new Error('The input of a queued command must contain the id of every record that it creates');
}

/** What screens read: the company data and the selected event, with the queued writes applied on top. */
export class LocalRecords implements LocalReader {
  /** Set anew whenever a read could return something else. */
  readonly changedCollections = new Observable<ReadonlySet<string>>(new Set());
  private readonly tables = new MemoryTables<RecordTypes>();
  private readonly overlay = new Overlay(this.tables, (write) => this.runQueuedWrite(write));
  private writes: readonly QueuedWrite[] = [];
  private selectedEventId: string | null = null;

  readonly get: RecordReader['get'] = (collection, id) => this.tables.get(collection, id);
  readonly find: RecordReader['find'] = (collection, filter) => this.tables.find(collection, filter);

  constructor(private readonly userId: string) {}

  get eventId(): string | null {
    return this.selectedEventId;
  }

  getActor(): Actor {
    const user = { id: this.userId, role: this.get('users', this.userId)?.role ?? 'staff' };
    return {
      ...user,
      eventIds: this.find('events', { where: [matchOwnEvents(user)] })
        .map((event) => event.id)
        .sort(),
    };
  }

  /** Returns the user's events without the effect of queued writes, which the server may never accept. */
  listConfirmedEventIds(): string[] {
    const listEventIds = () => this.getActor().eventIds;
    const hasQueuedChange = this.find('events').some(({ id }) => this.getSyncState('events', id) !== 'synced');
    return hasQueuedChange ? this.readBeforeWrite(0, listEventIds) : listEventIds();
  }

  getSyncState(collection: CollectionName, id: string): SyncState {
    // The state changes only together with the record, so reading that lets `trackReads` see the dependency.
    this.get(collection, id);
    return this.overlay.getSyncState(collection, id);
  }

  trackReads<Result>(read: () => Result): TrackedResult<Result> {
    return this.tables.trackReads(read);
  }

  /** Computes the result of a command without applying it. Throws its `Refusal`. */
  evaluateCommand(
    command: Command,
    input: Record<string, unknown>,
    queuedAt: number,
    reader: RecordReader = this.tables,
  ) {
    const changes = new ChangeSet();
    const context = {
      actor: this.getActor(),
      occurredAt: new Date(queuedAt).toISOString(),
      createId: rejectGeneratedId,
      changes,
    };
    const record = runReading(reader, command.run(input, context));
    return { record, changes: changes.listChanges() };
  }

  /** Calls `read` on the records as they were before the write with `sequence`. */
  readBeforeWrite<Result>(sequence: number, read: () => Result): Result {
    this.reconcile(this.writes.filter((write) => write.sequence < sequence));
    try {
      return read();
    } finally {
      this.reconcile(this.writes);
    }
  }

  setWrites(writes: readonly QueuedWrite[]): void {
    this.writes = writes;
    this.publish();
  }

  selectEvent(eventId: string | null): void {
    this.overlay.reconcile([]);
    for (const collection of EVENT_COLLECTIONS) this.tables.clear(collection);
    this.selectedEventId = eventId;
    this.publish();
  }

  /** Runs every queued write again. One that ran on partly loaded records may have missed an existing person or lead. */
  reapplyWrites(): void {
    if (this.writes.length === 0) return;
    this.overlay.reconcile([]);
    this.publish();
  }

  /** Mirrors `Replica.updateScope` for a scope that consists of `collections`. */
  applyConfirmed(collections: CollectionName[], { markStale, changes, removeStale }: ScopeUpdate): void {
    if (!markStale && !removeStale && changes.length === 0) return;
    if (markStale || removeStale) this.overlay.reconcile([]);
    if (markStale) for (const collection of collections) this.markStale(collection);
    for (const change of changes) this.applyChange(change);
    if (removeStale) for (const collection of collections) this.removeStale(collection);
    this.publish();
  }

  private applyChange({ collection, id, version, record }: FeedChange): void {
    this.overlay.revertRecord(getRecordKey(collection, id));
    if ((this.tables.get(collection, id)?.version ?? STALE_VERSION) > version) return;
    if (record) this.tables.put(collection, record);
    else this.tables.remove(collection, id);
  }

  private markStale(collection: CollectionName): void {
    const staleRecords = this.find(collection).map((record) => ({ ...record, version: STALE_VERSION }));
    for (const record of staleRecords) this.tables.put(collection, record);
  }

  private removeStale(collection: CollectionName): void {
    for (const { id, version } of this.find(collection))
      if (version === STALE_VERSION) this.tables.remove(collection, id);
  }

  private reconcile(writes: readonly QueuedWrite[]): void {
    this.overlay.reconcile(writes.filter((write) => write.eventId === null || write.eventId === this.eventId));
  }

  private publish(): void {
    this.reconcile(this.writes);
    this.changedCollections.set(this.tables.takeChangedCollections());
  }

  private runQueuedWrite(write: QueuedWrite): Change<CollectionName>[] {
    const { changes, refusal } = this.evaluateWrite(write, this.tables);
    return refusal?.code === 'id_in_use' ? this.listUndeliveredChanges(write) : changes;
  }

  /**
   * A feed page can end inside the commit of a write whose answer was lost, so that the write finds its own ids in use.
   * Returns the records that it creates and the feed has yet to deliver.
   */
  private listUndeliveredChanges(write: QueuedWrite): Change<CollectionName>[] {
    if (runReading(this.tables, getRecord(commands[write.command].collection, write.recordId))) return [];
    const isCreated = (id: string) => write.createdIds.includes(id);
    const earlierRecords: RecordReader = {
      get: (collection, id) => (isCreated(id) ? undefined : this.get(collection, id)),
      find: (collection, filter) => this.find(collection, filter).filter(({ id }) => !isCreated(id)),
    };
    return this.evaluateWrite(write, earlierRecords).changes.filter(
      ({ collection, record: { id } }) => isCreated(id) && !this.get(collection, id) && !this.get('aliases', id),
    );
  }

  /** A refused write has no changes for now; the server decides whether it is refused. */
  private evaluateWrite(write: QueuedWrite, reader: RecordReader): WriteEvaluation {
    try {
      return this.evaluateCommand(commands[write.command], write.input, write.queuedAt, reader);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const input = joinExistingLead(write.input, error.details);
      return input ? this.evaluateWrite({ ...write, input }, reader) : { changes: [], refusal: error };
    }
  }
}
