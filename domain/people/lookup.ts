import type { Actor } from '../access/permissions';
import { Refusal } from '../commands/refusal';
import { matchFields } from '../records/query';
import { findAliasTarget, findRecord, findRecords, getRecord, type Reading } from '../records/reading';
import { matchAccessiblePeople } from './filters';
import { getNameKey, listIdentityKeys, listMatchingKeys, type PersonIdentity } from './identity';
import type { Person } from './schema';

export function* findSamePerson(identity: PersonIdentity, actor: Actor): Reading<Person | undefined> {
  const candidates = yield* findRecords('people', {
    where: [...matchFields({ nameKey: getNameKey(identity) }), ...matchAccessiblePeople(actor)],
    orderBy: { field: 'createdAt', direction: 'asc' },
  });
  const keys = listMatchingKeys(identity);
  return candidates.find((candidate) => listIdentityKeys(candidate).some((key) => keys.includes(key)));
}

export function* findPersonByBadge(eventId: string, badgeId: string): Reading<Person | undefined> {
  const where = [...matchFields({ eventId }), { field: 'badgeIds', hasElement: badgeId } as const];
  const attendance = yield* findRecord('attendances', where);
  const person = attendance && (yield* getRecord('people', attendance.personId));
  return person?.erasedAt === null ? person : undefined;
}

export function findAccessiblePerson(id: string, actor: Actor): Reading<Person | undefined> {
  return findRecord('people', [...matchFields({ id }), ...matchAccessiblePeople(actor)]);
}

/** A person outside the actor's events is refused like a missing one, so their existence does not leak. */
export function* requirePerson(id: string, actor: Actor, visitedIds: string[] = []): Reading<Person> {
  const person = yield* findAccessiblePerson(id, actor);
  if (!person) {
    const targetId = yield* findAliasTarget(id, visitedIds);
    if (targetId === undefined) throw new Refusal(404, 'not_found');
    return yield* requirePerson(targetId, actor, [...visitedIds, id]);
  }
  if (person.erasedAt !== null) throw new Refusal(410, 'person_erased');
  return person;
}
