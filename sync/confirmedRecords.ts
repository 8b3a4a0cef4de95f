import type { Mutex } from 'async-mutex';
import { COMPANY_SCOPE } from '@/domain/protocol/changeFeed';
import {
  COMPANY_COLLECTIONS,
  EVENT_COLLECTIONS,
  type CollectionName,
  type SyncedRecord,
} from '@/domain/records/collections';
import type { LocalRecords } from './localRecords';
import { Observable } from './observable';
import type { Replica, ScopeState, ScopeUpdate } from './ports';

/** Small enough that parsing one slice does not delay a tap. */
const LOAD_SLICE_SIZE = 1000;
/** What the header and the context picker need before the first screen can render. */
const STARTUP_COLLECTIONS: CollectionName[] = ['users', 'events', 'stands'];
const UNREAD_SCOPE_STATE: ScopeState = { cursor: null, position: 0, commitId: null, isResetting: true, syncedAt: null };

/** Keeps the replica and the records in memory in step. */
export class ConfirmedRecords {
  readonly scopeStates = new Observable<Readonly<Record<string, ScopeState>>>({});
  /** False while records are still being read from the replica. */
  readonly isLoaded = new Observable(false);
  private companyLoad: Promise<void> | undefined;
  private currentLoad = Promise.resolve();

  constructor(
    private readonly replica: Replica,
    private readonly records: LocalRecords,
    private readonly storageLock: Mutex,
  ) {}

  async open(): Promise<void> {
    this.scopeStates.set(await this.replica.readScopeStates());
    await this.loadCollections(COMPANY_SCOPE, STARTUP_COLLECTIONS);
  }

  /** Replaces the event in memory. The newest conversations load first and the rest in slices. */
  async selectEvent(eventId: string | null): Promise<void> {
    this.isLoaded.set(false);
    this.records.selectEvent(eventId);
    const load = this.loadEvent(eventId);
    this.currentLoad = load;
    await load;
    if (this.currentLoad === load) this.isLoaded.set(true);
  }

  waitUntilLoaded(): Promise<void> {
    return this.currentLoad;
  }

  getScopeState(scope: string): ScopeState {
    return this.scopeStates.get()[scope] ?? UNREAD_SCOPE_STATE;
  }

  /** Whether a feed is being read again, so that some records on the device may no longer exist. */
  hasStaleRecords(): boolean {
    return Object.values(this.scopeStates.get()).some((state) => state.isResetting);
  }

  /** The records stay readable until their feed has been read again. The caller holds the storage lock. */
  async restartFeeds(): Promise<void> {
    for (const [scope, { syncedAt }] of Object.entries(this.scopeStates.get())) {
      await this.updateScope(scope, { markStale: true, changes: [], state: { ...UNREAD_SCOPE_STATE, syncedAt } });
    }
  }

  /** The caller holds the storage lock. */
  async updateScope(scope: string, update: ScopeUpdate): Promise<void> {
    await this.replica.updateScope(scope, update);
    if (this.isInMemory(scope))
      this.records.applyConfirmed(scope === COMPANY_SCOPE ? COMPANY_COLLECTIONS : EVENT_COLLECTIONS, update);
    if (update.state) this.scopeStates.set({ ...this.scopeStates.get(), [scope]: update.state });
  }

  /** The caller holds the storage lock. */
  async removeEvent(eventId: string): Promise<void> {
    await this.replica.removeScope(eventId);
    if (this.isInMemory(eventId)) this.records.selectEvent(eventId);
    const { [eventId]: removedState, ...remainingStates } = this.scopeStates.get();
    this.scopeStates.set(remainingStates);
  }

  private isInMemory(scope: string): boolean {
    return scope === COMPANY_SCOPE || scope === this.records.eventId;
  }

  private async loadEvent(eventId: string | null): Promise<void> {
    if (eventId !== null) {
      await this.storageLock.runExclusive(async () =>
        this.addToMemory(eventId, await this.replica.readPreview(eventId)),
      );
      await this.loadCollections(eventId, EVENT_COLLECTIONS);
    }
    const remainingCollections = COMPANY_COLLECTIONS.filter((collection) => !STARTUP_COLLECTIONS.includes(collection));
    this.companyLoad ??= this.loadCollections(COMPANY_SCOPE, remainingCollections);
    await this.companyLoad;
    this.records.reapplyWrites();
  }

  private async loadCollections(scope: string, collections: CollectionName[]): Promise<void> {
    for (const collection of collections) {
      let afterId: string | undefined = '';
      while (afterId !== undefined && this.isInMemory(scope))
        afterId = await this.loadSlice(scope, collection, afterId);
    }
  }

  /** Returns the id to continue after, or undefined at the end of the collection. */
  private loadSlice(scope: string, collection: CollectionName, afterId: string): Promise<string | undefined> {
    return this.storageLock.runExclusive(async () => {
      const slice = await this.replica.readRecords(scope, collection, afterId, LOAD_SLICE_SIZE);
      this.addToMemory(scope, { [collection]: slice });
      return slice[LOAD_SLICE_SIZE - 1]?.id;
    });
  }

  private addToMemory(scope: string, recordsByCollection: Partial<Record<CollectionName, SyncedRecord[]>>): void {
    if (!this.isInMemory(scope)) return;
    const collections = Object.keys(recordsByCollection) as CollectionName[];
    const changes = collections.flatMap((collection) =>
      (recordsByCollection[collection] ?? []).map((record) => ({
        collection,
        id: record.id,
        version: record.version,
        record,
      })),
    );
    this.records.applyConfirmed(collections, { changes });
  }
}
