import type { Actor } from '@/domain/access/permissions';
import { listMatchingKeys } from '@/domain/people/identity';
import { resolvePersonIds } from '@/domain/people/resolvePersonIds';
import type { Person } from '@/domain/people/schema';
import { eraseRecords } from '@/domain/personalData/eraseRecords';
import { listIds } from '@/domain/personalData/linkedRecords';
import type { Erasure, ErasureReceipt } from '@/domain/personalData/schema';
import { matchFields } from '@/domain/records/query';
import { requireRecord } from '@/domain/records/reading';
import { UNCOMMITTED_VERSION } from '@/domain/records/syncedRecord';
import { hashSecret } from '../auth/secrets';
import type { ServerDependencies } from '../dependencies';
import { commitChanges, type StoredChangeSet } from '../feed/commit';
import { findByDigests } from '../store/lookupDigests';
import { findById, findByIds, findOne, runStoreReading } from '../store/reads';
import type { StoreReader } from '../store/store';
import { addAuditEntry } from './addAuditEntry';
import { findCardPhotoIds, removeCardPhotos } from './cardPhotos';
import { excludeDistinctPeople } from './distinctPairs';
import { requireRecordsOfPerson } from './recordsOfPerson';

/** A person who returned and was erased again keeps the later time. */
async function addErasedIdentities(
  changes: StoredChangeSet,
  reader: StoreReader,
  erasureId: string,
  { identityDigests, erasedAt }: ErasureReceipt,
): Promise<void> {
  const stored = await findByIds(reader, 'erasedIdentities', identityDigests);
  const laterDigests = listIds(stored.filter((identity) => identity.erasedAt > erasedAt));
  for (const id of identityDigests) {
    if (!laterDigests.includes(id)) changes.put('erasedIdentities', { id, erasureId, erasedAt });
  }
}

/** Follows aliases, because a merge may have committed since `recordIds` were read. */
async function findUnerasedPeople(reader: StoreReader, recordIds: string[]): Promise<Person[]> {
  const targetIds = await runStoreReading(reader, resolvePersonIds(recordIds));
  const ids = [...recordIds, ...targetIds.values()];
  return reader.find('people', { where: [{ field: 'id', oneOf: ids }, ...matchFields({ erasedAt: null })] });
}

/** Erases the people among `receipt.recordIds`, unless the erasure with `id` is already recorded. */
async function applyErasure(dependencies: ServerDependencies, actor: Actor, id: string, receipt: ErasureReceipt) {
  const { store, clock } = dependencies;
  const erasure = await commitChanges(store, async (changes, reader): Promise<Erasure> => {
    const recorded = await findById(reader, 'erasures', id);
    if (recorded) return recorded;
    const people = await findUnerasedPeople(reader, receipt.recordIds);
    const recordIds = await runStoreReading(reader, eraseRecords(people, receipt.erasedAt, changes));
    const mediaIds = await findCardPhotoIds(reader, people);
    await addErasedIdentities(changes, reader, id, receipt);
    const createdAt = clock.now().toISOString();
    addAuditEntry(changes, { action: 'erasure', userId: actor.id, eventId: null, personId: id, createdAt });
    return changes.put('erasures', {
      id,
      version: UNCOMMITTED_VERSION,
      erasedAt: receipt.erasedAt,
      recordIds: [...new Set([...receipt.recordIds, ...recordIds])],
      mediaIds: [...new Set([...receipt.mediaIds, ...mediaIds])],
    });
  });
  await removeCardPhotos(dependencies, erasure.mediaIds);
}

/** Repeating an erasure only removes the photos that an interrupted one left. */
export async function erasePerson(dependencies: ServerDependencies, actor: Actor, personId: string): Promise<void> {
  const { store, clock } = dependencies;
  const recorded = await findOne(store, 'erasures', [{ field: 'recordIds', hasElement: personId }]);
  if (recorded) return removeCardPhotos(dependencies, recorded.mediaIds);

  const people = await requireRecordsOfPerson(store, actor, personId);
  const aliases = await store.find('aliases', { where: [{ field: 'targetId', oneOf: listIds(people) }] });
  await applyErasure(dependencies, actor, people[0].id, {
    erasedAt: clock.now().toISOString(),
    recordIds: listIds(people),
    mediaIds: [],
    identityDigests: [...people.flatMap(listMatchingKeys), ...listIds(people), ...listIds(aliases)].map(hashSecret),
  });
}

export async function readReceipt(reader: StoreReader, erasureId: string): Promise<ErasureReceipt> {
  const { erasedAt, recordIds, mediaIds } = await runStoreReading(reader, requireRecord('erasures', erasureId));
  const identities = await reader.find('erasedIdentities', { where: matchFields({ erasureId }) });
  return { erasedAt, recordIds, mediaIds, identityDigests: listIds(identities) };
}

async function findEarlierCaptures(reader: StoreReader, receipt: ErasureReceipt): Promise<Person[]> {
  const people = await findByDigests(reader, 'people', receipt.identityDigests);
  return people.filter(({ createdAt }) => createdAt < receipt.erasedAt);
}

/** Repeats an erasure that a restore lost, also for captures that devices have sent since under another id. */
export async function repeatErasure(
  dependencies: ServerDependencies,
  actor: Actor,
  id: string,
  receipt: ErasureReceipt,
): Promise<void> {
  const { store } = dependencies;
  // Committed first, so that no late capture can arrive between the search below and the erasure.
  await commitChanges(store, (changes, reader) => addErasedIdentities(changes, reader, id, receipt));
  const matches = await findEarlierCaptures(store, receipt);
  const matchedIds = listIds(await excludeDistinctPeople(store, id, matches));
  await applyErasure(dependencies, actor, id, { ...receipt, recordIds: [...receipt.recordIds, ...matchedIds] });
}
