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
