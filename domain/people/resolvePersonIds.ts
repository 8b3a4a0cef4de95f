import { findRecords, getRecord, type Reading } from '../records/reading';

/** Maps each of `ids` that was joined into a person to that person's id. Ids without an alias cost one read in all. */
export function* resolvePersonIds(ids: string[]): Reading<Map<string, string>> {
  const personIdsByAliasId = new Map<string, string>();
  for (const { id } of yield* findRecords('aliases', { where: [{ field: 'id', oneOf: ids }] })) {
    const person = yield* getRecord('people', id);
    if (person) personIdsByAliasId.set(id, person.id);
  }
  return personIdsByAliasId;
}
