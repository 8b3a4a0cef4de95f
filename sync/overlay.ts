import { getRecordKey, type Change } from '@/domain/records/changeSet';
import type { CollectionName, RecordTypes, SyncedRecord } from '@/domain/records/collections';
import type { MemoryTables } from '@/domain/records/memoryTables';
import type { Identified } from '@/domain/records/query';
import type { QueuedWrite } from './queuedWrite';

export type SyncState = 'synced' | 'pending' | 'needsAttention';

/** Returns the changes of a write, or none if it cannot run on the current records. */
type RunWrite = (write: QueuedWrite) => Change<CollectionName>[];

interface ShadowedRecord {
  collection: CollectionName;
  id: string;
  confirmed: SyncedRecord | undefined;
  writes: QueuedWrite[];
}

/** Applies queued writes to the tables and retains the confirmed records that they shadow. */
export class Overlay {
  private readonly shadowsByKey = new Map<string, ShadowedRecord>();
  private readonly keysByWrite = new Map<QueuedWrite, string[]>();

  constructor(
    private readonly tables: MemoryTables<RecordTypes>,
    private readonly runWrite: RunWrite,
  ) {}

  getSyncState(collection: CollectionName, id: string): SyncState {
    const shadow = this.shadowsByKey.get(getRecordKey(collection, id));
    if (!shadow) return 'synced';
    return shadow.writes.some((write) => write.problem) ? 'needsAttention' : 'pending';
  }

  /** Reverts the writes that left the queue and applies, in order, those that are not applied. */
  reconcile(writes: readonly QueuedWrite[]): void {
    const queuedWrites = new Set(writes);
    for (const write of [...this.keysByWrite.keys()]) if (!queuedWrites.has(write)) this.revertWrite(write);
    for (const write of writes) if (!this.keysByWrite.has(write)) this.applyWrite(write);
  }

  /** Restores the confirmed state of one record by reverting every write that touches it, transitively. */
  revertRecord(key: string): void {
    const shadow = this.shadowsByKey.get(key);
    if (!shadow) return;
    this.shadowsByKey.delete(key);
    this.setRecord(shadow.collection, shadow.id, shadow.confirmed);
    for (const write of shadow.writes) this.revertWrite(write);
  }

  private revertWrite(write: QueuedWrite): void {
    const keys = this.keysByWrite.get(write) ?? [];
    this.keysByWrite.delete(write);
    for (const key of keys) this.revertRecord(key);
  }

  private applyWrite(write: QueuedWrite): void {
    const keys: string[] = [];
    for (const { collection, record, isRemoved } of this.runWrite(write)) {
      const { id } = record;
      const key = getRecordKey(collection, id);
      const shadow = this.shadowsByKey.get(key) ?? {
        collection,
        id,
        confirmed: this.tables.get(collection, id),
        writes: [],
      };
      this.shadowsByKey.set(key, { ...shadow, writes: [...shadow.writes, write] });
      this.setRecord(collection, id, isRemoved ? undefined : record);
      keys.push(key);
    }
    if (keys.length > 0) this.keysByWrite.set(write, keys);
  }

  private setRecord(collection: CollectionName, id: string, record: Identified | undefined): void {
    if (record) this.tables.put(collection, record);
    else this.tables.remove(collection, id);
  }
}
