import { createPerson } from '@/domain/people/commands';
import { buildPerson, joinPeople } from '@/domain/people/personRecord';
import { getFullName, type NewPerson, type Person } from '@/domain/people/schema';
import { createPatch } from '@/domain/records/patch';
import type { SyncEngine } from '@/sync/engine';

/**
 * Queues what was typed or read about `person` as a join, which fills empty fields and keeps differing values.
 * `details` must have the name and an email or phone of `person`. Nothing is queued if they add nothing.
 */
export async function queueJoin(
  engine: SyncEngine,
  person: Person,
  details: NewPerson & { id: string; eventId: string },
): Promise<void> {
  const authorship = { actor: engine.records.getActor(), occurredAt: new Date().toISOString() };
  const patch = createPatch(person, joinPeople(person, buildPerson(details.id, details, authorship)));
  if (Object.keys(patch).length > 0) await engine.submit(createPerson, details, { subject: getFullName(person) });
}

/**
 * Queues the unchanged fields of `person` as a new attendee, whom the server joins into `person`. Returns the id by
 * which the device knows them until then.
 */
export async function queueReturningVisitor(
  engine: SyncEngine,
  person: Person,
  ids: { id: string; eventId: string },
): Promise<string> {
  const { firstName, lastName, company, jobTitle, email, phone, country } = person;
  const input = { ...ids, firstName, lastName, company, jobTitle, email, phone, country, source: 'search' } as const;
  return (await engine.submit(createPerson, input, { subject: getFullName(person) })).recordId;
}
