import type { CollectionName } from '@/domain/records/collections';

/** The newest change of one record in one scope. */
export interface FeedEntry {
  id: string;
  scope: string;
  version: number;
  collection: CollectionName;
  recordId: string;
  /** When set, only users who reach this event receive the entry. */
  eventId: string | null;
  isRemoved: boolean;
}

/** One successful write. Its id is random, so a restored database does not know the commits that it lost. */
export interface Commit {
  id: string;
  userId: string | null;
  idempotencyKey: string | null;
  commandName: string | null;
  recordId: string | null;
  /** The `collection/id` keys of the written records. A replay is answered from their current state. */
  recordKeys: string[];
}

export interface FeedRecordTypes {
  feedEntries: FeedEntry;
  commits: Commit;
}
