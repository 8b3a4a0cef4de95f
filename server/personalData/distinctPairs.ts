import { getPairId } from '@/domain/duplicates/schema';
import type { Person } from '@/domain/people/schema';
import type { StoredChangeSet } from '../feed/commit';
import type { StoreReader } from '../store/store';
import type { DistinctPair } from './records';

export function buildDistinctPair(personId: string, otherId: string): DistinctPair {
  return { id: getPairId(personId, otherId), personIds: [personId, otherId] };
}

function findDistinctPairs(reader: StoreReader, personId: string): Promise<DistinctPair[]> {
  return reader.find('distinctPairs', { where: [{ field: 'personIds', hasElement: personId }] });
}

/** Leaves out the `people` who were marked as not the same as `personId`. */
export async function excludeDistinctPeople(reader: StoreReader, personId: string, people: Person[]) {
  const pairs = await findDistinctPairs(reader, personId);
  return people.filter((person) => !pairs.some(({ id }) => id === getPairId(personId, person.id)));
}

export async function moveDistinctPairs(
  changes: StoredChangeSet,
  reader: StoreReader,
  duplicateId: string,
  keptId: string,
): Promise<void> {
  for (const pair of await findDistinctPairs(reader, duplicateId)) {
    changes.remove('distinctPairs', pair);
    const otherId = pair.personIds.find((id) => id !== duplicateId && id !== keptId);
    if (otherId) changes.put('distinctPairs', buildDistinctPair(keptId, otherId));
  }
}
