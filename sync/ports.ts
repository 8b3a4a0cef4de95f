import type { FeedChange } from '@/domain/protocol/changeFeed';
import type { CollectionName, SyncedRecord } from '@/domain/records/collections';
import type { QueuedWrite } from './queuedWrite';

/** Durable storage that belongs to one server and one user. */
export interface KeyValueStorage {
  readEntries(keyPrefix: string): Promise<[key: string, value: string][]>;
  write(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

/** How far the feed of one scope has been read. */
export interface ScopeState {
  cursor: string | null;
  position: number;
  /** The newest commit of the server when the last page was read. */
  commitId: string | null;
  /** The feed is being read from its start; stale records are removed when it ends. */
  isResetting: boolean;
  /** When the feed was last read to its end, in epoch milliseconds. Null during the first download. */
  syncedAt: number | null;
}

/** Applied atomically, in the order of these fields. */
export interface ScopeUpdate {
  /** Sets the version of every record to 0, so that any change overwrites it. */
  markStale?: boolean;
  /** A change is skipped when the stored record has a higher version. */
  changes: FeedChange[];
  /** Deletes the records whose version is still 0. */
  removeStale?: boolean;
  state?: ScopeState;
}

/** The on-disk copy of the records that the server has confirmed. */
export interface Replica {
  readScopeStates(): Promise<Record<string, ScopeState>>;
  /** Returns up to `limit` records whose id is greater than `afterId`, in id order. */
  readRecords(scope: string, collection: CollectionName, afterId: string, limit: number): Promise<SyncedRecord[]>;
  /** Returns the newest conversations with their people, which is what the first screen shows. */
  readPreview(scope: string): Promise<Partial<Record<CollectionName, SyncedRecord[]>>>;
  updateScope(scope: string, update: ScopeUpdate): Promise<void>;
  removeScope(scope: string): Promise<void>;
}

export interface AcceptedWrite {
  write: QueuedWrite;
  commitId: string;
  /** Epoch milliseconds on the clock of the server. */
  acceptedAt: number;
}

/** Writes that the server accepted, kept in case it is restored from an older backup. */
export interface AcceptedWriteLog {
  /** Appends the entry, removing any earlier one with the same write id. */
  add(entry: AcceptedWrite): Promise<void>;
  /** In the order in which the entries were added. */
  list(filter?: { acceptedBefore: number }): Promise<AcceptedWrite[]>;
  /** The files of all entries, without the cost of parsing them. */
  listMediaIds(): Promise<string[]>;
  remove(writeIds: string[]): Promise<void>;
  readLastSequence(): Promise<number>;
  readLastCommitId(): Promise<string | undefined>;
}

export interface HttpRequest {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  query?: Record<string, string | undefined>;
  headers?: Record<string, string>;
  body?: unknown;
  timeoutMs?: number;
}

export interface HttpResponse {
  status: number;
  body: unknown;
}

/** Resolves with any response, and with null when there was none or it was redirected. */
export type SendRequest = (request: HttpRequest) => Promise<HttpResponse | null>;

/** Files that are stored on the device under their media id. */
export interface MediaOutbox {
  upload(mediaId: string): Promise<HttpResponse | null>;
  remove(mediaId: string): Promise<void>;
}

export interface DeviceClock {
  /** Epoch milliseconds. May be wrong and may jump. */
  getWallTime(): number;
  /** Milliseconds from an arbitrary origin that never jump. */
  getMonotonicTime(): number;
}

export interface SyncPorts {
  storage: KeyValueStorage;
  replica: Replica;
  acceptedWrites: AcceptedWriteLog;
  sendRequest: SendRequest;
  mediaOutbox: MediaOutbox;
  clock: DeviceClock;
  createId: () => string;
}
