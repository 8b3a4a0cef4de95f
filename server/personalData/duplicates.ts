import type { Actor } from '@/domain/access/permissions';
import { Refusal } from '@/domain/commands/refusal';
import { findDuplicates } from '@/domain/duplicates/findDuplicates';
import { mergeRecords } from '@/domain/duplicates/mergeRecords';
import type { DuplicatePair, MergeRequest } from '@/domain/duplicates/schema';
import { matchAccessiblePeople } from '@/domain/people/filters';
import { requirePerson } from '@/domain/people/lookup';
import type { Person } from '@/domain/people/schema';
import { listIds } from '@/domain/personalData/linkedRecords';
import { buildProfile } from '@/domain/personalData/profile';
import { matchFields } from '@/domain/records/query';
import type { ServerDependencies } from '../dependencies';
import { commitChanges } from '../feed/commit';
import { runStoreReading } from '../store/reads';
import type { Store, StoreReader } from '../store/store';
import { addAuditEntry } from './addAuditEntry';
import { buildDistinctPair, moveDistinctPairs } from './distinctPairs';

async function requirePair(reader: StoreReader, actor: Actor, id: string, otherId: string): Promise<[Person, Person]> {
  if (id === otherId) throw new Refusal(400, 'two_people_required');
  return [
    await runStoreReading(reader, requirePerson(id, actor)),
    await runStoreReading(reader, requirePerson(otherId, actor)),
  ];
}

async function requireUnmergedPair(reader: StoreReader, actor: Actor, id: string, otherId: string) {
  const pair = await requirePair(reader, actor, id, otherId);
  if (pair[0].id === pair[1].id) throw new Refusal(409, 'already_merged');
  return pair;
}

export async function readComparison(reader: StoreReader, actor: Actor, keptId: string, duplicateId: string) {
  const [kept, duplicate] = await requireUnmergedPair(reader, actor, keptId, duplicateId);
  return {
    kept: await runStoreReading(reader, buildProfile(kept, actor)),
    duplicate: await runStoreReading(reader, buildProfile(duplicate, actor)),
  };
}

export async function listDuplicates(reader: StoreReader, actor: Actor): Promise<DuplicatePair[]> {
  const [people, distinctPairs] = await Promise.all([
    reader.find('people', { where: [...matchFields({ erasedAt: null }), ...matchAccessiblePeople(actor)] }),
    reader.find('distinctPairs', {}),
  ]);
  const distinctPairIds = new Set(listIds(distinctPairs));
  return findDuplicates(people).filter(({ id }) => !distinctPairIds.has(id));
}

export function setPairDistinct(
  store: Store,
  actor: Actor,
  { id, otherId, isDistinct }: { id: string; otherId: string; isDistinct: boolean },
): Promise<void> {
  return commitChanges(store, async (changes, reader) => {
    const [person, other] = await requireUnmergedPair(reader, actor, id, otherId);
    const pair = buildDistinctPair(person.id, other.id);
    if (isDistinct) changes.put('distinctPairs', pair);
    else changes.remove('distinctPairs', pair);
  });
}

/** Repeating a merge changes nothing, because both ids then lead to the same person. */
export async function mergePeople(
  { store, clock }: ServerDependencies,
  actor: Actor,
  keptId: string,
  { duplicateId, values }: MergeRequest,
): Promise<Person> {
  await commitChanges(store, async (changes, reader) => {
    const [kept, duplicate] = await requirePair(reader, actor, keptId, duplicateId);
    if (kept.id === duplicate.id) return;
    const now = clock.now().toISOString();
    await runStoreReading(reader, mergeRecords(kept, duplicate, values, { changes, occurredAt: now }));
    await moveDistinctPairs(changes, reader, duplicate.id, kept.id);
    for (const photo of await reader.find('cardPhotos', { where: matchFields({ personId: duplicate.id }) })) {
      changes.put('cardPhotos', { ...photo, personId: kept.id });
    }
    addAuditEntry(changes, { action: 'merge', userId: actor.id, eventId: null, personId: kept.id, createdAt: now });
  });
  return runStoreReading(store, requirePerson(keptId, actor));
}
