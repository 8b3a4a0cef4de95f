import type { Actor } from '@/domain/access/permissions';
import { compareByCreation } from '@/domain/overview/activity';
import { listMatchingKeys } from '@/domain/people/identity';
import { requirePerson } from '@/domain/people/lookup';
import type { Person } from '@/domain/people/schema';
import { listIds } from '@/domain/personalData/linkedRecords';
import { findByKeys } from '../store/lookupDigests';
import { runStoreReading } from '../store/reads';
import type { StoreReader } from '../store/store';
import { excludeDistinctPeople } from './distinctPairs';

/** Returns the person with `id`, then their other records, which teams without a common event captured separately. */
export async function requireRecordsOfPerson(
  reader: StoreReader,
  actor: Actor,
  id: string,
): Promise<[Person, ...Person[]]> {
  const person = await runStoreReading(reader, requirePerson(id, actor));
  const records: [Person, ...Person[]] = [person];
  // The loop also visits appended records: one that matches by email can match a third by phone.
  for (const record of records) {
    const samePeople = await findByKeys(reader, 'people', listMatchingKeys(record));
    const matches = await excludeDistinctPeople(reader, person.id, samePeople.sort(compareByCreation));
    records.push(...matches.filter((match) => !listIds(records).includes(match.id)));
  }
  return records;
}
