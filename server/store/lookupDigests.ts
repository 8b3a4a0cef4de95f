import { listIdentityKeys } from '@/domain/people/identity';
import { ChangeSet, getRecordKey, type Change } from '@/domain/records/changeSet';
import type { RecordTypes } from '@/domain/records/collections';
import { matchFields, type Identified } from '@/domain/records/query';
import { listSpellings } from '@/domain/text/search';
import { hashSecret } from '../auth/secrets';
import { findByIds } from './reads';
import type { StoreReader } from './store';

type IndexedCollection = 'people' | 'attendances' | 'products';

/** Indexes a record by a key that no column holds. The key is hashed, because an erasure receipt has only digests. */
export interface LookupDigest {
  id: string;
  digest: string;
  collection: IndexedCollection;
  recordId: string;
}

export function getBadgeKey(eventId: string, badgeId: string): string {
  return `${eventId}\n${badgeId}`;
}

const KEY_LISTERS: { [Name in IndexedCollection]: (record: RecordTypes[Name]) => string[] } = {
  people: listIdentityKeys,
  attendances: ({ eventId, badgeIds }) => badgeIds.map((badgeId) => getBadgeKey(eventId, badgeId)),
  products: ({ name }) => listSpellings(name),
};

function buildDigests<Name extends IndexedCollection>(collection: Name, record: Identified): LookupDigest[] {
  return KEY_LISTERS[collection](record as RecordTypes[Name])
    .map(hashSecret)
    .map((digest) => ({ id: `${record.id}/${digest}`, digest, collection, recordId: record.id }));
}

/** Returns the changes that bring the digests up to date with `changes`. */
export async function listDigestChanges(reader: StoreReader, changes: Change[]): Promise<Change<'lookupDigests'>[]> {
  const indexedChanges = changes.filter(
    (change): change is Change<IndexedCollection> => change.collection in KEY_LISTERS,
  );
  if (indexedChanges.length === 0) return [];
  const recordKeys = new Set(indexedChanges.map(({ collection, record }) => getRecordKey(collection, record.id)));
  const where = [{ field: 'recordId', oneOf: indexedChanges.map(({ record }) => record.id) } as const];
  const stored = await reader.find('lookupDigests', { where });

  const digestChanges = new ChangeSet<{ lookupDigests: LookupDigest }>();
  // A client chooses ids, so a record of another collection can have the same one.
  for (const digest of stored) {
    if (recordKeys.has(getRecordKey(digest.collection, digest.recordId))) digestChanges.remove('lookupDigests', digest);
  }
  for (const { collection, record } of indexedChanges.filter(({ isRemoved }) => !isRemoved)) {
    for (const digest of buildDigests(collection, record)) digestChanges.put('lookupDigests', digest);
  }
  return digestChanges.listChanges();
}

/** Two reads instead of a join, for which the planner would scan a table that has no statistics yet. */
export async function findByDigests<Name extends IndexedCollection>(
  reader: StoreReader,
  collection: Name,
  digests: string[],
): Promise<RecordTypes[Name][]> {
  const matches = await reader.find('lookupDigests', {
    where: [{ field: 'digest', oneOf: digests }, ...matchFields({ collection })],
  });
  return findByIds(
    reader,
    collection,
    matches.map(({ recordId }) => recordId),
  );
}

export function findByKeys<Name extends IndexedCollection>(reader: StoreReader, collection: Name, keys: string[]) {
  return findByDigests(reader, collection, keys.map(hashSecret));
}
