import type { Actor } from '@/domain/access/permissions';
import { requirePerson } from '@/domain/people/lookup';
import type { Person } from '@/domain/people/schema';
import { listFieldValues, listIdentityKeys } from '@/domain/personalData/identities';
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
  const keys = new Set(listIdentityKeys(person));
  const channels = (['email', 'phone'] as const).map((field) => ({ field, oneOf: listFieldValues(person, field) }));
  const candidates = await reader.find('people', {
    where: [{ anyOf: channels }],
    orderBy: { field: 'createdAt', direction: 'asc' },
  });
  const matches = candidates.filter(
    (candidate) => candidate.id !== person.id && listIdentityKeys(candidate).some((key) => keys.has(key)),
  );
  return [person, ...(await excludeDistinctPeople(reader, person.id, matches))];
}
