import { randomBytes } from 'node:crypto';
import { ChangeSet, getRecordKey, type Change } from '@/domain/records/changeSet';
import { isSyncedCollection } from '@/domain/records/collections';
import { listDigestChanges } from '../store/lookupDigests';
import type { Head, Store, StoreReader } from '../store/store';
import type { StoredCollection, StoredTypes } from '../store/storedTypes';
import { listPublications, type Publication, type SyncedChange } from './feedEntries';
import type { Commit } from './records';

export type StoredChangeSet = ChangeSet<StoredTypes>;
export type IdempotencyRecord = Pick<Commit, 'userId' | 'idempotencyKey' | 'commandName' | 'recordId'>;

const COMMIT_ID_BYTE_COUNT = 9;
const NO_IDEMPOTENCY_RECORD = { userId: null, idempotencyKey: null, commandName: null, recordId: null };

interface PreparedCommit {
  head: Head;
  changes: Change<StoredCollection>[];
  publications: Publication[];
}

/** Assigns the next versions to the replicated records and adds their digests, feed entries and commit record. */
export async function prepareCommit(
  reader: StoreReader,
  head: Head,
  changes: Change<StoredCollection>[],
  idempotencyRecord?: IdempotencyRecord,
): Promise<PreparedCommit> {
  const privateChanges = changes.filter(({ collection }) => !isSyncedCollection(collection));
  const syncedChanges = changes
    .filter((change): change is SyncedChange => isSyncedCollection(change.collection))
    .map((change, index) => ({ ...change, record: { ...change.record, version: head.version + index + 1 } }));
  if (syncedChanges.length === 0 && !idempotencyRecord) return { head, changes, publications: [] };

  const [publications, digestChanges] = await Promise.all([
    listPublications(reader, syncedChanges),
    listDigestChanges(reader, syncedChanges),
  ]);
  const commit: Commit = {
    ...(idempotencyRecord ?? NO_IDEMPOTENCY_RECORD),
    id: randomBytes(COMMIT_ID_BYTE_COUNT).toString('base64url'),
    recordKeys: idempotencyRecord
      ? syncedChanges.map(({ collection, record }) => getRecordKey(collection, record.id))
      : [],
  };
  return {
    head: { version: head.version + syncedChanges.length, commitId: commit.id },
    changes: [
      ...privateChanges,
      ...syncedChanges,
      ...digestChanges,
      ...publications.map(({ entry }) => ({ collection: 'feedEntries', record: entry, isRemoved: false }) as const),
      { collection: 'commits', record: commit, isRemoved: false },
    ],
    publications,
  };
}

/**
 * Runs `write` in a transaction and publishes what it adds to `changes`. Every other write waits meanwhile, so
 * `write` must not hash, read files or use the network.
 */
export function commitChanges<Result>(
  store: Store,
  write: (changes: StoredChangeSet, reader: StoreReader) => Result | Promise<Result>,
): Promise<Result> {
  return store.runTransaction(async (reader, head) => {
    const changeSet = new ChangeSet<StoredTypes>();
    const result = await write(changeSet, reader);
    return { ...(await prepareCommit(reader, head, changeSet.listChanges())), result };
  });
}
