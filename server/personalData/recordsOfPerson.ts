import type { Actor } from '@/domain/access/permissions';
import { requirePerson } from '@/domain/people/lookup';
import type { Person } from '@/domain/people/schema';
import { listFieldValues, listIdentityKeys } from '@/domain/personalData/identities';
import { listIds } from '@/domain/personalData/linkedRecords';
import type { ConditionOf } from '@/domain/records/query';
import { foldText, matchOwnText } from '@/domain/text/search';
import { runStoreReading } from '../store/reads';
import type { StoreReader } from '../store/store';
import { excludeDistinctPeople } from './distinctPairs';

/** Returns the records that share a name and an email or phone with `person`, as a current or an alternate value. */
async function findMatchingRecords(reader: StoreReader, person: Person): Promise<Person[]> {
  const conditions = (['email', 'phone'] as const).flatMap((field): ConditionOf<Person>[] => {
    const values = listFieldValues(person, field);
    // Alternate values can be queried only through the search text.
    return [{ field, oneOf: values }, ...values.map((value) => matchOwnText(foldText(value)))];
  });
  const candidates = await reader.find('people', {
    where: [{ anyOf: conditions }],
    orderBy: { field: 'createdAt', direction: 'asc' },
  });
  const keys = new Set(listIdentityKeys(person));
  return candidates.filter((candidate) => listIdentityKeys(candidate).some((key) => keys.has(key)));
}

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
    const matches = await excludeDistinctPeople(reader, person.id, await findMatchingRecords(reader, record));
    records.push(...matches.filter((match) => !listIds(records).includes(match.id)));
  }
  return records;
}
