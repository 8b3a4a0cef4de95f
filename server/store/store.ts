import type { Change } from '@/domain/records/changeSet';
import type { ConditionOf, FieldOf, Filter, FilterOf, Identified } from '@/domain/records/query';
import type { StoredCollection, StoredTypes } from './storedTypes';

/** The change counter and the commit that last advanced it. */
export interface Head {
  version: number;
  commitId: string;
}

export interface FeedRequest {
  scope: string;
  afterVersion: number;
  limit: number;
  /** Hides entries that are restricted to other events. Undefined hides nothing. */
  visibleEventIds: string[] | undefined;
}

/** Read from one snapshot. */
export interface FeedSlice {
  head: Head;
  /** A serialized `FeedChange[]`, passed to the client without being parsed. */
  changesJson: string;
  lastVersion: number;
  remainingCount: number;
}

export interface ValueCount {
  value: string;
  count: number;
}

export interface FindRequest {
  collection: StoredCollection;
  filter: Filter;
}

export interface StoreReader {
  find<Name extends StoredCollection>(
    collection: Name,
    filter: FilterOf<StoredTypes[Name]>,
  ): Promise<StoredTypes[Name][]>;
  /** Answers each of `requests` in one round trip. */
  findAll(requests: FindRequest[]): Promise<Identified[][]>;
}

interface TransactionOutput<Result> {
  changes: Change<StoredCollection>[];
  head: Head;
  result: Result;
}

export type TransactionWork<Result> = (reader: StoreReader, head: Head) => Promise<TransactionOutput<Result>>;

export interface Store extends StoreReader {
  /** Counts the records that satisfy `where` for each value of `field`, without loading them. */
  countByValue<Name extends StoredCollection>(
    collection: Name,
    field: FieldOf<StoredTypes[Name]>,
    where: ConditionOf<StoredTypes[Name]>[],
  ): Promise<ValueCount[]>;
  readFeed(request: FeedRequest): Promise<FeedSlice>;
  /**
   * Runs `work` while holding the counter lock, then stores the changes and head that it returns, atomically. `work`
   * may run again after a rollback. `expectedReads` lets the store fetch in advance what `work` is likely to read.
   */
  runTransaction<Result>(work: TransactionWork<Result>, expectedReads?: FindRequest[]): Promise<Result>;
  close(): Promise<void>;
}
