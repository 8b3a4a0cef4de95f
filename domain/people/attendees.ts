import { z } from 'zod';
import { claimId, type CommandContext } from '../commands/command';
import { createFieldRefusal } from '../commands/refusal';
import { getRecord, type Reading } from '../records/reading';
import { UNCOMMITTED_VERSION } from '../records/syncedRecord';
import { idField } from '../validation/fields';
import { findSamePerson, requirePerson } from './lookup';
import { buildPerson, joinPeople } from './personRecord';
import { newPersonSchema, type NewPerson, type Person } from './schema';

/** Identifies the visitor of a new record: an existing `personId`, or a `person` created in the same transaction. */
export const attendeeReferenceSchema = z.object({
  eventId: idField,
  personId: idField.optional(),
  person: newPersonSchema.optional(),
});

export function getAttendanceId(eventId: string, personId: string): string {
  return `${eventId}:${personId}`;
}

export function* linkToEvent(
  person: Person,
  eventId: string,
  badgeId: string | null | undefined,
  { changes }: CommandContext,
): Reading<Person> {
  const id = getAttendanceId(eventId, person.id);
  const attendance = yield* getRecord('attendances', id);
  const knownBadgeIds = attendance?.badgeIds ?? [];
  const badgeIds = badgeId && !knownBadgeIds.includes(badgeId) ? [...knownBadgeIds, badgeId] : knownBadgeIds;
  if (badgeIds !== attendance?.badgeIds) {
    changes.put('attendances', { id, version: UNCOMMITTED_VERSION, eventId, personId: person.id, badgeIds });
  }
  // Writing the person again publishes them in the change feed of the newly linked event.
  return attendance ? person : changes.put('people', person);
}

/** Creates a person at an event, or joins `input` into the same person if the actor already reaches one. */
export function* addAttendee(eventId: string, input: NewPerson, context: CommandContext): Reading<Person> {
  const candidate = buildPerson(yield* claimId('people', input.id, context), input, context);
  const samePerson = yield* findSamePerson(candidate, context.actor);
  if (samePerson && input.id) {
    context.changes.put('aliases', {
      id: input.id,
      version: UNCOMMITTED_VERSION,
      targetId: samePerson.id,
      eventId: null,
    });
  }
  // Written again, because the device may not have received the same person and their attendance yet.
  const attendance = samePerson && (yield* getRecord('attendances', getAttendanceId(eventId, samePerson.id)));
  if (attendance) context.changes.put('attendances', attendance);
  const person = context.changes.put('people', samePerson ? joinPeople(samePerson, candidate) : candidate);
  return yield* linkToEvent(person, eventId, input.badgeId, context);
}

export function* resolveAttendee(
  { eventId, personId, person }: z.output<typeof attendeeReferenceSchema>,
  context: CommandContext,
): Reading<Person> {
  if (personId) return yield* linkToEvent(yield* requirePerson(personId, context.actor), eventId, null, context);
  if (!person) throw createFieldRefusal('personId', 'required');
  return yield* addAttendee(eventId, person, context);
}
