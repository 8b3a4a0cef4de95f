import type { Actor } from '../access/permissions';
import { Refusal } from '../commands/refusal';
import { matchFields } from '../records/query';
import { findAliasTarget, findRecord, findRecords, getRecord, type Reading } from '../records/reading';
import { haveSameSpelling } from '../text/search';
import { matchAccessiblePeople } from './filters';
import { getFullName, type Person } from './schema';

export type PersonIdentity = Pick<Person, 'firstName' | 'lastName' | 'email' | 'phone'>;

/** The same folded name and the same email or phone. A shared address or switchboard number alone is not enough. */
export function isSamePerson(left: PersonIdentity, right: PersonIdentity): boolean {
  const haveSameEmail = left.email !== null && left.email === right.email;
  const haveSamePhone = left.phone !== null && left.phone === right.phone;
  return (haveSameEmail || haveSamePhone) && haveSameSpelling(getFullName(left), getFullName(right));
}

export function* findSamePerson(identity: PersonIdentity, actor: Actor): Reading<Person | undefined> {
  for (const field of ['email', 'phone'] as const) {
    if (identity[field] === null) continue;
    const candidates = yield* findRecords('people', {
      where: [{ field, equals: identity[field] }, ...matchAccessiblePeople(actor)],
      orderBy: { field: 'createdAt', direction: 'asc' },
    });
    const samePerson = candidates.find((candidate) => isSamePerson(candidate, identity));
    if (samePerson) return samePerson;
  }
  return undefined;
}

export function* findPersonByBadge(eventId: string, badgeId: string): Reading<Person | undefined> {
  const where = [...matchFields({ eventId }), { field: 'badgeIds', hasElement: badgeId } as const];
  const attendance = yield* findRecord('attendances', where);
  const person = attendance && (yield* getRecord('people', attendance.personId));
  return person?.erasedAt === null ? person : undefined;
}

/** A person outside the actor's events is refused like a missing one, so their existence does not leak. */
export function* requirePerson(id: string, actor: Actor, visitedIds: string[] = []): Reading<Person> {
  const person = yield* findRecord('people', [...matchFields({ id }), ...matchAccessiblePeople(actor)]);
  if (!person) {
    const targetId = yield* findAliasTarget(id, visitedIds);
    if (targetId === undefined) throw new Refusal(404, 'not_found');
    return yield* requirePerson(targetId, actor, [...visitedIds, id]);
  }
  if (person.erasedAt !== null) throw new Refusal(410, 'person_erased');
  return person;
}
